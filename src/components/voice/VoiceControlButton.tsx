import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { TransferControl } from '@/components/media/describeDownload';
import { MIN_VISIBLE_PROGRESS } from '@/components/media/MediaBadge';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';

interface VoiceControlButtonProps {
  control: TransferControl;
  isOnFill: boolean;
  onLongPress?: () => void;
}

/** Play, pause, download or upload progress. */
export function VoiceControlButton({ control, isOnFill, onLongPress }: VoiceControlButtonProps) {
  const { icon, progress, accessibilityLabel, onPress } = control;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      className="size-11 items-center justify-center active:opacity-70"
    >
      {progress === undefined ? (
        <View
          className={clsx(
            'size-[38px] items-center justify-center rounded-full',
            isOnFill ? 'bg-on-fill' : 'bg-accent-fill',
            // The triangle's visual centre is left of its box's centre.
            icon === 'play' && 'pl-0.5',
          )}
        >
          <Icon name={icon} size={19} tone={isOnFill ? 'accentFill' : 'onFill'} />
        </View>
      ) : (
        <View aria-hidden>
          <ProgressRing
            progress={Math.max(progress, MIN_VISIBLE_PROGRESS)}
            accessibilityLabel={accessibilityLabel}
            variant={isOnFill ? 'onMedia' : 'accent'}
            size={38}
          >
            <Icon name={icon} size={18} tone={isOnFill ? 'onFill' : 'accent'} />
          </ProgressRing>
        </View>
      )}
    </Pressable>
  );
}
