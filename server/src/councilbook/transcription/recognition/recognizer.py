"""The interface that both recognition models implement."""

from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager
from pathlib import Path
from typing import Protocol

from councilbook.transcription.model_files import RECOGNITION_MODELS
from councilbook.transcription.recognition.medium import MediumRecognizer
from councilbook.transcription.recognition.tiny import TinyRecognizer
from councilbook.transcription.sample_file import FloatArray
from councilbook.transcription.types import ModelName, Word


class Recognizer(Protocol):
    def recognize_speech(self, samples: FloatArray) -> list[Word]:
        """Return the words in `samples`. Any thread may call this."""


@contextmanager
def open_recognizer(
    model_directory: Path, model_name: ModelName, key_terms: Sequence[str]
) -> Iterator[Recognizer]:
    model_path = model_directory / RECOGNITION_MODELS[model_name]
    if model_name == "tiny":
        yield TinyRecognizer(model_path)
    else:
        with closing(MediumRecognizer(model_path, key_terms)) as recognizer:
            yield recognizer
