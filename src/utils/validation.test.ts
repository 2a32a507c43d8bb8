import { validateLength } from './validation';

test.each([
  ['family emoji at the limit', '👨‍👩‍👧‍👦'.repeat(10), undefined],
  ['spaces around a text at the limit', ` ${'a'.repeat(10)} `, undefined],
  ['one character over the limit', 'a'.repeat(11), 'Use 10 characters or fewer'],
  ['one character over the byte limit', `a${'\u0301'.repeat(200)}`, 'Use 10 characters or fewer'],
])('validateLength of %s', (_, text, expectedError) => {
  expect(validateLength(text, 10)).toBe(expectedError);
});
