import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { CarDrawing } from './CarDrawing';
import { findRecord } from './damageRecords';
import { CAR_WHEEL_COUNT, getWheelName } from './damageText';
import { getWheelAppearance, WheelMarker } from './WheelMarker';

/** Four wheels are drawn around a car, other counts in rows. Read-only without `onSelectWheel`. */
export function WheelSetDiagram({ wheelCount, records, onSelectWheel }) {
  const colors = useThemeColors();
  const wheelRecords = Array.from({ length: wheelCount }, (_, index) => findRecord(records, index));
  const markers = wheelRecords.map((record, index) => (
    <WheelMarker
      key={index}
      name={getWheelName(index, wheelCount)}
      record={record}
      onPress={onSelectWheel ? () => onSelectWheel(index) : undefined}
    />
  ));
  // The list beside a read-only diagram gives screen readers the same information.
  const isDecorative = !onSelectWheel;

  if (wheelCount !== CAR_WHEEL_COUNT) {
    return (
      <Row wrap aria-hidden={isDecorative} gap="none" align="flex-start" justify="center">
        {markers.map((marker) => (
          <View key={marker.key} style={styles.cell}>
            {marker}
          </View>
        ))}
      </Row>
    );
  }

  const [frontLeft, frontRight, rearLeft, rearRight] = markers;
  const tireColors = wheelRecords.map((record) => colors[getWheelAppearance(record).color]);
  return (
    <Row aria-hidden={isDecorative} gap="none" justify="center">
      <Column gap="lg" style={styles.side}>
        {frontLeft}
        {rearLeft}
      </Column>
      <CarDrawing tireColors={tireColors} />
      <Column gap="lg" style={styles.side}>
        {frontRight}
        {rearRight}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { width: 78 },
  side: { flex: 1, maxWidth: 104 },
});
