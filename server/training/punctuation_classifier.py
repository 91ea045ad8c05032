"""Trains the classifier that restores sentence ends and commas."""

from collections.abc import Iterator, Sequence
from itertools import groupby

import numpy as np

from councilbook.drafting.linear_model import FeatureRow, LinearModel, build_matrix
from councilbook.drafting.people import Roster
from councilbook.drafting.punctuation import extract_gap_rows, mask_names
from councilbook.drafting.vocabulary import FILLERS
from training.fitting import FOLD_COUNT, apply_threshold, build_model, fit_folds, index_features
from training.labels import LabelledMeeting

CORPUS_MEETING_STRIDE = 4
CORPUS_WEIGHT = 0.2
MIN_FEATURE_COUNT = 10
INVERSE_REGULARIZATION = 0.2
END_THRESHOLD = -0.6
PAUSE_THRESHOLD = 0.4


def list_passages(labelled: LabelledMeeting) -> list[str]:
    """Return each turn, and for a script also each pair of turns, which a recognizer may run together."""
    turns = [
        " ".join(
            word
            for segment in segments
            for word in segment.text.split()
            if word.lower().strip(",.") not in FILLERS
        )
        for _, segments in groupby(labelled.meeting.segments, key=lambda segment: segment.speaker)
    ]
    if labelled.source != "church":
        return turns
    return [*turns, *(" ".join(turns[index : index + 2]) for index in range(0, len(turns), 4))]


def generate_gaps(labelled: LabelledMeeting) -> Iterator[tuple[FeatureRow, str]]:
    """Yield each gap's features and the last character of the word before it."""
    roster = Roster(labelled.meeting.attendees)
    for passage in list_passages(labelled):
        marks = [word[-1] for word in passage.split()[:-1]]
        yield from zip(extract_gap_rows(mask_names(passage, roster)), marks, strict=True)


def train_punctuation_classifier(
    scripts: Sequence[LabelledMeeting], corpus: Sequence[LabelledMeeting]
) -> LinearModel:
    gaps = [
        (row, mark, 1.0 if labelled.source == "church" else CORPUS_WEIGHT, index % FOLD_COUNT)
        for index, labelled in enumerate([*scripts, *corpus[::CORPUS_MEETING_STRIDE]])
        for row, mark in generate_gaps(labelled)
    ]
    rows, *columns = zip(*gaps, strict=True)
    marks, sample_weights, folds = map(np.array, columns)
    column_by_feature = index_features(rows, MIN_FEATURE_COUNT)
    matrix = build_matrix(rows, column_by_feature)
    end_fit = fit_folds(matrix, np.isin(marks, list(".?!")), sample_weights, folds, INVERSE_REGULARIZATION)
    pause_fit = fit_folds(matrix, np.isin(marks, list(",.?!")), sample_weights, folds, INVERSE_REGULARIZATION)
    return build_model(
        column_by_feature,
        {
            "end": apply_threshold(end_fit, END_THRESHOLD),
            "pause": apply_threshold(pause_fit, PAUSE_THRESHOLD),
        },
    )
