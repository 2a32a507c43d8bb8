import { isEmojiPresentation, isExtendedPictographic } from 'unicode-segmenter/emoji';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Message } from '@/services/messages';

import { getTextDirection } from './text';

const MAX_LARGE_EMOJI_COUNT = 3;
// UTF-16 code units. Three of the longest emoji sequences fit.
const MAX_LARGE_EMOJI_TEXT_LENGTH = 64;
const EMOJI_SELECTOR = '\uFE0F';
const LETTER_PATTERN = /\p{L}/u;

interface TextBlock {
  text: string;
  direction: 'ltr' | 'rtl';
}

function isEmoji(grapheme: string): boolean {
  const codePoint = grapheme.codePointAt(0) ?? 0;
  if (isEmojiPresentation(codePoint) || grapheme.includes(EMOJI_SELECTOR)) return true;
  // Alone, a pictograph such as "©" is text. With a skin tone or a joiner it is an emoji.
  return isExtendedPictographic(codePoint) && [...grapheme].length > 1;
}

/** Returns the number of emoji if `text` is one to three of them and nothing else, or else 0. */
export function countLargeEmoji(text: string): number {
  if (text.length > MAX_LARGE_EMOJI_TEXT_LENGTH) return 0;
  let count = 0;
  for (const grapheme of splitGraphemes(text.replaceAll(' ', ''))) {
    count += 1;
    if (count > MAX_LARGE_EMOJI_COUNT || !isEmoji(grapheme)) return 0;
  }
  return count;
}

/** True if the content is drawn directly on the page: a sticker, or large emoji. */
export function isFrameless(message: Message): boolean {
  if (message.deletedForAll || message.replyToId || message.storyId) return false;
  if (message.kind === 'sticker') return true;
  return message.kind === 'text' && !message.isForwarded && countLargeEmoji(message.body ?? '') > 0;
}

/** Splits `text` where its paragraphs change direction. A line without letters changes nothing. */
export function splitByDirection(text: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const line of text.split('\n')) {
    const block = blocks.at(-1);
    const direction = getTextDirection(line);
    if (block && (block.direction === direction || !LETTER_PATTERN.test(line))) {
      block.text += `\n${line}`;
    } else {
      blocks.push({ text: line, direction });
    }
  }
  return blocks;
}

/** Returns each emoji with the number of users who chose it, the most frequent first. */
export function countReactions(
  reactions: Message['reactions'],
): { emoji: string; count: number }[] {
  const counts = new Map<string, number>();
  reactions.forEach(({ emoji }) => counts.set(emoji, (counts.get(emoji) ?? 0) + 1));
  return [...counts]
    .map(([emoji, count]) => ({ emoji, count }))
    .sort((first, second) => second.count - first.count);
}
