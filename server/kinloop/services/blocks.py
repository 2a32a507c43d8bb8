from uuid import UUID

from kinloop.exceptions import InvalidInputError, NotFoundError
from kinloop.models.friendships import Block
from kinloop.repositories import blocks, conversations, users
from kinloop.schemas.common import IdEvent
from kinloop.schemas.pagination import Page, PageQuery
from kinloop.schemas.users import BlockedUser
from kinloop.services.friendships import FriendshipService
from kinloop.services.unit_of_work import Service
from kinloop.services.users import UserService, create_user_summary


class BlockService(Service):
    async def list_blocked_users(self, actor_id: UUID, query: PageQuery) -> Page[BlockedUser]:
        page = await blocks.list_blocks(self.session, actor_id, query)
        blocked_ids = [block.blocked_id for block in page.records]
        viewed_users = await users.load_viewed_users(self.session, blocked_ids, actor_id)
        items = [_create_response(block, viewed_users[block.blocked_id]) for block in page.records]
        return Page(items=items, next_cursor=page.next_cursor)

    async def block_user(self, blocked_id: UUID, *, actor_id: UUID) -> None:
        if blocked_id == actor_id:
            raise InvalidInputError("userId", "must differ from the caller's id")
        if len(await users.lock_users(self.session, [actor_id, blocked_id])) < 2:
            raise NotFoundError("User")
        is_name_known = await UserService(self.work).is_name_known(blocked_id, actor_id)
        if await blocks.insert_block(
            self.session, actor_id, blocked_id, is_name_known=is_name_known
        ):
            await FriendshipService(self.work).end_friendship(actor_id, blocked_id)
            await self._invalidate_caches(actor_id, blocked_id)

    async def unblock_user(self, blocked_id: UUID, *, actor_id: UUID) -> None:
        if await blocks.delete_block(self.session, actor_id, blocked_id):
            await self._invalidate_caches(actor_id, blocked_id)

    async def _invalidate_caches(self, first_id: UUID, second_id: UUID) -> None:
        """Make both users' devices fetch again whatever they hold of each other."""
        user_ids = [first_id, second_id]
        shared = await conversations.lock_conversations_of(self.session, *user_ids)
        await blocks.advance_cache_versions(self.session, [row.id for row in shared], user_ids)
        for conversation in shared:
            conversation.access_version += 1
            self.work.publish_event("conversation:updated", IdEvent(id=conversation.id), user_ids)
        UserService(self.work).publish_pair_update(first_id, second_id)


def _create_response(block: Block, blocked: users.ViewedUser) -> BlockedUser:
    return BlockedUser(
        **dict(create_user_summary(blocked, is_name_known=block.is_name_known)),
        blocker_id=block.blocker_id,
        blocked_id=block.blocked_id,
        created_at=block.created_at,
    )
