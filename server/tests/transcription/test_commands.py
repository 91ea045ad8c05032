import json
from pathlib import Path
from unittest.mock import Mock

import pytest
from click.testing import CliRunner

from councilbook.transcription import DEFAULT_MODEL_DIRECTORY, ModelName, Transcription, commands, download
from councilbook.transcription.commands import download_models_command, transcribe_audio_command
from councilbook.transcription.model_files import RECOGNITION_MODELS, SPEAKER_MODEL, VOICE_ACTIVITY_MODEL
from tests.transcription.signals import synthesize_speech, write_audio


def create_runner(model_directory: Path, speech_model: str | None = None) -> CliRunner:
    return CliRunner(env={"MODEL_DIRECTORY": str(model_directory), "SPEECH_MODEL": speech_model})


@pytest.fixture
def audio_file(tmp_path: Path) -> str:
    return str(write_audio(tmp_path / "audio", synthesize_speech("Good evening everyone.")))


@pytest.fixture
def model_directory(tmp_path: Path) -> Path:
    """A directory with every entry except the recognition models."""
    for entry in (VOICE_ACTIVITY_MODEL, SPEAKER_MODEL):
        (tmp_path / entry).touch()
    return tmp_path


def test_transcribe_audio_prints_segments_as_json(audio_file: str) -> None:
    result = create_runner(DEFAULT_MODEL_DIRECTORY, "tiny").invoke(transcribe_audio_command, [audio_file])

    [segment] = json.loads(result.stdout)
    assert list(segment) == ["startSec", "endSec", "speaker", "text"]


@pytest.mark.parametrize(("downloaded", "expected"), [(["tiny"], "tiny"), (["tiny", "medium"], "medium")])
def test_transcribe_audio_defaults_to_the_largest_downloaded_model(
    audio_file: str,
    model_directory: Path,
    monkeypatch: pytest.MonkeyPatch,
    downloaded: list[str],
    expected: str,
) -> None:
    for model_name, entry in RECOGNITION_MODELS.items():
        if model_name in downloaded:
            (model_directory / entry).mkdir()
    monkeypatch.setattr(commands, "transcribe_audio", Mock(return_value=Transcription(1, [])))

    result = create_runner(model_directory).invoke(transcribe_audio_command, [audio_file])

    assert f"Using speech model {expected}" in result.stderr


def test_transcribe_audio_without_a_model_says_how_to_download_one(audio_file: str, tmp_path: Path) -> None:
    result = create_runner(tmp_path).invoke(transcribe_audio_command, [audio_file])

    assert result.exit_code == 1
    assert "councilbook download-models" in result.stderr


def test_transcribe_audio_reports_an_unsupported_file() -> None:
    result = create_runner(DEFAULT_MODEL_DIRECTORY, "tiny").invoke(transcribe_audio_command, [__file__])

    assert result.exit_code == 1
    assert "not readable as ADTS, MP4 or WebM" in result.stderr


@pytest.mark.parametrize(("speech_model", "expected"), [(None, "medium"), ("tiny", "tiny")])
def test_download_models_fetches_only_what_the_selected_model_lacks(
    model_directory: Path, monkeypatch: pytest.MonkeyPatch, speech_model: str | None, expected: ModelName
) -> None:
    download_model = Mock()
    monkeypatch.setattr(download, "download_model", download_model)

    create_runner(model_directory, speech_model).invoke(download_models_command)

    download_model.assert_called_once_with(model_directory, RECOGNITION_MODELS[expected])
