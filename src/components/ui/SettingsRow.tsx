import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Switch } from './Switch';
import { Text } from './Text';

const VARIANTS = {
  navigation: { role: 'button', labelTone: 'primary', iconTone: 'accent' },
  external: { role: 'link', labelTone: 'primary', iconTone: 'accent' },
  action: { role: 'button', labelTone: 'accent', iconTone: 'accent' },
  danger: { role: 'button', labelTone: 'danger', iconTone: 'danger' },
  switch: { role: 'switch', labelTone: 'primary', iconTone: 'accent' },
  radio: { role: 'radio', labelTone: 'primary', iconTone: 'accent' },
} as const;

type SettingsRowProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  description?: string;
  /** The current value, shown at the trailing edge. */
  value?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
} & (
  | { variant?: 'navigation' | 'external' | 'action' | 'danger'; isChecked?: never }
  | { variant: 'switch' | 'radio'; isChecked: boolean }
);

export function SettingsRow({
  label,
  onPress,
  icon,
  description,
  value,
  variant = 'navigation',
  isChecked,
  isLoading = false,
  isDisabled = false,
}: SettingsRowProps) {
  const { t } = useTranslation();
  const { role, labelTone, iconTone } = VARIANTS[variant];

  return (
    <Pressable
      role={role}
      aria-label={value ? t('common.labelWithValue', { label, value }) : label}
      aria-checked={isChecked}
      accessibilityHint={description}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5 active:bg-pressed',
        isDisabled && 'opacity-50',
      )}
    >
      {icon && <Icon name={icon} tone={iconTone} />}
      <View className="flex-1">
        {/* With large text the value moves under the label. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text tone={labelTone} className="shrink">
            {label}
          </Text>
          {value ? (
            <Text variant="subhead" tone="secondary" numberOfLines={1} className="shrink">
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="footnote" tone="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {isLoading && <Spinner />}
      {variant === 'navigation' && <Icon name="chevron-forward" size={18} tone="secondary" />}
      {variant === 'external' && <Icon name="open-outline" size={18} tone="secondary" />}
      {variant === 'switch' && <Switch isOn={isChecked === true} />}
      {variant === 'radio' && (
        <View className="w-[22px]">{isChecked && <Icon name="checkmark" tone="accent" />}</View>
      )}
    </Pressable>
  );
}
