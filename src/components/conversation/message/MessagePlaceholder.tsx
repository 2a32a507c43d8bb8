import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useNameContext } from '@/hooks/conversation/useMembers';
import { isFrameless } from '@/utils/messageLayout';
import { getMessagePreview } from '@/utils/messageText';

import { MessageMeta } from './MessageMeta';
import type { MessageContentProps } from './types';

/** Stands for content that is deleted or unavailable. */
export function MessagePlaceholder(props: MessageContentProps) {
  const { message, isOwn } = props;
  const { icon, text } = getMessagePreview(
    { ...message, isCollapsed: false },
    useNameContext(message),
  );
  const tone = isOwn && !isFrameless(message) ? 'onFillMuted' : 'secondary';

  return (
    <View className="flex-row flex-wrap items-end justify-end gap-x-2 px-[9px] py-1">
      <View className="shrink grow flex-row items-center gap-1.5 py-px">
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="subhead" tone={tone} className="shrink">
          {text}
        </Text>
      </View>
      <MessageMeta {...props} />
    </View>
  );
}
