from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base, CreationTime, PrimaryId, UserId

SLUG_PATTERN = r"^[a-z0-9][a-z0-9_-]{0,63}$"


class StoreName(StrEnum):
    APP_STORE = "appStore"
    GOOGLE_PLAY = "googlePlay"


class PurchaseState(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REFUNDED = "refunded"


class PackOwnership(StrEnum):
    NONE = "none"
    PROCESSING = "processing"
    OWNED = "owned"


class StickerPack(Base):
    __tablename__ = "sticker_packs"

    id: Mapped[PrimaryId]
    slug: Mapped[str] = mapped_column(unique=True)
    title: Mapped[str]
    description: Mapped[str]
    premium: Mapped[bool]
    product_id: Mapped[str | None] = mapped_column(unique=True)
    price_label: Mapped[str]
    is_featured: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class Sticker(Base):
    """One immutable image. A retired sticker has left its pack, but messages still show it."""

    __tablename__ = "stickers"

    id: Mapped[PrimaryId]
    pack_id: Mapped[UUID] = mapped_column(ForeignKey("sticker_packs.id"), index=True)
    file_name: Mapped[str]
    position: Mapped[int]
    label: Mapped[str]
    is_retired: Mapped[bool] = mapped_column(default=False, server_default="false")


class AddedStickerPack(Base):
    """A free pack that a user added to the tray."""

    __tablename__ = "added_sticker_packs"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    pack_id: Mapped[UUID] = mapped_column(ForeignKey("sticker_packs.id"), primary_key=True)
    created_at: Mapped[CreationTime]


class Purchase(Base):
    __tablename__ = "purchases"
    __table_args__ = (UniqueConstraint("store", "store_receipt_id"),)

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    pack_id: Mapped[UUID] = mapped_column(ForeignKey("sticker_packs.id"))
    store: Mapped[StoreName] = mapped_column(default=StoreName.APP_STORE)
    store_receipt_id: Mapped[str]
    state: Mapped[PurchaseState]
    needs_acknowledgement: Mapped[bool] = mapped_column(default=False, server_default="false")
    created_at: Mapped[CreationTime]


class RefundEvent(Base):
    """A store's refund of a transaction, or its reversal. The latest event decides the state.

    It names no user, so it also covers a receipt that arrives after its refund or after erasure.
    """

    __tablename__ = "refund_events"
    __table_args__ = (Index(None, "store", "store_receipt_id"),)

    store: Mapped[StoreName] = mapped_column(primary_key=True)
    event_id: Mapped[str] = mapped_column(primary_key=True)
    store_receipt_id: Mapped[str]
    is_reversal: Mapped[bool]
    occurred_at: Mapped[datetime]
