import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PageList } from '@/components/ui/PageList';
import { ListHeading } from '@/components/ui/ListHeading';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { NextPageFooter } from '@/components/ui/NextPageFooter';
import { Screen } from '@/components/ui/Screen';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { useActivities } from '@/hooks/notifications/useActivities';
import type { Activity } from '@/services/activities';
import { createSection } from '@/utils/listSections';

import { ActivityRow } from './ActivityRow';

function ActivityList() {
  const { t } = useTranslation();
  const { activities, newIds } = useActivities();
  const { loadStatus, loadError, reload, items } = activities;

  if (loadStatus === 'loading') return <UserListSkeleton />;
  if (loadStatus === 'error') return <LoadErrorState error={loadError} onRetry={reload} />;
  if (items.length === 0) {
    return (
      <EmptyState
        artwork="bell"
        title={t('notifications.activity.emptyTitle')}
        message={t('notifications.activity.emptyMessage')}
        action={{
          label: t('feed.writePost'),
          variant: 'tinted',
          onPress: () => router.navigate('/post/new'),
        }}
      />
    );
  }

  const isNew = (item: Activity) => !item.isRead || newIds.includes(item.id);
  const rows = [
    ...createSection(t('notifications.activity.new'), items.filter(isNew)),
    ...createSection(
      t('notifications.activity.earlier'),
      items.filter((item) => !isNew(item)),
    ),
  ];
  return (
    <PageList
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? <ListHeading title={item} /> : <ActivityRow activity={item} />
      }
      refreshing={activities.isRefreshing}
      onRefresh={activities.refresh}
      onEndReached={activities.loadNextPage}
      ListHeaderComponent={<NotificationPrompt />}
      ListFooterComponent={<NextPageFooter query={activities} />}
    />
  );
}

export function ActivityScreen() {
  const { t } = useTranslation();
  return (
    <Screen edges={['top']}>
      <Header
        title={t('notifications.activity.title')}
        right={
          <IconButton
            icon="settings-outline"
            accessibilityLabel={t('notifications.openSettings')}
            onPress={() => router.navigate('/settings/notifications')}
          />
        }
      />
      <ConnectionBanner />
      <ActivityList />
    </Screen>
  );
}
