from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from councilbook.core.models import Base, OrgId, PrimaryKey, build_org_foreign_key


class ItemOrigin(StrEnum):
    ADDED = "added"
    # Copies of standing items, which frame the rest of the agenda.
    OPENING = "opening"
    CLOSING = "closing"
    # Carried over from an earlier meeting.
    UNFINISHED = "unfinished"
    FUTURE_TOPIC = "futureTopic"


STANDING_ORIGINS = (ItemOrigin.OPENING, ItemOrigin.CLOSING)


class AgendaItem(Base):
    __tablename__ = "agenda_items"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        build_org_foreign_key("meeting_id", "meetings"),
        build_org_foreign_key("presenter_id", "members"),
        build_org_foreign_key("created_by", "members"),
        CheckConstraint("minutes BETWEEN 1 AND 120", "minutes"),
        Index(None, "carried_from_id", unique=True, postgresql_where=text("carried_from_id IS NOT NULL")),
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
    origin: Mapped[ItemOrigin] = mapped_column(
        default=ItemOrigin.ADDED, server_default=ItemOrigin.ADDED.value
    )
    standing_item_id: Mapped[UUID | None]
    # The unfinished agenda item or the draft entry of a future topic.
    carried_from_id: Mapped[UUID | None]
    # Null for standing items, template items and future topics.
    created_by: Mapped[UUID | None]
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # The total of the completed intervals during which this was the current item.
    elapsed_sec: Mapped[int] = mapped_column(default=0, server_default="0")
    # A deleted item keeps its row so that undo restores it whole.
    deleted_at: Mapped[datetime | None]


class StandingItem(Base):
    """Copied into every new meeting of its series."""

    __tablename__ = "standing_items"
    __table_args__ = (
        build_org_foreign_key("series_id", "series"),
        build_org_foreign_key("presenter_id", "members"),
        CheckConstraint("minutes BETWEEN 1 AND 120", "minutes"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    series_id: Mapped[UUID] = mapped_column(index=True)
    position: Mapped[int]
    title: Mapped[str]
    presenter_id: Mapped[UUID | None]
    minutes: Mapped[int]
    is_closing: Mapped[bool]
