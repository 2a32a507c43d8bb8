import pytest


@pytest.fixture
async def alice_socket(connect_socket, alice):
    return await connect_socket(alice)


@pytest.fixture
async def bob_socket(connect_socket, bob):
    return await connect_socket(bob)
