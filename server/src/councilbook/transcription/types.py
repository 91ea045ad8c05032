"""Types shared by the package and its callers."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Literal

ModelName = Literal["tiny", "medium"]
MODEL_NAMES: tuple[ModelName, ...] = ("tiny", "medium")  # In ascending order of size.

Checkpoint = dict[str, Any]
ProgressCallback = Callable[[float, Checkpoint], None]

SAMPLE_RATE = 16_000


@dataclass(frozen=True)
class Segment:
    start_sec: float
    end_sec: float
    speaker: str
    text: str


@dataclass(frozen=True)
class Transcription:
    duration_sec: float
    segments: list[Segment]


@dataclass(frozen=True)
class Span:
    """A half-open range of sample indices."""

    start: int
    end: int

    @property
    def sample_count(self) -> int:
        return self.end - self.start


@dataclass(frozen=True)
class Turn(Span):
    """Speech by one speaker."""

    speaker_index: int


# Contiguous turns between two pauses, short enough to recognize in one call.
Utterance = list[Turn]


@dataclass(frozen=True)
class Word:
    text: str
    # Near the middle of the word, relative to the samples that were recognized.
    time_sec: float
