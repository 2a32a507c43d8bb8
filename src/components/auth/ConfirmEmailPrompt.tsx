import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useConfirmEmailPrompt } from '@/hooks/auth/useConfirmEmailPrompt';

export function ConfirmEmailPrompt() {
  const { t } = useTranslation();
  const { unconfirmedEmail, dismissPrompt } = useConfirmEmailPrompt();

  if (!unconfirmedEmail) return null;
  return (
    <View className="mx-4 my-2 flex-row items-center rounded-2xl bg-accent-tint pe-1">
      <Pressable
        role="button"
        onPress={() => router.push('/confirm-email')}
        className="flex-1 flex-row items-center gap-3 py-2.5 ps-3 active:opacity-60"
      >
        <Artwork name="mail" size={36} />
        <View className="flex-1">
          <Text variant="subhead" weight="semibold" tone="accent">
            {t('auth.confirmPromptTitle')}
          </Text>
          <Text variant="footnote" tone="secondary" numberOfLines={2}>
            {t('auth.confirmPromptMessage', { email: unconfirmedEmail })}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="close"
        iconSize={20}
        tone="secondary"
        accessibilityLabel={t('auth.confirmPromptDismiss')}
        onPress={dismissPrompt}
      />
    </View>
  );
}
