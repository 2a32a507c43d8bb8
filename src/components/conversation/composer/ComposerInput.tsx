import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TextInput } from '@/components/ui/TextInput';
import { useComposerTray } from '@/hooks/conversation/useComposerTray';
import { useConversationView } from '@/hooks/conversation/useConversationView';

const LINE_HEIGHT = 22;
const MAX_LINE_COUNT = 5;
const VERTICAL_PADDING = 11;
// With enlarged text, five lines would leave no room above the keyboard.
const MAX_WINDOW_HEIGHT_RATIO = 0.25;

interface ComposerInputProps {
  text: string;
  onChangeText: (text: string) => void;
  onCursorMove: (cursorIndex: number) => void;
  /** A 44-point button at the end of the field. */
  trailing?: ReactNode;
}

/** Grows to five lines, then scrolls. It has no `maxLength`, which would break IME composition. */
export function ComposerInput({ text, onChangeText, onCursorMove, trailing }: ComposerInputProps) {
  const { t } = useTranslation();
  const { inputRef } = useConversationView();
  const { closeTray } = useComposerTray();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const maxHeight = Math.min(
    MAX_LINE_COUNT * LINE_HEIGHT * fontScale + 2 * VERTICAL_PADDING,
    windowHeight * MAX_WINDOW_HEIGHT_RATIO,
  );

  return (
    <View className="flex-1 flex-row items-end">
      {/* The fill is shorter than the 44-point touch target. */}
      <View className="absolute inset-x-0 inset-y-0.5 rounded-[20px] bg-page" />
      <TextInput
        ref={inputRef}
        multiline
        accessibilityLabel={t('conversation.composer.placeholder')}
        placeholder={t('conversation.composer.placeholder')}
        value={text}
        onChangeText={onChangeText}
        onSelectionChange={({ nativeEvent }) => onCursorMove(nativeEvent.selection.end)}
        onFocus={closeTray}
        textAlignVertical="top"
        className="relative flex-1"
        style={[styles.input, { maxHeight }]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    lineHeight: LINE_HEIGHT,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    paddingLeft: 14,
    paddingRight: 8,
  },
});
