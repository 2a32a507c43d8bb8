import { LinearGradient } from 'expo-linear-gradient';

import { useThemeColors } from '@/hooks/useTheme';

/** Darkens one edge of a photo, so that white text stays readable on it. */
export function MediaShade({ edge, height }: { edge: 'top' | 'bottom'; height: number }) {
  const { overlay, transparent } = useThemeColors();
  return (
    <LinearGradient
      colors={edge === 'top' ? [overlay, transparent] : [transparent, overlay]}
      style={{ position: 'absolute', left: 0, right: 0, [edge]: 0, height, pointerEvents: 'none' }}
    />
  );
}
