"""The current time and an organization's calendar date."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(time_zone: str, instant: datetime | None = None) -> date:
    """Returns the date of `instant` (default: now) in the IANA zone `time_zone`."""
    return (instant or get_current_time()).astimezone(ZoneInfo(time_zone)).date()
