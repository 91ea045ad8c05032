"""The status of a meeting that has ended, which depends on its recordings."""

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from councilbook.meetings.models import Meeting, MeetingStatus
from councilbook.recordings.models import UNFINISHED_RECORDING_STATES, Recording


def get_ended_status(session: Session, meeting: Meeting) -> MeetingStatus:
    is_unfinished = exists().where(
        Recording.meeting_id == meeting.id, Recording.state.in_(UNFINISHED_RECORDING_STATES)
    )
    return MeetingStatus.PROCESSING if session.scalar(select(is_unfinished)) else MeetingStatus.REVIEW


def update_ended_status(session: Session, meeting: Meeting) -> None:
    """Moves the locked `meeting` between processing and review after a recording's state changed."""
    if meeting.status in (MeetingStatus.PROCESSING, MeetingStatus.REVIEW):
        meeting.status = get_ended_status(session, meeting)
