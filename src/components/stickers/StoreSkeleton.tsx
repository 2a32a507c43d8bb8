import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';

import { PREVIEW_STICKER_COUNT } from './PackRow';

const ROW_COUNT = 4;

export function StoreSkeleton() {
  return (
    <SkeletonGroup className="gap-6 px-4 pt-1">
      <Skeleton height={156} radius={20} />
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} className="gap-2">
          <Skeleton width="36%" height={14} />
          <Skeleton width="44%" />
          <View className="flex-row justify-between pt-1">
            {Array.from({ length: PREVIEW_STICKER_COUNT }, (_item, index) => (
              <Skeleton key={index} width={52} height={52} radius={16} />
            ))}
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
