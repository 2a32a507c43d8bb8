import { startOfToday, startOfTomorrow } from 'date-fns';
import { useEffect, useState } from 'react';

import { useConnection } from './useAccountScope';

/** The start of the current day, for labels such as "Yesterday". It changes at midnight. */
export function useToday(): Date {
  const [today, setToday] = useState(startOfToday);
  // Timers do not run in the background, so a return to the foreground checks the date too.
  const isForeground = useConnection((state) => state.isForeground);

  useEffect(() => {
    if (!isForeground) return;
    const isOutdated = startOfToday().getTime() !== today.getTime();
    const delayMs = isOutdated ? 0 : startOfTomorrow().getTime() - Date.now();
    const timer = setTimeout(() => setToday(startOfToday()), delayMs);
    return () => clearTimeout(timer);
  }, [today, isForeground]);

  return today;
}
