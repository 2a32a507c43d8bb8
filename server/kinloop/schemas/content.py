from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kinloop import limits
from kinloop.schemas.common import Schema


class ContentKind(StrEnum):
    POST = "post"
    COMMENT = "comment"
    STORY = "story"
    PROFILE = "profile"
    # A user as an entry in a list of likes or story views.
    USER = "user"


class ContentReference(Schema):
    kind: ContentKind
    id: UUID


class ContentAvailabilityRequest(Schema):
    items: list[ContentReference] = Field(max_length=limits.MAX_CONTENT_CHECK_COUNT)


class ContentAvailability(Schema):
    unavailable_items: list[ContentReference]
