"""The tests of this package run against a server that sends email to a local SMTP server."""

from dataclasses import replace

import pytest

from dev.api_client import read_json, run_local_server
from kinloop.config import Settings
from tests.support.adapters import create_test_adapters
from tests.support.smtp import request_code, run_smtp_server


@pytest.fixture(scope="package")
async def smtp_mailbox():
    async with run_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture(scope="package")
async def smtp_connected_server(settings, smtp_mailbox):
    smtp_settings = Settings(**{**dict(settings), "smtp_url": smtp_mailbox.url})
    async with run_local_server(smtp_settings, create_test_adapters(smtp_settings)) as server:
        yield server


@pytest.fixture
def mailbox(smtp_mailbox):
    smtp_mailbox.reset()
    return smtp_mailbox


@pytest.fixture
def server(smtp_connected_server, mailbox, empty_tables):
    return smtp_connected_server


@pytest.fixture
def verify_new_code(client, mailbox):
    """Request a code for an address, submit it signed out, and return the response."""

    async def verify(email):
        code = await request_code(client, mailbox, email)
        return await client.post("/auth/code/verify", json={"email": email, "code": code})

    return verify


@pytest.fixture
def confirm_email(client, mailbox):
    async def confirm(user, email=None):
        email = email or user.email
        code = await request_code(client, mailbox, email)
        return await user.put("/account/email", json={"email": email, "code": code})

    return confirm


@pytest.fixture
def sign_in_with_code(verify_new_code):
    async def sign_in(user):
        return replace(user, token=read_json(await verify_new_code(user.email))["accessToken"])

    return sign_in
