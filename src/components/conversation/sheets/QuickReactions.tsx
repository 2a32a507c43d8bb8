import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

const QUICK_EMOJIS = ['👍', '❤️', '😂', '😮', '😢'];
const LAST_QUICK_EMOJI = '🙏';
const EMOJI_STYLE = { fontSize: 27, lineHeight: 34 };

interface QuickReactionsProps {
  /** The user's current reaction. If it is not a quick one, it takes the last position. */
  selectedEmoji: string | undefined;
  onSelect: (emoji: string) => void;
  onMore: () => void;
}

export function QuickReactions({ selectedEmoji, onSelect, onMore }: QuickReactionsProps) {
  const { t } = useTranslation();
  const isCustom = selectedEmoji !== undefined && !QUICK_EMOJIS.includes(selectedEmoji);
  const emojis = [...QUICK_EMOJIS, isCustom ? selectedEmoji : LAST_QUICK_EMOJI];

  return (
    <View className="flex-row justify-evenly px-1 pb-3">
      {emojis.map((emoji) => (
        <Pressable
          key={emoji}
          role="checkbox"
          aria-label={t('conversation.reactions.react', { emoji })}
          aria-checked={emoji === selectedEmoji}
          onPress={() => onSelect(emoji)}
          className={clsx(
            'size-11 items-center justify-center rounded-full active:opacity-60',
            emoji === selectedEmoji && 'border border-accent bg-accent-tint',
          )}
        >
          <Text allowFontScaling={false} style={EMOJI_STYLE}>
            {emoji}
          </Text>
        </Pressable>
      ))}
      <IconButton
        icon="add"
        variant="tinted"
        accessibilityLabel={t('conversation.reactions.more')}
        onPress={onMore}
      />
    </View>
  );
}
