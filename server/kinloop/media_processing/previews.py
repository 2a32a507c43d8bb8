from base64 import b64encode
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageFilter

THUMBNAIL_SIDE_PIXELS = 480
THUMBNAIL_QUALITY = 70
PLACEHOLDER_SIDE_PIXELS = 24
PLACEHOLDER_QUALITY = 40


def shrink_image(image: Image.Image, max_side_pixels: int) -> Image.Image:
    """Return a copy that fits the square. A smaller image keeps its size."""
    scale = min(1, max_side_pixels / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=2)


def write_thumbnail(image: Image.Image, path: Path) -> None:
    thumbnail = shrink_image(image, THUMBNAIL_SIDE_PIXELS)
    icc_profile = image.info.get("icc_profile")
    thumbnail.save(path, "WEBP", quality=THUMBNAIL_QUALITY, icc_profile=icc_profile)


def create_placeholder(image: Image.Image) -> str:
    """Return a blurred copy as a data URI of about 150 bytes."""
    blurred = shrink_image(image, PLACEHOLDER_SIDE_PIXELS).filter(ImageFilter.GaussianBlur(1))
    buffer = BytesIO()
    blurred.save(buffer, "WEBP", quality=PLACEHOLDER_QUALITY)
    return "data:image/webp;base64," + b64encode(buffer.getvalue()).decode()
