from datetime import datetime
from uuid import UUID

from pydantic import Field

from kinloop.schemas.common import Schema


class PresenceRequest(Schema):
    """A connection counts as offline until it sends `online: true`."""

    online: bool


class Presence(Schema):
    user_id: UUID
    online: bool
    last_seen_at: datetime | None = Field(description="Null if the recipient may not see it")


class PresenceList(Schema):
    """The caller's friends who are online."""

    items: list[Presence]


class TypingRequest(Schema):
    conversation_id: UUID
    is_typing: bool | None = Field(default=None, description="False clears the signal early")


class TypingEvent(Schema):
    """The recipient clears the signal after TYPING_TIMEOUT_SECONDS without another one."""

    conversation_id: UUID
    user_id: UUID
    display_name: str
    is_typing: bool
