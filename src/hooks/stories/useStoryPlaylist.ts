import { useState } from 'react';

import type { StoryGroup } from '@/utils/storyGroups';

/**
 * Steps through `groups`, starting at `startStoryId`. The order is fixed when the viewer opens,
 * because seeing a story reorders the groups. A story that expires or is deleted is skipped.
 */
export function useStoryPlaylist(groups: StoryGroup[], startStoryId: string) {
  const [storyIds] = useState(() => groups.flatMap((group) => group.stories.map(({ id }) => id)));
  const [position, setPosition] = useState(() => storyIds.indexOf(startStoryId));

  const entries = groups
    .flatMap((group) =>
      group.stories.map((story) => ({ story, group, position: storyIds.indexOf(story.id) })),
    )
    .filter((entry) => entry.position >= 0)
    .sort((first, second) => first.position - second.position);
  const index = entries.findIndex((entry) => entry.position >= position);
  const current = entries[index];
  const following = current && entries[index + 1];
  const nextStory =
    following?.group === current?.group ? following?.story : following?.group.startStory;

  return {
    /** Undefined after the last story. */
    story: current?.story,
    group: current?.group,
    nextStory,
    showNextStory() {
      const nextPosition = nextStory ? storyIds.indexOf(nextStory.id) : -1;
      setPosition(nextPosition >= 0 ? nextPosition : (following?.position ?? storyIds.length));
    },
    showPreviousStory: () => setPosition(entries[index - 1]?.position ?? position),
  };
}
