import { STAGE_SEQUENCE, STAGES } from '../../constants/stages';
import { describePayment } from '../payments/paymentText';

const FIELD_LABELS = {
  lines: 'services',
  discount: 'discount',
  pointsUsed: 'loyalty points',
  technicianId: 'technician',
  dueAt: 'due date',
  branchId: 'branch',
  vehicleId: 'vehicle',
  wheelCount: 'wheel count',
  diameter: 'diameter',
  damageRecords: 'damage record',
  finish: 'finish',
  note: 'note',
};
const PRICING_FIELDS = ['lines', 'discount', 'pointsUsed'];

function describeEdit({ changedFields, amount }, formatAmount) {
  const labels = changedFields.map((field) => FIELD_LABELS[field]).filter(Boolean);
  if (labels.length === 0) return 'Order edited';

  const summary = `Changed the ${labels.join(', ')}`;
  const isPricingChanged = changedFields.some((field) => PRICING_FIELDS.includes(field));
  return isPricingChanged ? `${summary} · total ${formatAmount(amount)}` : summary;
}

function describeStageChange({ from, to }) {
  if (to === 'issued') return 'Issued to the client';
  if (to === 'cancelled') return 'Order cancelled';

  const isStepBack = STAGE_SEQUENCE.indexOf(to) < STAGE_SEQUENCE.indexOf(from);
  return `${isStepBack ? 'Moved back' : 'Moved'} to ${STAGES[to].label}`;
}

export function describeEvent(event, formatAmount) {
  switch (event.kind) {
    case 'created':
      return 'Order created';
    case 'edited':
      return describeEdit(event, formatAmount);
    case 'stageChanged':
      return describeStageChange(event);
    case 'debtAllowed':
      return `Allowed a debt of ${formatAmount(event.amount)}`;
    case 'paymentReceived':
      return `Received ${describePayment(event, formatAmount)}`;
    case 'paymentVoided':
      return `Voided ${describePayment(event, formatAmount)}`;
    case 'refunded':
      return `Refunded ${describePayment(event, formatAmount)}`;
    case 'paidFromBalance':
      return `${formatAmount(event.amount)} paid from the client’s balance`;
    case 'movedToBalance':
      return `${formatAmount(event.amount)} moved to the client’s balance`;
    default:
      // An installed app can be older than the server.
      return 'Order updated';
  }
}
