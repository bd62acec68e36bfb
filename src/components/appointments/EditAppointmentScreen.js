import { useState } from 'react';

import { updateAppointment } from '../../services/appointmentWrites';
import { showToast } from '../../stores/toastStore';
import { removeUtcOffset } from '../../utils/dates';
import { AppointmentForm, useAppointmentForm } from './AppointmentForm';

function toFormValues({ start, workstation, serviceIds, durationMin, note }) {
  return { start: removeUtcOffset(start), workstation, serviceIds, durationMin, note: note ?? '' };
}

export function EditAppointmentScreen({ appointment, branch }) {
  const [initialValues] = useState(() => toFormValues(appointment));
  const appointmentForm = useAppointmentForm(initialValues);

  async function saveChanges(values) {
    // Unchanged fields are omitted, so they cannot overwrite another user's concurrent edit.
    const changes = Object.fromEntries(
      Object.entries(values).filter(
        ([name, value]) => String(value ?? '') !== String(initialValues[name]),
      ),
    );
    // Without durationMin, the server derives it from serviceIds.
    if (changes.serviceIds) changes.durationMin = values.durationMin;
    await updateAppointment(appointment.id, changes);
    showToast('Changes saved');
  }

  return (
    <AppointmentForm
      title="Edit appointment"
      appointmentForm={appointmentForm}
      branch={branch}
      clientName={appointment.clientName}
      submitLabel="Save changes"
      onSubmit={saveChanges}
    />
  );
}
