from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from councilbook.minutes.models import DraftEntry


def list_entries(session: Session, meeting_id: UUID) -> Sequence[DraftEntry]:
    """Returns the entries in the order of their creation, and of the audio within one recording."""
    return session.scalars(
        select(DraftEntry)
        .where(DraftEntry.meeting_id == meeting_id)
        .order_by(DraftEntry.created_at, DraftEntry.start_sec, DraftEntry.id)
    ).all()
