import math
from pathlib import Path

from av import VideoFrame
from av.container import InputContainer
from PIL import Image

from kinloop import limits
from kinloop.adapters.media_storage import StagingArea
from kinloop.media_processing import containers
from kinloop.media_processing.previews import (
    THUMBNAIL_SIDE_PIXELS,
    create_placeholder,
    write_thumbnail,
)
from kinloop.media_processing.results import MediaProperties

DEMUXER_NAMES = ["mov", "matroska"]
MUXER_NAMES_BY_CODEC = {
    "h264": "mp4",
    "hevc": "mp4",
    "mpeg4": "mp4",
    "av1": "mp4",
    "vp9": "mp4",
    "vp8": "webm",
}


def process_video(staging: StagingArea) -> MediaProperties:
    """Copy the picture and sound into a new container, without metadata or data tracks."""
    with containers.open_input(staging.source_path, DEMUXER_NAMES) as source:
        codec = source.streams.video[0].cctx
        muxer_name = MUXER_NAMES_BY_CODEC.get(codec.codec.canonical_name) if codec else None
        if muxer_name is None:
            raise ValueError("the video codec is not supported")
        seconds = remux_streams(source, staging.content_path, muxer_name)
        containers.check_completeness(source, seconds)
    frame = read_first_frame(staging.content_path)
    is_sideways = abs(frame.rotation) == 90
    poster = create_poster(frame)
    write_thumbnail(poster, staging.thumbnail_path)
    return MediaProperties(
        mime=f"video/{muxer_name}",
        bytes=staging.content_path.stat().st_size,
        duration_sec=containers.round_duration(seconds),
        width=frame.height if is_sideways else frame.width,
        height=frame.width if is_sideways else frame.height,
        placeholder=create_placeholder(poster),
    )


def remux_streams(source: InputContainer, path: Path, muxer_name: str) -> float:
    """Write the first video and audio stream to `path`, and return the duration in seconds."""
    input_streams = (source.streams.video[0], *source.streams.audio[:1])
    seconds = 0.0
    with containers.open_output(path, muxer_name) as output:
        output_streams = {}
        for stream in input_streams:
            output_stream = output.add_stream_from_template(stream, opaque=True)
            output_stream.metadata.clear()
            output_streams[stream.index] = output_stream
            if output_stream.cctx and output_stream.cctx.name == "hevc":
                # FFmpeg's default tag, hev1, does not play on iOS.
                output_stream.cctx.codec_tag = "hvc1"
        for packet in source.demux(input_streams):
            if packet.is_corrupt:
                raise ValueError(f"the packet at byte {packet.pos} is incomplete")
            if packet.pts is None:
                continue
            end_time = (packet.pts + (packet.duration or 0)) * packet.time_base
            seconds = max(seconds, float(end_time))
            containers.check_duration(
                seconds, max_seconds=limits.MAX_VIDEO_SECONDS, error_code="video_too_long"
            )
            packet.stream = output_streams[packet.stream_index]
            output.mux(packet)
    return seconds


def read_first_frame(path: Path) -> VideoFrame:
    with containers.open_input(path, DEMUXER_NAMES) as container:
        stream = container.streams.video[0]
        stream.cctx.thread_count = 1  # Each decoding thread allocates its own frames.
        for frame in container.decode(stream):
            return frame
    raise ValueError("the video has no frame")


def create_poster(frame: VideoFrame) -> Image.Image:
    """Return the frame at thumbnail size, rotated as a player shows it."""
    scale = min(1, THUMBNAIL_SIDE_PIXELS / max(frame.width, frame.height))
    # Scaling before the conversion to RGB avoids two full-size copies of the frame.
    image = frame.to_image(
        width=math.ceil(frame.width * scale),
        height=math.ceil(frame.height * scale),
        interpolation="AREA",
        threads=1,
    )
    return image.rotate(frame.rotation, expand=True)
