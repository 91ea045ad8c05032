import av
import numpy as np
import pytest

from councilbook.recordings import joining
from councilbook.recordings.joining import AudioTooLongError, join_chunks
from councilbook.transcription import UnsupportedAudioError
from tests.support.audio import encode_tone, measure_duration_sec


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "audio.m4a"


@pytest.fixture
def join(tmp_path, output_path):
    def join_contents(*contents):
        paths = [tmp_path / f"chunk-{index}" for index in range(len(contents))]
        for path, content in zip(paths, contents, strict=True):
            path.write_bytes(content)
        return join_chunks(paths, output_path)

    return join_contents


def measure_frequency_hz(path, position_sec):
    with av.open(path) as container:
        container.seek(int(position_sec * av.time_base))
        frames = [frame for frame, _ in zip(container.decode(audio=0), range(10), strict=False)]
    samples = np.concatenate([frame.to_ndarray()[0] for frame in frames])
    return np.abs(np.fft.rfft(samples)).argmax() * frames[0].sample_rate / len(samples)


@pytest.mark.parametrize(
    "second_options",
    [{}, {"sample_rate": 16_000}, {"container_format": "webm"}, {"container_format": "ipod"}],
    ids=["same format", "other sample rate", "webm", "mp4"],
)
def test_seeking_reaches_each_chunk_in_order(join, output_path, second_options):
    durations_sec = join(encode_tone(2, frequency_hz=440), encode_tone(3, frequency_hz=880, **second_options))

    assert durations_sec == pytest.approx([2, 3], abs=0.15)
    assert measure_duration_sec(output_path.read_bytes()) == pytest.approx(sum(durations_sec), abs=0.1)
    frequencies_hz = [measure_frequency_hz(output_path, position_sec) for position_sec in (1, 4)]
    assert frequencies_hz == pytest.approx([440, 880], abs=10)


@pytest.mark.parametrize("container_format", ["adts", "ipod"])
def test_uniform_aac_is_copied_without_encoding(join, output_path, container_format):
    content = encode_tone(1, container_format=container_format)

    join(content, content)

    assert measure_duration_sec(output_path.read_bytes()) == pytest.approx(2, abs=0.1)
    with av.open(output_path) as container:
        assert all(bytes(packet) in content for packet in container.demux() if packet.size)


def test_index_precedes_the_audio(join, output_path):
    join(encode_tone(1))

    assert output_path.read_bytes().index(b"moov") < output_path.read_bytes().index(b"mdat")


@pytest.mark.parametrize("container_format", ["adts", "webm"])
def test_truncated_chunk_keeps_what_it_holds(join, container_format):
    content = encode_tone(10, container_format=container_format)

    assert join(content[: len(content) // 2 + 1], encode_tone(1)) == pytest.approx([5, 1], abs=0.5)


def test_damaged_packets_are_skipped(join):
    content = encode_tone(10)

    assert join(content[:20_000] + bytes(500) + content[20_500:]) == pytest.approx([10], abs=0.5)


def test_unreadable_chunk_does_not_lose_the_others(join):
    assert join(b"", b"not audio", encode_tone(2)) == pytest.approx([0, 0, 2], abs=0.1)


@pytest.mark.parametrize("container_format", ["wav", "mp3"])
def test_other_audio_containers_are_refused(join, container_format):
    with pytest.raises(UnsupportedAudioError):
        join(encode_tone(1, container_format=container_format))


@pytest.mark.parametrize(
    "playlist",
    ["ffconcat version 1.0\nfile other.aac\n", "#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.aac\n"],
)
def test_playlist_cannot_open_another_file(join, tmp_path, monkeypatch, playlist):
    (tmp_path / "other.aac").write_bytes(encode_tone(1))
    monkeypatch.chdir(tmp_path)

    with pytest.raises(UnsupportedAudioError):
        join(playlist.encode())


def test_total_duration_is_limited(join, monkeypatch):
    monkeypatch.setattr(joining, "MAX_DURATION_SEC", 3)

    with pytest.raises(AudioTooLongError):
        join(encode_tone(2), encode_tone(2))
