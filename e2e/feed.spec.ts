import type { Page } from '@playwright/test';

import {
  createFriendship,
  expect,
  goOffline,
  goOnline,
  test as base,
  type TestUser,
} from './fixtures';
import { getButton } from './harness/authActions';
import { addPostPhotos } from './harness/composeActions';
import { createComment, createPost } from './harness/posts';

const test = base.extend<{ author: TestUser; reader: TestUser }>({
  author: async ({ createUser }, use) => use(await createUser({ displayName: 'Maya' })),
  reader: async ({ createUser, author }, use) => {
    const reader = await createUser({ displayName: 'Dara' });
    await createFriendship(author, reader);
    await use(reader);
  },
});

/** Fails the next request to `urlPattern` after the server has handled it. */
async function dropNextResponse(page: Page, urlPattern: string) {
  await page.route(
    urlPattern,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

test('a post with photos reaches a friend, who likes it by double tap', async ({
  author,
  reader,
  openApp,
}) => {
  const readerPage = await openApp(reader, { path: '/feed' });
  await readerPage.getByText('Nothing here yet').waitFor();
  const authorPage = await openApp(author, { path: '/feed' });
  await getButton(authorPage, 'New post').click();
  await authorPage.getByLabel('Post text').fill('Back from the mountains');
  await addPostPhotos(authorPage, ['mountain-trail.jpg', 'forest-stream.jpg']);

  await getButton(authorPage, 'Post').click();
  await getButton(readerPage, 'New posts').click();
  await getButton(readerPage, 'Photo 2 of 2').dblclick();

  await expect(readerPage.getByText('Back from the mountains')).toBeVisible();
  await expect(getButton(readerPage, 'Unlike, 1 like')).toBeVisible();
  await expect(getButton(authorPage, 'Like, 1 like')).toBeVisible();
});

test("a friend's comment appears live, and the post's author deletes it", async ({
  author,
  reader,
  openApp,
}) => {
  const path = `/post/${await createPost(author, 'Who is coming?')}`;
  const authorPage = await openApp(author, { path });
  await authorPage.getByText('No comments yet').waitFor();
  const readerPage = await openApp(reader, { path });

  await readerPage.getByLabel('Comment', { exact: true }).fill('Count me in');
  await getButton(readerPage, 'Send').click();
  await expect(authorPage.getByText('Count me in')).toBeVisible();
  await getButton(authorPage, 'Options for the comment by Dara').click();
  await getButton(authorPage, 'Delete comment').click();
  await getButton(authorPage, 'Delete').click();

  await expect(readerPage.getByText('No comments yet')).toBeVisible();
});

test('a deleted post disappears from the screen of a friend', async ({
  author,
  reader,
  openApp,
}) => {
  await createPost(author, 'Posted by mistake');
  const readerPage = await openApp(reader, { path: '/feed' });
  await getButton(readerPage, '0 comments').click();
  const authorPage = await openApp(author, { path: '/feed' });

  await getButton(authorPage, 'Post options').click();
  await getButton(authorPage, 'Delete post').click();
  await getButton(authorPage, 'Delete').click();

  await getButton(readerPage, 'Go back').click();
  await expect(readerPage.getByText('Nothing here yet')).toBeVisible();
});

test('a post that is retried after a lost response is stored once', async ({ author, openApp }) => {
  const page = await openApp(author, { path: '/post/new' });
  await page.getByLabel('Post text').fill('Only once');
  await dropNextResponse(page, '**/posts');
  await getButton(page, 'Post').click();

  await getButton(page, 'Retry').click();

  await page.getByText('Posted', { exact: true }).waitFor();
  expect((await author.api.get('/feed')).data.items).toMatchObject([{ text: 'Only once' }]);
});

test('a comment that is retried after a lost response is stored once', async ({
  author,
  openApp,
}) => {
  const postId = await createPost(author, 'A post');
  const page = await openApp(author, { path: `/post/${postId}` });
  await page.getByText('No comments yet').waitFor();
  await page.getByLabel('Comment', { exact: true }).fill('Only once');
  await dropNextResponse(page, '**/comments');
  await getButton(page, 'Send').click();
  await page.getByText('Comment not sent').waitFor();

  await getButton(page, 'Send').click();

  await expect(page.getByLabel('Comment', { exact: true })).toHaveValue('');
  expect((await author.api.get(`/posts/${postId}`)).data.commentCount).toBe(1);
});

test('leaving a written post asks first', async ({ author, openApp }) => {
  const page = await openApp(author, { path: '/feed' });
  await getButton(page, 'New post').click();
  await page.getByLabel('Post text').fill('Half a thought');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Post text')).toHaveValue('Half a thought');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByText('Nothing here yet')).toBeVisible();
});

test('scrolling loads every page up to the end of the feed', async ({ author, openApp }) => {
  for (let number = 1; number <= 45; number += 1) await createPost(author, `Post number ${number}`);
  const page = await openApp(author, { path: '/feed' });
  await page.getByText('Post number 45').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText("You're all caught up")).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(page.getByText('Post number 1', { exact: true })).toBeVisible();
});

test('the feed and its comments are readable after an offline restart', async ({
  author,
  reader,
  openApp,
}) => {
  await createComment(author, await createPost(author, 'Saved post'), 'Saved comment');
  const page = await openApp(reader, { path: '/feed' });
  await getButton(page, '1 comment').click();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Saved comment'));

  await goOffline(page);
  await page.goto('/feed');
  await getButton(page, '1 comment').click();

  await expect(page.getByText('Saved comment')).toBeVisible();
});

test('a report survives a failed attempt and reaches the moderators', async ({
  author,
  reader,
  openApp,
  database,
}) => {
  const postId = await createPost(author, 'Buy my pills');
  const page = await openApp(reader, { path: '/feed' });
  await getButton(page, 'Post options').click();
  await getButton(page, 'Report post').click();
  await getButton(page, 'Spam or scam').click();
  await page.getByLabel('Details (optional)').fill('Third time today');
  await goOffline(page);
  await getButton(page, 'Send report').click();
  await page.getByRole('alert').getByText("You're offline").waitFor();
  await goOnline(page);

  await getButton(page, 'Send report').click();

  await page.getByText('Our moderators will take a look').waitFor();
  const { rows } = await database.query(
    'SELECT reason, details, text_snapshot FROM reports WHERE target_id = $1',
    [postId],
  );
  expect(rows).toEqual([
    { reason: 'spam', details: 'Third time today', text_snapshot: 'Buy my pills' },
  ]);
});
