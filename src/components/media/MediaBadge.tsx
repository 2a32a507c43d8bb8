import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

// A transfer that has not started still shows a short arc.
export const MIN_VISIBLE_PROGRESS = 0.04;

export interface MediaBadgeProps {
  icon: IconName;
  label?: string;
  /** Draws a ring, from 0 to 1, around the icon. */
  progress?: number;
}

/** The round icon in the centre of a photo or video. The control around it carries the label. */
export function MediaBadge({ icon, label, progress }: MediaBadgeProps) {
  return (
    <View aria-hidden className="items-center gap-1.5">
      <View className="size-12 items-center justify-center rounded-full bg-overlay">
        {progress === undefined ? (
          <Icon name={icon} size={24} tone="onMedia" />
        ) : (
          <ProgressRing
            progress={Math.max(progress, MIN_VISIBLE_PROGRESS)}
            accessibilityLabel={label ?? ''}
            variant="onMedia"
            size={42}
          >
            <Icon name={icon} size={20} tone="onMedia" />
          </ProgressRing>
        )}
      </View>
      {label ? (
        <View className="rounded-full bg-overlay px-2 py-0.5">
          <Text
            variant="caption"
            weight="semibold"
            tone="onMedia"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
