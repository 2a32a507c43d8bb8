"""Stories through the public API, for the demo data loader and tests."""

from typing import Any

from dev.api_client import ApiUser, read_json
from dev.uploads import upload_image


async def create_story(
    author: ApiUser, audience: str = "friends", *, media_id: str | None = None
) -> dict[str, Any]:
    """Publish `media_id`, or a generated photo."""
    request = {"mediaId": media_id or await upload_image(author), "audience": audience}
    story: dict[str, Any] = read_json(await author.post("/stories", json=request))
    return story


async def view_story(viewer: ApiUser, story: dict[str, Any], reaction: str | None = None) -> None:
    read_json(await viewer.put(f"/stories/{story['id']}/view", json={"reaction": reaction}))
