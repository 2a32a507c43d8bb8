import { i18n } from '@/locales';
import type { Story } from '@/services/stories';
import type { UserSummary } from '@/services/users';

/** The current stories of one author, oldest first. */
export interface StoryGroup {
  author: UserSummary;
  stories: Story[];
  hasUnseenStory: boolean;
  /** Where playback starts: the first unseen story, or else the first one. */
  startStory: Story;
  latestStory: Story;
}

/** Groups `stories` by author: unseen groups first, and the most recent first within each part. */
export function groupStories(stories: Story[]): StoryGroup[] {
  const groups = new Map<string, StoryGroup>();
  for (const story of stories) {
    const group = groups.get(story.authorId);
    const isFirstUnseen = !story.isSeen && !group?.hasUnseenStory;
    groups.set(story.authorId, {
      author: story.author,
      stories: [...(group?.stories ?? []), story],
      hasUnseenStory: !story.isSeen || (group?.hasUnseenStory ?? false),
      startStory: isFirstUnseen || !group ? story : group.startStory,
      latestStory: story,
    });
  }
  return [...groups.values()].sort(
    (first, second) =>
      Number(second.hasUnseenStory) - Number(first.hasUnseenStory) ||
      Date.parse(second.latestStory.createdAt) - Date.parse(first.latestStory.createdAt),
  );
}

export function getStoryRing(group: StoryGroup | undefined): 'unseen' | 'seen' | undefined {
  if (!group) return undefined;
  return group.hasUnseenStory ? 'unseen' : 'seen';
}

export function describeStoryGroup({ author, hasUnseenStory }: StoryGroup): string {
  return i18n.t(hasUnseenStory ? 'stories.unseenBy' : 'stories.seenBy', {
    name: author.displayName,
  });
}
