from collections.abc import Collection
from typing import Annotated
from uuid import UUID

from limits import parse
from pydantic import StringConstraints, TypeAdapter

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.exceptions import NotFoundError
from kinloop.models.friendships import Friendship, FriendshipState
from kinloop.repositories import friendships, user_names, users
from kinloop.repositories.users import ViewedUser
from kinloop.schemas.common import IdEvent
from kinloop.schemas.pagination import Page, encode_cursor
from kinloop.schemas.users import (
    ProfileFields,
    Relation,
    RelationState,
    UserProfile,
    UserSearchQuery,
    UserSearchResult,
    UserSummary,
)
from kinloop.services.unit_of_work import Service

DELETED_USER_NAME = "Deleted user"
SEARCH_LIMIT = RateLimit("searches", parse("240/minute"))
HANDLE_CURSOR: TypeAdapter[str] = TypeAdapter(Annotated[str, StringConstraints(pattern=r"^\w+$")])


def create_user_summary(user: ViewedUser, *, is_name_known: bool = True) -> UserSummary:
    """Mask a hidden profile, down to its display name or, if that is not known, its handle."""
    if user.is_profile_visible:
        return UserSummary.model_validate(user._asdict())
    if user.handle is None:
        return UserSummary(
            id=user.id,
            handle=None,
            display_name=DELETED_USER_NAME,
            avatar_media_id=None,
            is_deleted=True,
        )
    return UserSummary(
        id=user.id,
        handle=None if is_name_known else user.handle,
        display_name=user.display_name if is_name_known else f"@{user.handle}",
        avatar_media_id=None,
    )


def get_other_user_id(friendship: Friendship, user_id: UUID) -> UUID:
    is_requester = friendship.requester_id == user_id
    return friendship.addressee_id if is_requester else friendship.requester_id


def get_relation_state(friendship: Friendship, viewer_id: UUID) -> RelationState:
    if friendship.state == FriendshipState.ACCEPTED:
        return RelationState.FRIENDS
    if friendship.requester_id == viewer_id:
        return RelationState.REQUEST_SENT
    return RelationState.REQUEST_RECEIVED


class UserService(Service):
    async def load_summaries(
        self, user_ids: Collection[UUID], viewer_id: UUID
    ) -> dict[UUID, UserSummary]:
        """Load, in one query, users whose display name the viewer is entitled to see."""
        viewed_users = await users.load_viewed_users(self.session, user_ids, viewer_id)
        return {user.id: create_user_summary(user) for user in viewed_users.values()}

    async def load_relations(
        self, user_ids: Collection[UUID], viewer_id: UUID
    ) -> dict[UUID, Relation]:
        relations = {user_id: Relation(state=RelationState.NONE) for user_id in user_ids}
        relations[viewer_id] = Relation(state=RelationState.SELF)
        for row in await friendships.list_friendships_with(self.session, viewer_id, user_ids):
            relations[get_other_user_id(row, viewer_id)] = Relation(
                state=get_relation_state(row, viewer_id), friendship_id=row.id
            )
        return relations

    async def get_profile(self, user_id: UUID, viewer_id: UUID) -> UserProfile:
        user = await users.find_visible_user(self.session, user_id, viewer_id)
        if user is None:
            raise NotFoundError("User")
        relations = await self.load_relations([user_id], viewer_id)
        return UserProfile(**dict(ProfileFields.model_validate(user)), relation=relations[user_id])

    async def is_name_known(self, user_id: UUID, viewer_id: UUID) -> bool:
        """Return whether the viewer sees the display name anywhere."""
        relations = await self.load_relations([user_id], viewer_id)
        return (
            relations[user_id].state == RelationState.REQUEST_RECEIVED
            or user_id in await users.list_contact_ids(self.session, viewer_id)
            or await users.find_visible_user(self.session, user_id, viewer_id) is not None
            or await user_names.is_named_in_content(self.session, user_id, viewer_id)
        )

    async def search_users(self, query: UserSearchQuery, viewer_id: UUID) -> Page[UserSearchResult]:
        await self.adapters.rate_limiter.enforce_limit(SEARCH_LIMIT, viewer_id)
        if not query.handle:
            return Page(items=[], next_cursor=None)
        matches = await users.search_users(
            self.session,
            prefix=query.handle,
            viewer_id=viewer_id,
            after_handle=query.decode_cursor(HANDLE_CURSOR),
            limit=query.limit + 1,
        )
        summaries = [create_user_summary(match, is_name_known=False) for match in matches]
        relations = await self.load_relations([summary.id for summary in summaries], viewer_id)
        items = [
            UserSearchResult(**dict(summary), relation=relations[summary.id])
            for summary in summaries[: query.limit]
        ]
        has_next_page = len(matches) > query.limit
        return Page(
            items=items, next_cursor=encode_cursor(items[-1].handle) if has_next_page else None
        )

    async def publish_user_update(self, user_id: UUID) -> None:
        """Tell the user's contacts and own devices to fetch again what they show of the user."""
        contact_ids = await users.list_contact_ids(self.session, user_id)
        self.work.publish_event("user:updated", IdEvent(id=user_id), {user_id, *contact_ids})

    def publish_pair_update(self, first_id: UUID, second_id: UUID) -> None:
        """Tell two users to fetch again what they show of each other."""
        self.work.publish_event("user:updated", IdEvent(id=first_id), [second_id])
        self.work.publish_event("user:updated", IdEvent(id=second_id), [first_id])
