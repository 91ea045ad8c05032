"""Serializes the transactions that change one meeting."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from councilbook.core.database import get_visible_row
from councilbook.core.errors import ConflictError
from councilbook.meetings.models import Meeting, MeetingStatus


def lock_meeting(session: Session, meeting_id: UUID) -> Meeting:
    """Call before changing a meeting or its child rows, and before reading what the change depends on.

    The lock is advisory because `FOR UPDATE` needs the UPDATE policy, which the role `member` fails.
    """
    meeting = get_visible_row(session, Meeting, meeting_id)
    _acquire_advisory_lock(session, meeting_id)
    session.refresh(meeting)
    return meeting


def lock_unapproved_meeting(session: Session, meeting_id: UUID) -> Meeting:
    meeting = lock_meeting(session, meeting_id)
    if meeting.status == MeetingStatus.APPROVED:
        raise ConflictError(f"Meeting {meeting_id} is approved and read-only", code="meeting_approved")
    return meeting


def lock_series(session: Session, series_id: UUID) -> None:
    """Serializes carry-over and recurrence within a series. Take it before a meeting's lock."""
    _acquire_advisory_lock(session, series_id)


def lock_series_and_meeting(session: Session, meeting_id: UUID) -> Meeting:
    lock_series(session, get_visible_row(session, Meeting, meeting_id).series_id)
    return lock_unapproved_meeting(session, meeting_id)


def _acquire_advisory_lock(session: Session, row_id: UUID) -> None:
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(row_id), 0))))
