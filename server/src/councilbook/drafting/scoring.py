"""Scores each sentence as a decision and as an action item."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from councilbook.drafting.cues import Cue
from councilbook.drafting.transcript import Transcript

Scores = NDArray[np.float64]

DISQUALIFYING_CUES = (
    Cue.PROCEDURE,
    Cue.FIGURE_OF_SPEECH,
    Cue.HYPOTHETICAL,
    Cue.QUOTATION,
    Cue.DEFERRAL,
    Cue.SCRIPTURE,
)
ACTION_CUES = (Cue.COMMITMENT, Cue.VOLUNTEERING, Cue.REQUEST, Cue.OPEN_REQUEST, Cue.ASSIGNMENT)
DECISION_CUES = (Cue.RESOLUTION,)


@dataclass(frozen=True)
class SentenceScores:
    """One value for each sentence; a positive value selects the sentence."""

    decision: Scores
    action_item: Scores


def score_cues(transcript: Transcript, cues: tuple[Cue, ...]) -> Scores:
    return np.array(
        [
            1.0
            if sentence.has_cue(*cues)
            and not sentence.has_cue(*DISQUALIFYING_CUES)
            and sentence.index not in transcript.prayer_indexes
            else -1.0
            for sentence in transcript.sentences
        ]
    )


def score_sentences(transcript: Transcript) -> SentenceScores:
    return SentenceScores(score_cues(transcript, DECISION_CUES), score_cues(transcript, ACTION_CUES))
