from dev.api_client import read_json
from dev.uploads import upload_image


async def create_story(author, audience="friends"):
    request = {"mediaId": await upload_image(author), "audience": audience}
    return read_json(await author.post("/stories", json=request))


async def view_story(viewer, story, reaction=None):
    read_json(await viewer.put(f"/stories/{story['id']}/view", json={"reaction": reaction}))
