import {
  captureScreen,
  createDirectConversation,
  expect,
  failRequests,
  goOffline,
  stallRequests,
  test,
} from '../fixtures';
import { buyPack } from '../harness/composerActions';

const PACKS_URL = '**/sticker-packs?*';

test('sticker store and packs', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { path: '/stickers' });
  await page.getByRole('button', { name: 'Get, Good Company' }).click();
  await buyPack(page, 'Far Out', 'Pay in one minute');
  await page.getByText('Far Out will unlock').waitFor();
  await page.getByRole('link', { name: /^Far Out/ }).click();
  await page.getByText('Far Out will unlock').waitFor({ state: 'hidden' });
  await captureScreen(page, 'sticker-pack-processing');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'sticker-store', { allSizes: true });

  await page.getByRole('link', { name: /^Party Time/ }).click();
  await captureScreen(page, 'sticker-pack-premium', { allSizes: true });

  await page.getByRole('button', { name: 'Buy for $1.99' }).click();
  await page.getByRole('button', { name: 'Pay', exact: true }).click();
  await page.getByText('This pack is in your sticker tray.').waitFor();
  await captureScreen(page, 'sticker-pack-bought');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('link', { name: /^Good Company/ }).click();
  await goOffline(page);
  await page.getByText('is in your sticker tray').waitFor({ state: 'hidden' });
  await captureScreen(page, 'sticker-pack-added-offline');
});

test('sticker store without content', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), {
    path: '/stickers',
    beforeLoad: (newPage) => stallRequests(newPage, PACKS_URL),
  });
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScreen(page, 'sticker-store-loading');

  await failRequests(page, PACKS_URL);
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'sticker-store-error');

  await page.route(PACKS_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('No packs yet').waitFor();
  await captureScreen(page, 'sticker-store-empty');

  await page.goto('/stickers/unknown');
  await page.getByText('Pack not found').waitFor();
  await captureScreen(page, 'sticker-pack-missing');
});

test('sticker store without billing', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', {
    path: '/stickers',
    beforeLoad: (newPage) =>
      newPage.addInitScript(() => localStorage.setItem('kinloop.billing', 'unavailable')),
  });
  await page.getByLabel('Unavailable, Party Time').waitFor();
  await captureScreen(page, 'sticker-store-unavailable');

  await page.getByRole('link', { name: /^Party Time/ }).click();
  await captureScreen(page, 'sticker-pack-unavailable');
});

test('sticker tray', async ({ getDemoUser, openApp }) => {
  const [alex, dara] = await Promise.all([getDemoUser('alex'), getDemoUser('dara')]);
  const page = await openApp(alex, { path: `/chat/${await createDirectConversation(alex, dara)}` });
  await page.getByRole('button', { name: 'Stickers', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Send Dog' })).toBeInViewport();
  await captureScreen(page, 'sticker-tray', { allSizes: true });

  await page.getByRole('tab', { name: 'Recent' }).click();
  await captureScreen(page, 'sticker-tray-recent-empty');
});

test('sticker tray of a new user', async ({ createUser, openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(user, { path: `/chat/${await createDirectConversation(user, peer)}` });
  await page.getByRole('button', { name: 'Stickers', exact: true }).click();
  await page.getByRole('button', { name: 'Browse the store' }).waitFor();
  await captureScreen(page, 'sticker-tray-empty');
});

test('sticker tray while loading and after a server fault', async ({ createUser, openApp }) => {
  const [user, peer] = await Promise.all([createUser(), createUser({ displayName: 'Rui Costa' })]);
  const page = await openApp(user, {
    path: `/chat/${await createDirectConversation(user, peer)}`,
    beforeLoad: (newPage) => failRequests(newPage, PACKS_URL),
  });
  await page.getByRole('button', { name: 'Stickers', exact: true }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'sticker-tray-error');

  await stallRequests(page, PACKS_URL);
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScreen(page, 'sticker-tray-loading');
});
