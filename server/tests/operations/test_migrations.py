import asyncio

import asyncpg
from alembic import command

from dev.database import create_alembic_config, create_empty_database, create_temporary_database

# Two posts with a photo each, of which the moderator console has removed one.
POSTS_OF_REVISION_0012 = """
INSERT INTO users (id, display_name, bio, status, created_at)
VALUES (gen_random_uuid(), 'Alice', '', 'active', now());
INSERT INTO posts (id, author_id, text, created_at, deleted_at)
SELECT gen_random_uuid(), id, text, now(), removed_at
FROM users, (VALUES ('kept', NULL), ('removed', now())) AS post (text, removed_at);
INSERT INTO media_objects (id, owner_id, kind, state, storage_key, mime, bytes, created_at)
SELECT id, author_id, 'image', 'ready', text, 'image/jpeg', 1, now() FROM posts;
INSERT INTO post_photos (post_id, position, media_id) SELECT id, 0, id FROM posts;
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


async def test_upgrade_deletes_only_photos_of_removed_posts(settings):
    async with create_empty_database(settings.database_url) as database_url:
        config = create_alembic_config(database_url)
        await asyncio.to_thread(command.upgrade, config, "0012")
        connection = await asyncpg.connect(str(database_url))
        await connection.execute(POSTS_OF_REVISION_0012)

        await asyncio.to_thread(command.upgrade, config, "head")

        keys = await connection.fetchval("SELECT array_agg(storage_key) FROM media_objects")
        await connection.close()
    assert keys == ["kept"]
