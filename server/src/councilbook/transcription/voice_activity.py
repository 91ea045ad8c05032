"""Speech detection with Silero VAD."""

from pathlib import Path

import numpy as np

from councilbook.transcription.inference import create_session
from councilbook.transcription.sample_file import FloatArray, SampleFile, normalize_level
from councilbook.transcription.types import SAMPLE_RATE, Span

FRAME_SIZE = 512
CONTEXT_SIZE = 64
STATE_SHAPE = (1, 1, 128)
BLOCK_SIZE = 1024 * FRAME_SIZE
# The model is recurrent. Each block starts with this much of the previous one, so blocks are independent.
WARM_UP_SIZE = 64 * FRAME_SIZE
INPUT_LEVEL_DBFS = -26

# Low, to keep distant speech; segmentation later drops what never becomes certain.
ONSET_THRESHOLD = 0.3
OFFSET_THRESHOLD = 0.12
MIN_SPEECH_SIZE = int(0.15 * SAMPLE_RATE)


class VoiceActivityDetector:
    def __init__(self, model_path: Path) -> None:
        self._session = create_session(model_path)

    def compute_probabilities(self, audio: SampleFile, block_start: int) -> FloatArray:
        """Return the speech probability of each frame in the `BLOCK_SIZE` samples from `block_start`."""
        warm_up_size = min(block_start, WARM_UP_SIZE)
        samples = audio.read_samples(Span(block_start - warm_up_size, block_start + BLOCK_SIZE))
        samples = normalize_level(samples, INPUT_LEVEL_DBFS)
        padded = np.pad(samples, (CONTEXT_SIZE, -len(samples) % FRAME_SIZE))
        frames = np.lib.stride_tricks.sliding_window_view(padded, CONTEXT_SIZE + FRAME_SIZE)[::FRAME_SIZE]
        state = np.zeros(STATE_SHAPE, dtype=np.float32)
        inputs = {"input": np.ascontiguousarray(frames), "h": state, "c": state}
        probabilities: FloatArray = self._session.run(["speech_probs"], inputs)[0]
        return probabilities[warm_up_size // FRAME_SIZE :]


def find_speech_spans(probabilities: FloatArray, sample_count: int) -> list[Span]:
    """Return each run of frames above `OFFSET_THRESHOLD` that reaches `ONSET_THRESHOLD`."""
    is_active = np.concatenate([[False], probabilities >= OFFSET_THRESHOLD, [False]])
    runs = np.flatnonzero(np.diff(is_active)).reshape(-1, 2).tolist()
    spans = [
        Span(start * FRAME_SIZE, min(end * FRAME_SIZE, sample_count))
        for start, end in runs
        if probabilities[start:end].max() >= ONSET_THRESHOLD
    ]
    return [span for span in spans if span.sample_count >= MIN_SPEECH_SIZE]
