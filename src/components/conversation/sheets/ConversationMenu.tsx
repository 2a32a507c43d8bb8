import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MuteSheet } from '@/components/chats/MuteSheet';
import { ReportSheet } from '@/components/report/ReportSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { useChatActions } from '@/hooks/chats/useChatActions';
import { useBlockActions } from '@/hooks/friends/useBlockActions';
import type { ConversationProfile } from '@/services/conversations';
import type { ReportTarget } from '@/services/reports';

interface ConversationMenuProps {
  conversation: ConversationProfile;
  isOpen: boolean;
  onClose: () => void;
  onOpenDetails: () => void;
}

export function ConversationMenu({
  conversation: { id, peer, sendRestriction },
  onOpenDetails,
  ...sheetProps
}: ConversationMenuProps) {
  const { t } = useTranslation();
  const [nextSheet, setNextSheet] = useState<'mute' | 'report' | null>(null);
  const { muteAction } = useChatActions(id, () => setNextSheet('mute'));
  const { blockUser, unblockUser } = useBlockActions(peer?.id ?? '');
  const isBlocked = sendRestriction === 'blockedByYou';
  const exists = !peer?.isDeleted;
  const reportTarget: ReportTarget = peer ? { type: 'user', id: peer.id } : { type: 'group', id };

  return (
    <>
      <ActionSheet
        {...sheetProps}
        accessibilityLabel={t('chats.actions.menu')}
        actions={[
          exists && {
            label: t(`conversation.menu.${peer ? 'viewProfile' : 'groupInfo'}`),
            icon: peer ? 'person-outline' : 'people-outline',
            onPress: onOpenDetails,
          },
          {
            label: t('conversation.menu.sharedMedia'),
            icon: 'images-outline',
            onPress: () => router.navigate(`/chat/${id}/media`),
          },
          muteAction,
          peer !== null &&
            exists && {
              label: t(`conversation.menu.${isBlocked ? 'unblock' : 'block'}`),
              icon: 'ban-outline',
              isDestructive: !isBlocked,
              onPress: isBlocked ? unblockUser : blockUser,
            },
          exists && {
            label: t('conversation.menu.report'),
            icon: 'flag-outline',
            isDestructive: true,
            onPress: () => setNextSheet('report'),
          },
        ]}
      />
      <MuteSheet
        conversationId={id}
        isOpen={nextSheet === 'mute'}
        onClose={() => setNextSheet(null)}
      />
      <ReportSheet
        target={nextSheet === 'report' ? reportTarget : null}
        onClose={() => setNextSheet(null)}
      />
    </>
  );
}
