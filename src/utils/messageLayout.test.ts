import { countLargeEmoji, countReactions, splitByDirection } from './messageLayout';

test.each([
  ['🥳', 1],
  ['👨‍👩‍👧‍👦', 1],
  ['❤️ 🇸🇪 ☝🏽', 3],
  ['😀😀😀😀', 0],
  ['ok 👍', 0],
  ['123', 0],
  ['©', 0],
])('%s has %d large emoji', (text, expectedCount) => {
  expect(countLargeEmoji(text)).toBe(expectedCount);
});

test('each paragraph of a bilingual message has its own direction', () => {
  expect(splitByDirection('Hello\nthere\nمرحبا\n\n123')).toEqual([
    { text: 'Hello\nthere', direction: 'ltr' },
    { text: 'مرحبا\n\n123', direction: 'rtl' },
  ]);
});

test('the most frequent reaction comes first', () => {
  const reactions = ['❤️', '👍', '👍'].map((emoji, index) => ({ userId: `${index}`, emoji }));

  expect(countReactions(reactions)).toEqual([
    { emoji: '👍', count: 2 },
    { emoji: '❤️', count: 1 },
  ]);
});
