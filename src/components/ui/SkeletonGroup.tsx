import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

interface SkeletonGroupProps {
  children: ReactNode;
  className?: string;
}

/** Pulses its `Skeleton` shapes with one animation and announces them once as loading. */
export function SkeletonGroup({ children, className }: SkeletonGroupProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="shrink overflow-hidden"
    >
      <Animated.View style={pulseStyle}>
        <View className={className}>{children}</View>
      </Animated.View>
    </View>
  );
}
