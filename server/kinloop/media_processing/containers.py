"""What video and voice processing share."""

from pathlib import Path

import av
from av.container import InputContainer, OutputContainer

from kinloop import limits
from kinloop.media_processing.results import InvalidMediaError

# A container's declared duration includes padding and streams that are not read.
DURATION_TOLERANCE_SECONDS = 1


def open_input(path: Path, demuxer_names: list[str]) -> InputContainer:
    """Open `path` with one of `demuxer_names`, so that no playlist makes FFmpeg read elsewhere."""
    return av.open(
        path,
        "r",
        container_options={
            "format_whitelist": ",".join(demuxer_names),
            "protocol_whitelist": "file",
        },
        options={"max_pixels": str(limits.MAX_IMAGE_PIXEL_COUNT)},
    )


def open_output(path: Path, muxer_name: str) -> OutputContainer:
    # With the index first, playback starts before the download ends.
    options = {"movflags": "+faststart"} if muxer_name == "mp4" else {}
    return av.open(path, "w", format=muxer_name, container_options=options)


def check_duration(seconds: float, *, max_seconds: int, error_code: str) -> None:
    if round(seconds) > max_seconds:
        raise InvalidMediaError(error_code, f"The duration must be at most {max_seconds} seconds")


def check_completeness(source: InputContainer, measured_seconds: float) -> None:
    """Raise ValueError if the streams end well before the duration that `source` declares."""
    declared_seconds = (source.duration or 0) / av.time_base
    if measured_seconds < declared_seconds - DURATION_TOLERANCE_SECONDS:
        raise ValueError(f"streams end at {measured_seconds} s of {declared_seconds} s")


def round_duration(seconds: float) -> int:
    return max(1, round(seconds))
