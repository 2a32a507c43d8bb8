import { getMessagePermissions } from './messagePermissions';

const NOW = Date.parse('2027-01-10T12:00:00Z');
const DIRECT = { type: 'direct', role: 'member', sendRestriction: null };
const MEMBER = { ...DIRECT, type: 'group' };
const ADMIN = { ...MEMBER, role: 'admin' };

function getPermissions(access, { ageMinutes = 0, ...fields } = {}) {
  const createdAt = new Date(NOW - ageMinutes * 60_000).toISOString();
  const message = { senderId: 'alex', kind: 'text', body: 'Hi', createdAt, ...fields };
  return getMessagePermissions(message, access, { userId: 'alex', serverTime: NOW });
}

test.each([
  [59, true],
  [61, false],
])(
  'after %d minutes, editing and deleting for everyone are allowed: %s',
  (ageMinutes, expected) => {
    expect(getPermissions(DIRECT, { ageMinutes })).toMatchObject({
      canEdit: expected,
      canDeleteForEveryone: expected,
    });
  },
);

test.each([
  ['a peer', DIRECT, false],
  ['a member', MEMBER, false],
  ['an admin', ADMIN, true],
  ['a removed admin', { ...ADMIN, sendRestriction: 'notMember' }, false],
])("whether %s may delete another user's old message", (_name, access, expected) => {
  const permissions = getPermissions(access, { senderId: 'maya', ageMinutes: 600 });

  expect(permissions.canDeleteForEveryone).toBe(expected);
});

test.each([
  ['a peer', DIRECT, true],
  ['a blocked peer', { ...DIRECT, sendRestriction: 'userUnavailable' }, false],
  ['a member', MEMBER, false],
  ['an admin', ADMIN, true],
])('whether %s may pin', (_name, access, expected) => {
  expect(getPermissions(access).canPin).toBe(expected);
});

test('where only admins send, a member may react but not reply', () => {
  const permissions = getPermissions({ ...MEMBER, sendRestriction: 'adminsOnly' });

  expect(permissions).toMatchObject({ canReact: true, canReply: false });
});

test('a deleted message allows nothing', () => {
  const permissions = getPermissions(ADMIN, { deletedForAll: true, body: null });

  expect(Object.values(permissions)).not.toContain(true);
});
