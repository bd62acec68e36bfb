export const MAX_LEVEL = 100;
const SILENCE_DECIBELS = -50;

/** Maps a metering value in dBFS to an integer from 0 to MAX_LEVEL. */
export function convertDecibelsToLevel(decibels = SILENCE_DECIBELS) {
  const fraction = 1 - decibels / SILENCE_DECIBELS;
  return Math.round(Math.min(1, Math.max(0, fraction)) * MAX_LEVEL);
}

/** Returns `sampleCount` levels, each the peak of its interval of `levels`. */
export function resampleLevels(levels, sampleCount) {
  return Array.from({ length: sampleCount }, (_value, index) => {
    const startIndex = Math.floor((index * levels.length) / sampleCount);
    const endIndex = Math.floor(((index + 1) * levels.length) / sampleCount);
    return Math.max(0, ...levels.slice(startIndex, Math.max(endIndex, startIndex + 1)));
  });
}
