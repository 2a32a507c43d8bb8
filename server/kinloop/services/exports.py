"""The archive behind "Export my data". It is written while the client downloads it."""

import mimetypes
import re
from collections.abc import AsyncIterator, Sequence
from functools import cache
from pathlib import Path
from typing import Any, TypeAlias
from uuid import UUID

import aiofiles
import aiofiles.os
from limits import parse
from pydantic.alias_generators import to_camel
from pydantic_core import to_json

from kinloop.adapters.rate_limiter import RateLimit
from kinloop.adapters.zip_stream import ZipEntry, stream_zip
from kinloop.repositories import exports
from kinloop.repositories.exports import ExportQuery
from kinloop.repositories.rows import Fields
from kinloop.schemas.pagination import MAX_PAGE_SIZE, PageQuery
from kinloop.services.account import AccountService
from kinloop.services.conversations import ConversationService
from kinloop.services.notifications import NotificationService
from kinloop.services.unit_of_work import Runtime, Service

EXPORT_LIMIT = RateLimit("data exports", parse("10/hour"))
FILE_CHUNK_BYTES = 256 * 1024
EXTENSION_PATTERN = re.compile(r"\.[A-Za-z0-9]{1,10}\Z")
LIST_QUERIES = {
    "friends.json": exports.select_friends,
    "posts.json": exports.select_posts,
    "comments.json": exports.select_comments,
    "stories.json": exports.select_stories,
}

Records: TypeAlias = list[dict[str, Any]]

convert_name = cache(to_camel)


class ExportService(Service):
    async def export_account(self, user_id: UUID) -> AsyncIterator[bytes]:
        await self.adapters.rate_limiter.enforce_limit(EXPORT_LIMIT, user_id)
        return stream_zip(AccountArchive(self.work.runtime, user_id).list_entries())


class AccountArchive:
    """Reads each batch in its own transaction, so that a slow download holds no connection."""

    def __init__(self, runtime: Runtime, user_id: UUID) -> None:
        self._runtime = runtime
        self._user_id = user_id

    async def list_entries(self) -> AsyncIterator[ZipEntry]:
        yield ZipEntry("profile.json", self._read_profile())
        for name, select_rows in LIST_QUERIES.items():
            batches = self._read_batches(select_rows(self._user_id))
            records = ([convert_row(row) for row in rows] async for rows in batches)
            yield ZipEntry(name, encode_json_array(records))
        yield ZipEntry("messages.json", encode_json_array(self._read_messages()))
        yield ZipEntry("chats.json", encode_json_array(self._read_chats()))

        media_query = exports.select_media(self._user_id)
        batches = self._read_batches(media_query)
        records = ([describe_media(row) for row in rows] async for rows in batches)
        yield ZipEntry("media.json", encode_json_array(records))
        async for rows in self._read_batches(media_query):
            for row in rows:
                path = self._runtime.adapters.media_storage.get_content_path(row["storage_key"])
                # The user can delete media during the download.
                if await aiofiles.os.path.exists(path):
                    yield ZipEntry(build_media_path(row), read_file(path))

    async def _read_profile(self) -> AsyncIterator[bytes]:
        async with self._runtime.open_unit_of_work() as work:
            account = await AccountService(work).get_account(self._user_id)
            privacy = await AccountService(work).get_privacy(self._user_id)
            preferences = await NotificationService(work).get_preferences(self._user_id)
        profile = {**account.model_dump(), "privacy": privacy, "notifications": preferences}
        yield to_json(profile, indent=2, by_alias=True)

    async def _read_messages(self) -> AsyncIterator[Records]:
        async with self._runtime.open_unit_of_work() as work:
            conversation_ids = await exports.list_conversation_ids(work.session, self._user_id)
        query = exports.select_messages(self._user_id)
        for conversation_id in conversation_ids:
            async for rows in self._read_batches(query, conversation_id=conversation_id):
                yield [convert_row(row) for row in rows]

    async def _read_chats(self) -> AsyncIterator[Records]:
        """Yield the name of each conversation as the user sees it in the app."""
        query = PageQuery(limit=MAX_PAGE_SIZE)
        while True:
            async with self._runtime.open_unit_of_work() as work:
                page = await ConversationService(work).list_conversations(self._user_id, query)
            yield [
                {
                    "id": chat.id,
                    "type": chat.type,
                    "name": chat.peer.display_name if chat.peer else chat.name,
                }
                for chat in page.items
            ]
            if page.next_cursor is None:
                return
            query.cursor = page.next_cursor

    async def _read_batches(
        self, query: ExportQuery, **parameters: UUID
    ) -> AsyncIterator[Sequence[Fields]]:
        previous_row = None
        while True:
            async with self._runtime.open_unit_of_work() as work:
                rows = await query.fetch_batch(work.session, previous_row, **parameters)
            yield rows
            if len(rows) < exports.BATCH_SIZE:
                return
            previous_row = rows[-1]


def convert_row(row: Fields) -> dict[str, Any]:
    return {convert_name(name): value for name, value in row.items() if value is not None}


def build_media_path(row: Fields) -> str:
    """Use only the extension of the uploaded name, so that it cannot leave the directory."""
    match = EXTENSION_PATTERN.search(row["file_name"] or "")
    extension = mimetypes.guess_extension(row["mime"], strict=False) or ""
    if match and extension in ("", ".bin"):
        extension = match.group()
    return f"media/{row['id']}{extension}"


def describe_media(row: Fields) -> dict[str, Any]:
    return {
        "id": row["id"],
        "createdAt": row["created_at"],
        "fileName": row["file_name"],
        "path": build_media_path(row),
    }


async def encode_json_array(batches: AsyncIterator[Records]) -> AsyncIterator[bytes]:
    """Encode the records as one array, with a line for each."""
    yield b"["
    separator = b"\n"
    async for records in batches:
        if records:
            yield separator + b",\n".join(to_json(record) for record in records)
            separator = b",\n"
    yield b"\n]\n"


async def read_file(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        while chunk := await file.read(FILE_CHUNK_BYTES):
            yield chunk
