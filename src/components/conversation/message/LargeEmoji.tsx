import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { countLargeEmoji } from '@/utils/messageLayout';

import { MessageMeta } from './MessageMeta';
import type { MessageContentProps } from './types';

const SINGLE_EMOJI_STYLE = { fontSize: 64, lineHeight: 78 };
const SEVERAL_EMOJI_STYLE = { fontSize: 44, lineHeight: 56 };

export function LargeEmoji(props: MessageContentProps) {
  const text = props.message.body ?? '';
  return (
    <View className={props.isOwn ? 'items-end' : 'items-start'}>
      <Text
        allowFontScaling={false}
        style={countLargeEmoji(text) === 1 ? SINGLE_EMOJI_STYLE : SEVERAL_EMOJI_STYLE}
      >
        {text}
      </Text>
      <MessageMeta {...props} />
    </View>
  );
}
