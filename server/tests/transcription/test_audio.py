from pathlib import Path

import av
import pytest

from councilbook.transcription.audio import UnsupportedAudioError, decode_samples, open_audio
from councilbook.transcription.types import SAMPLE_RATE
from tests.transcription.signals import create_noise, write_audio


def measure_duration(path: Path) -> float:
    with open_audio(path) as container:
        return sum(len(samples) for samples in decode_samples(container)) / SAMPLE_RATE


@pytest.mark.parametrize("container_format", ["adts", "mp4", "webm"])
def test_decodes_a_supported_format_whatever_its_file_name(tmp_path: Path, container_format: str) -> None:
    path = write_audio(tmp_path / "upload", create_noise(3), container_format, sample_rate=48_000)

    assert measure_duration(path) == pytest.approx(3, abs=0.1)


@pytest.mark.parametrize("container_format", ["adts", "webm"])
def test_keeps_what_a_truncated_file_holds(tmp_path: Path, container_format: str) -> None:
    path = write_audio(tmp_path / "upload", create_noise(6), container_format)
    path.write_bytes(path.read_bytes()[: path.stat().st_size // 2])

    assert measure_duration(path) == pytest.approx(3, abs=0.5)


def test_continues_after_a_corrupt_packet(tmp_path: Path) -> None:
    path = write_audio(tmp_path / "upload", create_noise(6))
    content = bytearray(path.read_bytes())
    content[len(content) // 2 : len(content) // 2 + 700] = bytes(700)
    path.write_bytes(content)

    assert measure_duration(path) == pytest.approx(6, abs=0.5)


def test_follows_a_sample_rate_change(tmp_path: Path) -> None:
    parts = [
        write_audio(tmp_path / str(rate), create_noise(2), sample_rate=rate) for rate in (44_100, 16_000)
    ]
    path = tmp_path / "joined"
    path.write_bytes(b"".join(part.read_bytes() for part in parts))

    assert measure_duration(path) == pytest.approx(4, abs=0.3)


def test_accepts_metadata_that_is_not_utf8(tmp_path: Path) -> None:
    path = write_audio(tmp_path / "upload", create_noise(1), "webm")
    path.write_bytes(path.read_bytes().replace(b"Lavf", b"\xff\xfe\xff\xfe"))

    assert measure_duration(path) == pytest.approx(1, abs=0.1)


@pytest.mark.parametrize("content", [b"", b"not audio" * 500], ids=["empty", "text"])
def test_rejects_a_file_that_is_not_audio(tmp_path: Path, content: bytes) -> None:
    path = tmp_path / "upload"
    path.write_bytes(content)

    with pytest.raises(UnsupportedAudioError):
        measure_duration(path)


def test_rejects_a_format_outside_the_allow_list(tmp_path: Path) -> None:
    path = write_audio(tmp_path / "upload.m4a", create_noise(1), "wav")

    with pytest.raises(UnsupportedAudioError):
        measure_duration(path)


def test_rejects_a_playlist_that_names_another_file(tmp_path: Path) -> None:
    write_audio(tmp_path / "other.aac", create_noise(1))
    path = tmp_path / "upload"
    path.write_text("ffconcat version 1.0\nfile other.aac\n")

    with pytest.raises(UnsupportedAudioError):
        measure_duration(path)


def test_rejects_a_container_without_an_audio_stream(tmp_path: Path) -> None:
    path = tmp_path / "video.mp4"
    with av.open(path, "w") as container:
        stream = container.add_stream("mpeg4", 1, width=16, height=16)
        container.mux(stream.encode(av.VideoFrame(16, 16, "yuv420p")))
        container.mux(stream.encode(None))

    with pytest.raises(UnsupportedAudioError, match="no audio stream"):
        measure_duration(path)
