from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from councilbook.core.schemas import ApiModel, Name
from councilbook.organizations.models import Role, SeriesType, UnitType

TIME_ZONES = available_timezones()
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


class MemberRead(ApiModel):
    id: UUID
    display_name: str
    role: Role
    active: bool
    has_account: bool
    email: str | None = Field(description="Null unless the caller is this member or an admin.")


class Membership(ApiModel):
    member: MemberRead
    organization: OrganizationRead
    receives_email: bool


class MeRead(ApiModel):
    account_id: UUID
    email: str
    is_deactivated: bool
    membership: Membership | None


class SeriesCreate(ApiModel):
    id: UUID
    name: Name
    type: SeriesType
    member_ids: list[UUID] = Field(max_length=MAX_SERIES_MEMBER_COUNT)
    recording_allowed: bool = False


class SeriesRead(ApiModel):
    id: UUID
    name: str
    type: SeriesType
    member_ids: list[UUID]
    recording_allowed: bool
