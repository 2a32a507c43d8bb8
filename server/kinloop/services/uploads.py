import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import asdict
from uuid import UUID, uuid4

import aiofiles
import structlog
from limits import parse

from kinloop import limits
from kinloop.adapters.media_storage import StagingArea
from kinloop.adapters.rate_limiter import RateLimit
from kinloop.exceptions import ApiError, NotFoundError, ServiceUnavailableError
from kinloop.media_processing import process_media
from kinloop.media_processing.results import MediaProperties
from kinloop.models.media import MediaKind, MediaObject, MediaState
from kinloop.repositories import media as media_repository
from kinloop.schemas.media import UNKNOWN_MIME, Media, UploadRequest, UploadTarget
from kinloop.services.unit_of_work import Service
from kinloop.upload_stream import OversizedUploadError

# POST and PUT each count, so this allows 120 uploads a minute.
UPLOAD_LIMIT = RateLimit("uploads", parse("240/minute"))

logger = structlog.get_logger(__name__)


class UploadService(Service):
    async def create_upload(self, request: UploadRequest, owner_id: UUID) -> UploadTarget:
        await self.adapters.rate_limiter.enforce_limit(UPLOAD_LIMIT, owner_id)
        if request.bytes > limits.MAX_UPLOAD_BYTES:
            raise OversizedUploadError(limits.MAX_UPLOAD_BYTES)
        media = await self._insert_media(request, owner_id)
        upload_url = self.settings.build_public_url(f"/media/{media.id}/content")
        return UploadTarget(id=media.id, upload_url=upload_url)

    async def receive_upload(
        self, media_id: UUID, owner_id: UUID, read_chunks: Callable[[int], AsyncIterator[bytes]]
    ) -> Media:
        """Store what `read_chunks(declared_bytes)` yields. Stored content is never replaced."""
        await self.adapters.rate_limiter.enforce_limit(UPLOAD_LIMIT, owner_id)
        media = await self._lock_own_media(media_id, owner_id)
        if media.state == MediaState.READY:
            return Media.model_validate(media)
        await self.work.commit()  # A slow client must not hold a database connection.
        async with self._open_staging_area() as staging:
            try:
                async with aiofiles.open(staging.source_path, "wb") as file:
                    async for chunk in read_chunks(media.bytes):
                        await file.write(chunk)
                properties = await self._process_files(media.kind, media.mime, staging)
            except ApiError:
                await media_repository.mark_upload_failed(self.session, media_id)
                await self.work.commit()
                raise
            media = await self._lock_own_media(media_id, owner_id)
            if media.state != MediaState.READY:
                await self._publish_media(media, properties, staging)
        return Media.model_validate(media)

    async def store_image(self, content: bytes, *, owner_id: UUID) -> MediaObject:
        """Store an image that the server fetched, or raise InvalidMediaError."""
        async with self._open_staging_area() as staging:
            await asyncio.to_thread(staging.source_path.write_bytes, content)
            properties = await self._process_files(MediaKind.IMAGE, UNKNOWN_MIME, staging)
            request = UploadRequest(kind=MediaKind.IMAGE, mime=properties.mime, bytes=len(content))
            media = await self._insert_media(request, owner_id)
            await self.work.commit()  # A rollback would leave the files without a row.
            await self._publish_media(media, properties, staging)
        return media

    async def _insert_media(self, request: UploadRequest, owner_id: UUID) -> MediaObject:
        media = MediaObject(
            owner_id=owner_id,
            kind=request.kind,
            storage_key=uuid4().hex,
            mime=request.mime,
            bytes=request.bytes,
            file_name=request.file_name if request.kind == MediaKind.FILE else None,
        )
        return await media_repository.insert_media(self.session, media)

    async def _lock_own_media(self, media_id: UUID, owner_id: UUID) -> MediaObject:
        media = await media_repository.lock_own_media(self.session, media_id, owner_id)
        if media is None:
            raise NotFoundError("Media")
        return media

    async def _process_files(
        self, kind: MediaKind, declared_mime: str, staging: StagingArea
    ) -> MediaProperties:
        properties = await process_media(kind, declared_mime, staging)
        await asyncio.to_thread(self.adapters.media_storage.flush_files, staging)
        return properties

    async def _publish_media(
        self, media: MediaObject, properties: MediaProperties, staging: StagingArea
    ) -> None:
        storage = self.adapters.media_storage
        await asyncio.to_thread(storage.publish_files, staging, media.storage_key)
        for name, value in asdict(properties).items():
            setattr(media, name, value)
        media.state = MediaState.READY

    @asynccontextmanager
    async def _open_staging_area(self) -> AsyncIterator[StagingArea]:
        """Delete the area when the block ends, and report a full or read-only volume as a 503."""
        storage = self.adapters.media_storage
        try:
            staging = await asyncio.to_thread(storage.create_staging_area)
            try:
                yield staging
            finally:
                await asyncio.to_thread(storage.delete_staging_area, staging)
        except OSError as error:
            logger.error("media_storage_failed", errno=error.errno, reason=error.strerror)
            raise ServiceUnavailableError(
                "storage_unavailable", "The media directory is full or not writable"
            ) from error
