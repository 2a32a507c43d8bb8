import type { Page } from '@playwright/test';

import {
  createDirectConversation,
  expect,
  goOffline,
  goOnline,
  test,
  type TestUser,
} from './fixtures';
import { buyPack } from './harness/composerActions';

const STORE_ACCOUNT_KEY = 'fake-store.dev';

async function openStoreFromTray(page: Page) {
  await page.getByRole('button', { name: 'Stickers', exact: true }).click();
  await page.getByRole('button', { name: 'Sticker store' }).click();
}

async function copyStoreAccount(source: Page, target: Page) {
  const receipts = await source.evaluate((key) => localStorage.getItem(key)!, STORE_ACCOUNT_KEY);
  await target.evaluate(
    ([key, value]) => localStorage.setItem(key!, value!),
    [STORE_ACCOUNT_KEY, receipts],
  );
}

test('Acceptance check 9: a bought pack appears in the tray', async ({ createUser, openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(user, { path: `/chat/${await createDirectConversation(user, peer)}` });
  await openStoreFromTray(page);

  await buyPack(page, 'Party Time');
  await page.getByLabel('Added, Party Time').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Send Partying face' })).toBeVisible();
});

test('Acceptance check 9: Restore on a second device adds the pack to its tray', async ({
  createUser,
  openApp,
}) => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  // The first device never reaches the server, so only Restore can unlock the pack.
  const firstDevice = await openApp(user, {
    path: '/stickers',
    beforeLoad: (page) => page.route('**/purchases/verify', (route) => route.abort()),
  });
  await buyPack(firstDevice, 'Party Time');
  await firstDevice.getByLabel('Processing, Party Time').waitFor();
  const secondDevice = await openApp(user, {
    path: `/chat/${await createDirectConversation(user, peer)}`,
  });
  await copyStoreAccount(firstDevice, secondDevice);
  await openStoreFromTray(secondDevice);

  await secondDevice.getByRole('button', { name: 'Restore' }).click();
  await secondDevice.getByLabel('Added, Party Time').waitFor();
  await secondDevice.getByRole('button', { name: 'Back' }).click();

  await expect(secondDevice.getByRole('button', { name: 'Send Partying face' })).toBeVisible();
});

test('a pack bought offline unlocks on reconnection', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { path: '/stickers' });
  await page.getByText('Party Time').waitFor();
  await goOffline(page);
  await buyPack(page, 'Party Time');
  await page.getByText('Your purchase is safe').waitFor();

  await goOnline(page);

  await expect(page.getByLabel('Added, Party Time')).toBeVisible();
});

test.describe('with an added pack', () => {
  async function addSnackBreak(user: TestUser) {
    const { data } = await user.api.get('/sticker-packs');
    const pack = data.items.find(({ title }: { title: string }) => title === 'Snack Break');
    await user.api.put(`/sticker-packs/${pack.id}/added`);
    return pack;
  }

  test('a sticker reaches the recipient, who can open its pack', async ({
    createUser,
    openApp,
  }) => {
    const [sender, recipient] = await Promise.all([createUser(), createUser()]);
    const { label } = (await addSnackBreak(sender)).stickers[1];
    const path = `/chat/${await createDirectConversation(sender, recipient)}`;
    const senderPage = await openApp(sender, { path });

    await senderPage.getByRole('button', { name: 'Stickers', exact: true }).click();
    await senderPage.getByRole('button', { name: `Send ${label}` }).click();
    await senderPage.getByTestId('message-sent').waitFor();
    const recipientPage = await openApp(recipient, { path });
    await recipientPage.getByRole('link', { name: `Sticker: ${label}` }).click();

    await expect(recipientPage.getByRole('heading', { name: 'Snack Break' })).toBeVisible();
  });

  test('Recent lists the sent sticker after a restart', async ({ createUser, openApp }) => {
    const [user, peer] = await Promise.all([createUser(), createUser()]);
    const { label } = (await addSnackBreak(user)).stickers[1];
    const page = await openApp(user, {
      path: `/chat/${await createDirectConversation(user, peer)}`,
    });
    await page.getByRole('button', { name: 'Stickers', exact: true }).click();
    await page.getByRole('button', { name: `Send ${label}` }).click();
    await page.getByTestId('message-sent').waitFor();

    await page.reload();
    await page.getByRole('button', { name: 'Stickers', exact: true }).click();

    await expect(page.getByRole('button', { name: /^Send / })).toHaveAccessibleName(
      `Send ${label}`,
    );
  });
});
