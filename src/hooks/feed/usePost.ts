import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getLoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import { isUnavailableError } from '@/services/http';
import { deletePost } from '@/services/posts';
import { discardPost, findListedPost, getPostQueryOptions } from '@/store/posts';
import { showToast } from '@/store/toast';

/** Starts from the feed's copy of the post, so it opens at once and offline. */
export function usePost(postId: string) {
  const scope = useAccountScope();
  const query = useQuery({
    ...getPostQueryOptions(scope, postId),
    initialData: () => findListedPost(scope.queryClient, postId),
  });
  return {
    ...getLoadState(query),
    post: query.data,
    isUnavailable: isUnavailableError(query.error),
  };
}

export function useDeletePost(postId: string, onDeleted?: () => void): () => void {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const { mutate } = useMutation({
    mutationFn: () => deletePost(scope.http, postId),
    onSuccess() {
      onDeleted?.();
      discardPost(scope, postId);
      showToast(t('feed.postDeleted'));
    },
  });
  return () => mutate();
}
