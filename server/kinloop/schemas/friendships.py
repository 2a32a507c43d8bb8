from datetime import datetime
from enum import StrEnum
from uuid import UUID

from kinloop.models.friendships import FriendshipState
from kinloop.schemas.common import Schema
from kinloop.schemas.pagination import PageQuery
from kinloop.schemas.users import UserSummary


class FriendshipFilter(StrEnum):
    FRIENDS = "friends"
    RECEIVED = "received"
    SENT = "sent"


class FriendshipQuery(PageQuery):
    filter: FriendshipFilter | None = None


class FriendRequest(Schema):
    addressee_id: UUID


class FriendshipResponse(Schema):
    """A friendship as one of its users sees it. A declined request is reported as pending."""

    id: UUID
    requester_id: UUID
    addressee_id: UUID
    state: FriendshipState
    created_at: datetime
    user: UserSummary
