"""Trains the council and link classifiers on the fictional council meetings."""

from collections.abc import Iterator, Sequence

import numpy as np

from councilbook.drafting.classifiers import load_classifier
from councilbook.drafting.corpus_features import extract_wording_rows
from councilbook.drafting.council_features import extract_council_rows
from councilbook.drafting.linear_model import FeatureRow, LinearModel, Scores, build_matrix
from councilbook.drafting.links import extend_thread, extract_link_rows
from councilbook.drafting.pipeline import draft_outcomes
from councilbook.drafting.rules import OUTCOME_KINDS, OutcomeKind, apply_rules
from councilbook.drafting.scoring import CORPUS_KINDS
from councilbook.drafting.transcript import Thread
from training.corpus_classifiers import ScoresByOutput, label_examples
from training.degradation import DEGRADATION_BY_NAME, degrade_meeting
from training.evaluation import Evaluation
from training.fitting import (
    Example,
    Fit,
    apply_threshold,
    build_examples,
    build_model,
    choose_threshold,
    fit_folds,
    index_features,
    repeat_per_sentence,
)
from training.labels import LabelledMeeting, find_item_sentences

DEGRADED_WEIGHT = 0.35
# Real meetings teach the classifier how much spontaneous talk is no outcome at all.
CORPUS_MEETING_STRIDE = 6
CORPUS_WEIGHT = 0.15
MIN_FEATURE_COUNT = 5
COUNCIL_INVERSE_REGULARIZATION = 1.0
LINK_INVERSE_REGULARIZATION = 2.0
LINK_POSITIVE_WEIGHT = 1.5
THRESHOLDS = [step / 4 for step in range(-10, 3)]


def build_council_examples(scripts: Sequence[LabelledMeeting]) -> tuple[list[Example], list[float]]:
    """Return `scripts` followed by their degraded copies, and the sample weight of each."""
    copies = [
        degrade_meeting(script, degradation)
        for degradation in DEGRADATION_BY_NAME.values()
        for script in scripts
    ]
    meetings = [*scripts, *copies]
    examples = build_examples(meetings, [meeting.meeting_id for meeting in meetings])
    return examples, [1.0] * len(scripts) + [DEGRADED_WEIGHT] * len(copies)


def generate_link_pairs(example: Example, kind: OutcomeKind) -> Iterator[tuple[FeatureRow, bool]]:
    """Pair each labelled sentence with every earlier item's thread, and say whether it belongs there."""
    transcript = example.transcript
    items = [item for item in example.labelled.items if item.kind == kind]
    indexes_by_item = [
        {sentence.index for sentence in find_item_sentences(item, transcript.sentences)} for item in items
    ]
    thread_by_item: dict[int, Thread] = {}
    for sentence in transcript.sentences:
        item_numbers = [number for number, indexes in enumerate(indexes_by_item) if sentence.index in indexes]
        if item_numbers:
            rows = extract_link_rows(transcript, list(thread_by_item.values()), sentence)
            yield from zip(rows, [number in item_numbers for number in thread_by_item], strict=True)
        for number in item_numbers:
            if number in thread_by_item:
                extend_thread(transcript, thread_by_item[number], sentence)
            else:
                thread_by_item[number] = Thread([sentence])


def train_link_classifier(examples: Sequence[Example], example_weights: Sequence[float]) -> LinearModel:
    """Fit each kind on its own pairs, and at a lower weight on the other kind's."""
    pairs = [
        (row, is_linked, kind, weight, example.fold)
        for example, weight in zip(examples, example_weights, strict=True)
        for kind in CORPUS_KINDS
        for row, is_linked in generate_link_pairs(example, kind)
    ]
    rows, *columns = zip(*pairs, strict=True)
    is_linked, kinds, weights, folds = map(np.array, columns)
    column_by_feature = index_features(rows, MIN_FEATURE_COUNT)
    matrix = build_matrix(rows, column_by_feature)
    fit_by_output: dict[str, Fit] = {}
    for kind in CORPUS_KINDS:
        sample_weights = (
            weights * np.where(kinds == kind, 1.0, 0.25) * np.where(is_linked, LINK_POSITIVE_WEIGHT, 1.0)
        )
        fit_by_output[kind] = fit_folds(matrix, is_linked, sample_weights, folds, LINK_INVERSE_REGULARIZATION)
    return build_model(column_by_feature, fit_by_output)


def evaluate_scores(examples: Sequence[Example], scores_by_kind: dict[str, Scores]) -> Evaluation:
    """Draft `examples` from the sentence scores at the start of each array in `scores_by_kind`."""
    evaluation = Evaluation()
    start_index = 0
    for example in examples:
        end_index = start_index + len(example.transcript.sentences)
        scores = {kind: kind_scores[start_index:end_index] for kind, kind_scores in scores_by_kind.items()}
        entries = draft_outcomes(
            example.labelled.meeting, example.transcript, apply_rules(example.transcript, scores)
        )
        evaluation.add_meeting(entries, example.labelled.items)
        start_index = end_index
    return evaluation


def fit_council_folds(
    examples: Sequence[Example], example_weights: Sequence[float], wording_scores: Sequence[ScoresByOutput]
) -> tuple[list[str], dict[str, Fit]]:
    meeting_rows = [
        extract_council_rows(item.transcript, scores)
        for item, scores in zip(examples, wording_scores, strict=True)
    ]
    council_rows = (
        row
        for item, rows in zip(examples, meeting_rows, strict=True)
        if item.labelled.source == "church"
        for row in rows
    )
    column_by_feature = index_features(council_rows, MIN_FEATURE_COUNT)
    matrix = build_matrix((row for rows in meeting_rows for row in rows), column_by_feature)
    sample_weights = repeat_per_sentence(examples, example_weights)
    folds = repeat_per_sentence(examples, [example.fold for example in examples])
    return list(column_by_feature), {
        kind: fit_folds(
            matrix, label_examples(examples, kind) > 0, sample_weights, folds, COUNCIL_INVERSE_REGULARIZATION
        )
        for kind in OUTCOME_KINDS
    }


def train_council_classifier(
    examples: Sequence[Example],
    example_weights: Sequence[float],
    corpus_examples: Sequence[Example],
    corpus_wording_scores: Sequence[ScoresByOutput],
) -> LinearModel:
    """Needs the saved wording and link classifiers, because thresholds are chosen on whole drafts."""
    wording_classifier = load_classifier("wording")
    wording_scores = [
        wording_classifier.predict_rows(extract_wording_rows(item.transcript.sentences)) for item in examples
    ]
    corpus_sample = corpus_examples[::CORPUS_MEETING_STRIDE]
    feature_names, fit_by_kind = fit_council_folds(
        [*examples, *corpus_sample],
        [*example_weights, *[CORPUS_WEIGHT] * len(corpus_sample)],
        [*wording_scores, *corpus_wording_scores[::CORPUS_MEETING_STRIDE]],
    )
    evaluation_by_threshold = {
        threshold: evaluate_scores(
            examples, {kind: fit.held_out_scores - threshold for kind, fit in fit_by_kind.items()}
        )
        for threshold in THRESHOLDS
    }
    for kind in OUTCOME_KINDS:
        f1_by_threshold = {
            threshold: item.compute_f1(kind) for threshold, item in evaluation_by_threshold.items()
        }
        threshold = choose_threshold(f1_by_threshold)
        print(f"council {kind}: threshold={threshold} cross-validated F1={f1_by_threshold[threshold]:.3f}")
        fit_by_kind[kind] = apply_threshold(fit_by_kind[kind], threshold)
    return build_model(feature_names, fit_by_kind)
