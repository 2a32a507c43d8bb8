import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { io } from 'socket.io-client';

import { createBodies, createChat, sendTexts } from '@test/chat/conversations';
import { waitForMessageList } from '@test/chat/messageList';
import { API_URL, sendMessage } from '@test/factories';
import { renderApp } from '@test/renderApp';

const mockRecordRender = jest.fn();

// A Profiler around each row reports a render of the row or of anything inside it.
jest.mock('./message/MessageRow', () => {
  const { memo, Profiler } = jest.requireActual('react');
  const { MessageRow } = jest.requireActual('./message/MessageRow');
  return {
    MessageRow: memo(function ProfiledRow(props) {
      return (
        <Profiler id={props.message.body} onRender={(body) => mockRecordRender(body)}>
          <MessageRow {...props} />
        </Profiler>
      );
    }),
  };
});

/** Opens a chat of five messages, and waits until it has been fetched and marked as seen. */
async function renderSettledChat() {
  const chat = await createChat();
  const { user, peer, conversationId } = chat;
  await sendTexts(peer, conversationId, createBodies(5));
  await renderApp({ user, path: `/chat/${conversationId}` });
  await waitForMessageList();
  await waitFor(async () => {
    expect((await user.api.get(`/conversations/${conversationId}`)).data.unreadCount).toBe(0);
  });
  expect(mockRecordRender).toHaveBeenCalledWith('message 1');
  mockRecordRender.mockClear();
  return chat;
}

test('a keystroke re-renders no message', async () => {
  await renderSettledChat();

  await userEvent.type(screen.getByLabelText('Message'), 'Hi');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi');
  expect(mockRecordRender).not.toHaveBeenCalled();
});

test('presence and typing events re-render no message', async () => {
  const { peer, conversationId } = await renderSettledChat();
  const socket = io(API_URL, { transports: ['websocket'], auth: { token: peer.token } });

  socket.emit('presence:set', { online: true });
  await screen.findByText('Online');
  socket.emit('typing', { conversationId });
  await screen.findByTestId('typing-bubble');
  socket.disconnect();

  expect(mockRecordRender).not.toHaveBeenCalled();
});

test('a new message re-renders only itself and the one that it is grouped with', async () => {
  const { peer, conversationId } = await renderSettledChat();

  await sendMessage(peer, conversationId, { body: 'message 6' });
  await screen.findByText('message 6');

  expect(new Set(mockRecordRender.mock.calls.flat())).toEqual(new Set(['message 5', 'message 6']));
});
