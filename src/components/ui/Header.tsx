import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

import { BackButton } from './BackButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** Replaces the default back navigation. */
  onBack?: () => void;
  /** Replaces the back button. */
  left?: ReactNode;
  /** `IconButton`s or a `HeaderAction`. */
  right?: ReactNode;
}

export function Header({
  title,
  onBack,
  left = <BackButton onPress={onBack} />,
  right,
}: HeaderProps) {
  return (
    <View className="min-h-[52px] flex-row items-center px-1">
      <View className="min-w-[88px] flex-1 flex-row">{left}</View>
      {title ? (
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="shrink"
        >
          {title}
        </Text>
      ) : null}
      <View className="min-w-[88px] flex-1 flex-row items-center justify-end">{right}</View>
    </View>
  );
}
