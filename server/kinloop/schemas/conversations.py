from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from kinloop import limits
from kinloop.clock import get_current_time
from kinloop.models.conversations import ConversationType, MemberRole
from kinloop.schemas.common import Schema
from kinloop.schemas.fields import ClientId, limit_text
from kinloop.schemas.media import build_content_path
from kinloop.schemas.messages import MessageResponse
from kinloop.schemas.users import Relation, UserSummary

GroupName = Annotated[str, limit_text(limits.MAX_GROUP_NAME_LENGTH)]


class MembershipState(StrEnum):
    ACTIVE = "active"
    LEFT = "left"
    REMOVED = "removed"


class SendRestriction(StrEnum):
    """Why a user cannot send. `userUnavailable`: the peer blocked them, or is not active."""

    NOT_MEMBER = "notMember"
    ADMINS_ONLY = "adminsOnly"
    BLOCKED_BY_YOU = "blockedByYou"
    USER_UNAVAILABLE = "userUnavailable"


class ConversationSyncState(Schema):
    """A device whose copy differs in any of these fields synchronizes the conversation."""

    id: UUID
    change_sequence: int = Field(description="The counter")
    last_read_sequence: int = Field(description="The `sequenceNumber` that the caller has read to")
    membership_state: MembershipState
    cache_version: int = Field(description="A new value invalidates the cached messages")
    fingerprint: str = Field(
        description="Opaque. Covers all of ConversationDetail that the other fields do not"
    )


class SyncState(Schema):
    items: list[ConversationSyncState]
    server_time: datetime = Field(default_factory=get_current_time)


class ConversationResponse(ConversationSyncState):
    """A conversation as one user sees it, with what the chats list and the header show."""

    type: ConversationType
    peer: UserSummary | None = Field(description="The other user of a direct conversation")
    relation: Relation | None = Field(description="The caller's relation to `peer`")
    name: str | None
    photo_media_id: UUID | None
    rules: str | None
    has_seen_rules: bool
    only_admins_send: bool
    member_count: int
    role: MemberRole
    send_restriction: SendRestriction | None = Field(description="Null if the caller can send")
    muted: bool
    muted_until: datetime | None = Field(description="Null if not muted, or muted always")
    pinned_at: datetime | None
    is_archived: bool
    unread_count: int = Field(
        description="Others' messages after `lastReadSequence`, without system, deleted, hidden "
        "and collapsed ones; counted up to MAX_UNREAD_COUNT"
    )
    last_read_message_id: UUID | None
    others_read_sequence: int = Field(description="The furthest position that another user read")
    others_read_at: datetime | None
    last_message: MessageResponse | None = Field(description="The newest that is not hidden")
    last_message_users: list[UserSummary] = Field(
        description="The sender of `lastMessage`, and the users that its system event names"
    )
    last_message_at: datetime = Field(description="The time that orders the chats list")
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def photo_url(self) -> str | None:
        return build_content_path(self.photo_media_id)


class Participant(Schema):
    """A current or former member, who has seen joinedSequence < n <= lastReadSequence."""

    user: UserSummary
    role: MemberRole
    membership_state: MembershipState
    is_blocked: bool = Field(description="In either direction. It hides the read position")
    joined_at: datetime
    joined_sequence: int
    last_read_sequence: int
    last_read_at: datetime | None


class ConversationDetail(ConversationResponse):
    participants: list[Participant] = Field(
        description="Everyone whose membership overlaps the caller's, the caller too, oldest first"
    )


class ConversationRequest(Schema):
    id: ClientId
    type: ConversationType
    member_ids: list[UUID] = Field(
        max_length=10 * limits.MAX_GROUP_MEMBER_COUNT, description="Without the caller"
    )
    name: GroupName | None = None
    photo_media_id: UUID | None = None


class MutePeriod(StrEnum):
    OFF = "off"
    EIGHT_HOURS = "eightHours"
    ONE_WEEK = "oneWeek"
    ALWAYS = "always"


class ChatSettingsUpdate(Schema):
    """The caller's own settings for a conversation. An absent field stays as it is."""

    mute: MutePeriod | None = None
    is_pinned: bool | None = None
    is_archived: bool | None = None
    has_seen_rules: bool | None = None
