import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { BackButton } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text, type TextTone } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useOnlineCount } from '@/hooks/chats/usePresence';
import { useTypingText } from '@/hooks/chats/useTypingText';
import { useConversationView } from '@/hooks/conversation/useConversationView';
import { useOtherMembers } from '@/hooks/conversation/useMembers';
import { useHasBeenOpened } from '@/hooks/useHasBeenOpened';
import type { ConversationProfile } from '@/services/conversations';
import { getConversationTitle } from '@/utils/messageText';

import { ConversationMenu } from './sheets/ConversationMenu';

export const HEADER_AVATAR_SIZE = 40;

export function ConversationHeader({ conversation }: { conversation: ConversationProfile }) {
  const { t } = useTranslation();
  const { viewStore } = useConversationView();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasMenu = useHasBeenOpened(isMenuOpen);
  const { id, peer } = conversation;
  const openDetails = () => router.navigate(peer ? `/user/${peer.id}` : `/chat/${id}/info`);

  return (
    <View className="min-h-14 flex-row items-center pe-1">
      <BackButton />
      <Pressable
        role="button"
        accessibilityHint={t(`conversation.menu.${peer ? 'viewProfile' : 'groupInfo'}`)}
        disabled={peer?.isDeleted}
        onPress={openDetails}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-60"
      >
        <ConversationAvatar conversation={conversation} size={HEADER_AVATAR_SIZE} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {getConversationTitle(conversation)}
          </Text>
          <ConversationStatus conversation={conversation} />
        </View>
      </Pressable>
      <IconButton
        icon="search-outline"
        iconSize={22}
        accessibilityLabel={t('conversation.searchChat')}
        onPress={() => viewStore.setState({ searchText: '', isTrayOpen: false })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={22}
        accessibilityLabel={t('chats.actions.menu')}
        onPress={() => setIsMenuOpen(true)}
      />
      {hasMenu && (
        <ConversationMenu
          conversation={conversation}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onOpenDetails={openDetails}
        />
      )}
    </View>
  );
}

function ConversationStatus({ conversation }: { conversation: ConversationProfile }) {
  const { t } = useTranslation();
  const { peer, memberCount, membershipState } = conversation;
  const typingText = useTypingText(conversation);
  const otherMembers = useOtherMembers();
  const onlineCount = useOnlineCount(peer ? [peer.id] : otherMembers.map(({ id }) => id));

  if (typingText) return <StatusText text={typingText} tone="accent" />;
  if (peer) return onlineCount > 0 && <StatusText text={t('common.online')} tone="online" />;
  if (membershipState !== 'active') return null;
  const members = t('conversation.memberCount', { count: memberCount });
  const text =
    onlineCount > 0 ? t('conversation.membersOnline', { members, count: onlineCount }) : members;
  return <StatusText text={text} tone="secondary" />;
}

function StatusText({ text, tone }: { text: string; tone: TextTone }) {
  return (
    <Text
      variant="footnote"
      tone={tone}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      className="-mt-0.5"
    >
      {text}
    </Text>
  );
}
