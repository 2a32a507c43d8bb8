from collections.abc import Sequence
from uuid import UUID

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.clock import get_current_time
from kinloop.exceptions import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from kinloop.models.friendships import Friendship, FriendshipState
from kinloop.models.notifications import ActivityType
from kinloop.models.users import UserStatus
from kinloop.repositories import friendships, users
from kinloop.schemas.common import IdEvent
from kinloop.schemas.friendships import FriendshipQuery, FriendshipResponse
from kinloop.schemas.pagination import Page
from kinloop.schemas.users import RelationState
from kinloop.services.activities import ActivityService
from kinloop.services.presence import PresenceService
from kinloop.services.unit_of_work import Service
from kinloop.services.users import (
    UserService,
    create_user_summary,
    get_other_user_id,
    get_relation_state,
)

FRIEND_REQUEST_LIMIT = RateLimit("friend requests", parse("300/hour"))


class FriendshipService(Service):
    async def list_friendships(
        self, viewer_id: UUID, query: FriendshipQuery
    ) -> Page[FriendshipResponse]:
        page = await friendships.list_friendships(self.session, viewer_id, query)
        items = await self._create_responses(page.records, viewer_id)
        return Page(items=items, next_cursor=page.next_cursor)

    async def request_friendship(self, addressee_id: UUID, *, actor_id: UUID) -> FriendshipResponse:
        if addressee_id == actor_id:
            raise InvalidInputError("addresseeId", "must differ from the caller's id")
        await self.adapters.rate_limiter.enforce_limit(FRIEND_REQUEST_LIMIT, actor_id)
        await users.lock_users(self.session, [actor_id, addressee_id])

        if crossing_request := await self._lock_crossing_request(addressee_id, actor_id):
            return await self._accept(crossing_request, actor_id)
        if not await users.is_user_findable(self.session, addressee_id, actor_id):
            raise NotFoundError("User")

        friendship = await friendships.find_friendship_between(self.session, actor_id, addressee_id)
        if friendship and _is_repeated_request(friendship, actor_id):
            friendship.is_cancelled = False
            self._publish_update(friendship.id, [actor_id])
        else:
            await friendships.delete_friendship_between(self.session, actor_id, addressee_id)
            friendship = await friendships.insert_friendship(self.session, actor_id, addressee_id)
            self._publish_update(friendship.id, [actor_id, addressee_id])
            await ActivityService(self.work).record_activity(
                ActivityType.FRIEND_REQUEST,
                addressee_id,
                actor_id=actor_id,
                recipient_id=addressee_id,
            )
        return (await self._create_responses([friendship], actor_id))[0]

    async def accept_request(self, friendship_id: UUID, *, actor_id: UUID) -> FriendshipResponse:
        return await self._accept(
            await self._lock_received_request(friendship_id, actor_id), actor_id
        )

    async def decline_request(self, friendship_id: UUID, *, actor_id: UUID) -> None:
        friendship = await self._lock_received_request(friendship_id, actor_id)
        if friendship.state == FriendshipState.ACCEPTED:
            raise ConflictError("already_friends", "The request is already accepted")
        friendship.state = FriendshipState.DECLINED
        friendship.declined_at = get_current_time()
        self._publish_update(friendship.id, [actor_id])

    async def delete_friendship(self, friendship_id: UUID, *, actor_id: UUID) -> None:
        """Unfriend, or cancel a sent request. Deleting a received request declines it."""
        friendship = await self._lock_friendship(friendship_id, actor_id)
        if get_relation_state(friendship, actor_id) == RelationState.REQUEST_RECEIVED:
            await self.decline_request(friendship_id, actor_id=actor_id)
        elif friendship.state == FriendshipState.DECLINED:
            friendship.is_cancelled = True
            self._publish_update(friendship.id, [actor_id])
        else:
            await self.end_friendship(friendship.requester_id, friendship.addressee_id)

    async def end_friendship(self, first_id: UUID, second_id: UUID) -> None:
        """End the pair's friendship or request. A declined one keeps its row, for the cooldown."""
        friendship = await friendships.find_friendship_between(self.session, first_id, second_id)
        if friendship is None:
            return
        if friendship.state == FriendshipState.DECLINED:
            friendship.is_cancelled = True
        else:
            await friendships.delete_friendship_between(self.session, first_id, second_id)
        self._publish_update(friendship.id, [first_id, second_id])
        PresenceService(self.work).hide_presence_between(first_id, second_id)
        UserService(self.work).publish_pair_update(first_id, second_id)

    async def _accept(self, friendship: Friendship, actor_id: UUID) -> FriendshipResponse:
        friendship.state = FriendshipState.ACCEPTED
        friendship.declined_at = None
        self._publish_update(friendship.id, [friendship.requester_id, friendship.addressee_id])
        await PresenceService(self.work).show_presence_between(
            friendship.requester_id, friendship.addressee_id
        )
        return (await self._create_responses([friendship], actor_id))[0]

    async def _lock_crossing_request(self, addressee_id: UUID, actor_id: UUID) -> Friendship | None:
        """Return the request to the actor that the active addressee still sees as sent."""
        friendship = await friendships.find_friendship_between(self.session, actor_id, addressee_id)
        if friendship is None or friendship.requester_id != addressee_id:
            return None
        if (await users.get_user(self.session, addressee_id)).status != UserStatus.ACTIVE:
            return None
        return await friendships.lock_visible_friendship(self.session, friendship.id, addressee_id)

    async def _lock_friendship(self, friendship_id: UUID, actor_id: UUID) -> Friendship:
        friendship = await friendships.lock_visible_friendship(
            self.session, friendship_id, actor_id
        )
        if friendship is None:
            raise NotFoundError("Friendship")
        return friendship

    async def _lock_received_request(self, friendship_id: UUID, actor_id: UUID) -> Friendship:
        friendship = await self._lock_friendship(friendship_id, actor_id)
        if friendship.addressee_id != actor_id:
            raise ForbiddenError("not_addressee", "Only the addressee can answer a request")
        return friendship

    def _publish_update(self, friendship_id: UUID, user_ids: Sequence[UUID]) -> None:
        self.work.publish_event("friendship:updated", IdEvent(id=friendship_id), user_ids)

    async def _create_responses(
        self, rows: Sequence[Friendship], viewer_id: UUID
    ) -> list[FriendshipResponse]:
        other_ids = [get_other_user_id(row, viewer_id) for row in rows]
        viewed_users = await users.load_viewed_users(self.session, other_ids, viewer_id)
        return [
            _create_response(row, viewed_users[other_id], viewer_id)
            for row, other_id in zip(rows, other_ids, strict=True)
        ]


def _is_repeated_request(friendship: Friendship, requester_id: UUID) -> bool:
    """Return whether a new request by `requester_id` would repeat `friendship`."""
    if friendship.requester_id != requester_id:
        return False
    declined_at = friendship.declined_at
    return declined_at is None or get_current_time() < declined_at + friendships.DECLINE_COOLDOWN


def _create_response(
    friendship: Friendship, other: users.ViewedUser, viewer_id: UUID
) -> FriendshipResponse:
    relation_state = get_relation_state(friendship, viewer_id)
    is_accepted = relation_state == RelationState.FRIENDS
    return FriendshipResponse(
        id=friendship.id,
        requester_id=friendship.requester_id,
        addressee_id=friendship.addressee_id,
        state=FriendshipState.ACCEPTED if is_accepted else FriendshipState.PENDING,
        created_at=friendship.created_at,
        # Sending a request must not reveal the name on a friends-only profile.
        user=create_user_summary(other, is_name_known=relation_state != RelationState.REQUEST_SENT),
    )
