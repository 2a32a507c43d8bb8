from pathlib import Path

from av.container import InputContainer
from PIL import Image

from kinloop import limits
from kinloop.adapters.media_storage import StagingArea
from kinloop.media_processing import containers
from kinloop.media_processing.previews import create_placeholder, write_thumbnail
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
        codec = source.streams.video[0].codec_context
        muxer_name = MUXER_NAMES_BY_CODEC.get(codec.codec.canonical_name) if codec else None
        if muxer_name is None:
            raise ValueError("the video codec is not supported")
        seconds = remux_streams(source, staging.content_path, muxer_name)
        containers.check_completeness(source, seconds)
    poster = read_first_frame(staging.content_path)
    write_thumbnail(poster, staging.thumbnail_path)
    return MediaProperties(
        mime=f"video/{muxer_name}",
        bytes=staging.content_path.stat().st_size,
        duration_sec=containers.round_duration(seconds),
        width=poster.width,
        height=poster.height,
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
            if output_stream.codec_context and output_stream.codec_context.name == "hevc":
                # FFmpeg's default tag, hev1, does not play on iOS.
                output_stream.codec_context.codec_tag = "hvc1"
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


def read_first_frame(path: Path) -> Image.Image:
    """Return the first frame, rotated as a player shows it."""
    with containers.open_input(path, DEMUXER_NAMES) as container:
        for frame in container.decode(video=0):
            return frame.to_image().rotate(frame.rotation, expand=True)
    raise ValueError("the video has no frame")
