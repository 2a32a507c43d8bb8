from uuid import UUID

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.models.notifications import ActivityType
from kinloop.models.posts import Post
from kinloop.repositories import likes
from kinloop.schemas.common import IdEvent
from kinloop.schemas.pagination import Page, PageQuery
from kinloop.schemas.posts import PostResponse
from kinloop.schemas.users import UserSummary
from kinloop.services.activities import ActivityService
from kinloop.services.posts import PostService
from kinloop.services.unit_of_work import Service
from kinloop.services.users import UserService

LIKE_LIMIT = RateLimit("likes", parse("240/minute"))


class LikeService(Service):
    async def like_post(self, post_id: UUID, *, actor_id: UUID) -> PostResponse:
        await self.adapters.rate_limiter.enforce_limit(LIKE_LIMIT, actor_id)
        post_service = PostService(self.work)
        post = await post_service.get_visible_post(post_id, actor_id, should_lock=True)
        if await likes.insert_like(self.session, post_id, actor_id):
            self._publish_update(post, actor_id)
            await ActivityService(self.work).record_activity(
                ActivityType.LIKE, post.id, actor_id=actor_id, recipient_id=post.author_id
            )
        return (await post_service.create_responses([post], actor_id))[0]

    async def unlike_post(self, post_id: UUID, *, actor_id: UUID) -> PostResponse:
        post_service = PostService(self.work)
        post = await post_service.get_visible_post(post_id, actor_id)
        if await likes.delete_like(self.session, post_id, actor_id):
            self._publish_update(post, actor_id)
            ActivityService(self.work).publish_update(post.author_id)
        return (await post_service.create_responses([post], actor_id))[0]

    async def list_likers(
        self, post_id: UUID, viewer_id: UUID, query: PageQuery
    ) -> Page[UserSummary]:
        await PostService(self.work).get_visible_post(post_id, viewer_id)
        page = await likes.list_liker_ids(self.session, post_id, viewer_id, query)
        summaries = await UserService(self.work).load_summaries(page.records, viewer_id)
        items = [summaries[user_id] for user_id in page.records]
        return Page(items=items, next_cursor=page.next_cursor)

    def _publish_update(self, post: Post, actor_id: UUID) -> None:
        self.work.publish_event("post:updated", IdEvent(id=post.id), {post.author_id, actor_id})
