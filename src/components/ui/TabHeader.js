import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column } from './Column';
import { Row } from './Row';
import { Typography } from './Typography';

/** @param {{title: string, eyebrow?: import('react').ReactNode, right?: import('react').ReactNode}} props */
export function TabHeader({ title, eyebrow, right }) {
  return (
    <Row style={styles.header}>
      <Column flex align="flex-start">
        {typeof eyebrow === 'string' ? (
          <Typography variant="captionStrong" color="accent" numberOfLines={1}>
            {eyebrow}
          </Typography>
        ) : (
          eyebrow
        )}
        <Typography
          variant="title"
          accessibilityRole="header"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Typography>
      </Column>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingTop: spacing.xs },
  // The touch target of an inline button in the eyebrow extends under the title.
  title: { pointerEvents: 'none' },
});
