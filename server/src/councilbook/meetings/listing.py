"""The meeting lists behind Home and the meeting list screen."""

from datetime import datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.core.clock import get_local_date
from councilbook.core.pagination import Page, fetch_page
from councilbook.meetings.models import PLANNED_STATUSES, Meeting, MeetingStatus
from councilbook.meetings.schemas import MeetingPeriod, MeetingQuery, MeetingSummary


def list_meetings(session: Session, actor: Actor, query: MeetingQuery) -> Page[MeetingSummary]:
    """Upcoming meetings are sorted earliest first, and the others latest first."""
    statement = select(*(getattr(Meeting, name) for name in MeetingSummary.model_fields)).where(
        Meeting.org_id == actor.org_id, _build_period_condition(query.period, actor.time_zone)
    )
    if query.series_id is not None:
        statement = statement.where(Meeting.series_id == query.series_id)
    rows, next_cursor = fetch_page(
        session,
        statement,
        sort_keys=[Meeting.starts_at, Meeting.id],
        query=query,
        is_descending=query.period != MeetingPeriod.UPCOMING,
    )
    return Page(items=[MeetingSummary.model_validate(row) for row in rows], next_cursor=next_cursor)


def _build_period_condition(period: MeetingPeriod, time_zone: str) -> ColumnElement[bool]:
    if period == MeetingPeriod.UNAPPROVED:
        return Meeting.status.in_([MeetingStatus.PROCESSING, MeetingStatus.REVIEW])
    start_of_today = datetime.combine(get_local_date(time_zone), time.min, ZoneInfo(time_zone))
    is_upcoming = or_(
        Meeting.status == MeetingStatus.LIVE,
        and_(
            Meeting.status.in_([*PLANNED_STATUSES, MeetingStatus.CANCELLED]),
            Meeting.starts_at >= start_of_today,
        ),
    )
    return is_upcoming if period == MeetingPeriod.UPCOMING else ~is_upcoming
