from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from councilbook.core.clock import get_current_time
from councilbook.core.models import Base, OrgId, PrimaryKey, build_org_foreign_key


class CallingStatus(StrEnum):
    PROPOSED = "proposed"
    APPROVED = "approved"
    EXTENDED = "extended"
    SUSTAINED = "sustained"
    SET_APART = "setApart"
    RELEASED = "released"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


IN_PROGRESS_STATUSES = (CallingStatus.PROPOSED, CallingStatus.APPROVED, CallingStatus.EXTENDED)
CURRENT_STATUSES = (CallingStatus.SUSTAINED, CallingStatus.SET_APART)


class Calling(Base):
    """Confidential until `sustained_at` is set."""

    __tablename__ = "callings"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        build_org_foreign_key("member_id", "members"),
        build_org_foreign_key("proposed_by", "members"),
        build_org_foreign_key("sustained_meeting_id", "meetings", on_delete="SET NULL"),
        build_org_foreign_key("released_meeting_id", "meetings", on_delete="SET NULL"),
        CheckConstraint("(member_id IS NULL) <> (member_name IS NULL)", "holder"),
        CheckConstraint(
            "(sustained_at IS NOT NULL) = (status IN ('sustained', 'setApart', 'released'))", "sustained_at"
        ),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    position: Mapped[str]
    unit: Mapped[str]
    member_id: Mapped[UUID | None]
    # Set only without `member_id`: a member's name is never copied, so renaming and anonymization apply.
    member_name: Mapped[str | None]
    status: Mapped[CallingStatus]
    changed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    proposed_by: Mapped[UUID]
    proposed_at: Mapped[date | None]
    approved_at: Mapped[date | None]
    extended_at: Mapped[date | None]
    sustained_at: Mapped[date | None]
    set_apart_at: Mapped[date | None]
    released_at: Mapped[date | None]
    declined_at: Mapped[date | None]
    withdrawn_at: Mapped[date | None]
    # The meetings whose ward business announced the calling and its release.
    sustained_meeting_id: Mapped[UUID | None]
    released_meeting_id: Mapped[UUID | None]


class PlannedRelease(Base):
    """Separate from `callings` because every member reads the calling, and only leaders read the plan.

    The row outlives the release, so that undoing the release restores the plan.
    """

    __tablename__ = "planned_releases"
    __table_args__ = (build_org_foreign_key("calling_id", "callings"),)

    calling_id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[OrgId]
    # The first date on which ward business lists the release.
    release_date: Mapped[date]


class PositionSetting(Base):
    """Overrides whether a position without a holder counts as a vacancy."""

    __tablename__ = "position_settings"

    org_id: Mapped[OrgId] = mapped_column(primary_key=True)
    unit: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[str] = mapped_column(primary_key=True)
    is_needed: Mapped[bool]
