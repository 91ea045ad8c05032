"""The resumable part of a transcription."""

from dataclasses import dataclass, field
from typing import Self

from councilbook.transcription.types import Checkpoint, Turn, Utterance

CHECKPOINT_VERSION = 1


@dataclass
class TranscriptionState:
    # The length of the audio that `utterances` describes; zero until they are known.
    sample_count: int = 0
    utterances: list[Utterance] = field(default_factory=list)
    # The text of each turn of the first `len(texts)` utterances.
    texts: list[list[str]] = field(default_factory=list)

    @classmethod
    def from_checkpoint(cls, checkpoint: Checkpoint | None) -> Self:
        """Restore a state. A missing checkpoint, or one of another version, gives the initial state."""
        if not checkpoint or checkpoint.get("version") != CHECKPOINT_VERSION:
            return cls()
        utterances = [[Turn(*row) for row in rows] for rows in checkpoint["utterances"]]
        return cls(checkpoint["sample_count"], utterances, list(checkpoint["texts"]))

    def to_checkpoint(self) -> Checkpoint:
        return {
            "version": CHECKPOINT_VERSION,
            "sample_count": self.sample_count,
            "utterances": [
                [[turn.start, turn.end, turn.speaker_index] for turn in turns] for turns in self.utterances
            ],
            "texts": list(self.texts),
        }
