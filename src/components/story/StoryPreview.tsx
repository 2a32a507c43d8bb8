import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocalImage } from '@/components/media/LocalImage';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { VISIBILITY_ICONS } from '@/components/ui/visibilityIcons';
import { usePrivacy } from '@/hooks/profile/usePrivacy';
import { usePublishStory } from '@/hooks/stories/usePublishStory';
import type { LocalMedia } from '@/services/media';
import type { StoryAudience } from '@/services/stories';
import { getErrorText } from '@/utils/errors';
import { navigateBack } from '@/utils/navigation';

import { getStoryContentFit } from './StoryMedia';

const AUDIENCES = ['friends', 'everyone'] as const;

/** Says so when the privacy setting is stricter than `audience`. */
function AudienceNote({ audience }: { audience: StoryAudience }) {
  const { t } = useTranslation();
  const setting = usePrivacy().privacy?.storiesVis;

  if (!setting || setting === 'everyone' || setting === audience) return null;
  return (
    <Banner isInset icon="lock-closed-outline" text={t(`stories.stricterSetting.${setting}`)} />
  );
}

export function StoryPreview({ media, onRetake }: { media: LocalMedia; onRetake: () => void }) {
  const { t } = useTranslation();
  const [audience, setAudience] = useState<StoryAudience>('friends');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { publishStory, isPending, isPublished, error, progress } = usePublishStory(media);

  useEffect(() => {
    if (isPublished) navigateBack();
  }, [isPublished]);

  return (
    <>
      <View className="flex-1 overflow-hidden rounded-2xl bg-surface">
        {media.kind === 'video' ? (
          <VideoPlayer uri={media.uri} shouldAutoplay />
        ) : (
          <LocalImage uri={media.uri} contentFit={getStoryContentFit(media)} />
        )}
        {isPending && (
          <View className="absolute inset-0 items-center justify-center bg-overlay">
            <ProgressRing
              progress={progress ?? 1}
              size={64}
              variant="onMedia"
              accessibilityLabel={t('stories.uploading')}
            />
          </View>
        )}
        <View className="absolute left-2 top-2">
          <IconButton
            icon="chevron-back"
            variant="onMedia"
            accessibilityLabel={t('stories.retake')}
            onPress={onRetake}
          />
        </View>
      </View>
      <View className="gap-3 px-4 py-3">
        <AudienceNote audience={audience} />
        {error && (
          <Banner isInset variant="danger" icon="alert-circle-outline" text={getErrorText(error)} />
        )}
        <View className="flex-row flex-wrap gap-3">
          <Button
            label={t(`profile.visibility.${audience}`)}
            accessibilityLabel={t('common.labelWithValue', {
              label: t('stories.audience'),
              value: t(`profile.visibility.${audience}`),
            })}
            icon={VISIBILITY_ICONS[audience]}
            variant="tinted"
            className="grow"
            isDisabled={isPending}
            onPress={() => setIsSheetOpen(true)}
          />
          <Button
            label={t(error ? 'common.retry' : 'common.share')}
            className="min-w-32 grow"
            isLoading={isPending}
            onPress={() => publishStory(audience)}
          />
        </View>
      </View>
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('stories.audience')}
        actions={AUDIENCES.map((option) => ({
          label: t(`profile.visibility.${option}`),
          description: t(`stories.audienceDescriptions.${option}`),
          icon: VISIBILITY_ICONS[option],
          isSelected: option === audience,
          onPress: () => setAudience(option),
        }))}
      />
      <DiscardGuard hasChanges={!isPublished} title={t('stories.discardTitle')} />
    </>
  );
}
