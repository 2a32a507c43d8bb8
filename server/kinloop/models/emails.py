from datetime import datetime

from sqlalchemy.orm import Mapped

from kinloop.models.base import Base, CreationTime, PrimaryId


class PendingEmail(Base):
    """An email that the SMTP server has not accepted yet."""

    __tablename__ = "pending_emails"

    id: Mapped[PrimaryId]
    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    created_at: Mapped[CreationTime]
    attempted_at: Mapped[datetime]
