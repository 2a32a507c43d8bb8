import { Pressable, View } from 'react-native';

import type { ArtworkName } from '@/constants/artwork';

import { Artwork } from './Artwork';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PromptCardProps {
  artwork: ArtworkName;
  title: string;
  message: string;
  dismissLabel: string;
  onPress: () => void;
  onDismiss: () => void;
}

/** A dismissible suggestion above a list. */
export function PromptCard({
  artwork,
  title,
  message,
  dismissLabel,
  onPress,
  onDismiss,
}: PromptCardProps) {
  return (
    <View className="mx-4 my-2 flex-row items-center rounded-2xl bg-accent-tint pe-1">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3 py-2.5 ps-3 active:opacity-60"
      >
        <Artwork name={artwork} size={36} />
        <View className="flex-1">
          <Text variant="subhead" weight="semibold" tone="accent">
            {title}
          </Text>
          <Text variant="footnote" tone="secondary" numberOfLines={2}>
            {message}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="close"
        iconSize={20}
        tone="secondary"
        accessibilityLabel={dismissLabel}
        onPress={onDismiss}
      />
    </View>
  );
}
