import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { clsx } from 'clsx';

import { BRAND_GRADIENT_COLORS } from '@/constants/theme';

const GRADIENT_AXES = {
  ring: { start: { x: 0, y: 1 }, end: { x: 1, y: 0 } },
  // The end point lies outside the view, so text never sits on the lightest colour.
  banner: { start: { x: 0, y: 0.3 }, end: { x: 1.25, y: 0.9 } },
} as const;

interface BrandGradientProps extends ViewProps {
  variant?: keyof typeof GRADIENT_AXES;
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
      <LinearGradient
        colors={BRAND_GRADIENT_COLORS}
        {...GRADIENT_AXES[variant]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
