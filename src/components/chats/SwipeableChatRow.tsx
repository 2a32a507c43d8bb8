import { clsx } from 'clsx';
import { memo, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useChatActions } from '@/hooks/chats/useChatActions';
import { useConversation } from '@/hooks/chats/useChatState';
import { triggerHaptic } from '@/utils/haptics';
import { getConversationTitle } from '@/utils/messageText';

import { ChatRow } from './ChatRow';
import { MuteSheet } from './MuteSheet';

const FILL_CLASSES = {
  accent: 'bg-accent-fill',
  deep: 'bg-accent-fill-deep',
  muted: 'bg-muted-fill',
} as const;

interface SwipeButtonProps {
  action: { label: string; icon: IconName; onPress: () => void };
  fill: keyof typeof FILL_CLASSES;
  isRevealed: boolean;
  onClose: () => void;
}

/** Keeps its width while concealed, because the swipe measures it before it starts. */
function SwipeButton({ action, fill, isRevealed, onClose }: SwipeButtonProps) {
  function handlePress() {
    onClose();
    action.onPress();
  }

  return (
    <View className="w-[72px]">
      {isRevealed && (
        <Pressable
          role="button"
          aria-label={action.label}
          onPress={handlePress}
          className={clsx(
            'flex-1 items-center justify-center gap-1 active:opacity-80',
            FILL_CLASSES[fill],
          )}
        >
          <Icon name={action.icon} tone="onFill" />
          <Text variant="caption" weight="medium" tone="onFill" allowFontScaling={false}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** A chat's row with its actions, which a swipe reveals and a long press lists. */
export const SwipeableChatRow = memo(function SwipeableChatRow({ id }: { id: string }) {
  const conversation = useConversation(id);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const [openSheet, setOpenSheet] = useState<'menu' | 'mute' | null>(null);
  const { pinAction, muteAction, archiveAction } = useChatActions(id, () => setOpenSheet('mute'));
  if (!conversation) return null;

  const buttonProps = { isRevealed, onClose: () => swipeableRef.current?.close() };
  const closeSheet = () => setOpenSheet(null);

  function handleLongPress() {
    triggerHaptic('medium');
    setOpenSheet('menu');
  }

  return (
    <>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsRevealed(true)}
        onSwipeableClose={() => setIsRevealed(false)}
        renderRightActions={() => (
          <View className="flex-row">
            {!conversation.isArchived && (
              <SwipeButton action={pinAction} fill="deep" {...buttonProps} />
            )}
            <SwipeButton action={muteAction} fill="muted" {...buttonProps} />
            <SwipeButton action={archiveAction} fill="accent" {...buttonProps} />
          </View>
        )}
      >
        <ChatRow
          conversation={conversation}
          isDisabled={isRevealed}
          onLongPress={handleLongPress}
        />
      </Swipeable>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={getConversationTitle(conversation)}
        actions={[!conversation.isArchived && pinAction, muteAction, archiveAction]}
      />
      <MuteSheet conversationId={id} isOpen={openSheet === 'mute'} onClose={closeSheet} />
    </>
  );
});
