import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useConversationView, useViewState } from '@/hooks/conversation/useConversationView';

const HIGHLIGHT_DURATION_MS = 2500;

/** Tints the row after a jump to it: briefly, or for as long as it is the search's result. */
export function MessageHighlight() {
  const { viewStore } = useConversationView();
  const highlight = useViewState((state) => state.highlight);
  const isSearchResult = useViewState(({ searchText }) => searchText !== null);

  useEffect(() => {
    if (isSearchResult) return;
    const timer = setTimeout(() => viewStore.setState({ highlight: null }), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlight, isSearchResult, viewStore]);

  return (
    <Animated.View entering={FadeIn} style={styles.highlight}>
      <View testID="message-highlight" className="flex-1 bg-accent opacity-20" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', top: -3, bottom: -3, left: 0, right: 0 },
});
