// The browser build of expo-camera downloads its decoder from a CDN, so the code's text is typed.
export function BrowserQrCamera({ onScan }) {
  return (
    <input
      aria-label="Code text"
      placeholder="Paste a code’s text, press Enter"
      onKeyDown={({ key, target }) => key === 'Enter' && onScan(target.value)}
      style={{ margin: 16, padding: 12, border: 0, borderRadius: 12, fontSize: 15 }}
    />
  );
}
