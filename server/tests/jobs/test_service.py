import pytest
import redis
from sqlalchemy import select

from councilbook.core.runtime import Runtime
from councilbook.jobs.models import Job
from councilbook.jobs.service import enqueue_job
from tests.support.processes import find_free_port


@pytest.fixture
def count_messages(settings):
    with redis.Redis.from_url(settings.redis_url) as client:
        yield lambda: client.llen(f"{settings.redis_key_prefix}:default")


def test_message_is_published_only_after_the_commit(runtime, count_messages):
    with runtime.owner_sessions.begin() as session:
        enqueue_job(session, kind="example", payload={})
        assert count_messages() == 0

    assert count_messages() == 1


def test_rolled_back_job_does_not_exist(runtime, session, count_messages):
    with runtime.owner_sessions() as failed_session:
        enqueue_job(failed_session, kind="example", payload={})
        failed_session.rollback()

    assert (session.scalars(select(Job)).all(), count_messages()) == ([], 0)


def test_deduplication_key_keeps_the_first_job(session):
    for kind in ("first", "second"):
        enqueue_job(session, kind=kind, payload={}, deduplication_key="key")

    assert session.scalars(select(Job.kind)).all() == ["first"]


def test_job_is_stored_while_redis_is_down(runtime, session):
    settings = runtime.settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{find_free_port()}"})
    disconnected_runtime = Runtime(settings, runtime.services)

    with disconnected_runtime.owner_sessions.begin() as disconnected_session:
        enqueue_job(disconnected_session, kind="example", payload={})
    disconnected_runtime.engine.dispose()

    assert session.scalars(select(Job.kind)).all() == ["example"]
