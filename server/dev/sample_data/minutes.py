"""Past meetings of the sample ward: several approved, and one that waits for review."""

from datetime import datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from councilbook.action_items.models import ActionItemStatus
from councilbook.agenda.models import AgendaItem
from councilbook.core.clock import get_local_date
from councilbook.drafting import AgendaTopic, Attendee, MeetingInput, Segment, draft_minutes
from councilbook.meetings.models import Attendance, Meeting, MeetingStatus
from councilbook.minutes.generation import draft_entries_from_notes, store_drafted_entries
from councilbook.minutes.minutes_text import compose_minutes_text
from councilbook.minutes.models import EntryKind, EntryReview, SpeakerName
from councilbook.minutes.queries import list_entries
from councilbook.recordings.models import Recording, TranscriptSegment
from dev.factories import (
    insert_action_item,
    insert_agenda_item,
    insert_draft_entry,
    insert_meeting,
    insert_recording,
)
from dev.sample_data.minutes_content import APPROVED_MEETINGS, MEETING_IN_REVIEW, SampleItem, SampleMeeting
from dev.sample_data.organization import SampleWard
from dev.sample_data.people import SAMPLE_PEOPLE

SPEAKER_LABELS = {
    "bishop": "Speaker 1",
    "president": "Speaker 2",
    "councilMember": "Speaker 3",
    "admin": "Speaker 4",
}
TURN_SEC = 8


def add_minutes(session: Session, ward: SampleWard) -> None:
    for sample in APPROVED_MEETINGS:
        _add_approved_meeting(session, ward, sample)
    _add_meeting_in_review(session, ward, MEETING_IN_REVIEW)


def _add_meeting_in_review(session: Session, ward: SampleWard, sample: SampleMeeting) -> None:
    """Its entries come from the real drafter."""
    meeting, items = _add_ended_meeting(session, ward, sample)
    recording, segments = _add_transcript(session, ward, meeting, sample, items)
    meeting_input = MeetingInput(
        segments=segments,
        meeting_date=get_local_date(ward.organization.time_zone, meeting.starts_at),
        attendees=[Attendee(ward.members[key].display_name) for key in SPEAKER_LABELS],
        agenda=[
            AgendaTopic(item.title, _get_offset_sec(meeting, item), item.notes, str(item.id))
            for item in items
        ],
    )
    store_drafted_entries(session, meeting, recording, draft_minutes(meeting_input))


def _add_approved_meeting(session: Session, ward: SampleWard, sample: SampleMeeting) -> None:
    meeting, items = _add_ended_meeting(session, ward, sample)
    if any(item.turns for item in sample.items):
        recording, _ = _add_transcript(session, ward, meeting, sample, items)
        session.add_all(
            SpeakerName(
                org_id=meeting.org_id,
                recording_id=recording.id,
                speaker=SPEAKER_LABELS[key],
                member_id=ward.members[key].id,
            )
            for key in ("bishop", "president")
        )
    for sample_item, item in zip(sample.items, items, strict=True):
        _add_typed_entries(session, ward, meeting, sample_item, item)
    draft_entries_from_notes(session, meeting)
    entries = list_entries(session, meeting.id)
    for entry in entries:
        entry.review = EntryReview.ACCEPTED
    session.flush()
    meeting.minutes_text = compose_minutes_text(items, entries)
    meeting.status, meeting.approved_by = MeetingStatus.APPROVED, ward.members["bishop"].id
    meeting.approved_at = meeting.starts_at + timedelta(hours=6)
    session.flush()


def _add_ended_meeting(
    session: Session, ward: SampleWard, sample: SampleMeeting
) -> tuple[Meeting, list[AgendaItem]]:
    time_zone = ward.organization.time_zone
    day = get_local_date(time_zone) - timedelta(days=sample.days_ago)
    item_start = datetime.combine(day, time(7, 30), ZoneInfo(time_zone))
    meeting = ward.meetings[sample.key] = insert_meeting(
        session,
        ward.series[sample.series_key],
        starts_at=item_start,
        started_at=item_start,
        ended_at=item_start + timedelta(minutes=sum(item.actual_minutes for item in sample.items)),
        location="Bishop's office",
        status=MeetingStatus.REVIEW,
        recording_enabled=any(item.turns for item in sample.items),
    )
    items = []
    for item in sample.items:
        item_end = item_start + timedelta(minutes=item.actual_minutes)
        values = {"title": item.title, "notes": item.notes, "minutes": item.planned_minutes, "done": True}
        values["elapsed_sec"] = item.actual_minutes * 60
        presenter_id = ward.members[item.presenter_key].id
        items.append(
            insert_agenda_item(
                session,
                meeting,
                presenter_id=presenter_id,
                started_at=item_start,
                ended_at=item_end,
                **values,
            )
        )
        item_start = item_end
    session.add_all(
        Attendance(
            org_id=meeting.org_id,
            meeting_id=meeting.id,
            member_id=ward.members[person.key].id,
            present=person.key not in sample.absent_keys,
        )
        for person in SAMPLE_PEOPLE
        if sample.series_key in person.series_keys
    )
    return meeting, items


def _get_offset_sec(meeting: Meeting, item: AgendaItem) -> float:
    return ((item.started_at or meeting.starts_at) - meeting.starts_at).total_seconds()


def _add_transcript(
    session: Session, ward: SampleWard, meeting: Meeting, sample: SampleMeeting, items: list[AgendaItem]
) -> tuple[Recording, list[Segment]]:
    """The recording has no audio, as after retention."""
    recording = insert_recording(
        session,
        meeting,
        ward.members["admin"],
        duration_sec=60 * sum(item.actual_minutes for item in sample.items),
        uploaded_at=meeting.ended_at,
        audio_deleted_at=meeting.ended_at,
        has_speech=True,
    )
    segments: list[Segment] = []
    for sample_item, item in zip(sample.items, items, strict=True):
        for turn_index, (speaker_key, text) in enumerate(sample_item.turns):
            start_sec = _get_offset_sec(meeting, item) + turn_index * TURN_SEC
            segment = Segment(start_sec, start_sec + TURN_SEC - 1, SPEAKER_LABELS[speaker_key], text)
            session.add(
                TranscriptSegment(
                    org_id=meeting.org_id,
                    recording_id=recording.id,
                    segment_index=len(segments),
                    agenda_item_id=item.id,
                    **vars(segment),
                )
            )
            segments.append(segment)
    session.flush()
    return recording, segments


def _add_typed_entries(
    session: Session, ward: SampleWard, meeting: Meeting, sample: SampleItem, item: AgendaItem
) -> None:
    bishop = ward.members["bishop"]
    common_values: dict[str, Any] = {"agenda_item_id": item.id, "created_by": bishop.id}
    for text in sample.decisions:
        insert_draft_entry(session, meeting, kind=EntryKind.DECISION, text=text, **common_values)
    for text in sample.future_topics:
        insert_draft_entry(session, meeting, kind=EntryKind.FUTURE_TOPIC, text=text, **common_values)
    for assignment in sample.assignments:
        assignee = ward.members[assignment.assignee_key]
        due_date = meeting.starts_at.date() + timedelta(days=assignment.due_after_days)
        entry = insert_draft_entry(
            session,
            meeting,
            kind=EntryKind.ACTION_ITEM,
            text=assignment.title,
            assignee_id=assignee.id,
            due_date=due_date,
            **common_values,
        )
        insert_action_item(
            session,
            assignee,
            bishop,
            title=assignment.title,
            meeting_id=meeting.id,
            draft_entry_id=entry.id,
            due_date=due_date,
            status=ActionItemStatus.DONE if assignment.is_done else ActionItemStatus.OPEN,
            created_at=meeting.ended_at,
            finished_at=meeting.starts_at + timedelta(days=3) if assignment.is_done else None,
        )
