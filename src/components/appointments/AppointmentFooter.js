import { router } from 'expo-router';

import { OPEN_STATUSES } from '../../constants/appointmentStatuses';
import { useAccess } from '../../hooks/useAccess';
import { useIsOnline } from '../../hooks/useIsOnline';
import { openOrder } from '../orders/orderNavigation';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { ScreenFooter } from '../ui/ScreenFooter';

const RESTORE_ACTION = {
  label: 'Restore appointment',
  nextStatus: 'booked',
  successMessage: 'Appointment restored',
};
const STATUS_ACTIONS = {
  booked: { label: 'Mark arrived', nextStatus: 'arrived', successMessage: 'Marked as arrived' },
  arrived: { label: 'Undo arrival', nextStatus: 'booked', successMessage: 'Arrival undone' },
  noShow: RESTORE_ACTION,
  cancelled: RESTORE_ACTION,
};

export function AppointmentFooter({ appointment, onSave }) {
  const { id, status, orderId, orderNumber } = appointment;
  const { isManager, hasSection } = useAccess();
  const isOnline = useIsOnline();
  const managesOrders = isManager && hasSection('orders');

  if (orderId && managesOrders) {
    return (
      <ScreenFooter>
        <ActionButton
          label={orderNumber ? `Open order #${orderNumber}` : 'Open order'}
          onPress={() => openOrder({ id: orderId })}
        />
      </ScreenFooter>
    );
  }
  if (!isManager || status === 'converted') return null;

  const { label, nextStatus, successMessage } = STATUS_ACTIONS[status];
  return (
    <ScreenFooter>
      <Row align="stretch">
        <ActionButton
          flex
          variant="secondary"
          label={label}
          disabled={!isOnline}
          onPress={() => onSave({ status: nextStatus }, successMessage)}
        />
        {managesOrders && OPEN_STATUSES.includes(status) ? (
          <ActionButton
            flex
            label="Create order"
            onPress={() => router.navigate(`/appointments/${id}/order`)}
          />
        ) : null}
      </Row>
    </ScreenFooter>
  );
}
