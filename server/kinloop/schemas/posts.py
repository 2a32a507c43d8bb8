from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kinloop import limits
from kinloop.models.users import Visibility
from kinloop.schemas.common import Schema
from kinloop.schemas.fields import ClientId, limit_text
from kinloop.schemas.links import LinkPreview, LinkUrl
from kinloop.schemas.media import Media
from kinloop.schemas.users import UserSummary


class PostRequest(Schema):
    id: ClientId
    text: Annotated[str, limit_text(limits.MAX_POST_LENGTH, allow_empty=True)] = ""
    media_ids: list[UUID] = Field(default_factory=list, max_length=limits.MAX_POST_PHOTO_COUNT)
    link_url: LinkUrl | None = None


class PostResponse(Schema):
    """A post as one viewer sees it. The counts omit users who are hidden from that viewer."""

    id: UUID
    author_id: UUID
    author: UserSummary
    text: str
    media_ids: list[UUID]
    photos: list[Media]
    link_url: str | None
    link_preview: LinkPreview | None
    visibility: Visibility
    like_count: int
    comment_count: int
    is_liked: bool
    created_at: datetime


class CommentRequest(Schema):
    id: ClientId
    text: Annotated[str, limit_text(limits.MAX_COMMENT_LENGTH)]


class CommentResponse(Schema):
    id: UUID
    post_id: UUID
    author_id: UUID
    author: UserSummary
    text: str
    created_at: datetime


class PostEvent(Schema):
    id: UUID
    author_id: UUID
