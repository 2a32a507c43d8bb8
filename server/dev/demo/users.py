import json

from sqlalchemy import update

from dev.api_client import (
    ApiUser,
    LocalServer,
    create_friendship,
    send_friend_request,
    sign_up_user,
)
from dev.config import REPOSITORY_DIRECTORY
from kinloop.models.users import User

FRIEND_HANDLES = {
    "alex": ["maya_l", "dara", "ines", "kenji", "priya", "tomas", "nana"],
    "maya_l": ["dara", "ines", "kenji", "priya", "tomas"],
    "tomas": ["ines", "priya", "dara"],
    "nana": ["dara", "ines"],
}
PENDING_REQUESTS = [("noor", "alex"), ("mateo", "alex"), ("alex", "marit")]


async def create_users(server: LocalServer) -> dict[str, ApiUser]:
    """Sign up the accounts of dev/accounts.json, connect them, and return them by handle."""
    accounts = json.loads((REPOSITORY_DIRECTORY / "dev" / "accounts.json").read_bytes())
    users = {
        account["handle"]: await sign_up_user(
            server,
            handle=account["handle"],
            display_name=account["displayName"],
            email=account["email"],
            password=account["password"],
        )
        for account in accounts
    }
    async with server.app.state.runtime.open_unit_of_work() as work:
        await work.session.execute(update(User).values(email_confirmed_at=User.created_at))
    for handle, friend_handles in FRIEND_HANDLES.items():
        for friend_handle in friend_handles:
            await create_friendship(users[handle], users[friend_handle])
    for requester, addressee in PENDING_REQUESTS:
        await send_friend_request(users[requester], users[addressee])
    return users
