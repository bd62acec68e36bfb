import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET } from '../../theme';
import { Column } from './Column';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/**
 * With `onPress` the row is one button.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.icon] Drawn in a circle before the title.
 * @param {import('react').ReactNode} [props.leading]
 * @param {string} [props.value] Emphasised text at the end of the row.
 * @param {import('react').ReactNode} [props.trailing]
 * @param {boolean} [props.chevron] By default, shown on a pressable row without `trailing`.
 * @param {string} [props.color] Colour token of the title and the icon.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  chevron,
  color,
  ...containerProps
}) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  const hasChevron = chevron ?? (isPressable && !trailing);
  const isLabelValuePair = Boolean(value) && !subtitle;

  return (
    <Container style={styles.row} {...containerProps}>
      {icon ? <IconCircle icon={icon} color={color} size={40} /> : leading}
      <Column gap="xxs" style={isLabelValuePair ? styles.label : styles.text}>
        <Typography
          variant={isLabelValuePair ? 'body' : 'bodyStrong'}
          color={color}
          numberOfLines={2}
        >
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="mutedText">
            {subtitle}
          </Typography>
        ) : null}
      </Column>
      {value ? (
        <Typography variant="bodyStrong" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Typography>
      ) : null}
      {trailing}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="mutedText" /> : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '55%', flexShrink: 0 },
});
