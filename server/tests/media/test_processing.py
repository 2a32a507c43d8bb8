import asyncio
import threading
from io import BytesIO

import av
import pytest
from PIL import ExifTags, Image

from dev.uploads import DEMO_MEDIA_DIRECTORY, create_upload, put_content, upload_media
from kinloop.media_processing import PROCESSORS
from kinloop.media_processing.images import process_image
from kinloop.models.media import MediaKind
from tests.support.media_files import (
    ISO_6709_LOCATION,
    create_gps_exif,
    create_recording,
    create_video,
    download_container,
    download_content,
    download_image,
    encode_image,
)


async def attempt_upload(user, kind, content):
    return await put_content(user, await create_upload(user, kind, len(content)), content)


def read_demo_file(file_name):
    return (DEMO_MEDIA_DIRECTORY / file_name).read_bytes()


def truncate(content):
    return content[: len(content) * 2 // 3]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_photo_loses_its_coordinates(alice, image_format):
    xmp = f"<x:xmpmeta>{ISO_6709_LOCATION}</x:xmpmeta>".encode()
    content = encode_image(
        Image.new("RGB", (64, 48)), image_format, exif=create_gps_exif().tobytes(), xmp=xmp
    )
    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    media = await upload_media(alice, "image", content)

    for variant in ["content", "thumbnail"]:
        stored = (await alice.get(f"/media/{media['id']}/{variant}")).content
        assert not Image.open(BytesIO(stored)).getexif()
        assert ISO_6709_LOCATION.encode() not in stored


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_rotated_photo_is_stored_upright_within_2048_pixels(alice, image_format):
    photo = Image.new("RGB", (4032, 3024), "blue")
    photo.paste("red", (0, 0, 2016, 3024))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    media = await upload_media(alice, "image", encode_image(photo, image_format, exif=exif))

    stored = await download_image(alice, media)
    assert stored.size == (media["width"], media["height"]) == (1536, 2048)
    assert stored.getpixel((1500, 10)) == pytest.approx((255, 0, 0), abs=5)


async def test_heic_photo_is_stored_as_jpeg(alice):
    content = encode_image(Image.new("RGB", (64, 48)), "HEIF")

    media = await upload_media(alice, "image", content, mime="image/heic", fileName="IMG_1.HEIC")

    assert media["mime"] == "image/jpeg"
    assert (await download_image(alice, media)).format == "JPEG"


async def test_gif_keeps_its_frames_and_their_durations(alice):
    first, *others = [Image.new("RGB", (32, 32), color) for color in ["red", "green", "blue"]]
    content = encode_image(
        first, "GIF", save_all=True, append_images=others, duration=[100, 200, 300], loop=0
    )

    stored = await download_image(alice, await upload_media(alice, "image", content))

    stored.seek(2)
    assert (stored.n_frames, stored.info["duration"], stored.info["loop"]) == (3, 300, 0)


@pytest.mark.parametrize("mode", ["RGBA", "P"])
async def test_small_png_keeps_its_size_and_transparency(alice, mode):
    content = encode_image(Image.new("RGBA", (20, 10), (255, 0, 0, 0)).convert(mode), "PNG")

    stored = await download_image(alice, await upload_media(alice, "image", content))

    assert stored.size == (20, 10)
    assert stored.getpixel((5, 5))[3] == 0


async def test_16_bit_png_keeps_its_brightness(alice):
    content = encode_image(Image.new("I;16", (8, 8), 32768), "PNG")

    stored = await download_image(alice, await upload_media(alice, "image", content))

    assert stored.getpixel((0, 0)) == (128, 128, 128)


async def test_photo_gets_a_thumbnail(alice):
    media = await upload_media(alice, "image", read_demo_file("mountain-trail.jpg"))

    response = await alice.get(f"/media/{media['id']}/thumbnail")

    assert max(Image.open(BytesIO(response.content)).size) == 480


async def test_photo_gets_a_small_placeholder(alice):
    media = await upload_media(alice, "image", read_demo_file("mountain-trail.jpg"))

    assert media["placeholder"].startswith("data:image/webp;base64,")
    assert len(media["placeholder"]) < 400


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(10_001, 10_000), (15_000, 15_000)])
async def test_image_over_100_megapixels_is_refused(alice, size):
    response = await attempt_upload(alice, "image", encode_image(Image.new("1", size), "PNG"))

    assert (response.status_code, response.json()["code"]) == (422, "image_too_large")


async def test_large_images_are_decoded_one_at_a_time(alice, monkeypatch):
    thread_ids = set()

    def record_thread(staging):
        thread_ids.add(threading.get_ident())
        return process_image(staging)

    monkeypatch.setitem(PROCESSORS, MediaKind.IMAGE, record_thread)
    content = encode_image(Image.new("1", (5000, 4000)), "PNG")

    await asyncio.gather(*(upload_media(alice, "image", content) for _ in range(3)))

    assert len(thread_ids) == 1


async def test_image_with_one_row_keeps_that_row(alice):
    media = await upload_media(alice, "image", encode_image(Image.new("RGB", (9000, 1)), "PNG"))

    assert (media["width"], media["height"]) == (2048, 1)


@pytest.mark.parametrize("container", ["mp4", "mov"])
async def test_video_loses_its_coordinates(alice, container):
    content = create_video(container=container, metadata={"location": ISO_6709_LOCATION})
    assert "location" in av.open(BytesIO(content)).metadata

    stored = await download_content(alice, await upload_media(alice, "video", content))

    assert "location" not in av.open(BytesIO(stored)).metadata
    assert not any(marker in stored for marker in [b"loci", b"\xa9xyz", b"48.8584"])


async def test_video_is_measured_by_the_server(alice):
    media = await upload_media(alice, "video", create_video(seconds=3), mime="video/quicktime")

    assert (media["mime"], media["durationSec"]) == ("video/mp4", 3)
    assert (media["width"], media["height"]) == (96, 64)


async def test_video_is_not_encoded_again(alice):
    content = create_video()

    stored = await download_container(alice, await upload_media(alice, "video", content))

    expected_packets = [bytes(packet) for packet in av.open(BytesIO(content)).demux()]
    assert [bytes(packet) for packet in stored.demux()] == expected_packets


async def test_portrait_video_keeps_its_rotation(alice):
    media = await upload_media(alice, "video", create_video(rotation=-90))

    stored = await download_container(alice, media)

    assert next(stored.decode(video=0)).rotation == -90
    assert (media["width"], media["height"]) == (64, 96)


async def test_hevc_video_has_the_tag_that_ios_plays(alice):
    media = await upload_media(alice, "video", create_video(codec="libx265"))

    stored = await download_container(alice, media)

    assert stored.streams.video[0].codec_context.codec_tag == "hvc1"


@pytest.mark.parametrize("codec", ["libvpx", "libvpx-vp9"])
async def test_webm_video_is_accepted(alice, codec):
    media = await upload_media(alice, "video", create_video(codec=codec, container="webm"))

    assert media["durationSec"] == 2


@pytest.mark.parametrize(("seconds", "status_code"), [(180, 200), (181, 422)])
async def test_video_limit_is_three_minutes(alice, seconds, status_code):
    response = await attempt_upload(alice, "video", create_video(seconds=seconds, rate=1))

    assert response.status_code == status_code


async def test_waveform_follows_the_loudness(alice):
    media = await upload_media(alice, "voice", create_recording([0, 1, 0.5]))

    waveform = media["waveform"]
    assert [waveform[8], waveform[24], waveform[40]] == pytest.approx([0, 100, 50], abs=6)


async def test_live_webm_recording_is_stored_as_aac(alice):
    content = create_recording([1, 1], codec="libopus", container="webm", options={"live": "1"})

    media = await upload_media(alice, "voice", content, mime="audio/webm;codecs=opus")

    stored = await download_container(alice, media)
    assert (media["mime"], media["durationSec"]) == ("audio/mp4", 2)
    assert stored.streams.audio[0].codec_context.name == "aac"
    assert stored.duration / av.time_base == pytest.approx(2, abs=0.1)


async def test_voice_note_loses_its_coordinates(alice):
    content = create_recording([1], metadata={"location": ISO_6709_LOCATION})

    stored = await download_container(alice, await upload_media(alice, "voice", content))

    assert "location" not in stored.metadata


async def test_voice_note_over_five_minutes_is_refused(alice):
    content = create_recording([0] * 301, codec="flac", container="ogg")

    response = await attempt_upload(alice, "voice", content)

    assert (response.status_code, response.json()["code"]) == (422, "voice_too_long")


INVALID_CONTENTS = {
    "text as image": ("image", lambda: b"not an image"),
    "empty image": ("image", lambda: b""),
    "SVG": ("image", lambda: b'<svg xmlns="http://www.w3.org/2000/svg"/>'),
    "truncated JPEG": ("image", lambda: truncate(read_demo_file("fig-bowl.jpg"))),
    "truncated HEIC": ("image", lambda: truncate(encode_image(Image.new("RGB", (64, 48)), "HEIF"))),
    "JPEG as video": ("video", lambda: read_demo_file("fig-bowl.jpg")),
    "audio as video": ("video", lambda: create_recording([1])),
    "truncated MP4": ("video", lambda: truncate(read_demo_file("mountain-pan.mp4"))),
    "truncated WebM": (
        "video",
        lambda: truncate(create_video(seconds=9, codec="libvpx", container="webm")),
    ),
    "AVI": ("video", lambda: create_video(codec="mpeg4", container="avi")),
    "playlist": ("video", lambda: b"ffconcat version 1.0\nfile source\n"),
    "silent video as voice": ("voice", create_video),
    "truncated M4A": ("voice", lambda: truncate(read_demo_file("voice-note.m4a"))),
}


@pytest.mark.parametrize("case_name", INVALID_CONTENTS)
async def test_invalid_content_is_refused(alice, case_name):
    kind, create_content = INVALID_CONTENTS[case_name]

    response = await attempt_upload(alice, kind, create_content())

    assert (response.status_code, response.json().get("code")) == (422, "invalid_media")
