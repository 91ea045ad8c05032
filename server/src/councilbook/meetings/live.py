"""Runs a meeting. Each operation carries the time of the tap, because it may be replayed much later.

Two leaders may send the same operation, so repeating one changes nothing.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import literal, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem
from councilbook.core.clock import get_current_time
from councilbook.meetings.carry_over import carry_over_pending_items
from councilbook.meetings.locking import lock_series_and_meeting, lock_unapproved_meeting
from councilbook.meetings.models import ENDED_STATUSES, Attendance, Meeting, MeetingStatus
from councilbook.meetings.schemas import CurrentItemChange, MeetingEnd, MeetingStart
from councilbook.meetings.status import get_ended_status, require_status
from councilbook.minutes.generation import draft_entries_from_notes
from councilbook.organizations.models import Member, SeriesMember

# An item that was current for less than this was opened by mistake, and has not started.
MIN_STARTED_SEC = 15


def start_meeting(session: Session, meeting_id: UUID, body: MeetingStart) -> Meeting:
    meeting = lock_unapproved_meeting(session, meeting_id)
    if meeting.status == MeetingStatus.LIVE:
        return meeting
    require_status(meeting, MeetingStatus.SCHEDULED)
    started_at = _clamp_event_time(meeting, body.occurred_at)
    meeting.status, meeting.started_at = MeetingStatus.LIVE, started_at
    _switch_current_item(session, meeting, body.item_id, started_at)
    _insert_default_attendance(session, meeting)
    return meeting


def change_current_item(session: Session, meeting_id: UUID, body: CurrentItemChange) -> Meeting:
    meeting = lock_unapproved_meeting(session, meeting_id)
    require_status(meeting, MeetingStatus.LIVE)
    if finished_item := _find_item(session, meeting, body.finished_item_id):
        finished_item.done = True
    if body.item_id != meeting.current_item_id:
        _switch_current_item(session, meeting, body.item_id, _clamp_event_time(meeting, body.occurred_at))
    return meeting


def end_meeting(session: Session, meeting_id: UUID, body: MeetingEnd) -> Meeting:
    meeting = lock_series_and_meeting(session, meeting_id)
    if meeting.status in ENDED_STATUSES:
        return meeting
    require_status(meeting, MeetingStatus.LIVE)
    ended_at = _clamp_event_time(meeting, body.occurred_at)
    _switch_current_item(session, meeting, None, ended_at)
    meeting.status, meeting.ended_at = get_ended_status(session, meeting), ended_at
    draft_entries_from_notes(session, meeting)
    carry_over_pending_items(session, meeting.series_id)
    return meeting


def set_attendance(session: Session, meeting_id: UUID, member_id: UUID, *, present: bool) -> None:
    meeting = lock_unapproved_meeting(session, meeting_id)
    session.execute(
        insert(Attendance)
        .values(org_id=meeting.org_id, meeting_id=meeting.id, member_id=member_id, present=present)
        .on_conflict_do_update(index_elements=["meeting_id", "member_id"], set_={"present": present})
    )


def _clamp_event_time(meeting: Meeting, occurred_at: datetime) -> datetime:
    """Keeps a wrong phone clock or a late replay from producing a future time or a negative interval."""
    earliest = meeting.current_item_started_at or meeting.started_at or occurred_at
    return min(max(occurred_at, earliest), get_current_time())


def _find_item(session: Session, meeting: Meeting, item_id: UUID | None) -> AgendaItem | None:
    item = session.get(AgendaItem, item_id) if item_id else None
    return item if item and item.meeting_id == meeting.id else None


def _switch_current_item(session: Session, meeting: Meeting, item_id: UUID | None, instant: datetime) -> None:
    """An `item_id` that another member has deleted leaves the meeting without a current item."""
    if previous_item := _find_item(session, meeting, meeting.current_item_id):
        previous_item.ended_at = instant
        previous_item.elapsed_sec += round(
            (instant - (meeting.current_item_started_at or instant)).total_seconds()
        )
    item = _find_item(session, meeting, item_id)
    if item is None or item.deleted_at is not None:
        meeting.current_item_id = meeting.current_item_started_at = None
        return
    if item.started_at is None or item.elapsed_sec < MIN_STARTED_SEC:
        item.started_at = instant
    item.ended_at, item.done = None, False
    meeting.current_item_id, meeting.current_item_started_at = item.id, instant


def _insert_default_attendance(session: Session, meeting: Meeting) -> None:
    """Marks the series' active members as present, unless their attendance was already taken."""
    members = (
        select(Member.org_id, literal(meeting.id), Member.id, true())
        .join(SeriesMember, SeriesMember.member_id == Member.id)
        .where(SeriesMember.series_id == meeting.series_id, Member.active)
    )
    columns = ["org_id", "meeting_id", "member_id", "present"]
    session.execute(insert(Attendance).from_select(columns, members).on_conflict_do_nothing())
