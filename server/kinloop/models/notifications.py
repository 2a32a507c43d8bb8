from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base, UserId


class NotificationPreferences(Base):
    __tablename__ = "notification_preferences"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    dm: Mapped[bool] = mapped_column(default=True)
    comments: Mapped[bool] = mapped_column(default=True)
    reactions: Mapped[bool] = mapped_column(default=True)
    stories: Mapped[bool] = mapped_column(default=True)
