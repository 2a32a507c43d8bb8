import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useFriendships } from '@/hooks/friends/useFriendships';

import { FindFriends } from './FindFriends';
import { FriendList } from './FriendList';
import { FriendRequestList } from './FriendRequestList';

const TAB_KEYS = ['friends', 'requests', 'find'] as const;

function selectTab(tab: (typeof TAB_KEYS)[number]): void {
  router.setParams({ tab });
}

export function FriendsScreen() {
  const { t } = useTranslation();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const selectedKey = TAB_KEYS.find((key) => key === tab) ?? 'friends';
  const { receivedRequests } = useFriendships();
  const tabs = TAB_KEYS.map((key) => ({
    key,
    label: t(`friends.tabs.${key}`),
    count: key === 'requests' ? receivedRequests.length : 0,
  }));
  const handleFindFriends = () => selectTab('find');

  return (
    <Screen edges={['top']}>
      <Header title={t('friends.title')} />
      <UnderlineTabs tabs={tabs} selectedKey={selectedKey} onSelect={selectTab} />
      <ConnectionBanner />
      {selectedKey === 'friends' && <FriendList onFindFriends={handleFindFriends} />}
      {selectedKey === 'requests' && <FriendRequestList onFindFriends={handleFindFriends} />}
      {selectedKey === 'find' && <FindFriends />}
    </Screen>
  );
}
