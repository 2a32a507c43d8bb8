import { useState } from 'react';

import { useViewState } from './useConversationView';

/**
 * Whether the list stays at its end as rows are added. The end of an old range is not followed,
 * not even by the page that joins it to the newest range: the reader would skip that page.
 */
export function useShouldFollowEnd(hasNewer: boolean): boolean {
  const [isPaused, setIsPaused] = useState(hasNewer);
  const hasLeftEnd = useViewState(({ isAtEnd }) => isPaused && !isAtEnd);

  if (hasNewer && !isPaused) setIsPaused(true);
  if (!hasNewer && hasLeftEnd) setIsPaused(false);
  return !isPaused;
}
