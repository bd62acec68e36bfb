import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useMoney } from '../../hooks/useMoney';
import { spacing } from '../../theme';
import { formatRelativeDateTime } from '../../utils/dates';
import { capitalizeFirstLetter } from '../../utils/text';
import { ActionButton } from '../ui/ActionButton';
import { Column } from '../ui/Column';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { openHandover } from './cashNavigation';
import { describeHandover } from './cashText';
import { HandoverDecisionSheet } from './HandoverDecisionSheet';

export function WaitingHandovers({ handovers }) {
  // The sheet outlives its row, so it can report that a colleague has already decided.
  const [selectedHandover, setSelectedHandover] = useState(null);
  return (
    <>
      {handovers.length > 0 ? (
        <Column gap="md">
          <SectionHeader title="Waiting for you" />
          <ListCard>
            {handovers.map((handover) => (
              <WaitingRow key={handover.id} handover={handover} onConfirm={setSelectedHandover} />
            ))}
          </ListCard>
        </Column>
      ) : null}
      {selectedHandover ? (
        <HandoverDecisionSheet
          handover={selectedHandover}
          initialDecision="confirm"
          onClose={() => setSelectedHandover(null)}
        />
      ) : null}
    </>
  );
}

function WaitingRow({ handover, onConfirm }) {
  const { formatAmount } = useMoney();
  const title = describeHandover(handover, formatAmount);
  const time = formatRelativeDateTime(handover.at);
  return (
    <Column style={styles.row}>
      <ListRow
        title={title}
        subtitle={capitalizeFirstLetter(time)}
        leading={<InitialsAvatar name={handover.employeeName} />}
        onPress={() => openHandover(handover)}
      />
      <ActionButton
        compact
        label="Confirm"
        accessibilityLabel={`Confirm ${title}`}
        onPress={() => onConfirm(handover)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
});
