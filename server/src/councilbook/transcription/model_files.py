"""Layout of the model directory.

Each entry appears through one atomic rename, so an entry that exists is complete. Its name carries
the source's version and must change with its content, so that an existing directory is upgraded.
"""

import os
from pathlib import Path

from councilbook.transcription.types import ModelName

VOICE_ACTIVITY_MODEL = "silero-vad-6.3.onnx"
SPEAKER_MODEL = "resemblyzer-0.1.4.onnx"
RECOGNITION_MODELS: dict[ModelName, str] = {
    "tiny": "moonshine-js-0.1.29-tiny",
    "medium": "moonshine-voice-0.1.6-medium",
}


def get_model_directory() -> Path:
    """Return the `MODEL_DIRECTORY` environment variable, or `server/models` when it is unset."""
    return Path(os.environ.get("MODEL_DIRECTORY") or Path(__file__).parents[3] / "models")


DEFAULT_MODEL_DIRECTORY = get_model_directory()


def list_missing_models(model_directory: Path, model_name: ModelName) -> list[str]:
    """Return the entries that transcribing with `model_name` needs and `model_directory` lacks."""
    required_entries = [VOICE_ACTIVITY_MODEL, SPEAKER_MODEL, RECOGNITION_MODELS[model_name]]
    return [entry for entry in required_entries if not (model_directory / entry).exists()]
