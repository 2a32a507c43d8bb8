import { formatDayAndTime, formatDayLabel } from './messageTime';

const NOW = new Date('2027-01-10T00:10').getTime();

test.each([
  ['2027-01-10T00:00', 'Today'],
  ['2027-01-09T23:59', 'Yesterday'],
  ['2027-01-04T12:00', 'Monday'],
  ['2027-01-03T12:00', '3 January'],
  ['2026-12-31T12:00', '31 December 2026'],
])('%s is under %s', (localTime, expectedLabel) => {
  expect(formatDayLabel(new Date(localTime).toISOString(), NOW)).toBe(expectedLabel);
});

test('a time before today names its day', () => {
  expect(formatDayAndTime(new Date('2027-01-09T09:39').toISOString(), NOW)).toBe('Yesterday, 9:39');
});
