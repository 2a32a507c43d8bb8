import { Pressable, View } from 'react-native';

import type { TransferControl } from './describeDownload';
import { MediaBadge } from './MediaBadge';

/** Centred over its parent. Only the badge takes touches. */
export function TransferButton({ control }: { control: TransferControl }) {
  return (
    <View pointerEvents="box-none" className="absolute inset-0 items-center justify-center">
      <Pressable
        role="button"
        aria-label={control.accessibilityLabel}
        disabled={!control.onPress}
        onPress={control.onPress}
        className="active:opacity-70"
      >
        <MediaBadge {...control} />
      </Pressable>
    </View>
  );
}
