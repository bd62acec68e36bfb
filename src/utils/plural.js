/** Returns the count with its English noun: "1 wheel", "4 wheels". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${Math.abs(count) === 1 ? singular : plural}`;
}
