"""Medium's weights are not downloaded for tests, so a mock with the library's signatures replaces it."""

from pathlib import Path
from unittest.mock import MagicMock, create_autospec

import moonshine_voice
import pytest
from moonshine_voice.moonshine_api import Transcript, TranscriptLine, WordTiming

from councilbook.transcription.recognition.medium import INPUT_ALIGNMENT
from councilbook.transcription.recognition.recognizer import open_recognizer
from councilbook.transcription.types import Word
from tests.transcription.signals import create_noise


@pytest.fixture
def transcriber(monkeypatch: pytest.MonkeyPatch) -> MagicMock:
    transcriber_class = create_autospec(moonshine_voice.Transcriber)
    monkeypatch.setattr(moonshine_voice, "Transcriber", transcriber_class)
    instance: MagicMock = transcriber_class.return_value
    return instance


def recognize_line(transcriber: MagicMock, text: str, timings: list[WordTiming] | None) -> list[Word]:
    line = TranscriptLine(text=text, start_time=0, duration=2, line_id=1, is_complete=True, words=timings)
    transcriber.transcribe_without_streaming.return_value = Transcript(lines=[line])
    with open_recognizer(Path("models"), "medium", []) as recognizer:
        return recognizer.recognize_speech(create_noise(2))


def test_key_terms_reach_the_library_without_commas_blanks_or_duplicates(transcriber: MagicMock) -> None:
    with open_recognizer(Path("models"), "medium", ["Dana Reyes", "Sam Ortiz, Jr.", " ", "Dana Reyes"]):
        transcriber.set_keyterms.assert_called_once_with(["Dana Reyes", "Sam Ortiz Jr."])


def test_word_times_come_from_the_library(transcriber: MagicMock) -> None:
    timings = [WordTiming("Good", 0, 0.5, 1), WordTiming("evening.", 0.5, 1, 1)]

    assert recognize_line(transcriber, "Good evening.", timings) == [
        Word("Good", 0.25),
        Word("evening.", 0.75),
    ]


def test_words_without_timings_are_spread_over_the_line(transcriber: MagicMock) -> None:
    assert recognize_line(transcriber, "Good evening.", None) == [Word("Good", 0.5), Word("evening.", 1.5)]


def test_input_is_padded_to_whole_chunks(transcriber: MagicMock) -> None:
    recognize_line(transcriber, "", None)

    samples, _ = transcriber.transcribe_without_streaming.call_args.args
    assert len(samples) % INPUT_ALIGNMENT == 0


def test_model_is_released_after_use(transcriber: MagicMock) -> None:
    recognize_line(transcriber, "", None)

    transcriber.close.assert_called_once()
