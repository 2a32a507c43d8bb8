import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

const VARIANTS = {
  surface: {
    selectedClass: 'border border-accent bg-accent-tint',
    unselectedClass: '',
    buttonVariant: 'tinted',
  },
  onMedia: {
    selectedClass: 'bg-on-media',
    unselectedClass: 'bg-overlay',
    buttonVariant: 'onMedia',
  },
} as const;
const EMOJI_STYLE = { fontSize: 24, lineHeight: 30 };

interface ReactionBarProps {
  variant: keyof typeof VARIANTS;
  emojis: readonly string[];
  /** The user's current reaction. If `emojis` lacks it, it takes the last position. */
  selectedEmoji: string | null | undefined;
  onSelect: (emoji: string) => void;
  onOpenPicker: () => void;
}

/** A row of quick reactions, and a button for any other emoji. */
export function ReactionBar({
  variant,
  emojis,
  selectedEmoji,
  onSelect,
  onOpenPicker,
}: ReactionBarProps) {
  const { t } = useTranslation();
  const { selectedClass, unselectedClass, buttonVariant } = VARIANTS[variant];
  const displayedEmojis =
    selectedEmoji && !emojis.includes(selectedEmoji)
      ? [...emojis.slice(0, -1), selectedEmoji]
      : emojis;

  return (
    <View className="flex-row items-center justify-evenly px-1 pb-3">
      {displayedEmojis.map((emoji) => (
        <Pressable
          key={emoji}
          role="checkbox"
          aria-label={t('common.reactWith', { emoji })}
          aria-checked={emoji === selectedEmoji}
          onPress={() => onSelect(emoji)}
          className="size-11 items-center justify-center active:opacity-60"
        >
          <View
            className={clsx(
              'size-[38px] items-center justify-center rounded-full',
              emoji === selectedEmoji ? selectedClass : unselectedClass,
            )}
          >
            <Text allowFontScaling={false} style={EMOJI_STYLE}>
              {emoji}
            </Text>
          </View>
        </Pressable>
      ))}
      <IconButton
        icon="add"
        variant={buttonVariant}
        accessibilityLabel={t('common.moreReactions')}
        onPress={onOpenPicker}
      />
    </View>
  );
}
