"""Division of speech into utterances at pauses, and of utterances into turns at speaker changes.

A speaker change does not end an utterance: its position is too coarse to cut audio at without losing
a word, and the recognizer is more accurate with the context.
"""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from itertools import pairwise

import numpy as np

from councilbook.transcription.sample_file import FloatArray, SampleFile
from councilbook.transcription.types import SAMPLE_RATE, Span, Turn, Utterance
from councilbook.transcription.voice_activity import FRAME_SIZE

MAX_PAUSE_SIZE = int(0.8 * SAMPLE_RATE)
MAX_UTTERANCE_SIZE = 16 * SAMPLE_RATE
PADDING_SIZE = int(0.25 * SAMPLE_RATE)
CUT_SMOOTHING_FRAMES = 7
# A note's onset or a knock can pass as speech for a moment, and the recognizer would invent words for it.
CERTAIN_SPEECH_PROBABILITY = 0.8
MIN_CERTAIN_FRAME_COUNT = 8


def build_utterances(
    audio: SampleFile, probabilities: FloatArray, windows: Sequence[Span], speaker_indices: Sequence[int]
) -> list[Utterance]:
    """Return chronological, disjoint utterances, at most `MAX_UTTERANCE_SIZE` long before padding."""
    spans = [span for span in _join_windows(windows) if _is_certain_speech(probabilities, span)]
    if not spans:
        return []
    spans = [part for span in spans for part in _split_long_span(audio, probabilities, span)]
    changes = [0]
    speakers = [speaker_indices[0]]
    for (before, after), speaker_index in zip(pairwise(windows), speaker_indices[1:], strict=True):
        if speaker_index != speakers[-1]:
            changes.append((before.end + after.start) // 2)
            speakers.append(speaker_index)
    return [_split_into_turns(span, changes, speakers) for span in _pad_spans(spans, audio.sample_count)]


def _join_windows(windows: Sequence[Span]) -> list[Span]:
    spans: list[Span] = []
    for window in windows:
        is_continuation = spans and window.start - spans[-1].end <= MAX_PAUSE_SIZE
        spans.append(Span(spans.pop().start, window.end) if is_continuation else window)
    return spans


def _is_certain_speech(probabilities: FloatArray, span: Span) -> bool:
    span_probabilities = probabilities[span.start // FRAME_SIZE : span.end // FRAME_SIZE]
    return bool(np.sum(span_probabilities >= CERTAIN_SPEECH_PROBABILITY) >= MIN_CERTAIN_FRAME_COUNT)


def _split_long_span(audio: SampleFile, probabilities: FloatArray, span: Span) -> list[Span]:
    parts = []
    margin = MAX_UTTERANCE_SIZE // 4
    while span.sample_count > MAX_UTTERANCE_SIZE:
        candidates = Span(span.start + margin, min(span.start + MAX_UTTERANCE_SIZE, span.end - margin))
        cut = _find_quietest_sample(audio, probabilities, candidates)
        parts.append(Span(span.start, cut))
        span = Span(cut, span.end)
    return [*parts, span]


def _find_quietest_sample(audio: SampleFile, probabilities: FloatArray, span: Span) -> int:
    """Return the sample in `span` that is least likely to be inside a word."""
    first_frame, end_frame = span.start // FRAME_SIZE, span.end // FRAME_SIZE
    samples = audio.read_samples(Span(first_frame * FRAME_SIZE, end_frame * FRAME_SIZE))
    # The probability separates pauses from speech; the amplitude finds the gaps between words.
    activity = samples.reshape(-1, FRAME_SIZE).std(axis=1) * probabilities[first_frame:end_frame]
    quietest_frame = np.convolve(activity, np.ones(CUT_SMOOTHING_FRAMES), "valid").argmin()
    return int((first_frame + quietest_frame + CUT_SMOOTHING_FRAMES / 2) * FRAME_SIZE)


def _pad_spans(spans: list[Span], sample_count: int) -> list[Span]:
    """Extend each span into the pauses around it, at most to their middle, to keep soft word edges."""
    limits = [0, *((before.end + after.start) // 2 for before, after in pairwise(spans)), sample_count]
    return [
        Span(max(span.start - PADDING_SIZE, low), min(span.end + PADDING_SIZE, high))
        for span, (low, high) in zip(spans, pairwise(limits), strict=True)
    ]


def _split_into_turns(span: Span, changes: list[int], speakers: list[int]) -> Utterance:
    """`speakers[i]` speaks from sample `changes[i]`. A change within the padding makes no turn."""
    margin = min(PADDING_SIZE, span.sample_count // 3)
    first = bisect_right(changes, span.start + margin)
    end = bisect_left(changes, span.end - margin)
    boundaries = [span.start, *changes[first:end], span.end]
    return [
        Turn(start, stop, speaker_index)
        for (start, stop), speaker_index in zip(pairwise(boundaries), speakers[first - 1 : end], strict=True)
    ]
