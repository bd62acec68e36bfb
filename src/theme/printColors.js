/** Greys only, so that a document is the same on a monochrome printer. */
export const printColors = {
  text: '#000000',
  mutedText: '#555555',
  border: '#C4C4C4',
  background: '#FFFFFF',
};
