import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { ConfirmEmailPrompt } from '@/components/auth/ConfirmEmailPrompt';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { LargeHeader } from '@/components/ui/LargeHeader';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useChatState } from '@/hooks/chats/useChatState';
import { useFriendships } from '@/hooks/friends/useFriendships';
import { useBackButton } from '@/hooks/useBackButton';

import { ActiveChats } from './ActiveChats';
import { ChatSearchResults } from './ChatSearchResults';

function FriendsButton() {
  const { t } = useTranslation();
  const count = useFriendships().receivedRequests.length;
  return (
    <IconButton
      icon="people-outline"
      variant="tinted"
      accessibilityLabel={
        count > 0 ? t('chats.friendsWithRequests', { count }) : t('friends.title')
      }
      badgeCount={count}
      onPress={() => router.navigate(count > 0 ? '/friends?tab=requests' : '/friends')}
    />
  );
}

function NewChatButton() {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="add"
        variant="filled"
        iconSize={26}
        accessibilityLabel={t('chats.newChatOrGroup')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        accessibilityLabel={t('chats.newChatOrGroup')}
        actions={[
          {
            label: t('chats.newChat'),
            icon: 'chatbubble-outline',
            onPress: () => router.navigate('/chat/new'),
          },
          {
            label: t('chats.newGroup'),
            icon: 'people-outline',
            onPress: () => router.navigate('/group/new'),
          },
        ]}
      />
    </>
  );
}

function ChatsPrompt() {
  const hasChats = useChatState((state) => Object.keys(state.conversations).length > 0);
  const emailPrompt = <ConfirmEmailPrompt />;
  return hasChats ? <NotificationPrompt fallback={emailPrompt} /> : emailPrompt;
}

export function ChatsScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  useBackButton(isSearching, () => setSearchText(''));

  return (
    <Screen edges={['top']}>
      <LargeHeader
        title={t('common.chats')}
        right={
          <>
            <FriendsButton />
            <NewChatButton />
          </>
        }
      />
      <View className="px-4 pb-0.5">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          accessibilityLabel={t('chats.search.label')}
        />
      </View>
      <ConnectionBanner />
      {!isSearching && <ChatsPrompt />}
      {isSearching ? <ChatSearchResults searchText={searchText} /> : <ActiveChats />}
    </Screen>
  );
}
