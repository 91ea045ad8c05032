"""Writes the short paragraph that opens the minutes."""

from collections import Counter
from collections.abc import Sequence

from councilbook.drafting.schemas import MAX_SUMMARY_LENGTH, DraftedEntry, Mark
from councilbook.drafting.transcript import Transcript
from councilbook.drafting.wording import capitalize_first, join_list, truncate_text

MAX_SUBJECT_COUNT = 10
MAX_QUOTED_DECISION_COUNT = 3
MAX_QUOTE_LENGTH = 140
COUNT_WORDS = ("one", "two", "three", "four", "five", "six", "seven", "eight", "nine")


def describe_count(count: int, noun: str) -> str:
    """Return the start of a passive clause, such as "two decisions were". `count` is positive."""
    number = COUNT_WORDS[count - 1] if count <= len(COUNT_WORDS) else str(count)
    return f"{number} {noun} was" if count == 1 else f"{number} {noun}s were"


def describe_decisions(texts: Sequence[str]) -> str:
    """Quote the first of `texts`, because a decision may be a clause, an imperative or a fragment."""
    quotes = [
        f"“{truncate_text(text.strip().rstrip('.'), MAX_QUOTE_LENGTH)}”"
        for text in texts[:MAX_QUOTED_DECISION_COUNT]
    ]
    separator = ":" if len(quotes) == len(texts) else ", including"
    return f"{describe_count(len(texts), 'decision')} made{separator} {join_list(quotes)}"


def write_summary(
    transcript: Transcript, subjects: Sequence[str], entries: Sequence[DraftedEntry], marks: Sequence[Mark]
) -> DraftedEntry:
    """Summarize in agenda order, counting what was typed in `marks` along with the drafted `entries`."""
    timed_items = [(entry.start_sec, entry.kind, entry.text) for entry in entries]
    timed_items += [(mark.at_sec or 0.0, mark.kind, mark.text) for mark in marks if mark.text.strip()]
    decisions = [text for _, kind, text in sorted(timed_items) if kind == "decision"]
    count_by_kind = Counter(kind for _, kind, _ in timed_items)

    sentences = []
    if subjects:
        sentences.append(
            f"The meeting covered {join_list(list(dict.fromkeys(subjects))[:MAX_SUBJECT_COUNT])}"
        )
    if decisions:
        sentences.append(describe_decisions(decisions))
    if assignment_count := count_by_kind["actionItem"]:
        sentences.append(f"{describe_count(assignment_count, 'assignment')} given")
    if future_topic_count := count_by_kind["futureTopic"]:
        sentences.append(f"{describe_count(future_topic_count, 'topic')} left for a later meeting")
    if not decisions and not assignment_count:
        sentences.append("No decisions or assignments were picked up from the recording")
    paragraph = " ".join(f"{capitalize_first(sentence)}." for sentence in sentences)
    return DraftedEntry(
        kind="summary",
        text=truncate_text(paragraph, MAX_SUMMARY_LENGTH),
        start_sec=transcript.sentences[0].start_sec,
        end_sec=max(sentence.end_sec for sentence in transcript.sentences),
    )
