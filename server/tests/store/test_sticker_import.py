import asyncio
import sys

import pytest
from PIL import Image

from dev.catalogue import CATALOGUE_DIRECTORY
from dev.config import SERVER_DIRECTORY
from kinloop.services.catalogue import CatalogueError, read_catalogue
from tests.support.stickers import get_pack, import_packs, write_pack, write_premium_pack


async def run_import_command(settings, directory):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "kinloop.import_stickers", str(directory)),
        cwd=SERVER_DIRECTORY,
        env={
            "DATABASE_URL": str(settings.database_url),
            "MEDIA_DIRECTORY": str(settings.media_directory),
        },
        stderr=asyncio.subprocess.PIPE,
    )
    _, error_output = await process.communicate()
    return process.returncode, error_output.decode()


async def test_command_imports_starter_catalogue(alice, settings):
    exit_code, _ = await run_import_command(settings, CATALOGUE_DIRECTORY)

    packs = await alice.list_items("/sticker-packs")
    assert exit_code == 0
    assert [len(pack["stickers"]) for pack in packs] == [16] * 6


async def test_command_reports_fault_without_traceback(settings, tmp_path):
    manifest_path = write_pack(tmp_path, "gold", title=" ") / "pack.json"

    result = await run_import_command(settings, tmp_path)

    reason = "title: must have 1 to 50 characters, got 0"
    assert result == (1, f"No pack was imported. {manifest_path}: {reason}\n")


async def test_second_import_changes_nothing(alice, settings, tmp_path):
    write_pack(tmp_path, "gold")
    await import_packs(settings, tmp_path)
    expected_packs = await alice.list_items("/sticker-packs")

    await import_packs(settings, tmp_path)

    assert await alice.list_items("/sticker-packs") == expected_packs


async def test_import_replaces_stickers_of_existing_pack(alice, settings, tmp_path):
    write_pack(tmp_path, "gold")
    await import_packs(settings, tmp_path)
    write_pack(tmp_path, "gold", colors=["green", "red"])

    await import_packs(settings, tmp_path)

    assert [sticker["label"] for sticker in (await get_pack(alice))["stickers"]] == ["green", "red"]


async def test_replaced_image_stays_at_its_url(alice, settings, tmp_path):
    image_path = write_pack(tmp_path, "gold") / "red.png"
    await import_packs(settings, tmp_path)
    old_url, old_content = (await get_pack(alice))["coverUrl"], image_path.read_bytes()
    Image.new("RGBA", (32, 32), "pink").save(image_path)

    await import_packs(settings, tmp_path)

    assert (await get_pack(alice))["coverUrl"] != old_url
    assert (await alice.get(old_url)).content == old_content


async def test_shared_product_id_imports_no_pack(alice, settings, tmp_path):
    write_premium_pack(tmp_path, "first")
    write_premium_pack(tmp_path, "second")

    with pytest.raises(CatalogueError, match=r"second/pack\.json: productId: .* pack first"):
        await import_packs(settings, tmp_path)

    assert await alice.list_items("/sticker-packs") == []


async def test_product_id_cannot_change(server, settings, tmp_path):
    write_premium_pack(tmp_path)
    await import_packs(settings, tmp_path)
    write_premium_pack(tmp_path, productId="renamed")

    with pytest.raises(CatalogueError, match="productId: must stay"):
        await import_packs(settings, tmp_path)


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"premium": True}, "productId: must be set for a premium pack"),
        ({"prize": "$1"}, "prize: Extra inputs"),
        ({"stickers": []}, "stickers: List should have at least 1 item"),
        ({"stickers": [{"file": "red.png"}]}, "stickers.0.label: Field required"),
        ({"stickers": [{"file": "no.png", "label": "x"}]}, "stickers.0.file: no.png is not a file"),
        ({"stickers": [{"file": "../gold/red.png", "label": "x"}]}, "stickers.0.file: .* beside"),
        ({"stickers": [{"file": "pack.json", "label": "x"}]}, "stickers.0.file: .* PNG or WebP"),
        ({"colors": ["red", "red"]}, "stickers.1.file: red.png is listed twice"),
    ],
)
def test_error_names_file_and_field(tmp_path, fields, expected_reason):
    write_pack(tmp_path, "gold", **fields)

    with pytest.raises(CatalogueError, match=rf"gold/pack\.json: {expected_reason}"):
        read_catalogue(tmp_path)


def test_malformed_json_names_line(tmp_path):
    (write_pack(tmp_path, "gold") / "pack.json").write_text('{\n"title": }')

    with pytest.raises(CatalogueError, match=r"pack\.json: Invalid JSON: .* line 2"):
        read_catalogue(tmp_path)


def test_directory_without_packs_is_refused(tmp_path):
    with pytest.raises(CatalogueError, match="must have a subdirectory"):
        read_catalogue(tmp_path)


def test_pack_with_misnamed_manifest_is_refused(tmp_path):
    write_pack(tmp_path, "plain")
    directory = write_pack(tmp_path, "gold")
    (directory / "pack.json").rename(directory / "pack.json.txt")

    with pytest.raises(CatalogueError, match=r"gold: must contain pack\.json"):
        read_catalogue(tmp_path)


@pytest.mark.parametrize("name", [".git", "__MACOSX"])
def test_directory_of_another_tool_is_ignored(tmp_path, name):
    write_pack(tmp_path, "gold")
    (tmp_path / name).mkdir()
    (tmp_path / "README.md").touch()

    assert [source.slug for source in read_catalogue(tmp_path)] == ["gold"]
