import { countGraphemes, getInitials, getTextDirection } from './text';

test.each([
  ['', 0],
  ['👨‍👩‍👧‍👦', 1],
  ['e\u0301', 1],
  ['🇸🇪🇯🇵', 2],
  ['한글', 2],
])('countGraphemes(%j) is %i', (text, expectedCount) => {
  expect(countGraphemes(text)).toBe(expectedCount);
});

test.each([
  ['Dara Okafor', 'DO'],
  ['  inès  de la tour ', 'IT'],
  ['Nana', 'N'],
  ['Sunday Bakers 🥖', 'SB'],
  ['Maya (work)', 'MW'],
  ['👨‍👩‍👧‍👦', '👨‍👩‍👧‍👦'],
  ['', ''],
])('getInitials(%j) is %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  ['مرحبا Maya', 'rtl'],
  ['12. 🎉 שלום', 'rtl'],
  ['Maya مرحبا', 'ltr'],
  ['123', 'ltr'],
])('getTextDirection(%j) is %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
