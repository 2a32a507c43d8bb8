import type { Page } from '@playwright/test';

import {
  captureScreen,
  createFriendship,
  failRequests,
  goOffline,
  goOnline,
  stallRequests,
  test,
  type TestUser,
} from '../fixtures';
import { presetDeviceSettings } from '../harness/attachmentActions';
import { addPostPhotos } from '../harness/composeActions';
import { createComment, createPost } from '../harness/posts';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley III';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).first();
}

/** Scrolls the virtualized list until `text` is rendered, then aligns its post with the top. */
async function scrollToText(page: Page, text: string) {
  await page.mouse.move(200, 500);
  const target = page.getByText(text);
  while ((await target.count()) === 0) await page.mouse.wheel(0, 300);
  await target.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await page.mouse.wheel(0, -80);
}

async function getNewestPostPath(user: TestUser): Promise<string> {
  return `/post/${(await user.api.get('/feed')).data.items[0].id}`;
}

test('feed', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/feed' });
  await page.getByText('Three days, two blisters').waitFor();
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'feed', { allSizes: true });

  await scrollToText(page, 'Found this meadow');
  await captureScreen(page, 'feed-one-photo');
  await scrollToText(page, 'The studio is finally ready');
  await captureScreen(page, 'feed-two-photos-and-long-text');
  await scrollToText(page, 'A week of dog-sitting');
  await captureScreen(page, 'feed-four-photos');
});

test('feed with new posts, then offline', async ({ createUser, openApp }) => {
  const [user, friend] = [await createUser(), await createUser({ displayName: LONG_NAME })];
  await createFriendship(user, friend);
  await createPost(friend, 'مرحبا بالجميع، هذه أول مشاركة لي هنا.');
  await createPost(friend, 'Worth a read', { linkUrl: `example.org/${'long-path/'.repeat(12)}` });
  const page = await openApp(user, { path: '/feed' });
  await page.getByText('Worth a read').waitFor();
  // The refresh that follows the first connection would otherwise fetch the next post.
  await page.waitForLoadState('networkidle');

  await createPost(friend, 'Newer');
  await getButton(page, 'New posts').waitFor();
  await captureScreen(page, 'feed-new-posts', { allSizes: true });

  await getButton(page, 'New posts').click();
  await page.getByText('Newer').waitFor();
  await goOffline(page);
  await getButton(page, 'Like, 0 likes').click();
  await page.getByText("Couldn't save your like").waitFor();
  await captureScreen(page, 'feed-offline');
});

test('feed of a new user', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { path: '/feed' });
  await page.getByText('Nothing here yet').waitFor();
  await captureScreen(page, 'feed-empty');
});

test('feed while loading', async ({ openDemoApp, server }) => {
  const page = await openDemoApp('alex', {
    path: '/feed',
    beforeLoad: (newPage) => stallRequests(newPage, `${server.url}/feed`),
  });
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScreen(page, 'feed-loading');
});

test('feed after a server fault', async ({ openDemoApp, server }) => {
  const page = await openDemoApp('alex', {
    path: '/feed',
    beforeLoad: (newPage) => failRequests(newPage, `${server.url}/feed`),
  });
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'feed-error');
});

test('post detail', async ({ getDemoUser, openApp }) => {
  const user = await getDemoUser('alex');
  const page = await openApp(user, { path: await getNewestPostPath(user) });
  await page.getByText('belongs on a wall').waitFor();
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'post', { allSizes: true });

  await getButton(page, 'See who liked').click();
  await page.getByText('@priya').waitFor();
  await captureScreen(page, 'post-likes');
});

test('report sheet', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/feed' });
  await page.getByText('Three days, two blisters').waitFor();
  await getButton(page, 'Post options').click();
  await getButton(page, 'Report post').waitFor();
  await captureScreen(page, 'post-menu');

  await getButton(page, 'Report post').click();
  await getButton(page, 'Spam or scam').waitFor();
  await captureScreen(page, 'report-reasons', { allSizes: true });

  await getButton(page, 'Spam or scam').click();
  await captureScreen(page, 'report-details');
});

test('own post, from no comments to deleted', async ({ createUser, openApp }) => {
  const user = await createUser({ displayName: LONG_NAME });
  const postId = await createPost(user, 'Is anyone free on Saturday?');
  const page = await openApp(user, { path: `/post/${postId}` });
  await page.getByText('No comments yet').waitFor();
  await captureScreen(page, 'post-no-comments');

  await createComment(user, postId, 'Long comment. '.repeat(20));
  await page.getByText('Long comment.').waitFor();
  await page.getByLabel('Comment', { exact: true }).fill('Still typing. '.repeat(32));
  await page.route('**/comments', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Send').click();
  await page.getByText('Comment not sent').waitFor();
  await captureScreen(page, 'post-comment-failed');

  await getButton(page, 'Post options').click();
  await getButton(page, 'Delete post').click();
  await page.getByText('Delete this post?').waitFor();
  await captureScreen(page, 'post-delete');

  await user.api.delete(`/posts/${postId}`);
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'post-unavailable');
});

test('compose', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/post/new' });
  await page.getByText('Alex Rivera').waitFor();
  await captureScreen(page, 'compose-empty');

  await page.getByLabel('Post text').fill('Baked this after the hike: example.org/fig-tart');
  await page.getByText('A fig tart anyone can bake').waitFor();
  await addPostPhotos(page, ['mountain-trail.jpg', 'fig-bowl.jpg', 'summit-sunset.jpg']);
  await captureScreen(page, 'compose', { allSizes: true });

  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Post').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'compose-failed');

  await getButton(page, 'Cancel').click();
  await page.getByText('Discard this post?').waitFor();
  await captureScreen(page, 'compose-discard');
  await getButton(page, 'Keep editing').click();

  await stallRequests(page, '**/posts');
  await getButton(page, 'Retry').click();
  await page.getByText('Posting…').waitFor();
  await captureScreen(page, 'compose-posting');
});

test('compose with invalid input', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/post/new' });
  await page.getByLabel('Post text').fill('Far too long. '.repeat(150));
  await getButton(page, 'Add a link').click();
  await page.getByLabel('Link', { exact: true }).fill('not a link');
  await getButton(page, 'Post').click();
  await page.getByText('Enter a web address').waitFor();
  await captureScreen(page, 'compose-invalid');
});

test('compose without camera access', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/post/new', permissions: [] });
  await getButton(page, 'Take a photo').click();
  await page.getByText('Camera access is off').waitFor();
  await captureScreen(page, 'compose-permission-denied');
});

test('feed after a failed refresh', async ({ createUser, openApp, server }) => {
  const [user, friend] = [await createUser(), await createUser({ displayName: 'Sam Okoro' })];
  await createFriendship(user, friend);
  await createPost(friend, 'The allotment has its first tomatoes.');
  const page = await openApp(user, { path: '/feed' });
  await page.getByText('first tomatoes').waitFor();

  // Reconnecting refreshes the feed.
  await failRequests(page, `${server.url}/feed`);
  await goOffline(page);
  await page.getByText('Waiting for network').last().waitFor();
  await goOnline(page);
  await page.getByText("Couldn't refresh the feed").waitFor();
  await captureScreen(page, 'feed-refresh-failed');
});

test('feed in low-data mode', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', {
    path: '/feed',
    beforeLoad: (newPage) =>
      presetDeviceSettings(newPage, { autoDownload: 'never', lowData: true }),
  });
  await page.getByText('Three days, two blisters').waitFor();
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'feed-low-data');
});
