"""Synthesized audio, and helpers that write it in the formats that phones upload."""

import io
import subprocess
import wave
from functools import cache
from pathlib import Path

import av
import numpy as np
from scipy import signal

from councilbook.transcription.sample_file import FloatArray, SampleFile, quantize_samples
from councilbook.transcription.types import SAMPLE_RATE

MALE_VOICE = "en-us"
FEMALE_VOICE = "en-us+f3"
CODECS = {"adts": "aac", "mp4": "aac", "webm": "libopus"}


@cache
def synthesize_speech(text: str, voice: str = MALE_VOICE) -> FloatArray:
    wav_bytes = subprocess.check_output(["espeak-ng", "-v", voice, "-s", "150", "--stdout", text])
    with wave.open(io.BytesIO(wav_bytes)) as wav:
        samples = np.frombuffer(wav.readframes(wav.getnframes()), dtype=np.int16) / 65_536
        return np.asarray(signal.resample_poly(samples, SAMPLE_RATE, wav.getframerate()), dtype=np.float32)


def create_silence(duration_sec: float) -> FloatArray:
    return np.zeros(int(duration_sec * SAMPLE_RATE), dtype=np.float32)


def create_noise(duration_sec: float, level: float = 0.05) -> FloatArray:
    return np.random.default_rng(0).normal(0, level, int(duration_sec * SAMPLE_RATE)).astype(np.float32)


def create_music(duration_sec: float) -> FloatArray:
    """Return major chords with a piano's decay, two a second."""
    times = np.arange(SAMPLE_RATE // 2) / SAMPLE_RATE
    chords = []
    for semitones in np.random.default_rng(0).choice([0, 2, 4, 5, 7, 9], int(duration_sec * 2)):
        phases = 2 * np.pi * 220 * 2 ** (semitones / 12) * np.outer([1, 1.26, 1.5], times)
        tone = sum(np.sin(harmonic * phases).sum(axis=0) / harmonic for harmonic in range(1, 9))
        chords.append(0.05 * tone * np.exp(-5 * times))
    return np.concatenate(chords).astype(np.float32)


def create_sample_file(samples: FloatArray) -> SampleFile:
    sample_file = SampleFile(io.BytesIO())
    sample_file.append_samples(quantize_samples(samples))
    return sample_file


def write_audio(
    path: Path, samples: FloatArray, container_format: str = "adts", sample_rate: int = SAMPLE_RATE
) -> Path:
    with av.open(path, "w", format=container_format) as container:
        stream = container.add_stream(CODECS.get(container_format, "pcm_s16le"), sample_rate, layout="mono")
        assert isinstance(stream, av.AudioStream)
        frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="flt", layout="mono")
        frame.sample_rate = SAMPLE_RATE
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return path
