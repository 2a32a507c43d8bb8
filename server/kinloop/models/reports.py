from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base, CreationTime, PrimaryId, UserId


class ReportTargetType(StrEnum):
    USER = "user"
    GROUP = "group"
    MESSAGE = "message"
    POST = "post"
    COMMENT = "comment"
    STORY = "story"


class ReportState(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(Base):
    """A row of the moderator console's queue. It outlives its target."""

    __tablename__ = "reports"
    __table_args__ = (Index(None, "state", "created_at"),)

    id: Mapped[PrimaryId]
    reporter_id: Mapped[UserId] = mapped_column(index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # The reported user, or the author of the reported content. NULL for a group.
    target_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[str]
    details: Mapped[str]
    text_snapshot: Mapped[str]
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    created_at: Mapped[CreationTime]
