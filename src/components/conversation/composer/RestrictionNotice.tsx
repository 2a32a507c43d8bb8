import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useBlockActions } from '@/hooks/friends/useBlockActions';
import type { ConversationProfile } from '@/services/conversations';
import { getConversationTitle, getFirstName } from '@/utils/messageText';

const RESTRICTION_TEXT_KEYS = {
  notMember: 'errors.not_member',
  adminsOnly: 'errors.admins_only',
  userUnavailable: 'errors.cannot_message_user',
  blockedByYou: 'conversation.restrictions.blockedByYou',
} as const;

/** Replaces the composer with the reason that the user cannot send, if there is one. */
export function RestrictionNotice({ conversation }: { conversation: ConversationProfile }) {
  const { t } = useTranslation();
  const { peer, sendRestriction } = conversation;
  const { unblockUser, isPending } = useBlockActions(peer?.id ?? '');
  if (sendRestriction === null) return null;

  const name = getFirstName(getConversationTitle(conversation));
  const text = peer?.isDeleted
    ? t('conversation.restrictions.deletedUser')
    : t(RESTRICTION_TEXT_KEYS[sendRestriction], { name });

  return (
    <View className="min-h-14 flex-row flex-wrap content-center items-center justify-center gap-x-3 px-4 py-1.5">
      <Text role="status" variant="subhead" tone="secondary" className="shrink text-center">
        {text}
      </Text>
      {sendRestriction === 'blockedByYou' && !peer?.isDeleted && (
        <Button
          label={t('conversation.menu.unblock')}
          variant="tinted"
          size="pill"
          isLoading={isPending}
          onPress={unblockUser}
        />
      )}
    </View>
  );
}
