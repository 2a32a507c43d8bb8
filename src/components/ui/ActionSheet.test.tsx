import '@/locales';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionSheet } from './ActionSheet';

function Menu({ actions, isUnmountedOnClose = false }) {
  const [isOpen, setIsOpen] = useState(true);
  if (!isOpen && isUnmountedOnClose) return null;
  return <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} actions={actions} />;
}

test('runs the action after the sheet has left the screen', async () => {
  const onPress = jest.fn(() => screen.queryByText('Copy'));
  render(<Menu actions={[{ label: 'Copy', onPress }]} />);

  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));

  await waitFor(() => expect(onPress).toHaveReturnedWith(null));
});

test('runs the action when the parent unmounts the sheet on close', async () => {
  const onPress = jest.fn();
  render(<Menu actions={[{ label: 'Copy', onPress }]} isUnmountedOnClose />);

  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));

  await waitFor(() => expect(onPress).toHaveBeenCalledTimes(1));
});

test('ignores a second row pressed while closing', async () => {
  const onCopy = jest.fn();
  const onReply = jest.fn();
  render(
    <Menu
      actions={[
        { label: 'Copy', onPress: onCopy },
        { label: 'Reply', onPress: onReply },
      ]}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));
  fireEvent.press(screen.getByRole('button', { name: 'Reply' }));

  await waitFor(() => expect(onCopy).toHaveBeenCalled());
  expect(onReply).not.toHaveBeenCalled();
});

test.each([
  ['a backdrop press', 'press'],
  ['Android back', 'requestClose'],
])('closes on %s', async (_description, eventName) => {
  render(<Menu actions={[{ label: 'Copy', onPress: jest.fn() }]} />);

  fireEvent(screen.getByRole('button', { name: 'Close' }), eventName);

  await waitFor(() => expect(screen.queryByText('Copy')).toBeNull());
});

test('lists destructive rows last', () => {
  const deleteAction = { label: 'Delete', isDestructive: true, onPress: jest.fn() };

  render(<Menu actions={[deleteAction, { label: 'Copy', onPress: jest.fn() }]} />);

  const labels = screen.getAllByText(/Copy|Delete/).map((element) => element.props.children);
  expect(labels).toEqual(['Copy', 'Delete']);
});

test('skips a false entry', () => {
  render(<Menu actions={[false, { label: 'Copy', onPress: jest.fn() }]} />);

  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});
