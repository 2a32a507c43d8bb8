from array import array
from collections.abc import Iterator
from statistics import fmean

from av import AudioFrame, AudioResampler
from av.container import InputContainer

from kinloop import limits
from kinloop.adapters.media_storage import StagingArea
from kinloop.media_processing import containers
from kinloop.media_processing.results import MediaProperties

DEMUXER_NAMES = ["mov", "matroska", "ogg", "wav", "mp3", "aac"]
SAMPLE_RATE = 44_100
BIT_RATE = 64_000
FRAME_SAMPLE_COUNT = 1024
WAVEFORM_BAR_COUNT = 48


def process_voice_note(staging: StagingArea) -> MediaProperties:
    """Encode the sound as mono AAC, which every phone plays. No metadata is copied."""
    peak_levels: list[int] = []
    seconds = 0.0
    with (
        containers.open_input(staging.source_path, DEMUXER_NAMES) as source,
        containers.open_output(staging.content_path, "mp4") as output,
    ):
        stream = output.add_stream("aac", rate=SAMPLE_RATE, layout="mono", bit_rate=BIT_RATE)
        for frame in decode_mono_frames(source):
            frame.pts = None
            seconds += frame.samples / SAMPLE_RATE
            containers.check_duration(
                seconds, max_seconds=limits.MAX_VOICE_SECONDS, error_code="voice_too_long"
            )
            peak_levels.append(measure_peak_level(frame))
            output.mux(stream.encode(frame))
        if not peak_levels:
            raise ValueError("the recording has no samples")
        output.mux(stream.encode(None))
        containers.check_completeness(source, seconds)
    return MediaProperties(
        mime="audio/mp4",
        bytes=staging.content_path.stat().st_size,
        duration_sec=containers.round_duration(seconds),
        waveform=calculate_waveform(peak_levels),
    )


def decode_mono_frames(source: InputContainer) -> Iterator[AudioFrame]:
    resampler = AudioResampler("s16", "mono", SAMPLE_RATE, frame_size=FRAME_SAMPLE_COUNT)
    for frame in source.decode(source.streams.audio[0]):
        yield from resampler.resample(frame)
    yield from resampler.resample(None)


def measure_peak_level(frame: AudioFrame) -> int:
    # The plane has padding after the last sample.
    samples = array("h", bytes(frame.planes[0]))[: frame.samples]
    return max(max(samples), -min(samples))


def calculate_waveform(peak_levels: list[int]) -> list[int]:
    """Return the mean level of WAVEFORM_BAR_COUNT equal parts, with the loudest at 100."""
    levels = []
    for index in range(WAVEFORM_BAR_COUNT):
        start = index * len(peak_levels) // WAVEFORM_BAR_COUNT
        end = (index + 1) * len(peak_levels) // WAVEFORM_BAR_COUNT
        levels.append(fmean(peak_levels[start : max(end, start + 1)]))
    max_level = max(*levels, 1)
    return [round(100 * level / max_level) for level in levels]
