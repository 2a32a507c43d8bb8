import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createDirectConversation,
  createFriendship,
  createUser,
  sendMessage,
  uploadDemoFile,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

import { deviceStorage } from '@/sync/storage';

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

test('with automatic downloads off, the background offers a download', async () => {
  const [user, other] = await Promise.all([createUser(), createUser()]);
  const media = await uploadDemoFile(other, 'autumn-ridge.jpg');
  await other.api.patch('/account', { backgroundMediaId: media.id });
  await deviceStorage.writeValue('dataSaving', { autoDownload: 'never' });

  await renderApp({ user, path: `/user/${other.id}` });

  expect(await screen.findByRole('button', { name: 'Download photo' })).toBeOnTheScreen();
});

test('Add friend on a profile that only its owner sees explains the refusal', async () => {
  const [user, other] = await Promise.all([createUser(), createUser()]);
  await sendMessage(other, await createDirectConversation(other, user), { body: 'Hello' });
  await other.api.patch('/account/privacy', { profileVis: 'onlyMe' });
  await renderApp({ user, path: `/user/${other.id}` });

  await pressButton(/^Add friend/);

  expect(await screen.findByText("You can't send this person a friend request")).toBeOnTheScreen();
});
