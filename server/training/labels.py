"""Labelled meetings, and their alignment with the drafting package's sentences."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from councilbook.drafting import EntryKind, MeetingInput, Segment
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript_files import (
    get_meeting_id,
    list_transcript_paths,
    parse_meeting,
    read_document,
)

REFERENCE_KEY_BY_KIND: dict[EntryKind, str] = {
    "decision": "decisions",
    "actionItem": "action_items",
    "futureTopic": "future_topics",
}
MIN_OVERLAP_SHARE = 0.5


@dataclass(frozen=True)
class LabelledItem:
    kind: EntryKind
    text: str
    spans: Sequence[Segment]
    """Where the item was spoken. An empty `speaker` matches any speaker."""
    assignee: str | None = None
    due_date: date | None = None


@dataclass(frozen=True)
class LabelledMeeting:
    meeting_id: str
    source: str
    meeting: MeetingInput
    items: Sequence[LabelledItem]
    retracted_items: Sequence[LabelledItem] = ()
    """Said and later taken back: the classifier should find them, and the rules then drop them."""


def read_corpus_meeting(path: Path) -> LabelledMeeting:
    document = read_document(path)
    meeting = parse_meeting(document)
    items = [
        LabelledItem(
            kind=kind,
            text=item["text"],
            spans=[meeting.segments[index] for index in item["segment_indexes"]],
            assignee=item.get("assignee"),
            due_date=date.fromisoformat(item["due_date"]) if item.get("due_date") else None,
        )
        for kind, key in REFERENCE_KEY_BY_KIND.items()
        for item in document["reference"].get(key, [])
        if item["segment_indexes"]
    ]
    return LabelledMeeting(get_meeting_id(path), document["source"], meeting, items)


def read_corpus(directory: Path) -> list[LabelledMeeting]:
    return [read_corpus_meeting(path) for path in list_transcript_paths(directory)]


def find_item_sentences(item: LabelledItem, sentences: Sequence[Sentence]) -> list[Sentence]:
    def is_inside(sentence: Sentence, span: Segment) -> bool:
        overlap_sec = min(sentence.end_sec, span.end_sec) - max(sentence.start_sec, span.start_sec)
        shorter_sec = min(sentence.end_sec - sentence.start_sec, span.end_sec - span.start_sec)
        return overlap_sec > MIN_OVERLAP_SHARE * shorter_sec and span.speaker in ("", sentence.speaker)

    return [sentence for sentence in sentences if any(is_inside(sentence, span) for span in item.spans)]


def label_sentences(
    labelled: LabelledMeeting, sentences: Sequence[Sentence], kind: EntryKind
) -> NDArray[np.float64]:
    """Return 0 for a sentence outside every item, and otherwise a weight that is lower in a long item."""
    weights = np.zeros(len(sentences))
    for item in [*labelled.items, *labelled.retracted_items]:
        for sentence in find_item_sentences(item, sentences) if item.kind == kind else ():
            weights[sentence.index] = max(weights[sentence.index], len(item.spans) ** -0.5)
    return weights
