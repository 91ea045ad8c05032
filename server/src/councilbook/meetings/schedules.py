"""A series' recurrence and standing items, and how a change of them reaches its future meetings."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from councilbook.action_items.models import ActionItem
from councilbook.agenda.models import StandingItem
from councilbook.agenda.standing_items import list_standing_items, replace_standing_items, update_copies
from councilbook.auth.actor import Actor
from councilbook.core.clock import get_current_time
from councilbook.core.database import get_visible_row
from councilbook.meetings.locking import lock_meeting, lock_series
from councilbook.meetings.models import PLANNED_STATUSES, Meeting, Recurrence
from councilbook.meetings.occurrences import generate_occurrences, mark_meetings_unedited
from councilbook.meetings.recurrence import get_occurrence_start, is_occurrence_date
from councilbook.meetings.schemas import (
    RecurrenceRule,
    SeriesScheduleRead,
    SeriesScheduleUpdate,
)
from councilbook.organizations.models import Series, SeriesType


def list_schedules(session: Session) -> list[SeriesScheduleRead]:
    """Returns one schedule for each visible series."""
    items_by_series_id = defaultdict(list)
    for item in session.scalars(select(StandingItem).order_by(StandingItem.position)):
        items_by_series_id[item.series_id].append(item)
    rows = session.execute(select(Series.id, Recurrence).outerjoin(Recurrence).order_by(Series.id))
    return [
        SeriesScheduleRead.model_validate(
            {
                "series_id": series_id,
                "recurrence": recurrence,
                "standing_items": items_by_series_id[series_id],
            }
        )
        for series_id, recurrence in rows
    ]


def replace_schedule(session: Session, actor: Actor, series_id: UUID, body: SeriesScheduleUpdate) -> None:
    series = get_visible_row(session, Series, series_id)
    lock_series(session, series_id)
    meetings = _lock_future_meetings(session, series_id)
    unedited_ids = {meeting.id for meeting in meetings if meeting.revision == meeting.generated_revision}

    old_items = list_standing_items(session, series_id)
    # A sacrament series has a template in place of standing items.
    if series.type != SeriesType.SACRAMENT and old_items != body.standing_items:
        replace_standing_items(session, series, body.standing_items)
        for meeting in meetings:
            update_copies(session, meeting, old_items=old_items, new_items=body.standing_items)

    recurrence = session.get(Recurrence, series_id)
    dropped_meetings = []
    if recurrence is not None:
        old_rule = RecurrenceRule.model_validate(recurrence)
        dropped_meetings = _apply_rule_change(meetings, old_rule, body.recurrence, actor.time_zone)
        session.delete(recurrence)
    mark_meetings_unedited(session, unedited_ids)
    _remove_occurrences(session, dropped_meetings, unedited_ids)

    if body.recurrence is not None:
        recurrence = Recurrence(org_id=series.org_id, series_id=series_id, **body.recurrence.model_dump())
        session.add(recurrence)
        generate_occurrences(session, recurrence, actor.time_zone)


def _lock_future_meetings(session: Session, series_id: UUID) -> list[Meeting]:
    statement = select(Meeting.id).where(
        Meeting.series_id == series_id,
        Meeting.status.in_(PLANNED_STATUSES),
        Meeting.starts_at > get_current_time(),
    )
    meeting_ids = session.scalars(statement.order_by(Meeting.starts_at)).all()
    meetings = [lock_meeting(session, meeting_id) for meeting_id in meeting_ids]
    return [meeting for meeting in meetings if meeting.status in PLANNED_STATUSES]


def _apply_rule_change(
    meetings: list[Meeting], old_rule: RecurrenceRule, new_rule: RecurrenceRule | None, time_zone: str
) -> list[Meeting]:
    """Updates the fields that still follow `old_rule`. Returns the occurrences that `new_rule` excludes."""
    dropped_meetings = []
    for meeting in meetings:
        if (day := meeting.occurrence_date) is None:
            continue
        if new_rule is None or not is_occurrence_date(new_rule, day):
            dropped_meetings.append(meeting)
            continue
        if meeting.starts_at == get_occurrence_start(old_rule, day, time_zone):
            meeting.starts_at = get_occurrence_start(new_rule, day, time_zone)
        if meeting.location == old_rule.location:
            meeting.location = new_rule.location
        if meeting.recording_enabled == old_rule.recording_enabled:
            meeting.recording_enabled = new_rule.recording_enabled
    return dropped_meetings


def _remove_occurrences(session: Session, meetings: list[Meeting], unedited_ids: set[UUID]) -> None:
    """Deletes the unedited meetings, and detaches the others from the recurrence."""
    for meeting in meetings:
        has_action_items = select(exists().where(ActionItem.meeting_id == meeting.id))
        if meeting.id in unedited_ids and not session.scalar(has_action_items):
            session.delete(meeting)
        else:
            meeting.occurrence_date = None
    session.flush()
