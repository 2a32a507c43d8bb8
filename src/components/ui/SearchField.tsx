import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends Omit<TextInputProps, 'accessibilityLabel' | 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Defaults to `placeholder`. */
  accessibilityLabel?: string;
}

export function SearchField({
  placeholder,
  accessibilityLabel,
  className,
  ...inputProps
}: SearchFieldProps) {
  const { t } = useTranslation();
  const placeholderText = placeholder ?? t('common.search');

  return (
    <View className={clsx('flex-row items-center ps-3', className)}>
      {/* The fill is shorter than the 44-point touch target. */}
      <View className="absolute inset-x-0 inset-y-[3px] rounded-xl bg-input" />
      <Icon name="search" size={18} tone="secondary" />
      <TextInput
        role="searchbox"
        accessibilityLabel={accessibilityLabel ?? placeholderText}
        placeholder={placeholderText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="relative min-h-11 flex-1 px-1.5 py-2"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          tone="secondary"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
