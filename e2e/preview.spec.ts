import { expect, goOffline, goOnline, test } from './fixtures';

test('the app opens on the Welcome screen without a session', async ({ openApp }) => {
  const page = await openApp();

  await expect(page.getByText('Kinloop').first()).toBeVisible();
});

test('the app opens on the Chats tab with a stored session', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());

  await expect(page.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
});

test('the socket connects when the network returns after an offline start', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser());
  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Waiting for network')).toBeVisible();

  const socketPromise = page.waitForEvent('websocket', (socket) =>
    socket.url().includes('/socket.io/'),
  );
  await goOnline(page);

  await (await socketPromise).waitForEvent('framereceived');
  await expect(page.getByText('Waiting for network')).toBeHidden();
});
