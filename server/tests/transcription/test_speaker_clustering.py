import numpy as np
import pytest

from councilbook.transcription.speaker_clustering import MAX_CLUSTERED_WINDOWS, cluster_speakers
from councilbook.transcription.speaker_embedding import WINDOW_SIZE, WINDOW_STEP
from councilbook.transcription.types import Span


def cluster_voices(voices: list[int], speaker_count: int | None) -> list[int]:
    """Cluster one noisy embedding per item of `voices`; number the result in order of appearance."""
    generator = np.random.default_rng(0)
    embeddings = generator.random((max(voices) + 1, 256))[voices] + generator.normal(
        0, 0.3, (len(voices), 256)
    )
    embeddings /= np.linalg.norm(embeddings, axis=1, keepdims=True)
    windows = [Span(index * WINDOW_STEP, index * WINDOW_STEP + WINDOW_SIZE) for index in range(len(voices))]
    labels = cluster_speakers(windows, embeddings.astype(np.float32), speaker_count).tolist()
    return [list(dict.fromkeys(labels)).index(label) for label in labels]


@pytest.mark.parametrize("speaker_count", [3, 12, None])
def test_finds_the_speakers_when_attendance_is_exact_larger_or_unknown(speaker_count: int | None) -> None:
    voices = [0] * 30 + [1] * 20 + [2] * 15 + [0] * 10

    assert cluster_voices(voices, speaker_count) == voices


def test_never_exceeds_the_attendance() -> None:
    assert len(set(cluster_voices([0] * 20 + [1] * 20 + [2] * 20, speaker_count=2))) == 2


@pytest.mark.parametrize("window_count", [1, 8, 9, 200])
def test_one_voice_is_one_speaker(window_count: int) -> None:
    assert set(cluster_voices([0] * window_count, speaker_count=10)) == {0}


def test_finds_a_rare_speaker_in_a_long_recording() -> None:
    voices = [0] * MAX_CLUSTERED_WINDOWS + [1] * 60 + [2] * MAX_CLUSTERED_WINDOWS

    assert cluster_voices(voices, speaker_count=5) == voices
