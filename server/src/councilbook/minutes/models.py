from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from councilbook.core.models import Base, CreatedAt, OrgId, PrimaryKey, build_org_foreign_key


class EntryKind(StrEnum):
    SUMMARY = "summary"
    DECISION = "decision"
    TOPIC = "topic"
    FUTURE_TOPIC = "futureTopic"
    ACTION_ITEM = "actionItem"


class EntryReview(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    EDITED = "edited"


# The entries that make up the minutes.
KEPT_REVIEWS = (EntryReview.ACCEPTED, EntryReview.EDITED)


class DraftEntry(Base):
    __tablename__ = "draft_entries"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        build_org_foreign_key("meeting_id", "meetings"),
        build_org_foreign_key("agenda_item_id", "agenda_items", on_delete="SET NULL"),
        build_org_foreign_key("recording_id", "recordings", on_delete="SET NULL"),
        build_org_foreign_key("assignee_id", "members"),
        build_org_foreign_key("created_by", "members"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    meeting_id: Mapped[UUID] = mapped_column(index=True)
    kind: Mapped[EntryKind]
    # Empty for a live mark that has not taken its words from the transcript.
    text: Mapped[str]
    review: Mapped[EntryReview] = mapped_column(default=EntryReview.PENDING)
    agenda_item_id: Mapped[UUID | None] = mapped_column(index=True)
    recording_id: Mapped[UUID | None] = mapped_column(index=True)
    start_sec: Mapped[float | None]
    end_sec: Mapped[float | None]
    suggested_assignee: Mapped[str | None]
    suggested_due_date: Mapped[date | None]
    assignee_id: Mapped[UUID | None]
    due_date: Mapped[date | None]
    # Null for a generated entry.
    created_by: Mapped[UUID | None]
    # When Decision or Assignment was tapped in live mode.
    marked_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
