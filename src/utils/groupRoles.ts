import type { Participant } from '@/services/conversations';
import type { Group, MemberRole } from '@/services/groups';

const ROLE_RANKS: Record<MemberRole, number> = { member: 0, admin: 1, owner: 2 };

type OwnMembership = Pick<Group, 'role' | 'membershipState'>;

function outranks(membership: OwnMembership, role: MemberRole): boolean {
  return membership.membershipState === 'active' && ROLE_RANKS[membership.role] > ROLE_RANKS[role];
}

/** Covers adding members, the invite link, and the name, photo, rules and send setting. */
export function canManageGroup(membership: OwnMembership): boolean {
  return outranks(membership, 'member');
}

export function canRemoveMember(membership: OwnMembership, targetRole: MemberRole): boolean {
  return outranks(membership, targetRole);
}

export function canChangeRole(membership: OwnMembership, targetRole: MemberRole): boolean {
  return membership.role === 'owner' && outranks(membership, targetRole);
}

/** Returns the current members: `ownUserId` first, then by role, then by name. */
export function listCurrentMembers(participants: Participant[], ownUserId: string): Participant[] {
  const collator = new Intl.Collator();
  return participants
    .filter(({ membershipState }) => membershipState === 'active')
    .sort(
      (first, second) =>
        Number(second.user.id === ownUserId) - Number(first.user.id === ownUserId) ||
        ROLE_RANKS[second.role] - ROLE_RANKS[first.role] ||
        collator.compare(first.user.displayName, second.user.displayName),
    );
}
