import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { CashEntryList } from '../../../../components/cash/CashEntryList';
import { CashSkeleton } from '../../../../components/cash/CashSkeleton';
import { HandoverDecisionSheet } from '../../../../components/cash/HandoverDecisionSheet';
import { HandoverSummary } from '../../../../components/cash/HandoverSummary';
import { ConnectionBanner } from '../../../../components/shell/ConnectionBanner';
import { ActionButton } from '../../../../components/ui/ActionButton';
import { QueryView } from '../../../../components/ui/QueryView';
import { Row } from '../../../../components/ui/Row';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenFooter } from '../../../../components/ui/ScreenFooter';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { SectionHeader } from '../../../../components/ui/SectionHeader';
import { Typography } from '../../../../components/ui/Typography';
import { useCanDecideHandover, useHandover } from '../../../../hooks/useCash';

export default function HandoverScreen() {
  const { id } = useLocalSearchParams();
  const handoverQuery = useHandover(id);
  const canDecide = useCanDecideHandover();
  const [decision, setDecision] = useState(null);
  const hasActions = handoverQuery.data && canDecide(handoverQuery.data);

  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title="Handover" />}
      footer={hasActions ? <DecisionFooter onDecide={setDecision} /> : null}
    >
      <ConnectionBanner message="Showing saved figures" />
      <QueryView query={handoverQuery} skeleton={<CashSkeleton />}>
        {(handover) => <HandoverDetails handover={handover} />}
      </QueryView>
      {decision && handoverQuery.data ? (
        <HandoverDecisionSheet
          handover={handoverQuery.data}
          initialDecision={decision}
          onClose={() => setDecision(null)}
        />
      ) : null}
    </Screen>
  );
}

function HandoverDetails({ handover }) {
  return (
    <CashEntryList
      employeeId={handover.employeeId}
      handoverId={handover.id}
      header={
        <>
          <HandoverSummary handover={handover} />
          <SectionHeader title="Payments" />
        </>
      }
      // Only a rejected handover has no entries.
      empty={
        <Typography color="mutedText">
          They went back to {handover.employeeName}’s cash to hand over.
        </Typography>
      }
    />
  );
}

function DecisionFooter({ onDecide }) {
  return (
    <ScreenFooter>
      <Row>
        <ActionButton label="Reject" variant="secondary" onPress={() => onDecide('reject')} />
        <ActionButton flex label="Confirm" onPress={() => onDecide('confirm')} />
      </Row>
    </ScreenFooter>
  );
}
