import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { useConversationView, useViewState } from './useConversationView';

/** Makes Android's back button close the search or the tray, or end an edit, before the screen. */
export function useConversationBackButton(): void {
  const { viewStore } = useConversationView();
  const hasOpenMode = useViewState(
    ({ searchText, isTrayOpen, edit }) => searchText !== null || isTrayOpen || edit !== null,
  );

  useFocusEffect(
    useCallback(() => {
      if (!hasOpenMode) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const { searchText, isTrayOpen } = viewStore.getState();
        if (searchText !== null) viewStore.setState({ searchText: null });
        else viewStore.setState(isTrayOpen ? { isTrayOpen: false } : { edit: null });
        return true;
      });
      return () => subscription.remove();
    }, [hasOpenMode, viewStore]),
  );
}
