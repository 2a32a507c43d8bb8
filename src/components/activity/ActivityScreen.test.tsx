import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createUser } from '@test/factories';
import { renderApp } from '@test/renderApp';

async function openInboxWithRequest() {
  const [user, other] = await Promise.all([createUser(), createUser({ displayName: 'Maya' })]);
  await other.api.post('/friendships', { addresseeId: user.id });
  await renderApp({ user, path: '/activity' });
  return user;
}

test('a displayed entry becomes read and stays under New', async () => {
  const user = await openInboxWithRequest();

  await waitFor(async () => {
    expect((await user.api.get('/activities/unread-count')).data.unreadCount).toBe(0);
  });

  expect(screen.getByRole('heading', { name: 'New' })).toBeOnTheScreen();
});

test('Accept turns the request into a friendship', async () => {
  await openInboxWithRequest();

  await userEvent.press(await screen.findByRole('button', { name: 'Accept, Maya' }));

  expect(await screen.findByText('Maya and you are now friends')).toBeOnTheScreen();
});

test('Decline removes the request', async () => {
  await openInboxWithRequest();

  await userEvent.press(await screen.findByText('Decline'));

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});
