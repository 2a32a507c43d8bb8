import { router } from 'expo-router';

import { Text } from '@/components/ui/Text';
import { useUsers } from '@/hooks/conversation/useMembers';
import { useAccountScope } from '@/hooks/useAccountScope';
import { splitMentions } from '@/utils/mentions';
import { splitAtMatch } from '@/utils/search';

import type { MessageContentProps } from './types';

interface DecoratedTextProps extends MessageContentProps {
  text: string;
  searchText: string | null;
}

/** Part of a message's text, with its mentions and, in a search result, the word that matched. */
export function DecoratedText({
  text,
  searchText,
  message,
  isOwn,
  onLongPress,
}: DecoratedTextProps) {
  const { userId: ownUserId } = useAccountScope();
  const mentionedUsers = useUsers(message.mentionedUserIds);

  return splitMentions(text, mentionedUsers).map(({ text: segmentText, userId }, index) => {
    if (!userId) {
      if (!searchText) return segmentText;
      return <TextWithMatch key={index} text={segmentText} searchText={searchText} />;
    }
    return (
      <Text
        key={index}
        role="link"
        weight="semibold"
        tone={isOwn ? 'onFill' : 'accent'}
        className={userId === ownUserId && !isOwn ? 'bg-accent-tint' : undefined}
        onPress={() => router.navigate(`/user/${userId}`)}
        onLongPress={onLongPress}
      >
        {segmentText}
      </Text>
    );
  });
}

function TextWithMatch({ text, searchText }: { text: string; searchText: string }) {
  const { before, match, after } = splitAtMatch(text, searchText);
  return (
    <>
      {before}
      <Text tone="warning" className="bg-warning-tint">
        {match}
      </Text>
      {after}
    </>
  );
}
