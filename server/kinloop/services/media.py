import asyncio
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from pathlib import Path
from uuid import UUID

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.clock import get_current_time
from kinloop.exceptions import ApiError, NotFoundError
from kinloop.models.media import MediaKind, MediaObject, MediaState
from kinloop.repositories import media as media_repository
from kinloop.schemas.media import Media, MediaAvailability
from kinloop.services.unit_of_work import Service

# The app's outbox tries for this long to send an attachment that it has uploaded.
UNUSED_MEDIA_LIFETIME = timedelta(hours=24)
DELETION_BATCH_SIZE = 500
AVAILABILITY_LIMIT = RateLimit("media availability checks", parse("60/minute"))
VISUAL_KINDS = {MediaKind.IMAGE, MediaKind.VIDEO}


class UnattachableMediaError(ApiError):
    status_code = 422

    def __init__(self, field: str) -> None:
        super().__init__(
            "media_unavailable",
            f"{field}: must be the caller's own completed upload of an accepted kind",
            field=field,
        )


@dataclass(frozen=True)
class StoredFile:
    path: Path
    mime: str
    # Set when the client must save the file and not display it.
    attachment_name: str | None = None


def split_into_batches(media_ids: Sequence[UUID]) -> list[Sequence[UUID]]:
    starts = range(0, len(media_ids), DELETION_BATCH_SIZE)
    return [media_ids[start : start + DELETION_BATCH_SIZE] for start in starts]


class MediaService(Service):
    """Reads, attaches and deletes stored media. UploadService creates it."""

    async def get_media(self, media_id: UUID, viewer_id: UUID) -> Media:
        return Media.model_validate(await self._get_visible_media(media_id, viewer_id))

    async def check_availability(
        self, media_ids: Sequence[UUID], viewer_id: UUID
    ) -> MediaAvailability:
        """Tell a device which of its cached files to delete. Hidden and unknown ids read alike."""
        await self.adapters.rate_limiter.enforce_limit(AVAILABILITY_LIMIT, viewer_id)
        visible_ids = await media_repository.list_visible_ids(self.session, media_ids, viewer_id)
        return MediaAvailability(unavailable_ids=sorted(set(media_ids).difference(visible_ids)))

    async def get_content_file(self, media_id: UUID, viewer_id: UUID) -> StoredFile:
        media = await self._get_downloadable_media(media_id, viewer_id)
        path = self.adapters.media_storage.get_content_path(media.storage_key)
        attachment_name = (media.file_name or "file") if media.kind == MediaKind.FILE else None
        return StoredFile(path, media.mime, attachment_name)

    async def get_thumbnail_file(self, media_id: UUID, viewer_id: UUID) -> StoredFile:
        media = await self._get_downloadable_media(media_id, viewer_id)
        if media.kind not in VISUAL_KINDS:
            raise NotFoundError("Thumbnail")
        path = self.adapters.media_storage.get_thumbnail_path(media.storage_key)
        return StoredFile(path, "image/webp")

    async def load_media(self, media_ids: Collection[UUID]) -> dict[UUID, Media]:
        """Load, in one query, the media of rows that the caller has already authorized."""
        rows = await media_repository.list_media(self.session, set(media_ids))
        return {row.id: Media.model_validate(row) for row in rows}

    async def get_attachable_media(
        self,
        media_ids: Sequence[UUID],
        *,
        owner_id: UUID,
        kinds: Collection[MediaKind],
        field: str = "mediaId",
    ) -> list[MediaObject]:
        """Return the rows in the given order if each is ready, the owner's and of `kinds`."""
        rows = await media_repository.lock_ready_media(self.session, media_ids)
        rows_by_id = {row.id: row for row in rows if row.owner_id == owner_id and row.kind in kinds}
        if rows_by_id.keys() != set(media_ids):
            raise UnattachableMediaError(field)
        return [rows_by_id[media_id] for media_id in media_ids]

    async def check_attachable_image(
        self, media_id: UUID | None, *, owner_id: UUID, field: str
    ) -> None:
        """None, which removes an image, is always accepted."""
        if media_id:
            await self.get_attachable_media(
                [media_id], owner_id=owner_id, kinds={MediaKind.IMAGE}, field=field
            )

    async def copy_media(self, media_id: UUID, *, owner_id: UUID) -> MediaObject:
        """Give `owner_id` its own row on the same stored file. The caller authorizes the read."""
        rows = await media_repository.lock_ready_media(self.session, [media_id])
        if not rows:
            raise NotFoundError("Media")
        columns = Media.model_validate(rows[0]).model_dump(exclude={"id"}, by_alias=False)
        copy = MediaObject(**columns, owner_id=owner_id, storage_key=rows[0].storage_key)
        return await media_repository.insert_media(self.session, copy)

    async def delete_unreferenced_media(self, media_ids: Collection[UUID | None]) -> None:
        """Delete the rows that nothing refers to, and after the commit their unshared files."""
        for batch in split_into_batches([media_id for media_id in media_ids if media_id]):
            deleted_ids = await media_repository.delete_unreferenced_media(self.session, batch)
            self.work.run_after_commit(partial(self._delete_released_files, deleted_ids))

    async def delete_unused_media(self) -> None:
        """Delete abandoned uploads, and the files that the moderator console or a crash left."""
        cutoff = get_current_time() - UNUSED_MEDIA_LIFETIME
        media_ids = await media_repository.list_unused_media_ids(
            self.session, created_before=cutoff
        )
        for batch in split_into_batches(media_ids):
            await self.delete_unreferenced_media(batch)
            await self.work.commit()
        released_ids = await media_repository.list_released_media_ids(self.session)
        for batch in split_into_batches(released_ids):
            await self._delete_released_files(batch)
        await asyncio.to_thread(self.adapters.media_storage.delete_staging_areas_before, cutoff)

    async def _get_visible_media(self, media_id: UUID, viewer_id: UUID) -> MediaObject:
        media = await media_repository.find_visible_media(self.session, media_id, viewer_id)
        if media is None:
            raise NotFoundError("Media")
        return media

    async def _get_downloadable_media(self, media_id: UUID, viewer_id: UUID) -> MediaObject:
        media = await self._get_visible_media(media_id, viewer_id)
        if media.state != MediaState.READY:
            raise NotFoundError("Media")
        return media

    async def _delete_released_files(self, media_ids: Collection[UUID]) -> None:
        # Sharing is checked after the commit: two transactions can each delete one of two copies.
        async with self.work.runtime.open_unit_of_work() as work:
            storage_keys = await media_repository.delete_released_files(work.session, media_ids)
            await asyncio.to_thread(self.adapters.media_storage.delete_files, storage_keys)
