"""Status preconditions, and the status of an ended meeting, which depends on its recordings."""

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from councilbook.core.errors import ConflictError
from councilbook.meetings.models import Meeting, MeetingStatus
from councilbook.recordings.models import UNFINISHED_RECORDING_STATES, Recording


def require_status(meeting: Meeting, *allowed_statuses: MeetingStatus) -> None:
    if meeting.status not in allowed_statuses:
        raise ConflictError(
            f"Meeting {meeting.id} has status {meeting.status}; expected {' or '.join(allowed_statuses)}",
            code="invalid_meeting_status",
        )


def get_ended_status(session: Session, meeting: Meeting) -> MeetingStatus:
    is_unfinished = exists().where(
        Recording.meeting_id == meeting.id, Recording.state.in_(UNFINISHED_RECORDING_STATES)
    )
    return MeetingStatus.PROCESSING if session.scalar(select(is_unfinished)) else MeetingStatus.REVIEW


def update_ended_status(session: Session, meeting: Meeting) -> None:
    """Moves the locked `meeting` between processing and review after a recording's state changed."""
    if meeting.status in (MeetingStatus.PROCESSING, MeetingStatus.REVIEW):
        meeting.status = get_ended_status(session, meeting)
