"""The dates and times of a recurrence rule."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from councilbook.meetings.models import Frequency
from councilbook.meetings.schemas import RecurrenceRule

LAST_WEEK_OF_MONTH = -1


def is_occurrence_date(rule: RecurrenceRule, day: date) -> bool:
    if day < rule.starts_on or day.isoweekday() % 7 != rule.weekday:
        return False
    match rule.frequency:
        case Frequency.WEEKLY:
            return True
        case Frequency.BIWEEKLY:
            return (day - rule.starts_on).days // 7 % 2 == 0
        case Frequency.MONTHLY:
            is_last_week = (day + timedelta(weeks=1)).month != day.month
            return (day.day - 1) // 7 + 1 in rule.weeks_of_month or (
                is_last_week and LAST_WEEK_OF_MONTH in rule.weeks_of_month
            )


def list_occurrence_dates(rule: RecurrenceRule, first_day: date, last_day: date) -> list[date]:
    """Both bounds are inclusive."""
    days = (first_day + timedelta(days=offset) for offset in range((last_day - first_day).days + 1))
    return [day for day in days if is_occurrence_date(rule, day)]


def get_occurrence_start(rule: RecurrenceRule, day: date, time_zone: str) -> datetime:
    """The UTC offset is the one in force on `day`, so the local time is constant across daylight saving."""
    return datetime.combine(day, rule.local_time, ZoneInfo(time_zone)).astimezone(UTC)
