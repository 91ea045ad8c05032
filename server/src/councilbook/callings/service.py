"""Changes callings and planned releases."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.callings import steps
from councilbook.callings.models import CURRENT_STATUSES, Calling, CallingStatus, PlannedRelease
from councilbook.callings.schemas import CallingCreate, CallingPatch, CallingStepCreate, PlannedReleaseWrite
from councilbook.core.clock import get_local_date
from councilbook.core.errors import ConflictError, InvalidInputError, NotVisibleError
from councilbook.organizations.models import Member

HOLDER_FIELDS = {"member_id", "member_name"}


def lock_calling(session: Session, calling_id: UUID) -> Calling:
    calling = session.get(Calling, calling_id, with_for_update=True)
    if calling is None:
        raise NotVisibleError(f"Calling {calling_id} is not visible")
    return calling


def create_calling(session: Session, actor: Actor, body: CallingCreate) -> None:
    today = get_local_date(actor.time_zone)
    calling = Calling(
        org_id=actor.org_id, proposed_by=actor.member_id, **body.model_dump(exclude=HOLDER_FIELDS)
    )
    _set_holder(session, calling, body)
    if not steps.get_step_dates(calling):
        calling.proposed_at = today
    steps.validate_step_dates(calling, today=today)
    steps.update_status(calling)
    session.add(calling)


def update_calling(session: Session, actor: Actor, calling_id: UUID, body: CallingPatch) -> None:
    calling = lock_calling(session, calling_id)
    changes = body.get_changes()
    if HOLDER_FIELDS & changes.keys():
        _set_holder(session, calling, body)
    for name in changes.keys() - HOLDER_FIELDS:
        if getattr(calling, name) is None:
            raise ConflictError(f"{name} belongs to a step that was not taken", code="calling_changed")
        setattr(calling, name, changes[name])
    steps.validate_step_dates(calling, today=get_local_date(actor.time_zone))


def delete_calling(session: Session, calling_id: UUID) -> None:
    session.delete(lock_calling(session, calling_id))


def create_step(session: Session, actor: Actor, calling_id: UUID, body: CallingStepCreate) -> None:
    calling = lock_calling(session, calling_id)
    steps.take_step(calling, body.status, body.date)
    steps.validate_step_dates(calling, today=get_local_date(actor.time_zone))


def delete_step(session: Session, calling_id: UUID, status: CallingStatus) -> None:
    calling = lock_calling(session, calling_id)
    if status == CallingStatus.SUSTAINED:
        cancel_release(session, calling_id)
    steps.undo_step(calling, status)


def plan_release(session: Session, calling_id: UUID, body: PlannedReleaseWrite) -> None:
    """Leaves the calling's row untouched, because `changed_at` would reveal the plan."""
    calling = lock_calling(session, calling_id)
    if calling.status not in CURRENT_STATUSES:
        raise ConflictError(f"A calling with status {calling.status} is not current", code="calling_changed")
    session.merge(
        PlannedRelease(calling_id=calling_id, org_id=calling.org_id, release_date=body.release_date)
    )


def cancel_release(session: Session, calling_id: UUID) -> None:
    lock_calling(session, calling_id)
    session.execute(delete(PlannedRelease).where(PlannedRelease.calling_id == calling_id))


def _set_holder(session: Session, calling: Calling, body: CallingCreate | CallingPatch) -> None:
    """Links a typed name to the one member who has it, so that the policy hides their own proposal."""
    member_id = body.member_id
    if member_id is None:
        if body.member_name is None:
            raise InvalidInputError("memberName is required when memberId is null")
        has_name = func.lower(Member.display_name) == func.lower(body.member_name)
        matching_ids = session.scalars(select(Member.id).where(has_name, Member.active).limit(2)).all()
        member_id = matching_ids[0] if len(matching_ids) == 1 else None
    calling.member_id, calling.member_name = member_id, None if member_id else body.member_name
