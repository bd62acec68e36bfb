import { PAYMENT_METHODS } from '../../constants/paymentMethods';
import { html } from '../../services/documents/html';
import { createPrintable } from '../../services/documents/printable';
import { formatCount } from '../../utils/plural';
import {
  formatSignedAmount,
  formatTimestamp,
  formatTitle,
  joinDetails,
  listBalanceRows,
  listPriceRows,
  renderField,
  renderHeader,
  renderOrderFields,
  renderServices,
  renderTotals,
} from './orderSections';

function listPayments({ payments, history }) {
  // A queued payment exists only as a history event, which has the payment's id.
  const queuedPayments = history.filter(
    ({ id, kind }) => kind === 'paymentReceived' && !payments.some((payment) => payment.id === id),
  );
  return [...payments.filter(({ voidedAt }) => !voidedAt), ...queuedPayments];
}

function createPaymentRow({ kind, method, amount, at }) {
  const { label, phrase } = PAYMENT_METHODS[method];
  const date = formatTimestamp(at);
  if (kind === 'refund') return { label: `Refund ${phrase}`, date, amount: -amount };
  return { label, date, amount };
}

/** The rows sum to `order.paid`, which also counts money moved to or from the client's balance. */
function listPaymentRows(order) {
  const rows = listPayments(order).map(createPaymentRow);
  const transferredAmount = order.paid - rows.reduce((sum, { amount }) => sum + amount, 0);
  if (transferredAmount === 0) return rows;

  const label = transferredAmount > 0 ? 'Paid from your account' : 'Moved to your account';
  return [...rows, { label, amount: transferredAmount }];
}

function renderPayments(order, company) {
  const rows = listPaymentRows(order).map(
    ({ label, date, amount }) =>
      html`<tr>
        <td>${label}</td>
        <td class="numeric muted">${date}</td>
        <td class="numeric">${formatSignedAmount(amount, company)}</td>
      </tr>`,
  );
  if (rows.length === 0) return null;

  return html`<section>
    <table>
      <thead>
        <tr>
          <th colspan="3">Payments</th>
        </tr>
      </thead>
      ${rows}
    </table>
  </section>`;
}

export function createReceipt(order, { company, branches }) {
  const { createdAt, issuedAt, pointsEarned } = order;
  const title = formatTitle('Receipt', order);
  const subtitle = joinDetails([
    `Received ${formatTimestamp(createdAt)}`,
    issuedAt && `Picked up ${formatTimestamp(issuedAt)}`,
  ]);
  const pointsField =
    pointsEarned > 0
      ? renderField('Loyalty', `${formatCount(pointsEarned, 'point')} earned`)
      : null;

  return createPrintable(title, [
    renderHeader({ title, subtitle, order, company, branches }),
    renderOrderFields(order, pointsField),
    renderServices(order, company),
    renderTotals(listPriceRows(order, company), company),
    renderPayments(order, company),
    renderTotals(listBalanceRows(order, 'Paid'), company),
  ]);
}
