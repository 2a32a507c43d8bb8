from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kinloop.models.base import Base, CreationTime, PrimaryId, UserId


class PurchaseState(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    REFUNDED = "refunded"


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
    __tablename__ = "stickers"
    __table_args__ = (UniqueConstraint("pack_id", "file_name"),)

    id: Mapped[PrimaryId]
    pack_id: Mapped[UUID] = mapped_column(ForeignKey("sticker_packs.id"))
    file_name: Mapped[str]
    position: Mapped[int]
    label: Mapped[str]


class AddedStickerPack(Base):
    """A free pack that a user added to the tray."""

    __tablename__ = "added_sticker_packs"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    pack_id: Mapped[UUID] = mapped_column(ForeignKey("sticker_packs.id"), primary_key=True)
    created_at: Mapped[CreationTime]


class Purchase(Base):
    __tablename__ = "purchases"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    pack_id: Mapped[UUID] = mapped_column(ForeignKey("sticker_packs.id"))
    store_receipt_id: Mapped[str] = mapped_column(unique=True)
    state: Mapped[PurchaseState]
    created_at: Mapped[CreationTime]
