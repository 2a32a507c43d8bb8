"""Demo data. It goes through the public API, so it obeys every rule that real data does."""

from sqlalchemy import exists, select

from dev.api_client import run_local_server
from dev.demo.activities import backdate_activities
from dev.demo.chats import create_chats
from dev.demo.groups import create_groups
from dev.demo.people import create_people
from dev.demo.posts import create_posts
from dev.demo.profiles import fill_profiles
from dev.demo.stickers import acquire_packs
from dev.demo.stories import create_stories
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
        people = await create_people(server)
        await fill_profiles(people)
        await create_stories(people)
        await create_posts(server, people)
        await create_chats(people, await acquire_packs(people))
        await create_groups(people)
        await backdate_activities(server, people["alex"])
