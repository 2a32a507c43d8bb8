import {
  buildCredentials,
  createDirectConversation,
  createFriendship,
  expect,
  goOffline,
  goOnline,
  sendMessage,
  test as base,
  type TestUser,
} from './fixtures';
import { getButton, getField, submitSignUp } from './harness/authActions';
import {
  chooseChatAction,
  getChatRow,
  swipeChatRow,
  waitForStoredText,
} from './harness/chatActions';
import { sendText } from './harness/conversationActions';

interface Chat {
  alex: TestUser;
  maya: TestUser;
  conversationId: string;
  path: string;
}

const test = base.extend<{ chat: Chat }>({
  chat: async ({ createUser }, use) => {
    const alex = await createUser({ displayName: 'Alex' });
    const maya = await createUser({ displayName: 'Maya' });
    await createFriendship(alex, maya);
    const conversationId = await createDirectConversation(alex, maya);
    await sendMessage(maya, conversationId, { body: 'Good morning' });
    await use({ alex, maya, conversationId, path: `/chat/${conversationId}` });
  },
});

test('Acceptance check 1: a new user sees the empty Chats with "Find friends"', async ({
  openApp,
}) => {
  const page = await openApp(undefined, { path: '/sign-up' });

  await submitSignUp(page, buildCredentials());
  await getButton(page, 'Skip').click();

  await expect(page.getByText('No chats yet')).toBeVisible();
  await getButton(page, 'Find friends').click();
  await expect(page.getByPlaceholder('Search by handle')).toBeVisible();
});

test('Acceptance check 2: a friend sees "typing…", gets the text, and the sender sees "seen"', async ({
  chat,
  openApp,
}) => {
  const alexPage = await openApp(chat.alex, { path: chat.path });
  const mayaPage = await openApp(chat.maya);
  await expect(getChatRow(mayaPage, 'Alex')).toHaveAccessibleName(/Online/);

  await expect(async () => {
    await getField(alexPage, 'Message').pressSequentially('Hi');
    await expect(getChatRow(mayaPage, 'Alex')).toContainText('typing…', { timeout: 2000 });
  }).toPass();
  await sendText(alexPage, 'Coffee at ten?');
  await expect(getChatRow(mayaPage, 'Alex')).toHaveAccessibleName(
    /1 unread message, Coffee at ten/,
  );
  await expect(alexPage.getByTestId('message-sent')).toBeVisible();

  await getChatRow(mayaPage, 'Alex').click();

  await expect(mayaPage.getByTestId('message').getByText('Coffee at ten?')).toBeVisible();
  await expect(alexPage.getByTestId('message-seen')).toBeVisible();
});

test('Acceptance check 3: three messages sent in flight mode show clocks, then arrive in order', async ({
  chat,
  openApp,
}) => {
  const alexPage = await openApp(chat.alex, { path: chat.path });
  const mayaPage = await openApp(chat.maya, { path: chat.path });
  await alexPage.getByTestId('message').getByText('Good morning').waitFor();
  await goOffline(alexPage);
  for (const text of ['First', 'Second', 'Third']) await sendText(alexPage, text);
  await expect(alexPage.getByTestId('message-pending')).toHaveCount(3);
  await expect(alexPage.getByText('Waiting for network').filter({ visible: true })).toBeVisible();

  await goOnline(alexPage);

  await expect(alexPage.getByTestId('message-seen')).toHaveCount(3);
  const rowTops = [];
  for (const text of ['First', 'Second', 'Third']) {
    rowTops.push((await mayaPage.getByTestId('message').getByText(text).boundingBox())!.y);
  }
  expect(rowTops).toEqual([...rowTops].sort((first, second) => first - second));
});

test('a new chat starts from "+" and reaches the friend', async ({ createUser, openApp }) => {
  const alex = await createUser({ displayName: 'Alex' });
  const dara = await createUser({ displayName: 'Dara' });
  await createFriendship(alex, dara);
  const [alexPage, daraPage] = [await openApp(alex), await openApp(dara)];

  await getButton(alexPage, 'New chat or group').click();
  await getButton(alexPage, 'New chat').click();
  await alexPage.getByRole('button', { name: /Dara/ }).click();
  await sendText(alexPage, 'Hello Dara');

  await expect(getChatRow(daraPage, 'Alex')).toContainText('Hello Dara');
});

test('a chat that was never opened is readable after an offline start', async ({
  chat,
  openApp,
}) => {
  await sendMessage(chat.maya, chat.conversationId, { body: 'Are you up?' });
  const page = await openApp(chat.alex);
  await waitForStoredText(page, 'Good morning');
  await goOffline(page);

  await page.reload();
  await expect(page.getByText('Waiting for network')).toBeVisible();
  await getChatRow(page, 'Maya').click();

  await expect(page.getByTestId('message').getByText('Good morning')).toBeVisible();
});

test('a draft shows in the list and survives a restart', async ({ chat, openApp }) => {
  const page = await openApp(chat.alex, { path: chat.path });
  await page.getByTestId('message').getByText('Good morning').waitFor();
  await getField(page, 'Message').fill('About the tickets');
  await waitForStoredText(page, 'About the tickets');

  await page.goto('/');

  await expect(getChatRow(page, 'Maya')).toContainText('Draft: About the tickets');
});

test('a draft leaves the list when its chat loses the composer', async ({ chat, openApp }) => {
  const page = await openApp(chat.alex, { path: chat.path });
  await getField(page, 'Message').fill('About the tickets');
  await getButton(page, 'Back').click();
  await getChatRow(page, 'Maya').getByText('About the tickets').waitFor();

  await chat.maya.api.put(`/blocks/${chat.alex.id}`);

  await expect(getChatRow(page, 'Maya')).toContainText('Good morning');
});

test('a row with an unsent message shows the time of that message', async ({
  chat,
  database,
  openApp,
}) => {
  await database.query('UPDATE conversations SET last_message_at = $1 WHERE id = $2', [
    '2025-01-10T12:00:00Z',
    chat.conversationId,
  ]);
  const page = await openApp(chat.alex, { path: chat.path });
  await page.getByTestId('message').getByText('Good morning').waitFor();
  await goOffline(page);

  await sendText(page, 'Long time no see');
  await getButton(page, 'Back').click();

  await expect(getChatRow(page, 'Maya')).toContainText(/\d:\d\d/);
});

test('a reaction, an edit and a pin made while offline arrive on reconnect', async ({
  chat,
  openApp,
}) => {
  const { id } = await sendMessage(chat.maya, chat.conversationId, { body: 'Meet at 7' });
  const page = await openApp(chat.alex, { path: chat.path });
  await page.getByTestId('message').getByText('Meet at 7').waitFor();
  await goOffline(page);
  await chat.maya.api.patch(`/messages/${id}`, { body: 'Meet at 8' });
  await chat.maya.api.put(`/messages/${id}/reaction`, { emoji: '🎉' });
  await chat.maya.api.put(`/messages/${id}/pin`);

  await goOnline(page);

  await expect(page.getByTestId('message').getByText('Meet at 8')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Reactions: 🎉/ })).toBeVisible();
  await expect(page.getByTestId('pinned-banner')).toContainText('Meet at 8');
});

test("pinning a chat moves it to the top on the user's other device", async ({
  chat,
  createUser,
  openApp,
}) => {
  const dara = await createUser({ displayName: 'Dara' });
  await sendMessage(dara, await createDirectConversation(dara, chat.alex), { body: 'Newer' });
  const [phone, tablet] = [await openApp(chat.alex), await openApp(chat.alex)];
  const getRowTop = async (title: string) => (await getChatRow(tablet, title).boundingBox())!.y;

  await swipeChatRow(phone, 'Maya');
  await getButton(phone, 'Pin').click();

  await expect(getChatRow(tablet, 'Maya')).toHaveAccessibleName(/Pinned$/);
  await expect.poll(async () => (await getRowTop('Maya')) < (await getRowTop('Dara'))).toBe(true);
});

test("an archived chat leaves the list on the user's other device", async ({ chat, openApp }) => {
  const [phone, tablet] = [await openApp(chat.alex), await openApp(chat.alex)];
  await getChatRow(tablet, 'Maya').waitFor();

  await swipeChatRow(phone, 'Maya');
  await getButton(phone, 'Archive').click();

  await expect(getChatRow(tablet, 'Maya')).toBeHidden();
});

test('Unarchive returns a chat to the list', async ({ chat, openApp }) => {
  await chat.alex.api.patch(`/conversations/${chat.conversationId}/settings`, { isArchived: true });
  const page = await openApp(chat.alex);
  await page.getByRole('button', { name: /^Archived/ }).click();

  await chooseChatAction(page, 'Maya', 'Unarchive');
  await getButton(page, 'Back to chats').click();

  await expect(getChatRow(page, 'Maya')).toBeVisible();
});

test("a muted chat keeps its count and leaves the tab badge on the user's other device", async ({
  chat,
  openApp,
}) => {
  const [phone, tablet] = [await openApp(chat.alex), await openApp(chat.alex)];
  await tablet.getByRole('tab', { name: 'Chats, 1' }).waitFor();

  await chooseChatAction(phone, 'Maya', 'Mute');
  await getButton(phone, 'For 8 hours').click();

  await expect(getChatRow(tablet, 'Maya')).toHaveAccessibleName(/1 unread message.*Muted/);
  await expect(tablet.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('a search result opens the chat at an old message', async ({ chat, openApp }) => {
  await sendMessage(chat.maya, chat.conversationId, { body: 'The café opens at nine' });
  await Promise.all(
    Array.from({ length: 80 }, () =>
      sendMessage(chat.maya, chat.conversationId, { body: 'Later' }),
    ),
  );
  const page = await openApp(chat.alex);

  await page.getByRole('searchbox').fill('CAFE');
  await page.getByRole('button', { name: /The café opens at nine/ }).click();

  await expect(page.getByTestId('message').getByText('The café opens at nine')).toBeInViewport();
});

test('a deleted message leaves the displayed search results', async ({ chat, openApp }) => {
  const { id } = await sendMessage(chat.maya, chat.conversationId, { body: 'Door code 4711' });
  const page = await openApp(chat.alex);
  await page.getByRole('searchbox').fill('door');
  await page.getByRole('heading', { name: 'Messages' }).waitFor();

  await chat.maya.api.delete(`/messages/${id}?scope=everyone`);

  await expect(page.getByText('No results')).toBeVisible();
});

test('a message from 23:30 UTC is listed at 8:30 AM in Tokyo', async ({
  chat,
  database,
  openApp,
}) => {
  await database.query('UPDATE conversations SET last_message_at = $1 WHERE id = $2', [
    '2027-01-10T23:30:00Z',
    chat.conversationId,
  ]);

  const page = await openApp(chat.alex, {
    timezoneId: 'Asia/Tokyo',
    beforeLoad: (newPage) => newPage.clock.install({ time: '2027-01-11T03:00:00Z' }),
  });

  await expect(getChatRow(page, 'Maya')).toContainText('8:30 AM');
});
