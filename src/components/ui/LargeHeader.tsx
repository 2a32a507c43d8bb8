import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

import { Text } from './Text';

interface LargeHeaderProps {
  title: string;
  /** `IconButton`s: `tinted` first, then the screen's main action as `filled`. */
  right?: ReactNode;
}

/** The header of a tab screen. */
export function LargeHeader({ title, right }: LargeHeaderProps) {
  return (
    <View className="min-h-[52px] flex-row items-center gap-1 pe-[13px] ps-4">
      <Text
        role="heading"
        variant="largeTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="flex-1"
      >
        {title}
      </Text>
      {right}
    </View>
  );
}
