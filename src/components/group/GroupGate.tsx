import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { useGroup } from '@/hooks/groups/useGroup';
import type { Group } from '@/services/groups';
import { isUnavailableError } from '@/services/http';
import { canManageGroup } from '@/utils/groupRoles';
import { navigateBack } from '@/utils/navigation';

interface GroupGateProps {
  /** The header's title in the states that the gate renders. */
  title: string;
  requiresAdmin?: boolean;
  skeleton?: ReactNode;
  children: (group: Group) => ReactNode;
}

/** Renders a screen once the route's group is loaded, and every other state in its place. */
export function GroupGate({
  title,
  requiresAdmin = false,
  skeleton = <UserListSkeleton />,
  children,
}: GroupGateProps) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { group, loadError, reload } = useGroup(id);

  function renderState(content: ReactNode) {
    return (
      <Screen>
        <Header title={title} />
        {content}
      </Screen>
    );
  }

  if (isUnavailableError(loadError) || group?.type === 'direct') {
    return renderState(
      <EmptyState
        artwork="unavailable"
        title={t('groups.unavailableTitle')}
        message={t('groups.unavailableMessage')}
        action={{
          label: t('chats.backToChats'),
          variant: 'tinted',
          onPress: () => router.dismissTo('/'),
        }}
      />,
    );
  }
  if (!group) {
    return renderState(
      loadError ? <LoadErrorState error={loadError} onRetry={reload} /> : skeleton,
    );
  }
  if (requiresAdmin && !canManageGroup(group)) {
    return renderState(
      <EmptyState
        artwork="lock"
        title={t('groups.adminsOnlyTitle')}
        message={t('groups.adminsOnlyMessage')}
        action={{ label: t('common.goBack'), variant: 'tinted', onPress: navigateBack }}
      />,
    );
  }
  return children(group);
}
