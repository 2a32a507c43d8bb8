import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { Button } from '@/components/ui/Button';
import { LinkedText } from '@/components/ui/LinkedText';
import { Sheet } from '@/components/ui/Sheet';
import { useMarkRulesSeen } from '@/hooks/groups/useMarkRulesSeen';
import type { ConversationProfile } from '@/services/conversations';
import { getConversationTitle } from '@/utils/messageText';

import { GroupHeading } from './GroupHeading';

const AVATAR_SIZE = 64;

/** Shows a group's rules once, on all of the member's devices together. */
export function RulesSheet({ conversation }: { conversation: ConversationProfile }) {
  const { t } = useTranslation();
  const { id, rules, hasSeenRules } = conversation;
  const markRulesSeen = useMarkRulesSeen(id);
  const [isDismissed, setIsDismissed] = useState(false);
  const isFocused = useIsFocused();

  function dismissRules() {
    setIsDismissed(true);
    markRulesSeen();
  }

  return (
    <Sheet
      isOpen={isFocused && rules !== null && !hasSeenRules && !isDismissed}
      onClose={dismissRules}
      accessibilityLabel={t('groups.rules.title')}
    >
      <GroupHeading
        avatar={<ConversationAvatar conversation={conversation} size={AVATAR_SIZE} />}
        name={t('groups.rules.title')}
        subtitle={t('groups.rules.introduction', { name: getConversationTitle(conversation) })}
      />
      <View className="gap-4 px-6">
        <LinkedText text={rules ?? ''} variant="subhead" className="rounded-2xl bg-input p-4" />
        <Button label={t('groups.rules.confirm')} onPress={dismissRules} />
      </View>
    </Sheet>
  );
}
