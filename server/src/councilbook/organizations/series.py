"""Series and their members."""

from collections.abc import Set
from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, exists, func, or_, select
from sqlalchemy.orm import Session

from councilbook.action_items.models import ActionItem
from councilbook.agenda.models import StandingItem
from councilbook.auth.actor import Actor
from councilbook.core.database import get_visible_row
from councilbook.core.errors import ConflictError, NotVisibleError
from councilbook.meetings.locking import lock_series
from councilbook.meetings.models import PLANNED_STATUSES, Meeting, MeetingStatus
from councilbook.organizations.audit import AuditAction, record_audit_event, record_audit_events
from councilbook.organizations.locking import lock_organization
from councilbook.organizations.models import Member, Series, SeriesMember, SeriesType
from councilbook.organizations.schemas import SeriesCreate, SeriesPatch, SeriesRead
from councilbook.recordings.models import Recording

# It bounds `GET /series`, which is not paginated.
MAX_SERIES_COUNT = 200


def list_series(session: Session) -> list[SeriesRead]:
    return [SeriesRead.model_validate(row) for row in session.execute(_select_series().order_by(Series.name))]


def get_series(session: Session, series_id: UUID) -> SeriesRead:
    row = session.execute(_select_series().where(Series.id == series_id)).first()
    if row is None:
        raise NotVisibleError(f"Series {series_id} is not visible")
    return SeriesRead.model_validate(row)


def create_series(session: Session, actor: Actor, body: SeriesCreate) -> SeriesRead:
    lock_organization(session, actor.org_id)
    if session.scalars(select(func.count(Series.id))).one() >= MAX_SERIES_COUNT:
        raise ConflictError(f"An organization has at most {MAX_SERIES_COUNT} series", code="too_many_series")
    session.add(Series(org_id=actor.org_id, **body.model_dump(exclude={"member_ids"})))
    session.flush()
    record_audit_event(session, actor, action=AuditAction.SERIES_CREATED, subject_id=body.id)
    if body.recording_allowed:
        record_audit_event(session, actor, action=AuditAction.RECORDING_ALLOWED, subject_id=body.id)
    _replace_members(session, actor, body.id, set(body.member_ids))
    return get_series(session, body.id)


def update_series(session: Session, actor: Actor, series_id: UUID, body: SeriesPatch) -> SeriesRead:
    lock_organization(session, actor.org_id)
    series = get_visible_row(session, Series, series_id)
    changes = body.get_changes()
    if "member_ids" in changes:
        _replace_members(session, actor, series_id, set(changes.pop("member_ids")))
    if (changes.get("type", series.type) == SeriesType.SACRAMENT) != (series.type == SeriesType.SACRAMENT):
        _prepare_template_change(session, series_id)
    if changes.get("recording_allowed", series.recording_allowed) != series.recording_allowed:
        action = AuditAction.RECORDING_ALLOWED if body.recording_allowed else AuditAction.RECORDING_DISALLOWED
        record_audit_event(session, actor, action=action, subject_id=series_id)
    for name, value in changes.items():
        setattr(series, name, value)
    return get_series(session, series_id)


def set_series_membership(
    session: Session, actor: Actor, series_id: UUID, member_id: UUID, *, is_member: bool
) -> None:
    lock_organization(session, actor.org_id)
    member_ids = set(get_series(session, series_id).member_ids)
    get_visible_row(session, Member, member_id)
    _replace_members(
        session, actor, series_id, member_ids | {member_id} if is_member else member_ids - {member_id}
    )


def delete_series(session: Session, actor: Actor, series_id: UUID) -> None:
    """Deletes the series with its planned meetings. A series that has produced any record is kept."""
    lock_organization(session, actor.org_id)
    series = get_visible_row(session, Series, series_id)
    lock_series(session, series_id)
    session.execute(select(Meeting.id).where(Meeting.series_id == series_id).with_for_update())
    has_records = or_(
        Meeting.status.not_in([*PLANNED_STATUSES, MeetingStatus.CANCELLED]),
        exists().where(ActionItem.meeting_id == Meeting.id),
        exists().where(Recording.meeting_id == Meeting.id),
    )
    if session.scalar(select(Meeting.id).where(Meeting.series_id == series_id, has_records).limit(1)):
        raise ConflictError(
            f"Series {series_id} has held meetings or action items", code="series_has_records"
        )
    session.delete(series)
    record_audit_event(session, actor, action=AuditAction.SERIES_DELETED, subject_id=series_id)


def _select_series() -> Select[Any]:
    member_ids = select(SeriesMember.member_id).where(SeriesMember.series_id == Series.id).scalar_subquery()
    return select(*Series.__table__.columns, func.array(member_ids).label("member_ids"))


def _prepare_template_change(session: Session, series_id: UUID) -> None:
    """A sacrament series has a programme in place of standing items, and its meetings do not convert."""
    lock_series(session, series_id)
    if session.scalar(select(exists().where(Meeting.series_id == series_id))):
        raise ConflictError(
            "type cannot change to or from sacrament once the series has a meeting", code="series_type_fixed"
        )
    session.execute(delete(StandingItem).where(StandingItem.series_id == series_id))


def _replace_members(session: Session, actor: Actor, series_id: UUID, member_ids: Set[UUID]) -> None:
    current_ids = set(get_series(session, series_id).member_ids)
    added_ids, removed_ids = member_ids - current_ids, current_ids - member_ids
    added_members = session.scalars(select(Member).where(Member.id.in_(added_ids))).all()
    if len(added_members) != len(added_ids):
        raise NotVisibleError("memberIds contains a member that is not visible")
    if not all(member.active for member in added_members):
        raise ConflictError("memberIds contains a deactivated member", code="member_inactive")
    session.add_all(
        SeriesMember(org_id=actor.org_id, series_id=series_id, member_id=member_id) for member_id in added_ids
    )
    session.execute(
        delete(SeriesMember).where(
            SeriesMember.series_id == series_id, SeriesMember.member_id.in_(removed_ids)
        )
    )
    for action, subject_ids in (
        (AuditAction.SERIES_MEMBER_ADDED, added_ids),
        (AuditAction.SERIES_MEMBER_REMOVED, removed_ids),
    ):
        record_audit_events(
            session, actor, action=action, subject_ids=subject_ids, details={"seriesId": str(series_id)}
        )
