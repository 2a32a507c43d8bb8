import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { UserRow } from '@/components/user/UserRow';
import { useStoryViews } from '@/hooks/stories/useStoryActions';
import { useSheetAction } from '@/hooks/useSheetAction';
import type { StoryView } from '@/services/stories';

function ViewerList({ storyId, onSelect }: { storyId: string; onSelect: (id: string) => void }) {
  const { t } = useTranslation();
  const { loadStatus, loadError, reload, views } = useStoryViews(storyId);

  if (loadStatus === 'loading') return <UserListSkeleton />;
  if (loadStatus === 'error') return <LoadErrorState error={loadError} onRetry={reload} />;
  if (views.length === 0) {
    return (
      <EmptyState
        artwork="hourglass"
        title={t('stories.noViewsTitle')}
        message={t('stories.noViewsMessage')}
      />
    );
  }
  return (
    <BottomSheetFlatList
      data={views}
      keyExtractor={(view: StoryView) => view.viewerId}
      renderItem={({ item }: { item: StoryView }) => (
        <UserRow
          user={item.viewer}
          onPress={() => onSelect(item.viewerId)}
          trailing={item.reaction && <Text variant="heading">{item.reaction}</Text>}
        />
      )}
    />
  );
}

interface StoryViewersSheetProps {
  storyId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function StoryViewersSheet({ storyId, isOpen, onClose }: StoryViewersSheetProps) {
  const { t } = useTranslation();
  const { closeThenRun, handleDismiss } = useSheetAction(onClose);
  return (
    <Sheet
      variant="tall"
      title={t('stories.viewers')}
      isOpen={isOpen}
      onClose={onClose}
      onDismiss={handleDismiss}
    >
      <ViewerList
        storyId={storyId}
        onSelect={(userId) => closeThenRun(() => router.navigate(`/user/${userId}`))}
      />
    </Sheet>
  );
}
