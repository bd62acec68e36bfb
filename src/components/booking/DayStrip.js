import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { PAGE_MARGIN, spacing } from '../../theme';
import { DayTile } from '../schedule/DayTile';
import { Row } from '../ui/Row';

const BASE_CELL_WIDTH = 58;

/** @param {{days: {date: string, hasFreeSlot: boolean}[], date: string, onSelect: (date: string) => void}} props */
export function DayStrip({ days, date, onSelect }) {
  const listRef = useRef(null);
  const { fontScale } = useWindowDimensions();
  const cellWidth = BASE_CELL_WIDTH * Math.max(1, fontScale);
  const selectedIndex = days.findIndex((day) => day.date === date);

  useEffect(() => {
    // The two preceding days stay in view.
    listRef.current.scrollToOffset({ offset: Math.max(0, selectedIndex - 2) * cellWidth });
  }, [selectedIndex, cellWidth]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      data={days}
      extraData={date}
      keyExtractor={(day) => day.date}
      getItemLayout={(_, index) => ({ index, length: cellWidth, offset: cellWidth * index })}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: day }) => (
        <Row style={[styles.cell, { width: cellWidth }]}>
          <DayTile
            date={day.date}
            selected={day.date === date}
            disabled={!day.hasFreeSlot}
            onPress={() => onSelect(day.date)}
          />
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN },
  content: { paddingHorizontal: PAGE_MARGIN },
  cell: { paddingRight: 6, paddingBottom: spacing.xxs },
});
