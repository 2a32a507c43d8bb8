from uuid import UUID

from kinloop.models.users import User
from kinloop.repositories import users
from kinloop.schemas.account import Privacy, PrivacyUpdate
from kinloop.schemas.users import Account, ProfileFields
from kinloop.services.unit_of_work import Service
from kinloop.services.users import UserService


def create_account_response(user: User) -> Account:
    return Account(
        **dict(ProfileFields.model_validate(user)),
        email=user.email or "",
        status=user.status,
        is_email_confirmed=user.email_confirmed_at is not None,
        has_password=user.password_hash is not None,
    )


class AccountService(Service):
    async def get_account(self, user_id: UUID) -> Account:
        return create_account_response(await users.get_user(self.session, user_id))

    async def get_privacy(self, user_id: UUID) -> Privacy:
        return Privacy.model_validate(await users.get_privacy_settings(self.session, user_id))

    async def update_privacy(self, user_id: UUID, update: PrivacyUpdate) -> Privacy:
        privacy = await users.get_privacy_settings(self.session, user_id)
        privacy.profile_vis = update.profile_vis or privacy.profile_vis
        privacy.timeline_vis = update.timeline_vis or privacy.timeline_vis
        privacy.stories_vis = update.stories_vis or privacy.stories_vis
        await UserService(self.work).publish_user_update(user_id)
        return Privacy.model_validate(privacy)
