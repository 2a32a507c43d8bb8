from uuid import UUID

from kinloop.models.users import User
from kinloop.repositories import users
from kinloop.schemas.account import Privacy, PrivacyUpdate, ProfileUpdate
from kinloop.schemas.users import Account, ProfileFields
from kinloop.services.media import MediaService
from kinloop.services.presence import PresenceService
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

    async def update_profile(self, user_id: UUID, update: ProfileUpdate) -> Account:
        media_service = MediaService(self.work)
        user = await users.lock_user(self.session, user_id)
        previous_media_ids = [user.avatar_media_id, user.background_media_id]
        user.display_name = update.display_name or user.display_name
        user.bio = user.bio if update.bio is None else update.bio
        if "avatar_media_id" in update.model_fields_set:
            await media_service.check_attachable_image(
                update.avatar_media_id, owner_id=user_id, field="avatarMediaId"
            )
            user.avatar_media_id = update.avatar_media_id
        if "background_media_id" in update.model_fields_set:
            await media_service.check_attachable_image(
                update.background_media_id, owner_id=user_id, field="backgroundMediaId"
            )
            user.background_media_id = update.background_media_id
        await media_service.delete_unreferenced_media(previous_media_ids)
        await UserService(self.work).publish_user_update(user_id)
        return create_account_response(user)

    async def get_privacy(self, user_id: UUID) -> Privacy:
        return Privacy.model_validate(await users.get_privacy_settings(self.session, user_id))

    async def update_privacy(self, user_id: UUID, update: PrivacyUpdate) -> Privacy:
        privacy = await users.get_privacy_settings(self.session, user_id)
        previous_visibility = privacy.profile_vis
        privacy.profile_vis = update.profile_vis or privacy.profile_vis
        privacy.timeline_vis = update.timeline_vis or privacy.timeline_vis
        privacy.stories_vis = update.stories_vis or privacy.stories_vis
        await UserService(self.work).publish_user_update(user_id)
        await PresenceService(self.work).apply_visibility_change(
            user_id, previous_visibility, privacy.profile_vis
        )
        return Privacy.model_validate(privacy)
