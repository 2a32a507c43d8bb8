from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from PIL import Image, ImageOps, ImageSequence
from pillow_heif import register_heif_opener

from kinloop import limits
from kinloop.adapters.media_storage import StagingArea
from kinloop.media_processing.previews import create_placeholder, shrink_image, write_thumbnail
from kinloop.media_processing.results import MediaProperties, TooManyPixelsError, check_pixel_count

INPUT_FORMATS = ["JPEG", "PNG", "GIF", "WEBP", "AVIF", "HEIF", "BMP"]
# The further frames of a JPEG or HEIF file are depth maps and previews, not an animation.
ANIMATION_FORMATS = {"GIF", "PNG", "WEBP"}
JPEG_QUALITY = 85
# Decoding takes up to 16 bytes a pixel. The app sends photos with a quarter of this count.
LARGE_IMAGE_PIXEL_COUNT = 4 * limits.MAX_IMAGE_SIDE_PIXELS**2

register_heif_opener()
Image.MAX_IMAGE_PIXELS = limits.MAX_IMAGE_PIXEL_COUNT


def is_large_image(path: Path) -> bool:
    """Read only the header."""
    with open_image(path) as image:
        return image.width * image.height > LARGE_IMAGE_PIXEL_COUNT


def process_image(staging: StagingArea) -> MediaProperties:
    """Encode the pixels again, upright and within the size limit. No metadata is copied."""
    with open_image(staging.source_path) as source:
        if source.format in ANIMATION_FORMATS and getattr(source, "is_animated", False):
            image, mime = write_animation(source, staging.content_path)
        else:
            image, mime = write_still_image(source, staging.content_path)
    write_thumbnail(image, staging.thumbnail_path)
    return MediaProperties(
        mime=mime,
        bytes=staging.content_path.stat().st_size,
        width=image.width,
        height=image.height,
        placeholder=create_placeholder(image),
    )


@contextmanager
def open_image(path: Path) -> Iterator[Image.Image]:
    try:
        with Image.open(path, formats=INPUT_FORMATS) as image:
            check_pixel_count(image.width * image.height)
            yield image
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error


def write_still_image(source: Image.Image, path: Path) -> tuple[Image.Image, str]:
    """Return the written image and its MIME type."""
    # A JPEG decoder can scale while decoding, which saves most of the time and memory.
    source.draft(None, (limits.MAX_IMAGE_SIDE_PIXELS, limits.MAX_IMAGE_SIDE_PIXELS))
    # Rotating makes a copy, so it follows the shrinking.
    image = shrink_image(convert_to_rgb(source), limits.MAX_IMAGE_SIDE_PIXELS)
    ImageOps.exif_transpose(image, in_place=True)
    # A profile for CMYK or greyscale pixels does not describe the converted ones.
    icc_profile = source.info.get("icc_profile") if source.mode.startswith("RGB") else None
    image.info = {"icc_profile": icc_profile}
    if image.mode == "RGBA" or source.format == "PNG":
        image.save(path, "PNG")
        return image, "image/png"
    image.save(path, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    return image, "image/jpeg"


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return the image in RGB mode, or in RGBA mode if it has transparency."""
    if image.mode == "I;16":
        image = image.point(lambda level: level / 256)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    return image if image.mode == mode else image.convert(mode)


def write_animation(source: Image.Image, path: Path) -> tuple[Image.Image, str]:
    """Write a GIF, and return its first frame and its MIME type."""
    loop_count = source.info.get("loop")
    frames = read_frames(source)
    first_frame = next(frames)
    # Each frame is complete, so disposal method 2 clears the previous one.
    first_frame.save(path, "GIF", save_all=True, append_images=frames, loop=loop_count, disposal=2)
    return first_frame, "image/gif"


def read_frames(source: Image.Image) -> Iterator[Image.Image]:
    """Yield each frame without its metadata. The pixel limit applies to all frames together."""
    pixel_count = 0
    for source_frame in ImageSequence.Iterator(source):
        pixel_count += source_frame.width * source_frame.height
        check_pixel_count(pixel_count)
        frame = shrink_image(source_frame.convert("RGBA"), limits.MAX_IMAGE_SIDE_PIXELS)
        frame.info = {"duration": source_frame.info.get("duration", 0)}
        yield frame
