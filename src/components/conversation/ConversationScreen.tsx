import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { useOpenConversation } from '@/hooks/chats/useLoadedConversation';
import { getConversationProfile } from '@/services/conversations';
import { isUnavailableError } from '@/services/http';

import { ConversationLoadingScreen } from './ConversationLoadingScreen';
import { ConversationViewProvider } from './ConversationViewProvider';
import { OpenConversation } from './OpenConversation';

export function ConversationScreen() {
  const { id, messageId } = useLocalSearchParams<{ id: string; messageId?: string }>();
  return <ConversationLoader key={id} conversationId={id} linkedMessageId={messageId} />;
}

interface ConversationLoaderProps {
  conversationId: string;
  linkedMessageId: string | undefined;
}

function ConversationLoader({ conversationId, linkedMessageId }: ConversationLoaderProps) {
  const { conversation, initialReadPosition, loadStatus, loadError, reload } =
    useOpenConversation(conversationId);
  const getStableProfile = useShallow(getConversationProfile);

  if (!conversation || !initialReadPosition) {
    if (loadStatus !== 'error') return <ConversationLoadingScreen />;
    return (
      <Screen>
        <Header />
        <ConnectionBanner />
        <ConversationError error={loadError} onRetry={reload} />
      </Screen>
    );
  }
  return (
    <ConversationViewProvider conversation={conversation} readPosition={initialReadPosition}>
      <OpenConversation
        conversation={getStableProfile(conversation)}
        readPosition={initialReadPosition}
        linkedMessageId={linkedMessageId}
        isLoading={loadStatus === 'loading'}
      />
    </ConversationViewProvider>
  );
}

function ConversationError({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation();
  if (!isUnavailableError(error)) {
    return <LoadErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      artwork="unavailable"
      title={t('conversation.unavailableTitle')}
      message={t('conversation.unavailableMessage')}
      action={{
        label: t('chats.backToChats'),
        variant: 'tinted',
        onPress: () => router.dismissTo('/'),
      }}
    />
  );
}
