"""Uploads through the public API, for the demo data loader, tests and benchmarks."""

import mimetypes
from io import BytesIO
from typing import Any

import httpx
from PIL import Image

from dev.api_client import ApiUser, read_json
from dev.config import REPOSITORY_DIRECTORY

DEMO_MEDIA_DIRECTORY = REPOSITORY_DIRECTORY / "dev" / "media"
KINDS_BY_MIME_TYPE = {"image": "image", "video": "video", "audio": "voice"}


async def create_upload(
    user: ApiUser, kind: str, byte_count: int, **fields: str | None
) -> dict[str, Any]:
    """Return the `id` and `uploadUrl` of an upload without content."""
    request = {"kind": kind, "mime": "application/octet-stream", "bytes": byte_count, **fields}
    target: dict[str, Any] = read_json(await user.post("/media", json=request))
    return target


async def put_content(user: ApiUser, target: dict[str, Any], content: bytes) -> httpx.Response:
    return await user.put(target["uploadUrl"], files={"file": ("upload", content)})


async def upload_media(
    user: ApiUser, kind: str, content: bytes, **fields: str | None
) -> dict[str, Any]:
    """Return the ready Media. `fields` can set `mime` and `fileName`."""
    target = await create_upload(user, kind, len(content), **fields)
    media: dict[str, Any] = read_json(await put_content(user, target, content))
    return media


async def upload_image(user: ApiUser) -> str:
    """Upload a small generated photo and return its id."""
    buffer = BytesIO()
    Image.new("RGB", (64, 48), "teal").save(buffer, "JPEG")
    return str((await upload_media(user, "image", buffer.getvalue()))["id"])


def get_demo_file_kind(file_name: str) -> str:
    mime = mimetypes.guess_type(file_name)[0] or ""
    return KINDS_BY_MIME_TYPE.get(mime.partition("/")[0], "file")


async def upload_demo_file(user: ApiUser, file_name: str) -> str:
    """Upload a file of dev/media as the kind that its extension implies, and return its id."""
    mime = mimetypes.guess_type(file_name)[0] or ""
    kind = get_demo_file_kind(file_name)
    content = (DEMO_MEDIA_DIRECTORY / file_name).read_bytes()
    return str((await upload_media(user, kind, content, mime=mime, fileName=file_name))["id"])
