import { clsx } from 'clsx';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';

const BUBBLES = [
  { isOwn: false, width: '52%', height: 38 },
  { isOwn: false, width: '68%', height: 60 },
  { isOwn: true, width: '46%', height: 38 },
  { isOwn: false, width: '38%', height: 38 },
  { isOwn: true, width: '70%', height: 60 },
  { isOwn: true, width: '32%', height: 38 },
] as const;

export function ConversationSkeleton() {
  return (
    <View className="flex-1 justify-end">
      <SkeletonGroup className="gap-2.5 p-3">
        {BUBBLES.map(({ isOwn, width, height }, index) => (
          <View key={index} className={clsx(isOwn && 'items-end')}>
            <Skeleton width={width} height={height} radius={18} />
          </View>
        ))}
      </SkeletonGroup>
    </View>
  );
}
