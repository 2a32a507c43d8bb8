import {
  buildCredentials,
  createDirectConversation,
  createFriendship,
  expect,
  sendMessage,
  test,
} from './fixtures';
import { getButton, getField, submitSignUp } from './harness/authActions';
import { getDemoFilePath } from './harness/media';

test('Acceptance check 7: a blocked user cannot message and loses the posts', async ({
  createUser,
  openApp,
}) => {
  const maya = await createUser({ displayName: 'Maya' });
  const dara = await createUser({ displayName: 'Dara' });
  await createFriendship(maya, dara);
  const conversationId = await createDirectConversation(maya, dara);
  await sendMessage(maya, conversationId, { body: 'Hello' });
  await maya.api.post('/posts', { text: 'Three days, two blisters' });
  const daraPage = await openApp(dara, { path: '/feed' });
  await daraPage.getByText('Three days, two blisters').waitFor();
  const mayaPage = await openApp(maya, { path: `/user/${dara.id}` });

  await getButton(mayaPage, 'Block').click();

  await expect(mayaPage.getByText('You blocked Dara')).toBeVisible();
  await expect(daraPage.getByText('Three days, two blisters')).toBeHidden();
  await daraPage.goto(`/chat/${conversationId}`);
  await expect(daraPage.getByText("You can't message this user")).toBeVisible();
});

test('profile setup after sign-up saves the bio and leads to Chats', async ({ openApp }) => {
  const page = await openApp(undefined, { path: '/sign-up' });
  await submitSignUp(page, buildCredentials());

  await getField(page, 'Bio').fill('Two spaniels, one tent.');
  await getButton(page, 'Continue').click();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByText('Two spaniels, one tent.')).toBeVisible();
});

test('a cropped photo becomes a square avatar', async ({ createUser, openApp }) => {
  const maya = await createUser();
  const page = await openApp(maya, { path: '/edit-profile' });
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Change profile photo').click();
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles(getDemoFilePath('mountain-trail.jpg'));

  await getButton(page, 'Zoom in').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Chats' }).waitFor();

  const { avatarMediaId } = (await maya.api.get('/account')).data;
  const { data: media } = await maya.api.get(`/media/${avatarMediaId}`);
  expect([media.width, media.height]).toEqual([720, 720]);
});

test('a profile that turns private leaves the open screen of a friend', async ({
  createUser,
  openApp,
}) => {
  const [maya, dara] = [await createUser(), await createUser()];
  await createFriendship(maya, dara);
  await maya.api.patch('/account', { bio: 'Two spaniels, one tent.' });
  const daraPage = await openApp(dara, { path: `/user/${maya.id}` });
  await daraPage.getByText('Two spaniels, one tent.').waitFor();
  const mayaPage = await openApp(maya, { path: '/settings/privacy' });

  await mayaPage.getByRole('radio', { name: 'Only me' }).first().click();

  await expect(daraPage.getByText('This profile is private')).toBeVisible();
  await expect(daraPage.getByText('Two spaniels, one tent.')).toBeHidden();
});

test('Unblock empties the blocked list', async ({ createUser, openApp }) => {
  const [maya, dara] = [await createUser(), await createUser({ displayName: 'Dara' })];
  await maya.api.put(`/blocks/${dara.id}`);
  const page = await openApp(maya, { path: '/settings/blocked' });

  await getButton(page, 'Unblock Dara').click();

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
});
