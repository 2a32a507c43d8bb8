import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/useAppEnvironment';
import { formatErasureDate } from '@/utils/erasureDate';

import { LegalNote } from './LegalNote';
import { WelcomeCollage } from './WelcomeCollage';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const signOutReason = useSession((session) => session.signOutReason);

  return (
    <Screen>
      {signOutReason === 'unauthorized' && (
        <Banner variant="info" icon="log-out-outline" text={t('auth.signedOutNotice')} />
      )}
      {signOutReason === 'storageFailure' && (
        <Banner
          variant="danger"
          icon="alert-circle-outline"
          text={t('auth.storageFailureNotice')}
        />
      )}
      {signOutReason === 'deletion' && (
        <Banner
          icon="time-outline"
          text={t('auth.deletionNotice', { date: formatErasureDate() })}
        />
      )}
      <ScrollView contentContainerClassName="grow" alwaysBounceVertical={false}>
        <WelcomeCollage />
        <View className="items-center gap-3.5 px-3 pb-8 pt-2">
          <Logo hasWordmark />
          <Text
            variant="headline"
            weight="regular"
            tone="secondary"
            className="max-w-[296px] text-center"
          >
            {t('auth.tagline')}
          </Text>
        </View>
        <View className="gap-3 px-6 pb-8">
          <Button label={t('auth.createAccount')} onPress={() => router.navigate('/sign-up')} />
          <Button
            label={t('auth.signIn')}
            variant="tinted"
            onPress={() => router.navigate('/sign-in')}
          />
          <LegalNote />
        </View>
      </ScrollView>
    </Screen>
  );
}
