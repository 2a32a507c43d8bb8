import { View } from 'react-native';

import { SHADOWS } from '@/constants/theme';

/** Its tip marks the centre of its parent. */
export function MapPin() {
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <View className="h-1.5 w-3 rounded-full bg-overlay" />
      <View className="absolute bottom-1/2 items-center">
        <View
          className="size-7 items-center justify-center rounded-full border-2 border-on-fill bg-danger-fill"
          style={{ boxShadow: SHADOWS.floating }}
        >
          <View className="size-2 rounded-full bg-on-fill" />
        </View>
        <View className="-mt-0.5 h-3.5 w-[3px] rounded-b-full bg-danger" />
      </View>
    </View>
  );
}
