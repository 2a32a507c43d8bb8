import { formatChatTime } from './chatTime';

const NOW = new Date(2027, 0, 10, 9, 41);

test.each([
  [new Date(2027, 0, 10, 0, 5), '00:05'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 8), 'Fri'],
  [new Date(2027, 0, 2), '2 Jan'],
  [new Date(2026, 11, 24), '24 Dec 2026'],
])('%s reads as "%s"', (time, expectedText) => {
  expect(formatChatTime(time.toISOString(), NOW)).toBe(expectedText);
});
