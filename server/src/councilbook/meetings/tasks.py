from sqlalchemy import select

from councilbook.core.runtime import Runtime
from councilbook.jobs.runner import PeriodicTask
from councilbook.meetings.locking import lock_series
from councilbook.meetings.models import Recurrence
from councilbook.meetings.occurrences import generate_occurrences
from councilbook.organizations.models import Organization


def extend_recurring_series(runtime: Runtime) -> None:
    with runtime.owner_sessions() as session:
        statement = select(Recurrence.series_id, Organization.time_zone).join(Organization)
        rows = session.execute(statement).all()
    for series_id, time_zone in rows:
        with runtime.owner_sessions.begin() as session:
            lock_series(session, series_id)
            if recurrence := session.get(Recurrence, series_id):
                generate_occurrences(session, recurrence, time_zone)


PERIODIC_TASKS = [PeriodicTask(extend_recurring_series, interval_sec=3600)]
