from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from dev.api_client import ApiUser, read_json
from dev.uploads import upload_demo_file
from kinloop.models.stories import Story


async def post_story(author: ApiUser, file_name: str, *, age_hours: int) -> str:
    request = {"mediaId": await upload_demo_file(author, file_name), "audience": "friends"}
    story_id = str(read_json(await author.post("/stories", json=request))["id"])
    age = timedelta(hours=age_hours)
    async with author.server.app.state.runtime.open_unit_of_work() as work:
        await work.session.execute(
            update(Story)
            .where(Story.id == UUID(story_id))
            .values(created_at=Story.created_at - age, expires_at=Story.expires_at - age)
        )
    return story_id


async def view_story(viewer: ApiUser, story_id: str, reaction: str | None = None) -> None:
    read_json(await viewer.put(f"/stories/{story_id}/view", json={"reaction": reaction}))


async def create_stories(people: dict[str, ApiUser]) -> None:
    await post_story(people["maya_l"], "story-dandelion.jpg", age_hours=3)
    await post_story(people["maya_l"], "story-dogs.jpg", age_hours=2)
    await post_story(people["maya_l"], "mountain-pan.mp4", age_hours=1)
    await post_story(people["ines"], "paint-brushes.jpg", age_hours=4)
    await post_story(people["dara"], "story-mountain.jpg", age_hours=5)

    seen_story_id = await post_story(people["kenji"], "forest-stream.jpg", age_hours=6)
    await view_story(people["alex"], seen_story_id)

    own_story_id = await post_story(people["alex"], "story-sunset.jpg", age_hours=2)
    await view_story(people["maya_l"], own_story_id, "🔥")
    await view_story(people["ines"], own_story_id, "❤️")
    await view_story(people["dara"], own_story_id)
