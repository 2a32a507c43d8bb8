from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from kinloop import limits
from kinloop.clock import get_current_time
from kinloop.exceptions import ApiError, ForbiddenError, NotFoundError
from kinloop.models.notifications import ActivityType
from kinloop.models.stories import Story
from kinloop.repositories import stories, users
from kinloop.schemas.pagination import Page, PageQuery
from kinloop.schemas.stories import StoryEvent, StoryRequest, StoryResponse, StoryViewResponse
from kinloop.services.activities import ActivityService
from kinloop.services.media import VISUAL_KINDS, MediaService
from kinloop.services.notification_queue import ContentDeleted, StoryPublished
from kinloop.services.unit_of_work import Service
from kinloop.services.users import UserService

STORY_LIFETIME = timedelta(hours=24)


class StoryService(Service):
    async def list_stories(
        self, viewer_id: UUID, query: PageQuery, *, author_id: UUID | None = None
    ) -> Page[StoryResponse]:
        page = await stories.list_stories(self.session, viewer_id, query, author_id=author_id)
        items = await self._create_responses(page.records, viewer_id)
        return Page(items=items, next_cursor=page.next_cursor)

    async def get_story(self, story_id: UUID, viewer_id: UUID) -> StoryResponse:
        story = await self._get_visible_story(story_id, viewer_id)
        return (await self._create_responses([story], viewer_id))[0]

    async def create_story(self, request: StoryRequest, *, actor_id: UUID) -> StoryResponse:
        """Publish a story. A repeated request for the same media returns the stored story."""
        await users.lock_user(self.session, actor_id)
        [media] = await MediaService(self.work).get_attachable_media(
            [request.media_id], owner_id=actor_id, kinds=VISUAL_KINDS
        )
        if (media.duration_sec or 0) > limits.MAX_STORY_VIDEO_SECONDS:
            raise ApiError(
                "story_too_long",
                f"mediaId: must last at most {limits.MAX_STORY_VIDEO_SECONDS} s, "
                f"got {media.duration_sec} s",
                field="mediaId",
            )
        story = await stories.find_story_by_media(self.session, media.id, actor_id)
        if story is None:
            story = await self._publish_story(request, actor_id)
        story.audience = request.audience  # The author can change it before a retry.
        return (await self._create_responses([story], actor_id))[0]

    async def delete_story(self, story_id: UUID, *, actor_id: UUID) -> None:
        # Two deletions that both hold the story's share lock would deadlock.
        await users.lock_user(self.session, actor_id)
        story = await self._get_own_story(story_id, actor_id)
        recipient_ids = await stories.list_recipient_ids(self.session, story)
        await stories.delete_story(self.session, story.id)
        await MediaService(self.work).delete_unreferenced_media([story.media_id])
        self.work.enqueue_notification(ContentDeleted(story.id, recipient_ids))
        self.work.publish_event(
            "story:deleted", StoryEvent.model_validate(story), [actor_id, *recipient_ids]
        )

    async def record_view(self, story_id: UUID, reaction: str | None, *, actor_id: UUID) -> None:
        story = await self._get_visible_story(story_id, actor_id)
        view = await stories.find_view(self.session, story_id, actor_id)
        if story.author_id == actor_id or (view and reaction in (None, view.reaction)):
            return
        await stories.upsert_view(self.session, story_id, actor_id, reaction)
        self.work.publish_event("story:viewed", StoryEvent.model_validate(story), [story.author_id])
        if reaction:
            await ActivityService(self.work).record_activity(
                ActivityType.STORY_REACTION,
                story.id,
                actor_id=actor_id,
                recipient_id=story.author_id,
            )

    async def list_views(
        self, story_id: UUID, query: PageQuery, *, actor_id: UUID
    ) -> Page[StoryViewResponse]:
        story = await self._get_own_story(story_id, actor_id)
        page = await stories.list_views(self.session, story, query)
        viewers = await UserService(self.work).load_summaries(
            [view.viewer_id for view in page.records], actor_id
        )
        items = [
            StoryViewResponse(
                story_id=view.story_id,
                viewer_id=view.viewer_id,
                viewer=viewers[view.viewer_id],
                reaction=view.reaction,
                viewed_at=view.viewed_at,
            )
            for view in page.records
        ]
        return Page(items=items, next_cursor=page.next_cursor)

    async def delete_expired_stories(self) -> None:
        media_ids = await stories.delete_expired_stories(self.session)
        await MediaService(self.work).delete_unreferenced_media(media_ids)

    async def _publish_story(self, request: StoryRequest, author_id: UUID) -> Story:
        created_at = get_current_time()
        story = Story(
            author_id=author_id,
            media_id=request.media_id,
            audience=request.audience,
            created_at=created_at,
            expires_at=created_at + STORY_LIFETIME,
        )
        await stories.insert_story(self.session, story)
        recipient_ids = await stories.list_recipient_ids(self.session, story)
        self.work.publish_event(
            "story:new", StoryEvent.model_validate(story), [author_id, *recipient_ids]
        )
        self.work.enqueue_notification(StoryPublished(story.id))
        return story

    async def _get_visible_story(self, story_id: UUID, viewer_id: UUID) -> Story:
        story = await stories.find_visible_story(self.session, story_id, viewer_id)
        if story is None:
            raise NotFoundError("Story")
        return story

    async def _get_own_story(self, story_id: UUID, actor_id: UUID) -> Story:
        story = await self._get_visible_story(story_id, actor_id)
        if story.author_id != actor_id:
            raise ForbiddenError("not_allowed", "Only the author of the story can do this")
        return story

    async def _create_responses(
        self, rows: Sequence[Story], viewer_id: UUID
    ) -> list[StoryResponse]:
        authors = await UserService(self.work).load_summaries(
            [story.author_id for story in rows], viewer_id
        )
        media = await MediaService(self.work).load_media([story.media_id for story in rows])
        views = await stories.load_own_views(self.session, [story.id for story in rows], viewer_id)
        own_ids = [story.id for story in rows if story.author_id == viewer_id]
        view_counts = await stories.count_views(self.session, own_ids, viewer_id)
        return [
            StoryResponse(
                id=story.id,
                author_id=story.author_id,
                author=authors[story.author_id],
                media_id=story.media_id,
                media=media[story.media_id],
                audience=story.audience,
                created_at=story.created_at,
                expires_at=story.expires_at,
                is_seen=story.id in views,
                own_reaction=views[story.id].reaction if story.id in views else None,
                view_count=view_counts.get(story.id, 0) if story.id in own_ids else None,
            )
            for story in rows
            if story.media_id in media  # A listed story can be deleted between the queries.
        ]
