// The rows of the message list that are not bubbles.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { useNameContext } from '@/hooks/conversation/useMembers';
import { useAccountScope, useConnection } from '@/hooks/useAccountScope';
import type { Message } from '@/services/messages';
import { getSystemLineText } from '@/utils/messageText';
import { formatDayLabel } from '@/utils/messageTime';

function CenteredChip({ text, role }: { text: string; role?: TextProps['role'] }) {
  return (
    <View className="items-center px-8 pb-3 pt-1">
      <View className="rounded-xl bg-chip px-3 py-1">
        <Text
          role={role}
          variant="caption"
          weight="medium"
          tone="secondary"
          className="text-center"
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

export function DaySeparator({ time }: { time: string }) {
  const { getServerTime } = useAccountScope().chats;
  // "Today" may have become "Yesterday" by the time that the app returns to the foreground.
  const label = useConnection(() => formatDayLabel(time, getServerTime()));
  return <CenteredChip role="heading" text={label} />;
}

export function SystemLine({ message }: { message: Message }) {
  return <CenteredChip text={getSystemLineText(message, useNameContext(message))} />;
}

export function UnreadMarker({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <View className="mb-3 bg-accent-tint px-4 py-1">
      <Text variant="caption" weight="semibold" tone="accent" className="text-center">
        {t('conversation.unreadMarker', { count })}
      </Text>
    </View>
  );
}
