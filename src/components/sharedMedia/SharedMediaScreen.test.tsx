import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createChat } from '@test/chat/conversations';
import { sendDemoFile } from '@test/factories';
import { FakeFiles } from '@test/fakeFiles';
import { createAudioPlayer } from '@test/mocks/audio';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

async function openTabWithFile(tabName: string, fileName: string) {
  const { user, peer, conversationId } = await createChat();
  await sendDemoFile(peer, conversationId, fileName);
  const files = new FakeFiles();
  await renderApp({ user, path: `/chat/${conversationId}/media`, adapters: { files } });
  await userEvent.press(await screen.findByRole('tab', { name: tabName }));
  return files;
}

test('a file opens in the system viewer', async () => {
  const files = await openTabWithFile('Files', 'Route notes.pdf');

  await pressButton('Open Route notes.pdf');

  await waitFor(() => expect(files.openedFiles).toMatchObject([{ fileName: 'Route notes.pdf' }]));
});

test('a voice note plays', async () => {
  await openTabWithFile('Voice notes', 'voice-note.m4a');

  await pressButton('Play voice note, 0:12');

  await waitFor(() => expect(createAudioPlayer.mock.results.at(-1)!.value.play).toHaveBeenCalled());
});
