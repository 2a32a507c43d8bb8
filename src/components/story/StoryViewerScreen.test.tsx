import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { Modal } from 'react-native';

import { createFriendship, createStory, createUser, type TestUser } from '@test/factories';
import { renderApp } from '@test/renderApp';

const MINUTE_MS = 60_000;
const SHEET_CLOSE_MS = 400;
// The app estimates the server's clock from a response, which takes time to arrive.
const CLOCK_OFFSET_TOLERANCE_MS = 20_000;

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
  const findLoadHandler = () =>
    screen.UNSAFE_getAllByType(Image).find((image) => image.props.onLoad)?.props.onLoad;
  await waitFor(() => expect(findLoadHandler()).toBeDefined());
  return () => act(() => void findLoadHandler()());
}

// Requests need real timers, so each test stops the clock only after its screen has loaded.
const stopClock = () => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
const advanceTime = (ms: number) => act(() => jest.advanceTimersByTime(ms));

afterEach(() => jest.useRealTimers());

test('a photo gets its 5 s after a load of 8 s', async () => {
  const { user, friend } = await createFriendWithStories(2);
  await renderApp({ user, path: `/story/${friend.id}` });
  const displayPhoto = await waitForPhoto();
  stopClock();

  advanceTime(8000);
  displayPhoto();
  advanceTime(4900);

  expect(screen.getByLabelText('Story 1 of 2')).toBeOnTheScreen();
  advanceTime(100);
  expect(screen.getByLabelText('Story 2 of 2')).toBeOnTheScreen();
});

test('a view is recorded only once the photo is displayed', async () => {
  const { user, friend, story } = await createFriendWithStories(1);
  await renderApp({ user, path: `/story/${friend.id}` });
  const displayPhoto = await waitForPhoto();
  expect(await countViews(friend, story.id)).toBe(0);

  displayPhoto();

  await waitFor(async () => expect(await countViews(friend, story.id)).toBe(1));
});

test('playback resumes at 2 s after the viewer list closes', async () => {
  const { friend } = await createFriendWithStories(2);
  await renderApp({ user: friend, path: `/story/${friend.id}` });
  const displayPhoto = await waitForPhoto();
  stopClock();
  displayPhoto();
  advanceTime(2000);

  fireEvent.press(screen.getByRole('button', { name: 'No views yet' }));
  advanceTime(9000);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  advanceTime(SHEET_CLOSE_MS);
  advanceTime(2900);

  expect(screen.getByLabelText('Story 1 of 2')).toBeOnTheScreen();
  advanceTime(100);
  expect(screen.getByLabelText('Story 2 of 2')).toBeOnTheScreen();
});

test('a hold pauses the story until the release', async () => {
  const { user, friend } = await createFriendWithStories(2);
  await renderApp({ user, path: `/story/${friend.id}` });
  const displayPhoto = await waitForPhoto();
  stopClock();
  displayPhoto();

  fireEvent(screen.getByRole('button', { name: 'Next story' }), 'longPress');
  advanceTime(9000);
  fireEvent(screen.getByRole('button', { name: 'Next story' }), 'pressOut');
  advanceTime(4900);

  expect(screen.getByLabelText('Story 1 of 2')).toBeOnTheScreen();
  advanceTime(100);
  expect(screen.getByLabelText('Story 2 of 2')).toBeOnTheScreen();
});

test('a story stays until 23 h 59 min and disappears at 24 h', async () => {
  const { user, story } = await createFriendWithStories(1);
  await renderApp({ user, path: '/feed' });
  await screen.findByRole('button', { name: 'New story from Maya' });
  stopClock();

  jest.setSystemTime(Date.parse(story.expiresAt) - MINUTE_MS);
  fireEvent.press(screen.getByRole('tab', { name: 'Stories' }));

  expect(screen.getByRole('button', { name: 'New story from Maya' })).toBeOnTheScreen();
  advanceTime(MINUTE_MS + CLOCK_OFFSET_TOLERANCE_MS);
  expect(screen.getByText('No stories yet')).toBeOnTheScreen();
});

test('closing the viewer asks before it discards a typed reply', async () => {
  const { user, friend } = await createFriendWithStories(1);
  await renderApp({ user, path: `/story/${friend.id}` });
  fireEvent.changeText(await screen.findByLabelText(/^Reply to Maya/), 'Where is this?');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard this reply?')).toBeOnTheScreen();
});

test('a notification opens a story that is newer than the cached list', async () => {
  const { user, friend } = await createFriendWithStories(1);
  await renderApp({ user, path: '/' });
  act(() => router.navigate(`/story/${friend.id}`));
  await screen.findByLabelText('Story 1 of 1');
  act(() => router.back());
  const newStory = await createStory(friend);

  act(() => router.navigate(`/story/${friend.id}?storyId=${newStory.id}`));

  expect(await screen.findByLabelText('Story 2 of 2')).toBeOnTheScreen();
});
