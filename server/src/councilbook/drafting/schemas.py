"""Input and output of drafting. Every time is in seconds on the transcript's timeline."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Literal

EntryKind = Literal["summary", "decision", "topic", "futureTopic", "actionItem"]
MarkKind = Literal["decision", "actionItem"]

MAX_SUMMARY_LENGTH = 2000
MAX_ENTRY_LENGTH = 300


@dataclass(frozen=True)
class Segment:
    start_sec: float
    end_sec: float
    speaker: str
    text: str


@dataclass(frozen=True)
class Attendee:
    """`titles` are callings, such as "Relief Society President"."""

    name: str
    titles: tuple[str, ...] = ()


@dataclass(frozen=True)
class AgendaTopic:
    """`start_sec` is None for an item that was not current during the recording."""

    title: str
    start_sec: float | None = None
    notes: str = ""
    key: str | None = None


@dataclass(frozen=True)
class Mark:
    """A decision or assignment from live mode. `text` is empty if it was tapped and not typed."""

    key: str
    kind: MarkKind
    at_sec: float | None
    text: str


@dataclass(frozen=True)
class MeetingInput:
    segments: Sequence[Segment]
    meeting_date: date | None = None
    attendees: Sequence[Attendee] = ()
    agenda: Sequence[AgendaTopic] = ()
    marks: Sequence[Mark] = ()


@dataclass(frozen=True)
class DraftedEntry:
    """`suggested_assignee` is an `Attendee.name`; `mark_key` is set if the entry fills an empty mark."""

    kind: EntryKind
    text: str
    start_sec: float
    end_sec: float
    agenda_key: str | None = None
    suggested_assignee: str | None = None
    suggested_due_date: date | None = None
    mark_key: str | None = None
