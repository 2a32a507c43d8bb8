from collections.abc import Sequence
from uuid import UUID

from limits import parse

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.exceptions import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from kinloop.models.media import MediaKind, MediaObject
from kinloop.models.posts import Post
from kinloop.repositories import comments, posts
from kinloop.schemas.common import IdEvent
from kinloop.schemas.links import LinkPreview
from kinloop.schemas.media import Media
from kinloop.schemas.pagination import MAX_PAGE_SIZE, Page, PageQuery
from kinloop.schemas.posts import PostEvent, PostRequest, PostResponse
from kinloop.schemas.users import UserSummary
from kinloop.services.link_previews import LinkPreviewService
from kinloop.services.media import MediaService
from kinloop.services.notification_queue import ContentDeleted
from kinloop.services.unit_of_work import Service
from kinloop.services.users import UserService

POST_LIMIT = RateLimit("posts", parse("120/hour"))


class PostService(Service):
    async def list_feed(self, viewer_id: UUID, query: PageQuery) -> Page[PostResponse]:
        page = await posts.list_feed_posts(self.session, viewer_id, query)
        items = await self.create_responses(page.records, viewer_id)
        return Page(items=items, next_cursor=page.next_cursor)

    async def list_timeline(
        self, author_id: UUID, viewer_id: UUID, query: PageQuery
    ) -> Page[PostResponse]:
        if not await posts.can_view_timeline(self.session, author_id, viewer_id):
            raise NotFoundError("Timeline")
        page = await posts.list_timeline_posts(self.session, author_id, query)
        items = await self.create_responses(page.records, viewer_id)
        return Page(items=items, next_cursor=page.next_cursor)

    async def get_post(self, post_id: UUID, viewer_id: UUID) -> PostResponse:
        post = await self.get_visible_post(post_id, viewer_id)
        return (await self.create_responses([post], viewer_id))[0]

    async def get_visible_post(
        self, post_id: UUID, viewer_id: UUID, *, should_lock: bool = False
    ) -> Post:
        """With `should_lock`, a concurrent deletion cannot miss a like or comment being added."""
        post = await posts.find_visible_post(
            self.session, post_id, viewer_id, should_lock=should_lock
        )
        if post is None:
            raise NotFoundError("Post")
        return post

    async def create_post(self, request: PostRequest, *, actor_id: UUID) -> PostResponse:
        if not (request.text or request.media_ids or request.link_url):
            raise InvalidInputError("text", "must not be empty without mediaIds or linkUrl")
        if len(set(request.media_ids)) < len(request.media_ids):
            raise InvalidInputError("mediaIds", "must not repeat an id")
        if await posts.find_author_id(self.session, request.id) is None:
            await self._insert_post(request, actor_id)
        if await posts.find_author_id(self.session, request.id) != actor_id:
            raise ConflictError("id_taken", "id belongs to another post", field="id")
        return await self.get_post(request.id, actor_id)

    async def delete_post(self, post_id: UUID, *, actor_id: UUID) -> None:
        post = await self.get_visible_post(post_id, actor_id, should_lock=True)
        if post.author_id != actor_id:
            raise ForbiddenError("not_author", "Only the author can delete a post")
        reader_ids = await posts.list_reader_ids(self.session, post)
        await self._cancel_comment_notifications(post)
        media_ids = await posts.erase_post(self.session, post)
        await MediaService(self.work).delete_unreferenced_media(media_ids)
        self.work.publish_event("post:deleted", IdEvent(id=post_id), reader_ids)

    async def create_responses(self, rows: Sequence[Post], viewer_id: UUID) -> list[PostResponse]:
        post_ids = [post.id for post in rows]
        details = await posts.load_details(self.session, post_ids, viewer_id)
        photos = await posts.load_photos(self.session, post_ids)
        authors = await UserService(self.work).load_summaries(
            [post.author_id for post in rows], viewer_id
        )
        return [
            _create_response(post, authors[post.author_id], photos[post.id], details[post.id])
            for post in rows
        ]

    async def _cancel_comment_notifications(self, post: Post) -> None:
        """One page is enough, because a device displays fewer notifications than that."""
        query = PageQuery(limit=MAX_PAGE_SIZE)
        page = await comments.list_comments(self.session, post.id, post.author_id, query)
        for comment in page.records:
            if comment.author_id != post.author_id:
                deletion = ContentDeleted(comment.id, [post.author_id])
                self.work.enqueue_notification(deletion)

    async def _insert_post(self, request: PostRequest, author_id: UUID) -> None:
        await self.adapters.rate_limiter.enforce_limit(POST_LIMIT, author_id)
        link = None
        if request.link_url:
            link = await LinkPreviewService(self.work).create_preview(
                request.link_url, actor_id=author_id
            )
        await MediaService(self.work).get_attachable_media(
            request.media_ids, owner_id=author_id, kinds=[MediaKind.IMAGE], field="mediaIds"
        )
        if await posts.insert_post(
            self.session,
            post_id=request.id,
            author_id=author_id,
            text=request.text,
            media_ids=request.media_ids,
            link=link,
        ):
            post = await self.get_visible_post(request.id, author_id)
            reader_ids = await posts.list_reader_ids(self.session, post)
            self.work.publish_event("post:new", PostEvent.model_validate(post), reader_ids)


def _create_response(
    post: Post, author: UserSummary, photos: Sequence[MediaObject], details: posts.PostDetails
) -> PostResponse:
    link_preview = None
    if post.link_url:
        link_preview = LinkPreview(
            url=post.link_url,
            title=post.link_title,
            description=post.link_description,
            image=Media.model_validate(details.link_image) if details.link_image else None,
        )
    return PostResponse(
        id=post.id,
        author_id=post.author_id,
        author=author,
        text=post.text,
        media_ids=[photo.id for photo in photos],
        photos=[Media.model_validate(photo) for photo in photos],
        link_url=post.link_url,
        link_preview=link_preview,
        visibility=details.visibility,
        like_count=details.like_count,
        comment_count=details.comment_count,
        is_liked=details.is_liked,
        created_at=post.created_at,
    )
