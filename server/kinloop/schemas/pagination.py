"""Keyset pagination: a list is `{items, nextCursor}`, and the cursor is opaque to clients."""

import base64
from typing import Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from kinloop.exceptions import InvalidInputError
from kinloop.schemas.common import Schema

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")
SortKey = TypeVar("SortKey")


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=256)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)

    def decode_cursor(self, key_type: TypeAdapter[SortKey]) -> SortKey | None:
        """Return the sort key of the previous page's last row, or None for the first page."""
        if not self.cursor:
            return None
        try:
            return key_type.validate_json(base64.urlsafe_b64decode(self.cursor))
        except ValueError as error:
            raise InvalidInputError("cursor", "must be a nextCursor of this list") from error


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def encode_cursor(sort_key: object) -> str:
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()
