"""Demo data. It goes through the public API, so it obeys every rule that real data does."""

from sqlalchemy import exists, select

from dev.api_client import run_local_server
from dev.demo.activities import backdate_activities
from dev.demo.chats import create_chats
from dev.demo.groups import create_groups
from dev.demo.posts import create_posts
from dev.demo.profiles import fill_profiles
from dev.demo.stickers import acquire_packs
from dev.demo.stories import create_stories
from dev.demo.users import create_users
from kinloop.adapters import Adapters
from kinloop.config import Settings
from kinloop.models.users import User


async def load_demo_data(settings: Settings, adapters: Adapters) -> None:
    """Fill the database, unless it has a user."""
    settings = settings.model_copy(update={"bcrypt_rounds": 4})
    async with run_local_server(settings, adapters) as server:
        async with server.app.state.runtime.open_unit_of_work() as work:
            if await work.session.scalar(select(exists().select_from(User))):
                return
        users = await create_users(server)
        await fill_profiles(users)
        await create_stories(users)
        await create_posts(server, users)
        await create_chats(users, await acquire_packs(users))
        await create_groups(users)
        await backdate_activities(server, users["alex"])
