import type { Locator, Page, Route } from '@playwright/test';

import { createBodies, sendTexts } from '../test/chat/conversations';
import { test } from './directChatFixture';
import { expect, sendMessage } from './fixtures';
import { getMessage, sendText } from './harness/conversationActions';

const NEWEST_BUTTON = { name: /^Go to the newest message/ };
const PAGING_REQUEST = /(before|after)Sequence/;

/** Makes paging fail, so that the test chooses when a page arrives: at the press of a button. */
function blockPaging(page: Page): Promise<unknown> {
  return page.route(PAGING_REQUEST, (route) => route.abort());
}

/** Scrolls to the paging button named `name`, and lets the next paging request succeed. */
async function scrollToPagingButton(page: Page, name: string, deltaY: number): Promise<Locator> {
  const button = page.getByRole('button', { name });
  await page.mouse.move(100, 400);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(button).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
  await button.hover();
  await page.unroute(PAGING_REQUEST);
  return button;
}

test('the visible row stays in position when older messages are prepended', async ({
  chat,
  openApp,
}) => {
  const bodies = createBodies(100, 'Note').map((note, index) => note + '\nmore'.repeat(index % 5));
  await sendTexts(chat.alex, chat.id, bodies);
  const page = await openApp(chat.alex, { path: chat.path, beforeLoad: blockPaging });
  await expect(getMessage(page, bodies[99]!)).toBeInViewport();
  const button = await scrollToPagingButton(page, 'Load earlier messages', -2000);
  const visibleRow = getMessage(page, 'Note 56');
  const { y: expectedY } = (await visibleRow.boundingBox())!;

  await button.click();

  await expect(getMessage(page, bodies[49]!)).toBeInViewport();
  // Scroll offsets are whole pixels, and row positions are not.
  await expect
    .poll(async () => Math.abs((await visibleRow.boundingBox())!.y - expectedY))
    .toBeLessThan(1);
});

test('a chat opens at its first unread message, however far back', async ({ chat, openApp }) => {
  await sendTexts(chat.maya, chat.id, createBodies(130, 'Note'));

  const page = await openApp(chat.alex, chat);

  await expect(getMessage(page, 'Note 1')).toBeInViewport();
  await expect(page.getByText('130 new messages')).toBeInViewport();
});

test('scrolling down from an old message skips none', async ({ chat, openApp }) => {
  const [firstNote] = await sendTexts(chat.alex, chat.id, createBodies(90, 'Note'));
  const path = `${chat.path}?messageId=${firstNote!.id}`;
  const page = await openApp(chat.alex, { path, beforeLoad: blockPaging });
  await expect(getMessage(page, 'Note 1')).toBeInViewport();
  const button = await scrollToPagingButton(page, 'Load newer messages', 2000);

  await button.click();

  await expect(getMessage(page, 'Note 27')).toBeInViewport();
  await expect(getMessage(page, 'Note 20')).toBeInViewport();
});

test('a quote jumps to an old message and highlights it', async ({ chat, openApp }) => {
  const notes = await sendTexts(chat.alex, chat.id, createBodies(200, 'Note'));
  await sendMessage(chat.alex, chat.id, { body: 'Remember this?', replyToId: notes[39]!.id });
  const page = await openApp(chat.alex, chat);

  await page.getByTestId('message-quote').getByText('Note 40').click();

  await expect(getMessage(page, 'Note 40').getByTestId('message-highlight')).toBeInViewport();
});

test('the button returns from an old message to the newest', async ({ chat, openApp }) => {
  const notes = await sendTexts(chat.alex, chat.id, createBodies(200, 'Note'));
  const page = await openApp(chat.alex, { path: `${chat.path}?messageId=${notes[39]!.id}` });
  await expect(getMessage(page, 'Note 40')).toBeInViewport();

  await page.getByRole('button', NEWEST_BUTTON).click();

  await expect(getMessage(page, 'Note 200')).toBeInViewport();
  await expect(page.getByRole('button', NEWEST_BUTTON)).toBeHidden();
});

test('the button reaches the newest message on a slow device', async ({ chat, openApp }) => {
  const bodies = createBodies(48, 'Note').map((note, index) =>
    index % 4 === 0 ? note + '\nmore'.repeat(3) : note,
  );
  const notes = await sendTexts(chat.alex, chat.id, bodies);
  const page = await openApp(chat.alex, { path: `${chat.path}?messageId=${notes[1]!.id}` });
  await expect(getMessage(page, 'Note 2')).toBeInViewport();
  await sendTexts(chat.maya, chat.id, createBodies(13, 'Reply'));
  await expect(page.getByRole('button', NEWEST_BUTTON)).toHaveAccessibleName(/13 new messages$/);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 6 });

  await page.getByRole('button', NEWEST_BUTTON).click();

  await expect(getMessage(page, 'Reply 13')).toBeInViewport({ ratio: 0.9 });
});

test('the button counts unread messages that are not loaded', async ({ chat, openApp }) => {
  await sendTexts(chat.maya, chat.id, createBodies(140, 'Note'));

  const page = await openApp(chat.alex, chat);

  await expect(getMessage(page, 'Note 1')).toBeInViewport();
  // The first view shows between 11 and 20 of the 140 messages.
  await expect(page.getByRole('button', NEWEST_BUTTON)).toHaveAccessibleName(/12\d new messages$/);
});

test('the button counts the rows displayed while the first unread message loads', async ({
  chat,
  openApp,
}) => {
  await sendTexts(chat.maya, chat.id, createBodies(90, 'Note'));
  const pendingRoutes: Route[] = [];
  const page = await openApp(chat.alex, {
    path: chat.path,
    beforeLoad: (page) => page.route(/afterSequence/, (route) => void pendingRoutes.push(route)),
  });
  // The first view shows between 11 and 20 messages: of the newest 50, and then of all 90.
  await expect(page.getByRole('button', NEWEST_BUTTON)).toHaveAccessibleName(/3\d new messages$/);
  await expect.poll(() => pendingRoutes).toHaveLength(1);

  await pendingRoutes[0]!.continue();

  await expect(page.getByRole('button', NEWEST_BUTTON)).toHaveAccessibleName(/7\d new messages$/);
});

test('a message that arrives below the view is counted', async ({ chat, openApp }) => {
  const notes = await sendTexts(chat.alex, chat.id, createBodies(45, 'Note'));
  const page = await openApp(chat.alex, { path: `${chat.path}?messageId=${notes[4]!.id}` });
  await expect(getMessage(page, 'Note 5')).toBeInViewport();

  await sendMessage(chat.maya, chat.id, { body: 'Are you there?' });

  await expect(page.getByRole('button', NEWEST_BUTTON)).toHaveAccessibleName(/1 new message$/);
  await expect(getMessage(page, 'Note 5')).toBeInViewport();
});

test('the list follows a message that arrives at its end', async ({ chat, openApp }) => {
  await sendTexts(chat.alex, chat.id, createBodies(45, 'Note'));
  const page = await openApp(chat.alex, chat);
  await expect(getMessage(page, 'Note 45')).toBeInViewport();

  await sendMessage(chat.maya, chat.id, { body: 'Are you there?' });

  await expect(getMessage(page, 'Are you there?')).toBeInViewport({ ratio: 0.9 });
});

test('sending from an old position shows the sent message', async ({ chat, openApp }) => {
  const notes = await sendTexts(chat.alex, chat.id, createBodies(45, 'Note'));
  const page = await openApp(chat.alex, { path: `${chat.path}?messageId=${notes[4]!.id}` });
  await expect(getMessage(page, 'Note 5')).toBeInViewport();

  await sendText(page, 'Back to now');

  await expect(getMessage(page, 'Back to now')).toBeInViewport();
});

test("a search steps through the other user's messages, newest first", async ({
  chat,
  openApp,
}) => {
  await sendTexts(chat.maya, chat.id, [
    'The café opens at 9',
    ...createBodies(120, 'Note'),
    'Cafe at 10?',
  ]);
  const page = await openApp(chat.alex, chat);
  await page.getByRole('button', { name: 'Search this chat' }).click();
  await page.getByRole('searchbox', { name: 'Search this chat' }).fill('CAFE');
  await expect(getMessage(page, 'Cafe at 10?').getByTestId('message-highlight')).toBeInViewport();

  await page.getByRole('button', { name: 'Earlier result' }).click();

  const olderResult = getMessage(page, 'The café opens at 9');
  await expect(olderResult.getByTestId('message-highlight')).toBeInViewport();
  await expect(page.getByText('2 of 2')).toBeVisible();
});
