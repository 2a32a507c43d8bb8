from datetime import datetime
from uuid import UUID

from pydantic import Field

from kinloop.models.stickers import PackOwnership, PurchaseState, StoreName
from kinloop.schemas.common import Schema
from kinloop.schemas.messages import MessageSticker

PRODUCT_ID_PATTERN = r"^[A-Za-z0-9][A-Za-z0-9._]{0,149}$"
PRINTABLE_ASCII_PATTERN = r"^[ -~]+$"
MAX_RECEIPT_LENGTH = 16_384
MAX_NOTIFICATION_LENGTH = 65_536


class StickerPackResponse(Schema):
    id: UUID
    title: str
    description: str
    premium: bool
    product_id: str | None
    price_label: str
    cover_url: str | None
    is_featured: bool
    ownership: PackOwnership
    stickers: list[MessageSticker]


class VerificationRequest(Schema):
    store: StoreName
    product_id: str = Field(pattern=PRODUCT_ID_PATTERN)
    receipt: str = Field(
        pattern=PRINTABLE_ASCII_PATTERN,
        max_length=MAX_RECEIPT_LENGTH,
        description="The App Store's signed transaction, or Google Play's purchase token",
    )


class PurchaseResponse(Schema):
    id: UUID
    user_id: UUID
    pack_id: UUID
    state: PurchaseState
    created_at: datetime


class AppStoreNotification(Schema):
    signed_payload: str = Field(pattern=PRINTABLE_ASCII_PATTERN, max_length=MAX_NOTIFICATION_LENGTH)
