import { router } from 'expo-router';

import { act, screen, userEvent } from '@testing-library/react-native';

import { createFriendship, createUser } from '@test/factories';
import { renderApp, UNREACHABLE_API_URL } from '@test/renderApp';

test('Add becomes Pending after a request is sent', async () => {
  const [user, other] = await Promise.all([createUser(), createUser({ displayName: 'Maya' })]);
  await renderApp({ user, path: '/friends?tab=find' });
  await userEvent.paste(await screen.findByPlaceholderText('Search by handle'), other.handle);

  await userEvent.press(await screen.findByRole('button', { name: 'Add, Maya' }));

  expect(await screen.findByRole('button', { name: 'Pending, Maya' })).toBeOnTheScreen();
});

test('a request arrives while the inbox is open', async () => {
  const [user, other] = await Promise.all([createUser(), createUser({ displayName: 'Maya' })]);
  await renderApp({ user, path: '/friends?tab=requests' });
  await screen.findByText('No requests');

  await other.api.post('/friendships', { addresseeId: user.id });

  expect(await screen.findByRole('button', { name: 'Accept, Maya' })).toBeOnTheScreen();
});

test('Accept confirms the new friendship', async () => {
  const [user, other] = await Promise.all([createUser(), createUser({ displayName: 'Maya' })]);
  await other.api.post('/friendships', { addresseeId: user.id });
  await renderApp({ user, path: '/friends?tab=requests' });

  await userEvent.press(await screen.findByRole('button', { name: 'Accept, Maya' }));

  expect(await screen.findByText('You and Maya are now friends')).toBeOnTheScreen();
});

test('unfriending removes the row', async () => {
  const [user, other] = await Promise.all([createUser(), createUser({ displayName: 'Maya' })]);
  await createFriendship(user, other);
  await renderApp({ user, path: '/friends' });

  await userEvent.press(await screen.findByRole('button', { name: 'Unfriend Maya' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Unfriend' }));

  expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
});

test('a search hides the friends that do not match', async () => {
  const user = await createUser();
  await createFriendship(user, await createUser({ displayName: 'Maya' }));
  await createFriendship(user, await createUser({ displayName: 'Dara' }));
  await renderApp({ user, path: '/friends' });

  await userEvent.paste(await screen.findByPlaceholderText('Search your friends'), 'may');

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
  expect(screen.queryByText('Dara')).not.toBeOnTheScreen();
});

test('a first load without a network offers Retry', async () => {
  const user = await createUser();

  await renderApp({ user, path: '/friends', apiUrl: UNREACHABLE_API_URL });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a link to the requests selects their tab while the screen is open', async () => {
  await renderApp({ user: await createUser(), path: '/friends' });
  await screen.findByText('No friends yet');

  act(() => router.navigate('/friends?tab=requests'));

  expect(await screen.findByText('No requests')).toBeOnTheScreen();
});
