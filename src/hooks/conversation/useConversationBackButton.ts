import { useBackButton } from '@/hooks/useBackButton';
import { confirmEndOfEdit } from '@/store/conversationView';

import { useConversationView, useViewState } from './useConversationView';

/** Makes Android's back button close the search or the tray, or end an edit, before the screen. */
export function useConversationBackButton(): void {
  const { viewStore } = useConversationView();
  const hasOpenMode = useViewState(
    ({ searchText, isTrayOpen, edit }) => searchText !== null || isTrayOpen || edit !== null,
  );

  useBackButton(hasOpenMode, () => {
    const { searchText, isTrayOpen } = viewStore.getState();
    if (searchText !== null) viewStore.setState({ searchText: null });
    else if (isTrayOpen) viewStore.setState({ isTrayOpen: false });
    else confirmEndOfEdit(viewStore, () => viewStore.setState({ edit: null }));
  });
}
