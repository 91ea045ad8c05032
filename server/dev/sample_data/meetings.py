"""The sample ward's recurring series and the agendas of its next meetings."""

from datetime import time, timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem, ItemOrigin
from councilbook.agenda.ordering import assign_positions, find_insertion_index, list_items_with_deleted
from councilbook.agenda.standing_items import replace_standing_items
from councilbook.core.clock import get_local_date
from councilbook.meetings.models import Frequency, Meeting, Recurrence
from councilbook.meetings.occurrences import generate_occurrences
from councilbook.meetings.schemas import StandingItemFields
from dev.factories import insert_row
from dev.sample_data.organization import SampleWard

SUNDAY, TUESDAY, THURSDAY = 0, 2, 4
# Series key: frequency, weekday, local time and location.
SCHEDULES = {
    "council": (Frequency.BIWEEKLY, SUNDAY, time(7, 30), "Council room"),
    "bishopric": (Frequency.WEEKLY, TUESDAY, time(19, 0), "Bishop's office"),
    "reliefSociety": (Frequency.BIWEEKLY, THURSDAY, time(18, 30), "Relief Society room"),
}
# Title, minutes, and whether it closes the meeting.
STANDING_ITEMS = [
    ("Opening prayer", 2, False),
    ("Follow up on assignments", 10, False),
    ("Closing prayer", 2, True),
]
# Series key: title, presenter key, minutes and notes of each item of the next meeting.
AGENDAS = {
    "council": [
        ("Ministering to new families", "president", 10, "Three families moved in since December."),
        ("Youth temple trip", "councilMember", 10, "We need two more drivers."),
        ("Spring service project", "Emily Larsen", 15, ""),
        ("Welfare needs", "bishop", 10, ""),
    ],
    "bishopric": [
        ("Speakers for next month", "bishop", 15, ""),
        ("Youth interviews", "admin", 10, "Six are due this quarter."),
        ("Budget for the year", "Don Whitaker", 15, ""),
    ],
    "reliefSociety": [
        ("Ministering interviews", "president", 20, ""),
        ("Lessons for next month", "Ruth Mbeki", 10, ""),
    ],
}


def add_meetings(session: Session, ward: SampleWard) -> None:
    """Stores each series' next meeting in `ward.meetings`, under the series' key."""
    for series_key in SCHEDULES:
        _add_schedule(session, ward, series_key)
        statement = select(Meeting).where(Meeting.series_id == ward.series[series_key].id)
        ward.meetings[series_key] = session.scalars(statement.order_by(Meeting.starts_at).limit(1)).one()
        _add_agenda(session, ward, series_key)


def _add_schedule(session: Session, ward: SampleWard, series_key: str) -> None:
    series, time_zone = ward.series[series_key], ward.organization.time_zone
    frequency, weekday, local_time, location = SCHEDULES[series_key]
    standing_items = [
        StandingItemFields(id=uuid4(), title=title, presenter_id=None, minutes=minutes, is_closing=is_closing)
        for title, minutes, is_closing in STANDING_ITEMS
    ]
    replace_standing_items(session, series, standing_items)
    recurrence = Recurrence(
        org_id=series.org_id,
        series_id=series.id,
        frequency=frequency,
        weekday=weekday,
        weeks_of_month=[],
        local_time=local_time,
        starts_on=get_local_date(time_zone) + timedelta(days=1),
        location=location,
        recording_enabled=series.recording_allowed,
    )
    generate_occurrences(session, insert_row(session, recurrence), time_zone)


def _add_agenda(session: Session, ward: SampleWard, series_key: str) -> None:
    meeting = ward.meetings[series_key]
    new_items = [
        AgendaItem(
            org_id=meeting.org_id,
            meeting_id=meeting.id,
            title=title,
            presenter_id=ward.members[presenter_key].id,
            minutes=minutes,
            notes=notes,
            off_record=title == "Welfare needs",
            origin=ItemOrigin.UNFINISHED if title == "Ministering to new families" else ItemOrigin.ADDED,
            created_by=ward.members[presenter_key if presenter_key in ward.accounts else "admin"].id,
        )
        for title, presenter_key, minutes, notes in AGENDAS[series_key]
    ]
    items = list_items_with_deleted(session, meeting.id)
    index = find_insertion_index(items)
    assign_positions([*items[:index], *new_items, *items[index:]])
    session.add_all(new_items)
