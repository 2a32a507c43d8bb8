import { FakeNetwork } from '@test/adapters';
import { waitForMessageList } from '@test/chat/messageList';
import {
  createDirectConversation,
  createFriendship,
  createUser,
  sendDemoFile,
  type TestUser,
} from '@test/factories';
import { FakeFiles } from '@test/fakeFiles';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

let user: TestUser;
let peer: TestUser;
let conversationId: string;
let files: FakeFiles;

beforeEach(async () => {
  files = new FakeFiles();
  [user, peer] = await Promise.all([createUser(), createUser()]);
  await createFriendship(user, peer);
  conversationId = await createDirectConversation(user, peer);
});

function openConversation(networkType = 'wifi') {
  const adapters = { files, network: new FakeNetwork(networkType) };
  return renderApp({ user, path: `/chat/${conversationId}`, adapters });
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function pressBubbleButton(name: string) {
  await waitForMessageList();
  await pressButton(name);
}

async function attachFrom(source: 'Gallery' | 'File', assets: object[]) {
  const picker = source === 'File' ? getDocumentAsync : launchImageLibraryAsync;
  jest.mocked(picker).mockResolvedValueOnce({ canceled: false, assets });
  await pressButton('Attach');
  await pressButton(source);
}

function createPhotoAsset(fileName: string) {
  return { uri: files.addDemoFile(fileName), type: 'image', mimeType: 'image/jpeg' };
}

function createDocumentAsset() {
  return { uri: files.addDemoFile('Route notes.pdf'), name: 'Route notes.pdf' };
}

async function listReceivedMessages() {
  return (await peer.api.get(`/conversations/${conversationId}/messages`)).data.items.reverse();
}

test('each selected photo is sent with its own caption', async () => {
  await openConversation();
  await attachFrom('Gallery', ['story-dogs.jpg', 'story-sunset.jpg'].map(createPhotoAsset));
  fireEvent.press(await screen.findByRole('tab', { name: 'Photo 2' }));
  fireEvent.changeText(screen.getByLabelText('Add a caption'), 'Last light');

  await pressButton('Send 2 items');

  await waitFor(async () =>
    expect(await listReceivedMessages()).toMatchObject([
      { kind: 'image', body: null },
      { kind: 'image', body: 'Last light' },
    ]),
  );
});

test('a GIF is not compressed, which would keep only its first frame', async () => {
  jest.mocked(ImageManipulator.manipulate).mockClear();
  await openConversation();

  await attachFrom('Gallery', [{ ...createPhotoAsset('story-dogs.jpg'), mimeType: 'image/gif' }]);

  await screen.findByLabelText('Add a caption');
  expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
});

test('a video over 3 minutes is refused with the limit', async () => {
  await openConversation();
  const uri = files.addDemoFile('mountain-pan.mp4');

  await attachFrom('Gallery', [{ uri, type: 'video', duration: 181_000 }]);

  expect(await screen.findByText('Videos can be up to 3 minutes long')).toBeOnTheScreen();
});

test('the preview strip decodes at most 3 videos', async () => {
  await openConversation();
  const videoAssets = Array.from({ length: 5 }, () => ({
    uri: files.addDemoFile('mountain-pan.mp4'),
    type: 'video',
    duration: 4_000,
  }));

  await attachFrom('Gallery', videoAssets);

  const tabs = await screen.findAllByRole('tab', { name: /^Video/ });
  const posterCounts = tabs.map((tab) => tab.findAllByType('VideoView').length);
  expect(posterCounts).toEqual([1, 1, 1, 0, 0]);
});

test('the gallery may download an original that is only in iCloud', async () => {
  await openConversation();

  await attachFrom('Gallery', []);

  await waitFor(() =>
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ shouldDownloadFromNetwork: true }),
    ),
  );
});

test('a refused camera is disabled, with a link to system settings', async () => {
  const refusal = { status: 'denied', granted: false, canAskAgain: false };
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce(refusal);
  await openConversation();
  await pressButton('Attach');
  await pressButton('Camera');
  await waitFor(() => expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalled());

  await pressButton('Attach');

  expect(await screen.findByRole('link', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
});

test('Cancel removes an uploading file from the chat and from the phone', async () => {
  files.uploadFile = () => new Promise(() => {});
  await openConversation();
  await attachFrom('File', [createDocumentAsset()]);

  await pressBubbleButton('Cancel sending Route notes.pdf');

  await waitFor(() => expect(files.listUris('file:///document/')).toEqual([]));
  expect(screen.queryByText('Route notes.pdf')).toBeNull();
});

test('Retry sends a file whose upload was refused', async () => {
  jest.spyOn(files, 'uploadFile').mockResolvedValueOnce({ status: 413, body: '<html>' });
  await openConversation();
  await attachFrom('File', [createDocumentAsset()]);

  await pressBubbleButton('Retry sending Route notes.pdf');

  await waitFor(async () => expect(await listReceivedMessages()).toHaveLength(1));
});

test('on cellular a file downloads on a tap, then opens in the system viewer', async () => {
  await sendDemoFile(peer, conversationId, 'Route notes.pdf');
  await openConversation('cellular');

  await pressBubbleButton('Download Route notes.pdf, 1 KB');

  await waitFor(() =>
    expect(files.openedFiles).toMatchObject([
      { fileName: 'Route notes.pdf', mime: 'application/pdf' },
    ]),
  );
});

test('a file that downloads automatically does not open', async () => {
  await sendDemoFile(peer, conversationId, 'Route notes.pdf');

  await openConversation();

  await screen.findByRole('button', { name: 'Open Route notes.pdf' });
  expect(files.openedFiles).toEqual([]);
});

test('the viewer shares the photo that it shows', async () => {
  const { media } = await sendDemoFile(peer, conversationId, 'story-dogs.jpg');
  await openConversation('cellular');
  await pressBubbleButton('Open photo');

  await pressButton('Share');

  expect(files.sharedFiles).toMatchObject([{ uri: expect.stringContaining(media.id) }]);
});

test('the viewer closes when its photo is deleted', async () => {
  const message = await sendDemoFile(peer, conversationId, 'story-dogs.jpg');
  await openConversation();
  await pressBubbleButton('Open photo');
  await screen.findByRole('button', { name: 'Share' });

  await peer.api.delete(`/messages/${message.id}?scope=everyone`);

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Share' })).toBeNull());
});

test('the viewer of the shared media closes when the photo that it moved to is deleted', async () => {
  const message = await sendDemoFile(peer, conversationId, 'story-dogs.jpg', 'Older photo');
  await sendDemoFile(peer, conversationId, 'story-sunset.jpg');
  await renderApp({ user, path: `/chat/${conversationId}/media`, adapters: { files } });
  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Photo/ })).toHaveLength(2));
  fireEvent.press(screen.getAllByRole('button', { name: /^Photo/ })[0]);
  await pressButton('Next');
  await screen.findByText('Older photo');

  await peer.api.delete(`/messages/${message.id}?scope=everyone`);

  await waitFor(() => expect(screen.queryByText('Older photo')).toBeNull());
});
