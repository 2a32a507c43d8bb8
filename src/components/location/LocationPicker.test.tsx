import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { createDirectConversation, createUser } from '@test/factories';
import { renderApp } from '@test/renderApp';

const CURRENT_POSITION = { coords: { latitude: 59.32932, longitude: 18.06858 } };

async function openPicker() {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  await renderApp({ user, path: `/chat/${await createDirectConversation(user, peer)}` });
  await userEvent.press(await screen.findByRole('button', { name: 'Attach' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Location' }));
  const map = await screen.findByLabelText('Map');
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
}

test('the current position is sent without moving the map', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(CURRENT_POSITION as never);
  await openPicker();
  await screen.findByText('Your current position');

  await userEvent.press(screen.getByRole('button', { name: 'Send this location' }));

  expect(await screen.findByLabelText('Map pin at 59.32932° N, 18.06858° E')).toBeOnTheScreen();
});

test('a late position does not move a pin that the user has placed', async () => {
  let resolvePosition = (_position: never) => {};
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
  await openPicker();
  const coordinate = { latitude: 10, longitude: -20 };
  fireEvent.press(await screen.findByTestId('native-map'), { nativeEvent: { coordinate } });

  await act(async () => resolvePosition(CURRENT_POSITION as never));

  await screen.findByRole('button', { name: 'Go to my position', busy: false });
  expect(screen.getByText('10.00000° N, 20.00000° W')).toBeOnTheScreen();
});

test('a failed position lookup asks for a manual pin', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('No GPS signal'));

  await openPicker();

  expect(await screen.findByText(/We couldn't find your position/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send this location' })).toBeDisabled();
});
