import { countGraphemes as countSegments, splitGraphemes } from 'unicode-segmenter/grapheme';

const LETTER_PATTERN = /\p{L}/u;
const WORD_PATTERN = /[\p{L}\p{N}]\S*/gu;
// Hebrew through Arabic Extended, their presentation forms, and the supplementary RTL blocks.
const RTL_PATTERN =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** Counts user-perceived characters, as the server's length limits do. */
export function countGraphemes(text: string): number {
  return countSegments(text);
}

/** Returns the initials of the first and the last word. Emoji count only in a name without words. */
export function getInitials(name: string): string {
  const words = name.match(WORD_PATTERN) ?? [name.trim()];
  return words
    .filter((_, index) => index === 0 || index === words.length - 1)
    .map((word) => splitGraphemes(word).next().value ?? '')
    .join('')
    .toUpperCase();
}

/** Returns the direction of the first strong character of `text`, or `ltr` if it has none. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? '';
  return RTL_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}
