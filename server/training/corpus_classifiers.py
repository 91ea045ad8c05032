"""Trains the wording, context and style classifiers on the AMI and ICSI meetings."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

import numpy as np

from councilbook.drafting import DraftedEntry
from councilbook.drafting.corpus_features import (
    extract_context_columns,
    extract_style_row,
    extract_wording_rows,
)
from councilbook.drafting.linear_model import FeatureRow, LinearModel, Scores, build_matrix
from councilbook.drafting.peaks import find_peaks
from councilbook.drafting.rules import OutcomeKind
from councilbook.drafting.scoring import CORPUS_KINDS
from councilbook.drafting.spans import find_span
from councilbook.drafting.transcript import Thread
from training.evaluation import Evaluation
from training.fitting import (
    Example,
    Fit,
    apply_threshold,
    build_model,
    choose_threshold,
    fit_folds,
    index_features,
    repeat_per_sentence,
    split_per_meeting,
)
from training.labels import label_sentences

# An AMI meeting has a chair who hands out work at the end; an ICSI meeting is an open discussion.
SOURCE_BY_STYLE = {"chaired": "ami", "open": "icsi"}
MIN_TERM_COUNT = 12
POSITIVE_WEIGHT = 5.0
OTHER_STYLE_WEIGHT = 0.1
WORDING_INVERSE_REGULARIZATION = 0.7
CONTEXT_INVERSE_REGULARIZATION = 0.003
STYLE_INVERSE_REGULARIZATION = 1000.0
THRESHOLDS = [step / 5 for step in range(-13, 8)]

ScoresByOutput = dict[str, Scores]


def label_examples(examples: Sequence[Example], kind: OutcomeKind) -> Scores:
    return np.concatenate(
        [label_sentences(item.labelled, item.transcript.sentences, kind) for item in examples]
    )


def weigh_sentences(
    examples: Sequence[Example], labels: Scores, style: str, other_style_weight: float
) -> Scores:
    style_weights = [
        1.0 if item.labelled.source == SOURCE_BY_STYLE[style] else other_style_weight for item in examples
    ]
    return repeat_per_sentence(examples, style_weights) * np.where(labels > 0, POSITIVE_WEIGHT * labels, 1.0)


def train_wording_classifier(examples: Sequence[Example]) -> tuple[LinearModel, list[ScoresByOutput]]:
    """Return the classifier, and its held-out scores for each of `examples`."""

    def generate_rows() -> Iterator[FeatureRow]:
        return (row for example in examples for row in extract_wording_rows(example.transcript.sentences))

    column_by_feature = index_features(generate_rows(), MIN_TERM_COUNT)
    matrix = build_matrix(generate_rows(), column_by_feature)
    inverse_frequencies = np.log(matrix.shape[0] / matrix.getnnz(axis=0)) + 1
    scales = inverse_frequencies / inverse_frequencies[matrix.indices].mean()
    matrix = matrix.multiply(scales).tocsr()
    folds = repeat_per_sentence(examples, [example.fold for example in examples])
    fit_by_output: dict[str, Fit] = {}
    for kind in CORPUS_KINDS:
        labels = label_examples(examples, kind)
        for style in SOURCE_BY_STYLE:
            sample_weights = weigh_sentences(examples, labels, style, OTHER_STYLE_WEIGHT)
            fit = fit_folds(matrix, labels > 0, sample_weights, folds, WORDING_INVERSE_REGULARIZATION)
            fit_by_output[f"{style}:{kind}"] = replace(fit, weights=fit.weights * scales)
    scores_by_output = {
        name: split_per_meeting(examples, fit.held_out_scores) for name, fit in fit_by_output.items()
    }
    held_out_scores = [
        {name: scores[index] for name, scores in scores_by_output.items()} for index in range(len(examples))
    ]
    return build_model(column_by_feature, fit_by_output), held_out_scores


def measure_thresholds(
    examples: Sequence[Example], scores: Scores, style: str, kind: OutcomeKind
) -> dict[float, float]:
    """Return the F1 that each of THRESHOLDS gives on the meetings of `style`."""
    evaluation_by_threshold = {threshold: Evaluation() for threshold in THRESHOLDS}
    for example, meeting_scores in zip(examples, split_per_meeting(examples, scores), strict=True):
        if example.labelled.source != SOURCE_BY_STYLE[style]:
            continue
        transcript = example.transcript
        scored_entries = []
        for index, margin in find_peaks(transcript, meeting_scores - THRESHOLDS[0]):
            span = find_span(transcript, meeting_scores, Thread([transcript.sentences[index]]))
            scored_entries.append((margin + THRESHOLDS[0], DraftedEntry(kind, "", *span)))
        for threshold, evaluation in evaluation_by_threshold.items():
            evaluation.add_meeting(
                [entry for score, entry in scored_entries if score > threshold], example.labelled.items
            )
    return {
        threshold: evaluation.compute_f1(kind) for threshold, evaluation in evaluation_by_threshold.items()
    }


def train_context_classifier(
    examples: Sequence[Example], wording_scores: Sequence[ScoresByOutput]
) -> LinearModel:
    meeting_columns = [
        extract_context_columns(example.transcript.sentences, scores)
        for example, scores in zip(examples, wording_scores, strict=True)
    ]
    matrix = np.vstack([np.column_stack(list(columns.values())) for columns in meeting_columns])
    means, deviations = matrix.mean(axis=0), matrix.std(axis=0) + 0.05
    matrix = (matrix - means) / deviations
    folds = repeat_per_sentence(examples, [example.fold for example in examples])
    fit_by_output: dict[str, Fit] = {}
    for kind in CORPUS_KINDS:
        labels = label_examples(examples, kind)
        for style in SOURCE_BY_STYLE:
            sample_weights = weigh_sentences(examples, labels, style, 0.0)
            fit = fit_folds(matrix, labels > 0, sample_weights, folds, CONTEXT_INVERSE_REGULARIZATION)
            f1_by_threshold = measure_thresholds(examples, fit.held_out_scores, style, kind)
            threshold = choose_threshold(f1_by_threshold)
            print(
                f"{style} {kind}: threshold={threshold} cross-validated F1={f1_by_threshold[threshold]:.3f}"
            )
            weights = fit.weights / deviations
            fit = replace(fit, weights=weights, intercept=fit.intercept - float(weights @ means))
            fit_by_output[f"{style}:{kind}"] = apply_threshold(fit, threshold)
    return build_model(meeting_columns[0], fit_by_output)


def train_style_classifier(examples: Sequence[Example]) -> LinearModel:
    rows = [extract_style_row(example.transcript.sentences) for example in examples]
    column_by_feature = index_features(rows, min_row_count=len(rows) // 2)
    is_chaired = np.array([example.labelled.source == SOURCE_BY_STYLE["chaired"] for example in examples])
    sample_weights = np.where(is_chaired, 1.0, is_chaired.sum() / (~is_chaired).sum())
    folds = np.array([example.fold for example in examples], dtype=float)
    fit = fit_folds(
        build_matrix(rows, column_by_feature), is_chaired, sample_weights, folds, STYLE_INVERSE_REGULARIZATION
    )
    return build_model(column_by_feature, {"chaired": fit})
