import { expect, type Locator, type Page } from '@playwright/test';

import { openLongPressMenu } from './chatActions';

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

/** The row whose own text is `text`. A reply that only quotes it does not match. */
export function getMessage(page: Page, text: string): Locator {
  const ownText = page
    .getByTestId('message-text')
    .filter({ has: page.getByText(text, { exact: true }) });
  return page.getByTestId('message').filter({ has: ownText });
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(getComposer(page)).toHaveValue('');
}

export function openMessageMenu(page: Page, text: string): Promise<Locator> {
  return openLongPressMenu(getMessage(page, text).getByTestId('message-text'));
}

export async function chooseMessageAction(page: Page, text: string, label: string): Promise<void> {
  const menu = await openMessageMenu(page, text);
  await menu.getByRole('button', { name: label, exact: true }).click();
}
