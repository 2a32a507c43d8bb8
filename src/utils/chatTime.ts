import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import { i18n } from '@/locales';

import { formatClockTime } from './messageTime';

/** Formats a time for the chats list, in local time: "09:40", "Yesterday", "Fri", then "2 Jan". */
export function formatChatTime(isoTime: string, now = new Date()): string {
  const time = new Date(isoTime);
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount <= 0) return formatClockTime(isoTime);
  if (dayCount === 1) return i18n.t('chats.yesterday');
  if (dayCount < daysInWeek) return format(time, 'EEE');
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}
