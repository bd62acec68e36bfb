import { StyleSheet, View } from 'react-native';

import { DAMAGE_KIND_LABELS } from '../../constants/damageKinds';
import { spacing } from '../../theme';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { StatusPill } from '../ui/StatusPill';
import { Typography } from '../ui/Typography';
import { getWheelName } from './damageText';

export function DamageRecordList({ records, wheelCount }) {
  return records.map(({ wheelIndex, kinds, note }) => (
    <View key={wheelIndex}>
      <Divider />
      <Column gap="xs" style={styles.record}>
        <Row wrap gap="xs">
          <Typography variant="bodyStrong" style={styles.name}>
            {getWheelName(wheelIndex, wheelCount)}
          </Typography>
          {kinds.map((kind) => (
            <KindPill key={kind} kind={kind} />
          ))}
        </Row>
        {note ? (
          <Typography selectable variant="caption" color="mutedText">
            {note}
          </Typography>
        ) : null}
      </Column>
    </View>
  ));
}

function KindPill({ kind }) {
  const label = DAMAGE_KIND_LABELS[kind];
  if (kind === 'unsafe') return <StatusPill label={label} tone="danger" icon="warning" />;
  return <StatusPill label={label} tone="warning" />;
}

const styles = StyleSheet.create({
  record: { paddingTop: spacing.sm },
  name: { marginRight: spacing.xs },
});
