from dataclasses import dataclass

from kinloop import limits
from kinloop.exceptions import ApiError


@dataclass(frozen=True)
class MediaProperties:
    """The measured columns of a MediaObject."""

    mime: str
    bytes: int
    duration_sec: int | None = None
    width: int | None = None
    height: int | None = None
    placeholder: str | None = None
    waveform: list[int] | None = None


class InvalidMediaError(ApiError):
    status_code = 422

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message, field="file")


class TooManyPixelsError(InvalidMediaError):
    def __init__(self) -> None:
        super().__init__(
            "image_too_large", f"An image must have at most {limits.MAX_IMAGE_PIXEL_COUNT} pixels"
        )


def check_pixel_count(pixel_count: int) -> None:
    if pixel_count > limits.MAX_IMAGE_PIXEL_COUNT:
        raise TooManyPixelsError
