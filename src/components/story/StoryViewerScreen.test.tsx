import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFriendship, createUser, type TestUser } from '@test/factories';
import { renderApp } from '@test/renderApp';

import { createStory } from '../../../e2e/harness/stories';

const MINUTE_MS = 60_000;

async function createFriendWithStories(storyCount: number) {
  const [user, friend] = await Promise.all([createUser(), createUser({ displayName: 'Maya' })]);
  await createFriendship(user, friend);
  const stories = [];
  for (let index = 0; index < storyCount; index += 1) stories.push(await createStory(friend));
  return { user, friend, story: stories[0] };
}

async function countViews(author: TestUser, storyId: string): Promise<number> {
  return (await author.api.get(`/stories/${storyId}/views`)).data.items.length;
}

/** Waits for the download, and returns a function that reports the photo as displayed. */
async function waitForPhoto() {
  const image = await waitFor(() =>
    screen.UNSAFE_root.find((node) => node.props.autoplay && node.props.onLoad),
  );
  return () => act(() => image.props.onLoad());
}

const advanceTime = (ms: number) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() =>
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] }),
);
afterEach(() => jest.useRealTimers());

test('a photo that is still loading uses no time and records no view', async () => {
  const { user, friend, story } = await createFriendWithStories(2);
  await renderApp({ user, path: `/story/${friend.id}` });
  await waitForPhoto();

  advanceTime(8000);

  expect(screen.getByLabelText('Story 1 of 2')).toBeOnTheScreen();
  expect(await countViews(friend, story.id)).toBe(0);
});

test('a displayed photo records its view', async () => {
  const { user, friend, story } = await createFriendWithStories(1);
  await renderApp({ user, path: `/story/${friend.id}` });
  const displayPhoto = await waitForPhoto();

  displayPhoto();

  await waitFor(async () => expect(await countViews(friend, story.id)).toBe(1));
});

test('playback resumes at 2 s after the viewer list closes', async () => {
  const { friend } = await createFriendWithStories(2);
  await renderApp({ user: friend, path: `/story/${friend.id}` });
  (await waitForPhoto())();
  advanceTime(2000);

  fireEvent.press(screen.getByRole('button', { name: 'No views yet' }));
  advanceTime(9000);
  act(() =>
    screen.UNSAFE_getByProps({ variant: 'tall', title: 'Viewers', isOpen: true }).props.onClose(),
  );
  advanceTime(400);
  advanceTime(2900);

  expect(screen.getByLabelText('Story 1 of 2')).toBeOnTheScreen();
  advanceTime(200);
  expect(screen.getByLabelText('Story 2 of 2')).toBeOnTheScreen();
});

test('a story stays until 23 h 59 min and disappears at 24 h', async () => {
  const { user, story } = await createFriendWithStories(1);
  await renderApp({ user, path: '/stories' });
  await screen.findByRole('button', { name: 'New story from Maya' });

  advanceTime(Date.parse(story.expiresAt) - Date.now() - MINUTE_MS);
  expect(screen.getByRole('button', { name: 'New story from Maya' })).toBeOnTheScreen();
  advanceTime(MINUTE_MS + 1000);

  expect(screen.getByText('No stories yet')).toBeOnTheScreen();
});
