import { createDirectConversation, expect, test } from './fixtures';
import { holdMicrophone } from './harness/composerActions';
import { sendDemoFile } from './harness/media';

test('a held recording reaches the recipient', async ({ createUser, openApp }) => {
  const [sender, recipient] = await Promise.all([createUser(), createUser()]);
  const path = `/chat/${await createDirectConversation(sender, recipient)}`;
  const senderPage = await openApp(sender, { path });

  await holdMicrophone(senderPage);
  await senderPage.mouse.up();
  await senderPage.getByTestId('message-sent').waitFor();
  const recipientPage = await openApp(recipient, { path });

  await expect(recipientPage.getByRole('button', { name: /^Play voice note/ })).toBeVisible();
});

test('a note plays to its end and can be played again', async ({ createUser, openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const conversationId = await createDirectConversation(user, peer);
  await sendDemoFile(peer, conversationId, 'voice-note.m4a');
  const page = await openApp(user, { path: `/chat/${conversationId}` });

  await page.getByRole('button', { name: 'Play voice note, 0:12' }).click();
  await page.getByRole('button', { name: 'Pause voice note' }).waitFor();
  await page.getByRole('button', { name: 'Play voice note, 0:12' }).waitFor({ timeout: 60_000 });

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0:00 of 0:12');
});

test('a tap on the waveform seeks', async ({ createUser, openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const conversationId = await createDirectConversation(user, peer);
  await sendDemoFile(peer, conversationId, 'voice-note.m4a');
  const page = await openApp(user, { path: `/chat/${conversationId}` });
  const waveform = page.getByRole('slider', { name: 'Playback position' });
  const { width } = (await waveform.boundingBox())!;

  await waveform.click({ position: { x: width * 0.55, y: 12 } });

  await expect(waveform).toHaveAttribute('aria-valuetext', '0:06 of 0:12');
});

test('leaving the chat keeps a locked recording as its draft', async ({ createUser, openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const path = `/chat/${await createDirectConversation(user, peer)}`;
  const page = await openApp(user, { path });
  await page.getByTestId('record-button').tap();
  await page.getByRole('timer', { name: /Recording, 0:(?!00)/ }).waitFor();

  await page.getByRole('button', { name: /^Back/ }).click();
  await page.getByTestId('conversation-screen').waitFor({ state: 'detached' });
  await page.goto(path);

  await expect(page.getByRole('button', { name: 'Send voice note' })).toBeVisible();
});

test('a denied microphone links to the system settings', async ({ createUser, openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const path = `/chat/${await createDirectConversation(user, peer)}`;
  const page = await openApp(user, { path, permissions: [] });

  await page.getByRole('button', { name: 'Record a voice note' }).click();

  await expect(page.getByRole('link', { name: 'Open Settings' })).toBeVisible();
});
