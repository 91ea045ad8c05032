"""High-precision rules that exclude or select a sentence regardless of its classifier score."""

from collections.abc import Iterator, Mapping
from typing import Literal

import numpy as np

from councilbook.drafting.cues import Cue
from councilbook.drafting.imperatives import find_task
from councilbook.drafting.linear_model import Scores
from councilbook.drafting.references import is_vague
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Transcript

OutcomeKind = Literal["decision", "actionItem", "futureTopic"]
# One log-odds value for each sentence, offset so that a positive value selects the sentence.
ScoresByKind = dict[OutcomeKind, Scores]

OUTCOME_KINDS: tuple[OutcomeKind, ...] = ("decision", "actionItem", "futureTopic")
EXCLUDED_SCORE = -20.0
SELECTED_SCORE = 2.0
MAX_REPLY_DISTANCE = 4
MAX_VOTE_DISTANCE = 14
TASK_CUES = (Cue.COMMITMENT, Cue.REQUEST, Cue.TASK_VERB)
# Subtracted from the decision and action item scores, in log-odds.
PENALTY_BY_CUE = {Cue.DEFERRAL: 3.0, Cue.PROCEDURE: 3.0, Cue.FIGURE_OF_SPEECH: 1.5, Cue.SCRIPTURE: 1.5}


def is_excluded(transcript: Transcript, sentence: Sentence) -> bool:
    """Return whether `sentence` is a prayer, a quoted or imagined pledge, or undated procedure."""
    is_procedure = sentence.has_cue(Cue.PROCEDURE) and not sentence.has_cue(Cue.DEADLINE, Cue.DAY)
    is_unreal = sentence.has_cue(Cue.QUOTED_PLEDGE, Cue.COUNTERFACTUAL)
    return is_procedure or is_unreal or sentence.index in transcript.prayer_indexes


def find_acceptance(transcript: Transcript, request: Sentence) -> Sentence | None:
    """Return the reply that accepts the task that `request` states, unless the talk moves on before it."""
    is_named = bool(request.mentions) and request.has_cue(Cue.REQUEST, Cue.IMPERATIVE)
    is_direct = is_named or {Cue.REQUEST, Cue.TASK_REQUEST} <= request.cues
    if not is_direct and not request.has_cue(Cue.OPEN_REQUEST):
        return None
    if request.has_cue(Cue.FIGURE_OF_SPEECH, Cue.QUOTATION, Cue.DEFERRAL) or not find_task(request.text):
        return None
    for reply in transcript.list_after(request, MAX_REPLY_DISTANCE):
        if reply.has_cue(Cue.REFUSAL, Cue.REQUEST, Cue.TRANSITION):
            break
        if reply.speaker != request.speaker:
            is_offer = reply.has_cue(Cue.VOLUNTEERING) or (reply.has_cue(Cue.TASK_PLEDGE) and is_vague(reply))
            if is_offer or (is_direct and reply.has_cue(Cue.ACCEPTANCE)):
                return reply
            if reply.stems and not reply.is_question:
                break
    return None


def is_dated_pledge(sentence: Sentence) -> bool:
    is_doubtful = sentence.has_cue(Cue.HYPOTHETICAL, Cue.QUOTATION, Cue.HEDGE, Cue.REFUSAL)
    return {Cue.TASK_PLEDGE, Cue.DEADLINE} <= sentence.cues and not is_doubtful


def is_postponement(transcript: Transcript, sentence: Sentence) -> bool:
    """Return whether `sentence` moves a discussion, as opposed to an event or a task, to a later meeting."""
    if sentence.has_cue(Cue.COMMITMENT):
        return False
    context = [sentence, *transcript.list_before(sentence, 2)]
    is_unreached = any(item.has_cue(Cue.UNREACHED_ITEM) for item in context)
    return sentence.has_cue(Cue.POSTPONED_DISCUSSION) or (
        is_unreached and sentence.has_cue(Cue.LATER_MEETING)
    )


def find_vote_result(transcript: Transcript, motion: Sentence) -> Sentence | None:
    for sentence in transcript.list_after(motion, MAX_VOTE_DISTANCE):
        if sentence.has_cue(Cue.FAILED_VOTE, Cue.RATIFICATION):
            return sentence
        if sentence.has_cue(Cue.MOTION):
            break
    return None


def generate_selections(transcript: Transcript) -> Iterator[tuple[int, OutcomeKind | None]]:
    """Yield each sentence index that a rule selects, with its kind, or excludes, with None."""
    for sentence in transcript.sentences:
        vote_result = find_vote_result(transcript, sentence) if sentence.has_cue(Cue.MOTION) else None
        if is_postponement(transcript, sentence) and sentence.index not in transcript.prayer_indexes:
            yield sentence.index, "futureTopic"
        elif is_excluded(transcript, sentence):
            yield sentence.index, None
        elif vote_result and vote_result.has_cue(Cue.FAILED_VOTE):
            yield from ((index, None) for index in range(sentence.index, vote_result.index + 1))
        elif vote_result or ({Cue.REVERSAL, Cue.DAY} <= sentence.cues and not sentence.has_cue(*TASK_CUES)):
            yield sentence.index, "decision"
        elif find_acceptance(transcript, sentence) or is_dated_pledge(sentence):
            yield sentence.index, "actionItem"


def apply_rules(transcript: Transcript, scores: Mapping[str, Scores]) -> ScoresByKind:
    """Return `scores` with the rules applied, and with at most one positive kind for each sentence."""
    penalties = np.array(
        [sum(PENALTY_BY_CUE.get(cue, 0.0) for cue in item.cues) for item in transcript.sentences]
    )
    stacked = np.array([scores[kind] - penalties * (kind != "futureTopic") for kind in OUTCOME_KINDS])
    for index, kind in generate_selections(transcript):
        best_score = max(stacked[:, index].max(), SELECTED_SCORE)
        stacked[:, index] = EXCLUDED_SCORE
        if kind:
            stacked[OUTCOME_KINDS.index(kind), index] = best_score
    stacked = np.where(stacked == stacked.max(axis=0), stacked, np.minimum(stacked, 0.0))
    return dict(zip(OUTCOME_KINDS, stacked, strict=True))
