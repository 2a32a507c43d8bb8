from datetime import datetime
from uuid import UUID

from kinloop.schemas.common import Schema


class SeenRequest(Schema):
    conversation_id: UUID
    message_id: UUID


class SeenEvent(Schema):
    """Sent to the reader's own devices and to the senders of the newly read messages."""

    conversation_id: UUID
    user_id: UUID
    message_id: UUID
    sequence_number: int
    seen_at: datetime
