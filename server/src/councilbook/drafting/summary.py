"""Writes the short paragraph that opens the minutes."""

from collections.abc import Sequence

from councilbook.drafting.schemas import MAX_SUMMARY_LENGTH, DraftedEntry, Mark
from councilbook.drafting.transcript import Transcript
from councilbook.drafting.wording import join_list, truncate_text

MAX_SUBJECT_COUNT = 10
MAX_DECISION_COUNT = 5
MAX_FUTURE_TOPIC_COUNT = 3
MAX_QUOTED_LENGTH = 140


def describe_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def list_texts(label: str, texts: Sequence[str], max_count: int) -> str:
    shown_texts = [truncate_text(text.strip().rstrip("."), MAX_QUOTED_LENGTH) for text in texts[:max_count]]
    if len(texts) > max_count:
        shown_texts.append(f"and {len(texts) - max_count} more")
    return f"{label}: {'; '.join(shown_texts)}."


def write_summary(
    transcript: Transcript, subjects: Sequence[str], entries: Sequence[DraftedEntry], marks: Sequence[Mark]
) -> DraftedEntry:
    """Summarize in agenda order, counting what was typed in `marks` along with the drafted `entries`."""
    timed_items = [(entry.start_sec, entry.kind, entry.text) for entry in entries]
    timed_items += [(mark.at_sec or 0.0, mark.kind, mark.text) for mark in marks if mark.text.strip()]
    decisions = [text for _, kind, text in sorted(timed_items) if kind == "decision"]
    future_topics = [text for _, kind, text in sorted(timed_items) if kind == "futureTopic"]
    assignment_count = sum(kind == "actionItem" for _, kind, _ in timed_items)

    parts = []
    if subjects:
        parts.append(f"The meeting covered {join_list(list(dict.fromkeys(subjects))[:MAX_SUBJECT_COUNT])}.")
    if decisions:
        parts.append(list_texts("Decided", decisions, MAX_DECISION_COUNT))
    if assignment_count:
        verb = "was" if assignment_count == 1 else "were"
        parts.append(f"{describe_count(assignment_count, 'assignment')} {verb} made.")
    if future_topics:
        parts.append(list_texts("Left for later", future_topics, MAX_FUTURE_TOPIC_COUNT))
    if not decisions and not assignment_count:
        parts.append("No decisions or assignments were picked up from the recording.")
    return DraftedEntry(
        kind="summary",
        text=truncate_text(" ".join(parts), MAX_SUMMARY_LENGTH),
        start_sec=transcript.sentences[0].start_sec,
        end_sec=max(sentence.end_sec for sentence in transcript.sentences),
    )
