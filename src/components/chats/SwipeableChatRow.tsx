import { clsx } from 'clsx';
import { memo, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useChatActions } from '@/hooks/chats/useChatActions';
import { useChatState, useConversation } from '@/hooks/chats/useChatState';
import { useHasBeenOpened } from '@/hooks/useHasBeenOpened';
import { triggerHaptic } from '@/utils/haptics';
import { getConversationTitle } from '@/utils/messageText';

import { ChatRow, type ChatRowProps } from './ChatRow';
import { MuteSheet } from './MuteSheet';

const SWIPE_BUTTON_WIDTH = 72;
const FILL_CLASSES = {
  accent: 'bg-accent-fill',
  deep: 'bg-accent-fill-deep',
  muted: 'bg-muted-fill',
} as const;

interface SwipeButtonProps {
  action: { label: string; icon: IconName; onPress: () => void };
  fill: keyof typeof FILL_CLASSES;
  onClose: () => void;
}

function SwipeButton({ action, fill, onClose }: SwipeButtonProps) {
  function handlePress() {
    onClose();
    action.onPress();
  }

  return (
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
  );
}

/** A new message re-renders this row, and not the gestures around it. */
function SubscribedChatRow({ id, ...props }: { id: string } & Omit<ChatRowProps, 'conversation'>) {
  const conversation = useConversation(id);
  return conversation && <ChatRow conversation={conversation} {...props} />;
}

/** A chat's row with its actions, which a swipe reveals and a long press lists. */
export const SwipeableChatRow = memo(function SwipeableChatRow({ id }: { id: string }) {
  const title = useChatState(
    ({ conversations }) => conversations[id] && getConversationTitle(conversations[id]),
  );
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const [openSheet, setOpenSheet] = useState<'menu' | 'mute' | null>(null);
  const { isArchived, pinAction, muteAction, archiveAction } = useChatActions(id, () =>
    setOpenSheet('mute'),
  );
  const hasSheets = useHasBeenOpened(openSheet !== null);
  if (title === undefined) return null;

  const buttons = [
    ...(isArchived ? [] : [{ action: pinAction, fill: 'deep' } as const]),
    { action: muteAction, fill: 'muted' } as const,
    { action: archiveAction, fill: 'accent' } as const,
  ];
  const closeSwipe = () => swipeableRef.current?.close();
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
          // It keeps its width while it is empty, because the swipe measures it before it starts.
          <View className="flex-row" style={{ width: buttons.length * SWIPE_BUTTON_WIDTH }}>
            {isRevealed &&
              buttons.map((button) => (
                <SwipeButton key={button.fill} {...button} onClose={closeSwipe} />
              ))}
          </View>
        )}
      >
        <SubscribedChatRow id={id} isDisabled={isRevealed} onLongPress={handleLongPress} />
      </Swipeable>
      {hasSheets && (
        <>
          <ActionSheet
            isOpen={openSheet === 'menu'}
            onClose={closeSheet}
            title={title}
            actions={buttons.map(({ action }) => action)}
          />
          <MuteSheet conversationId={id} isOpen={openSheet === 'mute'} onClose={closeSheet} />
        </>
      )}
    </>
  );
});
