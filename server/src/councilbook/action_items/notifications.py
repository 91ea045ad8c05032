"""Enqueues the mail about action items. A job finds the member's unannounced items when it runs."""

from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from councilbook.jobs.service import enqueue_job
from councilbook.meetings.models import Meeting

ASSIGNMENT_MAIL_JOB = "send_assignment_mail"
MEETING_ASSIGNMENTS_JOB = "announce_meeting_assignments"
DUE_MAIL_JOB = "send_due_mail"


def enqueue_assignment_mail(session: Session, member_id: UUID) -> None:
    enqueue_job(session, kind=ASSIGNMENT_MAIL_JOB, payload={"member_id": str(member_id)})


def enqueue_meeting_assignment_mail(session: Session, meeting: Meeting) -> None:
    """Call on approval. After a second approval, only new and reassigned items are announced."""
    enqueue_job(session, kind=MEETING_ASSIGNMENTS_JOB, payload={"meeting_id": str(meeting.id)})


def enqueue_due_mail(session: Session, member_id: UUID, due_date: date) -> None:
    enqueue_job(
        session,
        kind=DUE_MAIL_JOB,
        payload={"member_id": str(member_id), "due_date": due_date.isoformat()},
        deduplication_key=f"{DUE_MAIL_JOB}:{member_id}:{due_date}",
    )
