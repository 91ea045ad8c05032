"""The append-only log of administrative changes."""

from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field
from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.core.pagination import Page, PageQuery, fetch_page
from councilbook.core.schemas import ApiModel
from councilbook.meetings.models import Meeting
from councilbook.organizations.models import AuditEvent

AuditDetails = dict[str, str | int | bool]


class AuditAction(StrEnum):
    ORGANIZATION_CREATED = "organizationCreated"
    ORGANIZATION_CHANGED = "organizationChanged"
    RETENTION_CHANGED = "retentionChanged"
    TIME_ZONE_CHANGED = "timeZoneChanged"
    RECORDS_EXPORTED = "recordsExported"
    INVITE_CREATED = "inviteCreated"
    INVITE_REVOKED = "inviteRevoked"
    MEMBER_JOINED = "memberJoined"
    MEMBER_DEACTIVATED = "memberDeactivated"
    MEMBER_REACTIVATED = "memberReactivated"
    ROLE_CHANGED = "roleChanged"
    ITEMS_HANDED_OVER = "itemsHandedOver"
    ROSTER_IMPORTED = "rosterImported"
    ACCOUNT_DELETED = "accountDeleted"
    SERIES_CREATED = "seriesCreated"
    SERIES_DELETED = "seriesDeleted"
    SERIES_MEMBER_ADDED = "seriesMemberAdded"
    SERIES_MEMBER_REMOVED = "seriesMemberRemoved"
    RECORDING_ALLOWED = "recordingAllowed"
    RECORDING_DISALLOWED = "recordingDisallowed"
    MINUTES_APPROVED = "minutesApproved"
    MINUTES_REOPENED = "minutesReopened"
    RECORDING_DELETED = "recordingDeleted"


class AuditEventRead(ApiModel):
    id: UUID
    actor_id: UUID
    action: AuditAction
    subject_id: UUID | None
    meeting_title: str | None = Field(description="Set when subjectId is a meeting.")
    details: AuditDetails
    created_at: datetime


def record_audit_event(
    session: Session,
    actor: Actor,
    *,
    action: AuditAction,
    subject_id: UUID | None,
    details: AuditDetails | None = None,
) -> None:
    """`subject_id` is a member, series or meeting. `details` holds no name and no meeting content."""
    record_audit_events(session, actor, action=action, subject_ids=[subject_id], details=details or {})


def record_audit_events(
    session: Session,
    actor: Actor,
    *,
    action: AuditAction,
    subject_ids: Iterable[UUID | None],
    details: AuditDetails,
) -> None:
    """Records one event per subject, in one statement."""
    values = {"org_id": actor.org_id, "actor_id": actor.member_id, "action": action, "details": details}
    if rows := [values | {"subject_id": subject_id} for subject_id in subject_ids]:
        session.execute(insert(AuditEvent), rows)


def list_audit_events(session: Session, query: PageQuery) -> Page[AuditEventRead]:
    statement = select(*AuditEvent.__table__.columns, Meeting.title.label("meeting_title")).outerjoin_from(
        AuditEvent, Meeting, Meeting.id == AuditEvent.subject_id
    )
    rows, next_cursor = fetch_page(
        session, statement, sort_keys=(AuditEvent.created_at, AuditEvent.id), query=query, is_descending=True
    )
    return Page(items=[AuditEventRead.model_validate(row) for row in rows], next_cursor=next_cursor)
