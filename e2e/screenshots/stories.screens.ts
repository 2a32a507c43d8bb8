import { captureScreen, createFriendship, failRequests, stallRequests, test } from '../fixtures';
import { getButton } from '../harness/authActions';
import { getDemoFilePath } from '../harness/media';
import { createStory } from '../harness/stories';

test('stories tab and viewer', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', {
    path: '/stories',
    // The demo data is shared, so its stories must stay unseen.
    beforeLoad: (newPage) => newPage.route('**/view', (route) => route.fulfill({ status: 204 })),
  });
  await getButton(page, 'New story from Maya Lindqvist').waitFor();
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'stories-tab', { allSizes: true });

  await getButton(page, 'New story from Maya Lindqvist').click();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'story-viewer', { allSizes: true });

  await getButton(page, 'More').click();
  await getButton(page, 'Report story').waitFor();
  await captureScreen(page, 'story-menu');
});

test('own story', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/stories' });
  await page.getByRole('button', { name: 'Your story' }).click();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'story-own');

  await getButton(page, '3 views').click();
  await page.getByRole('dialog').getByText('Dara Okafor').waitFor();
  await captureScreen(page, 'story-viewers');
});

test('own story without views', async ({ createUser, openApp }) => {
  const user = await createUser();
  await createStory(user);
  const page = await openApp(user, { path: `/story/${user.id}` });
  await getButton(page, 'No views yet').click();
  await page.getByText('Nobody has seen it yet').waitFor();
  await captureScreen(page, 'story-viewers-empty');
});

test('reply to a story', async ({ createUser, openApp }) => {
  const [user, friend] = [await createUser(), await createUser({ displayName: 'Maya Lindqvist' })];
  await createFriendship(user, friend);
  await createStory(friend);
  const page = await openApp(user, { path: `/story/${friend.id}` });
  await page.getByPlaceholder('Reply to Maya…').fill('What a pair!');
  await captureScreen(page, 'story-reply');

  await getButton(page, 'Send').click();
  const friendPage = await openApp(friend);
  await friendPage.getByText('What a pair!').click();
  await friendPage.getByText('Reply to a story').waitFor();
  await captureScreen(friendPage, 'story-reply-in-chat');
});

test('stories of a new user', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user, { path: '/stories' });
  await page.getByText('No stories yet').waitFor();
  await captureScreen(page, 'stories-empty');

  await page.goto(`/story/${user.id}`);
  await page.getByText('This story is gone').waitFor();
  await captureScreen(page, 'story-unavailable');
});

test('stories while loading and after a fault', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', {
    path: '/stories',
    beforeLoad: (newPage) => stallRequests(newPage, '**/stories?*'),
  });
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScreen(page, 'stories-loading');

  await failRequests(page, '**/stories?*');
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'stories-error');
});

test('new story', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { path: '/story/new' });
  await page.locator('video').waitFor();
  await captureScreen(page, 'story-camera');

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles(getDemoFilePath('story-mountain.jpg'));
  await page.getByRole('button', { name: 'Who can see this story' }).click();
  await captureScreen(page, 'story-audience');

  await page.getByRole('radio', { name: 'Everyone' }).click();
  await page.route('**/media', (route) => route.abort());
  await page.getByText('Your privacy setting is Friends').waitFor();
  await getButton(page, 'Share').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'story-preview-failed', { allSizes: true });
});

test('new story without camera access', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { path: '/story/new', permissions: [] });
  await page.getByRole('link', { name: 'Open Settings' }).waitFor();
  await captureScreen(page, 'story-camera-denied', { allSizes: true });
});
