from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from councilbook.core.models import Base, OrgId, PrimaryKey, build_org_foreign_key


class AgendaItem(Base):
    __tablename__ = "agenda_items"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        build_org_foreign_key("meeting_id", "meetings"),
        build_org_foreign_key("presenter_id", "members"),
        build_org_foreign_key("created_by", "members"),
        CheckConstraint("minutes BETWEEN 1 AND 120", "minutes"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    meeting_id: Mapped[UUID] = mapped_column(index=True)
    position: Mapped[int]
    title: Mapped[str]
    presenter_id: Mapped[UUID | None]
    minutes: Mapped[int] = mapped_column(default=5)
    notes: Mapped[str] = mapped_column(default="")
    done: Mapped[bool] = mapped_column(default=False)
    off_record: Mapped[bool] = mapped_column(default=False)
    # Null for standing, template and carried-over items.
    created_by: Mapped[UUID | None]
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # A deleted item keeps its row so that undo restores it whole.
    deleted_at: Mapped[datetime | None]
