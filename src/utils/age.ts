import { differenceInCalendarDays, differenceInMinutes, format, isSameYear } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import { i18n } from '@/locales';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** Formats how long ago `isoTime` was: "Now", "5 min", "2 h", "Yesterday", "3 d", then a date. */
export function formatAge(isoTime: string, now = new Date()): string {
  const time = new Date(isoTime);
  const minuteCount = differenceInMinutes(now, time);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const dayCount = differenceInCalendarDays(now, time);

  if (minuteCount < 1) return i18n.t('feed.age.now');
  if (hourCount < 1) return i18n.t('feed.age.minutes', { count: minuteCount });
  if (hourCount < HOURS_PER_DAY) return i18n.t('feed.age.hours', { count: hourCount });
  if (dayCount <= 1) return i18n.t('feed.age.yesterday');
  if (dayCount < daysInWeek) return i18n.t('feed.age.days', { count: dayCount });
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}
