import { captureScreen, createDirectConversation, test } from '../fixtures';
import { holdMicrophone } from '../harness/composerActions';
import { sendDemoFile } from '../harness/media';

test('recording and playing voice notes', async ({ createUser, openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser({ displayName: 'Rui Costa' })]);
  const conversationId = await createDirectConversation(user, peer);
  await sendDemoFile(peer, conversationId, 'voice-note.m4a');
  const page = await openApp(user, { path: `/chat/${conversationId}` });
  await holdMicrophone(page);
  await captureScreen(page, 'voice-recording');

  await page.mouse.move(360, 600, { steps: 4 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Stop recording' }).waitFor();
  await captureScreen(page, 'voice-recording-locked');

  await page.getByRole('button', { name: 'Stop recording' }).click();
  await page.getByRole('slider').nth(1).waitFor();
  await captureScreen(page, 'voice-draft', { allSizes: true });

  await page.getByRole('button', { name: 'Send voice note' }).click();
  await page.getByTestId('message-sent').waitFor();
  await page.getByRole('slider').first().click();
  await page.getByRole('button', { name: 'Playback speed, 1×' }).first().click();
  await captureScreen(page, 'voice-messages', { allSizes: true });
});

test('voice note on mobile data, with the microphone denied', async ({ getDemoUser, openApp }) => {
  const [alex, ines] = await Promise.all([getDemoUser('alex'), getDemoUser('ines')]);
  const page = await openApp(alex, {
    path: `/chat/${await createDirectConversation(alex, ines)}`,
    permissions: [],
    beforeLoad: (newPage) =>
      newPage.addInitScript(() => localStorage.setItem('kinloop.networkType', 'cellular')),
  });
  await page.getByRole('button', { name: /^Download voice note/ }).waitFor();
  await captureScreen(page, 'voice-tap-to-download');

  await page.getByRole('button', { name: 'Record a voice note' }).click();
  await page.getByText('Microphone access is off').waitFor();
  await captureScreen(page, 'voice-permission-denied');
});
