"""Audio files for tests."""

import io
from pathlib import Path

import av
import numpy as np

SPEECH_PATH = Path(__file__).parents[1] / "recordings" / "data" / "meeting.aac"
CODECS = {"adts": "aac", "ipod": "aac", "webm": "libopus", "wav": "pcm_s16le", "mp3": "libmp3lame"}


def encode_tone(duration_sec, *, container_format="adts", sample_rate=48_000, frequency_hz=440):
    """Returns a mono sine wave. A frequency of 0 gives digital silence."""
    samples = 0.3 * np.sin(
        2 * np.pi * frequency_hz * np.arange(int(duration_sec * sample_rate)) / sample_rate
    )
    frame = av.AudioFrame.from_ndarray(samples.astype(np.float32)[np.newaxis], "fltp", "mono")
    frame.sample_rate, frame.pts = sample_rate, 0
    file = io.BytesIO()
    with av.open(file, "w", format=container_format) as container:
        stream = container.add_stream(CODECS[container_format], sample_rate, layout="mono", bit_rate=64_000)
        container.mux(stream.encode(frame) + stream.encode(None))
    return file.getvalue()


def measure_duration_sec(content):
    """Decodes all of `content`."""
    with av.open(io.BytesIO(content)) as container:
        return sum(frame.samples / frame.sample_rate for frame in container.decode(audio=0))
