"""Changes an organization's name, time zone and retention."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.core.clock import get_current_time
from councilbook.meetings.models import PLANNED_STATUSES, Meeting
from councilbook.meetings.occurrences import mark_meetings_unedited
from councilbook.organizations.audit import AuditAction, AuditDetails, record_audit_event
from councilbook.organizations.locking import lock_organization
from councilbook.organizations.schemas import OrganizationPatch, OrganizationRead
from councilbook.recordings.retention import apply_retention_setting


def update_organization(
    session: Session, actor: Actor, org_id: UUID, body: OrganizationPatch
) -> OrganizationRead:
    organization = lock_organization(session, org_id)
    previous = OrganizationRead.model_validate(organization)
    body.apply_to(organization)

    def record_change(action: AuditAction, details: AuditDetails | None = None) -> None:
        record_audit_event(session, actor, action=action, subject_id=None, details=details)

    if (organization.name, organization.unit_type) != (previous.name, previous.unit_type):
        record_change(AuditAction.ORGANIZATION_CHANGED)
    if organization.time_zone != previous.time_zone:
        _keep_local_start_times(session, ZoneInfo(previous.time_zone), ZoneInfo(organization.time_zone))
        record_change(AuditAction.TIME_ZONE_CHANGED, {"timeZone": organization.time_zone})
    if organization.retention_days != previous.retention_days:
        apply_retention_setting(session, organization)
        record_change(AuditAction.RETENTION_CHANGED, {"retentionDays": organization.retention_days})
    return OrganizationRead.model_validate(organization)


def _keep_local_start_times(session: Session, old_zone: ZoneInfo, new_zone: ZoneInfo) -> None:
    """A meeting planned for 7:00 in `old_zone` starts at 7:00 in `new_zone`, as its recurrence will."""
    meetings = session.scalars(
        select(Meeting)
        .where(Meeting.status.in_(PLANNED_STATUSES), Meeting.starts_at > get_current_time())
        .order_by(Meeting.starts_at)
        .with_for_update(key_share=True)
    ).all()
    unedited_ids = [meeting.id for meeting in meetings if meeting.revision == meeting.generated_revision]
    for meeting in meetings:
        meeting.starts_at = meeting.starts_at.astimezone(old_zone).replace(tzinfo=new_zone)
    mark_meetings_unedited(session, unedited_ids)
