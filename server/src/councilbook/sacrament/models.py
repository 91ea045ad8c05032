from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from councilbook.core.models import Base, OrgId, PrimaryKey, build_org_foreign_key


class SundayKind(StrEnum):
    REGULAR = "regular"
    FAST = "fast"
    SPECIAL = "special"
    # Never stored: it is the meeting status `cancelled`.
    NO_MEETING = "noMeeting"


class PartKind(StrEnum):
    """Declared in the customary order."""

    CONDUCTING = "conducting"
    PRESIDING = "presiding"
    OPENING_HYMN = "openingHymn"
    INVOCATION = "invocation"
    ANNOUNCEMENTS = "announcements"
    WARD_BUSINESS = "wardBusiness"
    SACRAMENT_HYMN = "sacramentHymn"
    SACRAMENT = "sacrament"
    SPEAKER = "speaker"
    INTERMEDIATE_MUSIC = "intermediateMusic"
    TESTIMONIES = "testimonies"
    SPECIAL_PROGRAMME = "specialProgramme"
    CLOSING_HYMN = "closingHymn"
    BENEDICTION = "benediction"


class Invitation(StrEnum):
    INVITED = "invited"
    CONFIRMED = "confirmed"
    DECLINED = "declined"


PRAYER_KINDS = (PartKind.INVOCATION, PartKind.BENEDICTION)
MUSIC_KINDS = (
    PartKind.OPENING_HYMN,
    PartKind.SACRAMENT_HYMN,
    PartKind.INTERMEDIATE_MUSIC,
    PartKind.CLOSING_HYMN,
)


class Programme(Base):
    __tablename__ = "programmes"
    __table_args__ = (build_org_foreign_key("meeting_id", "meetings"),)

    meeting_id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[OrgId]
    kind: Mapped[SundayKind] = mapped_column(default=SundayKind.REGULAR)
    theme: Mapped[str] = mapped_column(default="")


class ProgrammePart(Base):
    """What a sacrament meeting's agenda item has beyond its title, presenter, minutes and notes."""

    __tablename__ = "programme_parts"
    __table_args__ = (
        build_org_foreign_key("agenda_item_id", "agenda_items"),
        build_org_foreign_key("meeting_id", "meetings"),
        build_org_foreign_key("invited_member_id", "members"),
    )

    agenda_item_id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[OrgId]
    meeting_id: Mapped[UUID] = mapped_column(index=True)
    kind: Mapped[PartKind]
    # Null for a part that every kind of Sunday has.
    sunday_kind: Mapped[SundayKind | None]
    # True while the agenda item is deleted only because the programme's kind is not `sunday_kind`.
    is_suspended: Mapped[bool] = mapped_column(default=False)
    topic: Mapped[str] = mapped_column(default="")
    invitation: Mapped[Invitation | None]
    # Whom `invitation` is about. A speaker who declined is kept here, and is not the item's presenter.
    invited_member_id: Mapped[UUID | None]
    hymn_number: Mapped[int | None]
    hymn_title: Mapped[str] = mapped_column(default="")


class Hymn(Base):
    __tablename__ = "hymns"
    __table_args__ = (UniqueConstraint("org_id", "lookup_key"),)

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    # See `hymns.build_lookup_key`.
    lookup_key: Mapped[str]
    number: Mapped[int | None]
    title: Mapped[str]
    is_sacrament_hymn: Mapped[bool] = mapped_column(default=False)
