import { View } from 'react-native';

import { useLike } from '@/hooks/feed/useLike';
import type { Post } from '@/services/posts';

import { LinkPreviewCard } from './LinkPreviewCard';
import { PostActions } from './PostActions';
import { PostByline } from './PostByline';
import { PostMenu } from './PostMenu';
import { PostPhotos } from './PostPhotos';
import { PostText } from './PostText';

interface PostContentProps {
  post: Post;
  onOpenComments: () => void;
  /** The detail screen shows the whole text and who liked the post. */
  isDetail?: boolean;
  onDeleted?: () => void;
}

export function PostContent({
  post,
  onOpenComments,
  isDetail = false,
  onDeleted,
}: PostContentProps) {
  const like = useLike(post);
  return (
    <View>
      <View className="flex-row items-center pb-1.5 pe-1 ps-4 pt-2.5">
        <PostByline post={post} />
        <PostMenu post={post} onDeleted={onDeleted} />
      </View>
      <View className="gap-2.5">
        {post.text !== '' && <PostText text={post.text} isCollapsible={!isDetail} />}
        {post.photos.length > 0 && (
          <PostPhotos post={post} onDoubleTap={() => like.setIsLiked(true)} />
        )}
        {post.linkPreview && (
          <View className="px-4">
            <LinkPreviewCard preview={post.linkPreview} />
          </View>
        )}
      </View>
      <PostActions
        post={post}
        like={like}
        hasLikersButton={isDetail}
        onOpenComments={onOpenComments}
      />
    </View>
  );
}
