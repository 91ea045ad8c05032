"""Joins a recording's audio chunks into one seekable M4A file."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import suppress
from fractions import Fraction
from pathlib import Path
from typing import Protocol

import av
from av.container import InputContainer, OutputContainer

from councilbook.transcription.audio import UnsupportedAudioError, open_audio, read_packets

# The phone stops at four hours. The limit bounds the work for a small file of highly compressed audio.
MAX_DURATION_SEC = 4.25 * 3600
ENCODING_SAMPLE_RATE = 32_000
ENCODING_BIT_RATE = 64_000


class AudioTooLongError(Exception):
    pass


class _FormatChangedError(Exception):
    """The packets cannot share one AAC track."""


class _Writer(Protocol):
    def write_audio(
        self, container: InputContainer, packet: "av.Packet[av.AudioStream]", frames: list[av.AudioFrame]
    ) -> None: ...

    def flush_audio(self) -> None: ...


class _CopyingWriter:
    """Copies AAC packets, which loses no quality and is many times faster than encoding."""

    def __init__(self, output: OutputContainer) -> None:
        self._output = output
        self._parameters: tuple[object, ...] | None = None
        self._sample_count = 0

    def write_audio(
        self, container: InputContainer, packet: "av.Packet[av.AudioStream]", frames: list[av.AudioFrame]
    ) -> None:
        frame, source_stream = frames[0], container.streams.audio[0]
        codec = source_stream.codec_context
        if codec.name != "aac" or len(frames) != 1:
            raise _FormatChangedError
        # ADTS has a header in each packet and no extradata, so it never matches AAC from an MP4.
        parameters = (frame.sample_rate, frame.layout.name, codec.profile, codec.extradata)
        if self._parameters is None:
            self._parameters = parameters
            self._output.add_stream_from_template(source_stream)
        if parameters != self._parameters:
            raise _FormatChangedError
        packet.stream = self._output.streams.audio[0]
        packet.time_base = Fraction(1, frame.sample_rate)
        packet.pts = packet.dts = self._sample_count
        packet.duration = frame.samples
        self._sample_count += frame.samples
        self._output.mux(packet)

    def flush_audio(self) -> None:
        """Copying buffers nothing."""


class _EncodingWriter:
    """Encodes any input as mono AAC."""

    def __init__(self, output: OutputContainer) -> None:
        self._output = output
        self._stream = output.add_stream(
            "aac", ENCODING_SAMPLE_RATE, {"aac_coder": "fast"}, layout="mono", bit_rate=ENCODING_BIT_RATE
        )
        self._resampler: av.AudioResampler | None = None
        self._parameters: tuple[int, str, str] | None = None
        self._sample_count = 0

    def write_audio(
        self, container: InputContainer, packet: "av.Packet[av.AudioStream]", frames: list[av.AudioFrame]
    ) -> None:
        for frame in frames:
            parameters = (frame.sample_rate, frame.layout.name, frame.format.name)
            if parameters != self._parameters:
                self._encode_frame(None)
                self._resampler = av.AudioResampler("fltp", "mono", ENCODING_SAMPLE_RATE)
                self._parameters = parameters
            frame.pts = None
            self._encode_frame(frame)

    def flush_audio(self) -> None:
        self._encode_frame(None)
        self._output.mux(self._stream.encode(None))

    def _encode_frame(self, frame: av.AudioFrame | None) -> None:
        """`None` drains the resampler."""
        for resampled_frame in self._resampler.resample(frame) if self._resampler else []:
            resampled_frame.time_base = Fraction(1, ENCODING_SAMPLE_RATE)
            resampled_frame.pts = self._sample_count
            self._sample_count += resampled_frame.samples
            self._output.mux(self._stream.encode(resampled_frame))


def join_chunks(chunk_paths: Sequence[Path], output_path: Path) -> list[float]:
    """Writes `output_path` and returns each chunk's duration in seconds, which is 0 for an unreadable one.

    A truncated or damaged chunk contributes every packet that decodes.

    Raises:
        UnsupportedAudioError: No chunk has decodable audio.
        AudioTooLongError: The audio exceeds `MAX_DURATION_SEC`.
    """
    try:
        durations_sec = _write_chunks(chunk_paths, output_path, _CopyingWriter)
    except _FormatChangedError:
        durations_sec = _write_chunks(chunk_paths, output_path, _EncodingWriter)
    if not any(durations_sec):
        raise UnsupportedAudioError(f"None of the {len(chunk_paths)} chunks has decodable audio")
    return durations_sec


def _write_chunks(
    chunk_paths: Sequence[Path], output_path: Path, create_writer: Callable[[OutputContainer], _Writer]
) -> list[float]:
    durations_sec: list[float] = []
    # faststart puts the index first, so that a player can seek without reading the whole file.
    with av.open(output_path, "w", format="ipod", container_options={"movflags": "+faststart"}) as output:
        writer = create_writer(output)
        for path in chunk_paths:
            duration_sec, remaining_sec = 0.0, MAX_DURATION_SEC - sum(durations_sec)
            for container, packet, frames in _decode_packets(path):
                duration_sec += sum(frame.samples / frame.sample_rate for frame in frames)
                if duration_sec > remaining_sec:
                    raise AudioTooLongError(f"The audio exceeds {MAX_DURATION_SEC} seconds")
                writer.write_audio(container, packet, frames)
            durations_sec.append(duration_sec)
        writer.flush_audio()
    return durations_sec


def _decode_packets(
    path: Path,
) -> Iterator[tuple[InputContainer, "av.Packet[av.AudioStream]", list[av.AudioFrame]]]:
    with suppress(UnsupportedAudioError), open_audio(path) as container:
        for packet in read_packets(container):
            try:
                frames = packet.decode()
            except av.FFmpegError:
                continue
            if frames:
                yield container, packet, frames
