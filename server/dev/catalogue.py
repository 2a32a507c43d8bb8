from dev.config import SERVER_DIRECTORY
from kinloop.config import Settings
from kinloop.import_stickers import import_sticker_packs

CATALOGUE_DIRECTORY = SERVER_DIRECTORY / "catalogue"


async def import_starter_catalogue(settings: Settings) -> None:
    await import_sticker_packs(
        CATALOGUE_DIRECTORY,
        database_url=settings.database_url,
        media_directory=settings.media_directory,
    )
