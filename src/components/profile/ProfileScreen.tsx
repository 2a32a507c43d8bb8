import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';

import { ProfileSkeleton } from './ProfileSkeleton';
import { ProfileTimeline } from './ProfileTimeline';

/** The account's own profile: a tab, or a stack screen when `hasBackButton` is set. */
export function ProfileScreen({ hasBackButton = false }: { hasBackButton?: boolean }) {
  const { t } = useTranslation();
  const { loadStatus, loadError, reload, account } = useAccount();
  const settingsAction = {
    icon: 'settings-outline',
    accessibilityLabel: t('profile.settings'),
    onPress: () => router.navigate('/settings'),
  } as const;

  if (!account) {
    return (
      <Screen edges={['top']}>
        <Header
          left={hasBackButton ? undefined : null}
          right={<IconButton {...settingsAction} />}
        />
        {loadStatus === 'loading' && <ProfileSkeleton />}
        {loadStatus === 'error' && <LoadErrorState error={loadError} onRetry={reload} />}
      </Screen>
    );
  }
  return (
    <Screen edges={[]}>
      <ProfileTimeline
        profile={account}
        hasBackButton={hasBackButton}
        barAction={settingsAction}
        onRefresh={reload}
      >
        <View className="flex-row gap-2.5 pb-4">
          <Button
            label={t('profile.editProfile')}
            icon="create-outline"
            variant="tinted"
            size="medium"
            className="flex-1"
            onPress={() => router.navigate('/edit-profile')}
          />
          <Button
            label={t('friends.title')}
            icon="people-outline"
            variant="tinted"
            size="medium"
            className="flex-1"
            onPress={() => router.navigate('/friends')}
          />
        </View>
      </ProfileTimeline>
    </Screen>
  );
}
