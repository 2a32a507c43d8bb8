import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { NextPageFooter } from '@/components/ui/NextPageFooter';
import { Sheet } from '@/components/ui/Sheet';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { UserRow } from '@/components/user/UserRow';
import { useLikers } from '@/hooks/feed/useLike';
import { useSheetAction } from '@/hooks/useSheetAction';

function LikerList({ postId, onSelect }: { postId: string; onSelect: (userId: string) => void }) {
  const { t } = useTranslation();
  const likers = useLikers(postId);

  if (likers.loadStatus === 'loading') return <UserListSkeleton />;
  if (likers.loadStatus === 'error') {
    return <LoadErrorState error={likers.loadError} onRetry={likers.reload} />;
  }
  if (likers.items.length === 0)
    return <EmptyState artwork="heart" title={t('feed.noLikesTitle')} />;
  return (
    <BottomSheetFlatList
      data={likers.items}
      keyExtractor={(user) => user.id}
      renderItem={({ item }) => <UserRow user={item} onPress={() => onSelect(item.id)} />}
      onEndReached={likers.loadNextPage}
      ListFooterComponent={<NextPageFooter query={likers} />}
    />
  );
}

interface LikersSheetProps {
  postId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function LikersSheet({ postId, isOpen, onClose }: LikersSheetProps) {
  const { t } = useTranslation();
  const { closeThenRun, handleDismiss } = useSheetAction(onClose);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onDismiss={handleDismiss}
      title={t('feed.likes')}
      variant="tall"
    >
      <LikerList
        postId={postId}
        onSelect={(userId) => closeThenRun(() => router.navigate(`/user/${userId}`))}
      />
    </Sheet>
  );
}
