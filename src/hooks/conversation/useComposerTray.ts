import { Keyboard } from 'react-native';

import { useConversationView, useViewState } from './useConversationView';

/** The tray takes the keyboard's position under the composer; only one of the two is open. */
export function useComposerTray() {
  const { viewStore, inputRef } = useConversationView();
  const isTrayOpen = useViewState((state) => state.isTrayOpen);

  function toggleTray(): void {
    if (isTrayOpen) inputRef.current?.focus();
    else Keyboard.dismiss();
    viewStore.setState({ isTrayOpen: !isTrayOpen });
  }

  return { isTrayOpen, toggleTray, closeTray: () => viewStore.setState({ isTrayOpen: false }) };
}
