import { canChangeRole, canManageGroup, canRemoveMember } from './groupRoles';

test.each([
  ['owner', 'owner', false, false],
  ['owner', 'admin', true, true],
  ['owner', 'member', true, true],
  ['admin', 'owner', false, false],
  ['admin', 'admin', false, false],
  ['admin', 'member', true, false],
  ['member', 'owner', false, false],
  ['member', 'admin', false, false],
  ['member', 'member', false, false],
] as const)('%s on %s: remove=%s, change role=%s', (role, targetRole, canRemove, canChange) => {
  const membership = { role, membershipState: 'active' } as const;

  expect(canRemoveMember(membership, targetRole)).toBe(canRemove);
  expect(canChangeRole(membership, targetRole)).toBe(canChange);
});

test.each([
  ['owner', 'active', true],
  ['admin', 'active', true],
  ['member', 'active', false],
  ['admin', 'removed', false],
  ['owner', 'left', false],
] as const)('%s in state %s: manage=%s', (role, membershipState, expected) => {
  expect(canManageGroup({ role, membershipState })).toBe(expected);
});
