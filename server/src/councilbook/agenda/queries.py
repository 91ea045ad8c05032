from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem


def list_agenda_items(session: Session, meeting_id: UUID) -> Sequence[AgendaItem]:
    """Returns the items that are not deleted, in agenda order."""
    return session.scalars(
        select(AgendaItem)
        .where(AgendaItem.meeting_id == meeting_id, AgendaItem.deleted_at.is_(None))
        .order_by(AgendaItem.position, AgendaItem.id)
    ).all()
