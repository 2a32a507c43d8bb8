import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { Text } from '@/components/ui/Text';
import { useAppearance } from '@/hooks/settings/useAppearance';
import { useAccount } from '@/hooks/useAccount';

import { AboutSection } from './AboutSection';
import { AccountCard } from './AccountCard';
import { SettingsPage } from './SettingsPage';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { preference } = useAppearance();

  return (
    <SettingsPage title={t('settings.title')}>
      {account && <AccountCard account={account} />}
      <SettingsSection title={t('settings.preferencesSection')}>
        <SettingsRow
          icon="notifications-outline"
          label={t('settings.notifications')}
          onPress={() => router.navigate('/settings/notifications')}
        />
        <SettingsRow
          icon="cellular-outline"
          label={t('settings.dataSaving')}
          onPress={() => router.navigate('/settings/data')}
        />
        <SettingsRow
          icon="contrast-outline"
          label={t('settings.appearance.title')}
          value={t(`settings.appearance.${preference}`)}
          onPress={() => router.navigate('/settings/appearance')}
        />
        <SettingsRow
          icon="happy-outline"
          label={t('settings.stickers')}
          onPress={() => router.navigate('/stickers')}
        />
      </SettingsSection>
      <SettingsSection title={t('settings.privacySection')}>
        <SettingsRow
          icon="lock-closed-outline"
          label={t('settings.privacy')}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <SettingsRow
          icon="ban-outline"
          label={t('settings.blocked')}
          onPress={() => router.navigate('/settings/blocked')}
        />
      </SettingsSection>
      <SettingsSection title={t('settings.accountSection')}>
        {account?.isEmailConfirmed === false && (
          <SettingsRow
            icon="mail-outline"
            label={t('settings.email')}
            value={t('settings.emailUnconfirmed')}
            onPress={() => router.navigate('/confirm-email')}
          />
        )}
        <SettingsRow
          icon="key-outline"
          label={t(
            account?.hasPassword === false ? 'settings.password.set' : 'settings.password.change',
          )}
          onPress={() => router.navigate('/settings/password')}
        />
        <SettingsRow
          icon="phone-portrait-outline"
          label={t('settings.devices.title')}
          onPress={() => router.navigate('/settings/devices')}
        />
        <SettingsRow
          icon="download-outline"
          label={t('settings.export.title')}
          onPress={() => router.navigate('/settings/export')}
        />
      </SettingsSection>
      <AboutSection />
      <SettingsSection>
        <SignOutRow />
        <SettingsRow
          variant="danger"
          icon="trash-outline"
          label={t('settings.deletion.title')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </SettingsSection>
      <Text variant="footnote" tone="secondary" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </SettingsPage>
  );
}
