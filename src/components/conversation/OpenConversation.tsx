import { memo } from 'react';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { AttachmentViewer } from '@/components/attachments/AttachmentViewer';
import { RulesSheet } from '@/components/group/RulesSheet';
import { StickerTray } from '@/components/stickers/StickerTray';
import { Divider } from '@/components/ui/Divider';
import { PageArea } from '@/components/ui/PageArea';
import { Screen } from '@/components/ui/Screen';
import { useConversationBackButton } from '@/hooks/conversation/useConversationBackButton';
import { useViewState } from '@/hooks/conversation/useConversationView';
import { useVoiceRecorder } from '@/hooks/voice/useVoiceRecorder';
import type { ConversationProfile } from '@/services/conversations';
import type { ReadPosition } from '@/utils/conversationRows';

import { Composer } from './composer/Composer';
import { KeyboardArea } from './composer/KeyboardArea';
import { RestrictionNotice } from './composer/RestrictionNotice';
import { ConversationHeader } from './ConversationHeader';
import { ConversationSkeleton } from './ConversationSkeleton';
import { SwipeToReplyArea } from './message/SwipeToReply';
import { MessageList } from './MessageList';
import { NonFriendBar } from './NonFriendBar';
import { PinnedBanner } from './PinnedBanner';
import { SearchHeader } from './SearchHeader';
import { SearchResultsBar } from './SearchResultsBar';
import { MessageSheets } from './sheets/MessageSheets';

interface ComposerHostProps {
  conversationId: string;
  hasComposer: boolean;
}

/** Owns the recorder, which outlives the composer and re-renders on every navigation. */
const ComposerHost = memo(function ComposerHost({
  conversationId,
  hasComposer,
}: ComposerHostProps) {
  const voiceRecorder = useVoiceRecorder(conversationId, hasComposer);
  return hasComposer && <Composer voiceRecorder={voiceRecorder} />;
});

interface OpenConversationProps {
  conversation: ConversationProfile;
  readPosition: ReadPosition;
  linkedMessageId: string | undefined;
  isLoading: boolean;
}

export const OpenConversation = memo(function OpenConversation({
  conversation,
  readPosition,
  linkedMessageId,
  isLoading,
}: OpenConversationProps) {
  const isSearching = useViewState(({ searchText }) => searchText !== null);
  const hasComposer = !isSearching && conversation.sendRestriction === null;
  useConversationBackButton();

  return (
    <Screen edges={['top']} testID="conversation-screen">
      {isSearching ? <SearchHeader /> : <ConversationHeader conversation={conversation} />}
      <Divider />
      <ConnectionBanner />
      <NonFriendBar conversation={conversation} />
      <PinnedBanner conversation={conversation} />
      <PageArea className="bg-page">
        <SwipeToReplyArea>
          {isLoading ? (
            <ConversationSkeleton />
          ) : (
            <MessageList readPosition={readPosition} linkedMessageId={linkedMessageId} />
          )}
        </SwipeToReplyArea>
      </PageArea>
      <Divider />
      {isSearching ? <SearchResultsBar /> : <RestrictionNotice conversation={conversation} />}
      <ComposerHost conversationId={conversation.id} hasComposer={hasComposer} />
      <KeyboardArea>{hasComposer && <StickerTray conversationId={conversation.id} />}</KeyboardArea>
      <AttachmentViewer />
      <MessageSheets conversation={conversation} />
      {conversation.type === 'group' && <RulesSheet conversation={conversation} />}
    </Screen>
  );
});
