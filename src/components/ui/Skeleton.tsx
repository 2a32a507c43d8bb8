import { View, type DimensionValue } from 'react-native';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

/** One placeholder shape; by default a line of text. Compose shapes inside a `SkeletonGroup`. */
export function Skeleton({ width = '100%', height = 12, radius = 6 }: SkeletonProps) {
  return <View className="bg-skeleton" style={{ width, height, borderRadius: radius }} />;
}
