from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, func, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.clock import get_current_time
from kinloop.models.stories import Story, StoryView
from kinloop.repositories.pagination import RecordPage, fetch_page, sort_candidates
from kinloop.repositories.parameters import VIEWER_ID
from kinloop.repositories.visibility import can_interact, can_view_story, select_friend_ids
from kinloop.schemas.pagination import PageQuery

IS_VISIBLE = can_view_story(VIEWER_ID)
IS_BY_VIEWER_OR_FRIEND = Story.author_id.in_(
    union_all(select_friend_ids(VIEWER_ID), select(VIEWER_ID))
)


async def insert_story(session: AsyncSession, story: Story) -> Story:
    session.add(story)
    await session.flush()
    return story


async def find_visible_story(
    session: AsyncSession, story_id: UUID, viewer_id: UUID
) -> Story | None:
    statement = select(Story).where(Story.id == story_id, can_view_story(viewer_id))
    # The lock keeps the row until the transaction has inserted any view of it.
    return await session.scalar(statement.with_for_update(of=Story, read=True, key_share=True))


async def find_story_by_media(
    session: AsyncSession, media_id: UUID, viewer_id: UUID
) -> Story | None:
    return await session.scalar(
        select(Story).where(Story.media_id == media_id, can_view_story(viewer_id))
    )


async def list_stories(
    session: AsyncSession, viewer_id: UUID, page: PageQuery, *, author_id: UUID | None
) -> RecordPage[Story]:
    """List the stories of `author_id`, or those of the viewer and its friends, oldest first."""
    is_by_author = Story.author_id == author_id if author_id else IS_BY_VIEWER_OR_FRIEND
    candidates = sort_candidates(
        select(Story.id, Story.created_at).where(is_by_author), page, is_newest_first=False
    )
    return await fetch_page(
        session,
        select(Story).join(candidates, candidates.c.id == Story.id).where(IS_VISIBLE),
        page,
        time_column=candidates.c.created_at,
        id_column=candidates.c.id,
        is_newest_first=False,
        parameters={"viewer_id": viewer_id},
    )


async def list_recipient_ids(session: AsyncSession, story: Story) -> Sequence[UUID]:
    """Return the author's friends who may see `story`."""
    friends = select_friend_ids(story.author_id).subquery()
    statement = select(friends.c.id).join(Story, Story.id == story.id)
    return (await session.scalars(statement.where(can_view_story(friends.c.id)))).all()


async def delete_story(session: AsyncSession, story_id: UUID) -> None:
    await session.execute(delete(Story).where(Story.id == story_id))


async def delete_expired_stories(session: AsyncSession) -> Sequence[UUID]:
    """Return the media ids of the deleted stories."""
    statement = delete(Story).where(Story.expires_at <= get_current_time())
    return (await session.scalars(statement.returning(Story.media_id))).all()


async def find_view(session: AsyncSession, story_id: UUID, viewer_id: UUID) -> StoryView | None:
    return await session.get(StoryView, (story_id, viewer_id))


async def upsert_view(
    session: AsyncSession, story_id: UUID, viewer_id: UUID, reaction: str | None
) -> None:
    """Record a view. A repeated one keeps its time, and its reaction unless it has a new one."""
    statement = insert(StoryView).values(story_id=story_id, viewer_id=viewer_id, reaction=reaction)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[StoryView.story_id, StoryView.viewer_id],
            set_={"reaction": func.coalesce(statement.excluded.reaction, StoryView.reaction)},
        )
    )


async def list_views(session: AsyncSession, story: Story, page: PageQuery) -> RecordPage[StoryView]:
    statement = select(StoryView).where(
        StoryView.story_id == story.id, can_interact(story.author_id, StoryView.viewer_id)
    )
    return await fetch_page(
        session, statement, page, time_column=StoryView.viewed_at, id_column=StoryView.viewer_id
    )


async def load_own_views(
    session: AsyncSession, story_ids: Collection[UUID], viewer_id: UUID
) -> dict[UUID, StoryView]:
    views = await session.scalars(
        select(StoryView).where(StoryView.story_id.in_(story_ids), StoryView.viewer_id == viewer_id)
    )
    return {view.story_id: view for view in views}


async def count_views(
    session: AsyncSession, story_ids: Collection[UUID], author_id: UUID
) -> dict[UUID, int]:
    if not story_ids:
        return {}
    result = await session.execute(
        select(StoryView.story_id, func.count())
        .where(StoryView.story_id.in_(story_ids), can_interact(author_id, StoryView.viewer_id))
        .group_by(StoryView.story_id)
    )
    return dict(result.all())
