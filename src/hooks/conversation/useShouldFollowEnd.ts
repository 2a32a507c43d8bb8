import { useState } from 'react';

import { useViewState } from './useConversationView';

/**
 * Whether the list stays at its end as rows are added. The end of an old range is not followed,
 * not even by the page that joins it to the newest range: the reader would skip that page.
 */
export function useShouldFollowEnd(hasNewer: boolean): boolean {
  const generation = useViewState(({ anchor }) => anchor.generation);
  const [pausedGeneration, setPausedGeneration] = useState<number | null>(null);
  const isPaused = pausedGeneration === generation;
  const hasLeftEnd = useViewState(({ isAtEnd }) => isPaused && !isAtEnd);

  if (hasNewer && !isPaused) setPausedGeneration(generation);
  if (!hasNewer && hasLeftEnd) setPausedGeneration(null);
  return !hasNewer && !isPaused;
}
