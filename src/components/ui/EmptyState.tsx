import { View } from 'react-native';

import type { ArtworkName } from '@/constants/artwork';

import { Artwork } from './Artwork';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface EmptyStateProps {
  artwork: ArtworkName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant' | 'isLoading'>;
}

/** Centres itself in the free space of its parent. */
export function EmptyState({ artwork, title, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-8">
      <View className="mb-3 size-32 items-center justify-center rounded-[48px] bg-accent-tint">
        <Artwork name={artwork} size={80} />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="subhead" tone="secondary" className="max-w-[300px] text-center">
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
