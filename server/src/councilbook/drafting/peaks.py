"""Selects outcomes in a general meeting, where many neighboring sentences score alike."""

import numpy as np

from councilbook.drafting.linear_model import Scores
from councilbook.drafting.transcript import Thread, Transcript

SUPPRESSION_SEC = 20.0
SUPPRESSION_PENALTY = 0.9


def find_peaks(transcript: Transcript, scores: Scores) -> list[tuple[int, float]]:
    """Return the index and score of each positive peak, best first; a peak lowers its neighbors' scores."""
    starts = np.array([sentence.start_sec for sentence in transcript.sentences])
    ends = np.array([sentence.end_sec for sentence in transcript.sentences])
    remaining = scores.copy()
    peaks = []
    while remaining.max() > 0:
        index = int(remaining.argmax())
        peaks.append((index, float(remaining[index])))
        is_near = (ends > starts[index] - SUPPRESSION_SEC) & (starts < ends[index] + SUPPRESSION_SEC)
        remaining[is_near] -= SUPPRESSION_PENALTY
        remaining[index] = -np.inf
    return peaks


def collect_peaks(transcript: Transcript, scores: Scores) -> list[Thread]:
    return [Thread([transcript.sentences[index]]) for index, _ in sorted(find_peaks(transcript, scores))]
