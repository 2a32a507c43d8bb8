import type { Page } from '@playwright/test';

import {
  createDirectConversation,
  createFriendship,
  expect,
  goOffline,
  goOnline,
  sendMessage,
  test as base,
  type TestUser,
} from './fixtures';
import { confirmSignOut, getButton, submitSignIn } from './harness/authActions';
import { createGroup } from './harness/groups';
import {
  installNotificationTray,
  listTrayTexts,
  pressFirstNotification,
  setAppState,
  waitForPushToken,
} from './harness/notifications';
import { createComment, createPost } from './harness/posts';
import { createStory } from './harness/stories';

interface Fixtures {
  alice: TestUser;
  bob: TestUser;
  chatId: string;
  openPhone: (path?: string) => Promise<Page>;
}

/** Alice and Bob are friends. `openPhone` opens Alice's device, with its push token registered. */
const test = base.extend<Fixtures>({
  alice: async ({ createUser }, use) => use(await createUser({ displayName: 'Alice' })),
  bob: async ({ createUser, alice }, use) => {
    const bob = await createUser({ displayName: 'Bob' });
    await createFriendship(alice, bob);
    await use(bob);
  },
  chatId: async ({ alice, bob }, use) => use(await createDirectConversation(alice, bob)),
  openPhone: async ({ alice, openApp, database }, use) => {
    await use(async (path) => {
      const options = { path, receivesPush: true, beforeLoad: installNotificationTray };
      const page = await openApp(alice, options);
      await waitForPushToken(database, alice);
      return page;
    });
  },
});

test('Acceptance check 8: a comment sends a push only while its toggle is on', async ({
  alice,
  bob,
  openPhone,
}) => {
  const postId = await createPost(alice, 'Summit day');
  const page = await openPhone('/settings/notifications');
  await setAppState(page, 'background');
  await createComment(bob, postId, 'Well done');
  await expect.poll(() => listTrayTexts(page)).toEqual(['Commented on your post: Well done']);

  await page.getByRole('switch', { name: 'Comments' }).click();
  await expect
    .poll(async () => (await alice.api.get('/account/notification-preferences')).data.comments)
    .toBe(false);
  await createComment(bob, postId, 'Unannounced');
  // The story is queued after the comment and sent after it, so its arrival ends the wait.
  await createStory(bob);

  await expect
    .poll(() => listTrayTexts(page))
    .toEqual(['Commented on your post: Well done', 'Added a story']);
});

test('pressing a notification opens its post', async ({ alice, bob, openPhone }) => {
  const postId = await createPost(alice, 'Summit day');
  const page = await openPhone();
  await setAppState(page, 'background');
  await createComment(bob, postId, 'Well done');
  await expect.poll(() => listTrayTexts(page)).toHaveLength(1);

  await pressFirstNotification(page);

  await expect(page.getByText('Well done')).toBeVisible();
});

test('deleting a message cancels its displayed notification', async ({
  bob,
  chatId,
  openPhone,
}) => {
  const page = await openPhone();
  await setAppState(page, 'background');
  const message = await sendMessage(bob, chatId, { body: 'Wrong chat' });
  await sendMessage(bob, chatId, { body: 'Sorry' });
  await expect.poll(() => listTrayTexts(page)).toEqual(['Wrong chat', 'Sorry']);

  await bob.api.delete(`/messages/${message.id}?scope=everyone`);

  await expect.poll(() => listTrayTexts(page)).toEqual(['Sorry']);
});

test('a banner in one chat opens another chat', async ({
  alice,
  bob,
  chatId,
  createUser,
  openPhone,
}) => {
  const owner = await createUser({ displayName: 'Carol' });
  const groupId = await createGroup(owner, [alice]);
  const page = await openPhone(`/chat/${groupId}`);
  await page.getByRole('textbox', { name: 'Message' }).fill('A draft for the group');

  await sendMessage(bob, chatId, { body: 'Lunch?' });
  await getButton(page, 'Bob, Lunch?').click();

  await expect(page.getByTestId('message').filter({ hasText: 'Lunch?' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');
});

test('after an offline sign-out, the next account is notified of nothing but its own', async ({
  alice,
  bob,
  chatId,
  createUser,
  database,
  openPhone,
}) => {
  const carol = await createUser({ displayName: 'Carol' });
  const page = await openPhone('/settings');
  await page.route('**/auth/logout', (route) => route.abort());
  await goOffline(page);
  await confirmSignOut(page);
  await sendMessage(bob, chatId, { body: `For ${alice.displayName}` });

  await goOnline(page);
  await getButton(page, 'Sign in').click();
  await setAppState(page, 'background');
  await submitSignIn(page, carol.email, carol.password);
  await waitForPushToken(database, carol);
  await bob.api.post('/friendships', { addresseeId: carol.id });

  await expect.poll(() => listTrayTexts(page)).toEqual(['Sent you a friend request']);
});

test('the inbox lists what a friend does while the app is open', async ({
  alice,
  bob,
  openApp,
}) => {
  const postId = await createPost(alice, 'Summit day');
  const page = await openApp(alice, { path: '/feed' });
  await page.getByText('Summit day').waitFor();
  await bob.api.put(`/posts/${postId}/like`);
  await createComment(bob, postId, 'Well done');

  await getButton(page, 'Activity, 2 new').click();

  await expect(page.getByTestId('activity').filter({ hasText: 'Well done' })).toBeVisible();
  await expect(page.getByText('Bob liked your post')).toBeVisible();
});

test('reading the inbox clears its count', async ({ alice, bob, openApp }) => {
  await bob.api.put(`/posts/${await createPost(alice, 'Summit day')}/like`);
  const page = await openApp(alice, { path: '/feed' });
  const markedAsRead = page.waitForResponse(/\/activities\/.+\/read/);

  await getButton(page, 'Activity, 1 new').click();
  await markedAsRead;
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Activity')).toBeVisible();
});

test('an undone like leaves the open inbox', async ({ alice, bob, openApp }) => {
  const postId = await createPost(alice, 'Summit day');
  await bob.api.put(`/posts/${postId}/like`);
  const page = await openApp(alice, { path: '/activity' });
  await page.getByText('Bob liked your post').waitFor();

  await bob.api.delete(`/posts/${postId}/like`);

  await expect(page.getByText('No activity yet')).toBeVisible();
});
