"""Builds small meetings from lines such as "2: I'll call them."."""

from collections.abc import Sequence
from datetime import date

from councilbook.drafting import (
    AgendaTopic,
    Attendee,
    DraftedEntry,
    EntryKind,
    Mark,
    MeetingInput,
    Segment,
    draft_minutes,
)

SEGMENT_SEC = 5.0
SUNDAY = date(2027, 2, 7)
ATTENDEES = (
    Attendee("Gordon Hale", ("Bishop",)),
    Attendee("Dana Reyes", ("Relief Society President",)),
    Attendee("Neil Ashby", ("Ward Clerk",)),
    Attendee("Will Prescott"),
)


def build_meeting(
    *lines: str, agenda: Sequence[AgendaTopic] = (), marks: Sequence[Mark] = ()
) -> MeetingInput:
    segments = [
        Segment(index * SEGMENT_SEC, (index + 1) * SEGMENT_SEC, f"Speaker {line[0]}", line[3:])
        for index, line in enumerate(lines)
    ]
    return MeetingInput(segments, SUNDAY, ATTENDEES, agenda, marks)


def draft_kind(
    kind: EntryKind, *lines: str, agenda: Sequence[AgendaTopic] = (), marks: Sequence[Mark] = ()
) -> list[DraftedEntry]:
    entries = draft_minutes(build_meeting(*lines, agenda=agenda, marks=marks))
    return [entry for entry in entries if entry.kind == kind]


def list_texts(entries: Sequence[DraftedEntry]) -> list[str]:
    return [entry.text for entry in entries]
