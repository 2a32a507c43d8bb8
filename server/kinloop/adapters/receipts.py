"""What the server needs from an app store, whichever store it is."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime

from kinloop.exceptions import ApiError
from kinloop.models.stickers import PurchaseState


class InvalidReceiptError(ApiError):
    """The store did not issue the receipt or notification for this app and product."""

    status_code = 422

    def __init__(self, reason: str) -> None:
        super().__init__("invalid_receipt", reason)


class StoreUnreachableError(Exception):
    """The store gave no verdict, so a later attempt can succeed."""


@dataclass(frozen=True)
class StoreRefund:
    # Unique per store. A repeated event has no effect.
    event_id: str
    receipt_id: str
    occurred_at: datetime
    is_reversal: bool = False


@dataclass(frozen=True)
class StoreTransaction:
    # While the purchase is pending or needs acknowledgement, this is the receipt itself.
    receipt_id: str
    state: PurchaseState
    # When the store reported `state`.
    reported_at: datetime
    needs_acknowledgement: bool = False


class ReceiptVerifier(ABC):
    """Each method raises InvalidReceiptError or StoreUnreachableError when it fails."""

    @abstractmethod
    async def verify_receipt(self, product_id: str, receipt: str) -> StoreTransaction: ...

    async def acknowledge_purchase(self, product_id: str, receipt_id: str) -> None:
        """Confirm the delivery of a transaction that has `needs_acknowledgement`."""
        return

    async def fetch_refunds(self) -> Sequence[StoreRefund]:
        """Return the recent refunds, for a store that is polled."""
        return []

    def read_refund_notification(self, signed_payload: str) -> StoreRefund | None:
        """Return the refund in a store's notification, or None if it reports something else."""
        raise InvalidReceiptError("This store sends no notifications")


def convert_epoch_milliseconds(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)
