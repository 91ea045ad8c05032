"""Chooses the stretch of the recording that an entry links to."""

from councilbook.drafting.linear_model import Scores
from councilbook.drafting.transcript import Thread, Transcript

MAX_SPAN_SEC = 30.0
CONTEXT_SPAN_SEC = 12.0
MAX_ANTECEDENT_SPAN_SEC = 15.0


def find_span(transcript: Transcript, scores: Scores, thread: Thread) -> tuple[float, float]:
    """Return the span of the thread's exchange, with the likelier neighbors that fit in CONTEXT_SPAN_SEC."""
    first, last = thread.sentences[0], thread.sentences[-1]
    if (
        thread.antecedent
        and first.start_sec > thread.antecedent.start_sec >= last.end_sec - MAX_ANTECEDENT_SPAN_SEC
    ):
        first = thread.antecedent
    start_sec, end_sec = first.start_sec, max(first.end_sec, last.end_sec)
    while True:
        neighbors = [
            sentence
            for sentence in [*transcript.list_before(first, 1), *transcript.list_after(last, 1)]
            if max(sentence.end_sec, end_sec) - min(sentence.start_sec, start_sec) <= CONTEXT_SPAN_SEC
        ]
        if not neighbors:
            return start_sec, min(end_sec, start_sec + MAX_SPAN_SEC)
        best = max(neighbors, key=lambda sentence: scores[sentence.index])
        first, last = (best, last) if best.index < first.index else (first, best)
        start_sec, end_sec = min(start_sec, best.start_sec), max(end_sec, best.end_sec)
