import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Column } from '../ui/Column';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

const MIN_DESCRIPTION_WIDTH = 150;

/**
 * A `ListRow` that ends in an amount. A long amount wraps to its own line, which keeps the title
 * readable. Other props go to the container.
 * @param {object} props
 * @param {string} props.amount Formatted for display.
 * @param {object} [props.amountProps] Props of the amount's `Typography`.
 * @param {import('react').ReactNode} [props.children] Shown below the amount.
 */
export function AmountRow({
  icon,
  leading,
  title,
  subtitle,
  amount,
  amountProps,
  children,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container {...containerProps}>
      <Row wrap gap="none" justify="flex-end">
        <View style={styles.description}>
          <ListRow icon={icon} leading={leading} title={title} subtitle={subtitle} />
        </View>
        <Column gap="xxs" align="flex-end" style={styles.amount}>
          <Typography variant="subheading" {...amountProps}>
            {amount}
          </Typography>
          {children}
        </Column>
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexBasis: MIN_DESCRIPTION_WIDTH },
  amount: { paddingLeft: spacing.md, paddingVertical: spacing.sm },
});
