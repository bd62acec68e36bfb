import { router } from 'expo-router';
import { useState } from 'react';

import { OPEN_STATUSES } from '../../constants/appointmentStatuses';
import { useAccess } from '../../hooks/useAccess';
import { useIsOnline } from '../../hooks/useIsOnline';
import { updateAppointment } from '../../services/appointmentWrites';
import { showToast } from '../../stores/toastStore';
import { ActionTile } from '../ui/ActionTile';
import { ActionTileRow } from '../ui/ActionTileRow';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { formatStart } from './appointmentText';
import { StartPicker } from './StartPicker';

const CONFIRMATIONS = [
  {
    status: 'noShow',
    title: 'Mark as a no-show?',
    confirmLabel: 'Mark no-show',
    successMessage: 'Marked as a no-show',
  },
  {
    status: 'cancelled',
    title: 'Cancel this appointment?',
    confirmLabel: 'Cancel appointment',
    successMessage: 'Appointment cancelled',
  },
];

export function AppointmentActions({ appointment, isSaving, onMove }) {
  const { id, status, start, clientName } = appointment;
  const { isManager } = useAccess();
  const isOnline = useIsOnline();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);
  const editActions = [
    { icon: 'time-outline', label: 'Move', onPress: () => setSheetName('move') },
    {
      icon: 'create-outline',
      label: 'Edit',
      onPress: () => router.navigate(`/appointments/${id}/edit`),
    },
    status === 'booked' && {
      icon: 'person-remove-outline',
      label: 'No-show',
      onPress: () => setSheetName('noShow'),
    },
    { icon: 'close-circle-outline', label: 'Cancel', onPress: () => setSheetName('cancelled') },
  ];
  const actions = isManager && OPEN_STATUSES.includes(status) ? editActions.filter(Boolean) : [];

  async function releaseSlot(confirmation) {
    await updateAppointment(id, { status: confirmation.status });
    showToast(confirmation.successMessage);
  }

  return (
    <>
      <ActionTileRow>
        {actions.map((action) => (
          <ActionTile key={action.label} disabled={!isOnline || isSaving} {...action} />
        ))}
      </ActionTileRow>
      <StartPicker
        title="Move to"
        visible={sheetName === 'move'}
        start={start}
        onChange={onMove}
        onClose={closeSheet}
      />
      {CONFIRMATIONS.map((confirmation) => (
        <ConfirmSheet
          key={confirmation.status}
          visible={sheetName === confirmation.status}
          onClose={closeSheet}
          variant="danger"
          title={confirmation.title}
          message={`${clientName}, ${formatStart(start)}. The time becomes free for others.`}
          confirmLabel={confirmation.confirmLabel}
          cancelLabel="Keep appointment"
          onConfirm={() => releaseSlot(confirmation)}
        />
      ))}
    </>
  );
}
