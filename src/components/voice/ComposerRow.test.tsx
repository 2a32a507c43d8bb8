import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDirectConversation, createUser } from '@test/factories';
import { FakeFiles } from '@test/fakeFiles';
import { recorder } from '@test/mocks/audio';
import { renderApp } from '@test/renderApp';

async function openChat() {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const conversationId = await createDirectConversation(user, peer);
  const files = new FakeFiles();
  recorder.uri = files.addDemoFile('voice-note.m4a');
  recorder.status = { isRecording: false, durationMillis: 0 };
  const options = { user, path: `/chat/${conversationId}`, adapters: { files } };
  const app = await renderApp(options);

  return {
    listSentKinds: async () => {
      const { data } = await user.api.get(`/conversations/${conversationId}/messages`);
      return data.items.map((message: { kind: string }) => message.kind);
    },
    restartApp: async () => {
      app.unmount();
      await renderApp(options);
    },
  };
}

function fireTouch(eventName: string, touch = {}) {
  const nativeEvent = { pageX: 360, pageY: 800, timestamp: 5000, ...touch };
  // fireEvent gives touch events only to Pressable's kind of responder.
  const { props } = screen.getByTestId('record-button');
  act(() => props[eventName]({ nativeEvent, preventDefault: () => {} }));
}

async function holdMicrophone(durationMillis: number) {
  await screen.findByTestId('record-button');
  fireTouch('onResponderGrant', { timestamp: 0 });
  await waitFor(() => expect(recorder.status.isRecording).toBe(true));
  recorder.status.durationMillis = durationMillis;
}

test('releasing the microphone sends the note', async () => {
  const chat = await openChat();
  await holdMicrophone(12_000);

  fireTouch('onResponderRelease');

  await waitFor(async () => expect(await chat.listSentKinds()).toEqual(['voice']));
});

test('sliding left discards the recording', async () => {
  await openChat();
  await holdMicrophone(12_000);

  fireTouch('onResponderMove', { pageX: 200 });
  fireTouch('onResponderRelease', { pageX: 200 });

  await waitFor(() => expect(screen.queryByText('Slide to cancel')).not.toBeOnTheScreen());
  expect(recorder.status.isRecording).toBe(false);
  expect(screen.queryByLabelText('Playback position')).not.toBeOnTheScreen();
});

test('sliding up keeps recording without the finger', async () => {
  await openChat();
  await holdMicrophone(12_000);

  fireTouch('onResponderMove', { pageY: 700 });

  expect(await screen.findByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  expect(recorder.status.isRecording).toBe(true);
});

test("a screen reader's activation records hands-free", async () => {
  await openChat();

  fireEvent(await screen.findByTestId('record-button'), 'accessibilityAction');

  expect(await screen.findByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
});

test('a call at 40 s keeps the recording, with Send and Discard', async () => {
  await openChat();
  await holdMicrophone(40_000);

  recorder.status.isRecording = false;

  expect(await screen.findByRole('button', { name: 'Play voice note, 0:40' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send voice note' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Discard voice note' })).toBeOnTheScreen();
});

test('an interrupted recording can be sent after a restart', async () => {
  const chat = await openChat();
  await holdMicrophone(40_000);
  fireTouch('onResponderTerminate');
  await screen.findByRole('button', { name: 'Play voice note, 0:40' });
  await chat.restartApp();

  await userEvent.press(await screen.findByRole('button', { name: 'Send voice note' }));

  await waitFor(async () => expect(await chat.listSentKinds()).toEqual(['voice']));
});

test('recording stops at 5 minutes and is kept', async () => {
  await openChat();

  await holdMicrophone(299_600);

  expect(await screen.findByRole('button', { name: 'Play voice note, 5:00' })).toBeOnTheScreen();
  expect(recorder.status.isRecording).toBe(false);
});
