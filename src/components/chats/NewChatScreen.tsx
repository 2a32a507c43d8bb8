import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PageList } from '@/components/ui/PageList';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Spinner } from '@/components/ui/Spinner';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { UserRow } from '@/components/user/UserRow';
import { useOpenDirectChat } from '@/hooks/chats/useOpenDirectChat';
import { useIsOnline } from '@/hooks/chats/usePresence';
import { useFriendships } from '@/hooks/friends/useFriendships';
import type { UserSummary } from '@/services/users';
import { matchesUser } from '@/utils/search';

import { ShortcutRow } from './ShortcutRow';

const AVATAR_SIZE = 48;

const openFindFriends = () => router.navigate('/friends?tab=find');

function PeerRow({ user }: { user: UserSummary }) {
  const { openDirectChat, isPending } = useOpenDirectChat('replace');
  return (
    <UserRow
      user={user}
      isOnline={useIsOnline(user.id)}
      trailing={isPending ? <Spinner /> : undefined}
      onPress={() => openDirectChat(user.id)}
    />
  );
}

function Shortcuts() {
  const { t } = useTranslation();
  return (
    <>
      <ShortcutRow
        icon="people-outline"
        title={t('chats.newGroup')}
        size={AVATAR_SIZE}
        onPress={() => router.replace('/group/new')}
      />
      <ShortcutRow
        icon="person-add-outline"
        title={t('friends.findFriends')}
        size={AVATAR_SIZE}
        onPress={openFindFriends}
      />
    </>
  );
}

function PeerList({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const { loadStatus, loadError, reload, friends } = useFriendships();
  const users = friends.map(({ user }) => user).filter((user) => matchesUser(user, searchText));

  if (loadStatus === 'loading') return <UserListSkeleton />;
  if (loadStatus === 'error') return <LoadErrorState error={loadError} onRetry={reload} />;
  if (users.length === 0) {
    const hasFriends = friends.length > 0;
    return (
      <EmptyState
        artwork={hasFriends ? 'search' : 'friends'}
        title={t(hasFriends ? 'chats.picker.noMatchTitle' : 'friends.emptyTitle')}
        message={t(hasFriends ? 'chats.picker.noMatchMessage' : 'friends.emptyMessage')}
        action={{ label: t('friends.findFriends'), onPress: openFindFriends }}
      />
    );
  }
  return (
    <PageList
      data={users}
      keyExtractor={(user) => user.id}
      renderItem={({ item }) => <PeerRow user={item} />}
      ListHeaderComponent={searchText.trim() === '' ? <Shortcuts /> : null}
    />
  );
}

export function NewChatScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen edges={['top']}>
      <Header title={t('chats.newChat')} />
      <View className="px-4 pb-1">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('chats.picker.searchPlaceholder')}
        />
      </View>
      <ConnectionBanner />
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <PeerList searchText={searchText} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
