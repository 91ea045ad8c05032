"""When people last spoke or prayed and hymns were last sung, over the meetings that the caller sees."""

from typing import Any

from sqlalchemy import Date, Select, SQLColumnExpression, case, cast, func, select
from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem
from councilbook.auth.actor import Actor
from councilbook.core.clock import get_current_time
from councilbook.meetings.models import Meeting, MeetingStatus
from councilbook.sacrament.models import PRAYER_KINDS, PartKind, ProgrammePart
from councilbook.sacrament.schemas import ParticipationRead


def list_participation(session: Session, actor: Actor) -> list[ParticipationRead]:
    activity = case((ProgrammePart.kind == PartKind.SPEAKER, "talk"), else_="prayer").label("activity")
    statement = select_part_dates(actor, AgendaItem.presenter_id.label("member_id"), activity).where(
        ProgrammePart.kind.in_([PartKind.SPEAKER, *PRAYER_KINDS]), AgendaItem.presenter_id.is_not(None)
    )
    return [ParticipationRead.model_validate(row) for row in session.execute(statement)]


def select_part_dates(actor: Actor, *keys: SQLColumnExpression[Any]) -> Select[Any]:
    """Selects `keys`, and the `last_date` and `next_date` of the parts that share them."""
    local_date = cast(func.timezone(actor.time_zone, Meeting.starts_at), Date)
    is_past = (Meeting.starts_at <= get_current_time()) | Meeting.started_at.is_not(None)
    return (
        select(
            *keys,
            func.max(local_date).filter(is_past).label("last_date"),
            func.min(local_date).filter(~is_past).label("next_date"),
        )
        .select_from(ProgrammePart)
        .join(AgendaItem, AgendaItem.id == ProgrammePart.agenda_item_id)
        .join(Meeting, Meeting.id == ProgrammePart.meeting_id)
        .where(AgendaItem.deleted_at.is_(None), Meeting.status != MeetingStatus.CANCELLED)
        .group_by(*keys)
    )
