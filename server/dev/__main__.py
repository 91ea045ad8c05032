"""The development entry point, `python -m dev`. `npm run dev` and the end-to-end tests call it."""

import shutil

import click
import psycopg
import redis
import uvicorn
from alembic import command as alembic_command
from sqlalchemy import select

from councilbook.auth.models import Account
from councilbook.core.database import build_migration_config
from councilbook.core.logging import configure_logging
from councilbook.core.runtime import Runtime
from councilbook.jobs.models import JobQueue
from councilbook.worker import create_worker
from dev.databases import create_database, delete_redis_keys, drop_database
from dev.sample_data.people import SAMPLE_PEOPLE, get_sample_email
from dev.sample_data.ward import create_sample_ward
from dev.settings import DevSettings, create_dev_services


@click.group()
def cli() -> None:
    """Runs the server with stand-ins for the object store and mail."""


@cli.command("prepare-database")
def prepare_database() -> None:
    """Creates and migrates the database, and adds the sample ward once."""
    settings = DevSettings()
    try:
        redis.Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        raise click.ClickException(
            f"Redis is unreachable. Start it, or set REDIS_URL=redis://HOST:PORT.\n{error}"
        ) from error
    try:
        create_database(settings.database_url)
    except psycopg.Error as error:
        raise click.ClickException(
            "PostgreSQL is unreachable or refused the user. Start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST/DATABASE "
            f"for a user with CREATEDB and CREATEROLE.\n{error}"
        ) from error
    alembic_command.upgrade(build_migration_config(settings.database_url), "head")
    runtime = Runtime(settings, create_dev_services(settings))
    sample_emails = [get_sample_email(person.key) for person in SAMPLE_PEOPLE]
    with runtime.owner_sessions.begin() as session:
        if session.scalar(select(Account.id).where(Account.email.in_(sample_emails))) is None:
            create_sample_ward(session, with_records=True)


@cli.command("delete-data")
def delete_data() -> None:
    """Drops the database, and deletes the stored files and the Redis keys."""
    settings = DevSettings()
    drop_database(settings.database_url)
    delete_redis_keys(settings)
    shutil.rmtree(settings.data_directory, ignore_errors=True)


@cli.command("run-api")
@click.option("--host", default="127.0.0.1")
@click.option("--port", default=8000)
@click.option("--reload", is_flag=True)
def run_api(host: str, port: int, reload: bool) -> None:
    uvicorn.run(
        "dev.app:create_dev_app",
        factory=True,
        host=host,
        port=port,
        reload=reload,
        reload_dirs=["src", "dev"] if reload else None,
        access_log=False,
        log_level="warning",
    )


@cli.command("run-worker")
def run_worker() -> None:
    """Runs both queues and the scheduler in one process."""
    settings = DevSettings()
    configure_logging()
    worker = create_worker(Runtime(settings, create_dev_services(settings)))
    worker.worker_main(
        [
            "--quiet",
            "worker",
            f"--queues={','.join(JobQueue)}",
            "--pool=threads",
            "--concurrency=4",
            "--beat",
            f"--schedule={settings.data_directory / 'schedule'}",
            "--without-mingle",
            "--without-gossip",
        ]
    )


if __name__ == "__main__":
    cli()
