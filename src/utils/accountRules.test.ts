import {
  validateDisplayName,
  validateEmail,
  validateHandle,
  validateNewPassword,
} from './accountRules';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each([
  [' @Maya_L ', undefined],
  ['@', 'Choose a handle'],
  ['ab', 'Use at least 3 characters'],
  ['a'.repeat(21), 'Use at most 20 characters'],
  ['maya l', 'Use only a–z, 0–9 and _'],
  ['inès', 'Use only a–z, 0–9 and _'],
])('the handle %j gives %j', (handle, expectedError) => {
  expect(validateHandle(handle)).toBe(expectedError);
});

test.each([
  [' Maya+club@Example.co.uk ', undefined],
  ['maya@bücher.de', undefined],
  ['  ', 'Enter your email'],
  ['maya@example', 'Enter an email like name@example.com'],
])('the email %j gives %j', (email, expectedError) => {
  expect(validateEmail(email)).toBe(expectedError);
});

test('spaces count towards the length of a password', () => {
  expect(validateNewPassword(' 123456 ')).toBeUndefined();
});

test('a display name counts user-perceived characters', () => {
  expect(validateDisplayName(FAMILY_EMOJI.repeat(50))).toBeUndefined();
  expect(validateDisplayName(FAMILY_EMOJI.repeat(51))).toBe('Use at most 50 characters');
});
