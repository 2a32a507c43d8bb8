import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { createChat, markAsSeen } from '@test/chat/conversations';
import { waitForMessageList } from '@test/chat/messageList';
import { createGroup, createUser, sendMessage } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressAndroidBack, pressButton } from '@test/screenActions';

async function openChat(user, conversationId) {
  await renderApp({ user, path: `/chat/${conversationId}` });
  await waitForMessageList();
}

async function chooseAction(messageText: string, label: string) {
  const row = screen.getAllByTestId('message').find((row) => within(row).queryByText(messageText));
  await userEvent.longPress(within(row).getByText(messageText));
  await pressButton(label);
}

describe('an edit', () => {
  async function startEdit(newText: string) {
    jest.spyOn(BackHandler, 'addEventListener');
    const { user, peer, conversationId } = await createChat();
    await sendMessage(peer, conversationId, { body: 'When?' });
    await sendMessage(user, conversationId, { body: 'At six' });
    await openChat(user, conversationId);
    await chooseAction('At six', 'Edit');
    await userEvent.paste(await screen.findByDisplayValue('At six'), newText);
  }

  test("without changes ends on Android's back button", async () => {
    await startEdit('At six');

    await pressAndroidBack();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test("with changes survives Android's back button and Keep editing", async () => {
    await startEdit('At seven');

    await pressAndroidBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('At seven');
  });

  test('with changes asks before the chat closes', async () => {
    await startEdit('At seven');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('with changes gives way to a reply after Discard', async () => {
    await startEdit('At seven');

    await chooseAction('When?', 'Reply');
    await pressButton('Discard');

    expect(await screen.findByText(/^Replying to Maya/)).toBeOnTheScreen();
  });
});

describe('a report', () => {
  async function startReport() {
    const { user, peer, conversationId } = await createChat();
    await sendMessage(peer, conversationId, { body: 'Buy my tent' });
    await openChat(user, conversationId);
    await chooseAction('Buy my tent', 'Report');
    await pressButton('Spam or scam');
    await userEvent.paste(screen.getByLabelText('Details (optional)'), 'Third time today');
    return user;
  }

  async function openOtherChat(user) {
    const groupId = await createGroup(user, [await createUser()]);
    await act(async () => router.navigate(`/chat/${groupId}`));
  }

  test("is sent from a message's menu", async () => {
    await startReport();

    await pressButton('Send report');

    expect(await screen.findByText('Thanks. Our moderators will take a look.')).toBeOnTheScreen();
  });

  test('keeps its details after Close and Keep editing', async () => {
    await startReport();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Third time today');
  });

  test('closes after Close and Discard', async () => {
    await startReport();

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByText('Report message')).not.toBeOnTheScreen());
  });

  test('starts empty after a discarded one', async () => {
    await startReport();
    await pressButton('Close');
    await pressButton('Discard');
    await waitFor(() => expect(screen.queryByText('Report message')).not.toBeOnTheScreen());

    await chooseAction('Buy my tent', 'Report');
    await pressButton('Spam or scam');

    expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('');
  });

  test('is hidden while a link covers its screen', async () => {
    const user = await startReport();

    await openOtherChat(user);

    // A phone shows a modal even if the screen that contains it is hidden.
    expect(screen.queryByText('Report message', { includeHiddenElements: true })).toBeNull();
  });

  test('keeps its details while a link covers its screen', async () => {
    await openOtherChat(await startReport());

    await act(async () => router.back());

    expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Third time today');
  });
});

test('"Seen by" lists only the members who have seen the message', async () => {
  const [user, dara, kenji] = await Promise.all([
    createUser(),
    createUser({ displayName: 'Dara Okafor' }),
    createUser({ displayName: 'Kenji Sato' }),
  ]);
  const groupId = await createGroup(user, [dara, kenji]);
  await markAsSeen(dara, await sendMessage(user, groupId, { body: 'Trailhead at 7' }));
  await openChat(user, groupId);

  await chooseAction('Trailhead at 7', 'Seen by 1');

  expect(await screen.findByText('Dara Okafor')).toBeOnTheScreen();
  expect(screen.queryByText('Kenji Sato')).toBeNull();
});
