import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';

export function PostListSkeleton({ postCount = 2 }: { postCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: postCount }, (_, index) => (
        <View key={index} className="gap-3 py-3">
          <View className="flex-row items-center gap-2.5 px-4">
            <Skeleton width={38} height={38} radius={14} />
            <View className="flex-1 gap-2">
              <Skeleton width="40%" />
              <Skeleton width="20%" height={10} />
            </View>
          </View>
          <View className="gap-2 px-4">
            <Skeleton />
            <Skeleton width="60%" />
          </View>
          <Skeleton height={240} radius={0} />
        </View>
      ))}
    </SkeletonGroup>
  );
}
