"""The JSON formats of `councilbook draft-minutes`."""

import gzip
import json
import math
import zlib
from collections.abc import Sequence
from datetime import date
from pathlib import Path
from typing import Any

from councilbook.drafting.schemas import AgendaTopic, Attendee, DraftedEntry, MeetingInput, Segment


class TranscriptFileError(ValueError):
    """A transcript file is unreadable or has an invalid field."""


def list_transcript_paths(directory: Path) -> list[Path]:
    return sorted([*directory.glob("*.json"), *directory.glob("*.json.gz")])


def get_meeting_id(path: Path) -> str:
    return path.name.removesuffix(".gz").removesuffix(".json")


def read_document(path: Path) -> Any:
    try:
        content = path.read_bytes()
        return json.loads(gzip.decompress(content) if path.suffix == ".gz" else content)
    except (OSError, EOFError, ValueError, zlib.error) as error:
        raise TranscriptFileError(f"{path}: cannot be read as JSON: {error}") from error


def require_type(value: Any, expected_type: type, location: str) -> Any:
    if not isinstance(value, expected_type):
        raise TranscriptFileError(f"{location} must be a {expected_type.__name__}, got {value!r:.60}")
    return value


def require_seconds(value: Any, location: str) -> float:
    if type(value) not in (int, float) or not 0 <= value < math.inf:
        raise TranscriptFileError(f"{location} must be a finite number >= 0, got {value!r:.60}")
    return float(value)


def parse_segment(value: Any, location: str) -> Segment:
    fields = require_type(value, dict, location)
    start_sec = require_seconds(fields.get("start_sec"), f"{location}.start_sec")
    end_sec = require_seconds(fields.get("end_sec"), f"{location}.end_sec")
    if end_sec < start_sec:
        raise TranscriptFileError(f"{location}: end_sec={end_sec} is less than start_sec={start_sec}")
    text = require_type(fields.get("text"), str, f"{location}.text")
    return Segment(start_sec, end_sec, str(fields.get("speaker", "")), text)


def parse_attendee(value: Any, location: str) -> Attendee:
    if isinstance(value, str):
        return Attendee(value)
    fields = require_type(value, dict, location)
    titles = require_type(fields.get("titles", []), list, f"{location}.titles")
    return Attendee(require_type(fields.get("name"), str, f"{location}.name"), tuple(map(str, titles)))


def parse_agenda_topic(value: Any, location: str) -> AgendaTopic:
    fields = require_type(value, dict, location)
    start_sec = fields.get("start_sec")
    return AgendaTopic(
        title=require_type(fields.get("title"), str, f"{location}.title"),
        start_sec=None if start_sec is None else require_seconds(start_sec, f"{location}.start_sec"),
        notes=require_type(fields.get("notes") or "", str, f"{location}.notes"),
    )


def parse_meeting_date(value: Any) -> date | None:
    try:
        return None if value is None else date.fromisoformat(value)
    except (TypeError, ValueError) as error:
        raise TranscriptFileError(f"meeting_date must be an ISO date, got {value!r:.60}") from error


def parse_meeting(document: Any) -> MeetingInput:
    """Read `segments`, `meeting_date`, `attendees` and `agenda`, and no other field of `document`."""
    fields = require_type(document, dict, "the document")
    segments = require_type(fields.get("segments"), list, "segments")
    attendees = require_type(fields.get("attendees") or [], list, "attendees")
    agenda = require_type(fields.get("agenda") or [], list, "agenda")
    return MeetingInput(
        segments=[parse_segment(value, f"segments[{index}]") for index, value in enumerate(segments)],
        meeting_date=parse_meeting_date(fields.get("meeting_date")),
        attendees=[parse_attendee(value, f"attendees[{index}]") for index, value in enumerate(attendees)],
        agenda=[parse_agenda_topic(value, f"agenda[{index}]") for index, value in enumerate(agenda)],
    )


def read_meeting(path: Path) -> MeetingInput:
    document = read_document(path)
    try:
        return parse_meeting(document)
    except TranscriptFileError as error:
        raise TranscriptFileError(f"{path}: {error}") from error


def write_entries(path: Path, entries: Sequence[DraftedEntry]) -> None:
    serialized_entries = [
        {
            "kind": entry.kind,
            "text": entry.text,
            "start_sec": entry.start_sec,
            "end_sec": entry.end_sec,
            "suggested_assignee": entry.suggested_assignee,
            "suggested_due_date": entry.suggested_due_date and entry.suggested_due_date.isoformat(),
        }
        for entry in entries
    ]
    path.write_text(json.dumps({"entries": serialized_entries}, indent=2) + "\n", encoding="utf-8")
