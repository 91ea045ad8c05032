from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from councilbook.core.schemas import WITHOUT_NUL, ApiModel, Email, Name, PatchModel, build_patch_field
from councilbook.organizations.models import Role, SeriesType, UnitType

# "localtime" and "Factory" are files in some zone directories, and no phone knows them.
TIME_ZONES = available_timezones() - {"localtime", "Factory"}
MAX_RETENTION_DAYS = 3650
MAX_SERIES_MEMBER_COUNT = 1000


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONES:
        raise ValueError("must be an IANA time zone name, such as America/Denver")
    return name


TimeZone = Annotated[str, Field(max_length=64), AfterValidator(validate_time_zone)]


class OrganizationCreate(ApiModel):
    name: Name
    unit_type: UnitType
    time_zone: TimeZone
    display_name: Name


class OrganizationPatch(PatchModel):
    name: Name = build_patch_field()
    unit_type: UnitType = build_patch_field()
    time_zone: TimeZone = build_patch_field()
    retention_days: Annotated[int, Field(ge=0, le=MAX_RETENTION_DAYS)] = build_patch_field()


class OrganizationRead(ApiModel):
    id: UUID
    name: str
    unit_type: UnitType
    time_zone: str
    retention_days: int
    created_at: datetime


class MemberCreate(ApiModel):
    id: UUID
    display_name: Name


class MemberPatch(PatchModel):
    display_name: Name = build_patch_field()
    role: Role = build_patch_field()
    active: bool = build_patch_field()
    email: Email | None = build_patch_field()


class MemberRead(ApiModel):
    id: UUID
    display_name: str
    role: Role
    active: bool
    has_account: bool
    is_anonymized: bool = Field(description="True once the member has deleted their account.")
    email: str | None = Field(description="Null unless the caller is this member or an admin.")


class OpenItemCount(ApiModel):
    member_id: UUID
    series_id: UUID | None = Field(description="Null for the items that came from no meeting.")
    item_count: int


class HandoverCreate(ApiModel):
    assignee_id: UUID
    series_id: UUID | None = Field(default=None, description="Limits the handover to this series' items.")


class HandoverResult(ApiModel):
    item_count: int


class Membership(ApiModel):
    member: MemberRead
    organization: OrganizationRead
    receives_email: bool


class MeRead(ApiModel):
    account_id: UUID
    email: str
    is_deactivated: bool
    membership: Membership | None


class MePatch(PatchModel):
    display_name: Name = build_patch_field()
    receives_email: bool = build_patch_field()


class InviteCreate(ApiModel):
    role: Role
    member_id: UUID | None = Field(default=None, description="A member without an account, to be linked.")
    email: Email | None = Field(default=None, description="When set, the code is emailed to this address.")


class InviteMailCreate(ApiModel):
    email: Email


class InviteRead(ApiModel):
    id: UUID
    code: str
    url: str
    role: Role
    member_id: UUID | None
    email: str | None
    expires_at: datetime
    is_expired: bool


class InviteRedemption(ApiModel):
    code: str = Field(max_length=32, pattern=WITHOUT_NUL, description="Case, spaces and hyphens are ignored.")
    display_name: Name | None = None


class RosterProblemCause(StrEnum):
    MISSING_NAME = "missingName"
    INVALID_NAME = "invalidName"
    INVALID_EMAIL = "invalidEmail"
    EXTRA_COLUMNS = "extraColumns"
    MISSING_HEADER = "missingHeader"


class RosterProblem(ApiModel):
    line_number: int
    cause: RosterProblemCause
    value: str


class RosterPersonRead(ApiModel):
    line_number: int
    display_name: str
    email: str | None
    matched_name: str | None = Field(description="The existing member's name, or null for a new member.")


class RosterResult(ApiModel):
    people: list[RosterPersonRead]
    problems: list[RosterProblem] = Field(description="The lines that are not imported.")


class SeriesCreate(ApiModel):
    id: UUID
    name: Name
    type: SeriesType
    member_ids: list[UUID] = Field(max_length=MAX_SERIES_MEMBER_COUNT)
    recording_allowed: bool = False


class SeriesPatch(PatchModel):
    name: Name = build_patch_field()
    type: SeriesType = build_patch_field()
    member_ids: Annotated[list[UUID], Field(max_length=MAX_SERIES_MEMBER_COUNT)] = build_patch_field()
    recording_allowed: bool = build_patch_field()


class SeriesRead(ApiModel):
    id: UUID
    name: str
    type: SeriesType
    member_ids: list[UUID]
    recording_allowed: bool
