from datetime import datetime
from uuid import UUID

from kinloop.models.stories import StoryAudience
from kinloop.schemas.common import Schema
from kinloop.schemas.fields import Emoji
from kinloop.schemas.media import Media
from kinloop.schemas.users import UserSummary


class StoryRequest(Schema):
    media_id: UUID
    audience: StoryAudience


class StoryViewRequest(Schema):
    reaction: Emoji | None = None


class StoryResponse(Schema):
    id: UUID
    author_id: UUID
    author: UserSummary
    media_id: UUID
    media: Media
    audience: StoryAudience
    created_at: datetime
    expires_at: datetime
    is_seen: bool
    own_reaction: str | None
    # Null for everyone but the author.
    view_count: int | None


class StoryViewResponse(Schema):
    story_id: UUID
    viewer_id: UUID
    viewer: UserSummary
    reaction: str | None
    viewed_at: datetime


class StoryEvent(Schema):
    id: UUID
    author_id: UUID
