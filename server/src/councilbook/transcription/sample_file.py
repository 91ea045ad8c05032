"""Decoded audio on disk, so that memory use does not grow with a recording's length."""

import threading
from typing import IO

import numpy as np
from numpy.typing import NDArray

from councilbook.transcription.types import Span

FloatArray = NDArray[np.float32]

BYTES_PER_SAMPLE = 2
FULL_SCALE = 32_768


class SampleFile:
    """16-bit mono samples in `file`. Any thread may read."""

    def __init__(self, file: IO[bytes]) -> None:
        self._file = file
        self._lock = threading.Lock()
        self.sample_count = 0

    def append_samples(self, samples: NDArray[np.int16]) -> None:
        with self._lock:
            self._file.seek(self.sample_count * BYTES_PER_SAMPLE)
            self._file.write(samples.tobytes())
            self.sample_count += len(samples)

    def read_samples(self, span: Span) -> FloatArray:
        """Return the samples of `span` in the range -1 to 1, cut short at the end of the file."""
        with self._lock:
            self._file.seek(span.start * BYTES_PER_SAMPLE)
            data = self._file.read(span.sample_count * BYTES_PER_SAMPLE)
        return np.frombuffer(data, dtype=np.int16).astype(np.float32) / np.float32(FULL_SCALE)


def quantize_samples(samples: FloatArray) -> NDArray[np.int16]:
    return np.clip(np.rint(samples * FULL_SCALE), -FULL_SCALE, FULL_SCALE - 1).astype(np.int16)


def normalize_level(samples: FloatArray, level_dbfs: float) -> FloatArray:
    """Scale `samples` to a root mean square of `level_dbfs`."""
    current_level = float(np.sqrt(np.mean(np.square(samples))))
    return samples * np.float32(10 ** (level_dbfs / 20) / max(current_level, 1 / FULL_SCALE))
