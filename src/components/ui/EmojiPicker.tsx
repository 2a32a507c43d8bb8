import EmojiKeyboardModal from 'rn-emoji-keyboard';

import { FONT_FAMILIES } from '@/constants/fonts';
import { useThemeColors } from '@/hooks/useTheme';

const PICKER_STYLES = {
  container: { borderRadius: 24, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: { fontFamily: FONT_FAMILIES.semibold, opacity: 1 },
  searchBar: { text: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 } },
};

interface EmojiPickerProps {
  isOpen: boolean;
  /** Also called after a selection. */
  onClose: () => void;
  onSelect: (emoji: string) => void;
}

export function EmojiPicker({ isOpen, onClose, onSelect }: EmojiPickerProps) {
  const colors = useThemeColors();
  if (!isOpen) return null;

  return (
    <EmojiKeyboardModal
      open
      onClose={onClose}
      onRequestClose={onClose}
      onEmojiSelected={({ emoji }) => onSelect(emoji)}
      enableSearchBar
      categoryPosition="top"
      defaultHeight="55%"
      styles={PICKER_STYLES}
      theme={{
        backdrop: colors.backdrop,
        knob: colors.onMedia,
        container: colors.surface,
        header: colors.secondary,
        skinTonesContainer: colors.chip,
        category: {
          icon: colors.secondary,
          iconActive: colors.accent,
          container: colors.input,
          containerActive: colors.surface,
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
