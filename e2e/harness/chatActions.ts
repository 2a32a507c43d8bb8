import type { Locator, Page } from '@playwright/test';

/** A row of the chats list. Its label is the title, then its status and preview, with commas. */
export function getChatRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

/** Presses `target` until its menu opens. A busy page can miss a long press of a fixed duration. */
export async function openLongPressMenu(target: Locator): Promise<Locator> {
  const page = target.page();
  const menu = page.getByRole('dialog');
  await target.hover();
  await page.mouse.down();
  await menu.waitFor();
  await page.mouse.up();
  return menu;
}

export async function chooseChatAction(page: Page, title: string, action: string): Promise<void> {
  const menu = await openLongPressMenu(getChatRow(page, title));
  await menu.getByRole('button', { name: action, exact: true }).click();
}

export async function swipeChatRow(page: Page, title: string): Promise<void> {
  const row = getChatRow(page, title);
  await row.hover({ position: { x: 330, y: 30 } });
  const { y } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(80, y + 30, { steps: 10 });
  await page.mouse.up();
}

/** Waits until the device has stored `text`, so that a restart finds it. */
export async function waitForStoredText(page: Page, text: string): Promise<void> {
  await page.waitForFunction((value) => Object.values(localStorage).join().includes(value), text);
}
