import { clampNumber } from './numbers';

const SILENCE_DECIBELS = -50;

/** Waveform levels range from 0 to this value, as the server's do. */
export const MAX_LEVEL = 100;

/** Converts a recorder's metering, in dBFS, to a level. */
export function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.round(MAX_LEVEL * clampNumber(1 - decibels / SILENCE_DECIBELS, 0, 1));
}

/** Returns the peak of each of `barCount` equal parts of `levels`. */
export function resampleLevels(levels: readonly number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * levels.length) / barCount);
    const end = Math.floor(((index + 1) * levels.length) / barCount);
    return Math.max(0, ...levels.slice(start, Math.max(end, start + 1)));
  });
}
