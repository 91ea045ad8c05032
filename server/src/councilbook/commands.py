"""The commands that run and maintain the server."""

import json
import tempfile
from pathlib import Path

import click
import uvicorn
from alembic import command as alembic_command
from celery import Celery

from councilbook.core.database import build_migration_config
from councilbook.core.logging import configure_logging
from councilbook.core.runtime import Runtime, create_production_services
from councilbook.core.settings import DatabaseSettings, ProductionSettings, load_settings
from councilbook.jobs.models import JobQueue
from councilbook.main import build_api
from councilbook.worker import create_worker


@click.command("migrate")
def migrate_database() -> None:
    """Applies pending migrations to DATABASE_URL."""
    alembic_command.upgrade(build_migration_config(load_settings(DatabaseSettings).database_url), "head")


@click.command("run-api")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--process-count", default=1, show_default=True)
def run_api(host: str, port: int, process_count: int) -> None:
    """Serves the HTTP API."""
    load_settings(ProductionSettings)
    # Uvicorn's access log would record query strings, which hold search terms.
    uvicorn.run(
        "councilbook.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=process_count,
        access_log=False,
    )


@click.command("run-worker")
@click.option("--queue", type=click.Choice([queue.value for queue in JobQueue]), required=True)
def run_worker(queue: str) -> None:
    """Runs the jobs of one queue. Transcription uses every core, so it takes one job at a time."""
    concurrency = 1 if queue == JobQueue.TRANSCRIPTION else 4
    _create_production_worker().worker_main(
        [
            "--quiet",
            "worker",
            f"--queues={queue}",
            f"--hostname={queue}@%h",
            "--pool=threads",
            f"--concurrency={concurrency}",
        ]
    )


@click.command("run-scheduler")
def run_scheduler() -> None:
    """Triggers retries, retention, reminders and recurring meetings."""
    with tempfile.TemporaryDirectory() as directory:
        _create_production_worker().start(["--quiet", "beat", f"--schedule={directory}/schedule"])


@click.command("write-openapi")
@click.argument("output_file", type=click.Path(path_type=Path))
@click.option("--check", is_flag=True, help="Fail if OUTPUT_FILE is stale, and write nothing.")
def write_openapi(output_file: Path, check: bool) -> None:
    """Writes the OpenAPI document."""
    document = json.dumps(build_api().openapi(), indent=2, sort_keys=True) + "\n"
    if not check:
        output_file.write_text(document)
    elif output_file.read_text() != document:
        raise click.ClickException(f"{output_file} is stale; run `npm run generate:api`")


def _create_production_worker() -> Celery:
    configure_logging()
    settings = load_settings(ProductionSettings)
    return create_worker(Runtime(settings, create_production_services(settings)))
