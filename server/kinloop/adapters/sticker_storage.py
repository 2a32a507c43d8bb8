"""Sticker images in MEDIA_DIRECTORY."""

from pathlib import Path
from uuid import UUID

MIME_TYPES = {".png": "image/png", ".webp": "image/webp"}


def get_sticker_path(media_directory: Path, sticker_id: UUID) -> Path:
    return media_directory / "stickers" / str(sticker_id)


def write_sticker_image(media_directory: Path, sticker_id: UUID, content: bytes) -> None:
    """Replace the file atomically, so that a concurrent download never reads part of it."""
    path = get_sticker_path(media_directory, sticker_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".partial")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)
