"""Generated requests to every route, valid and invalid, from a user who owns real rows."""

import asyncio
import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st

from dev.api_client import create_friendship, read_json
from dev.canned_receipts import CannedReceiptVerifier
from dev.chat_client import send_message
from dev.config import SERVER_DIRECTORY
from dev.posts import create_comment, create_post
from dev.uploads import upload_image
from kinloop.models.stickers import StoreName
from tests.support.groups import create_group
from tests.support.smtp import run_smtp_server

EXAMPLE_COUNT = int(os.environ.get("OPENAPI_EXAMPLE_COUNT", "6"))
SESSION_ENDING_LABELS = {"POST /auth/logout", "POST /account/delete"}


@pytest.fixture
async def server(start_server, tmp_path):
    verifiers = dict.fromkeys(StoreName, CannedReceiptVerifier())
    async with run_smtp_server() as mailbox:
        yield await start_server(
            {"receipt_verifiers": verifiers}, smtp_url=mailbox.url, media_directory=tmp_path
        )


@pytest.fixture
async def row_ids(alice, bob):
    """Real values for the path parameters and body fields of these names."""
    friendship_id = await create_friendship(alice, bob)
    group = await create_group(alice, [bob])
    message = await send_message(alice, group.id, "Hello")
    post = await create_post(alice, "Hello")
    comment = await create_comment(bob, post, "Hello")
    story_request = {"mediaId": await upload_image(alice), "audience": "friends"}
    story = read_json(await alice.post("/stories", json=story_request))
    media_id = await upload_image(alice)
    return {
        "activity_id": (await alice.list_items("/activities"))[0]["id"],
        "addresseeId": bob.id,
        "comment_id": comment["id"],
        "conversation_id": group.id,
        "friendship_id": friendship_id,
        "media_id": media_id,
        "mediaId": media_id,
        "message_id": message["id"],
        "post_id": post["id"],
        "story_id": story["id"],
        "targetId": bob.id,
        "token": await group.create_invite_token(),
        "user_id": bob.id,
    }


def list_operations():
    """The requests that remove rows or end the session come last."""
    schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
    return sorted(
        (result.ok() for result in schema.get_all_operations()),
        key=lambda operation: (
            operation.label in SESSION_ENDING_LABELS,
            operation.path.startswith("/blocks"),
            operation.method.upper() == "DELETE",
            -len(operation.path),
        ),
    )


def generate_cases(operation):
    cases = []

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def send_generated_requests(user, row_ids):
    """Return each case with its status code."""
    results = []
    session = requests.Session()
    session.trust_env = False
    for operation in list_operations():
        for index, case in enumerate(generate_cases(operation)):
            # Every third request keeps its generated ids.
            for values in (case.path_parameters, case.body) if index % 3 != 2 else ():
                if isinstance(values, dict):
                    values.update({name: row_ids[name] for name in values if name in row_ids})
            response = case.call(
                base_url=user.server.url,
                headers={"Authorization": f"Bearer {user.token}"},
                session=session,
                timeout=60,
            )
            results.append((case, response.status_code))
    return results


@pytest.mark.timeout(600)
async def test_no_request_causes_a_server_error(alice, row_ids):
    # In a thread, because the server runs in this event loop.
    results = await asyncio.to_thread(send_generated_requests, alice, row_ids)

    failures = [
        (case.operation.label, case.path_parameters, case.query, case.body)
        for case, status_code in results
        if status_code >= 500
    ]
    accepted_labels = {case.operation.label for case, status_code in results if status_code < 300}
    assert failures == []
    assert len(accepted_labels) > len(list_operations()) / 2, "Most requests reached no service"
