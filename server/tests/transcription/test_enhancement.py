import numpy as np
import pytest
from scipy import signal

from councilbook.transcription.enhancement import (
    MAX_BLOCK_SIZE,
    enhance_block,
    enhance_speech,
    split_into_blocks,
)
from councilbook.transcription.sample_file import FloatArray
from councilbook.transcription.types import SAMPLE_RATE
from tests.transcription.signals import create_noise, create_sample_file, synthesize_speech

TEXT = "We agreed to move the dinner to Friday. The youth will set up the tables, and we will clean the hall."


def measure_correlation(actual: FloatArray, expected: FloatArray) -> float:
    return float(np.corrcoef(actual, expected)[0, 1])


def test_reduces_steady_noise() -> None:
    speech = synthesize_speech(TEXT)
    noisy = speech + create_noise(20, level=0.02)[: len(speech)]

    assert measure_correlation(enhance_speech(noisy), speech) > measure_correlation(noisy, speech) + 0.02


def test_reduces_reverberation() -> None:
    speech = synthesize_speech(TEXT)
    impulse_response = create_noise(0.5, level=0.03) * np.exp(-np.linspace(0, 6.9, SAMPLE_RATE // 2))
    impulse_response[0] = 1
    reverberant = signal.fftconvolve(speech, impulse_response)[: len(speech)].astype(np.float32)

    assert measure_correlation(enhance_speech(reverberant), speech) > measure_correlation(reverberant, speech)


def test_leaves_clean_speech_nearly_unchanged() -> None:
    speech = synthesize_speech(TEXT)

    assert measure_correlation(enhance_speech(speech), speech) > 0.9


@pytest.mark.parametrize("sample_count", [1, 3 * SAMPLE_RATE + 1, MAX_BLOCK_SIZE + 1])
def test_blocks_keep_the_sample_count(sample_count: int) -> None:
    audio = create_sample_file(np.zeros(sample_count, dtype=np.float32))

    assert sum(len(enhance_block(audio, block)) for block in split_into_blocks(sample_count)) == sample_count
