import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PermissionNoteProps {
  /** Says which permission is off and what it is needed for. */
  text: string;
  icon?: IconName;
  className?: string;
}

export function PermissionNote({
  text,
  icon = 'lock-closed-outline',
  className,
}: PermissionNoteProps) {
  const { t } = useTranslation();
  return (
    <View className={clsx('flex-row gap-3 rounded-2xl bg-accent-tint px-4 pt-3.5', className)}>
      <Icon name={icon} size={20} tone="accent" />
      <View className="flex-1 items-start">
        <Text variant="label" weight="regular">
          {text}
        </Text>
        <Pressable
          role="link"
          onPress={() => void Linking.openSettings()}
          className="min-h-11 justify-center py-3 active:opacity-60"
        >
          <Text variant="label" weight="semibold" tone="accent">
            {t('common.openSettings')}
          </Text>
        </Pressable>
      </View>
    </View>
  );
}
