from datetime import timedelta

from sqlalchemy import delete

from councilbook.core.clock import get_current_time
from councilbook.core.runtime import Runtime
from councilbook.jobs.models import Job
from councilbook.jobs.runner import PeriodicTask

# A finished job's deduplication key applies for this long.
FINISHED_JOB_RETENTION = timedelta(days=90)


def delete_finished_jobs(runtime: Runtime) -> None:
    with runtime.owner_sessions.begin() as session:
        session.execute(delete(Job).where(Job.finished_at < get_current_time() - FINISHED_JOB_RETENTION))


PERIODIC_TASKS = [PeriodicTask(delete_finished_jobs, interval_sec=3600)]
