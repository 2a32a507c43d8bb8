import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import {
  buildCredentials,
  createDirectConversation,
  createFriendship,
  expect,
  goOffline,
  goOnline,
  sendMessage,
  test,
  type TestUser,
} from './fixtures';
import {
  confirmSignOut,
  getButton,
  getField,
  submitEmail,
  submitSignIn,
} from './harness/authActions';
import { uploadDemoFile } from './harness/media';

const DARK_PAGE_COLOR = 'rgb(11, 11, 13)';

async function isSignedIn(user: TestUser): Promise<boolean> {
  return (await user.api.get('/account', { validateStatus: null })).status === 200;
}

async function signInFromWelcome(page: Page, user: TestUser): Promise<void> {
  await getButton(page, 'Create account').waitFor();
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, user.email, user.password);
}

test('Acceptance check 12: a sign-in on day 10 restores the account and its content', async ({
  createUser,
  openApp,
  database,
}) => {
  const [maya, dara] = [await createUser(), await createUser({ displayName: 'Dara' })];
  await createFriendship(maya, dara);
  await maya.api.post('/posts', { text: 'Last light on the way down' });
  await sendMessage(maya, await createDirectConversation(maya, dara), { body: 'See you Sunday' });
  const page = await openApp(maya, { path: '/settings' });
  await getButton(page, 'Delete account').click();
  await getField(page, 'Password').fill(maya.password);
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('Your account will be erased on')).toBeVisible();
  expect((await dara.api.get('/feed')).data.items).toEqual([]);
  await database.query(
    "UPDATE users SET deleted_at = deleted_at - interval '10 days' WHERE id = $1",
    [maya.id],
  );

  await signInFromWelcome(page, maya);

  await expect(page.getByText('Your account is restored')).toBeVisible();
  await expect(page.getByText('See you Sunday')).toBeVisible();
  const { rows } = await database.query('SELECT status FROM users WHERE id = $1', [maya.id]);
  expect(rows).toEqual([{ status: 'active' }]);
  expect((await dara.api.get('/feed')).data.items).toMatchObject([
    { text: 'Last light on the way down' },
  ]);
});

test('a code confirms the deletion, which erases the local data', async ({
  createUser,
  openApp,
  readEmailCode,
}) => {
  const user = await createUser();
  const page = await openApp(user, { path: '/settings/delete-account' });
  await getButton(page, 'Email me a code instead').click();

  await getField(page, 'One-time code').fill(await readEmailCode(user.email));
  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('Your account will be erased on')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
});

test('the prompt on Chats corrects and confirms the email', async ({
  createUser,
  openApp,
  readEmailCode,
}) => {
  const user = await createUser();
  const { email } = buildCredentials();
  const page = await openApp(user);
  await page.getByRole('button', { name: /Confirm your email/ }).click();
  await submitEmail(page, email);

  await getField(page, 'One-time code').fill(await readEmailCode(email));

  await expect(getButton(page, 'Find friends')).toBeVisible();
  await expect(page.getByText('Confirm your email')).toHaveCount(0);
  expect((await user.api.get('/account')).data).toMatchObject({ email, isEmailConfirmed: true });
});

test('a password change signs the other device out', async ({ createUser, openApp }) => {
  const user = await createUser();
  const otherPage = await openApp();
  await signInFromWelcome(otherPage, user);
  await getButton(otherPage, 'Find friends').waitFor();
  const page = await openApp(user, { path: '/settings' });
  await getButton(page, 'Change password').click();

  await getField(page, 'Current password').fill(user.password);
  await getField(page, 'New password').fill('a new password');
  await getButton(page, 'Save password').click();

  await expect(otherPage.getByText("You've been signed out")).toBeVisible();
  await expect(getButton(page, 'Change password')).toBeVisible();
  expect(await isSignedIn(user)).toBe(true);
});

test('a device is signed out from another', async ({ createUser, openApp }) => {
  const user = await createUser();
  const firstPage = await openApp(user);
  const secondPage = await openApp();
  await signInFromWelcome(secondPage, user);
  await getButton(secondPage, 'Find friends').waitFor();
  await secondPage.goto('/settings/devices');

  await confirmSignOut(secondPage, 'Sign out Unknown device');

  await expect(firstPage.getByText("You've been signed out")).toBeVisible();
  await expect(secondPage.getByText("You aren't signed in anywhere else")).toBeVisible();
});

test('the export saves a ZIP file with the media of the account', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const upload = await uploadDemoFile(user, 'Route notes.pdf');
  const page = await openApp(user, { path: '/settings' });
  await getButton(page, 'Export my data').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export').click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^Kinloop export .+\.zip$/);
  const archive = await readFile(await download.path(), 'latin1');
  expect(archive).toMatch(new RegExp(`^PK.*profile\\.json.*media/${upload.id}`, 's'));
});

test('the dark appearance survives a restart and applies to one device', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, { path: '/settings/appearance', colorScheme: 'light' });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.locator('.bg-page')).toHaveCSS('background-color', DARK_PAGE_COLOR);
  const otherPage = await openApp(user, { path: '/settings/appearance', colorScheme: 'light' });
  await expect(otherPage.getByRole('radio', { name: 'System' })).toBeChecked();
});

test('an offline sign-out reaches the server when the network returns', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, { path: '/settings' });
  await page.getByText(user.email).last().waitFor();
  await goOffline(page);
  await confirmSignOut(page);
  await getButton(page, 'Create account').waitFor();
  expect(await isSignedIn(user)).toBe(true);

  await goOnline(page);

  await expect.poll(() => isSignedIn(user)).toBe(false);
});
