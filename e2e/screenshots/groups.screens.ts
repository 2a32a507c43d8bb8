import type { Page } from '@playwright/test';

import {
  captureScreen,
  failRequests,
  goOffline,
  stallRequests,
  test,
  type TestUser,
} from '../fixtures';
import { getButton, getField } from '../harness/authActions';
import { createGroup, createInvitePath, insertMembers, removeMember } from '../harness/groups';
import { getDemoFilePath } from '../harness/media';

const LONG_NAME = 'The Wednesday Evening Amateur Astronomers Society';
const LONG_RULES = 'Bring a red torch, dress warmly and never touch another telescope. '.repeat(14);

async function findGroupId(user: TestUser, name: string): Promise<string> {
  const { items } = (await user.api.get('/conversations')).data;
  return items.find((item: { name: string }) => item.name === name).id;
}

async function pressAndWait(page: Page, buttonName: string | RegExp, expectedText: string) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
}

test('new group', async ({ openDemoApp }) => {
  const page = await openDemoApp('alex', { path: '/group/new' });
  await page.getByRole('checkbox', { name: /Dara/ }).waitFor();
  await pressAndWait(page, 'Create', 'Give the group a name');
  await captureScreen(page, 'group-new-without-name');

  await getField(page, 'Group name').fill('Allotment');
  for (const name of [/Dara/, /Inès/, /Maya/]) await page.getByRole('checkbox', { name }).click();
  await pressAndWait(page, 'Add group photo', 'Choose from gallery');
  await captureScreen(page, 'group-photo-menu');

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles(getDemoFilePath('dandelion-meadow.jpg'));
  await getButton(page, 'Done').click();
  await getButton(page, 'Change group photo').waitFor();
  await captureScreen(page, 'group-new', { allSizes: true });

  await page.getByPlaceholder('Search friends').fill('zzz');
  await page.getByText('Nobody found').waitFor();
  await captureScreen(page, 'group-new-no-match');
});

test('new group without friends', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), { path: '/group/new' });
  await page.getByText('No friends to add yet').waitFor();
  await captureScreen(page, 'group-new-no-friends');
});

test('group info of an admin', async ({ getDemoUser, openApp }) => {
  const alex = await getDemoUser('alex');
  const page = await openApp(alex, {
    path: `/chat/${await findGroupId(alex, 'Ridge Walkers')}/info`,
  });
  await page.getByRole('button', { name: /^Video from/ }).waitFor();
  await captureScreen(page, 'group-info', { allSizes: true });

  await getButton(page, 'Leave group').scrollIntoViewIfNeeded();
  await captureScreen(page, 'group-info-members');

  await pressAndWait(page, 'See all 24 members', 'Aiko Tanaka');
  await captureScreen(page, 'group-members');

  await getButton(page, 'Add members').click();
  await page.getByRole('checkbox', { name: /Kenji/ }).click();
  await captureScreen(page, 'group-add-members');
});

test('group editing and invite link', async ({ getDemoUser, openApp }) => {
  const alex = await getDemoUser('alex');
  const page = await openApp(alex, {
    path: `/chat/${await findGroupId(alex, 'Ridge Walkers')}/info`,
  });
  await pressAndWait(page, 'Edit', 'Edit group');
  await captureScreen(page, 'group-edit', { allSizes: true });

  await getButton(page, 'Back').click();
  await pressAndWait(page, 'Invite link', 'Copy link');
  await captureScreen(page, 'group-invite', { allSizes: true });

  await pressAndWait(page, 'Reset link', 'Reset the link?');
  await captureScreen(page, 'group-invite-reset');
});

test('shared media', async ({ getDemoUser, openApp }) => {
  const alex = await getDemoUser('alex');
  const page = await openApp(alex, {
    path: `/chat/${await findGroupId(alex, 'Ridge Walkers')}/media`,
  });
  await page.getByRole('button', { name: /^Video from/ }).waitFor();
  await captureScreen(page, 'shared-media-photos');

  await page.getByRole('tab', { name: 'Files' }).click();
  await page.getByText('Route notes.pdf').waitFor();
  await captureScreen(page, 'shared-media-files');

  await page.getByRole('tab', { name: 'Voice notes' }).click();
  await page.getByText(/^Dara Okafor/).waitFor();
  await captureScreen(page, 'shared-media-voice-notes');
});

test('group info of an owner', async ({ getDemoUser, openApp }) => {
  const alex = await getDemoUser('alex');
  const groupId = await findGroupId(alex, 'Drum Circle');
  const page = await openApp(alex, { path: `/chat/${groupId}/info` });
  await pressAndWait(page, /^Kenji Sato/, 'Make admin');
  await captureScreen(page, 'group-member-menu');

  await pressAndWait(page, 'Transfer ownership', 'Make Kenji Sato the owner?');
  await captureScreen(page, 'group-transfer');

  await getButton(page, 'Cancel').click();
  await pressAndWait(page, 'Leave group', 'Leave Drum Circle?');
  await captureScreen(page, 'group-leave');

  await page.goto(`/chat/${groupId}/invite`);
  await getButton(page, 'Create link').waitFor();
  await captureScreen(page, 'group-invite-empty');

  await page.goto(`/chat/${groupId}/media`);
  await page.getByRole('tab', { name: 'Voice notes' }).click();
  await page.getByText('No voice notes yet').waitFor();
  await captureScreen(page, 'shared-media-empty');
});

test('group info of a member, online and offline', async ({ getDemoUser, openApp }) => {
  const alex = await getDemoUser('alex');
  const groupId = await findGroupId(alex, 'Sunday Lunch');
  const page = await openApp(alex, { path: `/chat/${groupId}/edit` });
  await page.getByText('Only admins can do this').waitFor();
  await captureScreen(page, 'group-admins-only');

  await page.goto(`/chat/${groupId}/info`);
  await page.getByRole('button', { name: /^Photo from Nana/ }).waitFor();
  await captureScreen(page, 'group-info-member');

  await goOffline(page);
  await page.getByRole('status').getByText('Waiting for network').waitFor();
  await captureScreen(page, 'group-info-offline');
});

test('group info without a group', async ({ createUser, openApp }) => {
  const groupId = crypto.randomUUID();
  const page = await openApp(await createUser(), { path: `/chat/${groupId}/info` });
  await page.getByText("This group isn't available").waitFor();
  await captureScreen(page, 'group-info-unavailable');

  await failRequests(page, `**/conversations/${groupId}`);
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'group-info-error');

  await stallRequests(page, `**/conversations/${groupId}`);
  await getButton(page, 'Retry').click();
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScreen(page, 'group-info-loading');
});

test('a full group with long texts', async ({ createUser, openApp, database }) => {
  const [owner, member, visitor] = await Promise.all([createUser(), createUser(), createUser()]);
  const groupId = await createGroup(owner, [member], LONG_NAME);
  await owner.api.patch(`/conversations/${groupId}`, { rules: LONG_RULES, onlyAdminsSend: true });
  await insertMembers(database, groupId, 254);
  const invitePath = await createInvitePath(owner, groupId);

  const visitorPage = await openApp(visitor, { path: invitePath });
  await visitorPage.getByText('This group is full').waitFor();
  await captureScreen(visitorPage, 'group-join-full', { allSizes: true });

  const page = await openApp(member, { path: `/chat/${groupId}/info` });
  await page.getByText('Group · 256 members').waitFor();
  await captureScreen(page, 'group-info-long');

  await removeMember(owner, groupId, member);
  await page.getByText('You were removed from this group').waitFor();
  await captureScreen(page, 'group-info-removed');

  await page.goto(invitePath);
  await page.getByText("so you can't join with a link").waitFor();
  await captureScreen(page, 'group-join-removed');
});

test('invite preview', async ({ getDemoUser, createUser, openApp, server }) => {
  const alex = await getDemoUser('alex');
  const path = await createInvitePath(alex, await findGroupId(alex, 'Ridge Walkers'));
  const page = await openApp(await createUser(), { path });
  await getButton(page, 'Join group').waitFor();
  await captureScreen(page, 'group-join');

  await page.goto('/join/0');
  await page.getByText('This link no longer works').waitFor();
  await captureScreen(page, 'group-join-invalid');

  await page.goto(server.url + path);
  await captureScreen(page, 'group-join-web-page');

  const memberPage = await openApp(alex, { path });
  await getButton(memberPage, 'Open chat').waitFor();
  await captureScreen(memberPage, 'group-join-member');
});

test('rules on joining', async ({ createUser, openApp }) => {
  const [owner, member] = await Promise.all([createUser(), createUser()]);
  const groupId = await createGroup(owner, [member]);
  const rules = 'One book a month.\nNo spoilers before we meet.';
  await owner.api.patch(`/conversations/${groupId}`, { rules });
  const page = await openApp(member, { path: `/chat/${groupId}` });
  await getButton(page, 'Got it').waitFor();
  await captureScreen(page, 'group-rules');
});

for (const { name, screen, request } of [
  { name: 'group-invite', screen: 'invite', request: '**/invite-link' },
  { name: 'shared-media', screen: 'media', request: '**/conversations/*/media?*' },
]) {
  test(`${name} while loading and after a server fault`, async ({ createUser, openApp }) => {
    const owner = await createUser();
    const page = await openApp(owner, {
      path: `/chat/${await createGroup(owner, [await createUser()])}/${screen}`,
      beforeLoad: (newPage) => failRequests(newPage, request),
    });
    await getButton(page, 'Retry').waitFor();
    await captureScreen(page, `${name}-error`);

    await stallRequests(page, request);
    await page.reload();
    await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
    await captureScreen(page, `${name}-loading`);
  });
}

test('invite preview while loading and after a server fault', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), {
    path: '/join/0',
    beforeLoad: (newPage) => failRequests(newPage, '**/invites/*'),
  });
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'group-join-error');

  await stallRequests(page, '**/invites/*');
  await page.reload();
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScreen(page, 'group-join-loading');
});
