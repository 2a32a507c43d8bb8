import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFriendship, createUser } from '@test/factories';
import { renderApp } from '@test/renderApp';

test('a double tap on a person opens one profile', async () => {
  const [user, friend] = await Promise.all([createUser(), createUser({ displayName: 'Maya' })]);
  await createFriendship(user, friend);
  await renderApp({ user, path: '/friends' });
  const row = await screen.findByText('Maya');

  fireEvent.press(row);
  fireEvent.press(row);
  await screen.findByRole('button', { name: 'Block' });
  act(() => router.back());

  expect(screen.queryByRole('button', { name: 'Block' })).toBeNull();
});

test('a link with a malformed id shows the profile as unavailable', async () => {
  await renderApp({ user: await createUser(), path: '/user/not-an-id' });

  expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
});

test('a link whose id is the path of another route shows the profile as unavailable', async () => {
  await renderApp({ user: await createUser(), path: '/user/..%2Faccount' });

  expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
});
