from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import insert

from dev.api_client import ApiUser, create_friendship, read_json
from dev.chat_client import build_message
from kinloop.models.conversations import Membership
from kinloop.models.users import User
from tests.support.chats import Chat


@dataclass(frozen=True)
class Group(Chat):
    owner: ApiUser

    async def get_roles(self, viewer):
        members = await viewer.list_items(f"{self.url}/members")
        return {member["user"]["id"]: member["role"] for member in members}

    async def list_messages(self, viewer):
        """Return the newest page, oldest first."""
        return (await viewer.list_items(f"{self.url}/messages"))[::-1]

    async def list_bodies(self, viewer):
        messages = await self.list_messages(viewer)
        return [message["body"] for message in messages if message["kind"] == "text"]

    async def list_system_events(self, viewer):
        messages = await self.list_messages(viewer)
        return [message["systemEvent"] for message in messages if message["kind"] == "system"]

    async def update(self, actor, **fields):
        return await actor.patch(self.url, json=fields)

    async def add_members(self, actor, *users):
        return await actor.post(f"{self.url}/members", json={"userIds": [u.id for u in users]})

    async def set_role(self, actor, target, role):
        return await actor.patch(f"{self.url}/members/{target.id}", json={"role": role})

    async def remove_member(self, actor, target):
        return await actor.delete(f"{self.url}/members/{target.id}")

    async def leave(self, user):
        return await self.remove_member(user, user)

    async def create_invite_token(self):
        link = read_json(await self.owner.post(f"{self.url}/invite-link"))
        return link["url"].rpartition("/")[2]

    async def send_text(self, socket, body):
        """Return the acknowledgement."""
        return await socket.call("message:send", build_message(self.id, body))

    async def fill_to(self, database, member_count):
        """Insert members without accounts until the group has `member_count`."""
        missing_count = member_count - len(await self.get_roles(self.owner))
        user_ids = [uuid4() for _ in range(missing_count)]
        users = [{"id": id_, "handle": id_.hex[:20], "display_name": "Member"} for id_ in user_ids]
        memberships = [{"conversation_id": UUID(self.id), "user_id": id_} for id_ in user_ids]
        await database.execute(insert(User), users)
        await database.execute(insert(Membership), memberships)


async def request_group(owner, members=(), **fields):
    request = {"type": "group", "name": "Walkers", "memberIds": [user.id for user in members]}
    return await owner.post("/conversations", json={**request, **fields})


async def create_group(owner, members=(), **fields):
    """Make each of `members` a friend of `owner`, then create the group."""
    for member in members:
        await create_friendship(owner, member)
    return Group(read_json(await request_group(owner, members, **fields))["id"], owner)
