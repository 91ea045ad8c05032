from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from councilbook.core.models import Base, PrimaryKey


class JobQueue(StrEnum):
    DEFAULT = "default"
    TRANSCRIPTION = "transcription"


class Job(Base):
    """Durable work. The row is the source of truth; a Celery message only carries its id."""

    __tablename__ = "jobs"
    __table_args__ = (Index(None, "run_at", postgresql_where=text("finished_at IS NULL")),)

    id: Mapped[PrimaryKey]
    kind: Mapped[str]
    queue: Mapped[JobQueue]
    payload: Mapped[dict[str, Any]]
    deduplication_key: Mapped[str | None] = mapped_column(unique=True)
    run_at: Mapped[datetime]
    # Incremented by each claim. A worker's writes are conditional on it.
    attempt: Mapped[int] = mapped_column(server_default="0")
    lease_expires_at: Mapped[datetime | None]
    checkpoint: Mapped[dict[str, Any] | None]
    finished_at: Mapped[datetime | None]
