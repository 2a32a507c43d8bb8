import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RelationButton } from '@/components/friends/RelationButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBlockActions } from '@/hooks/friends/useBlockActions';
import { useBlockedUsers } from '@/hooks/friends/useBlockedUsers';
import { useKnownUser } from '@/hooks/profile/useProfile';
import { navigateBack } from '@/utils/navigation';

import { ProfileSkeleton } from './ProfileSkeleton';
import { SafetyActions } from './SafetyActions';

/** The server does not say why a profile is hidden, so this uses only what the device knows. */
export function HiddenProfile({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { user, relation } = useKnownUser(userId);
  const { loadStatus, blockedUsers } = useBlockedUsers();
  const { isPending, unblockUser } = useBlockActions(userId);
  const blockedUser = blockedUsers.find(({ id }) => id === userId);

  if (loadStatus === 'loading') return <ProfileSkeleton />;
  if (blockedUser) {
    return (
      <>
        <EmptyState
          artwork="blocked"
          title={t('profile.blockedTitle', { name: blockedUser.displayName })}
          message={t('profile.blockedMessage')}
          action={{
            label: t('profile.unblock'),
            variant: 'tinted',
            isLoading: isPending,
            onPress: unblockUser,
          }}
        />
        <SafetyActions userId={userId} canBlock={false} />
      </>
    );
  }
  if (!user || user.isDeleted) {
    const state = user ? 'deleted' : 'unavailable';
    return (
      <EmptyState
        artwork="unavailable"
        title={t(`profile.${state}Title`)}
        message={t(`profile.${state}Message`)}
        action={{ label: t('common.goBack'), variant: 'tinted', onPress: navigateBack }}
      />
    );
  }
  return (
    <>
      <EmptyState
        artwork="lock"
        title={t('profile.privateTitle')}
        message={t('profile.privateMessage', { name: user.displayName })}
      />
      <View className="gap-1 px-4">
        <RelationButton user={user} relation={relation} size="regular" />
        <SafetyActions userId={userId} />
      </View>
    </>
  );
}
