import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { test, type DirectChat } from './directChatFixture';
import { expect, goOffline, goOnline } from './fixtures';
import {
  attachFiles,
  presetDeviceSettings,
  simulateCellularNetwork,
} from './harness/attachmentActions';
import { waitForStoredText } from './harness/chatActions';
import { sendText } from './harness/conversationActions';
import { getDemoFilePath, sendDemoFile } from './harness/media';

async function listMessages({ id, maya }: DirectChat) {
  return (await maya.api.get(`/conversations/${id}/messages`)).data.items.reverse();
}

async function dragMouse(page: Page, [startX, startY]: number[], [endX, endY]: number[]) {
  await page.mouse.move(startX!, startY!);
  await page.mouse.down();
  await page.mouse.move(endX!, endY!, { steps: 10 });
  await page.mouse.up();
}

test('Acceptance check 11: on cellular in low-data mode, a video waits for a tap', async ({
  chat,
  openApp,
}) => {
  const page = await openApp(chat.maya, {
    path: '/settings/data',
    beforeLoad: simulateCellularNetwork,
  });
  await page.getByRole('radio', { name: 'Wi-Fi only' }).click();
  await page.getByRole('switch', { name: 'Low-data mode' }).click();
  await expect(page.getByRole('switch', { name: 'Low-data mode' })).toBeChecked();
  const contentUrls: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/content')) contentUrls.push(request.url());
  });
  await page.goto(chat.path);

  await sendDemoFile(chat.alex, chat.id, 'mountain-pan.mp4');

  const placeholder = page.getByRole('button', { name: /^Download video, \d+ KB$/ });
  await expect(placeholder).toBeVisible();
  expect(contentUrls).toEqual([]);
  await placeholder.click();
  await expect(page.getByRole('button', { name: /ownload(ing)? video/ })).toBeHidden();
  expect(contentUrls).toHaveLength(1);
});

test('a photo travels with its caption and opens in the viewer', async ({ chat, openApp }) => {
  const senderPage = await openApp(chat.alex, chat);
  const recipientPage = await openApp(chat.maya, chat);

  await attachFiles(senderPage, 'Gallery', getDemoFilePath('story-dogs.jpg'));
  await senderPage.getByLabel('Add a caption').fill('Waiting for a walk');
  await senderPage.getByRole('button', { name: 'Send 1 item' }).click();

  await recipientPage.getByRole('button', { name: 'Open photo' }).click();
  const viewer = recipientPage.getByRole('dialog');
  await expect(viewer.getByText('Waiting for a walk')).toBeVisible();
  const [{ media }] = await listMessages(chat);
  await expect(viewer.locator('img').last()).toHaveJSProperty('naturalWidth', media.width);
});

test('a video travels and plays', async ({ chat, openApp }) => {
  const senderPage = await openApp(chat.alex, chat);
  const recipientPage = await openApp(chat.maya, chat);

  await attachFiles(senderPage, 'Gallery', getDemoFilePath('mountain-pan.mp4'));
  await senderPage.getByRole('button', { name: 'Send 1 item' }).click();

  const bubble = recipientPage.getByRole('button', { name: 'Play video, 0:06' });
  await bubble.click({ position: { x: 20, y: 20 } });
  const video = recipientPage.locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0);
});

test('a file of unknown type keeps its bytes and its name', async ({ chat, openApp }) => {
  const senderPage = await openApp(chat.alex, chat);
  const recipientPage = await openApp(chat.maya, chat);
  const file = { name: 'отчёт 報告.xyz', mimeType: '', buffer: Buffer.from([0, 255, 13, 10, 1]) };

  await attachFiles(senderPage, 'File', file);

  const [download] = await Promise.all([
    recipientPage.waitForEvent('download'),
    recipientPage.getByRole('button', { name: `Open ${file.name}` }).click(),
  ]);
  expect(download.suggestedFilename()).toBe(file.name);
  expect(readFileSync(await download.path())).toEqual(file.buffer);
});

test('low-data mode sends a rotated photo upright at 1280 pixels', async ({ chat, openApp }) => {
  const page = await openApp(chat.alex, {
    path: chat.path,
    beforeLoad: (newPage) => presetDeviceSettings(newPage, { autoDownload: 'wifi', lowData: true }),
  });
  const buffer = await sharp({
    create: { width: 2000, height: 1500, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  await attachFiles(page, 'Gallery', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Send 1 item' }).click();

  await expect
    .poll(() => listMessages(chat))
    .toMatchObject([{ media: { width: 960, height: 1280 } }]);
});

test('text, a photo and text queued offline arrive in order after a restart', async ({
  chat,
  openApp,
}) => {
  const page = await openApp(chat.alex, chat);
  await page.getByRole('button', { name: 'Attach' }).waitFor();
  await goOffline(page);
  await sendText(page, 'before');
  await attachFiles(page, 'Gallery', getDemoFilePath('story-dogs.jpg'));
  await page.getByRole('button', { name: 'Send 1 item' }).click();
  await page.getByRole('button', { name: 'Cancel sending photo' }).waitFor();
  await sendText(page, 'after');

  await page.reload();
  await goOnline(page);

  await expect
    .poll(() => listMessages(chat))
    .toMatchObject([{ body: 'before' }, { kind: 'image' }, { body: 'after' }]);
});

test('a downloaded photo stays viewable after an offline restart', async ({ chat, openApp }) => {
  const { media } = await sendDemoFile(chat.alex, chat.id, 'story-dogs.jpg');
  const page = await openApp(chat.maya, chat);
  const photo = page.getByRole('button', { name: 'Open photo' }).locator('img').last();
  await expect(photo).toHaveJSProperty('naturalWidth', media.width);
  await waitForStoredText(page, media.id);

  await goOffline(page);
  await page.reload();

  await expect(photo).toHaveJSProperty('naturalWidth', media.width);
});

test.describe('the viewer', () => {
  let page: Page;

  test.beforeEach(async ({ chat, openApp }) => {
    await sendDemoFile(chat.alex, chat.id, 'fig-bowl.jpg', 'First');
    await sendDemoFile(chat.alex, chat.id, 'mountain-trail.jpg', 'Second');
    page = await openApp(chat.maya, chat);
    const secondMessage = page.getByTestId('message').filter({ hasText: 'Second' });
    await secondMessage.getByRole('button', { name: 'Open photo' }).click();
    await page.getByText('2 of 2').waitFor();
  });

  test('scrolls to the previous photo', async () => {
    await page.mouse.move(195, 420);

    await page.mouse.wheel(-390, 0);

    await expect(page.getByRole('dialog').getByText('First')).toBeVisible();
  });

  test('zooms on a double tap', async () => {
    await page.mouse.dblclick(195, 420);

    const photo = page.getByRole('img', { name: 'Photo' });
    await expect.poll(async () => (await photo.boundingBox())!.width).toBeGreaterThan(900);
  });

  test('closes on a swipe down', async () => {
    await dragMouse(page, [195, 200], [195, 600]);

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
