import { useEffect, useMemo, useState } from 'react';

import { useAccountScope, useConnection } from '@/hooks/useAccountScope';
import type { Story } from '@/services/stories';

/** Filters by the server's clock, and renders again at the moment when the next story expires. */
export function useUnexpiredStories(stories: Story[] | undefined): Story[] {
  const { chats } = useAccountScope();
  const isForeground = useConnection((connection) => connection.isForeground);
  const [checkTime, setCheckTime] = useState(() => chats.getServerTime());
  const unexpiredStories = useMemo(
    () => stories?.filter((story) => Date.parse(story.expiresAt) > checkTime) ?? [],
    [stories, checkTime],
  );

  // Timers stop while the phone sleeps, so a return to the foreground sets the timer again.
  useEffect(() => {
    if (!isForeground || unexpiredStories.length === 0) return;
    const expiryTime = Math.min(...unexpiredStories.map((story) => Date.parse(story.expiresAt)));
    const timer = setTimeout(
      () => setCheckTime(chats.getServerTime()),
      Math.max(expiryTime - chats.getServerTime(), 0) + 1,
    );
    return () => clearTimeout(timer);
  }, [chats, isForeground, unexpiredStories]);

  return unexpiredStories;
}
