import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { usePost } from '@/hooks/feed/usePost';
import { navigateBack } from '@/utils/navigation';

import { PostListSkeleton } from './PostListSkeleton';
import { PostThread } from './PostThread';

function PostScreenContent({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const { post, isUnavailable, loadError, reload } = usePost(postId);

  if (isUnavailable) {
    return (
      <EmptyState
        artwork="unavailable"
        title={t('feed.unavailableTitle')}
        message={t('feed.unavailableMessage')}
        action={{ label: t('common.goBack'), variant: 'tinted', onPress: navigateBack }}
      />
    );
  }
  if (post) return <PostThread post={post} />;
  if (loadError) return <LoadErrorState error={loadError} onRetry={reload} />;
  return <PostListSkeleton postCount={1} />;
}

export function PostScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen>
      <Header title={t('feed.post')} />
      <ConnectionBanner />
      <PostScreenContent key={id} postId={id} />
    </Screen>
  );
}
