import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { useInviteLink } from '@/hooks/groups/useInviteLink';
import type { Group } from '@/services/groups';

import { GroupGate } from './GroupGate';
import { GroupSkeleton } from './GroupSkeleton';
import { InviteLinkDetails } from './InviteLinkDetails';

export function InviteLinkScreen() {
  const { t } = useTranslation();
  const title = t('groups.invite.title');
  return (
    <GroupGate title={title} skeleton={<GroupSkeleton />} requiresAdmin>
      {(group) => (
        <Screen background="page" edges={['top']}>
          <Header title={title} />
          <ConnectionBanner />
          <InviteLinkContent group={group} />
        </Screen>
      )}
    </GroupGate>
  );
}

function InviteLinkContent({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { loadStatus, loadError, reload, url, isPending, replaceLink, revokeLink } = useInviteLink(
    group.id,
  );

  if (loadStatus === 'loading') return <GroupSkeleton />;
  if (loadStatus === 'error') return <LoadErrorState error={loadError} onRetry={reload} />;
  if (url === null) {
    return (
      <EmptyState
        artwork="link"
        title={t('groups.invite.emptyTitle')}
        message={t('groups.invite.emptyMessage')}
        action={{ label: t('groups.invite.create'), onPress: replaceLink, isLoading: isPending }}
      />
    );
  }
  return (
    <InviteLinkDetails
      group={group}
      url={url}
      isPending={isPending}
      onReset={replaceLink}
      onRevoke={revokeLink}
    />
  );
}
