from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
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

MAX_ENTRY_COUNT = 500


class DraftEntry(Base):
    __tablename__ = "draft_entries"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        build_org_foreign_key("meeting_id", "meetings"),
        build_org_foreign_key("agenda_item_id", "agenda_items", on_delete="SET NULL"),
        build_org_foreign_key("recording_id", "recordings", on_delete="SET NULL"),
        build_org_foreign_key("suggested_assignee_id", "members"),
        build_org_foreign_key("assignee_id", "members"),
        build_org_foreign_key("created_by", "members"),
        CheckConstraint("text <> '' OR review IN ('pending', 'rejected')", "kept_text"),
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
    suggested_assignee_id: Mapped[UUID | None]
    suggested_due_date: Mapped[date | None]
    assignee_id: Mapped[UUID | None]
    due_date: Mapped[date | None]
    # Null for a generated entry.
    created_by: Mapped[UUID | None]
    # When Decision or Assignment was tapped in live mode.
    marked_at: Mapped[datetime | None]
    # True once a person has changed a field other than `review`. Generation then leaves the entry alone.
    is_modified: Mapped[bool] = mapped_column(default=False, server_default="false")
    created_at: Mapped[CreatedAt]


class SpeakerName(Base):
    """Who a transcript's speaker label is: a member, or a guest known only by name."""

    __tablename__ = "speaker_names"
    __table_args__ = (
        build_org_foreign_key("recording_id", "recordings"),
        build_org_foreign_key("member_id", "members"),
        CheckConstraint("num_nonnulls(member_id, guest_name) = 1", "one_name"),
    )

    recording_id: Mapped[UUID] = mapped_column(primary_key=True)
    speaker: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[OrgId]
    member_id: Mapped[UUID | None]
    guest_name: Mapped[str | None]
