"""Posts through the public API, for the demo data loader, tests and benchmarks."""

from typing import Any

from dev.api_client import ApiUser, read_json

Body = dict[str, Any]


async def create_post(author: ApiUser, text: str = "A post", **fields: object) -> Body:
    post: Body = read_json(await author.post("/posts", json={"text": text, **fields}))
    return post


async def create_comment(
    author: ApiUser, post: Body, text: str = "A comment", **fields: object
) -> Body:
    response = await author.post(f"/posts/{post['id']}/comments", json={"text": text, **fields})
    comment: Body = read_json(response)
    return comment


async def like_post(user: ApiUser, post: Body) -> Body:
    liked_post: Body = read_json(await user.put(f"/posts/{post['id']}/like"))
    return liked_post
