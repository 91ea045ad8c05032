"""Reads callings. Row-level security removes confidential callings and planned releases."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from councilbook.callings.models import CURRENT_STATUSES, Calling, PlannedRelease
from councilbook.callings.schemas import CallingQuery, CallingRead
from councilbook.core.errors import NotVisibleError
from councilbook.core.pagination import Page, fetch_page
from councilbook.organizations.models import Member


def list_callings(session: Session, query: CallingQuery) -> Page[CallingRead]:
    statement = _select_callings()
    if query.status:
        statement = statement.where(Calling.status.in_(query.status))
    rows, next_cursor = fetch_page(session, statement, sort_keys=[Calling.id], query=query)
    return Page(items=[CallingRead.model_validate(row) for row in rows], next_cursor=next_cursor)


def get_calling(session: Session, calling_id: UUID) -> CallingRead:
    row = session.execute(_select_callings().where(Calling.id == calling_id)).first()
    if row is None:
        raise NotVisibleError(f"Calling {calling_id} is not visible")
    return CallingRead.model_validate(row)


def _select_callings() -> Select[Any]:
    columns = [getattr(Calling, column.key) for column in Calling.__table__.c if column.key != "member_name"]
    return (
        select(
            *columns,
            func.coalesce(Member.display_name, Calling.member_name).label("member_name"),
            PlannedRelease.release_date.label("planned_release_date"),
        )
        .outerjoin_from(Calling, Member, Member.id == Calling.member_id)
        .outerjoin(
            PlannedRelease, (PlannedRelease.calling_id == Calling.id) & Calling.status.in_(CURRENT_STATUSES)
        )
    )
