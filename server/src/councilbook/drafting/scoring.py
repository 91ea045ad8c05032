"""Scores each sentence as a decision, an action item and a future topic."""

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
from councilbook.drafting.rules import EXCLUDED_SCORE, OutcomeKind, ScoresByKind, apply_rules
from councilbook.drafting.transcript import Transcript
from councilbook.drafting.vocabulary import COUNCIL_TERMS

CORPUS_KINDS: tuple[OutcomeKind, ...] = ("decision", "actionItem")
MAX_WORDS_PER_COUNCIL_TERM = 400


def is_council_meeting(transcript: Transcript) -> bool:
    """Return whether church terms and attendees' names are frequent; a short transcript always counts."""
    words = [word for sentence in transcript.sentences for word in sentence.words]
    term_count = sum(word in COUNCIL_TERMS or "NAME" in word for word in words)
    return (term_count + 2) * MAX_WORDS_PER_COUNCIL_TERM >= len(words)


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
