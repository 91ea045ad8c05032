import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from sqlalchemy import select

from councilbook.core.clock import get_current_time
from councilbook.jobs import runner
from councilbook.jobs.models import Job
from councilbook.jobs.runner import MAX_ATTEMPT_COUNT, JobType, PeriodicTask, PermanentJobError, run_job
from councilbook.jobs.service import enqueue_job
from councilbook.jobs.tasks import FINISHED_JOB_RETENTION, delete_finished_jobs


class WorkerKilled(BaseException):
    """Ends an attempt without any of the runner's error handling."""


@pytest.fixture
def clock():
    with time_machine.travel(get_current_time(), tick=False) as clock:
        yield clock


@pytest.fixture
def job(session, clock):
    enqueue_job(session, kind="example", payload={})
    return session.scalars(select(Job)).one()


@pytest.fixture
def job_type():
    return JobType("example", handler=Mock(), failure_handler=Mock())


@pytest.fixture
def deliver_message(runtime, job, job_type):
    return lambda: run_job(runtime, job.id, {job_type.kind: job_type})


@pytest.fixture
def lease(runtime):
    return timedelta(seconds=runtime.settings.job_lease_sec + 1)


def test_concurrent_duplicate_messages_run_the_job_once(deliver_message, job_type):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: deliver_message(), range(8)))

    assert job_type.handler.call_count == 1


def test_finished_job_does_not_run_again(deliver_message, job_type, clock, lease):
    deliver_message()
    clock.shift(lease)
    deliver_message()

    assert job_type.handler.call_count == 1


def test_failures_retry_after_1_4_and_16_minutes(deliver_message, job_type, clock):
    job_type.handler.side_effect = RuntimeError
    attempt_minutes = []
    for minute in range(60):
        deliver_message()
        if job_type.handler.call_count > len(attempt_minutes):
            attempt_minutes.append(minute)
        clock.shift(timedelta(minutes=1))

    assert attempt_minutes == [0, 1, 5, 21]
    assert job_type.failure_handler.call_count == 1


def test_permanent_error_is_not_retried(deliver_message, job_type, clock):
    job_type.handler.side_effect = PermanentJobError
    deliver_message()
    clock.shift(timedelta(hours=1))
    deliver_message()

    assert (job_type.handler.call_count, job_type.failure_handler.call_count) == (1, 1)


def test_job_of_a_killed_worker_runs_again_only_after_its_lease(deliver_message, job_type, clock, lease):
    job_type.handler.side_effect = [WorkerKilled, None]
    with pytest.raises(WorkerKilled):
        deliver_message()

    deliver_message()
    assert job_type.handler.call_count == 1
    clock.shift(lease)
    deliver_message()
    assert job_type.handler.call_count == 2


def test_job_that_always_kills_its_worker_fails(deliver_message, job_type, clock, lease):
    job_type.handler.side_effect = WorkerKilled
    for _ in range(MAX_ATTEMPT_COUNT):
        with pytest.raises(WorkerKilled):
            deliver_message()
        clock.shift(lease)

    deliver_message()

    assert job_type.failure_handler.call_count == 1


def test_attempt_that_lost_its_lease_cannot_write(deliver_message, job_type, clock, lease):
    writing_attempts = []

    def write_after_stall(context):
        if context.job.attempt == 1:
            clock.shift(lease)
            deliver_message()
        with context.begin_transaction():
            writing_attempts.append(context.job.attempt)

    job_type.handler.side_effect = write_after_stall
    deliver_message()

    assert writing_attempts == [2]


def test_held_lease_outlasts_its_duration(runtime, deliver_message, job_type, clock, lease):
    runtime.settings.job_lease_sec = 1

    def run_long_step(context):
        with context.hold_lease():
            clock.shift(lease)
            time.sleep(1.5)
            deliver_message()

    job_type.handler.side_effect = run_long_step
    deliver_message()

    assert job_type.handler.call_count == 1


def test_sweep_publishes_only_due_jobs(runtime, session, job, monkeypatch):
    enqueue_job(session, kind="example", payload={}, run_at=get_current_time() + timedelta(minutes=1))
    monkeypatch.setattr(runner, "publish_jobs", publish_jobs := Mock())

    runner.publish_due_jobs(runtime)

    publish_jobs.assert_called_once_with(runtime.celery, [(job.id, job.queue)])


def test_periodic_task_failure_does_not_propagate(runtime):
    function = Mock(side_effect=RuntimeError, __name__="example")

    runner.run_periodic_task(runtime, PeriodicTask(function, interval_sec=1))

    function.assert_called_once_with(runtime)


def test_cleanup_deletes_only_finished_jobs(runtime, session, deliver_message, clock):
    deliver_message()
    enqueue_job(session, kind="unfinished", payload={})
    clock.shift(FINISHED_JOB_RETENTION + timedelta(seconds=1))

    delete_finished_jobs(runtime)

    assert session.scalars(select(Job.kind)).all() == ["unfinished"]
