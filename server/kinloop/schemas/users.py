from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, computed_field

from kinloop.models.users import UserStatus
from kinloop.schemas.common import Schema
from kinloop.schemas.fields import limit_text, normalize_handle
from kinloop.schemas.media import build_content_path
from kinloop.schemas.pagination import PageQuery


class UserSummary(Schema):
    """A user as one viewer may see them. A hidden profile has no avatar."""

    id: UUID
    handle: str | None
    display_name: str
    avatar_media_id: UUID | None
    is_deleted: bool = False

    @computed_field  # type: ignore[prop-decorator]
    @property
    def avatar_url(self) -> str | None:
        return build_content_path(self.avatar_media_id)


class BlockedUser(UserSummary):
    """The blocked user, with the fields of the block."""

    blocker_id: UUID
    blocked_id: UUID
    created_at: datetime


class RelationState(StrEnum):
    SELF = "self"
    NONE = "none"
    REQUEST_SENT = "requestSent"
    REQUEST_RECEIVED = "requestReceived"
    FRIENDS = "friends"


class Relation(Schema):
    """The viewer's side of a friendship."""

    state: RelationState
    friendship_id: UUID | None = None


class UserSearchQuery(PageQuery):
    handle: Annotated[str, limit_text(100), AfterValidator(normalize_handle)]


class UserSearchResult(UserSummary):
    relation: Relation


class ProfileFields(UserSummary):
    handle: str
    bio: str
    background_media_id: UUID | None
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def background_url(self) -> str | None:
        return build_content_path(self.background_media_id)


class UserProfile(ProfileFields):
    relation: Relation


class Account(ProfileFields):
    """The caller's own user."""

    email: str
    status: UserStatus
    is_email_confirmed: bool
    has_password: bool
