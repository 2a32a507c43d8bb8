import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LinkedText } from '@/components/ui/LinkedText';
import { useViewState } from '@/hooks/conversation/useConversationView';
import { splitByDirection } from '@/utils/messageLayout';

import { DecoratedText } from './DecoratedText';
import { estimateMetaWidth, MessageMeta } from './MessageMeta';
import type { MessageContentProps } from './types';

const META_GAP = 8;

/** A message's text or caption. The time shares the last line if it fits there. */
export function MessageText(props: MessageContentProps) {
  const { message, isOwn, onLongPress } = props;
  const metaWidth = estimateMetaWidth(props, useWindowDimensions().fontScale);
  const searchText = useViewState((state) =>
    state.highlight?.messageId === message.id ? state.searchText : null,
  );
  const isDecorated = Boolean(searchText) || message.mentionedUserIds.length > 0;
  const blocks = splitByDirection(message.body ?? '');
  // A right-to-left paragraph starts where the time is, so the time takes a line of its own.
  const isMetaInline = blocks.at(-1)?.direction === 'ltr';

  return (
    <View testID="message-text" cssInterop={false} style={styles.container}>
      {blocks.map(({ text }, index) => (
        <LinkedText
          key={index}
          text={text}
          tone={isOwn ? 'onFill' : 'primary'}
          linkTone={isOwn ? 'onFill' : 'accent'}
          onLinkLongPress={onLongPress}
          renderPlainText={(plainText) =>
            isDecorated ? (
              <DecoratedText {...props} text={plainText} searchText={searchText} />
            ) : (
              plainText
            )
          }
        >
          {isMetaInline && index === blocks.length - 1 && (
            <View cssInterop={false} style={{ width: metaWidth + META_GAP, height: 1 }} />
          )}
        </LinkedText>
      ))}
      <MessageMeta {...props} style={isMetaInline ? styles.inlineMeta : styles.metaLine} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 9, paddingVertical: 4 },
  inlineMeta: { position: 'absolute', right: 9, bottom: 4 },
  metaLine: { alignSelf: 'flex-end' },
});
