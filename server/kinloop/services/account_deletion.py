from datetime import timedelta

from kinloop.clock import get_current_time
from kinloop.limits import ACCOUNT_ERASURE_DAYS
from kinloop.models.users import UserStatus
from kinloop.schemas.auth import Reauthentication
from kinloop.services.credentials import CredentialService
from kinloop.services.email_texts import create_deletion_email
from kinloop.services.emails import EmailService
from kinloop.services.group_members import GroupMemberService
from kinloop.services.sessions import AuthenticatedUser, SessionService
from kinloop.services.unit_of_work import Service
from kinloop.services.users import UserService

ERASURE_DELAY = timedelta(days=ACCOUNT_ERASURE_DAYS)


class AccountDeletionService(Service):
    async def request_deletion(
        self, caller: AuthenticatedUser, request: Reauthentication, client_address: str
    ) -> None:
        """Hide the account and sign it out. A sign-in before the erasure restores it."""
        await CredentialService(self.work).reauthenticate_user(caller.id, request, client_address)
        session_service = SessionService(self.work)
        user = await session_service.lock_caller(caller)
        user.status = UserStatus.PENDING_DELETION
        user.deleted_at = get_current_time()
        await session_service.revoke_sessions(user.id)
        await GroupMemberService(self.work).transfer_owned_groups(user.id)
        await UserService(self.work).publish_user_update(user.id)
        email = create_deletion_email(user.email or "", user.deleted_at + ERASURE_DELAY)
        await EmailService(self.work).enqueue_email(email)
