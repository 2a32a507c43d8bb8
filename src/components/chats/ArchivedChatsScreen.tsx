import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { useChatList } from '@/hooks/chats/useChatList';
import { navigateBack } from '@/utils/navigation';

import { ChatList } from './ChatList';
import { CHAT_AVATAR_SIZE } from './ChatRow';

function ArchivedChats() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { loadStatus, loadError, reload, archivedIds } = useChatList();

  if (loadStatus === 'loading') return <UserListSkeleton avatarSize={CHAT_AVATAR_SIZE} />;
  if (loadStatus === 'error') return <LoadErrorState error={loadError} onRetry={reload} />;
  if (archivedIds.length === 0) {
    return (
      <EmptyState
        artwork="archive"
        title={t('chats.archivedEmptyTitle')}
        message={t('chats.archivedEmptyMessage')}
        action={{ label: t('chats.backToChats'), variant: 'tinted', onPress: navigateBack }}
      />
    );
  }
  return <ChatList conversationIds={archivedIds} bottomInset={insets.bottom} />;
}

export function ArchivedChatsScreen() {
  const { t } = useTranslation();
  return (
    <Screen edges={['top']}>
      <Header title={t('chats.archived')} />
      <ConnectionBanner />
      <ArchivedChats />
    </Screen>
  );
}
