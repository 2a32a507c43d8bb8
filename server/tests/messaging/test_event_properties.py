"""Generated payloads get an acknowledgement, and never a server fault."""

from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from kinloop.realtime.handlers import EVENT_HANDLERS
from kinloop.schemas.events import ClientEvents
from tests.support.chats import get_message

FIELD_NAMES = [
    *("id", "conversationId", "kind", "body", "mediaId", "lat", "lng", "stickerId", "replyToId"),
    *("storyId", "mentionedUserIds", "sourceMessageId", "messageId", "online", "isTyping"),
]
ANY_TEXT = st.text(st.characters(), max_size=30)  # With NUL and unpaired surrogates.
JSON_VALUES = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats(allow_nan=False, allow_infinity=False)
    | ANY_TEXT,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(ANY_TEXT, values, max_size=3),
    max_leaves=4,
)
FIELD_VALUES = (
    JSON_VALUES | st.uuids().map(str) | st.sampled_from(["image", "location", "sticker", "system"])
)
SEEDED_SETTINGS = settings(
    max_examples=40,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@pytest.fixture
async def message(chat, bob):
    return await chat.send(bob)


def test_every_documented_event_has_handler():
    documented_names = {field.alias or name for name, field in ClientEvents.model_fields.items()}

    assert documented_names == set(EVENT_HANDLERS)


@SEEDED_SETTINGS
@given(name=st.sampled_from([*EVENT_HANDLERS, "unknown"]), payload=JSON_VALUES)
async def test_arbitrary_payload_is_refused(alice_socket, name, payload):
    acknowledgement = await alice_socket.call(name, payload)

    assert acknowledgement["error"]["code"] in {"invalid_input", "not_found"}


@pytest.mark.parametrize("name", EVENT_HANDLERS)
@SEEDED_SETTINGS
@given(changes=st.dictionaries(st.sampled_from(FIELD_NAMES), FIELD_VALUES, max_size=3))
async def test_altered_payload_causes_no_fault(alice_socket, message, name, changes):
    valid_payload = {
        "id": str(uuid4()),
        "conversationId": message["conversationId"],
        "kind": "text",
        "body": "Hello",
        "messageId": message["id"],
        "sourceMessageId": message["id"],
        "online": True,
    }

    acknowledgement = await alice_socket.call(name, valid_payload | changes)

    assert acknowledgement.get("error", {}).get("code") != "internal_error"


@SEEDED_SETTINGS
@given(text=st.text(st.characters(codec="utf-8", exclude_characters="\x00"), max_size=40))
async def test_any_text_is_stored_unchanged_and_finds_itself(chat, alice, text):
    body = f"<{text}>"

    message = await chat.send(alice, body)

    assert (await get_message(alice, message))["body"] == body
    assert message in await alice.list_items("/messages/search", query=body, limit=100)
