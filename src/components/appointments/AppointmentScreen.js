import { useState } from 'react';

import { useAppointment } from '../../hooks/useAppointments';
import { updateAppointment } from '../../services/appointmentWrites';
import { showToast } from '../../stores/toastStore';
import { getErrorMessage, getFieldErrorMessage } from '../../utils/errors';
import { ConnectionBanner } from '../shell/ConnectionBanner';
import { LoadingScreen } from '../ui/LoadingScreen';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AppointmentActions } from './AppointmentActions';
import { AppointmentDetails } from './AppointmentDetails';
import { AppointmentFooter } from './AppointmentFooter';
import { AppointmentSummary } from './AppointmentSummary';
import { OFFLINE_MESSAGE } from './appointmentText';

function describeError(error) {
  const [fieldErrorCode] = Object.values(error.fields ?? {});
  return fieldErrorCode ? getFieldErrorMessage(fieldErrorCode) : getErrorMessage(error);
}

export function AppointmentScreen({ appointmentId }) {
  const appointmentQuery = useAppointment(appointmentId);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const appointment = appointmentQuery.data;
  if (!appointment) return <LoadingScreen title="Appointment" query={appointmentQuery} />;

  async function saveChanges(changes, successMessage) {
    setErrorMessage(null);
    setIsSaving(true);
    try {
      await updateAppointment(appointmentId, changes);
      showToast(successMessage);
    } catch (error) {
      setErrorMessage(describeError(error));
    }
    setIsSaving(false);
  }

  return (
    <Screen
      header={<ScreenHeader title="Appointment" subtitle={appointment.branchName} />}
      footer={<AppointmentFooter appointment={appointment} onSave={saveChanges} />}
      onRefresh={appointmentQuery.refetch}
    >
      <ConnectionBanner message={OFFLINE_MESSAGE} />
      {errorMessage ? <Banner tone="danger" title={errorMessage} /> : null}
      <AppointmentSummary appointment={appointment} />
      <AppointmentActions
        appointment={appointment}
        isSaving={isSaving}
        onMove={(start) => saveChanges({ start }, 'Appointment moved')}
      />
      <AppointmentDetails appointment={appointment} />
    </Screen>
  );
}
