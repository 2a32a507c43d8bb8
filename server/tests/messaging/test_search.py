from datetime import timedelta

import pytest

from dev.api_client import read_json
from dev.chat_client import open_direct_conversation
from kinloop.repositories import message_search
from tests.support.accounts import advance_clock
from tests.support.chats import Chat, delete_message, edit_message, list_bodies, search_bodies
from tests.support.users import block_user


@pytest.mark.parametrize(
    ("query", "matching_body", "other_body"),
    [
        ("TRAIL", "Meet at the trailhead", "A contrail"),
        ("cafe", "Le Café", "Le cave"),
        ("ÎNÈS", "ines is here", "lines"),
        ("strasse", "Hauptbahnhof, Straße 5", "Strand"),
        ("lodz", "Łódź", "Lyon"),
        ("привет", "ПРИВЕТСТВУЮ", "пока"),
        ("كتب", "كَتَبَ", "قرأ"),
        ("layers bri", "Bring layers", "Bring lunch"),
        ("東京", "明日は東京に行きます", "京都の東"),
        ("京", "明日は東京", "大阪"),
        ("东京见", "我们东京见面吧", "东京很大，北京见"),
        ("iphone", "新しいiPhoneを買った", "新しい電話"),
        ("กาแฟ", "ไปดื่มกาแฟกัน", "ไปดื่มชา"),
        ("학교", "초등학교에 가요", "학생"),
        ("100%", "It is 100% done", "It is 1000 done"),
        ("%", "50% off", "Fifty off"),
        ("a_b", "see a_b.txt", "see axb.txt"),
        ("don’t", "Don't go", "Don Tomás"),
        ('"hi"', 'She said "hi"', "She said hi"),
        ("c:\\temp", "In C:\\temp now", "In C:/temp now"),
        ("a&b|!c:*", "a&b|!c:*", "a b c"),
        ("❤", "Love it ❤️", "Love it"),
    ],
)
async def test_query_matches_text(chat, alice, bob, query, matching_body, other_body):
    await chat.send(alice, matching_body)
    await chat.send(alice, other_body)

    assert await search_bodies(bob, query) == [matching_body]


async def test_query_without_terms_finds_nothing(chat, alice):
    await chat.send(alice, "\u0301")

    assert await search_bodies(alice, "\u0301") == []


async def test_search_can_be_limited_to_conversation(chat, alice, carol):
    await chat.send(alice, "Lunch here")
    await Chat(await open_direct_conversation(alice, carol)).send(alice, "Lunch there")

    assert await search_bodies(alice, "lunch") == ["Lunch there", "Lunch here"]
    assert await search_bodies(alice, "lunch", conversationId=chat.id) == ["Lunch here"]


async def test_outsider_finds_nothing(chat, alice, carol):
    await chat.send(alice, "Secret")

    assert await search_bodies(carol, "secret") == []


async def test_removed_member_finds_only_earlier_messages(group, alice, bob):
    await group.send(alice, "Plan A")
    await group.remove_member(alice, bob)
    await group.send(alice, "Plan B")

    assert await search_bodies(bob, "plan") == ["Plan A"]


async def test_collapsed_message_is_not_found(group, bob, carol):
    await group.send(carol, "Plan")
    await block_user(bob, carol)

    assert await search_bodies(bob, "plan") == []


@pytest.mark.parametrize("scope", ["me", "everyone"])
async def test_deleted_message_is_not_found(chat, alice, scope):
    await delete_message(alice, await chat.send(alice, "Secret"), scope)

    assert await search_bodies(alice, "secret") == []


async def test_edit_replaces_searchable_text(chat, alice):
    await edit_message(alice, await chat.send(alice, "Monday"), "Tuesday")

    assert await search_bodies(alice, "monday") == []
    assert await search_bodies(alice, "tuesday") == ["Tuesday"]


async def list_all_bodies(user, query):
    """Read every page, of two results each."""
    bodies, cursor = [], ""
    while cursor is not None:
        parameters = {"query": query, "limit": 2, "cursor": cursor}
        page = read_json(await user.get("/messages/search", params=parameters))
        bodies += list_bodies(page)
        cursor = page["nextCursor"]
    return bodies


class TestRecentMessages:
    """The newest conversation has its last 4 messages scanned, and the second its last 2."""

    @pytest.fixture(autouse=True)
    def shorten_scan(self, monkeypatch):
        monkeypatch.setattr(message_search, "RECENT_MESSAGE_COUNT", 4)
        message_search._select_recent_matches.cache_clear()
        yield
        message_search._select_recent_matches.cache_clear()

    @pytest.fixture
    def send_hourly(self, alice, time_machine):
        """Send "Plan 0", "Plan 1", ... to the given chats, and return the bodies newest first."""

        async def send(chats):
            bodies = [f"Plan {index}" for index in range(len(chats))]
            for chat, body in zip(chats, bodies, strict=True):
                advance_clock(time_machine, timedelta(hours=1))
                await chat.send(alice, body)
            return bodies[::-1]

        return send

    async def test_pages_continue_past_the_scanned_messages(self, chat, alice, send_hourly):
        expected_bodies = await send_hourly([chat] * 7)

        assert await list_all_bodies(alice, "plan") == expected_bodies

    async def test_scanned_match_does_not_precede_newer_unscanned_one(
        self, chat, alice, carol, send_hourly
    ):
        busy_chat = Chat(await open_direct_conversation(alice, carol))

        expected_bodies = await send_hourly([chat] * 3 + [busy_chat] * 4 + [chat])

        assert await list_all_bodies(alice, "plan") == expected_bodies

    async def test_frequent_term_needs_no_index(
        self, chat, alice, send_hourly, executed_statements
    ):
        await send_hourly([chat] * 7)
        executed_statements.clear()

        await search_bodies(alice, "plan", limit=2)

        assert sum("@@" in statement for statement in executed_statements) == 1

    async def test_former_member_finds_edited_message_among_recent_ones(
        self, group, alice, bob, send_hourly
    ):
        await send_hourly([group] * 3)
        message = await group.send(alice, "Plan 3")
        await group.remove_member(alice, bob)

        await edit_message(alice, message, "Cancelled")

        assert await search_bodies(bob, "plan", limit=1) == ["Plan 3"]
