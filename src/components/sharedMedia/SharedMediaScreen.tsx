import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PageList } from '@/components/ui/PageList';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { NextPageFooter } from '@/components/ui/NextPageFooter';
import { Screen } from '@/components/ui/Screen';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { useLoadedConversation } from '@/hooks/chats/useLoadedConversation';
import { useSharedMedia } from '@/hooks/groups/useSharedMedia';
import type { SharedMediaCategory } from '@/services/sharedMedia';

import { SharedAttachmentRow } from './SharedAttachmentRow';
import { SharedPhotoGrid, SharedPhotoGridSkeleton } from './SharedPhotoGrid';

const CATEGORIES = ['photosAndVideos', 'files', 'voiceNotes'] as const;
const EMPTY_ARTWORK = {
  photosAndVideos: 'camera',
  files: 'folder',
  voiceNotes: 'microphone',
} as const;

export function SharedMediaScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [category, setCategory] = useState<SharedMediaCategory>('photosAndVideos');
  const tabs = CATEGORIES.map((key) => ({ key, label: t(`groups.sharedMedia.tabs.${key}`) }));
  // Keeps the cached messages, which stand in for the list while offline.
  useLoadedConversation(id);

  return (
    <Screen edges={['top']}>
      <Header title={t('groups.sharedMedia.title')} />
      <UnderlineTabs tabs={tabs} selectedKey={category} onSelect={setCategory} />
      <ConnectionBanner />
      <SharedMediaList key={category} conversationId={id} category={category} />
    </Screen>
  );
}

interface SharedMediaListProps {
  conversationId: string;
  category: SharedMediaCategory;
}

function SharedMediaList({ conversationId, category }: SharedMediaListProps) {
  const { t } = useTranslation();
  const query = useSharedMedia(conversationId, category);
  const isGrid = category === 'photosAndVideos';

  if (query.loadStatus === 'loading') {
    return isGrid ? <SharedPhotoGridSkeleton /> : <UserListSkeleton />;
  }
  if (query.loadStatus === 'error') {
    return <LoadErrorState error={query.loadError} onRetry={query.reload} />;
  }
  if (query.items.length === 0 && !query.hasNextPage) {
    return (
      <EmptyState
        artwork={EMPTY_ARTWORK[category]}
        title={t(`groups.sharedMedia.emptyTitle.${category}`)}
        message={t('groups.sharedMedia.emptyMessage')}
      />
    );
  }
  if (isGrid) return <SharedPhotoGrid query={query} />;
  return (
    <PageList
      data={query.items}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <SharedAttachmentRow message={item} />}
      onEndReached={query.loadNextPage}
      ListFooterComponent={<NextPageFooter query={query} />}
    />
  );
}
