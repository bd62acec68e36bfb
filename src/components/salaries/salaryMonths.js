/** `month` and the result are "YYYY-MM". */
export function addMonths(month, monthCount) {
  const date = new Date(`${month}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}
