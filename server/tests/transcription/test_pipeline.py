"""These tests run the real models; `councilbook download-models --model tiny` fetches them."""

import json
import re
import subprocess
import sys
from difflib import SequenceMatcher
from functools import partial
from itertools import pairwise
from pathlib import Path

import numpy as np
import pytest

from councilbook.transcription import (
    DEFAULT_MODEL_DIRECTORY,
    Checkpoint,
    ModelNotDownloadedError,
    Transcription,
    UnsupportedAudioError,
    pipeline,
    progress,
    transcribe_audio,
)
from councilbook.transcription.sample_file import FloatArray
from tests.transcription.signals import (
    FEMALE_VOICE,
    create_music,
    create_noise,
    create_silence,
    synthesize_speech,
    write_audio,
)

QUESTION = "Good evening everyone. We need to talk about the dinner next month and who will bring the food."
ANSWER = "I can call the families this week, and I will ask them to help with the tables and the chairs."
CLOSING = "Thank you very much. Please tell us about it at our next meeting on Sunday morning."

transcribe_with_tiny = partial(transcribe_audio, model_directory=DEFAULT_MODEL_DIRECTORY, model_name="tiny")


class AbortError(Exception):
    pass


def join_text(transcription: Transcription) -> str:
    return " ".join(segment.text for segment in transcription.segments).lower()


def join_with_pauses(*parts: FloatArray) -> FloatArray:
    return np.concatenate([samples for part in parts for samples in (create_silence(2), part)])


@pytest.fixture(scope="module")
def dialogue_path(tmp_path_factory: pytest.TempPathFactory) -> Path:
    samples = join_with_pauses(
        synthesize_speech(QUESTION), synthesize_speech(ANSWER, FEMALE_VOICE), synthesize_speech(CLOSING)
    )
    return write_audio(tmp_path_factory.mktemp("audio") / "dialogue", samples)


@pytest.fixture(scope="module")
def dialogue(dialogue_path: Path) -> Transcription:
    return transcribe_with_tiny(dialogue_path, speaker_count=6)


@pytest.fixture(scope="module")
def reports(dialogue_path: Path) -> list[tuple[float, Checkpoint]]:
    reports: list[tuple[float, Checkpoint]] = []
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(progress, "MIN_REPORT_INTERVAL_SEC", 0)
        transcribe_with_tiny(
            dialogue_path, speaker_count=6, on_progress=lambda *report: reports.append(report)
        )
    return reports


@pytest.fixture
def last_checkpoint(reports: list[tuple[float, Checkpoint]]) -> Checkpoint:
    checkpoint: Checkpoint = json.loads(json.dumps(reports[-1][1]))
    return checkpoint


def test_recognizes_nine_in_ten_spoken_words(dialogue: Transcription) -> None:
    expected_words = re.findall(r"\w+", f"{QUESTION} {ANSWER} {CLOSING}".lower())
    actual_words = re.findall(r"\w+", join_text(dialogue))

    assert SequenceMatcher(a=expected_words, b=actual_words).ratio() >= 0.9


def test_numbers_speakers_in_order_of_first_speech(dialogue: Transcription) -> None:
    assert [segment.speaker for segment in dialogue.segments] == ["Speaker 1", "Speaker 2", "Speaker 1"]


def test_segment_starts_where_the_speech_starts(dialogue: Transcription) -> None:
    assert dialogue.segments[0].start_sec == pytest.approx(2, abs=0.4)


def test_segment_times_ascend_within_the_duration(dialogue: Transcription) -> None:
    times = [time for segment in dialogue.segments for time in (segment.start_sec, segment.end_sec)]

    assert all(earlier <= later for earlier, later in pairwise([0, *times, dialogue.duration_sec]))


def test_splits_words_at_a_speaker_change_without_a_pause(tmp_path: Path) -> None:
    samples = np.concatenate([synthesize_speech(QUESTION), synthesize_speech(ANSWER, FEMALE_VOICE)])

    first, second = transcribe_with_tiny(write_audio(tmp_path / "audio", samples)).segments

    assert (first.text.split()[-1].rstrip("."), second.text.split()[0]) == ("food", "I")


def test_one_speaker_stays_one_whatever_the_attendance(tmp_path: Path) -> None:
    samples = join_with_pauses(*(synthesize_speech(text) for text in (QUESTION, ANSWER, CLOSING)))

    transcription = transcribe_with_tiny(write_audio(tmp_path / "audio", samples), speaker_count=8)

    assert {segment.speaker for segment in transcription.segments} == {"Speaker 1"}


def test_recognizes_quiet_speech(tmp_path: Path) -> None:
    path = write_audio(tmp_path / "audio", synthesize_speech(CLOSING) * np.float32(0.02))

    assert "next meeting" in join_text(transcribe_with_tiny(path))


@pytest.mark.parametrize(
    "samples",
    [create_silence(8), create_noise(8), create_music(8), create_noise(0.01)],
    ids=["silence", "noise", "music", "one frame"],
)
def test_invents_no_text_without_speech(tmp_path: Path, samples: FloatArray) -> None:
    assert transcribe_with_tiny(write_audio(tmp_path / "audio", samples)).segments == []


def test_progress_ascends_from_zero_to_at_most_one(reports: list[tuple[float, Checkpoint]]) -> None:
    fractions = [fraction for fraction, _ in reports]

    assert fractions == sorted(fractions)
    assert 0 == fractions[0] < fractions[-1] <= 1


def test_resumed_run_equals_an_uninterrupted_run(
    dialogue_path: Path, dialogue: Transcription, last_checkpoint: Checkpoint
) -> None:
    assert transcribe_with_tiny(dialogue_path, checkpoint=last_checkpoint) == dialogue


def test_resumed_run_does_not_recognize_finished_speech_again(
    dialogue_path: Path, last_checkpoint: Checkpoint
) -> None:
    last_checkpoint["texts"][0] = ["Saved text"]

    assert transcribe_with_tiny(dialogue_path, checkpoint=last_checkpoint).segments[0].text == "Saved text"


def test_ignores_a_checkpoint_of_other_audio(tmp_path: Path, last_checkpoint: Checkpoint) -> None:
    path = write_audio(tmp_path / "audio", create_silence(3))

    assert transcribe_with_tiny(path, checkpoint=last_checkpoint).segments == []


def test_exception_from_on_progress_aborts(dialogue_path: Path) -> None:
    def abort_transcription(fraction: float, checkpoint: Checkpoint) -> None:
        raise AbortError

    with pytest.raises(AbortError):
        transcribe_with_tiny(dialogue_path, on_progress=abort_transcription)


def test_rejects_audio_over_the_duration_limit(dialogue_path: Path, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(pipeline, "MAX_DURATION_SEC", 5)

    with pytest.raises(UnsupportedAudioError, match="longer than 5 s"):
        transcribe_with_tiny(dialogue_path)


def test_missing_model_error_names_the_download_command(dialogue_path: Path, tmp_path: Path) -> None:
    with pytest.raises(ModelNotDownloadedError, match="download-models --model medium"):
        transcribe_audio(dialogue_path, model_directory=tmp_path, model_name="medium")


def test_importing_the_package_loads_no_inference_library() -> None:
    script = "import sys, councilbook.transcription.commands; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"av", "moonshine_voice", "numpy", "onnxruntime"}.isdisjoint(module_names)
