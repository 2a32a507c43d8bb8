import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AVATAR_RADIUS_RATIO } from '@/constants/theme';
import { getAvatarColor } from '@/utils/colors';
import { getInitials } from '@/utils/text';

import { BrandGradient } from './BrandGradient';
import { Text } from './Text';

export const DEFAULT_AVATAR_SIZE = 48;

// Whole points: a fraction rounds to pixels differently on opposite sides of the ring.
const RING_WIDTH = 2;
const RING_GAP = 2;
const INITIALS_SIZE_RATIO = 0.36;
const ONLINE_DOT_SIZE_RATIO = 0.3;
const ONLINE_DOT_MAX_SIZE = 20;

export type StoryRing = 'unseen' | 'seen';

export interface AvatarProps {
  /** The user or conversation id, which selects the colour behind the initials. */
  id: string;
  name: string;
  /** Outer size in points, including the story ring. */
  size?: number;
  /** Drawn over the initials. It must fill its parent. */
  image?: ReactNode;
  isOnline?: boolean;
  storyRing?: StoryRing;
}

/** Returns the style of a rounded square centred in an avatar of `size`, `inset` from its edge. */
function getLayerStyle(size: number, inset: number) {
  return {
    position: 'absolute',
    top: inset,
    left: inset,
    width: size - 2 * inset,
    height: size - 2 * inset,
    borderRadius: size * AVATAR_RADIUS_RATIO - inset,
  } as const;
}

/** Decorative: the row or button around it announces the name and status. */
export function Avatar({
  id,
  name,
  size = DEFAULT_AVATAR_SIZE,
  image,
  isOnline = false,
  storyRing,
}: AvatarProps) {
  const contentInset = storyRing ? RING_WIDTH + RING_GAP : 0;
  const fontSize = Math.round((size - 2 * contentInset) * INITIALS_SIZE_RATIO);
  const dotSize = Math.min(Math.round(size * ONLINE_DOT_SIZE_RATIO), ONLINE_DOT_MAX_SIZE);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {storyRing === 'unseen' && <BrandGradient variant="ring" style={getLayerStyle(size, 0)} />}
      {storyRing === 'seen' && <View className="bg-outline" style={getLayerStyle(size, 0)} />}
      {storyRing && <View className="bg-surface" style={getLayerStyle(size, RING_WIDTH)} />}
      <View className="overflow-hidden" style={getLayerStyle(size, contentInset)}>
        <View
          className="flex-1 items-center justify-center"
          style={{ backgroundColor: getAvatarColor(id) }}
        >
          <Text
            weight="semibold"
            tone="onFill"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
          >
            {getInitials(name)}
          </Text>
        </View>
        {image ? <View className="absolute inset-0">{image}</View> : null}
      </View>
      {isOnline && (
        <View
          testID="online-dot"
          className="absolute -bottom-0.5 -right-0.5 rounded-full border-2 border-surface bg-online-dot"
          style={{ width: dotSize, height: dotSize }}
        />
      )}
    </View>
  );
}
