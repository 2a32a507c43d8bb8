import type { Page } from '@playwright/test';

import {
  test as base,
  createFriendship,
  expect,
  goOffline,
  sendMessage,
  type TestUser,
} from './fixtures';
import { getButton, getField, submitSignIn } from './harness/authActions';
import { waitForStoredText } from './harness/chatActions';
import { createGroup, createInvitePath, insertMembers } from './harness/groups';
import { getDemoFilePath, sendDemoFile } from './harness/media';

const test = base.extend<{ ana: TestUser; ben: TestUser }>({
  ana: async ({ createUser }, use) => use(await createUser({ displayName: 'Ana' })),
  ben: async ({ createUser }, use) => use(await createUser({ displayName: 'Ben' })),
});

/** Screens below the top of a stack stay in the document, so only visible text matches. */
function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

function getMemberRow(page: Page, user: TestUser) {
  return page.getByTestId(`member-${user.id}`);
}

async function openMemberMenu(page: Page, user: TestUser) {
  await getMemberRow(page, user).getByRole('button').click();
  await getButton(page, 'View profile').waitFor();
}

test('Acceptance check 4: an admin removes a member but cannot demote the owner', async ({
  ana,
  ben,
  createUser,
  openApp,
}) => {
  const cleo = await createUser({ displayName: 'Cleo' });
  await Promise.all([createFriendship(ana, ben), createFriendship(ana, cleo)]);
  const anaPage = await openApp(ana, { path: '/group/new' });
  await getField(anaPage, 'Group name').fill('Book Club');
  await anaPage.getByRole('checkbox', { name: /^Ben/ }).click();
  await anaPage.getByRole('checkbox', { name: /^Cleo/ }).click();
  await getButton(anaPage, 'Create').click();
  await anaPage.waitForURL(/\/chat\//);
  const chatPath = new URL(anaPage.url()).pathname;
  const groupId = chatPath.replace('/chat/', '');

  await anaPage.getByRole('button', { name: /^Book Club/ }).click();
  await openMemberMenu(anaPage, ben);
  await getButton(anaPage, 'Make admin').click();
  await expect(getMemberRow(anaPage, ben)).toContainText('Admin');

  const cleoPage = await openApp(cleo, { path: chatPath });
  await sendMessage(ana, groupId, { body: 'Before the removal' });
  await expect(getText(cleoPage, 'Before the removal')).toBeVisible();
  const benPage = await openApp(ben, { path: `${chatPath}/info` });
  await openMemberMenu(benPage, cleo);
  await getButton(benPage, 'Remove from group').click();
  await getButton(benPage, 'Remove').click();
  await expect(getText(cleoPage, 'Ben removed you')).toBeVisible();

  await sendMessage(ana, groupId, { body: 'After the removal' });
  await cleoPage.reload();
  await expect(getText(cleoPage, "You're no longer in this group")).toBeVisible();
  await expect(getText(cleoPage, 'Before the removal')).toBeVisible();
  await expect(cleoPage.getByText('After the removal')).toHaveCount(0);

  await openMemberMenu(benPage, ana);
  const unavailableActions = /Dismiss as admin|Transfer ownership|Remove from group/;
  await expect(benPage.getByRole('button', { name: unavailableActions })).toHaveCount(0);
});

test('a stranger joins with a copied invite link', async ({ ana, ben, openApp }) => {
  const groupId = await createGroup(ana, []);
  await ana.api.patch(`/conversations/${groupId}`, { rules: 'No spoilers' });
  const anaPage = await openApp(ana, {
    path: `/chat/${groupId}/invite`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(anaPage, 'Create link').click();
  await getButton(anaPage, 'Copy link').click();
  await getText(anaPage, 'Link copied').waitFor();
  const url = await anaPage.evaluate(() => navigator.clipboard.readText());

  const benPage = await openApp(ben, { path: new URL(url).pathname });
  await expect(getText(benPage, 'No spoilers')).toBeVisible();
  await getButton(benPage, 'Join group').click();

  await expect(benPage).toHaveURL(`/chat/${groupId}`);
  await expect(getText(anaPage, '2 members')).toBeVisible();
});

test('a link that is reset during the preview cannot be joined', async ({ ana, ben, openApp }) => {
  const groupId = await createGroup(ana, []);
  const invitePath = await createInvitePath(ana, groupId);
  const benPage = await openApp(ben, { path: invitePath });
  await getButton(benPage, 'Join group').waitFor();
  const anaPage = await openApp(ana, { path: `/chat/${groupId}/invite` });

  await getButton(anaPage, 'Reset link').click();
  await getButton(anaPage, 'Reset').click();
  await expect(getText(anaPage, invitePath)).toBeHidden();
  await getButton(benPage, 'Join group').click();

  await expect(getText(benPage, 'This link no longer works')).toBeVisible();
});

test('an invite that is opened while signed out appears after sign-in', async ({
  ana,
  ben,
  openApp,
}) => {
  const path = await createInvitePath(ana, await createGroup(ana, []));
  const page = await openApp(undefined, { path });

  await getButton(page, 'Sign in').click();
  await submitSignIn(page, ben.email, ben.password);

  await expect(getButton(page, 'Join group')).toBeVisible();
});

test('the admins-only setting removes the composer of a member', async ({ ana, ben, openApp }) => {
  const groupId = await createGroup(ana, [ben]);
  const benPage = await openApp(ben, { path: `/chat/${groupId}` });
  await getField(benPage, 'Message').waitFor();
  const anaPage = await openApp(ana, { path: `/chat/${groupId}/info` });

  await anaPage.getByRole('switch', { name: 'Only admins can send' }).click();

  await expect(getText(benPage, 'Only admins can send messages here')).toBeVisible();
  await expect(getField(benPage, 'Message')).toBeHidden();
});

test('the composer returns when the admins-only setting ends', async ({ ana, ben, openApp }) => {
  const groupId = await createGroup(ana, [ben]);
  await ana.api.patch(`/conversations/${groupId}`, { onlyAdminsSend: true });
  const page = await openApp(ben, { path: `/chat/${groupId}` });
  await getText(page, 'Only admins can send messages here').waitFor();

  await ana.api.patch(`/conversations/${groupId}`, { onlyAdminsSend: false });

  await expect(getField(page, 'Message')).toBeVisible();
});

test('a new member sees the rules once', async ({ ana, ben, openApp }) => {
  const groupId = await createGroup(ana, [ben]);
  await ana.api.patch(`/conversations/${groupId}`, { rules: 'No spoilers' });
  const page = await openApp(ben, { path: `/chat/${groupId}` });
  await expect(getText(page, 'No spoilers')).toBeVisible();

  const response = page.waitForResponse((candidate) => candidate.request().method() === 'PATCH');
  await getButton(page, 'Got it').click();
  await response;

  const secondDevicePage = await openApp(ben, { path: `/chat/${groupId}` });
  await getField(secondDevicePage, 'Message').waitFor();
  await expect(getText(secondDevicePage, 'No spoilers')).toBeHidden();
});

test('an edited name, photo and rules reach a member', async ({ ana, ben, openApp }) => {
  const groupId = await createGroup(ana, [ben]);
  const benPage = await openApp(ben, { path: `/chat/${groupId}/info` });
  const anaPage = await openApp(ana, { path: `/chat/${groupId}/edit` });

  await getField(anaPage, 'Group name').fill('Film Club');
  await getField(anaPage, 'Group rules').fill('No spoilers');
  const fileChooser = anaPage.waitForEvent('filechooser');
  await getButton(anaPage, 'Add group photo').click();
  await getButton(anaPage, 'Choose from gallery').click();
  await (await fileChooser).setFiles(getDemoFilePath('fig-bowl.jpg'));
  await getButton(anaPage, 'Done').click();
  await getButton(anaPage, 'Save').click();

  await expect(benPage.getByRole('heading', { name: 'Film Club' })).toBeVisible();
  await expect(getText(benPage, 'No spoilers')).toBeVisible();
  await expect(benPage.locator('img').filter({ visible: true })).toHaveCount(1);
  await expect(anaPage).not.toHaveURL(/edit/);
});

test('a deleted photo leaves the shared media', async ({ ana, ben, openApp }) => {
  const groupId = await createGroup(ana, [ben]);
  const message = await sendDemoFile(ana, groupId, 'fig-bowl.jpg');
  const page = await openApp(ben, { path: `/chat/${groupId}/media` });
  await page.getByRole('button', { name: /^Photo from Ana/ }).waitFor();

  await ana.api.delete(`/messages/${message.id}`, { params: { scope: 'everyone' } });

  await expect(getText(page, 'No photos or videos yet')).toBeVisible();
});

test('group info is readable after an offline restart', async ({ ana, ben, openApp }) => {
  const groupId = await createGroup(ana, [ben]);
  await sendDemoFile(ana, groupId, 'fig-bowl.jpg');
  const page = await openApp(ben, { path: `/chat/${groupId}/info` });
  await waitForStoredText(page, 'image/jpeg');
  await waitForStoredText(page, 'joinedAt');

  await goOffline(page);
  await page.reload();

  await expect(getMemberRow(page, ana)).toContainText('Owner');
  await expect(page.getByRole('button', { name: /^Photo from Ana/ })).toBeVisible();
});

test('the list of 256 members renders few rows and finds any member', async ({
  ana,
  database,
  openApp,
}) => {
  const groupId = await createGroup(ana, []);
  await insertMembers(database, groupId, 255);
  const page = await openApp(ana, { path: `/chat/${groupId}/members` });
  await getMemberRow(page, ana).waitFor();
  expect(await page.getByTestId(/^member-/).count()).toBeLessThan(60);

  await page.getByPlaceholder('Search members').fill('member 99');

  await expect(getText(page, /^Member 99$/)).toBeVisible();
});
