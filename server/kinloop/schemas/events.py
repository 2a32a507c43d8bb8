"""The Socket.IO events, by name. The app's event types are generated from these two maps."""

from typing import Literal

from pydantic import BaseModel, Field

from kinloop.schemas.common import IdEvent

ServerEventName = Literal["conversation:updated", "friendship:updated", "user:updated"]


class ServerEvents(BaseModel):
    conversation_updated: IdEvent = Field(alias="conversation:updated")
    friendship_updated: IdEvent = Field(alias="friendship:updated")
    # What the recipient may see of this user changed: profile, privacy, block or status.
    user_updated: IdEvent = Field(alias="user:updated")


class ClientEvents(BaseModel):
    pass
