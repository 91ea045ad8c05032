from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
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


class Meeting(Base):
    __tablename__ = "meetings"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        build_org_foreign_key("series_id", "series"),
        build_org_foreign_key("approved_by", "members"),
        build_org_foreign_key("reopened_by", "members"),
        Index(None, "series_id", "starts_at"),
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
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    minutes_text: Mapped[str | None]
    approved_by: Mapped[UUID | None]
    approved_at: Mapped[datetime | None]
    reopened_by: Mapped[UUID | None]
    reopened_at: Mapped[datetime | None]
    # Incremented by triggers whenever the meeting or one of its child rows changes.
    revision: Mapped[int] = mapped_column(server_default="0")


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
