from dataclasses import replace
from uuid import UUID

from sqlalchemy import update

from dev.api_client import read_json
from kinloop.models.users import User, UserStatus


async def update_privacy(user, **settings):
    read_json(await user.patch("/account/privacy", json=settings))


async def block_user(blocker, blocked):
    read_json(await blocker.put(f"/blocks/{blocked.id}"))


async def suspend_user(database, user):
    """Suspend `user` as the moderator console does."""
    statement = update(User).where(User.id == UUID(user.id)).values(status=UserStatus.SUSPENDED)
    await database.execute(statement)


async def sign_in_second_device(user, **fields):
    credentials = {"email": user.email, "password": user.password, **fields}
    body = read_json(await user.server.client.post("/auth/login", json=credentials))
    return replace(user, token=body["accessToken"])
