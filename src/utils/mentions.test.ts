import { findMentionedUserIds, findMentionQuery, insertMention, suggestMentions } from './mentions';

const maya = { id: 'maya', handle: 'maya', displayName: 'Maya Lindqvist' };
const mayaL = { id: 'mayaL', handle: 'maya_l', displayName: 'Inès Moreau' };
const hidden = { id: 'hidden', handle: null, displayName: 'Kenji (work)' };
const users = [maya, mayaL, hidden];

test.each([
  ['Hi @maya!', ['maya']],
  ['@Maya_L and @maya_l', ['mayaL']],
  ['Ask @Kenji (work)', ['hidden']],
  ['Write to info@maya.example', []],
  ['@mayan ruins', []],
])('%s mentions %j', (text, expectedIds) => {
  expect(findMentionedUserIds(text, users)).toEqual(expectedIds);
});

test.each([
  ['Hi @', 4, ''],
  ['Hi @ma there', 6, 'ma'],
  ['Hi @maya ', 9, null],
  ['info@ma', 7, null],
])('the query of %j at index %d is %j', (text, cursorIndex, expectedQuery) => {
  expect(findMentionQuery(text, cursorIndex)).toBe(expectedQuery);
});

test('suggestions ignore case and accents', () => {
  expect(suggestMentions('INES', users)).toEqual([mayaL]);
});

test('a mention inserted in the middle keeps the text after it', () => {
  expect(insertMention('Hi @ma there', 6, mayaL)).toBe('Hi @maya_l there');
});
