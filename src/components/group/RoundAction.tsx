import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

interface RoundActionProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function RoundAction({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}: RoundActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-w-16 items-center gap-1.5 active:opacity-60"
    >
      <View className="size-[52px] items-center justify-center rounded-full bg-surface">
        <Icon name={icon} tone="accent" />
      </View>
      <Text variant="footnote" weight="medium" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}
