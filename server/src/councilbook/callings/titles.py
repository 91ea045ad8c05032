"""The positions by which a transcript may refer to members."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from councilbook.callings.models import CURRENT_STATUSES, Calling


def list_member_titles(session: Session, org_id: UUID) -> dict[UUID, tuple[str, ...]]:
    """Returns current positions by member id. Safe with an owner session: it reads nothing confidential."""
    rows = session.execute(
        select(Calling.member_id, func.array_agg(Calling.position))
        .where(Calling.org_id == org_id, Calling.status.in_(CURRENT_STATUSES))
        .group_by(Calling.member_id)
    )
    return {member_id: tuple(sorted(positions)) for member_id, positions in rows if member_id is not None}
