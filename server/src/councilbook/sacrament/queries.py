"""Reads programmes."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem
from councilbook.core.clock import get_current_time
from councilbook.core.errors import NotVisibleError
from councilbook.core.pagination import Page, fetch_page
from councilbook.meetings.models import Meeting, MeetingStatus
from councilbook.organizations.models import Series, SeriesType
from councilbook.sacrament.models import Invitation, Programme, ProgrammePart, SundayKind
from councilbook.sacrament.schemas import PartRead, ProgrammeQuery, ProgrammeRead

# The part is None for an ordinary agenda item.
PartRow = tuple[AgendaItem, ProgrammePart | None]


def list_programmes(session: Session, query: ProgrammeQuery) -> Page[ProgrammeRead]:
    statement = _select_programmes()
    if query.past_day_count is not None:
        statement = statement.where(Meeting.starts_at >= get_current_time() - timedelta(query.past_day_count))
    rows, next_cursor = fetch_page(session, statement, sort_keys=[Meeting.starts_at, Meeting.id], query=query)
    return Page(items=_build_programmes(session, rows), next_cursor=next_cursor)


def get_programme(session: Session, meeting_id: UUID) -> ProgrammeRead:
    rows = session.execute(_select_programmes().where(Meeting.id == meeting_id)).all()
    if not rows:
        raise NotVisibleError(f"Meeting {meeting_id} is not a visible sacrament meeting")
    return _build_programmes(session, rows)[0]


def list_part_rows(session: Session, meeting_ids: Sequence[UUID]) -> list[PartRow]:
    """Returns the agenda items that are not deleted, and the suspended ones, in agenda order."""
    rows = session.execute(
        select(AgendaItem, ProgrammePart)
        .outerjoin(ProgrammePart, ProgrammePart.agenda_item_id == AgendaItem.id)
        .where(
            AgendaItem.meeting_id.in_(meeting_ids),
            AgendaItem.deleted_at.is_(None) | ProgrammePart.is_suspended,
        )
        .order_by(AgendaItem.position, AgendaItem.id)
    )
    return [(item, part) for item, part in rows]


def get_assignment(item: AgendaItem, part: ProgrammePart) -> tuple[UUID | None, Invitation | None]:
    """Returns the part's person and invitation. The presenter can also change through the agenda's API."""
    if part.invitation == Invitation.DECLINED and item.presenter_id is None:
        return part.invited_member_id, part.invitation
    if part.invitation != Invitation.DECLINED and item.presenter_id == part.invited_member_id:
        return item.presenter_id, part.invitation
    return item.presenter_id, None


def _select_programmes() -> Select[*tuple[Any, ...]]:
    """A meeting has no programme row if its series became a sacrament series later."""
    return (
        select(Meeting, Programme)
        .join(Series, Series.id == Meeting.series_id)
        .outerjoin(Programme, Programme.meeting_id == Meeting.id)
        .where(Series.type == SeriesType.SACRAMENT)
    )


def _build_programmes(session: Session, rows: Sequence[Row[*tuple[Any, ...]]]) -> list[ProgrammeRead]:
    parts = defaultdict(list)
    for item, part in list_part_rows(session, [row.Meeting.id for row in rows]):
        parts[item.meeting_id].append(_build_part(item, part))
    return [_build_programme(row.Meeting, row.Programme, parts[row.Meeting.id]) for row in rows]


def _build_programme(meeting: Meeting, programme: Programme | None, parts: list[PartRead]) -> ProgrammeRead:
    stored_kind = programme.kind if programme else SundayKind.REGULAR
    return ProgrammeRead(
        meeting_id=meeting.id,
        series_id=meeting.series_id,
        title=meeting.title,
        starts_at=meeting.starts_at,
        location=meeting.location,
        status=meeting.status,
        kind=SundayKind.NO_MEETING if meeting.status == MeetingStatus.CANCELLED else stored_kind,
        theme=programme.theme if programme else "",
        parts=parts,
    )


def _build_part(item: AgendaItem, part: ProgrammePart | None) -> PartRead:
    member_id, invitation = get_assignment(item, part) if part else (item.presenter_id, None)
    return PartRead(
        id=item.id,
        kind=part.kind if part else None,
        sunday_kind=part.sunday_kind if part else None,
        title=item.title,
        member_id=member_id,
        invitation=invitation,
        topic=part.topic if part else "",
        hymn_number=part.hymn_number if part else None,
        hymn_title=part.hymn_title if part else "",
        minutes=item.minutes,
        notes=item.notes,
        off_record=item.off_record,
        created_by=item.created_by,
    )
