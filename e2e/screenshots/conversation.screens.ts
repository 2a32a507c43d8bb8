import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createBodies, sendTexts } from '../../test/chat/conversations';
import { test } from '../directChatFixture';
import {
  captureScreen,
  createDirectConversation,
  expect,
  goOffline,
  goOnline,
  sendMessage,
  stallRequests,
} from '../fixtures';
import {
  chooseMessageAction,
  getComposer,
  getMessage,
  openMessageMenu,
  sendText,
} from '../harness/conversationActions';
import { createGroup, removeMember } from '../harness/groups';

async function openChat(page: Page, title: string): Promise<void> {
  await page.getByText(title, { exact: true }).first().click();
  await expect(page.getByTestId('message').last()).toBeVisible();
}

async function closeSheet(page: Page): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close' })
    .click({ position: { x: 9, y: 9 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('direct chat', async ({ openDemoApp }) => {
  const [page, mayaPage] = [await openDemoApp('alex'), await openDemoApp('maya_l')];
  await openChat(mayaPage, 'Alex Rivera');
  await openChat(page, 'Maya Lindqvist');
  await expect(page.getByText('Online', { exact: true })).toBeVisible();
  await captureScreen(page, 'conversation-direct', { allSizes: true });

  const typing = getComposer(mayaPage).pressSequentially('a'.repeat(600), {
    delay: 1000,
    timeout: 0,
  });
  await expect(page.getByTestId('typing-bubble')).toBeVisible();
  await captureScreen(page, 'conversation-typing');
  await Promise.allSettled([typing, mayaPage.close()]);
});

test('menus and search', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex');
  await openChat(page, 'Maya Lindqvist');
  await openMessageMenu(page, 'That view! Which trail is it?');
  await captureScreen(page, 'conversation-message-menu', { allSizes: true });
  await page.getByRole('button', { name: 'Forward' }).click();
  await page.getByRole('checkbox', { name: 'Dara Okafor' }).click();
  await captureScreen(page, 'conversation-forward');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Chat options' }).last().click();
  await expect(page.getByRole('button', { name: 'Shared media' })).toBeInViewport();
  await captureScreen(page, 'conversation-menu');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Search this chat' }).click();
  await page.getByRole('searchbox', { name: 'Search this chat' }).fill('mirror');
  await expect(page.getByTestId('message-highlight')).toBeInViewport();
  await captureScreen(page, 'conversation-search');
});

test('group chat', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex');
  await openChat(page, 'Ridge Walkers');
  await page.getByRole('button', { name: /^Reactions: 👍 5/ }).click();
  await expect(page.getByRole('heading', { name: 'Reactions' })).toBeVisible();
  await captureScreen(page, 'conversation-reactions');
  await closeSheet(page);

  await getComposer(page).pressSequentially('Thanks @m');
  await expect(page.getByRole('button', { name: 'Mention Maya Lindqvist' })).toBeVisible();
  await captureScreen(page, 'conversation-mentions');

  await goOffline(page);
  await sendText(page, 'Count me in');
  await sendText(page, 'I have two free seats');
  await getComposer(page).fill('Leaving at 6:30');
  await captureScreen(page, 'conversation-group-offline', { allSizes: true });

  await openMessageMenu(page, 'I have two free seats');
  await captureScreen(page, 'conversation-unsent-menu');
});

test('kinds of text', async ({ chat, openApp }) => {
  const { alex, maya, id } = chat;
  const pinned = await sendMessage(maya, id, { body: 'The gate code is 4711' });
  await maya.api.put(`/messages/${pinned.id}/pin`);
  const deleted = await sendMessage(maya, id, { body: 'Wrong chat' });
  await maya.api.delete(`/messages/${deleted.id}?scope=everyone`);
  const edited = await sendMessage(alex, id, { body: 'Map' });
  const body =
    'The map is here (https://example.org/A_(b)). Bring water, there is none on the way.';
  await alex.api.patch(`/messages/${edited.id}`, { body });
  await sendMessage(maya, id, { body: 'مرحبا، هل سنلتقي غدا في الصباح عند بوابة الحديقة؟' });
  await sendMessage(alex, id, { body: '🥳' });
  await sendMessage(maya, id, { body: 'See you at the gate' });
  const page = await openApp(alex, chat);
  await expect(page.getByTestId('pinned-banner')).toBeVisible();
  await captureScreen(page, 'conversation-text', { allSizes: true });

  await chooseMessageAction(page, 'See you at the gate', 'Reply');
  await expect(page.getByText('Replying to Maya')).toBeVisible();
  await getComposer(page).fill('Figs\nButter\nFlour\nSugar\nEggs');
  await captureScreen(page, 'conversation-reply');

  await getComposer(page).fill('Too long. '.repeat(401));
  await captureScreen(page, 'conversation-too-long');
});

test('editing and deleting', async ({ chat, openApp }) => {
  await sendMessage(chat.alex, chat.id, { body: 'Meet at 6' });
  const page = await openApp(chat.alex, chat);
  await chooseMessageAction(page, 'Meet at 6', 'Delete for everyone');
  await expect(page.getByText('Delete for everyone?')).toBeVisible();
  await captureScreen(page, 'conversation-delete');
  await closeSheet(page);

  await chooseMessageAction(page, 'Meet at 6', 'Edit');
  await expect(page.getByText('Edit message')).toBeVisible();
  await captureScreen(page, 'conversation-edit');
});

test('unread messages', async ({ chat, openApp }) => {
  await sendTexts(chat.maya, chat.id, createBodies(30, 'Packing list, item'));
  const page = await openApp(chat.alex, chat);
  await expect(page.getByText('30 new messages')).toBeInViewport();
  await captureScreen(page, 'conversation-unread');
});

test('loading, failed and empty chats', async ({ chat, openApp }) => {
  const pattern = new RegExp(`/conversations(\\?|$|/${chat.id})`);
  const loadingPage = await openApp(chat.alex, {
    path: chat.path,
    beforeLoad: (page) => stallRequests(page, pattern),
  });
  await expect(loadingPage.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(loadingPage, 'conversation-loading');

  const errorPage = await openApp(chat.alex, {
    path: chat.path,
    beforeLoad: (page) => page.route(pattern, (route) => route.abort()),
  });
  await expect(errorPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(errorPage, 'conversation-error');

  const page = await openApp(chat.alex, chat);
  await expect(page.getByText('Say hello to Maya.')).toBeVisible();
  await captureScreen(page, 'conversation-empty');

  await page.goto(`/chat/${randomUUID()}`);
  await expect(page.getByText("This chat isn't available")).toBeVisible();
  await captureScreen(page, 'conversation-unavailable');
});

test('a stranger, then a block', async ({ createUser, openApp }) => {
  const user = await createUser();
  const stranger = await createUser({ displayName: 'Maximiliane von Hohenberg-Lichtenstein' });
  const id = await createDirectConversation(stranger, user);
  await sendMessage(stranger, id, { body: 'Hi! We met on the ridge walk last week' });
  const path = `/chat/${id}`;
  const [page, strangerPage] = [await openApp(user, { path }), await openApp(stranger, { path })];
  await expect(getMessage(page, 'Hi! We met on the ridge walk last week')).toBeVisible();
  await captureScreen(page, 'conversation-non-friend', { allSizes: true });

  await expect(strangerPage.getByText(/^Seen/)).toBeVisible();
  await goOffline(strangerPage);
  await sendText(strangerPage, 'Are you there?');
  await page.getByRole('button', { name: 'Block' }).click();
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await captureScreen(page, 'conversation-blocked');

  await goOnline(strangerPage);
  await expect(strangerPage.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(strangerPage, 'conversation-refused');
});

test('group restrictions', async ({ createUser, openApp }) => {
  const owner = await createUser({ displayName: 'Tomás Alves' });
  const member = await createUser({ displayName: 'Priya Raman' });
  const id = await createGroup(owner, [member]);
  await owner.api.patch(`/conversations/${id}`, { onlyAdminsSend: true });
  const body = `@${member.handle} is choosing the next book`;
  await sendMessage(owner, id, { body, mentionedUserIds: [member.id] });
  const page = await openApp(member, { path: `/chat/${id}` });
  await expect(page.getByText('Only admins can send messages here')).toBeVisible();
  await captureScreen(page, 'conversation-admins-only');

  await removeMember(owner, id, member);
  await expect(page.getByText("You're no longer in this group")).toBeVisible();
  await captureScreen(page, 'conversation-removed');
});

test('readers of a group message', async ({ createUser, openApp }) => {
  const [owner, member] = [await createUser(), await createUser({ displayName: 'Priya Raman' })];
  const id = await createGroup(owner, [member]);
  await sendMessage(owner, id, { body: 'Chapter 4 by Friday' });
  await openApp(member, { path: `/chat/${id}` });
  const page = await openApp(owner, { path: `/chat/${id}` });
  await expect(page.getByText('Seen by 1')).toBeVisible();
  await chooseMessageAction(page, 'Chapter 4 by Friday', 'Seen by 1');
  await expect(page.getByRole('heading', { name: 'Seen by 1' })).toBeVisible();
  await captureScreen(page, 'conversation-readers');
});

test('a deleted user', async ({ chat, database, openApp }) => {
  await sendMessage(chat.maya, chat.id, { body: 'Goodbye for now' });
  await database.query(
    `UPDATE users SET handle = NULL, status = 'pendingDeletion', erased_at = now() WHERE id = $1`,
    [chat.maya.id],
  );
  const page = await openApp(chat.alex, chat);
  await expect(page.getByText('This account was deleted')).toBeVisible();
  await captureScreen(page, 'conversation-deleted-user');
});

test('emoji picker', async ({ chat, openApp }) => {
  await sendMessage(chat.maya, chat.id, { body: 'We got the tickets' });
  const page = await openApp(chat.alex, chat);
  await openMessageMenu(page, 'We got the tickets');
  await page.getByRole('button', { name: 'More reactions' }).click();
  await expect(page.getByText('😀')).toBeInViewport();
  await captureScreen(page, 'conversation-emoji-picker', { allSizes: true });
});
