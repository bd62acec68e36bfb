import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card } from './Card';
import { DividedList } from './DividedList';

/** A card of rows, with a divider between its direct children. */
export function ListCard({ children, ...cardProps }) {
  return (
    <Card padding="none" {...cardProps}>
      <DividedList style={styles.rows}>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
});
