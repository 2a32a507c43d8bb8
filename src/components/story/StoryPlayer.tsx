import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { MediaDownloadButton } from '@/components/media/MediaDownloadButton';
import { MediaShade } from '@/components/media/MediaShade';
import { Button } from '@/components/ui/Button';
import { ReactionBar } from '@/components/ui/ReactionBar';
import { useStoryActions } from '@/hooks/stories/useStoryActions';
import { useStoryTimer } from '@/hooks/stories/useStoryTimer';
import { useAccountScope, useConnection } from '@/hooks/useAccountScope';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Story } from '@/services/stories';
import type { StoryGroup } from '@/utils/storyGroups';

import { StoryHeader } from './StoryHeader';
import { getStoryDownloadMode, StoryMedia } from './StoryMedia';
import { StoryProgress } from './StoryProgress';
import { StoryReplyField } from './StoryReplyField';
import { StorySheets, type StorySheetName } from './StorySheets';

const QUICK_REACTIONS = ['❤️', '😂', '😮', '😢', '👏', '🔥'];
const HOLD_DELAY_MS = 200;
// Longer than a sheet's closing animation, so that playback stays paused between two sheets.
const SHEET_RESUME_DELAY_MS = 400;

interface StoryPlayerProps {
  story: Story;
  group: StoryGroup;
  isPaused: boolean;
  onTogglePause: () => void;
  onPrevious: () => void;
  onNext: () => void;
}

/** Plays one story. Its time and its view record start when the media is on screen. */
export function StoryPlayer({ story, group, isPaused, onTogglePause, ...steps }: StoryPlayerProps) {
  const { t } = useTranslation();
  const isOwn = useAccountScope().userId === story.authorId;
  const { view, reaction } = useStoryActions(story);
  const [durationMs, setDurationMs] = useState<number | null>(null);
  const [openSheet, setOpenSheet] = useState<StorySheetName | null>(null);
  const [isHeld, setIsHeld] = useState(false);
  const [isReplying, setIsReplying] = useState(false);

  const wasSheetOpen = useDebouncedValue(openSheet !== null, SHEET_RESUME_DELAY_MS);
  const isForeground = useConnection((connection) => connection.isForeground);
  const isCovered = !useIsFocused() || !isForeground || openSheet !== null || wasSheetOpen;
  const isPlaying = durationMs !== null && !isCovered && !isPaused && !isHeld && !isReplying;
  const progress = useStoryTimer(durationMs ?? 0, isPlaying, steps.onNext);

  function handleDisplay(newDurationMs: number) {
    if (durationMs === null && !story.isSeen) view.mutate();
    setDurationMs(newDurationMs);
  }

  function renderStepArea(label: string, className: string, onStep: () => void) {
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => (isReplying ? Keyboard.dismiss() : onStep())}
        delayLongPress={HOLD_DELAY_MS}
        onLongPress={() => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
        className={className}
      />
    );
  }

  return (
    <>
      <View className="flex-1 overflow-hidden rounded-2xl">
        <StoryMedia media={story.media} isPlaying={isPlaying} onDisplay={handleDisplay} />
        <MediaShade edge="top" height={120} />
        <StoryProgress
          storyCount={group.stories.length}
          currentIndex={group.stories.indexOf(story)}
          progress={progress}
        />
        <StoryHeader
          story={story}
          isOwn={isOwn}
          isPaused={isPaused}
          onTogglePause={onTogglePause}
          onOpenMenu={() => setOpenSheet('menu')}
        />
        <View className="flex-1 flex-row">
          {renderStepArea(t('stories.previous'), 'w-1/3', steps.onPrevious)}
          {renderStepArea(t('stories.next'), 'flex-1', steps.onNext)}
          <MediaDownloadButton
            media={story.media}
            downloadMode={getStoryDownloadMode(story.media)}
          />
        </View>
        {!isOwn && (
          <ReactionBar
            variant="onMedia"
            emojis={QUICK_REACTIONS}
            selectedEmoji={reaction.isPending ? reaction.variables : story.ownReaction}
            onSelect={reaction.mutate}
            onOpenPicker={() => setOpenSheet('emoji')}
          />
        )}
      </View>
      {isOwn ? (
        <Button
          label={t('stories.viewCount', { count: story.viewCount ?? 0 })}
          icon="eye-outline"
          variant="textSecondary"
          className="mx-4 my-3"
          onPress={() => setOpenSheet('viewers')}
        />
      ) : (
        <StoryReplyField story={story} onActiveChange={setIsReplying} />
      )}
      <StorySheets story={story} isOwn={isOwn} openSheet={openSheet} onChange={setOpenSheet} />
    </>
  );
}
