import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RelationButton } from '@/components/friends/RelationButton';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { useOpenDirectChat } from '@/hooks/chats/useOpenDirectChat';
import { useProfile } from '@/hooks/profile/useProfile';
import { useAccountScope } from '@/hooks/useAccountScope';
import { isUnavailableError } from '@/services/http';
import type { UserProfile } from '@/services/profiles';

import { HiddenProfile } from './HiddenProfile';
import { ProfileScreen } from './ProfileScreen';
import { ProfileSkeleton } from './ProfileSkeleton';
import { ProfileTimeline } from './ProfileTimeline';
import { SafetyActions } from './SafetyActions';

function ProfileActions({ profile }: { profile: UserProfile }) {
  const { t } = useTranslation();
  const { openDirectChat, isPending } = useOpenDirectChat();
  const { state } = profile.relation;

  return (
    <View className="gap-0.5 pb-1">
      <View className="flex-row gap-2.5">
        <Button
          label={t('profile.message')}
          icon="chatbubble"
          variant={state === 'friends' || state === 'requestSent' ? 'filled' : 'tinted'}
          size="medium"
          className="flex-1"
          isLoading={isPending}
          onPress={() => openDirectChat(profile.id)}
        />
        <RelationButton
          user={profile}
          relation={profile.relation}
          size="medium"
          className="flex-1"
        />
      </View>
      <SafetyActions userId={profile.id} />
    </View>
  );
}

function OtherProfile({ userId }: { userId: string }) {
  const { loadStatus, loadError, reload, profile } = useProfile(userId);
  const isHidden = isUnavailableError(loadError);

  if (profile) {
    return (
      <Screen edges={[]}>
        <ProfileTimeline profile={profile} hasBackButton onRefresh={reload}>
          <ProfileActions profile={profile} />
        </ProfileTimeline>
      </Screen>
    );
  }
  return (
    <Screen>
      <Header />
      <ScrollView contentContainerClassName="grow pb-2" keyboardShouldPersistTaps="handled">
        {loadStatus === 'loading' && <ProfileSkeleton />}
        {isHidden && <HiddenProfile userId={userId} />}
        {loadStatus === 'error' && !isHidden && (
          <LoadErrorState error={loadError} onRetry={reload} />
        )}
      </ScrollView>
    </Screen>
  );
}

export function UserScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { userId } = useAccountScope();
  return id === userId ? <ProfileScreen hasBackButton /> : <OtherProfile userId={id} />;
}
