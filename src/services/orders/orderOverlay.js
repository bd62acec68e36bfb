// Shows queued writes on top of server data. The server may already have applied an entry whose
// reply was lost, so each function leaves an order that includes its entry unchanged.

import { getDueStatus } from '../../utils/dueDates';
import { calculateBalance, hasUnpaidBalance, isOrderOpen } from '../../utils/orderRules';
import { matchesSearch } from '../../utils/search';
import { applyPhotoDeletion, applyPhotoUpload } from '../photos/photoOverlay';

/** Drops the fields that only the order card has. */
export function toOrderSummary({
  client,
  damageRecords,
  history,
  lines,
  note,
  payments,
  photos,
  isPending,
  ...summary
}) {
  return summary;
}

function applyEdit(order, { request, preview }) {
  if (order.version > request.version) return order;
  return { ...order, ...preview.changes, version: request.version + 1 };
}

function applyStageChange(order, { request, preview }) {
  if (order.stage !== request.from) return order;
  const { at } = preview.event;
  const issuedAt = request.to === 'issued' ? at : null;
  return { ...order, stage: request.to, stageChangedAt: at, issuedAt };
}

function applyPayment(order, { request }) {
  if (order.history) return { ...order, paid: order.paid + request.amount };
  // A list row has no history that tells whether `paid` includes the payment.
  return { ...order, paid: Math.max(order.paid, request.expectedPaid + request.amount) };
}

const REDUCERS = {
  createOrder: (order) => order,
  updateOrder: applyEdit,
  changeStage: applyStageChange,
  createPayment: applyPayment,
  uploadPhoto: applyPhotoUpload,
  deletePhoto: applyPhotoDeletion,
};

/** A final order keeps no surplus: that money moves to the client's balance. */
function calculateRetainedAmount({ stage, total, paid }) {
  if (stage === 'cancelled') return 0;
  return stage === 'issued' ? Math.min(paid, total) : paid;
}

/** Applies one entry to an order card or a list row. */
export function applyOrderEntry(order, entry) {
  if (order.history?.some((event) => event.id === entry.id)) return order;

  const updatedOrder = { ...REDUCERS[entry.type](order, entry) };
  updatedOrder.paid = calculateRetainedAmount(updatedOrder);
  updatedOrder.balance = calculateBalance(updatedOrder);
  if (order.history && entry.preview.event) {
    updatedOrder.history = [...order.history, entry.preview.event];
  }
  return updatedOrder;
}

/** Returns `order` with its queued writes applied, and with `isPending` set if it has any. */
export function overlayOrder(order, entries) {
  const orderEntries = entries.filter((entry) => entry.order?.id === order.id);
  if (orderEntries.length === 0) return order;
  return { ...orderEntries.reduce(applyOrderEntry, order), isPending: true };
}

export function matchesOrderFilters(order, filters, now = new Date()) {
  const { active, unpaid, due, search, ...fieldFilters } = filters;
  const hasFieldValues = Object.entries(fieldFilters).every(
    ([field, value]) => !value || order[field] === value,
  );
  if (!hasFieldValues) return false;
  if (typeof active === 'boolean' && isOrderOpen(order) !== active) return false;
  if (unpaid && !hasUnpaidBalance(order)) return false;
  if (due && getDueStatus(order, now) !== due) return false;

  const { number, clientName, clientPhone, vehiclePlate } = order;
  return !search || matchesSearch(search, [number, clientName, clientPhone, vehiclePlate]);
}

/** Unsent orders have no number, and come first. */
function compareNewestFirst(left, right) {
  return (right.number ?? Number.MAX_VALUE) - (left.number ?? Number.MAX_VALUE);
}

/** Returns list rows with queued writes applied, which can add a row to the list or remove it. */
export function overlayOrderList(rows, entries, filters, now = new Date()) {
  const serverIds = new Set(rows.map((row) => row.id));
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  for (const { order } of entries) {
    if (order && !rowsById.has(order.id)) rowsById.set(order.id, order);
  }

  // The server also searches fields that a row lacks, so its matches are not searched again.
  const serverRowFilters = { ...filters, search: '' };
  return [...rowsById.values()]
    .map((row) => overlayOrder(row, entries))
    .filter((row) =>
      matchesOrderFilters(row, serverIds.has(row.id) ? serverRowFilters : filters, now),
    )
    .sort(compareNewestFirst);
}
