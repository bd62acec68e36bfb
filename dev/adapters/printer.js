const FRAME_ID = 'print-frame';

// The browser build of expo-print ignores `html` and prints the app's own page.
async function printDocument({ html }) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  await new Promise((resolve) => {
    Object.assign(frame, { id: FRAME_ID, hidden: true, srcdoc: html, onload: resolve });
    document.body.append(frame);
  });
  frame.contentWindow.print();
}

// A browser creates a PDF only through its print dialog.
export const printer = { printDocument, sharePdf: printDocument };
