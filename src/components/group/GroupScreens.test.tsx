import { pressButton } from '@test/screenActions';
import { screen, userEvent, within } from '@testing-library/react-native';

import {
  createFriendship,
  createGroup,
  createInvitePath,
  createUser,
  removeMember,
} from '@test/factories';
import { renderApp } from '@test/renderApp';

function createUsers() {
  return Promise.all([createUser({ displayName: 'Ana' }), createUser({ displayName: 'Ben' })]);
}

test('a blank group name is refused beside its field', async () => {
  await renderApp({ user: await createUser(), path: '/group/new' });
  await userEvent.paste(await screen.findByLabelText('Group name'), '   ');

  await pressButton('Create');

  expect(await screen.findByText('Give the group a name')).toBeOnTheScreen();
});

test('a member has no admin controls', async () => {
  const [owner, member] = await createUsers();
  const groupId = await createGroup(owner, [member]);

  await renderApp({ user: member, path: `/chat/${groupId}/info` });

  await screen.findByRole('button', { name: 'Leave group' });
  expect(screen.queryByRole('button', { name: /^(Edit|Add members|Invite link)$/ })).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('an added friend becomes a member', async () => {
  const [owner, friend] = await createUsers();
  await createFriendship(owner, friend);
  const groupId = await createGroup(owner, []);
  await renderApp({ user: owner, path: `/chat/${groupId}/info` });
  await pressButton('Add members');

  await userEvent.press(await screen.findByRole('checkbox', { name: /Ben/ }));
  await pressButton('Add');

  expect(await screen.findByTestId(`member-${friend.id}`)).toBeOnTheScreen();
});

test('a confirmed transfer moves the owner badge', async () => {
  const [owner, member] = await createUsers();
  const groupId = await createGroup(owner, [member]);
  await renderApp({ user: owner, path: `/chat/${groupId}/info` });
  const memberRow = within(await screen.findByTestId(`member-${member.id}`));

  await userEvent.press(memberRow.getByRole('button'));
  await pressButton('Transfer ownership');
  await pressButton('Transfer');

  expect(await memberRow.findByText('Owner')).toBeOnTheScreen();
});

test('leaving returns to the chats list', async () => {
  const [owner, member] = await createUsers();
  const groupId = await createGroup(owner, [member]);
  await renderApp({ user: member, path: `/chat/${groupId}/info` });

  await pressButton('Leave group');
  await pressButton('Leave');

  expect(await screen.findByText(/You left/)).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: /Chats/ })).toBeOnTheScreen();
});

test('a removed member cannot press Join', async () => {
  const [owner, member] = await createUsers();
  const groupId = await createGroup(owner, [member]);
  await removeMember(owner, groupId, member);

  await renderApp({ user: member, path: await createInvitePath(owner, groupId) });

  expect(await screen.findByText(/You were removed from this group/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join group' })).toBeDisabled();
});
