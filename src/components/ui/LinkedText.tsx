import { Fragment, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenUrl } from '@/hooks/useOpenUrl';
import { splitLinks } from '@/utils/links';
import { getTextDirection } from '@/utils/text';

import { Text, type TextProps, type TextTone } from './Text';

interface LinkedTextProps extends TextProps {
  text: string;
  /** Pass `onFill` inside an outgoing bubble. */
  linkTone?: TextTone;
  /** A link takes the touch from the `Pressable` around the text, so it needs its own handler. */
  onLinkLongPress?: () => void;
  /** Decorates the text between links, for example to highlight mentions. */
  renderPlainText?: (text: string) => ReactNode;
  /** Inline content after the text. */
  children?: ReactNode;
}

/** User-written text with tappable links, in the direction of its first strong character. */
export function LinkedText({
  text,
  linkTone = 'accent',
  onLinkLongPress,
  renderPlainText = (plainText) => plainText,
  style,
  children,
  ...textProps
}: LinkedTextProps) {
  const openUrl = useOpenUrl();
  const segments = useMemo(() => splitLinks(text), [text]);

  return (
    <Text style={[directionStyles[getTextDirection(text)], style]} {...textProps}>
      {segments.map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            tone={linkTone}
            className="underline"
            onPress={() => openUrl(url)}
            onLongPress={onLinkLongPress}
          >
            {segmentText}
          </Text>
        ) : (
          <Fragment key={index}>{renderPlainText(segmentText)}</Fragment>
        ),
      )}
      {children}
    </Text>
  );
}

const directionStyles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
