import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { MediaDownloadButton } from '@/components/media/MediaDownloadButton';
import { MediaShade } from '@/components/media/MediaShade';
import { LinkedText } from '@/components/ui/LinkedText';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/user/UserAvatar';
import { useIsOnline } from '@/hooks/chats/usePresence';
import { useDataSaving } from '@/hooks/media/useDataSaving';
import { useStories } from '@/hooks/stories/useStories';
import type { UserProfile } from '@/services/profiles';
import { describeStoryGroup, getStoryRing } from '@/utils/storyGroups';

import { ProfileCover } from './ProfileCover';

export type Profile = Omit<UserProfile, 'relation'>;

function ProfileAvatar({ profile }: { profile: Profile }) {
  const [group] = useStories(profile.id).groups;
  const avatar = <UserAvatar user={profile} size={92} storyRing={getStoryRing(group)} />;
  return (
    <View className="-mt-12 self-start rounded-[39px] bg-surface p-1">
      {group ? (
        <Pressable
          role="button"
          aria-label={describeStoryGroup(group)}
          onPress={() => router.navigate(`/story/${profile.id}`)}
          className="active:opacity-70"
        >
          {avatar}
        </Pressable>
      ) : (
        avatar
      )}
    </View>
  );
}

/** `children` are the actions under the bio. */
export function ProfileHeader({ profile, children }: { profile: Profile; children: ReactNode }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline(profile.id);
  const { canLoadThumbnails } = useDataSaving();

  return (
    <View className="bg-surface">
      <ProfileCover mediaId={profile.backgroundMediaId}>
        <MediaShade edge="top" height={90} />
        {profile.backgroundMediaId && !canLoadThumbnails && (
          <MediaDownloadButton media={{ id: profile.backgroundMediaId }} />
        )}
      </ProfileCover>
      <View className="px-3">
        <ProfileAvatar profile={profile} />
      </View>
      <View className="px-4 pt-1.5">
        <Text role="heading" variant="heading">
          {profile.displayName}
        </Text>
        <Text variant="label" weight="regular" tone="secondary">
          @{profile.handle}
          {isOnline && ' · '}
          {isOnline && <Text tone="online">{t('common.online')}</Text>}
        </Text>
        {profile.bio ? <LinkedText text={profile.bio} variant="subhead" className="mt-2" /> : null}
        <View className="mt-3.5">{children}</View>
      </View>
      <ConnectionBanner />
    </View>
  );
}
