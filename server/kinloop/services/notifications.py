from uuid import UUID

from kinloop.exceptions import UnauthorizedError
from kinloop.repositories import notifications, sessions
from kinloop.schemas.notifications import (
    NotificationSettings,
    NotificationSettingsUpdate,
    PushTokenRequest,
)
from kinloop.services.sessions import AuthenticatedUser
from kinloop.services.unit_of_work import Service


class NotificationService(Service):
    async def get_preferences(self, user_id: UUID) -> NotificationSettings:
        preferences = await notifications.get_preferences(self.session, user_id)
        return NotificationSettings.model_validate(preferences)

    async def update_preferences(
        self, user_id: UUID, update: NotificationSettingsUpdate
    ) -> NotificationSettings:
        preferences = await notifications.get_preferences(self.session, user_id)
        for name, is_enabled in update.model_dump(exclude_none=True, by_alias=False).items():
            setattr(preferences, name, is_enabled)
        return NotificationSettings.model_validate(preferences)

    async def register_push_token(
        self, endpoint_id: str, request: PushTokenRequest, *, actor: AuthenticatedUser
    ) -> None:
        if not await sessions.lock_device_session(self.session, actor.session_id):
            raise UnauthorizedError
        await notifications.replace_push_token(
            self.session,
            endpoint_id=endpoint_id,
            session_id=actor.session_id,
            user_id=actor.id,
            platform=request.platform,
            token=request.token,
        )

    async def delete_push_token(self, endpoint_id: str, *, actor_id: UUID) -> None:
        await notifications.delete_push_token(self.session, endpoint_id, actor_id)
