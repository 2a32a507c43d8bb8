"""Imports sticker packs from a directory of `<slug>/pack.json` files and their images."""

import codecs
import hashlib
import re
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid5

from PIL import Image
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.adapters.sticker_storage import MIME_TYPES, write_sticker_image
from kinloop.models.stickers import SLUG_PATTERN, Sticker, StickerPack
from kinloop.repositories import stickers
from kinloop.schemas.catalogue import PackManifest

MANIFEST_NAME = "pack.json"
MAX_IMAGE_BYTES = 512 * 1024
MAX_IMAGE_SIDE_PIXELS = 1024


class CatalogueError(Exception):
    def __init__(self, path: Path, reason: str) -> None:
        super().__init__(f"{path}: {reason}")


@dataclass(frozen=True)
class PackSource:
    slug: str
    manifest_path: Path
    manifest: PackManifest
    images: list[bytes]


def read_catalogue(directory: Path) -> list[PackSource]:
    """Read and check every pack of `directory`, or raise CatalogueError for the first fault."""
    # Archivers and version control add directories such as __MACOSX and .git.
    pack_directories = sorted(directory.glob("[!._]*/"))
    if not pack_directories:
        raise CatalogueError(directory, f"must have a subdirectory that contains {MANIFEST_NAME}")
    return [_read_pack(pack_directory) for pack_directory in pack_directories]


async def store_catalogue(
    session: AsyncSession, sources: list[PackSource], media_directory: Path
) -> None:
    """Create or update each pack by its slug. Packs that `sources` omits are unchanged."""
    for source in sources:
        pack = await _store_pack(session, source)
        rows = []
        for position, item in enumerate(source.manifest.stickers):
            content = source.images[position]
            sticker_id = _derive_sticker_id(pack.id, item.file, content)
            write_sticker_image(media_directory, sticker_id, content)
            rows.append(
                Sticker(
                    id=sticker_id,
                    pack_id=pack.id,
                    file_name=item.file,
                    position=position,
                    label=item.label,
                )
            )
        await stickers.replace_stickers(session, pack.id, rows)


def _derive_sticker_id(pack_id: UUID, file_name: str, content: bytes) -> UUID:
    """A changed image gets a new id, so sent messages and caches keep the image that they have."""
    return uuid5(pack_id, f"{file_name}:{hashlib.sha256(content).hexdigest()}")


async def _store_pack(session: AsyncSession, source: PackSource) -> StickerPack:
    manifest = source.manifest
    if manifest.product_id:
        product_pack = await stickers.find_pack_by_product_id(session, manifest.product_id)
        if product_pack and product_pack.slug != source.slug:
            reason = f"productId: {manifest.product_id} belongs to pack {product_pack.slug}"
            raise CatalogueError(source.manifest_path, reason)
    pack = await stickers.find_pack_by_slug(session, source.slug) or StickerPack(slug=source.slug)
    if pack.product_id not in (None, manifest.product_id):
        reason = f"productId: must stay {pack.product_id}, because receipts name it"
        raise CatalogueError(source.manifest_path, reason)
    pack.title = manifest.title
    pack.description = manifest.description
    pack.premium = manifest.premium
    pack.product_id = manifest.product_id
    pack.price_label = manifest.price_label
    pack.is_featured = manifest.featured
    await stickers.save_pack(session, pack)
    return pack


def _read_pack(directory: Path) -> PackSource:
    manifest_path = directory / MANIFEST_NAME
    if not manifest_path.is_file():
        raise CatalogueError(directory, f"must contain {MANIFEST_NAME}")
    if not re.fullmatch(SLUG_PATTERN, directory.name):
        raise CatalogueError(directory, "the name must have 1 to 64 characters of a-z, 0-9, _, -")
    manifest = _read_manifest(manifest_path)
    file_names = [item.file for item in manifest.stickers]
    images = []
    for index, file_name in enumerate(file_names):
        try:
            if file_name in file_names[:index]:
                raise ValueError("is listed twice")
            images.append(_read_image(directory, file_name))
        except ValueError as error:
            reason = f"stickers.{index}.file: {file_name} {error}"
            raise CatalogueError(manifest_path, reason) from error
    return PackSource(directory.name, manifest_path, manifest, images)


def _read_manifest(path: Path) -> PackManifest:
    try:
        return PackManifest.model_validate_json(path.read_bytes().removeprefix(codecs.BOM_UTF8))
    except ValidationError as error:
        problem = error.errors()[0]
        field = ".".join(str(part) for part in problem["loc"])
        message = problem["msg"].removeprefix("Value error, ")
        raise CatalogueError(path, f"{field}: {message}" if field else message) from error


def _read_image(directory: Path, file_name: str) -> bytes:
    path = directory / file_name
    if path.parent != directory or not path.is_file():
        raise ValueError(f"is not a file beside {MANIFEST_NAME}")
    if path.stat().st_size > MAX_IMAGE_BYTES:
        raise ValueError(f"must have at most {MAX_IMAGE_BYTES} bytes, got {path.stat().st_size}")
    content = path.read_bytes()
    try:
        with Image.open(BytesIO(content), formats=["PNG", "WEBP"]) as image:
            if max(image.size) > MAX_IMAGE_SIDE_PIXELS:
                raise ValueError(
                    f"must have at most {MAX_IMAGE_SIDE_PIXELS} pixels a side, got {image.size}"
                )
            if image.get_format_mimetype() != MIME_TYPES.get(path.suffix.lower()):
                raise ValueError(f"must have the extension of its format, {image.format}")
            image.load()
    except (OSError, Image.DecompressionBombError) as error:
        raise ValueError("is not a complete PNG or WebP image") from error
    return content
