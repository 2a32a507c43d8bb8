import { LinearGradient } from 'expo-linear-gradient';

import { useThemeColors } from '@/hooks/useTheme';

/** Darkens one edge of a photo, so that white text stays readable on it. */
export function MediaShade({ edge, height }: { edge: 'top' | 'bottom'; height: number }) {
  const { overlay, overlayLight, transparent } = useThemeColors();
  return (
    <LinearGradient
      colors={[overlay, overlayLight, transparent]}
      start={{ x: 0, y: edge === 'top' ? 0 : 1 }}
      end={{ x: 0, y: edge === 'top' ? 1 : 0 }}
      style={{ position: 'absolute', left: 0, right: 0, [edge]: 0, height, pointerEvents: 'none' }}
    />
  );
}
