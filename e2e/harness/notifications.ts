import { expect, type Page } from '@playwright/test';
import type { Client } from 'pg';

import type { TestUser } from './users';

declare global {
  var notificationTray: Set<{ body?: string; onclick?: () => void }>;
}

/** Replaces the browser's notifications, which Playwright can neither read nor press. */
export async function installNotificationTray(page: Page, permission = 'granted'): Promise<void> {
  await page.addInitScript((initialPermission) => {
    globalThis.notificationTray = new Set();
    function TrayNotification(_title: string, { body }: NotificationOptions) {
      const notification = { body, close: () => notificationTray.delete(notification) };
      notificationTray.add(notification);
      return notification;
    }
    TrayNotification.permission = initialPermission;
    TrayNotification.requestPermission = async () => (TrayNotification.permission = 'granted');
    Object.assign(window, { Notification: TrayNotification });
  }, permission);
}

export function listTrayTexts(page: Page) {
  return page.evaluate(() => [...notificationTray].map(({ body }) => body));
}

export async function setAppState(page: Page, state: 'foreground' | 'background'): Promise<void> {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'foreground' ? 'visible' : 'hidden',
  );
}

export async function pressFirstNotification(page: Page): Promise<void> {
  await setAppState(page, 'foreground');
  await page.evaluate(() => [...notificationTray][0]?.onclick?.());
}

export async function waitForPushToken(database: Client, user: TestUser): Promise<void> {
  const countTokens = async () =>
    (await database.query('SELECT 1 FROM push_tokens WHERE user_id = $1', [user.id])).rowCount;
  await expect.poll(countTokens).toBeGreaterThan(0);
}
