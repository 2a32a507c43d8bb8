import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { createDirectConversation, expect, test, type TestUser } from './fixtures';
import { getButton } from './harness/authActions';
import { sendDemoFile } from './harness/media';

interface Point {
  x: number;
  y: number;
}

const MOVE_COUNT = 10;

/** Moves one finger for each pair of points, from the first point to the second. */
async function moveFingers(page: Page, ...paths: [Point, Point][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let index = 0; index <= MOVE_COUNT; index += 1) {
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * index) / MOVE_COUNT,
      y: start.y + ((end.y - start.y) * index) / MOVE_COUNT,
    }));
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Opens the crop tool on a 600 × 200 photo: a red square, then blue. */
async function openCropTool(page: Page): Promise<void> {
  const buffer = await sharp({
    create: { width: 200, height: 200, channels: 3, background: 'red' },
  })
    .extend({ right: 400, background: 'blue' })
    .png()
    .toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Change profile photo').click();
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles({ name: 'flag.png', mimeType: 'image/png', buffer });
  await getButton(page, 'Done').click({ trial: true });
}

async function saveAvatar(page: Page, user: TestUser) {
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Chats' }).waitFor();
  const { avatarUrl } = (await user.api.get('/account')).data;
  return sharp((await user.api.get(avatarUrl, { responseType: 'arraybuffer' })).data);
}

test('a drag in the crop tool selects another part of the photo', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, { path: '/edit-profile' });
  await openCropTool(page);

  await moveFingers(page, [
    { x: 20, y: 420 },
    { x: 380, y: 420 },
  ]);

  const { dominant } = await (await saveAvatar(page, user)).stats();
  expect(dominant.r).toBeGreaterThan(dominant.b);
});

test('a pinch in the crop tool selects a smaller part of the photo', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, { path: '/edit-profile' });
  await openCropTool(page);

  await moveFingers(
    page,
    [
      { x: 165, y: 420 },
      { x: 25, y: 420 },
    ],
    [
      { x: 225, y: 420 },
      { x: 365, y: 420 },
    ],
  );

  const { width } = await (await saveAvatar(page, user)).metadata();
  expect(width).toBeLessThan(100);
});

test('a drag on the waveform of a paused note seeks', async ({ createUser, openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const conversationId = await createDirectConversation(user, peer);
  await sendDemoFile(peer, conversationId, 'voice-note.m4a');
  const page = await openApp(user, { path: `/chat/${conversationId}` });
  await getButton(page, 'Play voice note, 0:12').click();
  const waveform = page.getByRole('slider', { name: 'Playback position' });
  await expect(waveform).not.toHaveAttribute('aria-valuenow', '0');
  await getButton(page, 'Pause voice note').click();
  const { x, y, width } = (await waveform.boundingBox())!;

  await moveFingers(page, [
    { x: x + 5, y: y + 12 },
    { x: x + width * 0.8, y: y + 12 },
  ]);

  await expect(waveform).toHaveAttribute('aria-valuetext', '0:09 of 0:12');
});

test('a drag on its handle closes the sticker tray', async ({ createUser, openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(user, { path: `/chat/${await createDirectConversation(user, peer)}` });
  await getButton(page, 'Stickers').click();
  await getButton(page, 'Sticker store').click({ trial: true });
  const { y } = (await page.getByTestId('keyboard-area').boundingBox())!;

  await moveFingers(page, [
    { x: 195, y: y + 10 },
    { x: 195, y: 830 },
  ]);

  await expect(getButton(page, 'Stickers')).toBeVisible();
});
