"""Runs each job to completion once, through duplicate messages, killed workers and an emptied Redis."""

import threading
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, and_, or_, select, update
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from councilbook.core.clock import get_current_time
from councilbook.core.logging import describe_exception
from councilbook.core.runtime import Runtime
from councilbook.jobs.models import Job
from councilbook.jobs.service import publish_jobs

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=4), timedelta(minutes=16))
MAX_ATTEMPT_COUNT = len(RETRY_DELAYS) + 1

logger = structlog.get_logger()


class PermanentJobError(Exception):
    """A failure that a retry cannot fix."""


class LeaseLostError(Exception):
    """Another attempt has claimed or finished the job."""


@dataclass(frozen=True)
class JobContext:
    runtime: Runtime
    job: Job

    @contextmanager
    def begin_transaction(self, *, is_final: bool = False) -> Iterator[Session]:
        """Opens an owner transaction and extends the lease, or raises `LeaseLostError`.

        With `is_final`, the job finishes in the same commit, so that its writes happen once.
        """
        values = {"finished_at": get_current_time(), "checkpoint": None} if is_final else {}
        with self.runtime.owner_sessions.begin() as session:
            self.update_job(session, lease_expires_at=_get_lease_expiry(self.runtime), **values)
            yield session

    @contextmanager
    def hold_lease(self) -> Iterator[None]:
        """Extends the lease from a thread, for a handler whose steps can outlast it."""
        is_released = threading.Event()

        def extend_lease() -> None:
            while not is_released.wait(self.runtime.settings.job_lease_sec / 4):
                # The handler's next transaction reports either error.
                with suppress(LeaseLostError, SQLAlchemyError), self.begin_transaction():
                    pass

        thread = threading.Thread(target=extend_lease, daemon=True)
        thread.start()
        try:
            yield
        finally:
            is_released.set()
            thread.join()

    def update_job(self, session: Session, **values: Any) -> None:
        is_this_attempt = and_(
            Job.id == self.job.id, Job.attempt == self.job.attempt, Job.finished_at.is_(None)
        )
        if session.scalar(update(Job).where(is_this_attempt).values(values).returning(Job.id)) is None:
            raise LeaseLostError(f"Attempt {self.job.attempt} no longer holds job {self.job.id}")


@dataclass(frozen=True)
class JobType:
    kind: str
    handler: Callable[[JobContext], None]
    # Called in the transaction that ends a job whose last attempt failed.
    failure_handler: Callable[[Session, Job, Exception], None] | None = None


@dataclass(frozen=True)
class PeriodicTask:
    """`function` must tolerate concurrent and repeated runs."""

    function: Callable[[Runtime], None]
    interval_sec: float


def run_job(runtime: Runtime, job_id: UUID, job_types: Mapping[str, JobType]) -> None:
    """Claims and runs the job if it is due; otherwise does nothing."""
    job = _claim_job(runtime, job_id)
    if job is None:
        return
    context, job_type = JobContext(runtime, job), job_types[job.kind]
    try:
        if job.attempt > MAX_ATTEMPT_COUNT:
            raise PermanentJobError(f"The lease of attempt {job.attempt - 1} expired")
        job_type.handler(context)
        with context.begin_transaction(is_final=True):
            pass
    except LeaseLostError:
        return
    except Exception as error:
        logger.error(
            "job_failed", job_id=str(job.id), kind=job.kind, attempt=job.attempt, **describe_exception(error)
        )
        with suppress(LeaseLostError):
            _record_failure(context, job_type, error)


def run_periodic_task(runtime: Runtime, task: PeriodicTask) -> None:
    try:
        task.function(runtime)
    except Exception as error:
        logger.error("periodic_task_failed", name=task.function.__name__, **describe_exception(error))


def publish_due_jobs(runtime: Runtime) -> None:
    with runtime.owner_sessions() as session:
        jobs = session.execute(select(Job.id, Job.queue).where(build_due_condition())).all()
    if jobs:
        publish_jobs(runtime.celery, [(job.id, job.queue) for job in jobs])


def build_due_condition() -> ColumnElement[bool]:
    now = get_current_time()
    is_unleased = or_(Job.lease_expires_at.is_(None), Job.lease_expires_at < now)
    return and_(Job.finished_at.is_(None), Job.run_at <= now, is_unleased)


def _get_lease_expiry(runtime: Runtime) -> datetime:
    return get_current_time() + timedelta(seconds=runtime.settings.job_lease_sec)


def _claim_job(runtime: Runtime, job_id: UUID) -> Job | None:
    with runtime.owner_sessions.begin() as session:
        return session.scalar(
            update(Job)
            .where(Job.id == job_id, build_due_condition())
            .values(attempt=Job.attempt + 1, lease_expires_at=_get_lease_expiry(runtime))
            .returning(Job)
        )


def _record_failure(context: JobContext, job_type: JobType, error: Exception) -> None:
    attempt = context.job.attempt
    is_final = isinstance(error, PermanentJobError) or attempt >= MAX_ATTEMPT_COUNT
    with context.begin_transaction(is_final=is_final) as session:
        if not is_final:
            context.update_job(
                session, run_at=get_current_time() + RETRY_DELAYS[attempt - 1], lease_expires_at=None
            )
        elif job_type.failure_handler:
            job_type.failure_handler(session, context.job, error)
