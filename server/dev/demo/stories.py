from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import update

from dev.api_client import ApiUser
from dev.stories import create_story, view_story
from dev.uploads import upload_demo_file
from kinloop.models.stories import Story


async def post_story(author: ApiUser, file_name: str, *, age_hours: int) -> dict[str, Any]:
    story = await create_story(author, media_id=await upload_demo_file(author, file_name))
    age = timedelta(hours=age_hours)
    async with author.server.app.state.runtime.open_unit_of_work() as work:
        await work.session.execute(
            update(Story)
            .where(Story.id == UUID(story["id"]))
            .values(created_at=Story.created_at - age, expires_at=Story.expires_at - age)
        )
    return story


async def create_stories(users: dict[str, ApiUser]) -> None:
    await post_story(users["maya_l"], "story-dandelion.jpg", age_hours=3)
    await post_story(users["maya_l"], "story-dogs.jpg", age_hours=2)
    await post_story(users["maya_l"], "mountain-pan.mp4", age_hours=1)
    await post_story(users["ines"], "paint-brushes.jpg", age_hours=4)
    await post_story(users["dara"], "story-mountain.jpg", age_hours=5)

    seen_story = await post_story(users["kenji"], "forest-stream.jpg", age_hours=6)
    await view_story(users["alex"], seen_story)

    own_story = await post_story(users["alex"], "story-sunset.jpg", age_hours=2)
    await view_story(users["maya_l"], own_story, "🔥")
    await view_story(users["ines"], own_story, "❤️")
    await view_story(users["dara"], own_story)
