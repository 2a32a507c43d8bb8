import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useTheme';

const STROKE_WIDTH = 3;

const VARIANTS = {
  accent: { track: 'divider', arc: 'accent' },
  onMedia: { track: 'mediaTrack', arc: 'onMedia' },
} as const;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  size?: number;
  variant?: keyof typeof VARIANTS;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  accessibilityLabel,
  size = 44,
  variant = 'accent',
  children,
}: ProgressRingProps) {
  const colors = useThemeColors();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View
        accessible
        role="progressbar"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        className="absolute inset-0"
      >
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[VARIANTS[variant].track]} />
          <Circle
            {...circleProps}
            stroke={colors[VARIANTS[variant].arc]}
            strokeLinecap="round"
            strokeDasharray={circumference}
            strokeDashoffset={circumference * (1 - progress)}
            transform={`rotate(-90 ${center} ${center})`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
