import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from './CodeInput';

function renderCodeInput(value, error) {
  const handlers = { onChangeText: jest.fn(), onComplete: jest.fn() };
  render(<CodeInput accessibilityLabel="Code" value={value} error={error} {...handlers} />);
  return handlers;
}

test.each(['482913', ' 482 913\n', '482-913', 'Your code is 482913.'])(
  'completes with the digits of %j',
  (text) => {
    const { onComplete } = renderCodeInput('');

    fireEvent.changeText(screen.getByLabelText('Code'), text);

    expect(onComplete.mock.calls).toEqual([['482913']]);
  },
);

test('reports a partial code without completing', () => {
  const { onChangeText, onComplete } = renderCodeInput('4829');

  fireEvent.changeText(screen.getByLabelText('Code'), '48291');

  expect(onChangeText).toHaveBeenCalledWith('48291');
  expect(onComplete).not.toHaveBeenCalled();
});

test('does not complete again on a seventh digit', () => {
  const { onComplete } = renderCodeInput('482913');

  fireEvent.changeText(screen.getByLabelText('Code'), '4829137');

  expect(onComplete).not.toHaveBeenCalled();
});

test('a code that is pasted after a refused one replaces it', () => {
  const { onComplete } = renderCodeInput('482913', 'Wrong code');

  fireEvent.changeText(screen.getByLabelText('Code'), '482913555666');

  expect(onComplete.mock.calls).toEqual([['555666']]);
});
