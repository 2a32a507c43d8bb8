import type { Client } from 'pg';

import { createFriendship, type TestUser } from './users';

/** Makes each of `members` a friend of `owner`, and returns the id of their new group. */
export async function createGroup(owner: TestUser, members: TestUser[], name = 'Book Club') {
  await Promise.all(members.map((member) => createFriendship(owner, member)));
  const body = { type: 'group', name, memberIds: members.map(({ id }) => id) };
  return (await owner.api.post('/conversations', body)).data.id as string;
}

export async function removeMember(admin: TestUser, groupId: string, member: TestUser) {
  await admin.api.delete(`/conversations/${groupId}/members/${member.id}`);
}

/** Returns the app's route for a new invite link. */
export async function createInvitePath(admin: TestUser, groupId: string) {
  const { data } = await admin.api.post(`/conversations/${groupId}/invite-link`);
  return new URL(data.url).pathname;
}

/** Inserts `count` members, named "Member 1" and so on, who cannot sign in. */
export async function insertMembers(database: Client, groupId: string, count: number) {
  await database.query(
    `WITH new_users AS (
       INSERT INTO users (id, handle, display_name, bio, status, created_at)
       SELECT gen_random_uuid(), left(md5(random()::text), 12), 'Member ' || n, '', 'active', now()
       FROM generate_series(1, $2) AS n
       RETURNING id
     )
     INSERT INTO memberships (conversation_id, user_id, role, joined_at, joined_sequence,
       was_removed, last_read_sequence, cache_version, is_archived, has_seen_rules)
     SELECT $1, id, 'member', now(), 0, false, 0, 0, false, false FROM new_users`,
    [groupId, count],
  );
}
