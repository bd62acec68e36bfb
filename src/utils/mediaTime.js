/** Formats a position or duration as m:ss, rounded to the nearest second. */
export function formatMediaTime(milliseconds) {
  const seconds = Math.round(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
