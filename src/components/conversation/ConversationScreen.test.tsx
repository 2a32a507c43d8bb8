import { screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';

import { createChat } from '@test/chat/conversations';
import { waitForMessageList } from '@test/chat/messageList';
import { createDirectConversation, createGroup, createUser, sendMessage } from '@test/factories';
import { renderApp } from '@test/renderApp';

function openChat(user, conversationId) {
  return renderApp({ user, path: `/chat/${conversationId}` });
}

/** A group in which the reader has blocked Viktor, and Dara has quoted him. */
async function openGroupWithBlockedSender() {
  const [user, viktor, dara] = await Promise.all([createUser(), createUser(), createUser()]);
  const groupId = await createGroup(user, [viktor, dara]);
  const original = await sendMessage(viktor, groupId, { body: 'Buy my tent' });
  await sendMessage(dara, groupId, { body: 'No thanks', replyToId: original.id });
  await user.api.put(`/blocks/${viktor.id}`);
  await openChat(user, groupId);
  await waitForMessageList();
}

test('a sent message gets one tick', async () => {
  const { user, conversationId } = await createChat();
  await openChat(user, conversationId);
  await userEvent.paste(await screen.findByLabelText('Message'), '  Hello  ');

  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByTestId('message-sent')).toBeOnTheScreen();
});

test('a link opens without the punctuation around it', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { user, peer, conversationId } = await createChat();
  await sendMessage(peer, conversationId, { body: '(https://example.org/A_(b)).' });
  await openChat(user, conversationId);
  await waitForMessageList();

  await userEvent.press(screen.getByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('https://example.org/A_(b)');
});

test('an Arabic message is a right-to-left paragraph', async () => {
  const { user, peer, conversationId } = await createChat();
  await sendMessage(peer, conversationId, { body: 'مرحبا بالعالم' });

  await openChat(user, conversationId);

  expect(await screen.findByText('مرحبا بالعالم')).toHaveStyle({ writingDirection: 'rtl' });
});

test("a blocked user's message and a quote of it are collapsed", async () => {
  await openGroupWithBlockedSender();

  expect(screen.getAllByText(/^Message from a blocked account/)).toHaveLength(2);
  expect(screen.queryByText('Buy my tent')).toBeNull();
});

test('Show reveals a collapsed message and its quote', async () => {
  await openGroupWithBlockedSender();

  await userEvent.press(screen.getAllByText('Show')[0]);

  expect(screen.getAllByText('Buy my tent')).toHaveLength(2);
});

test('a user who is blocked in an open chat is told so', async () => {
  const { user, peer, conversationId } = await createChat();
  await openChat(user, conversationId);
  await screen.findByText('Say hello to Maya.');

  await peer.api.put(`/blocks/${user.id}`);

  expect(await screen.findByText("You can't message this user")).toBeOnTheScreen();
});

test("Block on a stranger's chat replaces the composer with Unblock", async () => {
  const [user, stranger] = await Promise.all([createUser(), createUser()]);
  const conversationId = await createDirectConversation(stranger, user);
  await sendMessage(stranger, conversationId, { body: 'Hi' });
  await openChat(user, conversationId);

  await userEvent.press(await screen.findByRole('button', { name: 'Block' }));

  expect(await screen.findByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('an unknown chat is unavailable', async () => {
  await openChat(await createUser(), randomUUID());

  expect(await screen.findByText("This chat isn't available")).toBeOnTheScreen();
});
