import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { VideoView } from 'expo-video';

import { createChat } from '@test/chat/conversations';
import { waitForMessageList } from '@test/chat/messageList';
import { FakeFiles } from '@test/fakeFiles';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

/** Queues a video behind a photo, starts a recording, then cancels the photo. */
async function startVideoUploadDuringRecording() {
  const { user, conversationId } = await createChat();
  const files = new FakeFiles();
  const uploadFile = jest.spyOn(files, 'uploadFile').mockReturnValue(new Promise(() => {}));
  uploadFile.mockImplementationOnce(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const assets = [
    { uri: files.addDemoFile('story-dogs.jpg'), type: 'image', mimeType: 'image/jpeg' },
    { uri: files.addDemoFile('mountain-pan.mp4'), type: 'video', mimeType: 'video/mp4' },
  ];
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
  await renderApp({ user, path: `/chat/${conversationId}`, adapters: { files } });
  await pressButton('Attach');
  await pressButton('Gallery');
  await pressButton('Send 2 items');
  await waitForMessageList();
  await waitFor(() => expect(uploadFile).toHaveBeenCalledTimes(1));

  fireEvent(screen.getByTestId('record-button'), 'accessibilityAction');
  await screen.findByRole('button', { name: 'Stop recording' });
  await pressButton(/^Cancel sending photo/i);
  await waitFor(() => expect(uploadFile).toHaveBeenCalledTimes(2));
}

test('an uploading video mounts no video view during a recording', async () => {
  await startVideoUploadDuringRecording();

  expect(screen.UNSAFE_queryAllByType(VideoView)).toHaveLength(0);
});

test('an uploading video shows its first frame after the recording', async () => {
  await startVideoUploadDuringRecording();

  await pressButton('Stop recording');

  await waitFor(() => expect(screen.UNSAFE_queryAllByType(VideoView)).toHaveLength(1));
});
