import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface CodeRecipientProps {
  email: string;
  onEdit?: () => void;
}

export function CodeRecipient({ email, onEdit }: CodeRecipientProps) {
  const { t } = useTranslation();
  return (
    // The button moves under an address that needs the full width.
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="max-w-full">
        <Text tone="secondary">{t('auth.codeSentTo')}</Text>
        <Text weight="semibold">{email}</Text>
      </View>
      {onEdit && (
        <Button
          label={t('common.edit')}
          accessibilityLabel={t('auth.editEmail')}
          variant="tinted"
          size="pill"
          onPress={onEdit}
        />
      )}
    </View>
  );
}
