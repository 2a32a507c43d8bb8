import pytest

from dev.api_client import create_friendship
from dev.chat_client import add_reaction
from dev.uploads import upload_image, upload_media
from tests.support.chats import delete_message, list_bodies


@pytest.fixture
async def messages(chat, alice):
    return await chat.send_many(alice, 7)


@pytest.mark.usefixtures("messages")
async def test_cursor_pages_from_newest_to_oldest(chat, bob):
    first = await chat.get_history(bob, limit=4)
    second = await chat.get_history(bob, limit=4, cursor=first["nextCursor"])

    assert list_bodies(first) + list_bodies(second) == list("6543210")
    assert (first["hasNewer"], second["hasNewer"], second["nextCursor"]) == (False, True, None)


async def test_page_before_sequence(chat, bob, messages):
    page = await chat.get_history(bob, limit=2, beforeSequence=messages[4]["sequenceNumber"])

    assert list_bodies(page) == ["3", "2"]


async def test_page_after_sequence_starts_next_to_it(chat, bob, messages):
    page = await chat.get_history(bob, limit=2, afterSequence=messages[1]["sequenceNumber"])

    assert (list_bodies(page), page["hasNewer"]) == (["3", "2"], True)


async def test_page_around_message_continues_both_ways(chat, bob, messages):
    page = await chat.get_history(bob, limit=3, aroundMessageId=messages[3]["id"])
    older = await chat.get_history(bob, cursor=page["nextCursor"])

    assert (list_bodies(page), page["hasNewer"]) == (["4", "3", "2"], True)
    assert list_bodies(older) == ["1", "0"]


async def test_page_around_newest_message_is_full(chat, bob, messages):
    page = await chat.get_history(bob, limit=4, aroundMessageId=messages[6]["id"])

    assert (list_bodies(page), page["hasNewer"]) == (list("6543"), False)


async def test_two_positions_are_refused(chat, bob):
    response = await bob.get(f"{chat.url}/messages?beforeSequence=5&afterSequence=1")

    assert response.status_code == 422


async def test_new_member_reads_from_joining(group, alice, create_user):
    earlier = await group.send(alice, "Earlier")
    newcomer = await create_user()
    await create_friendship(alice, newcomer)

    await group.add_members(alice, newcomer)
    await group.send(alice, "Later")

    assert list_bodies(await group.get_history(newcomer)) == ["Later", None]
    assert list_bodies(await group.get_changes(newcomer)) == [None, "Later"]
    assert (await newcomer.get(f"/messages/{earlier['id']}")).status_code == 404


async def test_history_statement_count_is_constant(chat, alice, bob, executed_statements):
    await chat.send(alice)
    executed_statements.clear()
    await chat.get_history(bob)
    expected_count = len(executed_statements)
    for _ in range(3):
        message = await chat.send(alice, kind="image", mediaId=await upload_image(alice))
        await add_reaction(bob, message, "👍")

    executed_statements.clear()
    await chat.get_history(bob)

    assert len(executed_statements) == expected_count


async def test_shared_media_lists_category_without_deleted_messages(chat, alice, bob):
    document = await upload_media(alice, "file", b"notes", fileName="notes.txt")
    await chat.send(alice, "Document", kind="file", mediaId=document["id"])
    photo, deleted, hidden = [
        await chat.send(alice, kind="image", mediaId=await upload_image(alice)) for _ in range(3)
    ]
    await delete_message(alice, deleted)
    await delete_message(bob, hidden, "me")

    photos = await bob.list_items(f"{chat.url}/media")
    files = await bob.list_items(f"{chat.url}/media", category="files")

    assert photos == [photo]
    assert [message["body"] for message in files] == ["Document"]
