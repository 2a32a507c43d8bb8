from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from dev.api_client import ApiUser, LocalServer, read_json
from kinloop.clock import get_current_time
from kinloop.models.notifications import Activity

# The age in minutes of the inbox's entries of each type, in the order of the inbox.
AGES_BY_TYPE = {
    "friendRequest": [12, 200],
    "storyReaction": [35, 95],
    "comment": [526],
    "like": [55, 260, 410, 530],
}
UNREAD_COUNT = 3


async def backdate_activities(server: LocalServer, user: ApiUser) -> None:
    """Spread the user's inbox over the past hours, and leave only its newest entries unread."""
    items = await user.list_items("/activities")
    async with server.app.state.runtime.open_unit_of_work() as work:
        for activity_type, ages in AGES_BY_TYPE.items():
            ids = [UUID(item["id"]) for item in items if item["type"] == activity_type]
            for activity_id, age_minutes in zip(ids, ages, strict=False):
                created_at = get_current_time() - timedelta(minutes=age_minutes)
                await work.session.execute(
                    update(Activity).where(Activity.id == activity_id).values(created_at=created_at)
                )
    newest_read = (await user.list_items("/activities"))[UNREAD_COUNT]
    read_json(await user.put(f"/activities/{newest_read['id']}/read"))
