from collections.abc import Collection
from uuid import UUID

from kinloop.clock import get_current_time
from kinloop.exceptions import NotFoundError
from kinloop.models.users import Visibility
from kinloop.repositories import presence
from kinloop.schemas.presence import Presence, PresenceList, TypingEvent, TypingRequest
from kinloop.services.unit_of_work import Service


class PresenceService(Service):
    async def list_online_friends(self, viewer_id: UUID) -> PresenceList:
        watched_ids = await presence.list_watched_ids(self.session, viewer_id)
        online_ids = await self.adapters.presence_store.filter_online_users(watched_ids)
        now = get_current_time()
        return PresenceList(
            items=[
                Presence(user_id=user_id, online=True, last_seen_at=now) for user_id in online_ids
            ]
        )

    async def set_presence(self, user_id: UUID, connection_id: str, *, is_online: bool) -> None:
        store = self.adapters.presence_store
        update_store = store.add_connection if is_online else store.remove_connection
        if await update_store(user_id, connection_id):
            await self._announce_change(user_id, is_online=is_online)

    async def renew_presence(self) -> None:
        """Also announces that the users of a killed process are offline."""
        for user_id in await self.adapters.presence_store.renew_connections():
            await self._announce_change(user_id, is_online=await self._is_online(user_id))

    async def show_presence_between(self, first_id: UUID, second_id: UUID) -> None:
        """Tell two new friends whether the other is online."""
        for user_id, friend_id in ((first_id, second_id), (second_id, first_id)):
            await self._show_presence(user_id, [friend_id])

    def hide_presence_between(self, first_id: UUID, second_id: UUID) -> None:
        self._hide_presence(first_id, [second_id])
        self._hide_presence(second_id, [first_id])

    async def apply_visibility_change(
        self, user_id: UUID, previous: Visibility, current: Visibility
    ) -> None:
        if previous == current or Visibility.ONLY_ME not in (previous, current):
            return
        friend_ids = await presence.list_friend_ids(self.session, user_id)
        if current == Visibility.ONLY_ME:
            self._hide_presence(user_id, friend_ids)
        else:
            await self._show_presence(user_id, friend_ids)

    async def publish_typing(self, request: TypingRequest, user_id: UUID) -> None:
        audience = await presence.find_typing_audience(
            self.session, request.conversation_id, user_id
        )
        if audience is None:
            raise NotFoundError("Conversation")
        display_name, recipient_ids = audience
        event = TypingEvent(
            conversation_id=request.conversation_id,
            user_id=user_id,
            display_name=display_name,
            is_typing=request.is_typing is not False,
        )
        self.work.publish_event("typing", event, recipient_ids)

    async def _announce_change(self, user_id: UUID, *, is_online: bool) -> None:
        list_watchers = (
            presence.list_watcher_ids if is_online else presence.list_offline_watcher_ids
        )
        watcher_ids = await list_watchers(self.session, user_id)
        self.work.run_after_commit(lambda: self._publish_state(user_id, watcher_ids))

    async def _show_presence(self, user_id: UUID, friend_ids: Collection[UUID]) -> None:
        if await self._is_online(user_id):
            watcher_ids = set(await presence.list_watcher_ids(self.session, user_id))
            watcher_ids.intersection_update(friend_ids)
            self.work.run_after_commit(lambda: self._publish_state(user_id, watcher_ids))

    def _hide_presence(self, user_id: UUID, viewer_ids: Collection[UUID]) -> None:
        """Publish whatever the user's state is, because the event itself would reveal it."""
        event = Presence(user_id=user_id, online=False, last_seen_at=None)
        self.work.publish_event("presence", event, viewer_ids)

    async def _publish_state(self, user_id: UUID, watcher_ids: Collection[UUID]) -> None:
        """Read the state last, so that concurrent changes end with the right event."""
        is_online = await self._is_online(user_id)
        event = Presence(user_id=user_id, online=is_online, last_seen_at=get_current_time())
        await self.work.runtime.events.publish_event("presence", event, watcher_ids)

    async def _is_online(self, user_id: UUID) -> bool:
        return bool(await self.adapters.presence_store.filter_online_users([user_id]))
