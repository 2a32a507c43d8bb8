import { clsx } from 'clsx';
import { View } from 'react-native';

import { MAX_LEVEL } from '@/utils/waveform';

/** The width of one bar and its gap. */
export const BAR_PITCH = 5;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 24;

const VARIANTS = {
  accent: { played: 'bg-accent', unplayed: 'bg-outline' },
  onFill: { played: 'bg-on-fill', unplayed: 'bg-media-track' },
} as const;

interface WaveformProps {
  levels: number[];
  /** The played fraction, from 0 to 1. */
  progress: number;
  variant?: keyof typeof VARIANTS;
}

export function Waveform({ levels, progress, variant = 'accent' }: WaveformProps) {
  const { played, unplayed } = VARIANTS[variant];
  return (
    <View
      pointerEvents="none"
      className="flex-row items-center justify-between"
      style={{ height: MAX_BAR_HEIGHT }}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          className={clsx(
            'w-[3px] rounded-full',
            index < progress * levels.length ? played : unplayed,
          )}
          style={{
            height: MIN_BAR_HEIGHT + (level / MAX_LEVEL) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
          }}
        />
      ))}
    </View>
  );
}
