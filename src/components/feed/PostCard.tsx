import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import type { Post } from '@/services/posts';

import { PostContent } from './PostContent';

/** A post in a list. */
export const PostCard = memo(function PostCard({ post }: { post: Post }) {
  return (
    <View className="border-t-8 border-page">
      <PostContent post={post} onOpenComments={() => router.navigate(`/post/${post.id}`)} />
    </View>
  );
});
