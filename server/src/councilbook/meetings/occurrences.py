"""Generates the meetings of a recurring series ahead of time."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.orm import Session

from councilbook.core.clock import get_current_time, get_local_date
from councilbook.meetings.carry_over import carry_over_pending_items
from councilbook.meetings.models import Meeting, Recurrence
from councilbook.meetings.recurrence import get_occurrence_start, list_occurrence_dates
from councilbook.meetings.schemas import RecurrenceRule
from councilbook.meetings.service import insert_meeting_with_agenda
from councilbook.organizations.models import Series

# Covers two occurrences of a monthly series.
GENERATION_HORIZON = timedelta(weeks=10)


def generate_occurrences(session: Session, recurrence: Recurrence, time_zone: str) -> None:
    """Needs the series' lock. Skips a date that has a meeting, or whose meeting was moved or cancelled."""
    series, rule = session.get_one(Series, recurrence.series_id), RecurrenceRule.model_validate(recurrence)
    now, today = get_current_time(), get_local_date(time_zone)
    first_day = today
    if recurrence.generated_through is not None:
        first_day = max(today, recurrence.generated_through + timedelta(days=1))
    last_day = max(today, rule.starts_on) + GENERATION_HORIZON
    existing_meetings = select(Meeting.occurrence_date, Meeting.starts_at).where(
        Meeting.series_id == series.id,
        or_(Meeting.occurrence_date >= today, Meeting.starts_at > now - timedelta(days=1)),
    )
    occupied_days = {
        occurrence_date or get_local_date(time_zone, starts_at)
        for occurrence_date, starts_at in session.execute(existing_meetings)
    }
    meetings = [
        Meeting(
            org_id=series.org_id,
            series_id=series.id,
            title=series.name,
            starts_at=starts_at,
            location=rule.location,
            recording_enabled=rule.recording_enabled,
            occurrence_date=day,
        )
        for day in list_occurrence_dates(rule, max(first_day, rule.starts_on), last_day)
        if day not in occupied_days and (starts_at := get_occurrence_start(rule, day, time_zone)) > now
    ]
    for meeting in meetings:
        insert_meeting_with_agenda(session, series, meeting, item_ids={})
    mark_meetings_unedited(session, [meeting.id for meeting in meetings])
    recurrence.generated_through = last_day
    if meetings:
        carry_over_pending_items(session, series.id)


def mark_meetings_unedited(session: Session, meeting_ids: Iterable[UUID]) -> None:
    """Records that the meetings hold only generated content, so that a new schedule may delete them."""
    session.flush()
    # This statement increments `revision` too.
    statement = (
        update(Meeting).where(Meeting.id.in_(meeting_ids)).values(generated_revision=Meeting.revision + 1)
    )
    session.execute(statement, execution_options={"synchronize_session": False})
