"""Reduction of reverberation and steady noise, for a phone that lies on a table."""

from itertools import pairwise

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray
from scipy import fft, ndimage

from councilbook.transcription.sample_file import FloatArray, SampleFile
from councilbook.transcription.types import SAMPLE_RATE, Span

Spectrogram = NDArray[np.complex64]  # Axes: frame, frequency bin.

MAX_BLOCK_SIZE = 60 * SAMPLE_RATE
BLOCK_CONTEXT_SIZE = SAMPLE_RATE // 2

FRAME_STEP = 256
FRAME_SIZE = 2 * FRAME_STEP
WINDOW = np.sqrt(np.hanning(FRAME_SIZE + 1)[:-1]).astype(np.float32)
MIN_POWER = 1e-12
MIN_SAMPLE_COUNT = 2 * SAMPLE_RATE

PREDICTION_DELAY_FRAMES = 2
PREDICTION_TAP_COUNT = 16
PREDICTION_ITERATION_COUNT = 2
PREDICTED_BIN_COUNT = FRAME_SIZE * 4000 // SAMPLE_RATE  # Above 4 kHz there is little reverberant energy.
PREDICTION_POWER_FLOOR = 0.3  # Relative to the bin's mean. It keeps noise-only frames from dominating.

NOISE_SMOOTHING_FRAMES = 6
NOISE_PERCENTILE = 10
NOISE_SCALE = 2.7  # A low percentile underestimates the mean noise power.
SNR_SMOOTHING = 0.8
MIN_GAIN = 0.3  # Deeper suppression adds artifacts that cost more words than the noise does.


def split_into_blocks(sample_count: int) -> list[Span]:
    """Return blocks of equal size, so that the last one is not too short for its estimates."""
    block_count = -(-sample_count // MAX_BLOCK_SIZE)
    boundaries = [index * sample_count // block_count for index in range(block_count + 1)]
    return [Span(start, end) for start, end in pairwise(boundaries)]


def enhance_block(audio: SampleFile, block: Span) -> FloatArray:
    """Return the enhanced samples of `block`. Context on both sides keeps adjacent blocks continuous."""
    context_size = min(block.start, BLOCK_CONTEXT_SIZE)
    samples = audio.read_samples(Span(block.start - context_size, block.end + BLOCK_CONTEXT_SIZE))
    return enhance_speech(samples)[context_size : context_size + block.sample_count]


def enhance_speech(samples: FloatArray) -> FloatArray:
    """Return as many samples as given. The room and the noise are assumed constant within `samples`."""
    if len(samples) < MIN_SAMPLE_COUNT:  # Too short to estimate either.
        return samples
    spectrogram = _compute_spectrogram(samples)
    for bin_index in range(PREDICTED_BIN_COUNT):
        spectrogram[:, bin_index] = _subtract_reverberation(spectrogram[:, bin_index])
    spectrogram *= _compute_suppression_gain(np.abs(spectrogram) ** 2)
    return _synthesize_samples(spectrogram)[: len(samples)]


def _compute_spectrogram(samples: FloatArray) -> Spectrogram:
    frames = sliding_window_view(np.pad(samples, (FRAME_STEP, FRAME_SIZE)), FRAME_SIZE)[::FRAME_STEP]
    return np.asarray(fft.rfft(frames * WINDOW))


def _synthesize_samples(spectrogram: Spectrogram) -> FloatArray:
    frames = fft.irfft(spectrogram) * WINDOW
    return np.ravel(frames[:-1, FRAME_STEP:] + frames[1:, :FRAME_STEP])


def _subtract_reverberation(observed: Spectrogram) -> Spectrogram:
    """Weighted prediction error (WPE): remove from one bin what its earlier frames linearly predict."""
    padded = np.pad(observed, (PREDICTION_DELAY_FRAMES + PREDICTION_TAP_COUNT - 1, 0))
    history = sliding_window_view(padded, len(observed))[:PREDICTION_TAP_COUNT].copy()
    history_conjugate = history.conj().T
    power_floor = PREDICTION_POWER_FLOOR * np.mean(np.abs(observed) ** 2) + MIN_POWER
    regularization = 1e-4 * len(observed) * np.eye(PREDICTION_TAP_COUNT, dtype=np.float32)
    direct = observed
    for _ in range(PREDICTION_ITERATION_COUNT):
        weighted_history = history * (1 / np.maximum(np.abs(direct) ** 2, power_floor))
        covariance = weighted_history @ history_conjugate + regularization
        taps = np.linalg.solve(covariance, weighted_history @ observed.conj())
        direct = np.asarray(observed - taps.conj() @ history, dtype=np.complex64)
    return direct


def _compute_suppression_gain(power: FloatArray) -> FloatArray:
    smoothed_power = ndimage.uniform_filter1d(power, NOISE_SMOOTHING_FRAMES, axis=0)
    noise_power = NOISE_SCALE * np.percentile(smoothed_power, NOISE_PERCENTILE, axis=0)
    posterior_snr = power / np.maximum(noise_power, MIN_POWER)
    # The recursion lags, which clips onsets; averaging both directions cancels the lag.
    wiener_gain = (_track_wiener_gain(posterior_snr) + _track_wiener_gain(posterior_snr[::-1])[::-1]) / 2
    return np.asarray(np.maximum(np.sqrt(wiener_gain), MIN_GAIN), dtype=np.float32)


def _track_wiener_gain(posterior_snr: FloatArray) -> FloatArray:
    """Decision-directed estimate: blend each frame's SNR with the previous frame's output."""
    instant_snr = (1 - SNR_SMOOTHING) * np.maximum(posterior_snr - 1, 0)
    gain = np.empty_like(posterior_snr)
    previous_snr = np.zeros_like(posterior_snr[0])
    for index in range(len(gain)):
        prior_snr = SNR_SMOOTHING * previous_snr + instant_snr[index]
        gain[index] = prior_snr / (1 + prior_snr)
        previous_snr = gain[index] * posterior_snr[index]
    return gain
