from uuid import UUID

from kinloop.models.media import MediaKind, MediaState
from kinloop.schemas.common import Schema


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
