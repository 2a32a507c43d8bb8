"""Reads one file from a multipart request, a chunk at a time."""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Request
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header
from starlette.requests import ClientDisconnect

from kinloop.exceptions import ApiError, InvalidInputError, PayloadTooLargeError

FILE_PART_NAME = b"file"
MAX_FRAMING_BYTES = 16 * 1024
CHUNK_TIMEOUT_SECONDS = 60


class IncompleteUploadError(ApiError):
    def __init__(self) -> None:
        super().__init__("upload_incomplete", "The upload ended before the declared size")


class OversizedUploadError(PayloadTooLargeError):
    def __init__(self, max_bytes: int) -> None:
        super().__init__(
            "file_too_large", f"The file must have at most {max_bytes} bytes", field="bytes"
        )


class FilePartParser:
    def __init__(self, boundary: bytes) -> None:
        self.has_file_part = False
        self.is_complete = False
        self._is_in_file_part = False
        self._header_name = b""
        self._header_value = b""
        self._chunks: list[bytes] = []
        self._parser = MultipartParser(
            boundary,
            {
                "on_header_field": self._handle_header_name,
                "on_header_value": self._handle_header_value,
                "on_header_end": self._handle_header_end,
                "on_part_data": self._handle_part_data,
                "on_part_end": self._handle_part_end,
                "on_end": self._handle_end,
            },
        )

    def parse_chunk(self, chunk: bytes) -> bytes:
        """Return the bytes of the file part that `chunk` contains."""
        self._parser.write(chunk)
        file_chunks, self._chunks = self._chunks, []
        return b"".join(file_chunks)

    def _handle_header_name(self, data: bytes, start: int, end: int) -> None:
        self._header_name += data[start:end]

    def _handle_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _handle_header_end(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            _, options = parse_options_header(self._header_value)
            self._is_in_file_part = options.get(b"name") == FILE_PART_NAME
            self.has_file_part |= self._is_in_file_part
        self._header_name = self._header_value = b""

    def _handle_part_data(self, data: bytes, start: int, end: int) -> None:
        if self._is_in_file_part:
            self._chunks.append(data[start:end])

    def _handle_part_end(self) -> None:
        self._is_in_file_part = False

    def _handle_end(self) -> None:
        self.is_complete = True


async def read_file_part(request: Request, byte_count: int) -> AsyncIterator[bytes]:
    """Yield the part named `file`, and raise unless it has exactly `byte_count` bytes."""
    content_type, options = parse_options_header(request.headers.get("content-type"))
    if content_type != b"multipart/form-data" or not options.get(b"boundary"):
        raise InvalidInputError("file", "must be a part of a multipart/form-data body")
    file_byte_count = 0
    try:
        parser = FilePartParser(options[b"boundary"])
        async for chunk in read_body(request, byte_count):
            file_chunk = parser.parse_chunk(chunk)
            file_byte_count += len(file_chunk)
            if file_byte_count > byte_count:
                raise OversizedUploadError(byte_count)
            yield file_chunk
    except FormParserError as error:
        raise InvalidInputError("file", "the multipart body is malformed") from error
    if parser.is_complete and not parser.has_file_part:
        raise InvalidInputError("file", "the multipart body has no part with this name")
    if not parser.is_complete or file_byte_count < byte_count:
        raise IncompleteUploadError


async def read_body(request: Request, file_byte_count: int) -> AsyncIterator[bytes]:
    remaining_byte_count = file_byte_count + MAX_FRAMING_BYTES
    if int(request.headers.get("content-length", 0)) > remaining_byte_count:
        raise OversizedUploadError(file_byte_count)
    chunks = request.stream()
    try:
        while chunk := await asyncio.wait_for(anext(chunks), CHUNK_TIMEOUT_SECONDS):
            remaining_byte_count -= len(chunk)
            if remaining_byte_count < 0:
                raise OversizedUploadError(file_byte_count)
            yield chunk
    except (ClientDisconnect, TimeoutError) as error:
        raise IncompleteUploadError from error
