"""Imports sticker packs: `python -m kinloop.import_stickers DIRECTORY`."""

import argparse
import asyncio
import sys
from pathlib import Path

from pydantic import PostgresDsn
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.config import DatabaseSettings, load_settings
from kinloop.database import create_database_engine
from kinloop.services.catalogue import CatalogueError, read_catalogue, store_catalogue


class ImportSettings(DatabaseSettings):
    media_directory: Path


async def import_sticker_packs(
    directory: Path, *, database_url: PostgresDsn, media_directory: Path
) -> int:
    """Import every pack of `directory` in one transaction, and return the pack count."""
    sources = read_catalogue(directory)
    engine = create_database_engine(database_url)
    try:
        async with AsyncSession(engine) as session, session.begin():
            await store_catalogue(session, sources, media_directory)
    finally:
        await engine.dispose()
    return len(sources)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("directory", type=Path, help="has one subdirectory per pack")
    directory = parser.parse_args().directory
    settings = load_settings(ImportSettings)
    try:
        pack_count = asyncio.run(
            import_sticker_packs(
                directory,
                database_url=settings.database_url,
                media_directory=settings.media_directory,
            )
        )
    except (CatalogueError, OSError) as error:
        sys.exit(f"No pack was imported. {error}")
    print(f"Packs imported: {pack_count}")


if __name__ == "__main__":
    main()
