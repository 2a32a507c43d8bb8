import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { setUses24HourClock } from '@/utils/messageTime';

function applyClockSetting(): void {
  // `Intl` has only the locale's default, which applies where the system reports no setting.
  setUses24HourClock(
    getCalendars()[0].uses24hourClock ??
      !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
  );
}

/** Reads the phone's 12- or 24-hour setting at start and on each return to the app. */
export function useClockFormat(): void {
  useEffect(() => {
    applyClockSetting();
    const subscription = AppState.addEventListener('change', applyClockSetting);
    return () => subscription.remove();
  }, []);
}
