import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/user/UserAvatar';
import type { UserSummary } from '@/services/users';
import { findMentionQuery, insertMention, suggestMentions } from '@/utils/mentions';

interface MentionSuggestionsProps {
  text: string;
  cursorIndex: number;
  users: UserSummary[];
  onChangeText: (text: string) => void;
}

/** Lists the members who match the "@" being typed. A tap completes the mention. */
export function MentionSuggestions({
  text,
  cursorIndex,
  users,
  onChangeText,
}: MentionSuggestionsProps) {
  const { t } = useTranslation();
  const query = findMentionQuery(text, cursorIndex);
  const suggestions = query === null ? [] : suggestMentions(query, users);
  if (suggestions.length === 0) return null;

  return (
    <View>
      <ScrollView keyboardShouldPersistTaps="always" className="max-h-[154px]">
        {suggestions.map((user) => (
          <Pressable
            key={user.id}
            role="button"
            aria-label={t('conversation.composer.mention', { name: user.displayName })}
            onPress={() => onChangeText(insertMention(text, cursorIndex, user))}
            className="min-h-11 flex-row items-center gap-3 px-4 active:bg-pressed"
          >
            <UserAvatar user={user} size={28} />
            <Text variant="subhead" weight="medium" numberOfLines={1} className="flex-1">
              {user.displayName}
              {user.handle && <Text weight="regular" tone="secondary">{`  @${user.handle}`}</Text>}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
      <Divider />
    </View>
  );
}
