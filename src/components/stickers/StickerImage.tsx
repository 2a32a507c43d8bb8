import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useAccountScope, useConnection } from '@/hooks/useAccountScope';
import type { Sticker } from '@/services/stickers';

interface StickerImageProps {
  sticker: Sticker;
  size: DimensionValue;
}

/** Decorative: its parent carries the label. The image stays in the disk cache for offline use. */
export function StickerImage({ sticker, size }: StickerImageProps) {
  const uri = useAccountScope().apiUrl + sticker.imageUrl;
  const isConnected = useConnection((state) => state.realtimeStatus === 'connected');
  // A failed image is loaded again when the connection changes.
  const attemptKey = `${uri}:${isConnected}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);

  return (
    <View pointerEvents="none" style={{ width: size, aspectRatio: 1 }}>
      {failedAttemptKey === attemptKey ? (
        <View className="flex-1 items-center justify-center rounded-2xl bg-skeleton">
          <Icon name="happy-outline" tone="secondary" />
        </View>
      ) : (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit="contain"
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedAttemptKey(attemptKey)}
          onLoad={() => setFailedAttemptKey(null)}
        />
      )}
    </View>
  );
}
