import numpy as np

from councilbook.transcription.segmentation import MAX_UTTERANCE_SIZE, PADDING_SIZE, build_utterances
from councilbook.transcription.types import SAMPLE_RATE, Span, Utterance
from councilbook.transcription.voice_activity import FRAME_SIZE
from tests.transcription.signals import create_noise, create_sample_file


def segment_windows(
    rows: list[tuple[float, float, int]], probability: float = 1.0, silent_sec: int = 0
) -> list[Utterance]:
    """Each row is a window's start, end and speaker. The audio has 0.3 s of silence at `silent_sec`."""
    samples = create_noise(60)
    samples[silent_sec * SAMPLE_RATE :][: int(0.3 * SAMPLE_RATE)] = 0
    probabilities = np.full(len(samples) // FRAME_SIZE, probability, dtype=np.float32)
    windows = [Span(int(start * SAMPLE_RATE), int(end * SAMPLE_RATE)) for start, end, _ in rows]
    return build_utterances(create_sample_file(samples), probabilities, windows, [row[2] for row in rows])


def list_speakers(utterances: list[Utterance]) -> list[list[int]]:
    return [[turn.speaker_index for turn in turns] for turns in utterances]


def test_short_pause_continues_an_utterance() -> None:
    assert list_speakers(segment_windows([(1, 2, 0), (2.3, 3, 0)])) == [[0]]


def test_long_pause_ends_an_utterance() -> None:
    assert list_speakers(segment_windows([(1, 2, 0), (5, 6, 1)])) == [[0], [1]]


def test_speaker_change_starts_a_turn_between_the_windows() -> None:
    [[_, second_turn]] = segment_windows([(1, 3, 0), (2, 4, 1)])

    assert (second_turn.start / SAMPLE_RATE, second_turn.speaker_index) == (2.5, 1)


def test_long_speech_is_cut_at_its_quietest_point() -> None:
    [[first_turn], _] = segment_windows([(0, 20, 0)], silent_sec=9)

    assert 9 < first_turn.end / SAMPLE_RATE < 9.3


def test_no_utterance_exceeds_the_size_limit() -> None:
    sizes = [turn.sample_count for [turn] in segment_windows([(0, 60, 0)])]

    assert max(sizes) <= MAX_UTTERANCE_SIZE + 2 * PADDING_SIZE


def test_padding_stays_within_the_audio() -> None:
    [[first_turn], [last_turn]] = segment_windows([(0, 1, 0), (59, 60, 0)])

    assert (first_turn.start, last_turn.end) == (0, 60 * SAMPLE_RATE)


def test_uncertain_speech_is_dropped() -> None:
    assert segment_windows([(1, 2, 0)], probability=0.5) == []
