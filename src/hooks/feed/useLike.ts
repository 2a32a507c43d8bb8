import { useMutation, useMutationState } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountScope } from '@/hooks/useAccountScope';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { hasErrorCode } from '@/services/http';
import { fetchLikers, updateLike, type Post } from '@/services/posts';
import { discardPost, postKeys, replaceCachedPost } from '@/store/posts';
import { showToast } from '@/store/toast';
import { triggerHaptic } from '@/utils/haptics';

/** The newest pending request overlays the server's data, so a failure has nothing to undo. */
export function useLike(post: Post) {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const mutationKey = ['like', post.id];
  const { mutate } = useMutation({
    mutationKey,
    // Requests in one scope run in order, so the last tap decides the stored state.
    scope: { id: post.id },
    gcTime: 0,
    meta: { isErrorInline: true },
    mutationFn: (isLiked: boolean) => updateLike(scope.http, post.id, isLiked),
    onSuccess: (updatedPost) => replaceCachedPost(scope.queryClient, updatedPost),
    onError(error) {
      const isUnavailable = hasErrorCode(error, 'not_found');
      if (isUnavailable) discardPost(scope, post.id);
      showToast(t(isUnavailable ? 'errors.not_found' : 'feed.likeFailed'));
    },
  });
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables === true,
  });
  const isLiked = pendingValues.at(-1) ?? post.isLiked;

  return {
    isLiked,
    likeCount: post.likeCount - Number(post.isLiked) + Number(isLiked),
    setIsLiked(value: boolean) {
      triggerHaptic();
      if (value !== isLiked) mutate(value);
    },
  };
}

export function useLikers(postId: string) {
  const { http } = useAccountScope();
  return usePagedQuery({
    queryKey: postKeys.likers(postId),
    fetchPage: (cursor) => fetchLikers(http, postId, cursor),
  });
}
