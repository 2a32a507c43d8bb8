from datetime import datetime
from uuid import UUID

from pydantic import Field

from kinloop.models.friendships import FriendshipState
from kinloop.models.notifications import ActivityType
from kinloop.schemas.common import Schema
from kinloop.schemas.users import UserSummary


class ActivityResponse(Schema):
    id: UUID
    type: ActivityType
    actor: UserSummary
    target_id: UUID = Field(description="The post, story or friendship")
    text: str | None = Field(description="The comment, the reaction, or the liked post's text")
    media_id: UUID | None = Field(description="The story's media, or the post's first photo")
    friendship_state: FriendshipState | None
    created_at: datetime
    is_read: bool


class UnreadActivityCount(Schema):
    unread_count: int = Field(description="At most 100")
