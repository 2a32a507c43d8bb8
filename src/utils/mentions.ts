import type { UserSummary } from '@/services/users';

import { foldText } from './search';

const MAX_SUGGESTION_COUNT = 20;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}_]/u;
const MENTION_QUERY_PATTERN = /(?:^|[\s(])@([^\s@]*)$/;

interface MentionSegment {
  text: string;
  /** Set when the segment is a mention. */
  userId?: string;
}

/** A user whose handle is hidden is mentioned by display name. */
function getMentionText({ handle, displayName }: UserSummary): string {
  return `@${handle ?? displayName}`;
}

function isMentionAt(text: string, index: number, mentionText: string): boolean {
  const endIndex = index + mentionText.length;
  return (
    text.slice(index, endIndex).toLowerCase() === mentionText.toLowerCase() &&
    !WORD_CHARACTER_PATTERN.test(text.charAt(index - 1)) &&
    !WORD_CHARACTER_PATTERN.test(text.charAt(endIndex))
  );
}

/** Splits `text` into plain segments and mentions of `users`. The longest mention wins. */
export function splitMentions(text: string, users: UserSummary[]): MentionSegment[] {
  const mentions = users
    .map((user) => ({ userId: user.id, mentionText: getMentionText(user) }))
    .sort((first, second) => second.mentionText.length - first.mentionText.length);
  const segments: MentionSegment[] = [];
  let offset = 0;
  for (const { index } of text.matchAll(/@/g)) {
    const mention = mentions.find(({ mentionText }) => isMentionAt(text, index, mentionText));
    if (!mention || index < offset) continue;
    const endIndex = index + mention.mentionText.length;
    segments.push(
      { text: text.slice(offset, index) },
      { text: text.slice(index, endIndex), userId: mention.userId },
    );
    offset = endIndex;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}

export function findMentionedUserIds(text: string, users: UserSummary[]): string[] {
  return [...new Set(splitMentions(text, users).flatMap(({ userId }) => userId ?? []))];
}

/** Returns the characters between an "@" and the cursor, or null if no mention is being typed. */
export function findMentionQuery(text: string, cursorIndex: number): string | null {
  return MENTION_QUERY_PATTERN.exec(text.slice(0, cursorIndex))?.[1] ?? null;
}

/** Returns the users whose handle, or a word of whose name, starts with `query`. */
export function suggestMentions(query: string, users: UserSummary[]): UserSummary[] {
  const prefix = foldText(query);
  return users
    .filter(({ handle, displayName }) =>
      [handle ?? '', ...foldText(displayName).split(/\s+/)].some((word) => word.startsWith(prefix)),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Replaces the mention being typed at `cursorIndex` with a mention of `user`. */
export function insertMention(text: string, cursorIndex: number, user: UserSummary): string {
  const startIndex = text.lastIndexOf('@', cursorIndex - 1);
  const followingText = text.slice(cursorIndex).replace(/^ /, '');
  return `${text.slice(0, startIndex)}${getMentionText(user)} ${followingText}`;
}
