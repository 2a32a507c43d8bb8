from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base, CreationTime, PrimaryId, UserId


class DeviceSession(Base):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    device_name: Mapped[str | None]
    created_at: Mapped[CreationTime]
    refreshed_at: Mapped[datetime]
