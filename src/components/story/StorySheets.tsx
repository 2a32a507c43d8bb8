import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/report/ReportSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmojiPicker } from '@/components/ui/EmojiPicker';
import { useStoryActions } from '@/hooks/stories/useStoryActions';
import type { Story } from '@/services/stories';

import { StoryViewersSheet } from './StoryViewersSheet';

export type StorySheetName = 'menu' | 'viewers' | 'emoji' | 'report' | 'delete';

interface StorySheetsProps {
  story: Story;
  isOwn: boolean;
  openSheet: StorySheetName | null;
  onChange: (sheetName: StorySheetName | null) => void;
}

export function StorySheets({ story, isOwn, openSheet, onChange }: StorySheetsProps) {
  const { t } = useTranslation();
  const { reaction, deletion } = useStoryActions(story);
  const handleClose = () => onChange(null);

  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={handleClose}
        accessibilityLabel={t('stories.options')}
        actions={[
          isOwn && {
            label: t('stories.addStory'),
            icon: 'add-circle-outline',
            onPress: () => router.replace('/story/new'),
          },
          isOwn && {
            label: t('stories.deleteStory'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => onChange('delete'),
          },
          !isOwn && {
            label: t('stories.viewProfile'),
            icon: 'person-outline',
            onPress: () => router.navigate(`/user/${story.authorId}`),
          },
          !isOwn && {
            label: t('stories.reportStory'),
            icon: 'flag-outline',
            isDestructive: true,
            onPress: () => onChange('report'),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={handleClose}
        onConfirm={() => deletion.mutate()}
        title={t('stories.deleteTitle')}
        message={t('stories.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
      />
      <StoryViewersSheet
        storyId={story.id}
        isOpen={openSheet === 'viewers'}
        onClose={handleClose}
      />
      <EmojiPicker
        isOpen={openSheet === 'emoji'}
        onClose={handleClose}
        onSelect={reaction.mutate}
      />
      <ReportSheet
        target={openSheet === 'report' ? { type: 'story', id: story.id } : null}
        onClose={handleClose}
      />
    </>
  );
}
