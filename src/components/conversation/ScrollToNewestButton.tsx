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
import { isUnreadAfter } from '@/utils/conversationRows';

/** The number of incoming messages below the lowest one that has been displayed. */
function useUnviewedCount(): number {
  const { userId } = useAccountScope();
  const { conversationId } = useConversationView();
  const viewedSequence = useViewState((state) => state.viewedSequence);
  const thread = useChatState((state) => state.threads[conversationId]);
  const messages = [...(thread?.detachedRange?.messages ?? []), ...(thread?.messages ?? [])];
  return messages.filter((message) => isUnreadAfter(message, viewedSequence, userId)).length;
}

export function ScrollToNewestButton({ hasNewer }: { hasNewer: boolean }) {
  const isAtEnd = useViewState((state) => state.isAtEnd);
  return isAtEnd && !hasNewer ? null : <FloatingButton />;
}

function FloatingButton() {
  const { t } = useTranslation();
  const { scrollToNewest } = useMessageNavigation();
  const count = useUnviewedCount();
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
