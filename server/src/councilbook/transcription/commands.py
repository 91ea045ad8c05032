"""The `download-models` and `transcribe-audio` commands."""

import json
from pathlib import Path

import click

from councilbook.transcription import transcribe_audio
from councilbook.transcription.errors import (
    ModelDownloadError,
    ModelNotDownloadedError,
    UnsupportedAudioError,
)
from councilbook.transcription.model_files import (
    DEFAULT_MODEL_DIRECTORY,
    get_model_directory,
    list_missing_models,
)
from councilbook.transcription.types import MODEL_NAMES, ModelName, Segment

__all__ = [
    "DEFAULT_MODEL_DIRECTORY",
    "download_models_command",
    "format_segments",
    "transcribe_audio_command",
]


@click.command("download-models")
@click.option(
    "--model",
    "model_name",
    type=click.Choice(MODEL_NAMES),
    envvar="SPEECH_MODEL",
    default="medium",
    show_default=True,
    show_envvar=True,
    help="The recognition model.",
)
def download_models_command(model_name: ModelName) -> None:
    """Download the speech models that MODEL_DIRECTORY (default: server/models) lacks."""
    model_directory = get_model_directory()
    for entry in list_missing_models(model_directory, model_name):
        # Deferred so that the other commands do not load the inference libraries.
        from councilbook.transcription.download import download_model

        click.echo(f"Downloading {entry}", err=True)
        try:
            download_model(model_directory, entry)
        except ModelDownloadError as error:
            raise click.ClickException(str(error)) from error
    click.echo(f"Speech model {model_name} is ready in {model_directory}", err=True)


@click.command("transcribe-audio")
@click.argument("audio_file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--speaker-count", type=click.IntRange(min=1), help="The number of people present.")
@click.option(
    "--model",
    "model_name",
    type=click.Choice(MODEL_NAMES),
    envvar="SPEECH_MODEL",
    show_envvar=True,
    help="The recognition model. Default: the largest one that is downloaded.",
)
def transcribe_audio_command(
    audio_file: Path, speaker_count: int | None, model_name: ModelName | None
) -> None:
    """Print the segments of AUDIO_FILE (ADTS, MP4 or WebM) as JSON."""
    model_directory = get_model_directory()
    if model_name is None:
        model_name = _find_largest_model(model_directory)
        click.echo(f"Using speech model {model_name}, the largest one that is downloaded", err=True)
    try:
        transcription = transcribe_audio(
            audio_file, model_directory=model_directory, model_name=model_name, speaker_count=speaker_count
        )
    except (ModelNotDownloadedError, UnsupportedAudioError) as error:
        raise click.ClickException(str(error)) from error
    click.echo(format_segments(transcription.segments))


def format_segments(segments: list[Segment]) -> str:
    """Serialize `segments` as JSON with the API's field names."""
    rows = [
        {
            "startSec": segment.start_sec,
            "endSec": segment.end_sec,
            "speaker": segment.speaker,
            "text": segment.text,
        }
        for segment in segments
    ]
    return json.dumps(rows, indent=2)


def _find_largest_model(model_directory: Path) -> ModelName:
    for model_name in reversed(MODEL_NAMES):
        if not list_missing_models(model_directory, model_name):
            return model_name
    raise click.ClickException(
        f"{model_directory} has no speech model; run `councilbook download-models --model tiny` (or medium)"
    )
