"""Inserts rows through an owner session, for sample data, tests and benchmarks."""

from datetime import timedelta
from typing import Any

from sqlalchemy.orm import Session

from councilbook.action_items.models import ActionItem
from councilbook.agenda.models import AgendaItem
from councilbook.agenda.queries import list_agenda_items
from councilbook.core.clock import get_current_time
from councilbook.core.database import ModelT
from councilbook.meetings.models import Meeting, MeetingStatus
from councilbook.minutes.models import DraftEntry, EntryKind
from councilbook.organizations.models import Member, Series
from councilbook.recordings.models import CaptureState, Recording, RecordingState, TranscriptSegment


def insert_row(session: Session, row: ModelT) -> ModelT:
    session.add(row)
    session.flush()
    return row


def insert_meeting(session: Session, series: Series, **values: Any) -> Meeting:
    defaults = {"title": series.name, "starts_at": get_current_time() + timedelta(days=1)}
    return insert_row(session, Meeting(org_id=series.org_id, series_id=series.id, **defaults | values))


def mark_meeting_approved(session: Session, meeting: Meeting, approver: Member) -> None:
    """Call after inserting the meeting's child rows, which approval freezes."""
    meeting.status, meeting.approved_by, meeting.approved_at = (
        MeetingStatus.APPROVED,
        approver.id,
        get_current_time(),
    )
    session.flush()


def insert_agenda_item(session: Session, meeting: Meeting, **values: Any) -> AgendaItem:
    defaults = {"title": "Ward dinner", "position": len(list_agenda_items(session, meeting.id))}
    return insert_row(session, AgendaItem(org_id=meeting.org_id, meeting_id=meeting.id, **defaults | values))


def insert_recording(session: Session, meeting: Meeting, starter: Member, **values: Any) -> Recording:
    is_on_phone = values.get("state") in (RecordingState.LOCAL, RecordingState.UPLOADING)
    defaults = {
        "started_at": meeting.starts_at,
        "uploaded_at": None if is_on_phone else meeting.starts_at,
        "state": RecordingState.READY,
        "capture_state": CaptureState.STOPPED,
    }
    return insert_row(
        session,
        Recording(org_id=meeting.org_id, meeting_id=meeting.id, started_by=starter.id, **defaults | values),
    )


def insert_transcript(session: Session, recording: Recording, texts: list[str]) -> None:
    """Inserts one five-second segment per text, alternating between two speakers."""
    recording.has_speech = bool(texts)
    session.add_all(
        TranscriptSegment(
            org_id=recording.org_id,
            recording_id=recording.id,
            segment_index=index,
            start_sec=index * 5,
            end_sec=index * 5 + 5,
            speaker=f"Speaker {index % 2 + 1}",
            text=text,
        )
        for index, text in enumerate(texts)
    )
    session.flush()


def insert_draft_entry(session: Session, meeting: Meeting, **values: Any) -> DraftEntry:
    defaults = {"kind": EntryKind.DECISION, "text": "Hold the ward dinner in March"}
    return insert_row(session, DraftEntry(org_id=meeting.org_id, meeting_id=meeting.id, **defaults | values))


def insert_action_item(session: Session, assignee: Member, assigner: Member, **values: Any) -> ActionItem:
    defaults = {"title": "Reserve the cultural hall"}
    return insert_row(
        session,
        ActionItem(
            org_id=assignee.org_id, assignee_id=assignee.id, assigned_by=assigner.id, **defaults | values
        ),
    )
