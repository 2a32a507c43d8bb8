import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text, type TextProps } from '@/components/ui/Text';
import type { MessagePreview } from '@/utils/messageText';

interface MessagePreviewTextProps extends Pick<
  TextProps,
  'variant' | 'numberOfLines' | 'maxFontSizeMultiplier'
> {
  preview: MessagePreview;
  tone: 'primary' | 'secondary' | 'onFill';
}

export function MessagePreviewText({ preview, tone, ...textProps }: MessagePreviewTextProps) {
  return (
    <View className="flex-row items-center gap-1">
      {preview.icon && <Icon name={preview.icon} size={14} tone={tone} />}
      <Text variant="footnote" tone={tone} numberOfLines={1} className="shrink" {...textProps}>
        {preview.text}
      </Text>
    </View>
  );
}
