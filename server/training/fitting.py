"""Cross-validated logistic regression over meetings."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_matrix, issparse
from sklearn.linear_model import LogisticRegression

from councilbook.drafting.linear_model import FeatureRow, LinearModel, Scores
from councilbook.drafting.transcript import Transcript, build_transcript
from training.labels import LabelledMeeting

FOLD_COUNT = 5


@dataclass(frozen=True)
class Example:
    labelled: LabelledMeeting
    transcript: Transcript
    fold: int


@dataclass(frozen=True)
class Fit:
    weights: Scores
    intercept: float
    held_out_scores: Scores
    """Each row's log-odds from the fold's model that was not trained on it."""


def build_examples(meetings: Sequence[LabelledMeeting], groups: Sequence[str]) -> list[Example]:
    """Annotate `meetings` and assign folds, keeping those with the same value in `groups` together."""
    fold_by_group = {group: index % FOLD_COUNT for index, group in enumerate(sorted(set(groups)))}
    return [
        Example(labelled, build_transcript(labelled.meeting), fold_by_group[group])
        for labelled, group in zip(meetings, groups, strict=True)
    ]


def repeat_per_sentence(examples: Sequence[Example], values: Sequence[float]) -> Scores:
    return np.repeat(values, [len(example.transcript.sentences) for example in examples])


def split_per_meeting(examples: Sequence[Example], values: Scores) -> list[Scores]:
    return np.split(values, np.cumsum([len(example.transcript.sentences) for example in examples])[:-1])


def index_features(rows: Iterable[FeatureRow], min_row_count: int) -> dict[str, int]:
    counts = Counter(feature for row in rows for feature in row)
    names = sorted(feature for feature, count in counts.items() if count >= min_row_count)
    return {name: column for column, name in enumerate(names)}


def fit_folds(
    matrix: Scores | csr_matrix,
    is_positive: NDArray[np.bool_],
    sample_weights: Scores,
    folds: Scores,
    inverse_regularization: float,
) -> Fit:
    """Fit on all rows whose sample weight is not 0, and once more without each fold."""

    def fit_rows(is_included: NDArray[np.bool_]) -> LogisticRegression:
        rows = is_included & (sample_weights > 0)
        solver = "liblinear" if issparse(matrix) else "lbfgs"
        classifier = LogisticRegression(C=inverse_regularization, solver=solver, max_iter=300, random_state=0)
        return classifier.fit(matrix[rows], is_positive[rows], sample_weight=sample_weights[rows])

    held_out_scores = np.zeros(len(folds))
    for fold in np.unique(folds):
        held_out_scores[folds == fold] = fit_rows(folds != fold).decision_function(matrix[folds == fold])
    classifier = fit_rows(np.ones(len(folds), dtype=bool))
    return Fit(classifier.coef_[0], float(classifier.intercept_[0]), held_out_scores)


def build_model(feature_names: Iterable[str], fit_by_output: Mapping[str, Fit]) -> LinearModel:
    return LinearModel(
        feature_names=list(feature_names),
        output_names=list(fit_by_output),
        weights=np.column_stack([fit.weights for fit in fit_by_output.values()]),
        intercepts=np.array([fit.intercept for fit in fit_by_output.values()]),
    )


def apply_threshold(fit: Fit, threshold: float) -> Fit:
    """Return `fit` shifted so that a score above `threshold` becomes positive."""
    return Fit(fit.weights, fit.intercept - threshold, fit.held_out_scores - threshold)


def choose_threshold(f1_by_threshold: Mapping[float, float]) -> float:
    """Return the best of the evenly spaced thresholds, smoothed so that one lucky value does not win."""
    smoothed = np.convolve(list(f1_by_threshold.values()), [1, 2, 3, 2, 1], mode="same")
    return list(f1_by_threshold)[int(smoothed.argmax())]
