"""Beam search over an autoregressive decoder."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from councilbook.transcription.sample_file import FloatArray

START_TOKEN = 1
END_TOKEN = 2
BEAM_SIZE = 4
BEAM_THRESHOLD = 7.0  # A candidate whose log-probability is this far below the best is dropped.
MAX_LOOP_PERIOD = 12


class StepOutput(NamedTuple):
    """One row per hypothesis."""

    log_probabilities: FloatArray
    attended_frames: list[int]


# Takes each hypothesis's last token, and its parent's row in the previous call.
DecoderStep = Callable[[list[int], list[int]], StepOutput]


@dataclass(frozen=True)
class Hypothesis:
    tokens: tuple[int, ...]
    frames: tuple[int, ...]  # The encoder frame that each token attended to.
    log_probability: float
    parent_index: int = 0

    @property
    def score(self) -> float:
        """The mean log-probability per generated token."""
        return self.log_probability / (len(self.tokens) - 1)


def search_tokens(run_step: DecoderStep, max_token_count: int) -> Hypothesis:
    """Return the best hypothesis, including its start token and, if it reached one, its end token."""
    beam = [Hypothesis((START_TOKEN,), (0,), 0.0)]
    best_finished: Hypothesis | None = None
    for _ in range(max_token_count):
        output = run_step(
            [hypothesis.tokens[-1] for hypothesis in beam], [hypothesis.parent_index for hypothesis in beam]
        )
        candidates = _extend_beam(beam, output)
        for candidate in candidates[:BEAM_SIZE]:
            if candidate.tokens[-1] == END_TOKEN and (
                not best_finished or candidate.score > best_finished.score
            ):
                best_finished = candidate
        beam = [candidate for candidate in candidates if candidate.tokens[-1] != END_TOKEN][:BEAM_SIZE]
        if best_finished and (not beam or best_finished.score >= beam[0].score):
            break
    return best_finished or beam[0]


def _extend_beam(beam: list[Hypothesis], output: StepOutput) -> list[Hypothesis]:
    """Return the best one-token extensions in descending order."""
    priors = np.array([[hypothesis.log_probability] for hypothesis in beam], dtype=np.float32)
    totals = output.log_probabilities + priors
    for row, hypothesis in zip(totals, beam, strict=True):
        row[_list_blocked_tokens(hypothesis.tokens)] = -np.inf
    indices = np.flatnonzero(totals > totals.max() - BEAM_THRESHOLD)
    best_indices = indices[np.argsort(-totals.ravel()[indices])[: 2 * BEAM_SIZE]]
    candidates = []
    for index in best_indices.tolist():
        row, token = divmod(index, totals.shape[1])
        frames = (*beam[row].frames, output.attended_frames[row])
        candidates.append(Hypothesis((*beam[row].tokens, token), frames, float(totals[row, token]), row))
    return candidates


def _list_blocked_tokens(tokens: tuple[int, ...]) -> list[int]:
    """Return the tokens that would end the text before its first word, or complete a repetition loop."""
    if len(tokens) == 1:
        return [END_TOKEN]
    blocked_tokens = []
    for period in range(1, MAX_LOOP_PERIOD):
        # People do repeat a word or a short phrase, but rarely a long one.
        repeat_count = 4 if period < 3 else 3 if period < 5 else 2
        length = period * repeat_count - 1
        if len(tokens) > length and tokens[-length:-period] == tokens[period - length :]:
            blocked_tokens.append(tokens[-period])
    return blocked_tokens
