import createQrCode from 'qrcode-generator';

import { html, trustMarkup } from './html';
import { createRecordLink } from './recordLinks';

const AUTOMATIC_VERSION = 0;
// Level Q recovers a quarter of the code, for labels that get scuffed.
const ERROR_CORRECTION_LEVEL = 'Q';
const QUIET_ZONE_MODULES = 4;

export function renderQrCode(type, id) {
  const qrCode = createQrCode(AUTOMATIC_VERSION, ERROR_CORRECTION_LEVEL);
  qrCode.addData(createRecordLink(type, id));
  qrCode.make();
  const svg = qrCode.createSvgTag({ cellSize: 1, margin: QUIET_ZONE_MODULES, scalable: true });
  return html`<div class="qr">${trustMarkup(svg)}</div>`;
}
