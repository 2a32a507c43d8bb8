import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeNetwork } from '@test/adapters';
import { waitForMessageList } from '@test/chat/messageList';
import { createDirectConversation, createUser, sendDemoFile } from '@test/factories';
import { createAudioPlayer } from '@test/mocks/audio';
import { renderApp } from '@test/renderApp';

const PLAY_BUTTON = { name: 'Play voice note, 0:12' };

async function openChatWithNotes(noteCount: number, network = new FakeNetwork()) {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const conversationId = await createDirectConversation(user, peer);
  const messages = [];
  for (let index = 0; index < noteCount; index += 1) {
    messages.push(await sendDemoFile(peer, conversationId, 'voice-note.m4a'));
  }
  await renderApp({ user, path: `/chat/${conversationId}`, adapters: { network } });
  await waitForMessageList();
  return { peer, conversationId, messages };
}

/** Plays the first note that is not playing, and returns its player. */
async function playNote() {
  const [button] = await screen.findAllByRole('button', PLAY_BUTTON);
  await userEvent.press(button!);
  const player = createAudioPlayer.mock.results.at(-1)!.value;
  await waitFor(() => expect(player.play).toHaveBeenCalled());
  const [, listener] = player.addListener.mock.calls[0];
  act(() => listener({ playing: true, currentTime: 3 }));
  return player;
}

test('playing a second note stops the first', async () => {
  await openChatWithNotes(2);
  const firstPlayer = await playNote();

  await playNote();

  expect(firstPlayer.release).toHaveBeenCalled();
  expect(screen.getAllByRole('button', { name: 'Pause voice note' })).toHaveLength(1);
});

test('a recording ends playback without the pause that deactivates the iOS audio session', async () => {
  await openChatWithNotes(1);
  const player = await playNote();

  fireEvent(await screen.findByTestId('record-button'), 'accessibilityAction');

  expect(player.release).toHaveBeenCalled();
  expect(player.pause).not.toHaveBeenCalled();
});

test('opening a video stops the playing note', async () => {
  const { peer, conversationId } = await openChatWithNotes(1);
  await sendDemoFile(peer, conversationId, 'mountain-pan.mp4');
  const player = await playNote();

  await userEvent.press(await screen.findByRole('button', { name: 'Play video, 0:06' }));

  await waitFor(() => expect(player.release).toHaveBeenCalled());
});

test('the speed button changes the rate of the playing note', async () => {
  await openChatWithNotes(1);
  const player = await playNote();

  await userEvent.press(screen.getByRole('button', { name: 'Playback speed, 1×' }));

  expect(player.setPlaybackRate).toHaveBeenLastCalledWith(1.5, 'high');
});

test('a screen reader seeks in steps of 5 s', async () => {
  await openChatWithNotes(1);
  const player = await playNote();

  fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(player.seekTo).toHaveBeenLastCalledWith(8);
});

test('deleting a playing note stops it', async () => {
  const { peer, messages } = await openChatWithNotes(1);
  const player = await playNote();

  await peer.api.delete(`/messages/${messages[0].id}?scope=everyone`);

  await waitFor(() => expect(player.pause).toHaveBeenCalled());
});

test('on mobile data a note downloads only after a tap', async () => {
  await openChatWithNotes(1, new FakeNetwork('cellular'));

  await userEvent.press(await screen.findByRole('button', { name: /^Download voice note/ }));

  expect(await screen.findByRole('button', PLAY_BUTTON)).toBeOnTheScreen();
});
