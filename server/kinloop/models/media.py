from enum import StrEnum
from uuid import UUID

from sqlalchemy import SmallInteger, Uuid, column, table
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base, CreationTime, PrimaryId, UserId

# A view of every column that refers to a MediaObject. The migration of a new column extends it.
MEDIA_REFERENCES = table("media_references", column("media_id", Uuid))


class MediaKind(StrEnum):
    IMAGE = "image"
    VIDEO = "video"
    VOICE = "voice"
    FILE = "file"


class MediaState(StrEnum):
    UPLOADING = "uploading"
    READY = "ready"
    FAILED = "failed"


class MediaObject(Base):
    """A trigger deletes the row when a transaction that removed its last reference commits."""

    __tablename__ = "media_objects"

    id: Mapped[PrimaryId]
    owner_id: Mapped[UserId] = mapped_column(index=True)
    kind: Mapped[MediaKind]
    state: Mapped[MediaState] = mapped_column(default=MediaState.UPLOADING)
    # Forwarded copies share one key. The file is deleted with its last row.
    storage_key: Mapped[str] = mapped_column(index=True)
    mime: Mapped[str]
    bytes: Mapped[int]
    file_name: Mapped[str | None]
    duration_sec: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    # A tiny blurred preview that is shown before any download.
    placeholder: Mapped[str | None]
    # The loudness of equal parts of a voice note, from 0 to 100.
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    created_at: Mapped[CreationTime]


class ReleasedFile(Base):
    """The file of a deleted MediaObject, until it is deleted too. A trigger inserts the row."""

    __tablename__ = "released_files"

    media_id: Mapped[UUID] = mapped_column(primary_key=True)
    storage_key: Mapped[str]
