import type { Page } from '@playwright/test';

import {
  createFriendship,
  expect,
  goOffline,
  stallRequests,
  test as base,
  type TestUser,
} from './fixtures';
import { getButton } from './harness/authActions';
import { getDemoFilePath } from './harness/media';
import { createStory } from './harness/stories';

const test = base.extend<{ friends: { maya: TestUser; dara: TestUser } }>({
  friends: async ({ createUser }, use) => {
    const maya = await createUser({ displayName: 'Maya' });
    const dara = await createUser({ displayName: 'Dara' });
    await createFriendship(maya, dara);
    await use({ maya, dara });
  },
});

const getMayasCard = (page: Page) => page.getByRole('button', { name: /story from Maya/i });

/** Loads the app with a clock that the test can stop and advance. */
const withClock = (path: string) => ({ path, beforeLoad: (page: Page) => page.clock.install() });

/** Loads the app without the photos of stories. A story's 5 s never start, so its viewer stays. */
const withoutPhotos = (path: string) => ({
  path,
  beforeLoad: (page: Page) => stallRequests(page, '**/media/*/content'),
});

test('Acceptance check 5: a story is seen at 23 h 59 min and gone for both at 24 h', async ({
  friends: { maya, dara },
  openApp,
  database,
}) => {
  const story = await createStory(maya);
  const ageStory = (interval: string) =>
    database.query(
      'UPDATE stories SET created_at = created_at - $1::interval, expires_at = expires_at - $1::interval WHERE id = $2',
      [interval, story.id],
    );
  await ageStory('23 hours 59 minutes');
  const daraPage = await openApp(dara, { path: '/stories' });
  await expect(getMayasCard(daraPage)).toBeVisible();

  await ageStory('1 minute');
  await daraPage.reload();
  const mayaPage = await openApp(maya, { path: '/stories' });

  await expect(daraPage.getByText('No stories yet')).toBeVisible();
  await expect(mayaPage.getByText('Share a photo or video for 24 hours')).toBeVisible();
});

test('a story disappears at 24 h in an open app that is offline', async ({ friends, openApp }) => {
  await createStory(friends.maya);
  const page = await openApp(friends.dara, withClock('/stories'));
  await getMayasCard(page).waitFor();
  await goOffline(page);

  await page.clock.fastForward('24:00:00');

  await expect(page.getByText('No stories yet')).toBeVisible();
});

test('Acceptance check 6: a stranger sees no ring on a friends-only story', async ({
  friends: { maya, dara },
  createUser,
  openApp,
}) => {
  await maya.api.patch('/account/privacy', { storiesVis: 'everyone' });
  await createStory(maya, 'story-dogs.jpg', 'everyone');
  const strangerPage = await openApp(await createUser(), { path: `/user/${maya.id}` });
  await getMayasCard(strangerPage).waitFor();
  const mayaPage = await openApp(maya, { path: '/settings/privacy' });

  const friendsOption = mayaPage.getByRole('radio', { name: 'Friends' }).last();
  await friendsOption.click();
  await expect(friendsOption).toBeChecked();
  await strangerPage.reload();
  const friendPage = await openApp(dara, { path: `/user/${maya.id}` });

  await expect(getMayasCard(friendPage)).toBeVisible();
  await expect(strangerPage.getByRole('heading', { name: 'Maya' })).toBeVisible();
  await expect(getMayasCard(strangerPage)).toBeHidden();
});

test('a photo from the camera reaches a friend live', async ({ friends, openApp }) => {
  const daraPage = await openApp(friends.dara, { path: '/stories' });
  const page = await openApp(friends.maya, { path: '/story/new' });
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0.2);

  await getButton(page, 'Take photo').click();
  await getButton(page, 'Share').click();

  await expect(getMayasCard(daraPage)).toBeVisible();
});

test('holding the shutter records a video', async ({ friends: { maya }, openApp }) => {
  const page = await openApp(maya, { path: '/story/new' });
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0.2);

  await getButton(page, 'Take photo').hover();
  await page.mouse.down();
  await page.getByText(/^0:0[2-9] /).waitFor();
  await page.mouse.up();
  await getButton(page, 'Share').click();

  await expect
    .poll(async () => (await maya.api.get('/stories')).data.items[0]?.media.kind)
    .toBe('video');
});

test('a failed upload keeps the story, and Retry shares it', async ({ friends, openApp }) => {
  const page = await openApp(friends.maya, { path: '/story/new' });
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles(getDemoFilePath('story-dogs.jpg'));

  await getButton(page, 'Share').click();
  await getButton(page, 'Retry').click();

  await expect.poll(async () => (await friends.dara.api.get('/stories')).data.items.length).toBe(1);
});

test('the author sees who reacted', async ({ friends: { maya, dara }, openApp }) => {
  await createStory(maya);
  const daraPage = await openApp(dara, withoutPhotos('/stories'));

  await getMayasCard(daraPage).click();

  await daraPage.getByRole('checkbox', { name: 'React with 🔥' }).click();
  await daraPage.getByText('You reacted 🔥').waitFor();
  const mayaPage = await openApp(maya, withoutPhotos(`/story/${maya.id}`));
  await getButton(mayaPage, '1 view').click();

  await expect(mayaPage.getByRole('dialog')).toContainText(/Dara.*🔥/);
});

test('playback continues with the next friend and then closes', async ({
  friends: { maya, dara },
  createUser,
  openApp,
}) => {
  const kenji = await createUser({ displayName: 'Kenji' });
  await createFriendship(kenji, dara);
  await createStory(kenji, 'mountain-pan.mp4');
  await createStory(maya);
  const page = await openApp(dara, { path: '/stories' });

  await getMayasCard(page).click();

  await expect(page.getByPlaceholder('Reply to Kenji…')).toBeVisible();
  await expect(getButton(page, 'Story from Kenji')).toBeVisible();
});

test('a downward swipe closes the viewer', async ({ friends, openApp }) => {
  await createStory(friends.maya);
  const page = await openApp(friends.dara, withoutPhotos('/stories'));
  await getMayasCard(page).click();
  await getButton(page, 'Pause').waitFor();

  await page.mouse.move(250, 250);
  await page.mouse.down();
  await page.mouse.move(250, 600, { steps: 10 });
  await page.mouse.up();

  await expect(page).toHaveURL('/stories');
});

test('a deleted story leaves the tab of a friend', async ({ friends: { maya, dara }, openApp }) => {
  await createStory(maya);
  const daraPage = await openApp(dara, { path: '/stories' });
  await getMayasCard(daraPage).waitFor();
  const mayaPage = await openApp(maya, withoutPhotos(`/story/${maya.id}`));

  await getButton(mayaPage, 'More').click();
  await getButton(mayaPage, 'Delete story').click();
  await getButton(mayaPage, 'Delete').click();

  await expect(daraPage.getByText('No stories yet')).toBeVisible();
});

test('a reply arrives as a message whose quote expires with the story', async ({
  friends: { maya, dara },
  openApp,
  database,
}) => {
  const story = await createStory(maya);
  const daraPage = await openApp(dara, withoutPhotos('/stories'));
  const mayaPage = await openApp(maya);

  await getMayasCard(daraPage).click();

  await daraPage.getByPlaceholder('Reply to Maya…').fill('What a pair!');
  await getButton(daraPage, 'Send').click();
  await mayaPage.getByRole('button', { name: /What a pair!/ }).click();
  await expect(mayaPage.getByText('Reply to a story')).toBeVisible();
  await database.query('UPDATE stories SET expires_at = created_at WHERE id = $1', [story.id]);
  await mayaPage.reload();

  await expect(mayaPage.getByText('Story no longer available')).toBeVisible();
});
