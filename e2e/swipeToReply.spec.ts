import type { Locator } from '@playwright/test';

import { deleteForEveryone, sendTexts } from '../test/chat/conversations';
import { test } from './directChatFixture';
import { expect } from './fixtures';
import { getMessage } from './harness/conversationActions';

/** Drags `row` to the left, beyond the distance that replies, and keeps the button down. */
async function dragRow(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover({ position: { x: 340, y: 15 } });
  const { y } = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(200, y + 15, { steps: 10 });
}

async function getTextX(row: Locator): Promise<number> {
  return (await row.getByTestId('message-text').boundingBox())!.x;
}

test('a swipe moves only the row under the finger', async ({ chat, openApp }) => {
  await sendTexts(chat.maya, chat.id, ['First', 'Second']);
  const page = await openApp(chat.alex, chat);
  const [firstRow, secondRow] = [getMessage(page, 'First'), getMessage(page, 'Second')];
  const initialX = await getTextX(secondRow);

  await dragRow(firstRow);

  await expect.poll(() => getTextX(firstRow)).toBeLessThan(initialX);
  expect(await getTextX(secondRow)).toBe(initialX);
});

test('a second swipe replies to its own message', async ({ chat, openApp }) => {
  await sendTexts(chat.maya, chat.id, ['First', 'Second']);
  const page = await openApp(chat.alex, chat);
  const firstRow = getMessage(page, 'First');
  const initialX = await getTextX(firstRow);
  await dragRow(firstRow);
  await page.mouse.up();
  await expect(page.getByTestId('composer-quote')).toContainText('First');
  await expect.poll(() => getTextX(firstRow)).toBe(initialX);

  await dragRow(getMessage(page, 'Second'));
  await page.mouse.up();

  await expect(page.getByTestId('composer-quote')).toContainText('Second');
});

test('a swipe on a deleted message replies to no other', async ({ chat, openApp }) => {
  const [, deletedMessage] = await sendTexts(chat.maya, chat.id, ['First', 'Second']);
  await deleteForEveryone(chat.maya, deletedMessage!.id);
  const page = await openApp(chat.alex, chat);
  await getMessage(page, 'First').click();

  await dragRow(page.getByTestId('message').filter({ hasText: /deleted/i }));
  await page.mouse.up();

  await expect(page.getByTestId('composer-quote')).toBeHidden();
});
