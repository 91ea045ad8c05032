"""What transcription and drafting are told about a recording's meeting."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from councilbook.agenda.queries import list_agenda_items
from councilbook.callings.titles import list_member_titles
from councilbook.core.clock import get_local_date
from councilbook.drafting import AgendaTopic, Attendee, Mark, MarkKind, MeetingInput, Segment
from councilbook.meetings.models import Attendance, Meeting
from councilbook.minutes.models import DraftEntry, EntryKind, EntryReview
from councilbook.organizations.models import Member, Organization, SeriesMember
from councilbook.recordings.models import Recording, TranscriptSegment
from councilbook.recordings.queries import list_audio_chunks
from councilbook.recordings.timeline import Timeline

MARK_KINDS: dict[EntryKind, MarkKind] = {EntryKind.DECISION: "decision", EntryKind.ACTION_ITEM: "actionItem"}


def list_present_members(session: Session, meeting: Meeting) -> Sequence[Member]:
    """Returns an empty sequence when attendance was not taken."""
    return session.scalars(
        select(Member)
        .join(Attendance, Attendance.member_id == Member.id)
        .where(Attendance.meeting_id == meeting.id, Attendance.present)
        .order_by(Member.display_name)
    ).all()


def list_attendees(session: Session, meeting: Meeting) -> Sequence[Member]:
    """Falls back to the series' members when attendance was not taken."""
    series_members = (
        select(Member)
        .join(SeriesMember, SeriesMember.member_id == Member.id)
        .where(SeriesMember.series_id == meeting.series_id, Member.active)
        .order_by(Member.display_name)
    )
    return list_present_members(session, meeting) or session.scalars(series_members).all()


def load_timeline(session: Session, recording: Recording) -> Timeline:
    return Timeline(
        list_audio_chunks(session, recording.id), list_agenda_items(session, recording.meeting_id)
    )


def load_drafting_input(session: Session, meeting: Meeting, recording: Recording) -> MeetingInput:
    timeline = load_timeline(session, recording)
    titles = list_member_titles(session, meeting.org_id)
    segments = session.scalars(
        select(TranscriptSegment)
        .where(TranscriptSegment.recording_id == recording.id)
        .order_by(TranscriptSegment.segment_index)
    )
    return MeetingInput(
        segments=[Segment(row.start_sec, row.end_sec, row.speaker, row.text) for row in segments],
        meeting_date=get_local_date(
            session.get_one(Organization, meeting.org_id).time_zone, recording.started_at
        ),
        attendees=[
            Attendee(member.display_name, titles.get(member.id, ()))
            for member in list_attendees(session, meeting)
        ],
        agenda=_list_agenda_topics(session, meeting, timeline),
        marks=_list_marks(session, meeting, timeline),
    )


def _list_agenda_topics(session: Session, meeting: Meeting, timeline: Timeline) -> list[AgendaTopic]:
    start_sec_by_id = {
        change.item.id: change.start_sec for change in reversed(timeline.agenda_changes) if change.item
    }
    return [
        AgendaTopic(item.title, start_sec_by_id.get(item.id), item.notes, str(item.id))
        for item in list_agenda_items(session, meeting.id)
        if item.id in start_sec_by_id or not item.off_record
    ]


def _list_marks(session: Session, meeting: Meeting, timeline: Timeline) -> list[Mark]:
    """Returns what people typed, which must not be suggested again, and the empty marks in this audio."""
    entries = session.scalars(
        select(DraftEntry)
        .where(
            DraftEntry.meeting_id == meeting.id,
            DraftEntry.kind.in_(MARK_KINDS),
            DraftEntry.created_by.is_not(None),
            DraftEntry.review != EntryReview.REJECTED,
        )
        .order_by(DraftEntry.marked_at, DraftEntry.created_at)
    )
    marks = [
        Mark(
            key=str(entry.id),
            kind=MARK_KINDS[entry.kind],
            at_sec=timeline.find_mark_position_sec(entry.marked_at) if entry.marked_at else None,
            text=entry.text,
        )
        for entry in entries
    ]
    return [mark for mark in marks if mark.text or mark.at_sec is not None]
