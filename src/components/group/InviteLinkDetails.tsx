import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { Text } from '@/components/ui/Text';
import type { Group } from '@/services/groups';
import { copyToClipboard } from '@/store/clipboard';
import { showToast } from '@/store/toast';
import { getConversationTitle } from '@/utils/messageText';

import { GROUP_AVATAR_SIZE, GroupHeading } from './GroupHeading';

interface InviteLinkDetailsProps {
  group: Group;
  url: string;
  isPending: boolean;
  onReset: () => void;
  onRevoke: () => void;
}

export function InviteLinkDetails({
  group,
  url,
  isPending,
  onReset,
  onRevoke,
}: InviteLinkDetailsProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'reset' | 'revoke'>();
  const closeSheet = () => setOpenSheet(undefined);
  const name = getConversationTitle(group);

  function shareLink() {
    Share.share({ message: t('groups.invite.shareMessage', { name, url }) }).catch(() =>
      showToast(t('groups.invite.shareFailed')),
    );
  }

  return (
    <PageScrollView>
      <GroupHeading
        avatar={<ConversationAvatar conversation={group} size={GROUP_AVATAR_SIZE} />}
        name={name}
        subtitle={t('groups.memberCount', { count: group.memberCount })}
      />
      <SettingsSection footer={t('groups.invite.explanation')}>
        <View className="gap-2 p-4">
          <Text selectable variant="subhead" className="mb-2 rounded-xl bg-input p-3 text-center">
            {url}
          </Text>
          <Button
            label={t('groups.invite.share')}
            icon="share-outline"
            isDisabled={isPending}
            onPress={shareLink}
          />
          <Button
            label={t('groups.invite.copy')}
            icon="copy-outline"
            variant="tinted"
            isDisabled={isPending}
            onPress={() => void copyToClipboard(url, t('groups.invite.copied'))}
          />
        </View>
      </SettingsSection>
      <SettingsSection>
        <SettingsRow
          variant="action"
          icon="refresh"
          label={t('groups.invite.reset')}
          isDisabled={isPending}
          onPress={() => setOpenSheet('reset')}
        />
        <SettingsRow
          variant="danger"
          icon="close-circle-outline"
          label={t('groups.invite.revoke')}
          isDisabled={isPending}
          onPress={() => setOpenSheet('revoke')}
        />
      </SettingsSection>
      <ConfirmSheet
        isOpen={openSheet === 'reset'}
        onClose={closeSheet}
        onConfirm={onReset}
        title={t('groups.invite.resetTitle')}
        message={t('groups.invite.resetMessage')}
        confirmLabel={t('groups.invite.resetConfirm')}
      />
      <ConfirmSheet
        isOpen={openSheet === 'revoke'}
        onClose={closeSheet}
        onConfirm={onRevoke}
        title={t('groups.invite.revokeTitle')}
        message={t('groups.invite.revokeMessage')}
        confirmLabel={t('groups.invite.revokeConfirm')}
        isDestructive
      />
    </PageScrollView>
  );
}
