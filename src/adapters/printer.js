import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import { share } from './share';

// iOS ignores the margins of the CSS @page rule, and Android ignores `margins`.
function getPrintOptions({ html, page: { width, height, margin } }) {
  return {
    html,
    width,
    height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

export const printer = {
  async printDocument(printable) {
    try {
      await Print.printAsync(getPrintOptions(printable));
    } catch (error) {
      // iOS rejects with this code when the user cancels the dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  async sharePdf(printable) {
    const { uri } = await Print.printToFileAsync(getPrintOptions(printable));
    const temporaryFile = new File(uri);
    const bytes = await temporaryFile.bytes();
    temporaryFile.delete();
    await share.shareFile({ fileName: printable.fileName, mimeType: 'application/pdf', bytes });
  },
};
