"""Enqueues jobs in the caller's transaction."""

import uuid
from collections.abc import Iterable
from datetime import datetime

import structlog
from celery import Celery
from kombu.exceptions import KombuError
from redis import RedisError
from sqlalchemy import event
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from councilbook.core.clock import get_current_time
from councilbook.jobs.models import Job, JobQueue

RUN_JOB_TASK = "run_job"

logger = structlog.get_logger()


def enqueue_job(
    session: Session,
    *,
    kind: str,
    payload: dict[str, str],
    queue: JobQueue = JobQueue.DEFAULT,
    run_at: datetime | None = None,
    deduplication_key: str | None = None,
) -> None:
    """Adds a job that runs once `session` commits. `payload` holds ids, never meeting content.

    A second job with the same `deduplication_key` is ignored.
    """
    job_id = uuid.uuid4()
    statement = insert(Job).values(
        id=job_id,
        kind=kind,
        queue=queue,
        payload=payload,
        run_at=run_at or get_current_time(),
        deduplication_key=deduplication_key,
    )
    session.execute(statement.on_conflict_do_nothing())
    if run_at is None:
        session.info.setdefault("unpublished_jobs", []).append((job_id, queue))


def publish_jobs(celery: Celery, jobs: Iterable[tuple[uuid.UUID, JobQueue]]) -> None:
    """Notifies the workers. A lost message is harmless: the periodic sweep publishes every due job."""
    try:
        with celery.connection_for_write(transport_options={"max_retries": 0}) as connection:
            for job_id, queue in jobs:
                celery.send_task(RUN_JOB_TASK, [str(job_id)], queue=queue.value, connection=connection)
    except (KombuError, RedisError):
        logger.warning("job_publication_failed")


@event.listens_for(Session, "after_commit")
def _publish_committed_jobs(session: Session) -> None:
    if jobs := session.info.pop("unpublished_jobs", None):
        publish_jobs(session.info["celery"], jobs)
