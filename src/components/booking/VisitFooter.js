import { useState } from 'react';

import { useNow } from '../../hooks/useNow';
import { updateAppointment } from '../../services/appointmentWrites';
import { openDialer } from '../../services/contactLinks';
import { showToast } from '../../stores/toastStore';
import { OnlineAction } from '../ui/OnlineAction';
import { ActionButton } from '../ui/ActionButton';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ScreenFooter } from '../ui/ScreenFooter';
import { InfoNote } from './InfoNote';
import { formatVisitStart } from './visitText';

export function VisitFooter({ appointment }) {
  const { id, start, cancellableUntil, branchPhone } = appointment;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isPastDeadline = useNow() > new Date(cancellableUntil);

  async function cancelVisit() {
    await updateAppointment(id, { status: 'cancelled' });
    showToast('Visit cancelled');
  }

  if (isPastDeadline) {
    return (
      <ScreenFooter>
        <InfoNote>It’s too late to cancel here. Tell the workshop if your plans change.</InfoNote>
        {branchPhone ? (
          <ActionButton
            icon="call-outline"
            label="Call the workshop"
            onPress={() => openDialer(branchPhone)}
          />
        ) : null}
      </ScreenFooter>
    );
  }

  return (
    <ScreenFooter>
      <InfoNote>{`You can cancel until ${formatVisitStart(cancellableUntil)}.`}</InfoNote>
      <OnlineAction
        variant="secondary"
        label="Cancel visit"
        offlineMessage="Cancelling needs a connection."
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Cancel this visit?"
        message={`${formatVisitStart(start)} will be free for others to book.`}
        variant="danger"
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep visit"
        onConfirm={cancelVisit}
      />
    </ScreenFooter>
  );
}
