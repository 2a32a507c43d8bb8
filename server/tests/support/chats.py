import asyncio
from dataclasses import dataclass

from dev.api_client import read_json
from dev.chat_client import build_message, open_chat_socket, send_message


@dataclass(frozen=True)
class Chat:
    id: str

    @property
    def url(self):
        return f"/conversations/{self.id}"

    async def send(self, sender, body="Hello", **fields):
        return await send_message(sender, self.id, body, **fields)

    async def send_many(self, sender, count):
        """Send the bodies "0", "1", ... in order, without waiting between them."""
        async with open_chat_socket(sender) as socket:
            sends = [socket.send_message(self.id, str(index)) for index in range(count)]
            return await asyncio.gather(*sends)

    async def get_send_error(self, socket, body="Hello", **fields):
        return (await socket.call("message:send", build_message(self.id, body, **fields)))["error"]

    async def get_detail(self, viewer):
        return read_json(await viewer.get(self.url))

    async def get_history(self, viewer, **parameters):
        return read_json(await viewer.get(f"{self.url}/messages", params=parameters))

    async def get_changes(self, viewer, after=0, **parameters):
        parameters = {"afterChangeSequence": after, **parameters}
        return read_json(await viewer.get(f"{self.url}/changes", params=parameters))

    async def get_sync_state(self, viewer):
        states = await viewer.list_items("/conversations/sync-state")
        return next(state for state in states if state["id"] == self.id)

    async def update_settings(self, user, **settings):
        return read_json(await user.patch(f"{self.url}/settings", json=settings))


def list_bodies(page):
    return [message["body"] for message in page["items"]]


async def get_message(viewer, message):
    return read_json(await viewer.get(f"/messages/{message['id']}"))


async def delete_message(user, message, scope="everyone"):
    return await user.delete(f"/messages/{message['id']}", params={"scope": scope})


async def edit_message(user, message, body, **fields):
    return await user.patch(f"/messages/{message['id']}", json={"body": body, **fields})


async def search_bodies(user, query, **parameters):
    messages = await user.list_items("/messages/search", query=query, **parameters)
    return [message["body"] for message in messages]
