from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinloop.adapters.receipts import StoreRefund
from kinloop.models.stickers import Purchase, PurchaseState, RefundEvent, StickerPack, StoreName


async def lock_purchase(
    session: AsyncSession, store: StoreName, receipt_id: str
) -> Purchase | None:
    """Lock `receipt_id` until the transaction ends, even if it has no row, and return its row."""
    lock_key = func.hashtextextended(f"receipt:{store}:{receipt_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    statement = select(Purchase).filter_by(store=store, store_receipt_id=receipt_id)
    return await session.scalar(statement.execution_options(populate_existing=True))


async def save_purchase(session: AsyncSession, purchase: Purchase) -> None:
    session.add(purchase)
    await session.flush()


async def mark_acknowledged(session: AsyncSession, purchase_id: UUID) -> None:
    statement = update(Purchase).filter_by(id=purchase_id).values(needs_acknowledgement=False)
    await session.execute(statement)


async def delete_pending_purchase(session: AsyncSession, purchase_id: UUID) -> None:
    await session.execute(delete(Purchase).filter_by(id=purchase_id, state=PurchaseState.PENDING))


async def list_unsettled_purchases(
    session: AsyncSession, store: StoreName
) -> Sequence[Row[Purchase, StickerPack]]:
    """Return the purchases that are pending or not yet acknowledged, oldest first."""
    statement = (
        select(Purchase, StickerPack)
        .join(StickerPack)
        .where(
            Purchase.store == store,
            or_(Purchase.state == PurchaseState.PENDING, Purchase.needs_acknowledgement),
        )
        .order_by(Purchase.created_at)
    )
    return (await session.execute(statement)).all()


async def insert_refund_event(session: AsyncSession, store: StoreName, refund: StoreRefund) -> None:
    statement = insert(RefundEvent).values(
        store=store,
        event_id=refund.event_id,
        store_receipt_id=refund.receipt_id,
        is_reversal=refund.is_reversal,
        occurred_at=refund.occurred_at,
    )
    await session.execute(statement.on_conflict_do_nothing())


async def find_latest_refund_event(
    session: AsyncSession, store: StoreName, receipt_id: str
) -> RefundEvent | None:
    statement = select(RefundEvent).filter_by(store=store, store_receipt_id=receipt_id)
    return await session.scalar(statement.order_by(RefundEvent.occurred_at.desc()).limit(1))
