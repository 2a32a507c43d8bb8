"""What a system message reports. The message's sender is the user who caused the event."""

from typing import Annotated, Literal, TypeAlias
from uuid import UUID

from pydantic import Field

from kinloop.models.conversations import MemberRole
from kinloop.schemas.common import Schema


class SimpleEvent(Schema):
    """An event that concerns no user but the sender."""

    type: Literal["created", "joinedByLink", "left", "photoChanged", "rulesChanged"]


class MembersEvent(Schema):
    """For `ownershipTransferred`, `userIds` holds the new owner."""

    type: Literal["membersAdded", "memberRemoved", "ownershipTransferred"]
    user_ids: list[UUID]


class RoleChangedEvent(Schema):
    type: Literal["roleChanged"] = "roleChanged"
    user_ids: list[UUID]
    role: MemberRole


class RenamedEvent(Schema):
    type: Literal["renamed"] = "renamed"
    name: str


class SendSettingChangedEvent(Schema):
    type: Literal["sendSettingChanged"] = "sendSettingChanged"
    only_admins_send: bool


SystemEvent: TypeAlias = Annotated[
    SimpleEvent | MembersEvent | RoleChangedEvent | RenamedEvent | SendSettingChangedEvent,
    Field(discriminator="type"),
]


def list_named_user_ids(event: SystemEvent | None) -> list[UUID]:
    return event.user_ids if isinstance(event, MembersEvent | RoleChangedEvent) else []
