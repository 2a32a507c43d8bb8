import { useTranslation } from 'react-i18next';

import { useDeletePost } from '@/hooks/feed/usePost';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Post } from '@/services/posts';

import { ContentMenu } from './ContentMenu';

export function PostMenu({ post, onDeleted }: { post: Post; onDeleted?: () => void }) {
  const { t } = useTranslation();
  const { userId } = useAccountScope();
  const deletePost = useDeletePost(post.id, onDeleted);
  return (
    <ContentMenu
      type="post"
      content={post}
      accessibilityLabel={t('feed.postOptions')}
      canDelete={post.authorId === userId}
      onDelete={deletePost}
    />
  );
}
