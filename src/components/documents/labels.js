import { html } from '../../services/documents/html';
import { createPrintable } from '../../services/documents/printable';
import { renderQrCode } from '../../services/documents/qrCode';
import { formatFullDate } from '../../utils/dates';
import { getWheelName } from '../damage/damageText';
import { describeContents } from '../storage/storageText';
import { formatTitle, joinDetails } from './orderSections';

const MAX_LARGE_TITLE_LENGTH = 7;

function renderLabel({ company, title, subtitle, caption, qrCode, clientName, details }) {
  const titleClass = title.length > MAX_LARGE_TITLE_LENGTH ? 'long' : null;
  return html`<div class="label">
    <p class="muted single-line">${company.name}</p>
    <div class="label-body">
      <div class="grow">
        <p class="label-title ${titleClass}">${title}</p>
        <p class="strong single-line">${subtitle}</p>
        <p>${caption}</p>
      </div>
      ${qrCode}
    </div>
    <p class="strong single-line">${clientName}</p>
    <p class="single-line">${details}</p>
  </div>`;
}

export function createWheelLabels(order, { company }) {
  const { number, wheelCount, dueAt } = order;
  const sharedFields = {
    company,
    title: number === null ? 'Order' : `#${number}`,
    caption: dueAt ? `Due ${formatFullDate(dueAt)}` : null,
    qrCode: renderQrCode('order', order.id),
    clientName: order.clientName,
    details: joinDetails([
      `${wheelCount} × ${order.diameter}″`,
      order.vehiclePlate,
      order.finish,
      order.vehicleMake,
    ]),
  };
  const labels = Array.from({ length: wheelCount }, (_, index) =>
    renderLabel({ ...sharedFields, subtitle: getWheelName(index, wheelCount) }),
  );
  return createPrintable(formatTitle('Wheel labels', order), labels);
}

export function createStorageLabel(item, { company }) {
  const label = renderLabel({
    company,
    title: item.location,
    subtitle: item.branchName,
    caption: `Since ${formatFullDate(item.checkedIn)}`,
    qrCode: renderQrCode('storage', item.id),
    clientName: item.clientName,
    details: describeContents(item),
  });
  return createPrintable(`Storage label ${item.location}`, label);
}
