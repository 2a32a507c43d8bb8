import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RelationButton } from '@/components/friends/RelationButton';
import { ReportSheet } from '@/components/report/ReportSheet';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { useBlockActions } from '@/hooks/friends/useBlockActions';
import type { ConversationProfile } from '@/services/conversations';
import { getFirstName } from '@/utils/messageText';

/** Offers Add friend, Block and Report above a direct chat with someone who is not a friend. */
export function NonFriendBar({ conversation }: { conversation: ConversationProfile }) {
  const { t } = useTranslation();
  const { peer, relation, sendRestriction } = conversation;
  const { blockUser, isPending } = useBlockActions(peer?.id ?? '');
  const [isReporting, setIsReporting] = useState(false);

  if (!peer || !relation || relation.state === 'friends' || sendRestriction) return null;
  const textKey = relation.state === 'requestReceived' ? 'wantsToBeFriends' : 'notFriends';

  return (
    <View>
      <View className="gap-2 px-4 py-2.5">
        <Text variant="footnote" tone="secondary" className="text-center">
          {t(`conversation.${textKey}`, { name: getFirstName(peer.displayName) })}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-x-1">
          <RelationButton user={peer} relation={relation} size="medium" className="grow" />
          <Button
            label={t('conversation.menu.block')}
            variant="textDanger"
            size="medium"
            isLoading={isPending}
            onPress={blockUser}
            className="grow"
          />
          <Button
            label={t('conversation.menu.report')}
            variant="textDanger"
            size="medium"
            onPress={() => setIsReporting(true)}
            className="grow"
          />
        </View>
      </View>
      <Divider />
      <ReportSheet
        target={isReporting ? { type: 'user', id: peer.id } : null}
        onClose={() => setIsReporting(false)}
      />
    </View>
  );
}
