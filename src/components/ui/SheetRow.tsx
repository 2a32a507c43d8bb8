import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface SheetRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
  /** When defined, the row is a radio option. */
  isSelected?: boolean;
}

export function SheetRow({
  label,
  onPress,
  icon,
  description,
  isDestructive = false,
  isSelected,
}: SheetRowProps) {
  const tone = isDestructive ? 'danger' : 'primary';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-4 px-6 py-2 active:bg-pressed"
    >
      {icon && <Icon name={icon} tone={tone} />}
      <View className="flex-1">
        <Text tone={tone}>{label}</Text>
        {description ? (
          <Text variant="footnote" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark" tone="accent" />}
    </Pressable>
  );
}
