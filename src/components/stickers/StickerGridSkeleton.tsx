import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';

const CELL_COUNT = 12;

export function StickerGridSkeleton({ header }: { header?: ReactNode }) {
  return (
    <SkeletonGroup className="flex-row flex-wrap px-2 pt-2">
      {header}
      {Array.from({ length: CELL_COUNT }, (_, index) => (
        <View key={index} className="aspect-square w-1/4 p-2">
          <Skeleton height="100%" radius={18} />
        </View>
      ))}
    </SkeletonGroup>
  );
}
