import { formatNumber } from './numbers';

/** Returns the count with its English noun: "1 wheel", "1,250 points". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${Math.abs(count) === 1 ? singular : plural}`;
}
