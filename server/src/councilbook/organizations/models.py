from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CHAR, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from councilbook.core.models import Base, CreatedAt, OrgId, PrimaryKey, build_org_foreign_key


class UnitType(StrEnum):
    STAKE = "stake"
    WARD = "ward"
    BRANCH = "branch"


class Role(StrEnum):
    ADMIN = "admin"
    LEADER = "leader"
    MEMBER = "member"


class SeriesType(StrEnum):
    SACRAMENT = "sacrament"
    COUNCIL = "council"
    PRESIDENCY = "presidency"
    OTHER = "other"


class Organization(Base):
    __tablename__ = "organizations"
    __table_args__ = (CheckConstraint("retention_days >= 0", "retention_days"),)

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    unit_type: Mapped[UnitType]
    time_zone: Mapped[str]
    retention_days: Mapped[int] = mapped_column(default=90)
    created_at: Mapped[CreatedAt]


class Member(Base):
    """A person, with or without an account. Account deletion anonymizes the row and never removes it."""

    __tablename__ = "members"
    __table_args__ = (UniqueConstraint("org_id", "id"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    auth_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), unique=True
    )
    # The account of a deactivated member who joined elsewhere. Deleting it anonymizes this row too.
    former_auth_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="SET NULL"), index=True
    )
    display_name: Mapped[str]
    # The name in the last imported roster, by which the next import recognizes a renamed member.
    roster_name: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    active: Mapped[bool] = mapped_column(default=True)
    receives_email: Mapped[bool] = mapped_column(default=True)
    is_anonymized: Mapped[bool] = mapped_column(default=False, server_default="false")


class MemberEmail(Base):
    """Separate from `members` because only its owner and admins may read it."""

    __tablename__ = "member_emails"
    __table_args__ = (build_org_foreign_key("member_id", "members"),)

    member_id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[OrgId]
    email: Mapped[str]


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        build_org_foreign_key("member_id", "members"),
        build_org_foreign_key("created_by", "members"),
        build_org_foreign_key("used_by", "members"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    code: Mapped[str] = mapped_column(CHAR(6), unique=True)
    role: Mapped[Role]
    # The member without an account whom redemption links to the account.
    member_id: Mapped[UUID | None]
    # The last recipient of the code. Redemption and revocation clear it.
    email: Mapped[str | None]
    created_by: Mapped[UUID]
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None]
    revoked_at: Mapped[datetime | None]


class Series(Base):
    __tablename__ = "series"
    __table_args__ = (UniqueConstraint("org_id", "id"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    name: Mapped[str]
    type: Mapped[SeriesType]
    recording_allowed: Mapped[bool] = mapped_column(default=False)


class SeriesMember(Base):
    __tablename__ = "series_members"
    __table_args__ = (
        build_org_foreign_key("series_id", "series"),
        build_org_foreign_key("member_id", "members"),
    )

    series_id: Mapped[UUID] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    org_id: Mapped[OrgId]


class AuditEvent(Base):
    __tablename__ = "audit_events"
    __table_args__ = (build_org_foreign_key("actor_id", "members"), Index(None, "org_id", "created_at"))

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    actor_id: Mapped[UUID]
    action: Mapped[str]
    subject_id: Mapped[UUID | None]
    details: Mapped[dict[str, Any]]
    created_at: Mapped[CreatedAt]
