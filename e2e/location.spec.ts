import { createDirectConversation, expect, test } from './fixtures';
import { dragMap, openLocationPicker } from './harness/composerActions';

test('Acceptance check 10: with location denied, a manual pin reaches the recipient', async ({
  createUser,
  openApp,
}) => {
  const [sender, recipient] = await Promise.all([createUser(), createUser()]);
  const path = `/chat/${await createDirectConversation(sender, recipient)}`;
  const senderPage = await openApp(sender, { path, permissions: [] });
  await openLocationPicker(senderPage);
  await senderPage.getByText('Location access is off').waitFor();

  // At the overview's zoom, 64 points are 11.25° of longitude.
  await dragMap(senderPage, { x: -64, y: 0 });
  await senderPage.getByRole('button', { name: 'Send this location' }).click();
  await senderPage.getByTestId('message-sent').waitFor();
  const recipientPage = await openApp(recipient, { path });

  const pin = recipientPage.getByRole('link', { name: 'Map pin at 30.00000° N, 11.25000° E' });
  await expect(pin.locator('img').first()).toHaveJSProperty('naturalWidth', 512);
});

test('a sent current position opens on the map', async ({ createUser, openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(user, {
    path: `/chat/${await createDirectConversation(user, peer)}`,
    permissions: ['geolocation'],
    geolocation: { latitude: 38.72225, longitude: -9.13934 },
  });
  await openLocationPicker(page);
  await page.getByText('Your current position').waitFor();
  await page.getByRole('button', { name: 'Send this location' }).click();

  await page.getByRole('link', { name: /^Map pin/ }).click();

  await expect(page.getByRole('status').filter({ hasText: 'Shared location' })).toContainText(
    '38.72225° N, 9.13934° W',
  );
});
