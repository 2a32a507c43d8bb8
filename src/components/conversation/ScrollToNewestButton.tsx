import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { SHADOWS } from '@/constants/theme';
import { useChatState } from '@/hooks/chats/useChatState';
import { useConversationView, useViewState } from '@/hooks/conversation/useConversationView';
import { useMessageNavigation } from '@/hooks/conversation/useMessageNavigation';
import { useAccountScope } from '@/hooks/useAccountScope';
import { isUnreadAfter, type ReadPosition } from '@/utils/conversationRows';

/** The number of incoming messages below the lowest one that has been displayed. */
function useUnviewedCount({ lastReadSequence, unreadCount, changeSequence }: ReadPosition): number {
  const { userId } = useAccountScope();
  const { conversationId } = useConversationView();
  const viewedSequence = useViewState((state) => state.viewedSequence);
  const thread = useChatState((state) => state.threads[conversationId]);
  const messages = [...(thread?.detachedRange?.messages ?? []), ...(thread?.messages ?? [])];
  const countUnreadAfter = (sequence: number) =>
    messages.filter((message) => isUnreadAfter(message, sequence, userId)).length;

  // Unread messages between the detached range and the newest range are not loaded.
  const isAboveGap =
    thread?.detachedRange && viewedSequence < (thread.messages[0]?.sequenceNumber ?? 0);
  const loadedUnreadCount = countUnreadAfter(lastReadSequence) - countUnreadAfter(changeSequence);
  const gapCount = isAboveGap ? Math.max(unreadCount - loadedUnreadCount, 0) : 0;
  return countUnreadAfter(viewedSequence) + gapCount;
}

interface ScrollToNewestButtonProps {
  hasNewer: boolean;
  readPosition: ReadPosition;
}

export function ScrollToNewestButton({ hasNewer, readPosition }: ScrollToNewestButtonProps) {
  const isAtEnd = useViewState((state) => state.isAtEnd);
  return isAtEnd && !hasNewer ? null : <FloatingButton readPosition={readPosition} />;
}

function FloatingButton({ readPosition }: { readPosition: ReadPosition }) {
  const { t } = useTranslation();
  const { scrollToNewest } = useMessageNavigation();
  const count = useUnviewedCount(readPosition);
  const label = t('conversation.scrollToNewest');
  const value = t('conversation.unreadMarker', { count });

  return (
    <Animated.View entering={FadeIn.duration(150)} style={styles.container}>
      <Pressable
        role="button"
        aria-label={count > 0 ? t('common.labelWithValue', { label, value }) : label}
        onPress={scrollToNewest}
        className="size-11 items-center justify-center rounded-full border border-divider bg-bubble-incoming active:bg-pressed"
        style={{ boxShadow: SHADOWS.floating }}
      >
        <Icon name="chevron-down" tone="accent" />
        <View className="absolute -top-3">
          <Badge count={count} />
        </View>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ container: { position: 'absolute', bottom: 12, right: 12 } });
