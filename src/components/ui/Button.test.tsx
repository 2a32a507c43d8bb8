import '@/locales';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test('calls onPress without the press event', () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test.each(['isLoading', 'isDisabled'])('ignores a press when %s is set', (propName) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('keeps its name and reports the busy state while loading', () => {
  render(<Button label="Save" onPress={jest.fn()} isLoading />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
