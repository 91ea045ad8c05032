"""The append-only log of administrative changes."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.organizations.models import AuditEvent


class AuditAction(StrEnum):
    MINUTES_APPROVED = "minutesApproved"
    MINUTES_REOPENED = "minutesReopened"
    RECORDING_DELETED = "recordingDeleted"


def record_audit_event(
    session: Session,
    actor: Actor,
    *,
    action: AuditAction,
    subject_id: UUID | None,
    details: dict[str, str | int | bool] | None = None,
) -> None:
    """`subject_id` is a member, series or meeting. `details` holds no name and no meeting content."""
    session.execute(
        insert(AuditEvent).values(
            org_id=actor.org_id,
            actor_id=actor.member_id,
            action=action,
            subject_id=subject_id,
            details=details or {},
        )
    )
