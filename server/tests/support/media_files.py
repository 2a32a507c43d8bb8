"""Generates real media files, and reads back what the server stored."""

import math
from array import array
from io import BytesIO

import av
from PIL import ExifTags, Image

ISO_6709_LOCATION = "+48.8584+002.2945/"
SAMPLE_RATE = 48_000


def encode_image(image, image_format, **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_gps_exif():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (48.0, 51.0, 30.0),
    }
    return exif


def create_video(
    *, seconds=2, rate=10, codec="libx264", container="mp4", metadata=None, rotation=0
):
    buffer = BytesIO()
    with av.open(buffer, "w", format=container) as output:
        output.metadata.update(metadata or {})
        stream = output.add_stream(codec, rate=rate, width=96, height=64, pix_fmt="yuv420p")
        stream.metadata.update(metadata or {})
        if rotation:
            stream.set_display_rotation(rotation)
        for index in range(seconds * rate):
            image = Image.new("RGB", (96, 64), (index % 256, 80, 160))
            output.mux(stream.encode(av.VideoFrame.from_image(image)))
        output.mux(stream.encode(None))
    return buffer.getvalue()


def create_recording(amplitudes, *, codec="aac", container="mp4", metadata=None, options=None):
    """Return a tone with one second at each of `amplitudes`, which lie between 0 and 1."""
    period = [math.sin(2 * math.pi * index / 100) for index in range(100)]
    buffer = BytesIO()
    with av.open(buffer, "w", format=container, container_options=options or {}) as output:
        output.metadata.update(metadata or {})
        stream = output.add_stream(codec, rate=SAMPLE_RATE, layout="mono")
        for second, amplitude in enumerate(amplitudes):
            samples = array("h", [int(30_000 * amplitude * level) for level in period])
            frame = av.AudioFrame("s16", "mono", SAMPLE_RATE)
            frame.planes[0].update(samples.tobytes() * (SAMPLE_RATE // len(period)))
            frame.sample_rate = SAMPLE_RATE
            frame.pts = second * SAMPLE_RATE
            output.mux(stream.encode(frame))
        output.mux(stream.encode(None))
    return buffer.getvalue()


async def download_content(user, media):
    response = await user.get(f"/media/{media['id']}/content")
    return response.raise_for_status().content


async def download_image(user, media):
    return Image.open(BytesIO(await download_content(user, media)))


async def download_container(user, media):
    return av.open(BytesIO(await download_content(user, media)))


def list_stored_files(media_directory):
    return [path for path in media_directory.rglob("*") if path.is_file()]
