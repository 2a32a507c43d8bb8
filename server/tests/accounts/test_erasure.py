from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import Text, cast, literal_column, select

from dev.api_client import create_friendship
from dev.chat_client import build_message, open_direct_conversation, send_message
from dev.uploads import upload_image, upload_media
from kinloop.models.base import Base
from kinloop.models.media import MediaObject
from kinloop.models.users import User
from tests.accounts import populated_account
from tests.accounts.populated_account import LATITUDE, MARKER
from tests.support.accounts import advance_clock, log_in, read_error, request_deletion
from tests.support.groups import create_group
from tests.support.jobs import run_named_job
from tests.support.smtp import request_code
from tests.support.users import suspend_user


async def find_tables_containing(database, value):
    """Return the names of the tables with `value` in any column of any row."""
    table_names = set()
    for table in Base.metadata.sorted_tables:
        row_text = cast(literal_column(table.name), Text)
        statement = select(row_text).select_from(table).where(row_text.icontains(value))
        if await database.scalar(statement):
            table_names.add(table.name)
    return table_names


def find_media_files(settings, storage_keys):
    return [path for path in settings.media_directory.rglob("*") if path.stem in storage_keys]


async def list_messages(viewer, conversation_id):
    return await viewer.list_items(f"/conversations/{conversation_id}/messages")


@pytest.fixture
def run_erasure(runtime, time_machine):
    async def run(delay=timedelta(days=30)):
        advance_clock(time_machine, delay)
        await run_named_job(runtime, "erase_due_accounts")

    return run


@pytest.fixture
def erase_user(run_erasure):
    async def erase(user):
        await request_deletion(user)
        await run_erasure()

    return erase


@pytest.fixture
async def populated_user(create_user, bob, database, settings, tmp_path):
    user = await create_user(MARKER)
    await populated_account.populate_profile(user)
    await populated_account.populate_relations(user, bob, create_user)
    await populated_account.populate_timeline(user, bob)
    await populated_account.populate_chats(user, bob, create_user)
    await populated_account.populate_stickers(user, database, settings, tmp_path)
    return user


@pytest.fixture
async def conversation_id(alice, bob):
    await create_friendship(alice, bob)
    return await open_direct_conversation(alice, bob)


async def test_populated_user_has_row_in_every_user_table(populated_user, database):
    """A new table that refers to users needs a row in populated_account.py."""
    user_table_names = {
        table.name
        for table in Base.metadata.sorted_tables
        if any(key.references(User.__table__) for key in table.foreign_keys)
    }

    assert user_table_names - await find_tables_containing(database, populated_user.id) == set()


async def test_erasure_leaves_no_personal_data_in_any_table(
    populated_user, client, mailbox, database, erase_user
):
    await request_code(client, mailbox, populated_user.email)
    password_hash = await database.scalar(select(User.password_hash).where(User.handle == MARKER))

    await erase_user(populated_user)

    for value in (MARKER, str(LATITUDE), password_hash):
        assert await find_tables_containing(database, value) == set(), value
    remaining_names = await find_tables_containing(database, populated_user.id)
    assert remaining_names == {"users", "conversations", "memberships", "messages", "reports"}


async def test_erasure_deletes_only_own_media_files(populated_user, database, settings, erase_user):
    is_own = MediaObject.owner_id == UUID(populated_user.id)
    own_keys = set(await database.scalars(select(MediaObject.storage_key).where(is_own)))
    other_keys = set(await database.scalars(select(MediaObject.storage_key).where(~is_own)))
    assert {path.stem for path in find_media_files(settings, own_keys)} == own_keys

    await erase_user(populated_user)

    assert find_media_files(settings, own_keys) == []
    assert {path.stem for path in find_media_files(settings, other_keys)} == other_keys


async def test_erasure_keeps_copy_that_another_user_forwarded(
    alice, bob, carol, conversation_id, connect_socket, erase_user
):
    media = await upload_media(alice, "file", b"shared")
    source = await send_message(alice, conversation_id, kind="file", mediaId=media["id"])
    request = build_message(
        await open_direct_conversation(bob, carol), sourceMessageId=source["id"]
    )
    socket = await connect_socket(bob)
    copy = (await socket.call("message:forward", request))["message"]
    await socket.close()

    await erase_user(alice)

    assert (await carol.get(f"/media/{copy['mediaId']}/content")).content == b"shared"


async def test_message_text_remains_under_deleted_user(alice, bob, conversation_id, erase_user):
    await send_message(alice, conversation_id, "See you")

    await erase_user(alice)

    [conversation] = await bob.list_items("/conversations")
    assert conversation["peer"]["displayName"] == "Deleted user"
    assert conversation["lastMessage"]["body"] == "See you"


async def test_attachment_is_reduced_to_its_caption(alice, bob, conversation_id, erase_user):
    for caption in ("Caption", None):
        media_id = await upload_image(alice)
        await send_message(alice, conversation_id, caption, kind="image", mediaId=media_id)

    await erase_user(alice)

    messages = await list_messages(bob, conversation_id)
    assert [(item["body"], item["media"], item["deletedForAll"]) for item in messages] == [
        (None, None, True),
        ("Caption", None, False),
    ]


async def test_erasure_advances_cache_version(alice, bob, conversation_id, erase_user):
    await send_message(alice, conversation_id, "Hello")
    [before] = await bob.list_items("/conversations/sync-state")

    await erase_user(alice)

    [after] = await bob.list_items("/conversations/sync-state")
    assert after["cacheVersion"] > before["cacheVersion"]


async def test_erased_user_leaves_groups(alice, bob, erase_user):
    group = await create_group(alice, [bob])

    await erase_user(alice)

    members = await bob.list_items(f"{group.url}/members")
    assert [member["role"] for member in members] == ["owner"]


async def test_erased_account_cannot_be_restored(alice, erase_user):
    await erase_user(alice)

    assert read_error(await log_in(alice)) == (400, "wrong_credentials")


async def test_erasure_frees_handle_and_email(alice, create_user, erase_user):
    await erase_user(alice)

    assert (await create_user("alice")).id != alice.id


async def test_erasure_is_confirmed_by_one_email(alice, mailbox, erase_user, run_erasure):
    await erase_user(alice)

    await run_erasure()

    assert [(message["To"], message["Subject"]) for message in mailbox.messages[1:]] == [
        (alice.email, "Your Kinloop account has been deleted")
    ]


async def test_account_is_kept_until_day_thirty(alice, run_erasure):
    await request_deletion(alice)

    await run_erasure(timedelta(days=29, hours=23))

    assert (await log_in(alice)).status_code == 200


async def test_restored_account_is_not_erased(alice, run_erasure):
    await request_deletion(alice)
    await log_in(alice)

    await run_erasure()

    assert (await log_in(alice)).status_code == 200


async def test_suspension_does_not_cancel_erasure(alice, database, run_erasure):
    await request_deletion(alice)
    await suspend_user(database, alice)

    await run_erasure()

    assert await find_tables_containing(database, alice.email) == set()
