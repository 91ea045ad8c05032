"""The features of the classifiers that are trained on the AMI and ICSI meeting corpora."""

import math
from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from itertools import pairwise

import numpy as np
from scipy.special import expit

from councilbook.drafting.cues import Cue
from councilbook.drafting.linear_model import FeatureRow, Scores
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.vocabulary import STOP_WORDS

NEIGHBOR_COUNT = 4
NEIGHBOR_VALUE = 0.7
CLOSING_SEC = 240.0
WINDOWS_SEC = {"before": (-10.0, 0.0), "after": (0.0, 10.0), "near": (-30.0, 30.0), "far": (-120.0, 120.0)}
REPLY_CUES = (
    Cue.ACCEPTANCE,
    Cue.AGREEMENT,
    Cue.PROPOSAL,
    Cue.QUESTION,
    Cue.OBJECTION,
    Cue.RESOLUTION,
    Cue.COMMITMENT,
)


def extract_wording_rows(sentences: Sequence[Sentence]) -> Iterator[FeatureRow]:
    """Yield each sentence's words, word pairs and cues, and its neighbors' words, scaled by their count."""
    for sentence in sentences:
        pairs = map(" ".join, pairwise(["^", *sentence.words, "$"]))
        terms = dict.fromkeys([*sentence.words, *pairs, *(f"cue:{cue}" for cue in sorted(sentence.cues))])
        neighbors = sentences[max(0, sentence.index - NEIGHBOR_COUNT) : sentence.index + NEIGHBOR_COUNT + 1]
        near_words = dict.fromkeys(word for item in neighbors if item is not sentence for word in item.words)
        yield {
            **dict.fromkeys(terms, 1 / math.sqrt(len(terms))),
            **{f"near:{word}": NEIGHBOR_VALUE / math.sqrt(len(near_words)) for word in near_words},
        }


def extract_style_row(sentences: Sequence[Sentence]) -> FeatureRow:
    """Return the meeting's use of function words, which shows how it is run and not what it is about."""
    counts = Counter(word for sentence in sentences for word in sentence.words if word in STOP_WORDS)
    return {word: math.sqrt(count / counts.total()) for word, count in counts.items()}


def sum_in_window(times_sec: Scores, values: Scores, window_name: str) -> Scores:
    """Return, for each of the ascending `times_sec`, the sum of the `values` strictly inside the window."""
    start_offset_sec, end_offset_sec = WINDOWS_SEC[window_name]
    cumulative_sums = np.concatenate([[0.0], np.cumsum(values)])
    starts = np.searchsorted(times_sec, times_sec + start_offset_sec, side="right")
    ends = np.maximum(starts, np.searchsorted(times_sec, times_sec + end_offset_sec, side="left"))
    return np.asarray(cumulative_sums[ends] - cumulative_sums[starts])


def extract_speaker_columns(sentences: Sequence[Sentence], times_sec: Scores) -> dict[str, Scores]:
    word_counts = np.array([len(sentence.words) for sentence in sentences], dtype=float)
    speakers = np.array([sentence.speaker for sentence in sentences])
    is_opening_or_closing = np.abs(np.linspace(-1, 1, len(sentences))) > 0.84
    columns = {name: np.zeros(len(sentences)) for name in ("talk_share", "chair_share", *WINDOWS_SEC)}
    for speaker in np.unique(speakers):
        is_speaker = speakers == speaker
        own_counts = word_counts * is_speaker
        columns["talk_share"][is_speaker] = own_counts.sum() / word_counts.sum()
        columns["chair_share"][is_speaker] = (
            own_counts @ is_opening_or_closing / (word_counts @ is_opening_or_closing)
        )
        for name in WINDOWS_SEC:
            shares = sum_in_window(times_sec, own_counts, name) / (
                sum_in_window(times_sec, word_counts, name) + 1
            )
            columns[name][is_speaker] = shares[is_speaker]
    return {f"speaker:{name}": values for name, values in columns.items()}


def extract_context_columns(
    sentences: Sequence[Sentence], wording_scores: Mapping[str, Scores]
) -> dict[str, Scores]:
    """Return each sentence's position, speaker and cues, and the `wording_scores` around it."""
    times_sec = np.maximum.accumulate([sentence.start_sec for sentence in sentences])
    stem_counts = Counter(stem for sentence in sentences for stem in sentence.stems)
    centralities = np.array(
        [sum(math.log(stem_counts[stem]) for stem in item.stems) for item in sentences], dtype=float
    )
    subject_sizes = np.array([len(sentence.stems) for sentence in sentences], dtype=float)
    sentence_counts = {name: sum_in_window(times_sec, np.ones(len(sentences)), name) for name in WINDOWS_SEC}
    columns = {
        "position": times_sec / (times_sec[-1] + 1),
        "closing": np.exp((times_sec - times_sec[-1]) / CLOSING_SEC),
        "word_count": np.log([len(sentence.words) for sentence in sentences]),
        "stem_count": np.log1p(subject_sizes),
        "centrality": np.log1p(centralities),
        "mean_centrality": centralities / (subject_sizes + 1),
        "asks": np.array([sentence.is_question for sentence in sentences], dtype=float),
        **{f"pace:{name}": np.log1p(counts) for name, counts in sentence_counts.items()},
        **extract_speaker_columns(sentences, times_sec),
    }
    for cue in Cue:
        columns[f"cue:{cue}"] = np.array([cue in sentence.cues for sentence in sentences], dtype=float)
    for cue in REPLY_CUES:
        for name in ("before", "after"):
            columns[f"cue:{cue}:{name}"] = sum_in_window(times_sec, columns[f"cue:{cue}"], name)
    for output_name, scores in wording_scores.items():
        columns[output_name] = scores
        columns[f"{output_name}:rank"] = np.log1p(np.argsort(np.argsort(-scores, kind="stable")))
        for name, counts in sentence_counts.items():
            columns[f"{output_name}:{name}"] = np.sqrt(
                np.abs(sum_in_window(times_sec, expit(scores), name)) / (counts + 1)
            )
    return columns
