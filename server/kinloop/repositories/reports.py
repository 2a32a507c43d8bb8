from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, func, literal, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.conversations import Conversation, ConversationType, Membership
from kinloop.models.messages import Message
from kinloop.models.posts import Comment, Post
from kinloop.models.reports import Report, ReportTargetType
from kinloop.models.stories import Story
from kinloop.models.users import User
from kinloop.repositories.message_views import get_body_at_leaving
from kinloop.repositories.visibility import (
    can_read_message,
    can_view_comment,
    can_view_post,
    can_view_story,
)
from kinloop.schemas.reports import ReportRequest


@dataclass(frozen=True)
class ReportTarget:
    user_id: UUID | None
    text: str


async def find_target(
    session: AsyncSession, request: ReportRequest, reporter_id: UUID
) -> ReportTarget | None:
    """Return content only if the reporter may see it. A user is returned without that check."""
    statement = _select_target(request.target_type, request.target_id, reporter_id)
    row = (await session.execute(statement)).first()
    return ReportTarget(*row) if row else None


async def insert_report(
    session: AsyncSession, request: ReportRequest, target: ReportTarget, reporter_id: UUID
) -> Report:
    report = Report(
        reporter_id=reporter_id,
        target_type=request.target_type,
        target_id=request.target_id,
        target_user_id=target.user_id,
        reason=request.reason,
        details=request.details,
        text_snapshot=target.text,
    )
    session.add(report)
    await session.flush()
    return report


def _select_target(
    target_type: ReportTargetType, target_id: UUID, reporter_id: UUID
) -> Select[Any, str]:
    match target_type:
        case ReportTargetType.USER:
            text = func.concat_ws("\n", User.handle, User.display_name, func.nullif(User.bio, ""))
            return select(User.id, text).where(User.id == target_id)
        case ReportTargetType.GROUP:
            text = func.concat_ws("\n", Conversation.name, Conversation.rules)
            return select(null(), text).where(
                Conversation.id == target_id,
                Conversation.type == ConversationType.GROUP,
                exists().where(
                    Membership.conversation_id == target_id, Membership.user_id == reporter_id
                ),
            )
        case ReportTargetType.MESSAGE:
            text = func.concat(func.coalesce(get_body_at_leaving(reporter_id), Message.body))
            return select(Message.sender_id, text).where(
                Message.id == target_id, ~Message.deleted_for_all, can_read_message(reporter_id)
            )
        case ReportTargetType.POST:
            text = func.concat_ws("\n", func.nullif(Post.text, ""), Post.link_url, Post.link_title)
            return select(Post.author_id, text).where(
                Post.id == target_id, can_view_post(reporter_id)
            )
        case ReportTargetType.COMMENT:
            return (
                select(Comment.author_id, Comment.text)
                .join_from(Comment, Post)
                .where(
                    Comment.id == target_id,
                    can_view_comment(reporter_id),
                    can_view_post(reporter_id),
                )
            )
        case ReportTargetType.STORY:
            return select(Story.author_id, literal("")).where(
                Story.id == target_id, can_view_story(reporter_id)
            )
