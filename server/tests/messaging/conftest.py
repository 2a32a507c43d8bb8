import pytest

from tests.support.groups import create_group


@pytest.fixture
async def group(alice, bob, carol):
    """A group that alice owns, with bob and carol as members."""
    return await create_group(alice, [bob, carol])


@pytest.fixture
async def alice_socket(connect_socket, alice):
    return await connect_socket(alice)


@pytest.fixture
async def bob_socket(connect_socket, bob):
    return await connect_socket(bob)
