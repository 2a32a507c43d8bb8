import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

const QUICK_REACTIONS = ['❤️', '😂', '😮', '😢', '👏', '🔥'];

interface StoryReactionsProps {
  selectedEmoji: string | null;
  onSelect: (emoji: string) => void;
  onOpenKeyboard: () => void;
}

export function StoryReactions({ selectedEmoji, onSelect, onOpenKeyboard }: StoryReactionsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-evenly px-1 pb-4">
      {QUICK_REACTIONS.map((emoji) => (
        <Pressable
          key={emoji}
          role="button"
          aria-label={t('stories.reactWith', { emoji })}
          onPress={() => onSelect(emoji)}
          className={clsx(
            'size-11 items-center justify-center rounded-full active:opacity-60',
            emoji === selectedEmoji ? 'bg-on-media' : 'bg-overlay',
          )}
        >
          <Text variant="heading" weight="regular" allowFontScaling={false}>
            {emoji}
          </Text>
        </Pressable>
      ))}
      <IconButton
        icon="add"
        variant="onMedia"
        accessibilityLabel={t('stories.moreReactions')}
        onPress={onOpenKeyboard}
      />
    </View>
  );
}
