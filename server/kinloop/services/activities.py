from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from kinloop.clock import get_current_time
from kinloop.exceptions import NotFoundError
from kinloop.models.notifications import ActivityType
from kinloop.repositories import activities
from kinloop.schemas.activities import ActivityResponse, UnreadActivityCount
from kinloop.schemas.common import IdEvent
from kinloop.schemas.pagination import Page, PageQuery
from kinloop.services.notification_queue import ActivityRecorded
from kinloop.services.unit_of_work import Service
from kinloop.services.users import UserService

# An action that is undone and repeated within this interval notifies once.
REPEAT_INTERVAL = timedelta(days=1)
RETENTION_PERIOD = timedelta(days=90)


class ActivityService(Service):
    async def record_activity(
        self, activity_type: ActivityType, subject_id: UUID, *, actor_id: UUID, recipient_id: UUID
    ) -> None:
        """Add the action to the recipient's inbox, and queue its push notification."""
        if actor_id == recipient_id:
            return
        activity_id = await activities.upsert_activity(
            self.session,
            activity_type,
            subject_id,
            actor_id=actor_id,
            recipient_id=recipient_id,
            renewable_before=get_current_time() - REPEAT_INTERVAL,
        )
        self.publish_update(recipient_id)
        if activity_id:
            self.work.enqueue_notification(ActivityRecorded(activity_id))

    def publish_update(self, recipient_id: UUID) -> None:
        self.work.publish_event("activity:updated", IdEvent(id=recipient_id), [recipient_id])

    async def list_activities(self, viewer_id: UUID, query: PageQuery) -> Page[ActivityResponse]:
        page = await activities.list_activities(self.session, viewer_id, query)
        subjects = await activities.load_subjects(self.session, [row.id for row in page.records])
        actors = await UserService(self.work).load_summaries(
            [row.actor_id for row in page.records], viewer_id
        )
        items = [
            ActivityResponse(
                id=row.id,
                type=row.type,
                actor=actors[row.actor_id],
                created_at=row.created_at,
                is_read=row.read_at is not None,
                **asdict(subjects[row.id]),
            )
            for row in page.records
            if row.id in subjects  # A subject can be deleted between the two queries.
        ]
        return Page(items=items, next_cursor=page.next_cursor)

    async def count_unread(self, viewer_id: UUID) -> UnreadActivityCount:
        unread_count = await activities.count_unread(self.session, viewer_id)
        return UnreadActivityCount(unread_count=unread_count)

    async def mark_read(self, activity_id: UUID, *, actor_id: UUID) -> UnreadActivityCount:
        newest = await activities.find_activity(self.session, activity_id, actor_id)
        if newest is None:
            raise NotFoundError("Activity")
        await activities.mark_read_up_to(self.session, newest)
        self.publish_update(actor_id)
        return await self.count_unread(actor_id)

    async def delete_old_activities(self) -> None:
        cutoff_time = get_current_time() - RETENTION_PERIOD
        await activities.delete_activities(self.session, created_before=cutoff_time)
