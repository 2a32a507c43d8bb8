import { useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { LinkedText } from '@/components/ui/LinkedText';
import { splitByDirection } from '@/utils/messageLayout';

import { DecoratedText } from './DecoratedText';
import { estimateMetaWidth, MessageMeta } from './MessageMeta';
import type { MessageContentProps } from './types';

const META_GAP = 8;

/** A message's text or caption. The time shares the last line if it fits there. */
export function MessageText(props: MessageContentProps) {
  const { message, isOwn, onLongPress } = props;
  const [measuredMetaWidth, setMeasuredMetaWidth] = useState(0);
  const metaWidth = Math.max(estimateMetaWidth(props), measuredMetaWidth);
  const blocks = splitByDirection(message.body ?? '');
  // A right-to-left paragraph starts where the time is, so the time takes a line of its own.
  const isMetaInline = blocks.at(-1)?.direction === 'ltr';

  function handleMetaLayout({ nativeEvent }: LayoutChangeEvent) {
    // Only enlarged system text exceeds the estimate.
    if (nativeEvent.layout.width > metaWidth) setMeasuredMetaWidth(nativeEvent.layout.width);
  }

  return (
    <View testID="message-text" className="px-[9px] py-1">
      {blocks.map(({ text }, index) => (
        <LinkedText
          key={index}
          text={text}
          tone={isOwn ? 'onFill' : 'primary'}
          linkTone={isOwn ? 'onFill' : 'accent'}
          onLinkLongPress={onLongPress}
          renderPlainText={(plainText) => <DecoratedText {...props} text={plainText} />}
        >
          {isMetaInline && index === blocks.length - 1 && (
            <View style={{ width: metaWidth + META_GAP, height: 1 }} />
          )}
        </LinkedText>
      ))}
      <View
        onLayout={handleMetaLayout}
        className={isMetaInline ? 'absolute bottom-1 right-[9px]' : 'self-end'}
      >
        <MessageMeta {...props} />
      </View>
    </View>
  );
}
