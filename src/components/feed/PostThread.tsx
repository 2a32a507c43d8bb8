import type { LegendListRef } from '@legendapp/list/react-native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { List } from '@/components/ui/List';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Text } from '@/components/ui/Text';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { useComments } from '@/hooks/feed/useComments';
import type { Post } from '@/services/posts';
import { navigateBack } from '@/utils/navigation';

import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { PostContent } from './PostContent';

/** A post, its comments from oldest to newest, and the comment input. */
export function PostThread({ post }: { post: Post }) {
  const { t } = useTranslation();
  const listRef = useRef<LegendListRef>(null);
  const inputRef = useRef<TextInputHandle>(null);
  const comments = useComments(post.id);
  const orderedComments = useMemo(() => [...comments.items].reverse(), [comments.items]);
  const placeholders = {
    loading: <UserListSkeleton />,
    error: <LoadErrorState error={comments.loadError} onRetry={comments.reload} />,
    ready: (
      <View className="items-center gap-3 p-8">
        <Artwork name="comment" size={56} />
        <Text variant="subhead" tone="secondary" className="text-center">
          {t('feed.noComments')}
        </Text>
      </View>
    ),
  };

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <List
        ref={listRef}
        data={orderedComments}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentRow comment={item} postAuthorId={post.authorId} />}
        refreshing={comments.isRefreshing}
        onRefresh={comments.refresh}
        contentContainerStyle={{ paddingBottom: 8 }}
        ListHeaderComponent={
          <View className="pb-1.5">
            <PostContent
              post={post}
              isDetail
              onOpenComments={() => inputRef.current?.focus()}
              onDeleted={navigateBack}
            />
            <Divider />
            {comments.hasNextPage && (
              <Button
                label={t(comments.hasNextPageFailed ? 'common.retry' : 'feed.earlierComments')}
                variant="text"
                size="pill"
                onPress={comments.loadNextPage}
                className="self-start"
              />
            )}
          </View>
        }
        ListEmptyComponent={placeholders[comments.loadStatus]}
      />
      <CommentComposer
        postId={post.id}
        inputRef={inputRef}
        onSent={() => void listRef.current?.scrollToEnd()}
      />
    </KeyboardAvoidingView>
  );
}
