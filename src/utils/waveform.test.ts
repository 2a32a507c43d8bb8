import { convertDecibelsToLevel, resampleLevels } from './waveform';

test.each([
  [undefined, 0],
  [-160, 0],
  [-25, 50],
  [3, 100],
])('metering of %s dB is level %i', (decibels, expectedLevel) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expectedLevel);
});

test.each([
  [[10, 30, 20, 5], 2, [30, 20]],
  [[10, 30], 4, [10, 10, 30, 30]],
  [[], 2, [0, 0]],
])('levels %j in %i bars are %j', (levels, barCount, expectedLevels) => {
  expect(resampleLevels(levels, barCount)).toEqual(expectedLevels);
});
