import { formatAge } from './age';

const NOW = new Date(2027, 5, 10, 12, 0);

test.each([
  [new Date(2027, 5, 10, 12, 7), 'Now'],
  [new Date(2027, 5, 10, 11, 1), '59 min'],
  [new Date(2027, 5, 9, 12, 1), '23 h'],
  [new Date(2027, 5, 9, 8, 0), 'Yesterday'],
  [new Date(2027, 5, 4, 8, 0), '6 d'],
  [new Date(2027, 5, 3, 8, 0), '3 Jun'],
  [new Date(2026, 11, 31, 8, 0), '31 Dec 2026'],
])('formatAge formats %p as %p', (time, expectedText) => {
  expect(formatAge(time.toISOString(), NOW)).toBe(expectedText);
});
