from collections.abc import Sequence
from uuid import UUID

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.clock import get_current_time
from kinloop.exceptions import ConflictError, ForbiddenError, NotFoundError
from kinloop.models.notifications import ActivityType
from kinloop.models.posts import Comment, Post
from kinloop.repositories import comments, posts
from kinloop.schemas.common import IdEvent
from kinloop.schemas.pagination import Page, PageQuery
from kinloop.schemas.posts import CommentRequest, CommentResponse
from kinloop.services.activities import ActivityService
from kinloop.services.notification_queue import ContentDeleted
from kinloop.services.posts import PostService
from kinloop.services.unit_of_work import Service
from kinloop.services.users import UserService

COMMENT_LIMIT = RateLimit("comments", parse("60/minute"))


class CommentService(Service):
    async def list_comments(
        self, post_id: UUID, viewer_id: UUID, query: PageQuery
    ) -> Page[CommentResponse]:
        await PostService(self.work).get_visible_post(post_id, viewer_id)
        page = await comments.list_comments(self.session, post_id, viewer_id, query)
        items = await self._create_responses(page.records, viewer_id)
        return Page(items=items, next_cursor=page.next_cursor)

    async def create_comment(
        self, post_id: UUID, request: CommentRequest, *, actor_id: UUID
    ) -> CommentResponse:
        await self.adapters.rate_limiter.enforce_limit(COMMENT_LIMIT, actor_id)
        post = await PostService(self.work).get_visible_post(post_id, actor_id, should_lock=True)
        comment = await comments.insert_comment(
            self.session,
            comment_id=request.id,
            post_id=post_id,
            author_id=actor_id,
            text=request.text,
        )
        if comment:
            await self._publish_update(post, actor_id)
            await ActivityService(self.work).record_activity(
                ActivityType.COMMENT, comment.id, actor_id=actor_id, recipient_id=post.author_id
            )
        else:
            comment = await self._get_repeated_comment(request.id, post_id, actor_id)
        return (await self._create_responses([comment], actor_id))[0]

    async def delete_comment(self, comment_id: UUID, *, actor_id: UUID) -> None:
        found = await comments.lock_visible_comment(self.session, comment_id, actor_id)
        if found is None:
            raise NotFoundError("Comment")
        comment, post = found
        if actor_id not in (comment.author_id, post.author_id):
            raise ForbiddenError(
                "not_author", "Only the author of a comment or of its post can delete it"
            )
        comment.deleted_at = get_current_time()
        ActivityService(self.work).publish_update(post.author_id)
        self.work.enqueue_notification(ContentDeleted(comment.id, [post.author_id]))
        await self._publish_update(post, actor_id)

    async def _get_repeated_comment(
        self, comment_id: UUID, post_id: UUID, author_id: UUID
    ) -> Comment:
        found = await comments.lock_visible_comment(self.session, comment_id, author_id)
        comment = found[0] if found else None
        if comment is None or (comment.post_id, comment.author_id) != (post_id, author_id):
            raise ConflictError("id_taken", "id belongs to another comment", field="id")
        return comment

    async def _publish_update(self, post: Post, actor_id: UUID) -> None:
        reader_ids = await posts.list_reader_ids(self.session, post)
        self.work.publish_event("post:updated", IdEvent(id=post.id), {*reader_ids, actor_id})

    async def _create_responses(
        self, rows: Sequence[Comment], viewer_id: UUID
    ) -> list[CommentResponse]:
        authors = await UserService(self.work).load_summaries(
            [comment.author_id for comment in rows], viewer_id
        )
        return [
            CommentResponse(
                id=comment.id,
                post_id=comment.post_id,
                author_id=comment.author_id,
                author=authors[comment.author_id],
                text=comment.text,
                created_at=comment.created_at,
            )
            for comment in rows
        ]
