import { ScrollView, StyleSheet } from 'react-native';

import { PAGE_MARGIN, spacing } from '../../theme';

/** Scrolls its chips horizontally, out to the edge of the page, card or sheet that contains it. */
export function ChipRow(scrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN },
});
