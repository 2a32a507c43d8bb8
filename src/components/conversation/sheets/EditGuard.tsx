import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { useConversationView, useViewState } from '@/hooks/conversation/useConversationView';
import { hasChangedEdit } from '@/store/conversationView';

/** Asks before the changes to an edited message are dropped, with the screen or without it. */
export function EditGuard() {
  const { t } = useTranslation();
  const { viewStore } = useConversationView();
  const hasChanges = useViewState(hasChangedEdit);
  const actionAfterDiscard = useViewState((state) => state.actionAfterDiscard);
  const title = t('conversation.composer.discardEditTitle');

  return (
    <>
      <DiscardGuard hasChanges={hasChanges} title={title} />
      <DiscardSheet
        isOpen={actionAfterDiscard !== null}
        title={title}
        onClose={() => viewStore.setState({ actionAfterDiscard: null })}
        onDiscard={() => actionAfterDiscard?.()}
      />
    </>
  );
}
