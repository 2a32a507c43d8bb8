import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EmojiKeyboard } from 'rn-emoji-keyboard';

import { FONT_FAMILIES } from '@/constants/fonts';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useSheetAction } from '@/hooks/useSheetAction';
import { useThemeColors } from '@/hooks/useTheme';

import { Sheet } from './Sheet';

const EMOJI_SIZE = 28;
const PICKER_STYLES = {
  container: { borderRadius: 0, shadowOpacity: 0, elevation: 0 },
  // The library centres the bar, which cuts off both ends on a narrow screen instead of scrolling.
  category: { container: { alignItems: 'stretch', paddingHorizontal: 12, paddingTop: 4 } },
  header: { fontFamily: FONT_FAMILIES.semibold, opacity: 1 },
  searchBar: {
    container: { marginRight: 0, borderRadius: 12, borderWidth: 0 },
    text: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
  },
} as const;

interface EmojiGridProps {
  fontScale: number;
  onSelect: (emoji: string) => void;
}

function EmojiGrid({ fontScale, onSelect }: EmojiGridProps) {
  const colors = useThemeColors();
  const [emojiSize, setEmojiSize] = useState(EMOJI_SIZE);

  // The library takes its column count from the first `emojiSize`, and has no font scale limit.
  // Reducing the size after the first render keeps large emoji inside their columns.
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect
    setEmojiSize(EMOJI_SIZE * Math.min(1, MAX_COMPACT_FONT_SCALE / fontScale));
  }, [fontScale]);

  return (
    <EmojiKeyboard
      onEmojiSelected={({ emoji }) => onSelect(emoji)}
      emojiSize={emojiSize}
      enableSearchBar
      disableSafeArea
      categoryPosition="top"
      styles={PICKER_STYLES}
      theme={{
        container: colors.surface,
        header: colors.secondary,
        skinTonesContainer: colors.chip,
        category: {
          icon: colors.secondary,
          iconActive: colors.accent,
          container: colors.surface,
          containerActive: colors.accentTint,
        },
        search: {
          background: colors.input,
          text: colors.primary,
          placeholder: colors.secondary,
          icon: colors.secondary,
        },
      }}
    />
  );
}

interface EmojiPickerProps {
  isOpen: boolean;
  /** Also called on a selection. */
  onClose: () => void;
  onSelect: (emoji: string) => void;
}

/** The library's own modal leaves its search field under Android's keyboard and navigation bar. */
export function EmojiPicker({ isOpen, onClose, onSelect }: EmojiPickerProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { closeThenRun, handleDismiss } = useSheetAction(onClose);

  return (
    <Sheet
      variant="tall"
      isHandleOnlyDrag
      isOpen={isOpen}
      onClose={onClose}
      onDismiss={handleDismiss}
      accessibilityLabel={t('common.emoji')}
    >
      <EmojiGrid
        key={fontScale}
        fontScale={fontScale}
        onSelect={(emoji) => closeThenRun(() => onSelect(emoji))}
      />
    </Sheet>
  );
}
