"""Removes a deleted account from the Sundays that are still being planned."""

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem
from councilbook.core.clock import get_current_time
from councilbook.meetings.models import Meeting
from councilbook.organizations.models import Member
from councilbook.sacrament.models import ProgrammePart


def unassign_upcoming_parts(session: Session, member: Member) -> None:
    """Reopens the member's talks and prayers, so that the planner reports them. Needs an owner session."""
    upcoming_part_ids = (
        select(ProgrammePart.agenda_item_id)
        .join(Meeting, Meeting.id == ProgrammePart.meeting_id)
        .where(Meeting.org_id == member.org_id, Meeting.starts_at > get_current_time())
        .where(Meeting.started_at.is_(None), Meeting.approved_at.is_(None))
    )
    session.execute(
        update(AgendaItem)
        .where(AgendaItem.presenter_id == member.id, AgendaItem.id.in_(upcoming_part_ids))
        .values(presenter_id=None)
    )
