"""Reconciles drafted threads with the marks that people tapped or typed during the meeting."""

from collections.abc import Sequence

from councilbook.drafting.linear_model import Scores
from councilbook.drafting.schemas import Mark, MarkKind
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.words import compute_overlap, extract_content_stems

MAX_TAP_DELAY_SEC = 20.0
MAX_TAP_LEAD_SEC = 3.0
MAX_TYPING_DELAY_SEC = 60.0
MAX_SEARCH_SEC = 60.0
SCORE_PENALTY_PER_SEC = 0.15
MIN_TYPED_OVERLAP = 0.6


def compute_delay_sec(at_sec: float, sentence: Sentence) -> float:
    """Return how long after `sentence` a tap came; time before the sentence counts several times over."""
    if at_sec < sentence.start_sec:
        return (sentence.start_sec - at_sec) * MAX_TAP_DELAY_SEC / MAX_TAP_LEAD_SEC
    return max(0.0, at_sec - sentence.end_sec)


def compute_thread_delay_sec(at_sec: float, thread: Thread) -> float:
    return min(compute_delay_sec(at_sec, sentence) for sentence in [*thread.sentences, *thread.restatements])


def is_typed_as(thread: Thread, mark: Mark, kind: MarkKind) -> bool:
    """Return whether `mark` has the thread's words, or some of them and its kind and time."""
    stems = extract_content_stems(mark.text)
    shared_count = len(stems & thread.stems)
    if shared_count >= min(2, len(stems)) and compute_overlap(stems, thread.stems) >= MIN_TYPED_OVERLAP:
        return mark.kind == kind or stems <= thread.stems
    is_near = (
        mark.at_sec is not None and compute_thread_delay_sec(mark.at_sec, thread) <= MAX_TYPING_DELAY_SEC
    )
    return mark.kind == kind and is_near and shared_count > 0


def remove_typed_threads(threads: Sequence[Thread], marks: Sequence[Mark], kind: MarkKind) -> list[Thread]:
    """Return `threads` of `kind` without those that someone already typed; a mark removes at most one."""
    remaining = list(threads)
    for mark in marks:
        stems = extract_content_stems(mark.text)
        if matches := [thread for thread in remaining if is_typed_as(thread, mark, kind)]:
            remaining.remove(max(matches, key=lambda thread: len(stems & thread.stems)))
    return remaining


def find_tapped_thread(threads: Sequence[Thread], at_sec: float) -> Thread | None:
    unmarked = [thread for thread in threads if thread.mark_key is None]
    nearest = min(unmarked, key=lambda thread: compute_thread_delay_sec(at_sec, thread), default=None)
    return nearest if nearest and compute_thread_delay_sec(at_sec, nearest) <= MAX_TAP_DELAY_SEC else None


def find_tapped_sentence(transcript: Transcript, scores: Scores, at_sec: float) -> Sentence | None:
    """Return the likeliest sentence shortly before `at_sec`, or None if nobody spoke near that moment."""
    nearby = [
        sentence
        for sentence in transcript.sentences
        if sentence.start_sec - MAX_SEARCH_SEC <= at_sec <= sentence.end_sec + MAX_SEARCH_SEC
    ]

    def compute_likelihood(sentence: Sentence) -> float:
        return float(scores[sentence.index]) - SCORE_PENALTY_PER_SEC * compute_delay_sec(at_sec, sentence)

    return max(
        [item for item in nearby if len(item.stems) >= 2] or nearby, key=compute_likelihood, default=None
    )


def attach_tapped_marks(
    transcript: Transcript, scores: Scores, threads: Sequence[Thread], marks: Sequence[Mark]
) -> list[Thread]:
    """Give each of `marks` that has no text a thread: one of `threads`, or a new one."""
    result = list(threads)
    for mark in marks:
        if mark.text.strip() or mark.at_sec is None:
            continue
        if thread := find_tapped_thread(result, mark.at_sec):
            thread.mark_key = mark.key
        elif sentence := find_tapped_sentence(transcript, scores, mark.at_sec):
            result.append(Thread([sentence], mark_key=mark.key))
    return result
