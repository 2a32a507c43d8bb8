import type { UserSummary } from '@/services/users';

const COMBINING_MARKS_PATTERN = /\p{M}/gu;
const MAX_LEADING_LENGTH = 24;

/** Removes case and accents, so that "ines" matches "Inès". */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARKS_PATTERN, '').toLowerCase();
}

function splitQuery(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** True if `text` contains every word of `query`. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitQuery(query).every((word) => foldedText.includes(word));
}

export function matchesUser(
  user: Pick<UserSummary, 'displayName' | 'handle'>,
  query: string,
): boolean {
  return matchesQuery(`${user.displayName} @${user.handle ?? ''}`, query);
}

interface Snippet {
  before: string;
  match: string;
  after: string;
}

/** Splits `text` around the first occurrence of the first word of `query`. */
export function splitAtMatch(text: string, query: string): Snippet {
  const characters = [...text];
  const foldedCharacters = characters.map(foldText);
  // For each code unit of the folded text, the index of the character that produced it.
  const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );
  const [word = ''] = splitQuery(query);
  const foldedIndex = word === '' ? -1 : foldedCharacters.join('').indexOf(word);
  if (foldedIndex === -1) return { before: '', match: '', after: text };

  const start = sourceIndexes[foldedIndex] ?? 0;
  const end = sourceIndexes[foldedIndex + word.length] ?? characters.length;
  return {
    before: characters.slice(0, start).join(''),
    match: characters.slice(start, end).join(''),
    after: characters.slice(end).join(''),
  };
}

/** Splits one line of `text` at the first word of `query`, and shortens what precedes that. */
export function createSnippet(text: string, query: string): Snippet {
  const snippet = splitAtMatch(text.trim().replace(/\s+/g, ' '), query);
  const leadingCharacters = [...snippet.before];
  if (leadingCharacters.length <= MAX_LEADING_LENGTH) return snippet;
  const leadingText = leadingCharacters.slice(-MAX_LEADING_LENGTH).join('');
  return { ...snippet, before: `…${leadingText.replace(/^\S* /, '')}` };
}
