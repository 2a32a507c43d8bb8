import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ChatPreview } from '@/hooks/chats/useChatPreview';

import { DELIVERY_ICONS } from './deliveryIcons';

const DELIVERY_TONES = {
  pending: 'secondary',
  failed: 'danger',
  sent: 'secondary',
  seen: 'accent',
} as const;

interface ChatPreviewLineProps {
  preview: ChatPreview;
  isEmphasized: boolean;
}

export function ChatPreviewLine({ preview, isEmphasized }: ChatPreviewLineProps) {
  const { variant, prefix, icon, text, deliveryStatus } = preview;
  const messageTone = isEmphasized ? 'primary' : 'secondary';
  const textProps = {
    variant: 'subhead',
    numberOfLines: 1,
    tone: variant === 'typing' ? 'accent' : messageTone,
    weight: variant === 'typing' || isEmphasized ? 'medium' : 'regular',
  } as const;

  return (
    <View className="flex-1 flex-row items-center gap-1">
      {deliveryStatus && (
        <Icon
          name={DELIVERY_ICONS[deliveryStatus]}
          tone={DELIVERY_TONES[deliveryStatus]}
          size={16}
        />
      )}
      {icon && prefix ? (
        <Text {...textProps} className="max-w-[50%]">
          {prefix.trimEnd()}
        </Text>
      ) : null}
      {icon && <Icon name={icon} size={15} tone={messageTone} />}
      <Text {...textProps} className="flex-1">
        {!icon && prefix ? (
          <Text tone={variant === 'draft' ? 'danger' : undefined}>{prefix}</Text>
        ) : null}
        {text}
      </Text>
    </View>
  );
}
