from collections.abc import Collection, Sequence
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Select,
    case,
    delete,
    exists,
    or_,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.models.stickers import (
    SLUG_PATTERN,
    AddedStickerPack,
    PackOwnership,
    Purchase,
    PurchaseState,
    Sticker,
    StickerPack,
)
from kinloop.repositories.pagination import RecordPage
from kinloop.repositories.visibility import IdExpression
from kinloop.schemas.pagination import PageQuery, encode_cursor

OwnedPack = tuple[StickerPack, PackOwnership]

# The store lists featured packs, then free packs, then premium packs, each by slug.
PACK_ORDER = (~StickerPack.is_featured, StickerPack.premium, StickerPack.slug)
PACK_SORT_KEY = TypeAdapter(
    tuple[bool, bool, Annotated[str, StringConstraints(pattern=SLUG_PATTERN)]]
)


def can_send_sticker(user_id: IdExpression) -> ColumnElement[bool]:
    """Applies to the enclosing Sticker row. A free pack needs adding only to show in the tray."""
    is_free = (
        exists()
        .where(StickerPack.id == Sticker.pack_id, ~StickerPack.premium)
        .correlate_except(StickerPack)
    )
    return or_(is_free, _owns_pack(user_id, Sticker.pack_id))


async def list_packs(
    session: AsyncSession, viewer_id: UUID, page: PageQuery
) -> RecordPage[OwnedPack]:
    statement = _select_packs(viewer_id).order_by(*PACK_ORDER).limit(page.limit + 1)
    if last_key := page.decode_cursor(PACK_SORT_KEY):
        statement = statement.where(tuple_(*PACK_ORDER) > last_key)
    rows = (await session.execute(statement)).all()
    records = [(pack, PackOwnership(ownership)) for pack, ownership in rows[: page.limit]]
    if len(rows) <= page.limit:
        return RecordPage(records, None)
    last_pack = records[-1][0]
    sort_key = (not last_pack.is_featured, last_pack.premium, last_pack.slug)
    return RecordPage(records, encode_cursor(sort_key))


async def find_pack(session: AsyncSession, pack_id: UUID, viewer_id: UUID) -> OwnedPack | None:
    result = await session.execute(_select_packs(viewer_id).where(StickerPack.id == pack_id))
    row = result.first()
    return (row[0], PackOwnership(row[1])) if row else None


async def find_pack_by_slug(session: AsyncSession, slug: str) -> StickerPack | None:
    return await session.scalar(select(StickerPack).where(StickerPack.slug == slug))


async def find_pack_by_product_id(session: AsyncSession, product_id: str) -> StickerPack | None:
    return await session.scalar(select(StickerPack).where(StickerPack.product_id == product_id))


async def save_pack(session: AsyncSession, pack: StickerPack) -> None:
    session.add(pack)
    await session.flush()


async def list_stickers(session: AsyncSession, pack_ids: Collection[UUID]) -> Sequence[Sticker]:
    statement = select(Sticker).where(Sticker.pack_id.in_(pack_ids), ~Sticker.is_retired)
    return (await session.scalars(statement.order_by(Sticker.position))).all()


async def find_sticker(session: AsyncSession, sticker_id: UUID) -> Sticker | None:
    return await session.get(Sticker, sticker_id)


async def replace_stickers(
    session: AsyncSession, pack_id: UUID, stickers: Sequence[Sticker]
) -> None:
    """Make `stickers` the content of the pack. Its other rows are retired, never deleted."""
    await session.execute(update(Sticker).where(Sticker.pack_id == pack_id).values(is_retired=True))
    for sticker in stickers:
        sticker.is_retired = False
        await session.merge(sticker)
    await session.flush()


async def insert_added_pack(session: AsyncSession, user_id: UUID, pack_id: UUID) -> None:
    statement = insert(AddedStickerPack).values(user_id=user_id, pack_id=pack_id)
    await session.execute(statement.on_conflict_do_nothing())


async def delete_added_pack(session: AsyncSession, user_id: UUID, pack_id: UUID) -> None:
    await session.execute(delete(AddedStickerPack).filter_by(user_id=user_id, pack_id=pack_id))


def _select_packs(viewer_id: UUID) -> Select[StickerPack, str]:
    is_processing = _has_purchase(viewer_id, StickerPack.id, PurchaseState.PENDING)
    ownership = case(
        (_owns_pack(viewer_id, StickerPack.id), PackOwnership.OWNED.value),
        (is_processing, PackOwnership.PROCESSING.value),
        else_=PackOwnership.NONE.value,
    )
    return select(StickerPack, ownership)


def _owns_pack(user_id: IdExpression, pack_id: IdExpression) -> ColumnElement[bool]:
    """The one ownership rule: the user added the free pack, or has a verified purchase of it."""
    has_added_pack = (
        exists()
        .where(AddedStickerPack.user_id == user_id, AddedStickerPack.pack_id == pack_id)
        .correlate_except(AddedStickerPack)
    )
    return or_(has_added_pack, _has_purchase(user_id, pack_id, PurchaseState.VERIFIED))


def _has_purchase(
    user_id: IdExpression, pack_id: IdExpression, state: PurchaseState
) -> ColumnElement[bool]:
    return (
        exists()
        .where(Purchase.user_id == user_id, Purchase.pack_id == pack_id, Purchase.state == state)
        .correlate_except(Purchase)
    )
