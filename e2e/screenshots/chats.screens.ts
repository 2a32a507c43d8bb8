import {
  captureScreen,
  createDirectConversation,
  createFriendship,
  failRequests,
  goOffline,
  sendMessage,
  stallRequests,
  test,
} from '../fixtures';
import { getButton, getField } from '../harness/authActions';
import {
  chooseChatAction,
  getChatRow,
  openLongPressMenu,
  swipeChatRow,
} from '../harness/chatActions';
import { sendText } from '../harness/conversationActions';

test('chats list', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex');
  await getChatRow(page, 'Kenji Sato').click();
  await getField(page, 'Message').fill('About the tickets');
  await getButton(page, 'Back').click();
  await openDemoApp('dara');
  await page.getByRole('button', { name: /^Dara Okafor, Online/ }).waitFor();
  await captureScreen(page, 'chats-list', { allSizes: true });

  await getButton(page, 'New chat or group').click();
  await getButton(page, 'New group').waitFor();
  await captureScreen(page, 'chats-new-menu');

  await getButton(page, 'New chat').click();
  await page.getByPlaceholder('Search friends').waitFor();
  await captureScreen(page, 'chats-new-chat', { allSizes: true });

  await page.getByPlaceholder('Search friends').fill('zzz');
  await captureScreen(page, 'chats-new-chat-no-match');
});

test('chats actions', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex');
  await openLongPressMenu(getChatRow(page, 'Dara Okafor'));
  await getButton(page, 'Mute').waitFor();
  await captureScreen(page, 'chats-menu');

  await getButton(page, 'Mute').click();
  await getButton(page, 'Always').waitFor();
  await captureScreen(page, 'chats-mute');

  await getButton(page, 'Always').click();
  await chooseChatAction(page, 'Inès Moreau', 'Pin');
  await chooseChatAction(page, 'Kenji Sato', 'Archive');
  await page.getByRole('button', { name: /^Archived/ }).waitFor();
  await swipeChatRow(page, 'Dara Okafor');
  await captureScreen(page, 'chats-swipe');

  await getButton(page, 'Unmute').click();
  await chooseChatAction(page, 'Inès Moreau', 'Unpin');
  await page.getByRole('button', { name: /^Archived/ }).click();
  await getChatRow(page, 'Kenji Sato').waitFor();
  await captureScreen(page, 'chats-archived');

  await chooseChatAction(page, 'Kenji Sato', 'Unarchive');
  await page.getByText('No archived chats').waitFor();
  await captureScreen(page, 'chats-archived-empty');
});

test('chats search', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex');
  await page.getByRole('searchbox').fill('ma');
  await page.getByRole('heading', { name: 'Messages' }).waitFor();
  await captureScreen(page, 'chats-search', { allSizes: true });

  await page.getByRole('searchbox').fill('zzz');
  await page.getByText('No results').waitFor();
  await captureScreen(page, 'chats-search-empty');

  await goOffline(page);
  await page.getByRole('searchbox').fill('maya');
  await page.getByText('Connect to the internet to search messages').waitFor();
  await captureScreen(page, 'chats-search-offline');
});

test('chats with long content and an unsent message', async ({ createUser, openApp }) => {
  const user = await createUser();
  const peer = await createUser({
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
  });
  const arabicPeer = await createUser({ displayName: 'ليلى حداد' });
  await createFriendship(user, peer);
  const peerChatId = await createDirectConversation(user, peer);
  await sendMessage(peer, peerChatId, { body: 'A very long message. '.repeat(100) });
  const body = 'مرحبا، هل نلتقي غدا صباحا عند بداية الطريق قبل شروق الشمس؟';
  await sendMessage(arabicPeer, await createDirectConversation(arabicPeer, user), { body });
  const page = await openApp(user);
  await getChatRow(page, peer.displayName).waitFor();
  await captureScreen(page, 'chats-long-content', { allSizes: true });

  await goOffline(page);
  await getChatRow(page, peer.displayName).click();
  await sendText(page, 'On my way');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'chats-offline');
});

test('chats of a new user', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser());
  await page.getByText('No chats yet').waitFor();
  await captureScreen(page, 'chats-empty', { allSizes: true });
});

test('chats while loading', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', {
    beforeLoad: (newPage) => stallRequests(newPage, '**/conversations/sync-state'),
  });
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScreen(page, 'chats-loading');
});

test('chats after a server fault', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', {
    beforeLoad: (newPage) => failRequests(newPage, '**/conversations/sync-state'),
  });
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'chats-error');
});
