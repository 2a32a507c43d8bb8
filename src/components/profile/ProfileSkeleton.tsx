import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';

export function ProfileSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-4 pt-12">
      <Skeleton width={92} height={92} radius={35} />
      <Skeleton width="55%" height={24} />
      <Skeleton width="30%" height={14} />
      <Skeleton width="85%" height={14} />
      <View className="flex-row justify-between pt-2">
        <Skeleton width="48%" height={44} radius={12} />
        <Skeleton width="48%" height={44} radius={12} />
      </View>
    </SkeletonGroup>
  );
}
