from itertools import pairwise

from councilbook.transcription.recognition.utterance import recognize_utterance
from councilbook.transcription.sample_file import FloatArray
from councilbook.transcription.types import SAMPLE_RATE, Turn, Word
from tests.transcription.signals import create_noise, create_sample_file


class ScriptedRecognizer:
    """Answers each call with the next text, at two words a second."""

    def __init__(self, texts: tuple[str, ...]) -> None:
        self._texts = iter(texts)

    def recognize_speech(self, samples: FloatArray) -> list[Word]:
        return [Word(text, 0.25 + index / 2) for index, text in enumerate(next(self._texts, "").split())]


def recognize_turns(boundaries_sec: list[float], *texts: str) -> list[str]:
    boundaries = [int(time_sec * SAMPLE_RATE) for time_sec in boundaries_sec]
    turns = [Turn(start, end, index) for index, (start, end) in enumerate(pairwise(boundaries))]
    return recognize_utterance(ScriptedRecognizer(texts), create_sample_file(create_noise(10)), turns)


def test_words_go_to_the_turn_that_contains_their_time() -> None:
    assert recognize_turns([0, 1, 2], "one two three four") == ["One two", "Three four"]


def test_speaker_change_moves_to_a_nearby_sentence_end() -> None:
    assert recognize_turns([0, 1, 3], "Can you come? Yes I can.") == ["Can you come?", "Yes I can."]


def test_turn_without_words_is_empty() -> None:
    assert recognize_turns([0, 1.5, 2], "one two") == ["One two", ""]


def test_speech_that_the_model_skipped_is_recognized_again() -> None:
    assert recognize_turns([0, 5], "Any questions?", "Not from me.") == ["Any questions? Not from me."]


def test_spelled_abbreviation_is_joined() -> None:
    assert recognize_turns([0, 2], "the F. S. Y. conference") == ["The FSY conference"]


def test_subtitle_symbols_are_removed() -> None:
    assert recognize_turns([0, 2], "- Yes. ... ♪") == ["Yes."]
