import {
  captureScreen,
  createDirectConversation,
  createFriendship,
  failRequests,
  goOffline,
  sendMessage,
  stallRequests,
  test,
} from '../fixtures';
import { installNotificationTray, waitForPushToken } from '../harness/notifications';
import { createComment, createPost } from '../harness/posts';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';
const LONG_TEXT = 'We left before sunrise and the whole valley was still under cloud. '.repeat(5);

test('activity', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', {
    path: '/feed',
    // The demo account keeps its unread entries for the other screenshots.
    beforeLoad: (newPage) => newPage.route('**/activities/*/read', (route) => route.abort()),
  });
  const bell = page.getByRole('button', { name: /^Activity, \d+ new/ });
  await bell.waitFor();
  await captureScreen(page, 'activity-bell');

  await bell.click();
  await page.getByText('Earlier').waitFor();
  await captureScreen(page, 'activity-list', { allSizes: true });

  await goOffline(page);
  await captureScreen(page, 'activity-offline');
});

test('activity of a new user', async ({ createUser, openApp }) => {
  const [user, friend] = [await createUser(), await createUser({ displayName: LONG_NAME })];
  const page = await openApp(user, {
    path: '/activity',
    beforeLoad: (newPage) => installNotificationTray(newPage, 'default'),
  });
  await page.getByText('No activity yet').waitFor();
  await captureScreen(page, 'activity-empty');

  await createFriendship(friend, user);
  const postId = await createPost(user, LONG_TEXT);
  await friend.api.put(`/posts/${postId}/like`);
  await createComment(friend, postId, LONG_TEXT);
  await page.getByText('commented on your post').waitFor();
  await captureScreen(page, 'activity-long-content');
});

test('notification banner and prompt', async ({ createUser, openApp, database }) => {
  const [user, friend] = [await createUser(), await createUser({ displayName: 'Maya Lindqvist' })];
  await createFriendship(user, friend);
  const chatId = await createDirectConversation(user, friend);
  const page = await openApp(user, {
    receivesPush: true,
    async beforeLoad(newPage) {
      await installNotificationTray(newPage, 'default');
      // Keeps the banner, which otherwise hides after 5 s.
      await newPage.addInitScript(() => {
        const { setTimeout } = window;
        const setShortTimeout = (callback: () => void, delayMs?: number) =>
          delayMs === 5000 ? 0 : setTimeout(callback, delayMs);
        Object.assign(window, { setTimeout: setShortTimeout });
      });
    },
  });
  await waitForPushToken(database, user);
  await page.getByText('Turn on notifications').waitFor();
  await captureScreen(page, 'notifications-prompt');

  await sendMessage(friend, chatId, { body: 'Are we still on for Saturday?' });
  await page.getByTestId('notification-banner').waitFor();
  await captureScreen(page, 'notifications-banner');

  await createComment(friend, await createPost(user, 'Summit day'), LONG_TEXT);
  await page.getByText('Commented on your post').waitFor();
  await captureScreen(page, 'notifications-banner-long');
});

for (const permission of ['granted', 'denied', 'default']) {
  test(`notification settings with permission ${permission}`, async ({ openDemoApp }) => {
    const page = await openDemoApp('alex', {
      path: '/settings/notifications',
      beforeLoad: (newPage) => installNotificationTray(newPage, permission),
    });
    await page.getByRole('switch', { name: 'Stories' }).waitFor();
    await captureScreen(page, `notifications-settings-${permission}`, {
      allSizes: permission === 'denied',
    });
  });
}

for (const { name, path, request } of [
  { name: 'activity', path: '/activity', request: /\/activities(\?|$)/ },
  { name: 'notifications-settings', path: '/settings/notifications', request: /-preferences$/ },
]) {
  test(`${name} while loading and after a server fault`, async ({ openDemoApp }) => {
    const page = await openDemoApp('alex', {
      path,
      beforeLoad: (newPage) => stallRequests(newPage, request),
    });
    await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
    await captureScreen(page, `${name}-loading`);

    await failRequests(page, request);
    await page.reload();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(page, `${name}-error`);
  });
}
