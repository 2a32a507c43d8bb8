// Message times in the device's time zone.
import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import { i18n } from '@/locales';

let uses24HourClock = true;

export function setUses24HourClock(value: boolean): void {
  uses24HourClock = value;
}

/** Returns "08:30" or "8:30 AM". A no-break space keeps the latter on one line. */
export function formatClockTime(isoTime: string): string {
  return format(isoTime, uses24HourClock ? 'HH:mm' : 'h:mm\u00A0a');
}

/** Returns "Today", "Yesterday", a weekday within the last week, or a date such as "11 January". */
export function formatDayLabel(isoTime: string, now: number): string {
  const dayCount = differenceInCalendarDays(now, isoTime);
  if (dayCount <= 0) return i18n.t('conversation.today');
  if (dayCount === 1) return i18n.t('chats.yesterday');
  if (dayCount < daysInWeek) return format(isoTime, 'EEEE');
  return format(isoTime, isSameYear(isoTime, now) ? 'd MMMM' : 'd MMMM yyyy');
}

/** Returns the clock time, preceded by the day unless that is today. */
export function formatDayAndTime(isoTime: string, now: number): string {
  const clockTime = formatClockTime(isoTime);
  if (differenceInCalendarDays(now, isoTime) <= 0) return clockTime;
  return i18n.t('common.labelWithValue', { label: formatDayLabel(isoTime, now), value: clockTime });
}
