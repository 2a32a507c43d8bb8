import asyncio

from alembic import command

from dev.database import create_alembic_config, create_temporary_database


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
