"""Removes a deleted account's personal data from callings."""

from sqlalchemy import delete, func, or_, select
from sqlalchemy.orm import Session

from councilbook.callings import steps
from councilbook.callings.models import CURRENT_STATUSES, Calling, CallingStatus, PlannedRelease
from councilbook.core.clock import get_local_date
from councilbook.organizations.models import Member, Organization


def anonymize_member_callings(session: Session, member: Member) -> None:
    """Deletes the member's confidential callings and plans, and releases their current callings.

    Call it with an owner session, before `member.display_name` is replaced: a calling that was
    entered under that name before the member joined is linked to the member, and so loses the name.
    """
    today = get_local_date(session.get_one(Organization, member.org_id).time_zone)
    names = [func.lower(name) for name in (member.display_name, member.roster_name) if name]
    is_holder = or_(Calling.member_id == member.id, func.lower(Calling.member_name).in_(names))
    callings = session.scalars(
        select(Calling).where(Calling.org_id == member.org_id, is_holder).with_for_update()
    ).all()
    session.execute(
        delete(PlannedRelease).where(PlannedRelease.calling_id.in_([calling.id for calling in callings]))
    )
    for calling in callings:
        if calling.sustained_at is None:
            session.delete(calling)
            continue
        calling.member_id, calling.member_name = member.id, None
        if calling.status in CURRENT_STATUSES:
            steps.take_step(
                calling, CallingStatus.RELEASED, max(today, *steps.get_step_dates(calling).values())
            )
    session.flush()
