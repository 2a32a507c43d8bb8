import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { useChatList } from '@/hooks/chats/useChatList';
import { useChatState } from '@/hooks/chats/useChatState';
import { useFriendships } from '@/hooks/friends/useFriendships';

import { ChatList } from './ChatList';
import { CHAT_AVATAR_SIZE, CHAT_DIVIDER_INSET } from './ChatRow';
import { ShortcutRow } from './ShortcutRow';

function ArchivedChatsRow({ archivedIds }: { archivedIds: string[] }) {
  const { t } = useTranslation();
  const unreadCount = useChatState((state) =>
    archivedIds.reduce((total, id) => total + (state.conversations[id]?.unreadCount ?? 0), 0),
  );
  return (
    <>
      <ShortcutRow
        icon="archive-outline"
        title={t('chats.archived')}
        subtitle={
          unreadCount > 0
            ? t('chats.unreadCount', { count: unreadCount })
            : t('chats.chatCount', { count: archivedIds.length })
        }
        size={CHAT_AVATAR_SIZE}
        onPress={() => router.navigate('/chat/archived')}
      />
      <Divider inset={CHAT_DIVIDER_INSET} />
    </>
  );
}

function NoChats() {
  const { t } = useTranslation();
  const hasFriends = useFriendships().friends.length > 0;
  return (
    <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
      <EmptyState
        artwork="wave"
        title={t('chats.emptyTitle')}
        message={t(hasFriends ? 'chats.emptyWithFriendsMessage' : 'chats.emptyMessage')}
        action={
          hasFriends
            ? { label: t('chats.startChat'), onPress: () => router.navigate('/chat/new') }
            : {
                label: t('friends.findFriends'),
                onPress: () => router.navigate('/friends?tab=find'),
              }
        }
      />
    </ScrollView>
  );
}

export function ActiveChats() {
  const { loadStatus, loadError, reload, activeIds, archivedIds } = useChatList();

  if (loadStatus === 'loading') return <UserListSkeleton avatarSize={CHAT_AVATAR_SIZE} />;
  if (loadStatus === 'error') return <LoadErrorState error={loadError} onRetry={reload} />;
  if (activeIds.length === 0 && archivedIds.length === 0) return <NoChats />;
  return (
    <ChatList
      conversationIds={activeIds}
      header={archivedIds.length > 0 ? <ArchivedChatsRow archivedIds={archivedIds} /> : null}
    />
  );
}
