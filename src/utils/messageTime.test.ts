import {
  formatClockTime,
  formatDayAndTime,
  formatDayLabel,
  setUses24HourClock,
} from './messageTime';

const NOW = new Date('2027-01-10T00:10').getTime();

afterEach(() => setUses24HourClock(true));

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
  expect(formatDayAndTime(new Date('2027-01-09T09:39').toISOString(), NOW)).toBe(
    'Yesterday, 09:39',
  );
});

test.each([
  ['08:30', '8:30\u00A0AM'],
  ['00:05', '12:05\u00A0AM'],
  ['21:30', '9:30\u00A0PM'],
])('%s reads as %s on a 12-hour clock', (localTime, expectedText) => {
  setUses24HourClock(false);

  expect(formatClockTime(new Date(`2027-01-10T${localTime}`).toISOString())).toBe(expectedText);
});
