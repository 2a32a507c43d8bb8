import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { clsx } from 'clsx';

import { BANNER_GRADIENT_COLORS, BRAND_GRADIENT_COLORS } from '@/constants/theme';

const VARIANTS = {
  ring: { colors: BRAND_GRADIENT_COLORS, start: { x: 0, y: 1 }, end: { x: 1, y: 0 } },
  banner: { colors: BANNER_GRADIENT_COLORS, start: { x: 0, y: 0.2 }, end: { x: 1, y: 0.8 } },
} as const;

interface BrandGradientProps extends ViewProps {
  variant?: keyof typeof VARIANTS;
}

/** A `View` whose background is the brand gradient. */
export function BrandGradient({
  variant = 'banner',
  className,
  children,
  ...viewProps
}: BrandGradientProps) {
  return (
    <View className={clsx('overflow-hidden', className)} {...viewProps}>
      <LinearGradient {...VARIANTS[variant]} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
