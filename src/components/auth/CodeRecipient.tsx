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
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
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
