"""Fixtures over real PostgreSQL and Redis. Each test starts with an empty database."""

import contextlib
import uuid

import pytest
from alembic import command as alembic_command
from fastapi.testclient import TestClient
from psycopg import errors as postgres_errors
from sqlalchemy import make_url, select

from councilbook.auth.tokens import issue_token
from councilbook.core.database import build_migration_config
from councilbook.core.runtime import Runtime
from councilbook.jobs.models import Job
from councilbook.jobs.runner import build_due_condition, run_job
from councilbook.main import create_app
from councilbook.worker import JOB_TYPES
from dev.databases import connect_to_server, create_database, delete_redis_keys, drop_database
from dev.sample_data.organization import create_sample_organization
from dev.settings import DevSettings, create_dev_services
from tests.support.api_user import ApiUser
from tests.support.cleanup import delete_all_rows


@pytest.fixture(scope="session")
def owner_url():
    """The address of a database user without superuser rights, as a hosted PostgreSQL provides."""
    url = make_url(DevSettings().database_url)
    with connect_to_server(DevSettings().database_url) as connection:
        if connection.execute("SHOW is_superuser").fetchone() == ("on",):
            url = url.set(username="councilbook_test_owner", password="test")
            connection.execute("SELECT pg_advisory_lock(1)")
            with contextlib.suppress(postgres_errors.DuplicateObject):
                connection.execute("CREATE ROLE councilbook_request NOLOGIN")
            with contextlib.suppress(postgres_errors.DuplicateObject):
                connection.execute(
                    "CREATE ROLE councilbook_test_owner LOGIN CREATEDB CREATEROLE PASSWORD 'test'"
                )
                connection.execute("GRANT councilbook_request TO councilbook_test_owner WITH ADMIN OPTION")
    return url


@pytest.fixture(scope="session")
def database_url(owner_url):
    url = owner_url.set(database=f"councilbook_test_{uuid.uuid4().hex}").render_as_string(hide_password=False)
    create_database(url)
    alembic_command.upgrade(build_migration_config(url), "head")
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def shared_app(database_url):
    """Building the routes is slow, so tests share them and replace `state.runtime`."""
    settings = DevSettings(database_url=database_url)
    return create_app(settings, create_dev_services(settings))


@pytest.fixture
def settings(database_url, tmp_path):
    return DevSettings(
        database_url=database_url,
        redis_key_prefix=f"councilbook_test_{uuid.uuid4().hex}",
        public_url="https://testserver",
        data_directory=tmp_path / "data",
    )


@pytest.fixture
def runtime(settings):
    runtime = Runtime(settings, create_dev_services(settings))
    yield runtime
    delete_all_rows(runtime)
    delete_redis_keys(settings)
    runtime.engine.dispose()


@pytest.fixture
def client(shared_app, runtime):
    """Sends requests without a token."""
    shared_app.state.runtime = runtime
    with TestClient(shared_app, base_url=runtime.settings.public_url, follow_redirects=False) as client:
        yield client


@pytest.fixture
def session(runtime):
    """An owner session that commits each statement. `session.refresh(row)` shows a request's changes."""
    with runtime.owner_sessions(
        bind=runtime.engine.execution_options(isolation_level="AUTOCOMMIT")
    ) as session:
        yield session


@pytest.fixture
def ward(session):
    return create_sample_organization(session)


@pytest.fixture
def other_ward(session):
    return create_sample_organization(session, email_tag="other")


@pytest.fixture
def sign_in(client, session, runtime):
    def sign_in_member(member):
        return ApiUser(client, member, issue_token(session, runtime.settings, account_id=member.auth_user_id))

    return sign_in_member


@pytest.fixture
def admin(sign_in, ward):
    return sign_in(ward.members["admin"])


@pytest.fixture
def bishop(sign_in, ward):
    """A leader in the council, bishopric and sacrament series."""
    return sign_in(ward.members["bishop"])


@pytest.fixture
def president(sign_in, ward):
    """A leader in the council and reliefSociety series."""
    return sign_in(ward.members["president"])


@pytest.fixture
def council_member(sign_in, ward):
    """A member in the council series."""
    return sign_in(ward.members["councilMember"])


@pytest.fixture
def assignee(sign_in, ward):
    """A member in no series."""
    return sign_in(ward.members["assignee"])


@pytest.fixture
def outbox(runtime):
    return runtime.services.mailer


@pytest.fixture
def run_due_jobs(runtime, session):
    """Runs jobs in the test's process until none is due."""

    def run_jobs(job_types=JOB_TYPES):
        while job_id := session.scalar(
            select(Job.id).where(build_due_condition()).order_by(Job.run_at).limit(1)
        ):
            run_job(runtime, job_id, {job_type.kind: job_type for job_type in job_types})

    return run_jobs
