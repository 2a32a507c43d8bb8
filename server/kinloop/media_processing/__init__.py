"""Measures an upload, removes its metadata and creates its previews. Declared types are ignored."""

import asyncio
import errno
import struct
from concurrent.futures import ThreadPoolExecutor

import av

from kinloop.adapters.media_storage import StagingArea
from kinloop.media_processing.images import is_large_image, process_image
from kinloop.media_processing.results import InvalidMediaError, MediaProperties
from kinloop.media_processing.video import process_video
from kinloop.media_processing.voice import process_voice_note
from kinloop.models.media import MediaKind

PROCESSORS = {
    MediaKind.IMAGE: process_image,
    MediaKind.VIDEO: process_video,
    MediaKind.VOICE: process_voice_note,
}
# What Pillow, libheif and FFmpeg raise for malformed input.
DECODING_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    IndexError,
    RuntimeError,
    struct.error,
    av.FFmpegError,
)
STORAGE_ERROR_NUMBERS = {errno.ENOSPC, errno.EDQUOT, errno.EROFS, errno.EACCES, errno.EFBIG}

# A small pool of its own bounds decoding memory and leaves the default pool to other requests.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media")
# A large image can take over a gigabyte. Only one is decoded at a time, and no other upload waits.
_large_image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="large-image")


async def process_media(
    kind: MediaKind, declared_mime: str, staging: StagingArea
) -> MediaProperties:
    """Turn the source file of `staging` into its content file and, if visual, its thumbnail."""
    if kind == MediaKind.FILE:
        source_path = await asyncio.to_thread(staging.source_path.replace, staging.content_path)
        byte_count = (await asyncio.to_thread(source_path.stat)).st_size
        return MediaProperties(mime=declared_mime, bytes=byte_count)
    try:
        executor = await _select_executor(kind, staging)
        return await asyncio.wrap_future(executor.submit(PROCESSORS[kind], staging))
    except DECODING_ERRORS as error:
        if isinstance(error, OSError) and error.errno in STORAGE_ERROR_NUMBERS:
            raise
        raise InvalidMediaError(
            "invalid_media", f"The {kind} upload is corrupt, truncated or in an unsupported format"
        ) from error


async def _select_executor(kind: MediaKind, staging: StagingArea) -> ThreadPoolExecutor:
    if kind != MediaKind.IMAGE:
        return _executor
    is_large = await asyncio.wrap_future(_executor.submit(is_large_image, staging.source_path))
    return _large_image_executor if is_large else _executor
