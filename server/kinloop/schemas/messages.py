from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, computed_field, model_validator
from pydantic.alias_generators import to_camel

from kinloop import limits
from kinloop.exceptions import InvalidInputError
from kinloop.models.messages import MAX_SEQUENCE, MessageKind
from kinloop.schemas.common import Schema
from kinloop.schemas.fields import Emoji, limit_text
from kinloop.schemas.media import Media
from kinloop.schemas.pagination import MAX_PAGE_SIZE, Page, PageQuery
from kinloop.schemas.system_events import SystemEvent

MAX_SEARCH_QUERY_LENGTH = 200

SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]
MentionedUserIds = Annotated[list[UUID], Field(max_length=limits.MAX_GROUP_MEMBER_COUNT)]

# The fields that each kind requires. Other kinds refuse them, except for `body` as a caption.
REQUIRED_FIELDS = {
    "text": {"body"},
    "image": {"media_id"},
    "video": {"media_id"},
    "file": {"media_id"},
    "voice": {"media_id"},
    "location": {"lat", "lng"},
    "sticker": {"sticker_id"},
}
ATTACHMENT_FIELDS = ("media_id", "lat", "lng", "sticker_id")


class MessageSticker(Schema):
    id: UUID
    pack_id: UUID
    label: str

    @computed_field  # type: ignore[prop-decorator]
    @property
    def image_url(self) -> str:
        return f"/stickers/{self.id}/image"


class Reaction(Schema):
    user_id: UUID
    emoji: str


class MessageResponse(Schema):
    """A message as one user sees it. A tombstone (`deletedForAll`, `isHidden`) has no content."""

    id: UUID
    conversation_id: UUID
    sender_id: UUID
    sender_name: str | None = Field(
        description="The display name at the time of the response; null for an erased user"
    )
    kind: MessageKind
    sequence_number: int = Field(description="Immutable; orders the conversation, with gaps")
    change_sequence: int = Field(description="Of two copies of a message, the higher one wins")
    created_at: datetime
    body: str | None = Field(default=None, description="The text, or an attachment's caption")
    media_id: UUID | None = None
    media: Media | None = Field(default=None, description="Also null once the sender is erased")
    lat: float | None = None
    lng: float | None = None
    sticker_id: UUID | None = None
    sticker: MessageSticker | None = None
    reply_to_id: UUID | None = None
    story_id: UUID | None = None
    mentioned_user_ids: list[UUID] = Field(default_factory=list)
    system_event: SystemEvent | None = None
    is_forwarded: bool = False
    edited_at: datetime | None = None
    pinned_at: datetime | None = None
    reactions: list[Reaction] = Field(
        default_factory=list, description="One per user, oldest first, without blocked users"
    )
    deleted_for_all: bool = False
    is_hidden: bool = Field(default=False, description="The viewer deleted it for themselves")
    is_collapsed: bool = Field(
        default=False,
        description="In a group: a block exists, in either direction, between sender and viewer",
    )


class SendMessageRequest(Schema):
    id: UUID
    conversation_id: UUID
    kind: Literal["text", "image", "video", "file", "voice", "location", "sticker"]
    body: Annotated[str, limit_text(limits.MAX_MESSAGE_LENGTH, allow_empty=True)] | None = None
    media_id: UUID | None = None
    lat: float | None = Field(default=None, ge=-90, le=90)
    lng: float | None = Field(default=None, ge=-180, le=180)
    sticker_id: UUID | None = None
    reply_to_id: UUID | None = None
    story_id: UUID | None = Field(default=None, description="A story of a direct chat's peer")
    mentioned_user_ids: MentionedUserIds | None = None

    @model_validator(mode="after")
    def check_fields_of_kind(self) -> Self:
        required_names = REQUIRED_FIELDS[self.kind]
        for name in ("body", *ATTACHMENT_FIELDS):
            is_present = getattr(self, name) not in (None, "")
            if name in required_names and not is_present:
                raise InvalidInputError(to_camel(name), f"is required for kind {self.kind}")
            if is_present and name != "body" and name not in required_names:
                raise InvalidInputError(to_camel(name), f"is not allowed for kind {self.kind}")
        return self


class ForwardMessageRequest(Schema):
    """Copies `sourceMessageId` into `conversationId` as the new message `id`."""

    id: UUID
    conversation_id: UUID
    source_message_id: UUID


class MessageEdit(Schema):
    body: Annotated[str, limit_text(limits.MAX_MESSAGE_LENGTH)]
    mentioned_user_ids: MentionedUserIds | None = Field(
        default=None, description="Absent: the mentions stay as they are"
    )


class ReactionRequest(Schema):
    emoji: Emoji


class DeletionScope(StrEnum):
    ME = "me"
    EVERYONE = "everyone"


class HistoryQuery(PageQuery):
    """Without a position, the newest page. The positions exclude each other."""

    before_sequence: SequenceNumber | None = None
    after_sequence: SequenceNumber | None = None
    around_message_id: UUID | None = None


class HistoryPage(Page[MessageResponse]):
    """Consecutive messages, newest first, without hidden ones. `nextCursor` leads to older ones."""

    has_newer: bool
    change_sequence: int = Field(description="The counter, read before the items")
    cache_version: int


class ChangesQuery(Schema):
    after_change_sequence: SequenceNumber = 0
    cursor: SequenceNumber | None = Field(default=None, description="Replaces afterChangeSequence")
    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ChangesPage(Page[MessageResponse]):
    """Changed messages and tombstones, by `changeSequence`."""

    next_cursor: str = Field(description="`changeSequence` as text; present on the last page too")
    change_sequence: int = Field(
        description="The next `afterChangeSequence`; on the last page, the counter"
    )
    has_more: bool
    cache_version: int


class MessageSearchQuery(PageQuery):
    query: Annotated[str, limit_text(MAX_SEARCH_QUERY_LENGTH)]
    conversation_id: UUID | None = None


class SharedMediaCategory(StrEnum):
    PHOTOS_AND_VIDEOS = "photosAndVideos"
    FILES = "files"
    VOICE_NOTES = "voiceNotes"


class SharedMediaQuery(PageQuery):
    category: SharedMediaCategory = SharedMediaCategory.PHOTOS_AND_VIDEOS
