"""Speaker embeddings of short windows of speech, with Resemblyzer's encoder."""

import math
from collections.abc import Sequence
from pathlib import Path

import numpy as np

from councilbook.transcription.inference import create_session
from councilbook.transcription.sample_file import FloatArray, SampleFile, normalize_level
from councilbook.transcription.types import SAMPLE_RATE, Span

WINDOW_SIZE = int(1.2 * SAMPLE_RATE)
WINDOW_STEP = int(0.6 * SAMPLE_RATE)
BATCH_SIZE = 32

# The features that the encoder was trained on.
FFT_SIZE = 400
FFT_STEP = 160
MEL_BAND_COUNT = 40
INPUT_LEVEL_DBFS = -22


def split_into_windows(span: Span) -> list[Span]:
    """Cover `span` with evenly spaced windows; a short span is its own window."""
    if span.sample_count <= WINDOW_SIZE:
        return [span]
    window_count = math.ceil((span.sample_count - WINDOW_SIZE) / WINDOW_STEP) + 1
    starts = np.linspace(span.start, span.end - WINDOW_SIZE, window_count).astype(int).tolist()
    return [Span(start, start + WINDOW_SIZE) for start in starts]


class SpeakerEncoder:
    def __init__(self, model_path: Path) -> None:
        self._session = create_session(model_path)
        self._mel_filters = _create_mel_filters()
        self._hann_window = np.hanning(FFT_SIZE + 1)[:-1].astype(np.float32)

    def embed_windows(self, audio: SampleFile, windows: Sequence[Span]) -> FloatArray:
        """Return one unit-length row per window."""
        spectrograms = [self._compute_mel_spectrogram(audio.read_samples(window)) for window in windows]
        frame_counts = np.array([len(spectrogram) for spectrogram in spectrograms], dtype=np.int32)
        batch = np.zeros((frame_counts.max(), len(windows), MEL_BAND_COUNT), dtype=np.float32)
        for index, spectrogram in enumerate(spectrograms):
            batch[: len(spectrogram), index] = spectrogram
        embeddings: FloatArray = self._session.run(None, {"mel": batch, "frame_counts": frame_counts})[0]
        return embeddings

    def _compute_mel_spectrogram(self, samples: FloatArray) -> FloatArray:
        samples = normalize_level(samples, INPUT_LEVEL_DBFS)
        frames = np.lib.stride_tricks.sliding_window_view(samples, FFT_SIZE)[::FFT_STEP]
        power = np.abs(np.fft.rfft(frames * self._hann_window)) ** 2
        return np.asarray(power @ self._mel_filters.T, dtype=np.float32)


def _create_mel_filters() -> FloatArray:
    """Return area-normalized triangular filters on Slaney's mel scale, as librosa defines them."""
    # The scale is linear up to 1 kHz (15 mel) and logarithmic above.
    log_step = math.log(6.4) / 27
    mels = np.linspace(0, 15 + math.log(SAMPLE_RATE / 2 / 1000) / log_step, MEL_BAND_COUNT + 2)
    edges_hz = np.where(mels < 15, mels * 1000 / 15, 1000 * np.exp(log_step * (mels - 15)))
    bin_frequencies = np.fft.rfftfreq(FFT_SIZE, 1 / SAMPLE_RATE)
    filters = [
        np.interp(bin_frequencies, [low, center, high], [0, 2 / (high - low), 0])
        for low, center, high in zip(edges_hz, edges_hz[1:], edges_hz[2:], strict=False)
    ]
    return np.array(filters, dtype=np.float32)
