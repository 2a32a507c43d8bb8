import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { openAccountScope } from '@/store/accountScope';
import { createTestAdapters } from '@test/adapters';
import { FakeFiles } from '@test/fakeFiles';
import { createDirectConversation, createUser } from '@test/factories';
import { renderApp, UNREACHABLE_API_URL } from '@test/renderApp';

async function storeUnsentMessage(user) {
  const conversationId = await createDirectConversation(user, await createUser());
  const scope = await openAccountScope({
    userId: user.id,
    apiUrl: UNREACHABLE_API_URL,
    adapters: createTestAdapters(),
    credentials: { getAccessToken: () => user.token, onUnauthorized: jest.fn() },
  });
  await scope.chats.outbox.enqueueMessage(conversationId, { kind: 'text', body: 'Unsent' });
  await scope.close('unmount');
}

test('Sign out warns about an unsent message', async () => {
  const user = await createUser();
  await storeUnsentMessage(user);
  await renderApp({ user, path: '/settings', apiUrl: UNREACHABLE_API_URL });

  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText(/1 message hasn't been sent yet/)).toBeOnTheScreen();
});

test('the export is shared and then removed from the device', async () => {
  const files = new FakeFiles();
  await renderApp({ user: await createUser(), path: '/settings/export', adapters: { files } });

  await userEvent.press(await screen.findByRole('button', { name: 'Export' }));

  await waitFor(() => expect(files.sharedFiles).toMatchObject([{ mime: 'application/zip' }]));
  await waitFor(() => expect(files.listUris()).toEqual([]));
});

test('a wrong current password is shown at its field', async () => {
  await renderApp({ user: await createUser(), path: '/settings/password' });
  await userEvent.paste(await screen.findByLabelText('Current password'), 'not the password');
  await userEvent.paste(screen.getByLabelText('New password'), 'a new password');

  await userEvent.press(screen.getByRole('button', { name: 'Save password' }));

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
});

test('all other devices can be signed out', async () => {
  const user = await createUser();
  const { email, password } = user;
  await user.api.post('/auth/login', { email, password, deviceName: 'Pixel 9' });
  await renderApp({ user, path: '/settings/devices' });

  await userEvent.press(await screen.findByRole('button', { name: 'Sign out all other devices' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText("You aren't signed in anywhere else.")).toBeOnTheScreen();
});
