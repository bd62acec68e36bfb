import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { STAGES } from '../../constants/stages';
import { getErrorMessage } from '../../utils/errors';

const ENTRY_TYPES = {
  createClient: { icon: 'person-add-outline', title: 'New client' },
  updateClient: { icon: 'person-outline', title: 'Edit client details' },
  createVehicle: { icon: 'car-outline', title: 'New vehicle' },
  updateVehicle: { icon: 'car-outline', title: 'Edit vehicle' },
  createOrder: { icon: 'disc-outline', title: 'New order' },
  updateOrder: { icon: 'create-outline', title: 'Edit order' },
  changeStage: { icon: 'arrow-forward-outline' },
  createPayment: { icon: 'cash-outline' },
  uploadPhoto: { icon: 'camera-outline', title: 'New photo' },
  deletePhoto: { icon: 'trash-outline', title: 'Delete photo' },
};
const FINAL_STAGE_TITLES = { issued: 'Issue order', cancelled: 'Cancel order' };
const FINAL_STAGE_REASONS = {
  issued: 'This order was issued in the meantime.',
  cancelled: 'This order was cancelled in the meantime.',
};

function getTitle({ type, request }, formatAmount) {
  if (type === 'changeStage') {
    return FINAL_STAGE_TITLES[request.to] ?? `Move to ${STAGES[request.to].label}`;
  }
  if (type === 'createPayment') {
    return `Payment of ${formatAmount(request.amount)} ${PAYMENT_METHODS[request.method].phrase}`;
  }
  return ENTRY_TYPES[type].title;
}

function listSubjects({ type, order, request, preview }) {
  if (order) return [order.number && `Order #${order.number}`, order.clientName];
  if (type === 'createClient') return [request.name];
  if (request.orderDiscarded) return [preview.clientName, 'Its order was discarded'];
  return [preview.clientName, request.make, request.plate];
}

/** Returns the `ListRow` props of a queue entry. */
export function describeEntry(entry, formatAmount) {
  return {
    icon: ENTRY_TYPES[entry.type].icon,
    title: getTitle(entry, formatAmount),
    subtitle: listSubjects(entry).filter(Boolean).join(' · '),
  };
}

export function describeRejection(rejection) {
  return FINAL_STAGE_REASONS[rejection.details.stage] ?? getErrorMessage(rejection);
}
