import sharp from 'sharp';

import { test } from '../directChatFixture';
import {
  captureScreen,
  failRequests,
  sendMessage,
  stallRequests,
  type TestUser,
} from '../fixtures';
import { attachFiles, presetDeviceSettings } from '../harness/attachmentActions';
import { getDemoFilePath, sendDemoFile, uploadDemoFile } from '../harness/media';

async function sendEachKind(sender: TestUser, conversationId: string) {
  await sendDemoFile(sender, conversationId, 'mountain-trail.jpg', 'Worth the 5 am start');
  await sendDemoFile(sender, conversationId, 'mountain-pan.mp4');
  await sendDemoFile(sender, conversationId, 'Route notes.pdf');
}

test('attachments and the viewer', async ({ chat, openApp }) => {
  await sendEachKind(chat.maya, chat.id);
  await sendDemoFile(chat.alex, chat.id, 'Route notes.pdf');
  const page = await openApp(chat.alex, chat);
  await page.getByRole('button', { name: 'Open Route notes.pdf' }).nth(1).waitFor();
  await captureScreen(page, 'media-bubbles', { allSizes: true });

  await page.getByRole('button', { name: 'Open photo' }).click();
  await page.getByText('1 of 2').waitFor();
  await captureScreen(page, 'media-viewer-photo', { allSizes: true });

  await page.getByRole('button', { name: 'Next' }).click();
  await page.locator('video').waitFor();
  await captureScreen(page, 'media-viewer-video');
});

test('attachments that wait for a tap', async ({ chat, openApp }) => {
  await sendEachKind(chat.maya, chat.id);
  const page = await openApp(chat.alex, {
    path: chat.path,
    beforeLoad: (newPage) =>
      presetDeviceSettings(newPage, { autoDownload: 'never', lowData: false }),
  });
  await page.getByRole('button', { name: /^Download video/ }).waitFor();
  await captureScreen(page, 'media-tap-to-download', { allSizes: true });

  await failRequests(page, '**/content');
  await page.getByRole('button', { name: /^Download photo/ }).click();
  await page.getByRole('button', { name: 'Retry downloading photo' }).waitFor();
  await stallRequests(page, '**/content');
  await page.getByRole('button', { name: /^Download video/ }).click();
  await page.getByRole('button', { name: /^Download Route notes/ }).click();
  await captureScreen(page, 'media-downloading');
});

test('attachments with extreme shapes and names', async ({ chat, openApp }) => {
  const screenshot = await sharp(getDemoFilePath('forest-stream.jpg'))
    .resize(1080, 8000)
    .toBuffer();
  const image = await uploadDemoFile(chat.maya, 'screenshot.jpg', screenshot);
  const body = 'The whole trail description in one very long screenshot, in case we lose signal';
  const message = await sendMessage(chat.maya, chat.id, { kind: 'image', mediaId: image.id, body });
  const fileName = 'Hut booking confirmation and packing list for the long weekend (final).pdf';
  const file = await uploadDemoFile(chat.alex, fileName, Buffer.alloc(840_000));
  await sendMessage(chat.alex, chat.id, { kind: 'file', mediaId: file.id, body: 'And this' });
  const reply = await uploadDemoFile(chat.alex, 'mountain-trail.jpg');
  await sendMessage(chat.alex, chat.id, {
    kind: 'image',
    mediaId: reply.id,
    replyToId: message.id,
  });

  const page = await openApp(chat.alex, chat);
  await page.getByRole('button', { name: `Open ${fileName}` }).waitFor();
  await captureScreen(page, 'media-long-content', { allSizes: true });
});

test('sending attachments', async ({ chat, openApp }) => {
  const page = await openApp(chat.alex, chat);
  await page.getByRole('button', { name: 'Attach' }).click();
  await page.getByRole('button', { name: 'Gallery' }).waitFor();
  await captureScreen(page, 'media-sheet', { allSizes: true });
  await page.keyboard.press('Escape');

  await attachFiles(page, 'Gallery', ['fig-bowl.jpg', 'mountain-pan.mp4'].map(getDemoFilePath));
  await page.getByLabel('Add a caption').fill('The figs are ready');
  await captureScreen(page, 'media-preview', { allSizes: true });

  await stallRequests(page, '**/content');
  const refusal = { status: 422, json: { code: 'invalid_media' } };
  await page.route('**/content', (route) => route.fulfill(refusal), { times: 1 });
  await page.getByRole('button', { name: 'Send 2 items' }).click();
  await page.getByRole('button', { name: 'Retry sending photo' }).waitFor();
  await attachFiles(page, 'File', getDemoFilePath('Route notes.pdf'));
  await page.getByRole('button', { name: 'Cancel sending Route notes.pdf' }).waitFor();
  await captureScreen(page, 'media-uploading');
});

test('attachment sheet without camera access', async ({ chat, openApp }) => {
  const page = await openApp(chat.alex, { path: chat.path, permissions: [] });
  await page.getByRole('button', { name: 'Attach' }).click();
  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Attach' }).click();
  await page.getByRole('link', { name: 'Open Settings' }).waitFor();
  await captureScreen(page, 'media-sheet-denied');
});

test('data saving', async ({ chat, openApp }) => {
  await sendEachKind(chat.maya, chat.id);
  const page = await openApp(chat.alex, chat);
  await page.getByRole('button', { name: 'Open Route notes.pdf' }).waitFor();
  await page.goto('/settings/data');
  await page.getByRole('button', { name: /^Clear cache/, disabled: false }).waitFor();
  await captureScreen(page, 'settings-data', { allSizes: true });

  await page.getByRole('button', { name: /^Clear cache/ }).click();
  await page.getByRole('button', { name: 'Clear', exact: true }).waitFor();
  await captureScreen(page, 'settings-data-clear');
});
