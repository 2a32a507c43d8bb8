import { useEffect, useState } from 'react';

import { formatAge } from '@/utils/age';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns `formatAge(isoTime)`, and keeps it current while the screen stays open. */
export function useAgeText(isoTime: string): string {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return formatAge(isoTime, now);
}
