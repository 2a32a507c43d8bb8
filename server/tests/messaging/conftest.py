import pytest

from dev.api_client import create_friendship
from dev.chat_client import open_direct_conversation
from tests.support.chats import Chat
from tests.support.groups import create_group


@pytest.fixture
async def chat(alice, bob):
    """The direct conversation of the friends alice and bob."""
    await create_friendship(alice, bob)
    return Chat(await open_direct_conversation(alice, bob))


@pytest.fixture
async def group(alice, bob, carol):
    """A group that alice owns, with bob and carol as members."""
    return await create_group(alice, [bob, carol])


@pytest.fixture
def group_chat(group):
    return Chat(group.id)


@pytest.fixture
async def alice_socket(connect_socket, alice):
    return await connect_socket(alice)


@pytest.fixture
async def bob_socket(connect_socket, bob):
    return await connect_socket(bob)
