"""The Socket.IO events, by name. The app's event types are generated from these maps."""

from typing import Literal

from pydantic import BaseModel, Field

from kinloop.schemas.common import IdEvent, Schema
from kinloop.schemas.messages import ForwardMessageRequest, MessageResponse, SendMessageRequest
from kinloop.schemas.posts import PostEvent
from kinloop.schemas.presence import Presence, PresenceRequest, TypingEvent, TypingRequest
from kinloop.schemas.read_positions import SeenEvent, SeenRequest
from kinloop.schemas.stories import StoryEvent

ServerEventName = Literal[
    "activity:updated",
    "conversation:updated",
    "friendship:updated",
    "message:deleted",
    "message:new",
    "message:seen",
    "message:updated",
    "post:deleted",
    "post:new",
    "post:updated",
    "presence",
    "sticker-pack:updated",
    "story:deleted",
    "story:new",
    "story:viewed",
    "typing",
    "user:updated",
]


class ServerEvents(BaseModel):
    # This user's inbox changed. Sent to that user alone.
    activity_updated: IdEvent = Field(alias="activity:updated")
    conversation_updated: IdEvent = Field(alias="conversation:updated")
    friendship_updated: IdEvent = Field(alias="friendship:updated")
    message_deleted: MessageResponse = Field(alias="message:deleted")
    message_new: MessageResponse = Field(alias="message:new")
    message_seen: SeenEvent = Field(alias="message:seen")
    message_updated: MessageResponse = Field(alias="message:updated")
    post_deleted: IdEvent = Field(alias="post:deleted")
    post_new: PostEvent = Field(alias="post:new")
    # The post's likes or comments changed.
    post_updated: IdEvent = Field(alias="post:updated")
    presence: Presence
    # The recipient's ownership of this pack changed.
    sticker_pack_updated: IdEvent = Field(alias="sticker-pack:updated")
    story_new: StoryEvent = Field(alias="story:new")
    story_deleted: StoryEvent = Field(alias="story:deleted")
    # Sent to the author alone.
    story_viewed: StoryEvent = Field(alias="story:viewed")
    typing: TypingEvent
    # What the recipient may see of this user changed: profile, privacy, block or status.
    user_updated: IdEvent = Field(alias="user:updated")


class ClientEvents(BaseModel):
    message_forward: ForwardMessageRequest = Field(alias="message:forward")
    message_seen: SeenRequest = Field(alias="message:seen")
    message_send: SendMessageRequest = Field(alias="message:send")
    presence_set: PresenceRequest = Field(alias="presence:set")
    typing: TypingRequest


class EventError(Schema):
    code: str
    message: str
    retryable: bool
    field: str | None = None


class ErrorAcknowledgement(Schema):
    error: EventError


class MessageAcknowledgement(Schema):
    message: MessageResponse


class EmptyAcknowledgement(Schema):
    pass


class ClientEventAcknowledgements(BaseModel):
    message_forward: MessageAcknowledgement | ErrorAcknowledgement = Field(alias="message:forward")
    message_seen: EmptyAcknowledgement | ErrorAcknowledgement = Field(alias="message:seen")
    message_send: MessageAcknowledgement | ErrorAcknowledgement = Field(alias="message:send")
    presence_set: EmptyAcknowledgement | ErrorAcknowledgement = Field(alias="presence:set")
    typing: EmptyAcknowledgement | ErrorAcknowledgement
