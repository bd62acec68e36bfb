// Every write to an order goes through the offline queue. Each function resolves once the write is
// stored on the phone and, when online, answered; it throws the ApiError of a rejection.

import { randomUUID } from 'expo-crypto';

import { useQueueStore } from '../../stores/queueStore';
import { useSessionStore } from '../../stores/sessionStore';
import { removeUtcOffset, toOffsetIsoString } from '../../utils/dates';
import { calculateTotal } from '../../utils/orderRules';
import { submitEntry } from '../offlineQueue';
import { toOrderSummary } from './orderOverlay';

/**
 * An order's editable values. Related records are objects, so that previews can show their names.
 * @typedef {object} OrderValues
 * @property {string} branchId
 * @property {{id: string, make: string, plate: string} | null} vehicle
 * @property {{id: string, name: string} | null} technician
 * @property {number} wheelCount
 * @property {number} diameter
 * @property {import('../api/schema').DamageRecordInput[]} damageRecords
 * @property {import('../api/schema').OrderLineResponse[]} lines
 * @property {number} discount
 * @property {number} pointsUsed
 * @property {string | null} finish
 * @property {string | null} note
 * @property {string | null} dueAt
 */

function getProfile() {
  return useSessionStore.getState().profile;
}

function toRequestFields({ vehicle, technician, lines, ...fields }) {
  if (vehicle !== undefined) fields.vehicleId = vehicle?.id ?? null;
  if (technician !== undefined) fields.technicianId = technician?.id ?? null;
  // The phone knows only the branch's current offset, so the server resolves the wall-clock time.
  if (fields.dueAt) fields.dueAt = removeUtcOffset(fields.dueAt);
  if (lines) fields.lines = lines.map(({ serviceId, qty, price }) => ({ serviceId, qty, price }));
  return fields;
}

function toCardFields({ vehicle, technician, ...fields }) {
  if (vehicle !== undefined) {
    fields.vehicleId = vehicle?.id ?? null;
    fields.vehicleMake = vehicle?.make ?? null;
    fields.vehiclePlate = vehicle?.plate ?? null;
  }
  if (technician !== undefined) {
    fields.technicianId = technician?.id ?? null;
    fields.technicianName = technician?.name ?? null;
  }
  return fields;
}

function calculateOrderTotal(order) {
  return calculateTotal({ ...order, currencyDigits: getProfile().company.currencyDigits });
}

/** The server gives its history event the same id, which is also the entry's. */
export function createEvent(branchId, fields) {
  const { user, branches } = getProfile();
  const utcOffsetMinutes = branches.find(({ id }) => id === branchId)?.utcOffsetMinutes ?? 0;
  const at = toOffsetIsoString(new Date(), utcOffsetMinutes);
  return { id: randomUUID(), userId: user.id, userName: user.name, at, ...fields };
}

/** Submits a write that needs `order` to exist, and its queued writes of `dependencyTypes`. */
function submitOrderEntry(order, dependencyTypes, fields) {
  const dependencies = useQueueStore
    .getState()
    .activeEntries.filter((entry) => entry.order?.id === order.id)
    .filter((entry) => dependencyTypes.includes(entry.type));
  return submitEntry({
    ...fields,
    id: fields.preview.event.id,
    order: toOrderSummary(order),
    dependencyIds: [order.id, fields.request.vehicleId, ...dependencies.map(({ id }) => id)].filter(
      Boolean,
    ),
  });
}

/**
 * @param {import('../api/schema').ClientSummary} client
 * @param {OrderValues} values
 * @param {string} [appointmentId] The appointment that this order converts.
 * @returns {Promise<import('../api/schema').OrderResponse>} `number` is null while it is queued.
 */
export async function createOrder(client, values, appointmentId) {
  const id = randomUUID();
  const event = createEvent(values.branchId, { kind: 'created' });
  const total = calculateOrderTotal(values);
  const card = {
    ...toCardFields(values),
    id,
    number: null,
    version: 1,
    stage: 'received',
    client,
    clientId: client.id,
    clientName: client.name,
    clientPhone: client.phone,
    total,
    paid: 0,
    balance: total,
    pointsEarned: 0,
    createdAt: event.at,
    stageChangedAt: event.at,
    issuedAt: null,
    payments: [],
    photos: [],
    coverPhoto: null,
    history: [event],
  };
  const savedOrder = await submitEntry({
    id,
    type: 'createOrder',
    request: { ...toRequestFields(values), id, clientId: client.id, appointmentId, at: event.at },
    dependencyIds: [client.id, card.vehicleId].filter(Boolean),
    order: toOrderSummary(card),
    preview: { card },
  });
  return savedOrder ?? card;
}

/**
 * @param {import('../api/schema').OrderResponse} order The order as the user saw it.
 * @param {Partial<OrderValues>} values Only the values that the user changed.
 */
export function updateOrder(order, values) {
  const requestFields = toRequestFields(values);
  const total = calculateOrderTotal({ ...order, ...values });
  const changedFields = Object.keys(requestFields);
  const event = createEvent(order.branchId, { kind: 'edited', amount: total, changedFields });
  return submitOrderEntry(order, ['updateOrder'], {
    type: 'updateOrder',
    request: { ...requestFields, editId: event.id, version: order.version, at: event.at },
    preview: { event, changes: { ...toCardFields(values), total } },
  });
}

/** Resolves with the updated order, or with null while the change is queued. */
export function changeStage(order, stage, { allowDebt = false } = {}) {
  const transition = { from: order.stage, to: stage };
  const event = createEvent(order.branchId, { kind: 'stageChanged', ...transition });
  // Issuing fixes the total and the debt, so it must not be sent after a rejected edit or payment.
  const dependencyTypes =
    stage === 'issued' ? ['changeStage', 'updateOrder', 'createPayment'] : ['changeStage'];
  return submitOrderEntry(order, dependencyTypes, {
    type: 'changeStage',
    request: {
      ...transition,
      id: event.id,
      allowDebt,
      maxDebt: Math.max(0, order.balance),
      at: event.at,
    },
    preview: { event },
  });
}

export function recordPayment(order, { amount, method }) {
  const event = createEvent(order.branchId, { kind: 'paymentReceived', amount, method });
  return submitOrderEntry(order, [], {
    type: 'createPayment',
    request: {
      id: event.id,
      branchId: order.branchId,
      clientId: order.clientId,
      orderId: order.id,
      amount,
      method,
      expectedPaid: order.paid,
      at: event.at,
    },
    preview: { event },
  });
}
