import { View } from 'react-native';

import { AVATAR_RADIUS_RATIO } from '@/constants/theme';

import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface UserListSkeletonProps {
  rowCount?: number;
  avatarSize?: number;
}

export function UserListSkeleton({ rowCount = 7, avatarSize = 48 }: UserListSkeletonProps) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-2.5">
          <Skeleton
            width={avatarSize}
            height={avatarSize}
            radius={avatarSize * AVATAR_RADIUS_RATIO}
          />
          <View className="flex-1 gap-2.5">
            <Skeleton width={index % 2 === 0 ? '45%' : '35%'} height={14} />
            <Skeleton width={index % 3 === 0 ? '75%' : '60%'} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
