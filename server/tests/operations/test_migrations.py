import asyncio

import asyncpg
from alembic import command

from dev.database import create_alembic_config, create_empty_database, create_temporary_database

INSERT_USER = """
INSERT INTO users (id, display_name, bio, status, created_at)
VALUES (gen_random_uuid(), 'Alice', '', 'active', now());
"""
# Two posts with a photo each, of which the moderator console has removed one.
INSERT_POSTS = """
INSERT INTO posts (id, author_id, text, created_at, deleted_at)
SELECT gen_random_uuid(), id, text, now(), removed_at
FROM users, (VALUES ('kept', NULL), ('removed', now())) AS post (text, removed_at);
INSERT INTO media_objects (id, owner_id, kind, state, storage_key, mime, bytes, created_at)
SELECT id, author_id, 'image', 'ready', text, 'image/jpeg', 1, now() FROM posts;
INSERT INTO post_photos (post_id, position, media_id) SELECT id, 0, id FROM posts;
"""
# The member left after the first of two messages. Both have changed since.
INSERT_FORMER_MEMBER = """
INSERT INTO conversations (id, type, only_admins_send, change_sequence, created_at, last_message_at)
SELECT id, 'group', false, 4, now(), now() FROM users;
INSERT INTO memberships (
    conversation_id, user_id, role, joined_at, joined_sequence, left_sequence, was_removed,
    last_read_sequence, cache_version, is_archived, has_seen_rules
)
SELECT id, id, 'member', now(), 0, 1, false, 0, 0, false, true FROM users;
INSERT INTO messages
    (id, conversation_id, sender_id, kind, sequence_number, change_sequence, created_at)
SELECT gen_random_uuid(), id, id, 'text', number, number + 2, now()
FROM users, generate_series(1, 2) AS number;
"""


async def test_migrations_match_models(settings):
    config = create_alembic_config(settings.database_url)

    # `check` raises when autogenerate finds a difference.
    result = await asyncio.to_thread(command.check, config)

    assert result is None


async def test_migrations_apply_again_after_full_downgrade(settings):
    async with create_temporary_database(settings.database_url) as database_url:
        config = create_alembic_config(database_url)

        await asyncio.to_thread(command.downgrade, config, "base")
        await asyncio.to_thread(command.upgrade, config, "head")

        assert await asyncio.to_thread(command.check, config) is None


async def query_after_upgrade(settings, script, query):
    """Run `script` on revision 0012, upgrade to the newest one, and return the value of `query`."""
    async with create_empty_database(settings.database_url) as database_url:
        config = create_alembic_config(database_url)
        await asyncio.to_thread(command.upgrade, config, "0012")
        connection = await asyncpg.connect(str(database_url))
        try:
            await connection.execute(INSERT_USER + script)
            await asyncio.to_thread(command.upgrade, config, "head")
            return await connection.fetchval(query)
        finally:
            await connection.close()


async def test_upgrade_deletes_only_photos_of_removed_posts(settings):
    query = "SELECT array_agg(storage_key) FROM media_objects"

    assert await query_after_upgrade(settings, INSERT_POSTS, query) == ["kept"]


async def test_upgrade_keeps_counter_of_former_member(settings):
    query = "SELECT last_update_sequence FROM memberships"

    assert await query_after_upgrade(settings, INSERT_FORMER_MEMBER, query) == 3
