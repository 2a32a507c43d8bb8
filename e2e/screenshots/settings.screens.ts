import {
  captureScreen,
  createDirectConversation,
  goOffline,
  stallRequests,
  test,
} from '../fixtures';
import { getButton, getField, submitSignIn } from '../harness/authActions';

test('settings', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/settings' });
  await page
    .getByRole('button', { name: /@example/ })
    .last()
    .waitFor();
  await captureScreen(page, 'settings', { allSizes: true });

  await page.getByText(/^Kinloop \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await getButton(page, 'Sign out').click();
  await page.getByText('Sign out of Kinloop?').waitFor();
  await captureScreen(page, 'settings-sign-out');
});

test('sign-out with an unsent message', async ({ createUser, openApp }) => {
  const user = await createUser();
  const conversationId = await createDirectConversation(user, await createUser());
  const page = await openApp(user, { path: `/chat/${conversationId}` });
  await page.getByRole('textbox', { name: 'Message' }).fill('Leaving at 6:30');
  await goOffline(page);
  await getButton(page, 'Send').click();
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('outbox')));
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await page.getByText("1 message hasn't been sent yet").waitFor();
  await captureScreen(page, 'settings-sign-out-unsent');
});

test('appearance', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/settings/appearance' });
  await page.getByRole('radio', { name: 'System' }).waitFor();
  await captureScreen(page, 'settings-appearance');

  // Both pictures of a forced scheme have that scheme, whatever the system's is.
  for (const scheme of ['Dark', 'Light']) {
    await page.getByRole('radio', { name: scheme }).click();
    await captureScreen(page, `settings-appearance-forced-${scheme.toLowerCase()}`);
  }
});

test('change password', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/settings/password' });
  await getField(page, 'Current password').fill('not the password');
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save password').click();
  await page.getByText('Wrong password').waitFor();
  await captureScreen(page, 'settings-password');
});

test('devices', async ({ createUser, openApp, database }) => {
  const user = await createUser();
  await database.query(
    "UPDATE device_sessions SET device_name = 'iPhone 16 · iOS' WHERE user_id = $1",
    [user.id],
  );
  const page = await openApp(user, { path: '/settings/devices' });
  await page.getByText("You aren't signed in anywhere else").waitFor();
  await captureScreen(page, 'settings-devices-empty');

  for (const deviceName of ['Pixel 9 · Android', 'iPad Pro 12.9-inch (6th generation) · iPadOS']) {
    await user.api.post('/auth/login', { email: user.email, password: user.password, deviceName });
  }
  await page.reload();
  await getButton(page, 'Sign out Pixel 9 · Android').waitFor();
  await captureScreen(page, 'settings-devices', { allSizes: true });

  await getButton(page, 'Sign out Pixel 9 · Android').click();
  await page.getByText('Sign out Pixel 9 · Android?').waitFor();
  await captureScreen(page, 'settings-devices-sign-out');
});

test('devices while loading', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', {
    path: '/settings/devices',
    beforeLoad: (newPage) => stallRequests(newPage, '**/account/devices?*'),
  });
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScreen(page, 'settings-devices-loading');
});

test('devices without a network', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/settings' });
  await getButton(page, 'Devices').waitFor();
  await goOffline(page);
  await getButton(page, 'Devices').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'settings-devices-offline');
});

test('export', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/settings/export' });
  await getButton(page, 'Export').waitFor();
  await captureScreen(page, 'settings-export', { allSizes: true });

  await goOffline(page);
  await getButton(page, 'Export').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'settings-export-offline');
});

test('deletion and restoration', async ({ createUser, openApp, readEmailCode }) => {
  const user = await createUser({ handle: 'robin' });
  const page = await openApp(user, { path: '/settings/delete-account' });
  await getField(page, 'Password').waitFor();
  await captureScreen(page, 'settings-delete', { allSizes: true });

  await getButton(page, 'Email me a code instead').click();
  await getField(page, 'One-time code').fill(await readEmailCode(user.email));
  await captureScreen(page, 'settings-delete-code');

  await getButton(page, 'Delete my account').click();
  await page.getByText('Your account will be erased on').waitFor();
  await captureScreen(page, 'auth-deletion-scheduled');

  await getButton(page, 'Sign in').click();
  await submitSignIn(page, user.email, user.password);
  await page.getByText('Your account is restored').waitFor();
  await captureScreen(page, 'auth-restored', { allSizes: true });
});
