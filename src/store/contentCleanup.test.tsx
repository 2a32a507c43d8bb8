import { screen, waitFor } from '@testing-library/react-native';

import { FakeNetwork } from '@test/adapters';
import { addPeer, createChat } from '@test/chat/conversations';
import { createComment, createPost, createStory, type TestUser } from '@test/factories';
import { renderApp, UNREACHABLE_API_URL } from '@test/renderApp';

import { PrefixedStorage } from '@/sync/storage';

let user: TestUser;
let peer: TestUser;

beforeEach(async () => {
  ({ user, peer } = await createChat());
});

async function readStoredQueries(): Promise<string> {
  const storage = new PrefixedStorage(`kinloop.${user.id}.cache.`);
  return JSON.stringify(await storage.readValue('queries'));
}

/** Runs the app on `path` until `text` is stored. */
async function storeScreen(path: string, text: string): Promise<void> {
  const { unmount } = await renderApp({ user, path });
  await waitFor(async () => expect(await readStoredQueries()).toContain(text));
  unmount();
}

/** Runs the app on its Chats tab until `text` is no longer stored. */
async function expectRemovalOnStart(text: string): Promise<void> {
  const { unmount } = await renderApp({ user });
  await waitFor(async () => expect(await readStoredQueries()).not.toContain(text));
  unmount();
}

test('a start removes a post that was deleted while the app was closed', async () => {
  const postId = await createPost(peer, 'Fig tart');
  await storeScreen(`/post/${postId}`, 'Fig tart');

  await peer.api.delete(`/posts/${postId}`);

  await expectRemovalOnStart('Fig tart');
});

test("a start removes a blocker's comment", async () => {
  const postId = await createPost(user, 'Fig tart');
  await createComment(peer, postId, 'Too sweet');
  await storeScreen(`/post/${postId}`, 'Too sweet');

  await peer.api.put(`/blocks/${user.id}`);

  await expectRemovalOnStart('Too sweet');
});

test("a start removes a blocker's comment from the activity list", async () => {
  await createComment(peer, await createPost(user, 'Fig tart'), 'Too sweet');
  await storeScreen('/activity', 'Too sweet');

  await peer.api.put(`/blocks/${user.id}`);

  await expectRemovalOnStart('Too sweet');
});

test('a start removes a profile that has become private', async () => {
  await peer.api.patch('/account', { bio: 'Two spaniels' });
  await storeScreen(`/user/${peer.id}`, 'Two spaniels');

  await peer.api.patch('/account/privacy', { profileVis: 'onlyMe' });

  await expectRemovalOnStart('Two spaniels');
});

test('a start removes a story that has become private', async () => {
  const story = await createStory(peer);
  await storeScreen(`/user/${peer.id}`, story.id);

  await peer.api.patch('/account/privacy', { storiesVis: 'onlyMe' });

  await expectRemovalOnStart(story.id);
});

test('an unfriending removes the stored posts of a running app', async () => {
  await createPost(peer, 'Fig tart');
  await storeScreen('/feed', 'Fig tart');
  await renderApp({ user });
  const { data: friendships } = await peer.api.get('/friendships');

  await peer.api.delete(`/friendships/${friendships.items[0].id}`);

  await waitFor(async () => expect(await readStoredQueries()).not.toContain('Fig tart'));
});

test('the rest of the feed stays readable offline after a removal', async () => {
  await createPost(peer, 'Fig tart');
  await createPost((await addPeer(user, 'Dara Okafor')).peer, 'Drum circle');
  await storeScreen('/feed', 'Fig tart');
  await peer.api.put(`/blocks/${user.id}`);
  await expectRemovalOnStart('Fig tart');

  const adapters = { network: new FakeNetwork('none') };
  await renderApp({ user, path: '/feed', apiUrl: UNREACHABLE_API_URL, adapters });

  expect(await screen.findByText('Drum circle')).toBeOnTheScreen();
});
