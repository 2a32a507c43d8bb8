import '@/locales';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { Field } from './Field';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('hides the counter far below the limit', () => {
  render(<Field label="Bio" value="Hello" characterLimit={160} />);

  expect(screen.queryByText('5/160')).toBeNull();
});

test('counts a family emoji as one character', () => {
  render(<Field label="Bio" value={FAMILY_EMOJI.repeat(160)} characterLimit={160} />);

  expect(screen.getByText('160/160')).toBeOnTheScreen();
});

test('sets no maxLength, which would interrupt IME composition', () => {
  render(<Field label="Bio" value="한글" characterLimit={2} />);

  expect(screen.getByLabelText('Bio')).not.toHaveProp('maxLength');
});

test('replaces the hint with the error', () => {
  render(<Field label="Handle" value="maya" hint="Letters and digits" error="Handle taken" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Handle taken');
  expect(screen.queryByText('Letters and digits')).toBeNull();
});

test('masks a password by default', () => {
  render(<Field label="Password" value="secret" isPassword />);

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

test('reveals a password on request', () => {
  render(<Field label="Password" value="secret" isPassword />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('hides the prefix when the value repeats it', () => {
  render(<Field label="Handle" prefix="@" value="@maya" />);

  expect(screen.queryByText('@')).toBeNull();
});
