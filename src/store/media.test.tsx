import { createTestAdapters, FakeNetwork } from '@test/adapters';
import {
  API_URL,
  createDirectConversation,
  createFriendship,
  createUser,
  type TestUser,
  uploadDemoFile,
} from '@test/factories';
import { FakeFiles } from '@test/fakeFiles';
import { waitFor } from '@testing-library/react-native';

import { getMediaFile } from '@/sync/mediaCache';

import { openAccountScope, type AccountScope } from './accountScope';
import { updateDeviceSettings } from './dataSaving';
import { STORY_LISTS_QUERY_KEY } from './stories';

const UNREACHABLE_API_URL = 'http://127.0.0.1:1';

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

async function enqueuePhoto(scope: AccountScope, uri = files.addDemoFile('dandelion-meadow.jpg')) {
  const photo = { kind: 'image', mime: 'image/jpeg', uri, bytes: await files.getFileSize(uri) };
  const attachment = await scope.attachments.storeAttachment(photo);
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
  scope.mediaCache.startDownload(getMediaFile(media, 'content'));
  await waitFor(() => expect(files.listUris('file:///cache/')).toHaveLength(1));
  await waitFor(() => expect(scope.realtime.status).toBe('connected'));

  await recipient.api.delete(`/stories/${story.id}`);

  await waitFor(() => expect(files.listUris('file:///cache/')).toEqual([]));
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
