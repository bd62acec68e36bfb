import { html } from '../../services/documents/html';
import { renderQrCode } from '../../services/documents/qrCode';
import { formatFullDate, formatTime } from '../../utils/dates';
import { formatAmount } from '../../utils/money';
import { calculateSubtotal, convertPointsToAmount } from '../../utils/orderRules';
import { formatPhone } from '../../utils/phone';

export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

export function formatTimestamp(isoString) {
  return `${formatFullDate(isoString)}, ${formatTime(isoString)}`;
}

export function formatSignedAmount(amount, company) {
  return (amount < 0 ? '−' : '') + formatAmount(Math.abs(amount), company);
}

/** An unsent order has no number. Its id is final, so its QR code stays valid. */
export function formatTitle(documentName, { number }) {
  return number === null ? documentName : `${documentName} #${number}`;
}

export function renderHeader({ title, subtitle, order, company, branches }) {
  const branch = branches.find(({ id }) => id === order.branchId);
  return html`<header>
    <div class="grow">
      <p class="company">${company.name}</p>
      <p class="muted">${joinDetails([branch?.name, branch?.address])}</p>
      <p class="muted">${formatPhone(branch?.phone)}</p>
      <h1>${title}</h1>
      <p class="muted">${subtitle}</p>
    </div>
    <div>
      ${renderQrCode('order', order.id)}
      <p class="caption">Open in Rimsmith</p>
    </div>
  </header>`;
}

export function renderField(label, value, detail) {
  return html`<div>
    <h2>${label}</h2>
    <p class="strong">${value}</p>
    <p>${detail}</p>
  </div>`;
}

export function renderOrderFields(order, extraField) {
  const [vehicle, vehicleDetail] = [order.vehicleMake, order.vehiclePlate].filter(Boolean);
  return html`<section class="columns">
    ${renderField('Client', order.clientName, formatPhone(order.clientPhone))}
    ${vehicle ? renderField('Vehicle', vehicle, vehicleDetail) : null}
    ${renderField('Wheels', `${order.wheelCount} × ${order.diameter}″`, order.finish)} ${extraField}
  </section>`;
}

export function renderServices(order, company) {
  const rows = order.lines.map(
    ({ name, qty, price }) =>
      html`<tr>
        <td>${name}</td>
        <td class="numeric">${qty}</td>
        <td class="numeric">${formatAmount(price, company)}</td>
        <td class="numeric">${formatAmount(qty * price, company)}</td>
      </tr>`,
  );
  return html`<section>
    <table>
      <thead>
        <tr>
          <th>Service</th>
          <th class="numeric">Qty</th>
          <th class="numeric">Price</th>
          <th class="numeric">Amount</th>
        </tr>
      </thead>
      ${rows}
    </table>
  </section>`;
}

export function listPriceRows(order, { currencyDigits }) {
  const subtotal = calculateSubtotal(order.lines);
  const pointsAmount = convertPointsToAmount(order.pointsUsed, currencyDigits);
  const cancelledAmount = order.stage === 'cancelled' ? order.total : 0;
  const deductions = [
    // `total` stops at zero, so the applied discount can be less than `order.discount`.
    { label: 'Discount', amount: order.total + pointsAmount - subtotal },
    { label: `Loyalty points (${order.pointsUsed})`, amount: -pointsAmount },
    { label: 'Order cancelled', amount: -cancelledAmount },
  ].filter(({ amount }) => amount < 0);
  const totalRow = { label: 'Total', amount: order.total - cancelledAmount, className: 'strong' };

  if (deductions.length === 0) return [totalRow];
  return [{ label: 'Subtotal', amount: subtotal }, ...deductions, totalRow];
}

export function listBalanceRows({ paid, balance }, paidLabel) {
  return [
    { label: paidLabel, amount: paid },
    {
      label: balance < 0 ? 'Overpaid' : 'Left to pay',
      amount: Math.abs(balance),
      className: 'balance',
    },
  ];
}

export function renderTotals(rows, company) {
  const paragraphs = rows.map(
    ({ label, amount, className }) =>
      html`<p class="total ${className}">
        <span>${label}</span> <span>${formatSignedAmount(amount, company)}</span>
      </p>`,
  );
  return html`<div class="totals">${paragraphs}</div>`;
}
