import { html } from '../../services/documents/html';
import { createPrintable } from '../../services/documents/printable';
import { getDamageRecords } from '../damage/damageRecords';
import { describeKinds, getWheelName } from '../damage/damageText';
import {
  formatTimestamp,
  formatTitle,
  listBalanceRows,
  listPriceRows,
  renderField,
  renderHeader,
  renderOrderFields,
  renderServices,
  renderTotals,
} from './orderSections';

function renderDamage(order) {
  const damageRecords = getDamageRecords(order);
  if (damageRecords.length === 0) return null;

  const rows = damageRecords.map(
    ({ wheelIndex, kinds, note }) =>
      html`<tr>
        <td class="wheel">${getWheelName(wheelIndex, order.wheelCount)}</td>
        <td>
          ${describeKinds(kinds)}
          <p class="note">${note}</p>
        </td>
      </tr>`,
  );
  return html`<section>
    <table>
      <thead>
        <tr>
          <th colspan="2">Damage at intake</th>
        </tr>
      </thead>
      ${rows}
    </table>
  </section>`;
}

export function createIntakeTicket(order, { company, branches }) {
  const title = formatTitle('Intake ticket', order);
  const subtitle = `Received ${formatTimestamp(order.createdAt)}`;
  const dueField = order.dueAt ? renderField('Due', formatTimestamp(order.dueAt)) : null;
  const totalRows = [...listPriceRows(order, company), ...listBalanceRows(order, 'Deposit paid')];

  return createPrintable(title, [
    renderHeader({ title, subtitle, order, company, branches }),
    renderOrderFields(order, dueField),
    renderServices(order, company),
    renderTotals(totalRows, company),
    renderDamage(order),
    html`<section class="columns">
      <p class="signature">Client’s signature: I agree with the details above</p>
      <p class="signature">Received for the workshop by</p>
    </section>`,
  ]);
}
