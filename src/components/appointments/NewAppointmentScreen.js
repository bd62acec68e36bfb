import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { createAppointment } from '../../services/appointmentWrites';
import { showToast } from '../../stores/toastStore';
import { DiscardChangesSheet } from '../forms/DiscardChangesSheet';
import { ClientStep } from '../orderForm/ClientStep';
import { TextButton } from '../ui/TextButton';
import { AppointmentForm, useAppointmentForm } from './AppointmentForm';

const TITLE = 'New appointment';

export function NewAppointmentScreen({ branch, slot }) {
  // A retry after a lost response repeats the id, so the server stores one appointment.
  const [id] = useState(() => randomUUID());
  const [client, setClient] = useState(null);
  const [isSelectingClient, setIsSelectingClient] = useState(true);
  const appointmentForm = useAppointmentForm({ ...slot, serviceIds: [], durationMin: 0, note: '' });
  const clientId = client?.id;

  function selectClient(selectedClient) {
    setClient(selectedClient);
    setIsSelectingClient(false);
  }

  async function bookAppointment(values) {
    await createAppointment({ ...values, id, branchId: branch.id, clientId });
    showToast('Appointment booked');
  }

  if (isSelectingClient) {
    return (
      <>
        <ClientStep
          title={TITLE}
          onSelect={selectClient}
          onBack={client ? () => setIsSelectingClient(false) : undefined}
        />
        <DiscardChangesSheet guard={appointmentForm.guard} />
      </>
    );
  }
  return (
    <AppointmentForm
      title={TITLE}
      appointmentForm={appointmentForm}
      branch={branch}
      clientName={client.name}
      clientAction={
        <TextButton
          label="Change"
          accessibilityLabel="Change client"
          onPress={() => setIsSelectingClient(true)}
        />
      }
      submitLabel="Book appointment"
      onSubmit={bookAppointment}
    />
  );
}
