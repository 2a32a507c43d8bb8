from dev.api_client import read_json


async def get_post(viewer, post):
    return read_json(await viewer.get(f"/posts/{post['id']}"))


async def list_texts(viewer, url, **parameters):
    return [item["text"] for item in await viewer.list_items(url, **parameters)]
