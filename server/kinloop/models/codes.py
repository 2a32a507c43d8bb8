from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base


class OneTimeCode(Base):
    """The latest code sent to an address, which may have no account. Using it deletes the row."""

    __tablename__ = "one_time_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    sent_at: Mapped[datetime]
