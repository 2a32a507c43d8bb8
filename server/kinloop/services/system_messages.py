from uuid import UUID

from kinloop.models.conversations import Conversation
from kinloop.repositories import message_reads, messages
from kinloop.schemas.common import IdEvent
from kinloop.schemas.system_events import SystemEvent
from kinloop.services.unit_of_work import UnitOfWork


async def add_system_message(
    work: UnitOfWork, group: Conversation, actor_id: UUID, event: SystemEvent
) -> int:
    """Store `event` in the locked `group`, publish it, and return its sequence number.

    Every change to a group's members, roles or send setting needs one in its transaction.
    Call this after adding members and before removing them.
    """
    message = await messages.insert_system_message(work.session, group, actor_id, event)
    for variant in await message_reads.list_message_variants(work.session, message.id, actor_id):
        work.publish_event("message:new", variant.message, variant.viewer_ids)
        work.publish_event("conversation:updated", IdEvent(id=group.id), variant.viewer_ids)
    return message.sequence_number
