"""Approving a meeting's minutes, and reopening them."""

from uuid import UUID

from sqlalchemy.orm import Session

from councilbook.action_items.notifications import enqueue_meeting_assignment_mail
from councilbook.agenda.queries import list_agenda_items
from councilbook.auth.actor import Actor
from councilbook.core.clock import get_current_time
from councilbook.core.errors import ConflictError
from councilbook.meetings.carry_over import carry_over_future_topics
from councilbook.meetings.locking import lock_meeting, lock_unapproved_meeting
from councilbook.meetings.models import MeetingStatus
from councilbook.meetings.status import get_ended_status, update_ended_status
from councilbook.minutes.generation import REVIEWABLE_STATUSES
from councilbook.minutes.minutes_text import compose_minutes_text
from councilbook.minutes.models import EntryReview
from councilbook.minutes.queries import list_entries
from councilbook.minutes.summary import refresh_summary
from councilbook.organizations.audit import AuditAction, record_audit_event
from councilbook.recordings.retention import start_retention, stop_retention
from councilbook.recordings.service import resume_late_recordings


def approve_minutes(session: Session, actor: Actor, meeting_id: UUID) -> None:
    meeting = lock_unapproved_meeting(session, meeting_id)
    if meeting.status not in REVIEWABLE_STATUSES:
        raise ConflictError(f"Meeting {meeting_id} has not ended", code="meeting_not_ended")
    if get_ended_status(session, meeting) == MeetingStatus.PROCESSING:
        raise ConflictError(f"Meeting {meeting_id} has an unfinished recording", code="recording_unfinished")
    refresh_summary(session, meeting)
    entries = list_entries(session, meeting_id)
    if pending_count := sum(entry.review == EntryReview.PENDING for entry in entries):
        raise ConflictError(f"{pending_count} entries are pending", code="entries_pending")
    meeting.minutes_text = compose_minutes_text(list_agenda_items(session, meeting_id), entries)
    meeting.status = MeetingStatus.APPROVED
    meeting.approved_by, meeting.approved_at = actor.member_id, get_current_time()
    session.flush()
    record_audit_event(session, actor, action=AuditAction.MINUTES_APPROVED, subject_id=meeting_id)
    carry_over_future_topics(session, meeting)
    enqueue_meeting_assignment_mail(session, meeting)
    start_retention(session, meeting)


def reopen_minutes(session: Session, actor: Actor, meeting_id: UUID) -> None:
    meeting = lock_meeting(session, meeting_id)
    if meeting.status != MeetingStatus.APPROVED:
        raise ConflictError(f"Meeting {meeting_id} is not approved", code="meeting_not_approved")
    meeting.status = MeetingStatus.REVIEW
    meeting.minutes_text = meeting.approved_by = meeting.approved_at = None
    meeting.reopened_by, meeting.reopened_at = actor.member_id, get_current_time()
    session.flush()
    record_audit_event(session, actor, action=AuditAction.MINUTES_REOPENED, subject_id=meeting_id)
    stop_retention(session, meeting)
    resume_late_recordings(session, meeting)
    update_ended_status(session, meeting)
