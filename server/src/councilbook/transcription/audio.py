"""Opening and decoding of uploaded audio, which is untrusted input."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

from councilbook.transcription.errors import UnsupportedAudioError
from councilbook.transcription.types import SAMPLE_RATE

__all__ = ["UnsupportedAudioError", "decode_frames", "decode_samples", "open_audio", "read_packets"]

# FFmpeg's demuxers for ADTS, MP4 and WebM. Playlist demuxers (hls, concat, dash) open what a file names.
ALLOWED_FORMATS = "aac,mov,matroska"
# FFmpeg reads through a Python file object, so it needs no protocol; "none" matches no protocol's name.
ALLOWED_PROTOCOLS = "none"


@contextmanager
def open_audio(path: Path) -> Iterator[InputContainer]:
    """Open an ADTS, MP4 or WebM file, detected by content, that has at least one audio stream."""
    with path.open("rb") as file:
        try:
            container = av.open(
                file,
                mode="r",
                container_options={
                    "format_whitelist": ALLOWED_FORMATS,
                    "protocol_whitelist": ALLOWED_PROTOCOLS,
                },
            )
        except (av.FFmpegError, OSError) as error:
            raise UnsupportedAudioError(f"file {path.name} is not readable as ADTS, MP4 or WebM") from error
        with container:
            if not container.streams.audio:
                raise UnsupportedAudioError(f"file {path.name} has no audio stream")
            yield container


def read_packets(container: InputContainer) -> Iterator["av.Packet[av.AudioStream]"]:
    """Yield the first audio stream's packets up to the end of the file or the point of truncation."""
    try:
        yield from container.demux(container.streams.audio[0])
    except (av.InvalidDataError, av.EOFError):
        return


def decode_frames(container: InputContainer) -> Iterator[av.AudioFrame]:
    """Yield the first audio stream's frames, skipping packets that are corrupt."""
    for packet in read_packets(container):
        try:
            frames = packet.decode()
        except av.FFmpegError:
            continue
        yield from frames


def decode_samples(container: InputContainer) -> Iterator[NDArray[np.int16]]:
    """Yield blocks of mono samples at `SAMPLE_RATE`."""
    for frame in _resample_frames(decode_frames(container)):
        yield frame.to_ndarray()[0].astype(np.int16, copy=False)


def _resample_frames(frames: Iterator[av.AudioFrame]) -> Iterator[av.AudioFrame]:
    # An ADTS stream changes its rate or layout when the microphone changes; a resampler accepts only one.
    resampler = None
    current_parameters = None
    for frame in frames:
        parameters = (frame.format.name, frame.layout.name, frame.sample_rate)
        if resampler is None or parameters != current_parameters:
            if resampler is not None:
                yield from resampler.resample(None)
            resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE, frame_size=SAMPLE_RATE)
            current_parameters = parameters
        frame.pts = None
        yield from resampler.resample(frame)
    if resampler is not None:
        yield from resampler.resample(None)
