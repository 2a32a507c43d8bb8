import { createSnippet, matchesQuery } from './search';

test.each(['ines', 'INÈS', '  moreau  ines ', 'ｉｎｅｓ'])(
  '"%s" matches "Inès Moreau"',
  (query) => {
    expect(matchesQuery('Inès Moreau', query)).toBe(true);
  },
);

test('a query with a word that the text lacks does not match', () => {
  expect(matchesQuery('Inès Moreau', 'ines sato')).toBe(false);
});

test('a snippet keeps the accents of the match', () => {
  expect(createSnippet('Meet at the Café\nlater', 'cafe')).toEqual({
    before: 'Meet at the ',
    match: 'Café',
    after: ' later',
  });
});

test('a snippet of a long text starts shortly before the match', () => {
  const { before } = createSnippet(`${'very '.repeat(50)}far trail`, 'trail');

  expect(before).toBe('…very very very far ');
});
