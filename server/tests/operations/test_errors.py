import json
import logging

import pytest
import structlog
from sqlalchemy import text

from kinloop.logs import configure_logging
from kinloop.services.account import AccountService


@pytest.fixture
def read_log_lines(capsys):
    root_handlers = logging.root.handlers[:]
    structlog_config = structlog.get_config()
    configure_logging()
    yield lambda: [json.loads(line) for line in capsys.readouterr().out.splitlines()]
    logging.root.handlers = root_handlers
    structlog.configure(**structlog_config)


async def test_invalid_body_names_field(alice):
    response = await alice.post("/friendships", json={"addresseeId": "not-a-uuid"})

    assert (response.status_code, response.json()["field"]) == (422, "addresseeId")


async def test_invalid_cursor_names_field(alice):
    response = await alice.get("/friendships", params={"cursor": "é%00"})

    assert (response.status_code, response.json()["field"]) == (422, "cursor")


async def test_nul_character_names_field(alice):
    response = await alice.get("/users", params={"handle": "a\x00"})

    assert (response.status_code, response.json()["field"]) == (422, "handle")


async def test_unknown_route_has_error_body(client):
    response = await client.get("/missing")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_response_sets_hsts(client):
    response = await client.get("/health")

    assert response.headers["Strict-Transport-Security"].startswith("max-age=31536000")


async def test_fault_is_logged_with_request_id_and_without_its_message(alice, monkeypatch, request):
    async def raise_error(_service, _user_id):
        raise ValueError(alice.email)

    monkeypatch.setattr(AccountService, "get_account", raise_error)
    read_log_lines = request.getfixturevalue("read_log_lines")

    response = await alice.get("/account")

    [line] = [line for line in read_log_lines() if line["event"] == "request_failed"]
    assert response.json()["code"] == "server_error"
    assert line["request_id"] == response.headers["X-Request-Id"]
    assert alice.email not in json.dumps(line)


async def test_deadlock_is_a_503_that_can_be_retried(alice, monkeypatch):
    async def raise_deadlock(service, _user_id):
        await service.session.execute(text("DO $$ BEGIN RAISE deadlock_detected; END $$"))

    monkeypatch.setattr(AccountService, "get_account", raise_deadlock)

    response = await alice.get("/account")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
