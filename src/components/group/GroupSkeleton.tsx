import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { AVATAR_RADIUS_RATIO } from '@/constants/theme';

import { GROUP_AVATAR_SIZE } from './GroupHeading';

export function GroupSkeleton() {
  return (
    <SkeletonGroup className="items-center gap-3 px-4 pt-2">
      <Skeleton
        width={GROUP_AVATAR_SIZE}
        height={GROUP_AVATAR_SIZE}
        radius={GROUP_AVATAR_SIZE * AVATAR_RADIUS_RATIO}
      />
      <Skeleton width={160} height={20} />
      <Skeleton width={110} />
      <View className="mt-4 w-full gap-4">
        <Skeleton height={96} radius={16} />
        <Skeleton height={160} radius={16} />
      </View>
    </SkeletonGroup>
  );
}
