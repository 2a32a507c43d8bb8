import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Message } from '@/services/messages';
import { countReactions } from '@/utils/messageLayout';

const MAX_DISPLAYED_EMOJI_COUNT = 3;

interface MessageReactionsProps {
  message: Message;
  onPress: () => void;
}

/** The most frequent reactions and their total, on the bubble's lower edge. */
export function MessageReactions({ message: { reactions }, onPress }: MessageReactionsProps) {
  const { t } = useTranslation();
  const { userId } = useAccountScope();
  const counts = countReactions(reactions);
  const summary = counts.map(({ emoji, count }) => `${emoji} ${count}`).join(', ');
  const hasOwnReaction = reactions.some((reaction) => reaction.userId === userId);

  return (
    <Pressable
      role="button"
      aria-label={t('conversation.reactions.summary', { summary })}
      hitSlop={10}
      onPress={onPress}
      className="mx-2.5 -mt-1.5 flex-row items-center gap-1 self-start rounded-full border-2 border-page bg-bubble-incoming px-1.5 py-px active:opacity-70"
    >
      <Text variant="footnote" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {counts
          .slice(0, MAX_DISPLAYED_EMOJI_COUNT)
          .map(({ emoji }) => emoji)
          .join('')}
      </Text>
      {reactions.length > 1 && (
        <Text
          variant="caption"
          weight="semibold"
          tone={hasOwnReaction ? 'accent' : 'primary'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {reactions.length}
        </Text>
      )}
    </Pressable>
  );
}
