"""The Celery application: job execution and the periodic schedule."""

from collections.abc import Iterable
from uuid import UUID

from celery import Celery

from councilbook.action_items import tasks as action_item_tasks
from councilbook.auth import tasks as auth_tasks
from councilbook.core.runtime import Runtime
from councilbook.jobs import tasks as job_tasks
from councilbook.jobs.runner import JobType, PeriodicTask, publish_due_jobs, run_job, run_periodic_task
from councilbook.jobs.service import RUN_JOB_TASK
from councilbook.meetings import tasks as meeting_tasks
from councilbook.minutes import tasks as minute_tasks
from councilbook.organizations import tasks as organization_tasks
from councilbook.recordings import tasks as recording_tasks

JOB_TYPES: list[JobType] = [
    *organization_tasks.JOB_TYPES,
    *recording_tasks.JOB_TYPES,
    *minute_tasks.JOB_TYPES,
    *action_item_tasks.JOB_TYPES,
]
PERIODIC_TASKS: list[PeriodicTask] = [
    *auth_tasks.PERIODIC_TASKS,
    *job_tasks.PERIODIC_TASKS,
    *meeting_tasks.PERIODIC_TASKS,
    *recording_tasks.PERIODIC_TASKS,
    *action_item_tasks.PERIODIC_TASKS,
]


def create_worker(runtime: Runtime, job_types: Iterable[JobType] = JOB_TYPES) -> Celery:
    celery = runtime.celery
    job_types_by_kind = {job_type.kind: job_type for job_type in job_types}
    sweep = PeriodicTask(publish_due_jobs, interval_sec=runtime.settings.job_sweep_interval_sec)
    periodic_tasks = {task.function.__name__: task for task in [sweep, *PERIODIC_TASKS]}

    @celery.task(name=RUN_JOB_TASK, shared=False)
    def receive_job(job_id: str) -> None:
        run_job(runtime, UUID(job_id), job_types_by_kind)

    @celery.task(name="run_periodic_task", shared=False)
    def receive_periodic_task(name: str) -> None:
        run_periodic_task(runtime, periodic_tasks[name])

    celery.conf.beat_schedule = {
        name: {
            "task": receive_periodic_task.name,
            "args": [name],
            "schedule": task.interval_sec,
            "options": {"expires": task.interval_sec},
        }
        for name, task in periodic_tasks.items()
    }
    return celery
