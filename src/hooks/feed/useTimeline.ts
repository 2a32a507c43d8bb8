import { useAccountScope } from '@/hooks/useAccountScope';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { hasErrorCode } from '@/services/http';
import { fetchTimeline } from '@/services/posts';
import { postKeys } from '@/store/posts';

export function useTimeline(authorId: string) {
  const { http, userId } = useAccountScope();
  const posts = usePagedQuery({
    queryKey: postKeys.timeline(authorId),
    fetchPage: (cursor) => fetchTimeline(http, authorId, cursor),
  });
  return {
    posts,
    isOwn: authorId === userId,
    isHidden: hasErrorCode(posts.loadError, 'not_found'),
  };
}
