from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from kinloop.models.notifications import PushPlatform
from kinloop.schemas.common import Schema

ENDPOINT_ID_PATTERN = r"^[A-Za-z0-9_.:-]{1,128}$"


class NotificationSettings(Schema):
    dm: bool = Field(description="Direct and group messages, and friend requests")
    comments: bool
    reactions: bool = Field(description="Likes and story reactions")
    stories: bool


class NotificationSettingsUpdate(Schema):
    dm: bool | None = None
    comments: bool | None = None
    reactions: bool | None = None
    stories: bool | None = None


class PushTokenRequest(Schema):
    platform: PushPlatform
    token: Annotated[str, StringConstraints(max_length=1024, pattern=r"^[A-Za-z0-9_.:-]+$")]


class NotificationType(StrEnum):
    MESSAGE = "message"
    FRIEND_REQUEST = "friendRequest"
    COMMENT = "comment"
    LIKE = "like"
    STORY_REACTION = "storyReaction"
    STORY = "story"


class PushNotification(Schema):
    """The push payload that displays a notification."""

    id: UUID = Field(description="For a message or a comment, its id")
    recipient_id: UUID
    type: NotificationType
    actor_id: UUID
    target_id: UUID = Field(description="The conversation, post, story or friendship to open")
    title: str
    text: str


class PushCancellation(Schema):
    """The push payload that removes a displayed notification."""

    cancelled_id: UUID
    recipient_id: UUID


PushPayload = PushNotification | PushCancellation
