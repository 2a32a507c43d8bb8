from collections.abc import AsyncGenerator, AsyncIterator
from dataclasses import dataclass
from zipfile import ZIP_DEFLATED, ZipFile

from anyio import to_thread

# Media is compressed already, so a higher level only costs time.
COMPRESSION_LEVEL = 1


@dataclass(frozen=True)
class ZipEntry:
    name: str
    chunks: AsyncIterator[bytes]


class _OutputBuffer:
    """A destination that cannot seek, so ZipFile never returns to bytes that it has written."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: bytes) -> int:
        self._chunks.append(data)
        return len(data)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def take_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


async def stream_zip(entries: AsyncIterator[ZipEntry]) -> AsyncGenerator[bytes]:
    """Yield an archive of `entries`. It holds one chunk at a time, and compresses in a thread."""
    output = _OutputBuffer()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=COMPRESSION_LEVEL) as archive:
        async for entry in entries:
            with archive.open(entry.name, "w") as member:
                async for chunk in entry.chunks:
                    # Unlike asyncio's, this call finishes before a cancellation closes `member`.
                    await to_thread.run_sync(member.write, chunk)
                    yield output.take_bytes()
    yield output.take_bytes()
