"""The format of pack.json."""

from typing import Annotated, Self

from pydantic import ConfigDict, Field, model_validator

from kinloop.schemas.common import Schema
from kinloop.schemas.fields import limit_text
from kinloop.schemas.stickers import PRODUCT_ID_PATTERN

MAX_STICKER_COUNT = 120


class ManifestSticker(Schema):
    model_config = ConfigDict(extra="forbid")

    file: Annotated[str, limit_text(200)]
    label: Annotated[str, limit_text(100)]


class PackManifest(Schema):
    model_config = ConfigDict(extra="forbid")

    title: Annotated[str, limit_text(50)]
    description: Annotated[str, limit_text(200, allow_empty=True)] = ""
    premium: bool
    product_id: str | None = Field(default=None, pattern=PRODUCT_ID_PATTERN)
    price_label: Annotated[str, limit_text(20)]
    featured: bool = False
    stickers: list[ManifestSticker] = Field(min_length=1, max_length=MAX_STICKER_COUNT)

    @model_validator(mode="after")
    def check_product_id(self) -> Self:
        if self.premium != (self.product_id is not None):
            raise ValueError("productId: must be set for a premium pack, and only for one")
        return self
