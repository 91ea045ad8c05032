"""Speech to text with Moonshine."""

import os
import threading
from collections.abc import Sequence
from pathlib import Path

import numpy as np
from moonshine_voice import ModelArch, Transcriber

from councilbook.transcription.sample_file import FloatArray, normalize_level
from councilbook.transcription.types import SAMPLE_RATE, ModelName

ARCHITECTURES = {"tiny": ModelArch.TINY, "medium": ModelArch.MEDIUM_STREAMING}
INPUT_LEVEL_DBFS = -23
# The library drops an incomplete last block of up to 80 ms.
TRAILING_SILENCE_SIZE = int(0.12 * SAMPLE_RATE)


class Recognizer:
    """Thread-safe. A `Transcriber` serializes its calls, so each thread loads its own."""

    def __init__(self, model_path: Path, model_name: ModelName, key_terms: Sequence[str]) -> None:
        self._model_path = model_path
        self._model_name = model_name
        self._key_terms = key_terms
        self._transcribers: dict[int, Transcriber] = {}

    def recognize_speech(self, samples: FloatArray) -> str:
        samples = np.pad(normalize_level(samples, INPUT_LEVEL_DBFS), (0, TRAILING_SILENCE_SIZE))
        transcript = self._get_transcriber().transcribe_without_streaming(samples.tolist(), SAMPLE_RATE)
        return " ".join(line.text.strip() for line in transcript.lines).strip()

    def close(self) -> None:
        for transcriber in self._transcribers.values():
            transcriber.close()

    def _get_transcriber(self) -> Transcriber:
        thread_id = threading.get_ident()
        if thread_id not in self._transcribers:
            self._transcribers[thread_id] = self._load_transcriber()
        return self._transcribers[thread_id]

    def _load_transcriber(self) -> Transcriber:
        # Without this, each transcriber starts a thread pool of its own and the pools compete.
        os.environ.setdefault("MOONSHINE_ORT_SINGLE_THREAD", "1")
        options = {
            "vad_threshold": 0,  # The input is one turn; the library must not segment it again.
            "vad_max_segment_duration": 60,
            "return_audio_data": "false",
        }
        transcriber = Transcriber(self._model_path, ARCHITECTURES[self._model_name], options=options)
        if self._model_name == "medium":  # Only streaming architectures accept key terms.
            transcriber.set_keyterms([term.replace(",", " ") for term in self._key_terms])
        return transcriber
