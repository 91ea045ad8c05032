"""The engine, and row lookups that report hidden and missing rows alike."""

from pathlib import Path
from typing import TypeVar
from uuid import UUID

from alembic.config import Config
from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session

from councilbook.core.errors import NotVisibleError
from councilbook.core.models import Base

CONNECT_TIMEOUT_SEC = 5
MIGRATION_DIRECTORY = Path(__file__).parents[3] / "migrations"

ModelT = TypeVar("ModelT", bound=Base)


def create_database_engine(database_url: str, *, pool_size: int = 1) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC, "options": "-c timezone=UTC -c jit=off"},
    )


def build_migration_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(MIGRATION_DIRECTORY))
    return config


def get_visible_row(session: Session, model: type[ModelT], row_id: UUID) -> ModelT:
    """Returns the row, or raises `NotVisibleError` when it is missing or hidden by a policy."""
    row = session.get(model, row_id)
    if row is None:
        raise NotVisibleError(f"{model.__name__} {row_id} is not visible")
    return row
