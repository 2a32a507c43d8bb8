import asyncio
import errno
import os
import tracemalloc
from urllib.parse import quote

import pytest

from dev.uploads import create_upload, put_content, upload_image, upload_media
from kinloop import limits
from tests.support.media_files import download_content, list_stored_files

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=frame"}
PART_START = b'--frame\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
PART_END = b"\r\n--frame--\r\n"


@pytest.fixture
async def server(start_server, tmp_path):
    return await start_server(media_directory=tmp_path)


async def get_state(user, target):
    return (await user.get(f"/media/{target['id']}")).json()["state"]


async def test_file_of_unknown_type_is_stored_unchanged(alice):
    content = os.urandom(300_000)

    media = await upload_media(alice, "file", content, mime="", fileName="отчёт 報告.xyz")

    assert await download_content(alice, media) == content
    assert (media["fileName"], media["mime"]) == ("отчёт 報告.xyz", "application/octet-stream")


async def test_file_is_served_as_an_attachment(alice):
    media = await upload_media(alice, "file", b"text", fileName="отчёт 報告.xyz")

    response = await alice.get(f"/media/{media['id']}/content")

    expected_disposition = f"attachment; filename*=utf-8''{quote('отчёт 報告.xyz')}"
    assert response.headers["content-disposition"] == expected_disposition
    assert response.headers["x-content-type-options"] == "nosniff"


async def test_file_name_loses_separators_and_control_characters(alice):
    media = await upload_media(alice, "file", b"text", fileName="../a\\b\r\nc.txt")

    assert media["fileName"] == ".._a_b__c.txt"


async def test_download_serves_a_range(alice):
    media = await upload_media(alice, "file", b"0123456789")

    response = await alice.get(f"/media/{media['id']}/content", headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"01")
    assert response.headers["content-range"] == "bytes 0-1/10"


async def test_declared_size_over_100_mb_is_refused(alice):
    request = {"kind": "file", "mime": "text/plain", "bytes": limits.MAX_UPLOAD_BYTES + 1}

    response = await alice.post("/media", json=request)

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


@pytest.mark.parametrize(
    ("kind", "content", "expected_code"),
    [
        ("file", b"12345", "file_too_large"),
        ("file", b"123", "upload_incomplete"),
        ("image", b"1234", "invalid_media"),
    ],
)
async def test_refused_upload_fails_and_leaves_no_file(
    alice, tmp_path, kind, content, expected_code
):
    target = await create_upload(alice, kind, 4)

    response = await put_content(alice, target, content)

    assert response.json()["code"] == expected_code
    assert await get_state(alice, target) == "failed"
    assert list_stored_files(tmp_path) == []


@pytest.mark.parametrize(
    "options",
    [
        {"content": b"1234"},
        {"files": {"other": b"1234"}},
        {"content": b"--frame\r\nnot a header\r\n\r\n", "headers": MULTIPART_HEADERS},
    ],
)
async def test_body_without_a_file_part_is_refused(alice, options):
    target = await create_upload(alice, "file", 4)

    response = await alice.put(target["uploadUrl"], **options)

    assert (response.status_code, response.json()["field"]) == (422, "file")


async def test_failed_upload_can_be_repeated(alice):
    target = await create_upload(alice, "file", 4)
    await put_content(alice, target, b"12")

    response = await put_content(alice, target, b"1234")

    assert response.json()["state"] == "ready"


async def test_repeated_upload_keeps_the_stored_content(alice):
    target = await create_upload(alice, "file", 4)
    await put_content(alice, target, b"1234")

    response = await put_content(alice, target, b"abcd")

    assert response.status_code == 200
    assert await download_content(alice, target) == b"1234"


async def test_upload_without_content_cannot_be_downloaded(alice):
    target = await create_upload(alice, "file", 4)

    response = await alice.get(f"/media/{target['id']}/content")

    assert response.status_code == 404


async def send_headers_only(server, target, token, content_length):
    """Start a PUT, send none of its body, and return the status code."""
    reader, writer = await asyncio.open_connection("127.0.0.1", server.client.base_url.port)
    writer.write(
        f"PUT /media/{target['id']}/content HTTP/1.1\r\nHost: 127.0.0.1\r\n"
        f"Authorization: Bearer {token}\r\nContent-Length: {content_length}\r\n"
        f"Content-Type: {MULTIPART_HEADERS['Content-Type']}\r\n\r\n".encode()
    )
    status_line = await reader.readline()
    writer.close()
    return int(status_line.split()[1])


async def test_other_users_upload_is_refused_before_the_body_is_read(server, alice, bob):
    target = await create_upload(alice, "file", 1000)

    assert await send_headers_only(server, target, bob.token, 1200) == 404


async def test_oversized_body_is_refused_before_it_is_read(server, alice):
    target = await create_upload(alice, "file", 1000)

    assert await send_headers_only(server, target, alice.token, 1_000_000) == 413


async def test_streaming_upload_holds_no_database_connection(alice, runtime, tmp_path):
    target = await create_upload(alice, "file", 4)
    connection_counts = []

    async def stream_body():
        yield PART_START + b"12"
        while not list_stored_files(tmp_path):  # noqa: ASYNC110
            await asyncio.sleep(0.01)
        connection_counts.append(runtime.engine.pool.checkedout())
        yield b"34" + PART_END

    await alice.put(target["uploadUrl"], content=stream_body(), headers=MULTIPART_HEADERS)

    assert connection_counts == [0]


async def test_100_mb_upload_allocates_under_20_mb(alice):
    target = await create_upload(alice, "file", limits.MAX_UPLOAD_BYTES)
    megabyte = bytes(1024 * 1024)

    async def stream_body():
        for chunk in [PART_START, *[megabyte] * 100, PART_END]:
            yield chunk

    tracemalloc.start()
    response = await alice.put(
        target["uploadUrl"], content=stream_body(), headers=MULTIPART_HEADERS
    )
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.json()["bytes"] == limits.MAX_UPLOAD_BYTES
    assert peak_bytes < 20 * len(megabyte)


@pytest.mark.parametrize("error_number", [errno.ENOSPC, errno.EROFS])
async def test_storage_failure_is_a_503_that_can_be_retried(
    alice, tmp_path, monkeypatch, error_number
):
    def fail_to_sync(_descriptor):
        raise OSError(error_number, os.strerror(error_number))

    target = await create_upload(alice, "file", 4)

    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", fail_to_sync)
        response = await put_content(alice, target, b"1234")

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert list_stored_files(tmp_path) == []
    assert (await put_content(alice, target, b"1234")).json()["state"] == "ready"


async def test_unusable_media_directory_is_a_503(alice, tmp_path):
    (tmp_path / "staging").write_text("a file in place of the directory")

    with pytest.raises(RuntimeError, match=r"503.*storage_unavailable"):
        await upload_image(alice)
