"""Speech recognition with speaker labels: an audio file in, timed segments out."""

from collections.abc import Sequence
from pathlib import Path

from councilbook.transcription.errors import (
    ModelDownloadError,
    ModelNotDownloadedError,
    UnsupportedAudioError,
)
from councilbook.transcription.model_files import DEFAULT_MODEL_DIRECTORY, get_model_directory
from councilbook.transcription.types import Checkpoint, ModelName, ProgressCallback, Segment, Transcription

__all__ = [
    "DEFAULT_MODEL_DIRECTORY",
    "Checkpoint",
    "ModelDownloadError",
    "ModelName",
    "ModelNotDownloadedError",
    "ProgressCallback",
    "Segment",
    "Transcription",
    "UnsupportedAudioError",
    "get_model_directory",
    "transcribe_audio",
]


def transcribe_audio(
    audio_path: Path,
    *,
    model_directory: Path,
    model_name: ModelName,
    speaker_count: int | None = None,
    key_terms: Sequence[str] = (),
    checkpoint: Checkpoint | None = None,
    on_progress: ProgressCallback | None = None,
) -> Transcription:
    """Transcribe an ADTS, MP4 or WebM file.

    Args:
        speaker_count: An upper bound on the number of speakers, such as the attendance.
        key_terms: Names and terms to favor. Tiny ignores them.
        checkpoint: A value that `on_progress` received earlier. One from other audio is ignored.
        on_progress: Called on the calling thread, at most once a second, with the completed fraction
            and a JSON-serializable checkpoint. An exception from it aborts the transcription.

    Raises:
        UnsupportedAudioError: `audio_path` has no decodable audio.
        ModelNotDownloadedError: `model_directory` lacks `model_name`.
    """
    # Deferred so that the API process, which never transcribes, does not load the inference libraries.
    from councilbook.transcription.pipeline import run_pipeline

    return run_pipeline(
        audio_path,
        model_directory=model_directory,
        model_name=model_name,
        speaker_count=speaker_count,
        key_terms=key_terms,
        checkpoint=checkpoint,
        on_progress=on_progress,
    )
