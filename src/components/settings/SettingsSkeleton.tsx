import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';

interface SettingsSkeletonProps {
  sectionCount: number;
  rowCount: number;
}

export function SettingsSkeleton({ sectionCount, rowCount }: SettingsSkeletonProps) {
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <View key={index} className="h-[52px] flex-row items-center gap-3 px-4">
      <Skeleton width={22} height={22} />
      <Skeleton width={index % 2 === 0 ? '45%' : '35%'} height={14} />
    </View>
  ));
  return (
    <SkeletonGroup className="gap-12 px-4 pt-9">
      {Array.from({ length: sectionCount }, (_, index) => (
        <View key={index} className="rounded-2xl bg-surface">
          {rows}
        </View>
      ))}
    </SkeletonGroup>
  );
}
