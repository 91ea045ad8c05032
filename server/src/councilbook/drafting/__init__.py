"""Transcript in, draft minutes out. This package imports no database or HTTP code."""

from councilbook.drafting.pipeline import draft_minutes
from councilbook.drafting.schemas import (
    AgendaTopic,
    Attendee,
    DraftedEntry,
    EntryKind,
    Mark,
    MarkKind,
    MeetingInput,
    Segment,
)

__all__ = [
    "AgendaTopic",
    "Attendee",
    "DraftedEntry",
    "EntryKind",
    "Mark",
    "MarkKind",
    "MeetingInput",
    "Segment",
    "draft_minutes",
]
