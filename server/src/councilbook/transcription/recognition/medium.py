"""Moonshine Medium Streaming, through its makers' library."""

import threading
from collections.abc import Sequence
from pathlib import Path

import moonshine_voice
import numpy as np

from councilbook.transcription.sample_file import FloatArray
from councilbook.transcription.types import SAMPLE_RATE, Word

# The library consumes 512-sample hops and then 1,280-sample chunks, and drops an incomplete last one.
INPUT_ALIGNMENT = 2560
TRANSCRIBER_OPTIONS = {
    "vad_threshold": 0,  # The input is one turn, so the library must not segment it again.
    "vad_max_segment_duration": 60,
    "return_audio_data": "false",
    "word_timestamps": "true",
}


class MediumRecognizer:
    """Recognizes one turn at a time; the library spreads each call over all cores."""

    def __init__(self, model_path: Path, key_terms: Sequence[str]) -> None:
        self._lock = threading.Lock()  # A call frees the previous call's result.
        self._transcriber = moonshine_voice.Transcriber(
            model_path, moonshine_voice.ModelArch.MEDIUM_STREAMING, options=TRANSCRIBER_OPTIONS
        )
        # A comma is the library's separator and is rejected inside a term.
        terms = (" ".join(term.replace(",", " ").split()) for term in key_terms)
        if unique_terms := list(dict.fromkeys(filter(None, terms))):
            self._transcriber.set_keyterms(unique_terms)

    def recognize_speech(self, samples: FloatArray) -> list[Word]:
        aligned_samples = np.pad(samples, (0, -len(samples) % INPUT_ALIGNMENT))
        with self._lock:
            transcript = self._transcriber.transcribe_without_streaming(aligned_samples.tolist(), SAMPLE_RATE)
        return [word for line in transcript.lines for word in _list_words(line)]

    def close(self) -> None:
        self._transcriber.close()


def _list_words(line: moonshine_voice.TranscriptLine) -> list[Word]:
    texts = line.text.split()
    if line.words and len(line.words) == len(texts):
        times_sec = [(timing.start + timing.end) / 2 for timing in line.words]
    else:  # The library omits the last timing when it stops at its token limit.
        times_sec = [
            line.start_time + line.duration * (index + 0.5) / len(texts) for index in range(len(texts))
        ]
    return [Word(text, time_sec) for text, time_sec in zip(texts, times_sec, strict=True)]
