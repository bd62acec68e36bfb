import { getDeviceRegion } from '../../utils/locale';
import { html, trustMarkup } from './html';
import { PAGE_MARGIN_PT, STYLESHEET } from './stylesheet';

const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_SIZE_PT = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'PH'];
const FILE_NAME_SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Returns the argument of the `printer` adapter's functions. */
export function createPrintable(title, body) {
  const pageSize = LETTER_REGIONS.includes(getDeviceRegion()) ? LETTER_SIZE_PT : A4_SIZE_PT;
  const markup = html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${trustMarkup(STYLESHEET)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;

  return {
    html: markup.source,
    fileName: `${title.replace(FILE_NAME_SEPARATORS, '-')}.pdf`,
    page: { ...pageSize, margin: PAGE_MARGIN_PT },
  };
}
