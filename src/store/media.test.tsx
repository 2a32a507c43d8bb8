import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';

import { createTestAdapters, FakeNetwork } from '@test/adapters';
import {
  API_URL,
  createDirectConversation,
  createFriendship,
  createPost,
  createUser,
  sendDemoFile,
  uploadDemoFile,
  type TestUser,
} from '@test/factories';
import { FakeFiles } from '@test/fakeFiles';
import { UNREACHABLE_API_URL } from '@test/renderApp';
import { waitFor } from '@testing-library/react-native';

import { getMediaFile } from '@/sync/mediaCache';

import { openAccountScope, type AccountScope } from './accountScope';
import { updateDeviceSettings } from './dataSaving';
import { STORY_LISTS_QUERY_KEY } from './stories';

let scopes: AccountScope[];
let files: FakeFiles;
let sender: TestUser;
let recipient: TestUser;
let conversationId: string;

beforeEach(async () => {
  scopes = [];
  files = new FakeFiles();
  [sender, recipient] = await Promise.all([createUser(), createUser()]);
  await createFriendship(sender, recipient);
  conversationId = await createDirectConversation(sender, recipient);
});

afterEach(() => Promise.all(scopes.map((scope) => scope.close('unmount'))));

async function openScope({ isOnline = true } = {}) {
  const scope = await openAccountScope({
    userId: sender.id,
    apiUrl: isOnline ? API_URL : UNREACHABLE_API_URL,
    adapters: createTestAdapters({ files, network: new FakeNetwork(isOnline ? 'wifi' : 'none') }),
    credentials: { getAccessToken: () => sender.token, onUnauthorized: jest.fn() },
  });
  scopes.push(scope);
  return scope;
}

async function storePhoto(scope: AccountScope, uri = files.addDemoFile('dandelion-meadow.jpg')) {
  const photo = { kind: 'image', mime: 'image/jpeg', uri, bytes: await files.getFileSize(uri) };
  return scope.attachments.storeAttachment(photo);
}

async function downloadMedia(scope: AccountScope, media) {
  await waitFor(() => expect(scope.realtime.status).toBe('connected'));
  scope.mediaCache.startDownload(getMediaFile(media, 'content'));
  await waitFor(() => expect(files.listUris('file:///cache/')).toHaveLength(1));
}

async function enqueuePhoto(scope: AccountScope, uri?: string) {
  const attachment = await storePhoto(scope, uri);
  return scope.chats.outbox.enqueueMessage(conversationId, { kind: 'attachment', attachment });
}

function enqueueText(scope: AccountScope, body: string) {
  return scope.chats.outbox.enqueueMessage(conversationId, { kind: 'text', body });
}

async function waitForMessages(count: number) {
  return waitFor(async () => {
    const { data } = await recipient.api.get(`/conversations/${conversationId}/messages`);
    expect(data.items).toHaveLength(count);
    return data.items.reverse();
  });
}

test('text, a photo and text queued offline arrive in order after a restart', async () => {
  const offlineScope = await openScope({ isOnline: false });
  await enqueueText(offlineScope, 'before');
  await enqueuePhoto(offlineScope);
  await enqueueText(offlineScope, 'after');
  await offlineScope.close('unmount');
  await files.deleteTemporaryFiles();

  await openScope();

  const messages = await waitForMessages(3);
  expect(messages.map(({ body, media }) => body ?? media.kind)).toEqual([
    'before',
    'image',
    'after',
  ]);
});

test('a sent photo moves from the outbox directory to the cache', async () => {
  const scope = await openScope();

  await enqueuePhoto(scope);

  const [{ media }] = await waitForMessages(1);
  await waitFor(() => expect(files.listUris('file:///document/')).toEqual([]));
  expect(scope.mediaCache.getState(getMediaFile(media, 'content').name).status).toBe('ready');
});

test('a corrupt photo fails with its reason and does not hold up later messages', async () => {
  const scope = await openScope();

  await enqueuePhoto(scope, files.addPickedFile('corrupt.jpg', Buffer.from('not a photo')));
  await enqueueText(scope, 'after');

  await waitForMessages(1);
  expect(scope.chats.store.getState().outbox[conversationId][0].errorCode).toBe('invalid_media');
});

test('a photo whose file is gone fails and does not hold up later messages', async () => {
  const offlineScope = await openScope({ isOnline: false });
  await enqueuePhoto(offlineScope);
  await enqueueText(offlineScope, 'after');
  await offlineScope.close('unmount');
  files.contents.clear();

  const scope = await openScope();

  await waitForMessages(1);
  const [entry] = scope.chats.store.getState().outbox[conversationId];
  expect(entry.errorCode).toBe('attachment_missing');
});

test('deleting a message deletes its cached file', async () => {
  const scope = await openScope();
  const messageId = await enqueuePhoto(scope);
  await waitFor(() =>
    expect(scope.chats.cache.getThread(conversationId)?.messages).toHaveLength(1),
  );

  await sender.api.delete(`/messages/${messageId}?scope=everyone`);

  await waitFor(() => expect(files.listUris('file:///cache/')).toEqual([]));
});

test('deleting a story deletes its cached file', async () => {
  const scope = await openScope();
  const media = await uploadDemoFile(recipient, 'story-dogs.jpg');
  const request = { mediaId: media.id, audience: 'friends' };
  const { data: story } = await recipient.api.post('/stories', request);
  scope.queryClient.setQueryData([...STORY_LISTS_QUERY_KEY, 'friends'], [story]);
  await downloadMedia(scope, media);

  await recipient.api.delete(`/stories/${story.id}`);

  await waitFor(() => expect(files.listUris('file:///cache/')).toEqual([]));
});

test("a block deletes the cached photos of the other user's posts", async () => {
  const scope = await openScope();
  const media = await uploadDemoFile(recipient, 'fig-bowl.jpg');
  await createPost(recipient, 'Figs', { mediaIds: [media.id] });
  await downloadMedia(scope, media);

  await recipient.api.put(`/blocks/${sender.id}`);

  await waitFor(() => expect(files.listUris('file:///cache/')).toEqual([]));
});

test('a start deletes the file of a message that was deleted outside the chat cache', async () => {
  const scope = await openScope();
  const message = await sendDemoFile(recipient, conversationId, 'story-dogs.jpg');
  await downloadMedia(scope, message.media);
  await scope.close('unmount');
  await AsyncStorage.clear();
  await recipient.api.delete(`/messages/${message.id}?scope=everyone`);

  await openScope();

  await waitFor(() => expect(files.listUris('file:///cache/')).toEqual([]));
});

test('a start deletes only the stored attachment that never entered the outbox', async () => {
  const scope = await openScope({ isOnline: false });
  await enqueuePhoto(scope);
  await scope.voice.setDraft(conversationId, await storePhoto(scope));
  const expectedUris = files.listUris('file:///document/');
  await storePhoto(scope);
  await scope.close('unmount');

  await openScope({ isOnline: false });

  expect(files.listUris('file:///document/')).toEqual(expectedUris);
});

test.each(['signOut', 'unauthorized'])('closing for %s clears the image caches', async (reason) => {
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockClear();
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();
  const scope = await openScope({ isOnline: false });

  await scope.close(reason);

  expect(clearMemoryCache).toHaveBeenCalled();
  expect(clearDiskCache).toHaveBeenCalled();
});

test.each([
  ['signOut', 0],
  ['unauthorized', 1],
])('closing for %s erases the cache and leaves %d unsent files', async (reason, fileCount) => {
  const scope = await openScope({ isOnline: false });
  await scope.mediaCache.addFile('cached.content', files.addDemoFile('dandelion-meadow.jpg'));
  await enqueuePhoto(scope);

  await scope.close(reason);

  expect(files.listUris()).toEqual(files.listUris('file:///document/'));
  expect(files.listUris()).toHaveLength(fileCount);
});

test.each([
  [true, 'closed'],
  [false, 'connected'],
])('with lowData=%s the socket is %s in the background', async (lowData, expectedStatus) => {
  const scope = await openScope();
  await updateDeviceSettings(scope.deviceSettings, { lowData });
  await waitFor(() => expect(scope.realtime.status).toBe('connected'));

  scope.connection.setState({ isForeground: false });

  expect(scope.realtime.status).toBe(expectedStatus);
});
