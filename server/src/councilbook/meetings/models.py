from datetime import date, datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Index, Integer, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from councilbook.core.models import Base, OrgId, PrimaryKey, build_org_foreign_key


class MeetingStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    LIVE = "live"
    PROCESSING = "processing"
    REVIEW = "review"
    APPROVED = "approved"
    CANCELLED = "cancelled"


PLANNED_STATUSES = (MeetingStatus.DRAFT, MeetingStatus.SCHEDULED)
ENDED_STATUSES = (MeetingStatus.PROCESSING, MeetingStatus.REVIEW, MeetingStatus.APPROVED)


class Frequency(StrEnum):
    WEEKLY = "weekly"
    BIWEEKLY = "biweekly"
    MONTHLY = "monthly"


class Meeting(Base):
    __tablename__ = "meetings"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        build_org_foreign_key("series_id", "series"),
        build_org_foreign_key("approved_by", "members"),
        build_org_foreign_key("reopened_by", "members"),
        UniqueConstraint("series_id", "occurrence_date"),
        Index(None, "series_id", "starts_at"),
        Index(None, "org_id", "starts_at", "id"),
        Index(None, "org_id", "status", postgresql_where=text("status <> 'approved'")),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    series_id: Mapped[UUID]
    title: Mapped[str]
    starts_at: Mapped[datetime]
    location: Mapped[str] = mapped_column(default="")
    status: Mapped[MeetingStatus] = mapped_column(default=MeetingStatus.SCHEDULED)
    recording_enabled: Mapped[bool] = mapped_column(default=False)
    current_item_id: Mapped[UUID | None]
    current_item_started_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    minutes_text: Mapped[str | None]
    approved_by: Mapped[UUID | None]
    approved_at: Mapped[datetime | None]
    reopened_by: Mapped[UUID | None]
    reopened_at: Mapped[datetime | None]
    # Incremented by triggers whenever the meeting or one of its child rows changes.
    revision: Mapped[int] = mapped_column(server_default="0")
    # The local date for which a recurrence generated this meeting. Moving the meeting does not change it.
    occurrence_date: Mapped[date | None]
    # Equals `revision` until the generated meeting is edited.
    generated_revision: Mapped[int | None]


class Attendance(Base):
    __tablename__ = "attendance"
    __table_args__ = (
        build_org_foreign_key("meeting_id", "meetings"),
        build_org_foreign_key("member_id", "members"),
    )

    meeting_id: Mapped[UUID] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[OrgId]
    present: Mapped[bool]


class Recurrence(Base):
    """When a series meets, in the organization's time zone."""

    __tablename__ = "recurrences"
    __table_args__ = (
        build_org_foreign_key("series_id", "series"),
        CheckConstraint("weekday BETWEEN 0 AND 6", "weekday"),
    )

    series_id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[OrgId]
    frequency: Mapped[Frequency]
    # 0 is Sunday.
    weekday: Mapped[int]
    # For `Frequency.MONTHLY`: 1 to 4, or -1 for the last.
    weeks_of_month: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    local_time: Mapped[time]
    starts_on: Mapped[date]
    location: Mapped[str]
    recording_enabled: Mapped[bool]
    generated_through: Mapped[date | None]
