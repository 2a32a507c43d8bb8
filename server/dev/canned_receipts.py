"""Accepts the receipts of the app's Billing fake (test/fakeBilling.ts)."""

import re

from kinloop.adapters.receipts import (
    InvalidReceiptError,
    ReceiptVerifier,
    StoreTransaction,
    convert_epoch_milliseconds,
)
from kinloop.clock import get_current_time
from kinloop.models.stickers import PurchaseState

# A receipt is pending until its payment time, in epoch milliseconds.
RECEIPT_PATTERN = re.compile(r"canned:(?P<product_id>[^:]+):[\w-]{1,64}:(?P<paid_at>\d{1,13})")


class CannedReceiptVerifier(ReceiptVerifier):
    async def verify_receipt(self, product_id: str, receipt: str) -> StoreTransaction:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None or match["product_id"] != product_id:
            raise InvalidReceiptError(f"receipt must be a canned receipt for {product_id}")
        now = get_current_time()
        is_paid = convert_epoch_milliseconds(int(match["paid_at"])) <= now
        return StoreTransaction(
            receipt, PurchaseState.VERIFIED if is_paid else PurchaseState.PENDING, now
        )
