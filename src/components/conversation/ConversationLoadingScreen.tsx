import { View } from 'react-native';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { BackButton } from '@/components/ui/BackButton';
import { Divider } from '@/components/ui/Divider';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { AVATAR_RADIUS_RATIO } from '@/constants/theme';

import { HEADER_AVATAR_SIZE } from './ConversationHeader';
import { ConversationSkeleton } from './ConversationSkeleton';

/** A conversation that is not cached yet, with the header and the composer at their final size. */
export function ConversationLoadingScreen() {
  return (
    <Screen>
      <View className="min-h-14 flex-row items-center">
        <BackButton />
        <View className="flex-row items-center gap-2.5">
          <Skeleton
            width={HEADER_AVATAR_SIZE}
            height={HEADER_AVATAR_SIZE}
            radius={HEADER_AVATAR_SIZE * AVATAR_RADIUS_RATIO}
          />
          <Skeleton width={140} height={14} />
        </View>
      </View>
      <Divider />
      <ConnectionBanner />
      <View className="flex-1 bg-page">
        <ConversationSkeleton />
      </View>
      <Divider />
      <View className="px-3 py-2">
        <Skeleton height={40} radius={20} />
      </View>
    </Screen>
  );
}
