import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kinloop import limits
from kinloop.models.media import MediaKind, MediaState
from kinloop.schemas.common import Schema
from kinloop.schemas.fields import limit_text

MAX_FILE_NAME_LENGTH = 255
UNKNOWN_MIME = "application/octet-stream"
MIME_PATTERN = re.compile(r"[a-z0-9!#$&^_.+-]{1,127}/[a-z0-9!#$&^_.+-]{1,127}")
# Path separators, control characters, and direction overrides that can disguise an extension.
UNSAFE_FILE_NAME_PATTERN = re.compile(r"[/\\\x00-\x1f\x7f\u202a-\u202e]")


def build_content_path(media_id: UUID | None) -> str | None:
    """Return the download URL of `media_id`, relative to the server's address."""
    return f"/media/{media_id}/content" if media_id else None


class Media(Schema):
    id: UUID
    kind: MediaKind
    state: MediaState
    mime: str
    bytes: int
    file_name: str | None
    duration_sec: int | None
    width: int | None
    height: int | None
    placeholder: str | None
    waveform: list[int] | None


def normalize_mime(mime: str) -> str:
    essence = mime.partition(";")[0].strip().lower()
    return essence if MIME_PATTERN.fullmatch(essence) else UNKNOWN_MIME


def normalize_file_name(file_name: str) -> str:
    return UNSAFE_FILE_NAME_PATTERN.sub("_", file_name)


FileName = Annotated[str, limit_text(MAX_FILE_NAME_LENGTH), AfterValidator(normalize_file_name)]


class UploadRequest(Schema):
    kind: MediaKind
    mime: Annotated[str, AfterValidator(normalize_mime)]
    bytes: int = Field(ge=0)
    file_name: FileName | None = None


class UploadTarget(Schema):
    id: UUID
    upload_url: str


class MediaAvailabilityRequest(Schema):
    media_ids: list[UUID] = Field(max_length=limits.MAX_MEDIA_CHECK_COUNT)


class MediaAvailability(Schema):
    unavailable_ids: list[UUID]
