import { randomUUID } from 'node:crypto';

import {
  captureScreen,
  createDirectConversation,
  createFriendship,
  sendMessage,
  test,
} from '../fixtures';
import { getButton } from '../harness/authActions';
import { getDemoFilePath } from '../harness/media';

test('own profile and its form', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/profile' });
  await getButton(page, 'Edit profile').waitFor();
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'profile-own', { allSizes: true });

  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'profile-edit', { allSizes: true });

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Change profile photo').click();
  await captureScreen(page, 'profile-photo-menu');

  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles(getDemoFilePath('story-dogs.jpg'));
  await getButton(page, 'Zoom in').waitFor();
  await captureScreen(page, 'profile-crop');
});

test('profile of a friend', async ({ getDemoUser, openDemoApp }) => {
  const page = await openDemoApp('alex', { path: `/user/${(await getDemoUser('maya_l')).id}` });
  await getButton(page, 'Message').waitFor();
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'profile-friend', { allSizes: true });

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 400);
  await page.getByRole('heading', { name: 'Maya Lindqvist' }).nth(1).waitFor();
  await captureScreen(page, 'profile-scrolled');
});

test('profile of a stranger with long text', async ({ createUser, openDemoApp }) => {
  const user = await createUser({
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
  });
  await user.api.patch('/account', { bio: 'Collector of very long words. '.repeat(5) });
  const page = await openDemoApp('alex', { path: `/user/${user.id}` });
  await getButton(page, 'Message').waitFor();
  await captureScreen(page, 'profile-stranger', { allSizes: true });
});

test('hidden profiles', async ({ createUser, openApp }) => {
  const [user, friend] = [await createUser(), await createUser({ displayName: 'Sam Okoro' })];
  await createFriendship(user, friend);
  await friend.api.patch('/account/privacy', { profileVis: 'onlyMe' });
  const page = await openApp(user, { path: `/user/${friend.id}` });
  await page.getByText('This profile is private').waitFor();
  await captureScreen(page, 'profile-private');

  await getButton(page, 'Block').click();
  await getButton(page, 'Unblock').waitFor();
  await captureScreen(page, 'profile-blocked');

  await page.goto('/settings/blocked');
  await getButton(page, 'Unblock Sam Okoro').waitFor();
  await captureScreen(page, 'settings-blocked');

  await getButton(page, 'Unblock Sam Okoro').click();
  await page.getByText("You haven't blocked anyone").waitFor();
  await captureScreen(page, 'settings-blocked-empty');

  await page.goto(`/user/${randomUUID()}`);
  await page.getByText("This profile isn't available").waitFor();
  await captureScreen(page, 'profile-unavailable');
});

test('profile setup and privacy', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ displayName: 'Sam Okoro' }), {
    path: '/profile-setup',
  });
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'profile-setup');

  await page.goto('/settings/privacy');
  await page.getByText('Who can see my profile').waitFor();
  await captureScreen(page, 'settings-privacy', { allSizes: true });
});

test('profile of a deleted account', async ({ createUser, database, openApp }) => {
  const [user, peer] = [await createUser(), await createUser()];
  await sendMessage(peer, await createDirectConversation(peer, user), { body: 'Goodbye for now' });
  await database.query(
    `UPDATE users SET handle = NULL, status = 'pendingDeletion', erased_at = now() WHERE id = $1`,
    [peer.id],
  );
  const page = await openApp(user, { path: `/user/${peer.id}` });
  await page.getByText('This account was deleted').waitFor();
  await captureScreen(page, 'profile-deleted');
});

test('photo menu without camera access', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/edit-profile', permissions: [] });
  await getButton(page, 'Change profile photo').click();
  await getButton(page, 'Take photo').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getButton(page, 'Change profile photo').click();
  await page.getByText('Camera access is off').waitFor();
  await captureScreen(page, 'profile-photo-menu-denied');
});
