from datetime import datetime
from uuid import UUID

import structlog

from kinloop.clock import get_current_time
from kinloop.models.users import User
from kinloop.repositories import codes, conversations, erasure
from kinloop.schemas.common import IdEvent
from kinloop.services.account_deletion import ERASURE_DELAY
from kinloop.services.email_texts import create_erasure_email
from kinloop.services.emails import EmailService
from kinloop.services.group_members import GroupMemberService
from kinloop.services.media import MediaService
from kinloop.services.unit_of_work import Service
from kinloop.services.users import DELETED_USER_NAME, UserService

logger = structlog.get_logger(__name__)


class ErasureService(Service):
    async def erase_due_accounts(self) -> None:
        """Erase each account in its own transaction. One that fails is retried at the next run."""
        cutoff_time = get_current_time() - ERASURE_DELAY
        user_ids = await erasure.list_due_user_ids(self.session, cutoff_time)
        await self.work.commit()
        for user_id in user_ids:
            try:
                async with self.work.runtime.open_unit_of_work() as work:
                    await ErasureService(work).erase_account(user_id, cutoff_time)
            except Exception:
                logger.exception("erasure_failed", user_id=str(user_id))

    async def erase_account(self, user_id: UUID, cutoff_time: datetime) -> None:
        user = await erasure.lock_due_user(self.session, user_id, cutoff_time)
        if user is None:
            return
        email = create_erasure_email(user.email or "")
        # The recipients are read now, while the friendships exist.
        await UserService(self.work).publish_user_update(user_id)
        await self._erase_from_conversations(user_id)
        await erasure.delete_user_rows(self.session, user_id)
        await erasure.redact_reports(self.session, user_id)
        await codes.delete_code(self.session, email.recipient)
        _clear_user(user)
        media_ids = await erasure.list_media_ids(self.session, user_id)
        await MediaService(self.work).delete_unreferenced_media(media_ids)
        await EmailService(self.work).enqueue_email(email)

    async def _erase_from_conversations(self, user_id: UUID) -> None:
        await conversations.lock_conversations_of(self.session, user_id)
        await GroupMemberService(self.work).leave_all_groups(user_id)
        await erasure.remove_attachments(self.session, user_id)
        await erasure.remove_group_photos(self.session, user_id)
        # Devices hold the user's name and reactions in messages that do not change.
        members_by_conversation = await erasure.advance_cache_versions(self.session, user_id)
        for conversation_id, member_ids in members_by_conversation.items():
            self.work.publish_event("conversation:updated", IdEvent(id=conversation_id), member_ids)


def _clear_user(user: User) -> None:
    user.email = None
    user.email_confirmed_at = None
    user.password_hash = None
    user.handle = None
    user.display_name = DELETED_USER_NAME
    user.bio = ""
    user.avatar_media_id = None
    user.background_media_id = None
    user.erased_at = get_current_time()
