import { createFriendship, expect, goOffline, test } from './fixtures';
import { waitForStoredText } from './harness/chatActions';

test('a request arrives live, and accepting it updates the requester', async ({
  createUser,
  openApp,
}) => {
  const maya = await createUser({ displayName: 'Maya' });
  const dara = await createUser({ displayName: 'Dara' });
  const mayaPage = await openApp(maya, { path: '/friends?tab=find' });
  const daraPage = await openApp(dara, { path: '/friends?tab=requests' });

  await mayaPage.getByPlaceholder('Search by handle').fill(` @${dara.handle.toUpperCase()}`);
  await mayaPage.getByRole('button', { name: 'Add, Dara' }).click();
  await daraPage.getByRole('button', { name: 'Accept, Maya' }).click();

  await expect(mayaPage.getByRole('button', { name: 'Friends, Dara' })).toBeVisible();
});

test('a cancelled request leaves the inbox of the addressee', async ({ createUser, openApp }) => {
  const maya = await createUser({ displayName: 'Maya' });
  const dara = await createUser({ displayName: 'Dara' });
  await maya.api.post('/friendships', { addresseeId: dara.id });
  const mayaPage = await openApp(maya, { path: '/friends?tab=requests' });
  const daraPage = await openApp(dara, { path: '/friends?tab=requests' });
  await daraPage.getByRole('button', { name: 'Accept, Maya' }).waitFor();

  await mayaPage.getByRole('button', { name: 'Pending, Dara' }).click();
  await mayaPage.getByRole('button', { name: 'Cancel request' }).click();

  await expect(daraPage.getByText('No requests')).toBeVisible();
});

test('the friends list opens from the cache after an offline start', async ({
  createUser,
  openApp,
}) => {
  const maya = await createUser();
  await createFriendship(maya, await createUser({ displayName: 'Dara' }));
  const page = await openApp(maya, { path: '/friends' });
  await waitForStoredText(page, 'Dara');

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('status').getByText('Waiting for network')).toBeVisible();
  await expect(page.getByText('Dara', { exact: true })).toBeVisible();
});
