from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kinloop import limits
from kinloop.models.conversations import MemberRole
from kinloop.schemas.common import Schema
from kinloop.schemas.conversations import GroupName, Participant
from kinloop.schemas.fields import limit_text

GroupRules = Annotated[str, limit_text(limits.MAX_GROUP_RULES_LENGTH, allow_empty=True)]


class GroupUpdate(Schema):
    """An absent field stays as it is. Null removes the photo or the rules."""

    name: GroupName | None = None
    photo_media_id: UUID | None = None
    rules: GroupRules | None = None
    only_admins_send: bool | None = None


class Member(Participant):
    conversation_id: UUID
    user_id: UUID


class AddMembersRequest(Schema):
    user_ids: list[UUID] = Field(min_length=1, max_length=10 * limits.MAX_GROUP_MEMBER_COUNT)


class MemberUpdate(Schema):
    role: MemberRole = Field(
        description="`owner` transfers ownership and makes the caller an admin"
    )


class InviteLink(Schema):
    url: str | None = Field(description="Null while the group has no link")


class JoinStatus(StrEnum):
    """Whether the caller can join through an invite link, or why not."""

    AVAILABLE = "available"
    ALREADY_MEMBER = "alreadyMember"
    REMOVED = "removed"
    FULL = "full"


class PublicInvite(Schema):
    """What any holder of an invite link may see."""

    conversation_id: UUID
    name: str
    photo_url: str | None = Field(description="Relative to the server's address; needs no token")
    member_count: int
    rules: str | None


class InvitePreview(PublicInvite):
    join_status: JoinStatus
