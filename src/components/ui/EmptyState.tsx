import { clsx } from 'clsx';
import { useWindowDimensions, View } from 'react-native';

import type { ArtworkName } from '@/constants/artwork';

import { Artwork } from './Artwork';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

// Below this window height, in points per unit of font scale, the artwork gives way to the text.
const MIN_REGULAR_HEIGHT = 700;
const MAX_MESSAGE_WIDTH = 300;
const LAYOUTS = {
  regular: { padding: 'p-8', tile: 'mb-3 size-32 rounded-[48px]', artworkSize: 80 },
  compact: { padding: 'px-6 py-4', tile: 'mb-1 size-20 rounded-[30px]', artworkSize: 50 },
} as const;

interface EmptyStateProps {
  artwork: ArtworkName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant' | 'isLoading'>;
}

/** Centres itself in the free space of its parent. */
export function EmptyState({ artwork, title, message, action }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const layout = LAYOUTS[height / fontScale < MIN_REGULAR_HEIGHT ? 'compact' : 'regular'];

  return (
    <View className={clsx('grow items-center justify-center gap-2', layout.padding)}>
      <View className={clsx('items-center justify-center bg-accent-tint', layout.tile)}>
        <Artwork name={artwork} size={layout.artworkSize} />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text
          variant="subhead"
          tone="secondary"
          className="text-center"
          style={{ maxWidth: MAX_MESSAGE_WIDTH * fontScale }}
        >
          {message}
        </Text>
      ) : null}
      {action && (
        <View className="mt-4 min-w-44">
          <Button {...action} />
        </View>
      )}
    </View>
  );
}
