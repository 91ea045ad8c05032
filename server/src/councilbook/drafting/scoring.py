"""Scores each sentence as a decision, an action item and a future topic."""

from collections.abc import Mapping
from typing import Literal

import numpy as np
from scipy.special import expit

from councilbook.drafting.classifiers import load_classifier
from councilbook.drafting.corpus_features import (
    extract_context_columns,
    extract_style_row,
    extract_wording_rows,
)
from councilbook.drafting.council_features import extract_council_rows
from councilbook.drafting.cues import Cue
from councilbook.drafting.linear_model import Scores
from councilbook.drafting.transcript import Transcript
from councilbook.drafting.vocabulary import COUNCIL_TERMS

OutcomeKind = Literal["decision", "actionItem", "futureTopic"]
# One log-odds value for each sentence, offset so that a positive value selects the sentence.
ScoresByKind = dict[OutcomeKind, Scores]

OUTCOME_KINDS: tuple[OutcomeKind, ...] = ("decision", "actionItem", "futureTopic")
CORPUS_KINDS: tuple[OutcomeKind, ...] = ("decision", "actionItem")
EXCLUDED_SCORE = -20.0
MAX_WORDS_PER_COUNCIL_TERM = 400

# Rules for talk that sounds like a decision or an assignment and is neither, in log-odds.
PENALTY_BY_CUE = {
    Cue.DEFERRAL: 3.0,
    Cue.PROCEDURE: 3.0,
    Cue.QUOTED_PLEDGE: 5.0,
    Cue.FIGURE_OF_SPEECH: 1.5,
    Cue.SCRIPTURE: 1.5,
    Cue.COUNTERFACTUAL: 3.0,
}


def is_council_meeting(transcript: Transcript) -> bool:
    """Return whether church terms and attendees' names are frequent; a short transcript always counts."""
    words = [word for sentence in transcript.sentences for word in sentence.words]
    term_count = sum(word in COUNCIL_TERMS or "NAME" in word for word in words)
    return (term_count + 2) * MAX_WORDS_PER_COUNCIL_TERM >= len(words)


def apply_rules(transcript: Transcript, scores: Mapping[str, Scores]) -> ScoresByKind:
    """Penalize what only sounds like an outcome, exclude prayers, and give each sentence at most one kind."""
    penalties = np.array(
        [sum(PENALTY_BY_CUE.get(cue, 0.0) for cue in item.cues) for item in transcript.sentences]
    )
    stacked = np.array(
        [scores[kind] - (penalties if kind in CORPUS_KINDS else 0.0) for kind in OUTCOME_KINDS]
    )
    stacked[:, sorted(transcript.prayer_indexes)] = EXCLUDED_SCORE
    stacked = np.where(stacked == stacked.max(axis=0), stacked, np.minimum(stacked, 0.0))
    return dict(zip(OUTCOME_KINDS, stacked, strict=True))


def score_council_sentences(transcript: Transcript) -> ScoresByKind:
    wording_scores = load_classifier("wording").predict_rows(extract_wording_rows(transcript.sentences))
    rows = extract_council_rows(transcript, wording_scores)
    return apply_rules(transcript, load_classifier("council").predict_rows(rows))


def score_general_sentences(transcript: Transcript) -> ScoresByKind:
    """Blend the classifiers for chaired meetings and for open discussions, by how this meeting is run."""
    sentences = transcript.sentences
    wording_scores = load_classifier("wording").predict_rows(extract_wording_rows(sentences))
    scores = load_classifier("context").predict_columns(extract_context_columns(sentences, wording_scores))
    chaired_share = expit(load_classifier("style").predict_rows([extract_style_row(sentences)])["chaired"][0])
    blended: ScoresByKind = {
        kind: chaired_share * scores[f"chaired:{kind}"] + (1 - chaired_share) * scores[f"open:{kind}"]
        for kind in CORPUS_KINDS
    }
    blended["futureTopic"] = np.array([1.0 if item.has_cue(Cue.DEFERRAL) else -1.0 for item in sentences])
    for kind_scores in blended.values():
        kind_scores[sorted(transcript.prayer_indexes)] = EXCLUDED_SCORE
    return blended
