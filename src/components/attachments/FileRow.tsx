import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { TransferControl } from '@/components/media/describeDownload';
import { MIN_VISIBLE_PROGRESS } from '@/components/media/MediaBadge';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { getFileExtension } from '@/utils/fileNames';

interface FileRowProps {
  fileName: string;
  control: TransferControl;
  isOutgoing: boolean;
  onLongPress?: () => void;
}

export function FileRow({ fileName, control, isOutgoing, onLongPress }: FileRowProps) {
  const { icon, label, progress, accessibilityLabel, onPress } = control;
  const iconTone = isOutgoing ? 'onFill' : 'accent';
  const details = [getFileExtension(fileName).toUpperCase(), label].filter(Boolean).join(' · ');

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      className="min-w-44 flex-row items-center gap-2.5 active:opacity-70"
    >
      <View
        aria-hidden
        className={clsx(
          'size-11 items-center justify-center rounded-xl',
          isOutgoing ? 'bg-accent-fill-deep' : 'bg-accent-tint',
        )}
      >
        {progress === undefined ? (
          <Icon name={icon} tone={iconTone} />
        ) : (
          <ProgressRing
            progress={Math.max(progress, MIN_VISIBLE_PROGRESS)}
            accessibilityLabel={details}
            variant={isOutgoing ? 'onMedia' : 'accent'}
            size={34}
          >
            <Icon name={icon} size={16} tone={iconTone} />
          </ProgressRing>
        )}
      </View>
      <View className="shrink">
        <Text weight="medium" tone={isOutgoing ? 'onFill' : 'primary'} numberOfLines={2}>
          {fileName}
        </Text>
        <Text variant="footnote" tone={isOutgoing ? 'onFillMuted' : 'secondary'} numberOfLines={1}>
          {details}
        </Text>
      </View>
    </Pressable>
  );
}
