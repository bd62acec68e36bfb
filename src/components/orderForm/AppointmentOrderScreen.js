import { Redirect } from 'expo-router';
import { useState } from 'react';

import { OPEN_STATUSES } from '../../constants/appointmentStatuses';
import { useAppointment } from '../../hooks/useAppointments';
import { useClient } from '../../hooks/useClients';
import { usePriceList } from '../../hooks/usePriceList';
import { LoadingScreen } from '../ui/LoadingScreen';
import { NewOrderForm } from './NewOrderForm';
import { getAppointmentValues } from './orderValues';

export function AppointmentOrderScreen({ appointmentId }) {
  const appointmentQuery = useAppointment(appointmentId);
  const clientQuery = useClient(appointmentQuery.data?.clientId);
  const priceListQuery = usePriceList();
  const pendingQuery = [appointmentQuery, clientQuery, priceListQuery].find(({ data }) => !data);

  if (pendingQuery) return <LoadingScreen title="New order" query={pendingQuery} />;
  return (
    <PrefilledOrderForm
      appointment={appointmentQuery.data}
      client={clientQuery.data}
      services={priceListQuery.data}
    />
  );
}

function PrefilledOrderForm({ appointment, client, services }) {
  // Saving changes the status at once, and the form must stay mounted to show a rejection.
  const [isConvertible] = useState(OPEN_STATUSES.includes(appointment.status));

  if (!isConvertible) return <Redirect href={`/appointments/${appointment.id}`} />;
  return (
    <NewOrderForm
      initialClient={client}
      appointmentId={appointment.id}
      prefilledValues={getAppointmentValues(appointment, client, services)}
    />
  );
}
