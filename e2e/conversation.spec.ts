import { test } from './directChatFixture';
import { createDirectConversation, expect, goOffline, goOnline, sendMessage } from './fixtures';
import {
  chooseMessageAction,
  getComposer,
  getMessage,
  openMessageMenu,
  sendText,
} from './harness/conversationActions';
import { createGroup } from './harness/groups';

test('a reply reaches the other user with its quote', async ({ chat, openApp }) => {
  await sendMessage(chat.maya, chat.id, { body: 'Lunch on Sunday?' });
  const [alexPage, mayaPage] = [await openApp(chat.alex, chat), await openApp(chat.maya, chat)];

  await chooseMessageAction(alexPage, 'Lunch on Sunday?', 'Reply');
  await expect(alexPage.getByText('Replying to Maya')).toBeVisible();
  await sendText(alexPage, 'Yes please');

  const quote = getMessage(mayaPage, 'Yes please').getByTestId('message-quote');
  await expect(quote).toContainText('Lunch on Sunday?');
});

test('a swipe to the left starts a reply', async ({ chat, openApp }) => {
  await sendMessage(chat.maya, chat.id, { body: 'Lunch on Sunday?' });
  const page = await openApp(chat.alex, chat);
  await getMessage(page, 'Lunch on Sunday?').hover();
  const { y } = (await getMessage(page, 'Lunch on Sunday?').boundingBox())!;

  await page.mouse.move(340, y + 15);
  await page.mouse.down();
  await page.mouse.move(200, y + 15, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('Replying to Maya')).toBeVisible();
});

test('Delete for me leaves the message with the other user', async ({ chat, openApp }) => {
  await sendMessage(chat.maya, chat.id, { body: 'Spoiler' });
  const alexPage = await openApp(chat.alex, chat);

  await chooseMessageAction(alexPage, 'Spoiler', 'Delete for me');
  await alexPage.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(alexPage.getByText('No messages yet').last()).toBeVisible();
  await expect(getMessage(await openApp(chat.maya, chat), 'Spoiler')).toBeVisible();
});

test('Delete for everyone removes the text from bubble and quote', async ({ chat, openApp }) => {
  const original = await sendMessage(chat.alex, chat.id, { body: 'Wrong chat' });
  await sendMessage(chat.maya, chat.id, { body: 'Was it?', replyToId: original.id });
  const [alexPage, mayaPage] = [await openApp(chat.alex, chat), await openApp(chat.maya, chat)];
  await expect(getMessage(mayaPage, 'Wrong chat')).toBeVisible();

  await chooseMessageAction(alexPage, 'Wrong chat', 'Delete for everyone');
  await alexPage.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(mayaPage.getByText('This message was deleted')).toHaveCount(2);
  await expect(mayaPage.getByText('Wrong chat')).toHaveCount(0);
});

test('the sender sees who reacted', async ({ chat, openApp }) => {
  await sendMessage(chat.maya, chat.id, { body: 'I passed!' });
  const [alexPage, mayaPage] = [await openApp(chat.alex, chat), await openApp(chat.maya, chat)];

  const menu = await openMessageMenu(alexPage, 'I passed!');
  await menu.getByRole('checkbox', { name: 'React with ❤️' }).click();
  await mayaPage.getByRole('button', { name: 'Reactions: ❤️ 1' }).click();

  await expect(mayaPage.getByRole('dialog').getByText('Alex Rivera')).toBeVisible();
});

test('any emoji of the full keyboard is a reaction', async ({ chat, openApp }) => {
  await sendMessage(chat.maya, chat.id, { body: 'I passed!' });
  const page = await openApp(chat.alex, chat);

  await chooseMessageAction(page, 'I passed!', 'More reactions');
  await page.locator('[tabindex="0"]', { hasText: /^😁$/ }).click();

  await expect(page.getByRole('button', { name: 'Reactions: 😁 1' })).toBeVisible();
});

test('an edit reaches the other user, marked as edited', async ({ chat, openApp }) => {
  await sendMessage(chat.alex, chat.id, { body: 'Meet at 6' });
  const [alexPage, mayaPage] = [await openApp(chat.alex, chat), await openApp(chat.maya, chat)];

  await chooseMessageAction(alexPage, 'Meet at 6', 'Edit');
  await expect(getComposer(alexPage)).toHaveValue('Meet at 6');
  await getComposer(alexPage).fill('Meet at 7');
  await alexPage.getByRole('button', { name: 'Save changes' }).click();

  await expect(getMessage(mayaPage, 'Meet at 7')).toContainText('edited');
});

test('a message is forwarded to two chats at once', async ({ chat, createUser, openApp }) => {
  const dara = await createUser({ displayName: 'Dara Okafor' });
  const groupId = await createGroup(chat.alex, [dara], 'Book Club');
  const directId = await createDirectConversation(chat.alex, dara);
  await sendMessage(chat.maya, chat.id, { body: 'Doors open at 8' });
  const alexPage = await openApp(chat.alex, chat);

  await chooseMessageAction(alexPage, 'Doors open at 8', 'Forward');
  await alexPage.getByRole('checkbox', { name: 'Book Club' }).click();
  await alexPage.getByRole('checkbox', { name: 'Dara Okafor' }).click();
  await alexPage.getByRole('button', { name: 'Send to 2 chats' }).click();

  for (const id of [groupId, directId]) {
    const daraPage = await openApp(dara, { path: `/chat/${id}` });
    await expect(getMessage(daraPage, 'Doors open at 8')).toContainText('Forwarded');
  }
});

test('a mention chosen from the suggestions is a link', async ({ createUser, openApp }) => {
  const [alex, ines] = [await createUser(), await createUser({ displayName: 'Inès Moreau' })];
  const path = `/chat/${await createGroup(alex, [ines])}`;
  const [alexPage, inesPage] = [await openApp(alex, { path }), await openApp(ines, { path })];

  await getComposer(alexPage).pressSequentially('Thanks @ines');
  await alexPage.getByRole('button', { name: 'Mention Inès Moreau' }).click();
  await alexPage.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(inesPage.getByRole('link', { name: `@${ines.handle}` })).toBeVisible();
});

test("a pinned message appears in the other user's banner", async ({ chat, openApp }) => {
  await sendMessage(chat.maya, chat.id, { body: 'The gate code is 4711' });
  const [alexPage, mayaPage] = [await openApp(chat.alex, chat), await openApp(chat.maya, chat)];

  await chooseMessageAction(alexPage, 'The gate code is 4711', 'Pin');

  await expect(mayaPage.getByTestId('pinned-banner')).toContainText('The gate code is 4711');
});

test('Copy puts the text on the clipboard', async ({ chat, openApp }) => {
  await sendMessage(chat.maya, chat.id, { body: 'The gate code is 4711' });
  const page = await openApp(chat.alex, chat);

  await chooseMessageAction(page, 'The gate code is 4711', 'Copy');

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('The gate code is 4711');
});

test('a draft is still there after leaving the chat', async ({ chat, openApp }) => {
  const page = await openApp(chat.alex, chat);
  await getComposer(page).fill('About the tickets');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('About the tickets').first().click();

  await expect(getComposer(page)).toHaveValue('About the tickets');
});

test('an unsent message can be deleted offline', async ({ chat, openApp }) => {
  const page = await openApp(chat.alex, chat);
  await expect(page.getByText('Say hello to Maya.')).toBeVisible();
  await goOffline(page);
  await sendText(page, 'Never mind');

  await chooseMessageAction(page, 'Never mind', 'Delete');

  await expect(page.getByText('Say hello to Maya.')).toBeVisible();
});

test('a message is listed under its local day and time', async ({ chat, database, openApp }) => {
  const { id } = await sendMessage(chat.maya, chat.id, { body: 'Good morning' });
  await database.query(`UPDATE messages SET created_at = '2025-01-10T23:30:00Z' WHERE id = $1`, [
    id,
  ]);

  const page = await openApp(chat.alex, {
    path: chat.path,
    timezoneId: 'Asia/Tokyo',
    locale: 'ja-JP',
  });

  await expect(page.getByRole('heading', { name: '11 January 2025' })).toBeVisible();
  await expect(getMessage(page, 'Good morning')).toContainText('08:30');
});

test('a fast phone clock does not shorten the deletion window', async ({
  chat,
  database,
  openApp,
}) => {
  const { id } = await sendMessage(chat.alex, chat.id, { body: 'Sent 54 minutes ago' });
  await database.query(
    `UPDATE messages SET created_at = created_at - interval '54 minutes' WHERE id = $1`,
    [id],
  );
  const page = await openApp(chat.alex, {
    path: chat.path,
    beforeLoad: (newPage) => newPage.clock.install({ time: Date.now() + 7 * 60_000 }),
  });

  const menu = await openMessageMenu(page, 'Sent 54 minutes ago');

  await expect(menu.getByRole('button', { name: 'Delete for everyone' })).toBeVisible();
});

test('five lines and Send stay on a screen shortened by the keyboard', async ({
  chat,
  openApp,
}) => {
  await sendMessage(chat.maya, chat.id, { body: 'What do we need?' });
  const page = await openApp(chat.alex, { path: chat.path, viewport: { width: 360, height: 540 } });

  await getComposer(page).fill('Figs\nButter\nFlour\nSugar\nEggs');

  await expect
    .poll(() => getComposer(page).evaluate((input) => input.scrollHeight - input.clientHeight))
    .toBe(0);
  await expect(page.getByRole('button', { name: 'Send' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('What do we need?').last()).toBeInViewport({ ratio: 1 });
});

test('a refused message is sent by Retry once the block is lifted', async ({ chat, openApp }) => {
  const page = await openApp(chat.alex, chat);
  await expect(page.getByText('Say hello to Maya.')).toBeVisible();
  await goOffline(page);
  await sendText(page, 'Are you there?');
  await chat.maya.api.put(`/blocks/${chat.alex.id}`);
  await goOnline(page);
  await expect(getMessage(page, 'Are you there?')).toContainText("You can't message this user");
  await chat.maya.api.delete(`/blocks/${chat.alex.id}`);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByTestId('message-sent')).toBeVisible();
});

test("a group's owner deletes a member's message for everyone", async ({ createUser, openApp }) => {
  const [owner, member] = [await createUser(), await createUser()];
  const id = await createGroup(owner, [member]);
  const message = await sendMessage(member, id, { body: 'Buy my tent' });
  const page = await openApp(owner, { path: `/chat/${id}` });

  await chooseMessageAction(page, 'Buy my tent', 'Delete for everyone');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect
    .poll(async () => (await member.api.get(`/messages/${message.id}`)).data.deletedForAll)
    .toBe(true);
});

test('the sender in a group sees how many have seen a message', async ({ createUser, openApp }) => {
  const [sender, reader, absent] = [await createUser(), await createUser(), await createUser()];
  const path = `/chat/${await createGroup(sender, [reader, absent])}`;
  const page = await openApp(sender, { path });
  await sendText(page, 'Trailhead at 7');

  await openApp(reader, { path });

  await expect(page.getByText('Seen by 1')).toBeVisible();
});
