import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/services/conversations';
import { getFirstName } from '@/utils/messageText';

import { useTypingUsers } from './usePresence';

/** Returns "typing…" or, in a group, who is typing. It is null while nobody is. */
export function useTypingText({ id, type }: Pick<Conversation, 'id' | 'type'>): string | null {
  const { t } = useTranslation();
  const names = useTypingUsers(id).map(({ displayName }) => getFirstName(displayName));
  const [first, second] = names;
  if (first === undefined) return null;
  if (type === 'direct') return t('chats.typing');
  if (second === undefined) return t('chats.typingInGroup', { name: first });
  if (names.length === 2) return t('chats.twoTyping', { first, second });
  return t('chats.severalTyping', { count: names.length });
}
