import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { useChatPreview } from '@/hooks/chats/useChatPreview';
import { addPeer, connectSocket, createChat, sendTexts } from '@test/chat/conversations';
import { createUser, type TestUser } from '@test/factories';
import { renderApp, UNREACHABLE_API_URL } from '@test/renderApp';

// Each render of a row calls this hook once.
jest.mock('@/hooks/chats/useChatPreview', () => ({
  useChatPreview: jest.fn(jest.requireActual('@/hooks/chats/useChatPreview').useChatPreview),
}));

const sockets: ReturnType<typeof connectSocket>[] = [];

afterEach(() => sockets.splice(0).forEach((socket) => socket.disconnect()));

function openSocket(user: TestUser) {
  const socket = connectSocket(user);
  sockets.push(socket);
  return socket;
}

/** Renders Maya's and Dara's rows, and waits until the app has nothing left to fetch for them. */
async function renderSettledList() {
  const { user, peer, conversationId } = await createChat();
  const otherChat = await addPeer(user, 'Dara Okafor');
  await renderApp({ user });
  await screen.findByRole('button', { name: /^Maya Lindqvist,/ });
  await openSocket(otherChat.peer).emitWithAck('presence:set', { online: true });
  await screen.findByRole('button', { name: /^Dara Okafor, Online/ });
  await sendTexts(otherChat.peer, otherChat.conversationId, ['Hello']);
  await screen.findByRole('button', { name: /^Dara Okafor, Online, 1 unread/ });
  jest.mocked(useChatPreview).mockClear();
  return { socket: openSocket(peer), conversationId };
}

function listRenderedRowIds() {
  return jest.mocked(useChatPreview).mock.calls.map(([conversation]) => conversation.id);
}

test('a typing event re-renders only its row', async () => {
  const { socket, conversationId } = await renderSettledList();

  socket.emit('typing', { conversationId });
  await screen.findByText('typing…');

  expect(listRenderedRowIds()).toEqual([conversationId]);
});

test('a presence event re-renders only its row', async () => {
  const { socket, conversationId } = await renderSettledList();

  socket.emit('presence:set', { online: true });
  await screen.findByRole('button', { name: /^Maya Lindqvist, Online/ });

  expect(listRenderedRowIds()).toEqual([conversationId]);
});

test('incoming messages show their count in the row and in the tab', async () => {
  const { user, peer, conversationId } = await createChat();
  await renderApp({ user });
  await screen.findByText('No messages yet');

  await sendTexts(peer, conversationId, ['Made it!', 'Come with me?']);

  const row = await screen.findByRole('button', { name: /2 unread messages, Come with me\?/ });
  expect(row).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Chats, 2' })).toBeOnTheScreen();
});

test('Archive in the menu of a row moves the chat under Archived', async () => {
  const { user } = await createChat();
  await renderApp({ user });

  await userEvent.longPress(await screen.findByRole('button', { name: /^Maya Lindqvist,/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Archive' }));

  expect(await screen.findByText('1 chat')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Lindqvist')).toBeNull();
});

test('search finds a chat by its name without accents', async () => {
  const { user } = await createChat();
  await addPeer(user, 'Inès Moreau');
  await renderApp({ user });
  await screen.findByText('Maya Lindqvist');

  await userEvent.paste(screen.getByLabelText('Search chats and messages'), 'ines');

  expect(await screen.findByText('Inès Moreau')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Lindqvist')).toBeNull();
});

test('a first start without a network offers Retry', async () => {
  await renderApp({ user: await createUser(), apiUrl: UNREACHABLE_API_URL });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test("Android's back button clears the search", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ user: await createUser() });
  const searchField = await screen.findByLabelText('Search chats and messages');
  await userEvent.paste(searchField, 'fig');
  const [, handleBack] = addListener.mock.lastCall!;

  act(() => void handleBack());

  expect(searchField).toHaveDisplayValue('');
});
