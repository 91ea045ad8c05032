from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from councilbook.core.pagination import PageQuery
from councilbook.core.schemas import (
    ApiModel,
    Day,
    Instant,
    LongText,
    PatchModel,
    ShortText,
    Title,
    build_patch_field,
)
from councilbook.meetings.models import MeetingStatus
from councilbook.sacrament.models import Invitation, PartKind, SundayKind

MAX_BUSINESS_COUNT = 200

HymnNumber = Annotated[int, Field(ge=1, le=9999)]


class ProgrammeCreate(ApiModel):
    """Creates a sacrament meeting."""

    meeting_id: UUID
    series_id: UUID
    title: Title
    starts_at: Instant
    location: ShortText = ""
    kind: SundayKind = SundayKind.REGULAR
    theme: ShortText = ""


class ProgrammePatch(PatchModel):
    kind: SundayKind = build_patch_field()
    theme: ShortText = build_patch_field()


class ProgrammeQuery(PageQuery):
    past_day_count: int | None = Field(default=None, ge=0, le=36_500, description="Omits older meetings.")


class PartCreate(ApiModel):
    id: UUID
    kind: PartKind


class PartPatch(PatchModel):
    """Changing `memberId` clears the invitation, unless the request carries one."""

    member_id: UUID | None = build_patch_field()
    invitation: Invitation | None = build_patch_field()
    topic: ShortText = build_patch_field()
    hymn_number: HymnNumber | None = build_patch_field()
    hymn_title: ShortText = build_patch_field()
    minutes: Annotated[int, Field(ge=1, le=120)] = build_patch_field()
    notes: LongText = build_patch_field()


class PartRead(ApiModel):
    id: UUID = Field(description="The agenda item's id.")
    kind: PartKind | None = Field(description="Null for an ordinary agenda item.")
    sunday_kind: SundayKind | None = Field(description="If set, only this kind of Sunday has the part.")
    title: str
    member_id: UUID | None
    invitation: Invitation | None
    topic: str
    hymn_number: int | None
    hymn_title: str
    minutes: int
    notes: str
    off_record: bool
    created_by: UUID | None


class ProgrammeRead(ApiModel):
    meeting_id: UUID
    series_id: UUID
    title: str
    starts_at: datetime
    location: str
    status: MeetingStatus
    kind: SundayKind
    theme: str
    parts: list[PartRead] = Field(description="In agenda order, including those of other kinds of Sunday.")


class WardBusinessCreate(ApiModel):
    date: Day = Field(description="When it was announced. A later date of the previous step replaces it.")
    released_calling_ids: list[UUID] = Field(max_length=MAX_BUSINESS_COUNT)
    sustained_calling_ids: list[UUID] = Field(max_length=MAX_BUSINESS_COUNT)


class ParticipationRead(ApiModel):
    member_id: UUID
    activity: Literal["talk", "prayer"]
    last_date: date | None
    next_date: date | None


class HymnCreate(ApiModel):
    id: UUID
    number: HymnNumber | None = None
    title: Title
    is_sacrament_hymn: bool = False


class HymnPatch(PatchModel):
    number: HymnNumber | None = build_patch_field()
    title: Title = build_patch_field()
    is_sacrament_hymn: bool = build_patch_field()


class HymnRead(ApiModel):
    id: UUID
    number: int | None
    title: str
    is_sacrament_hymn: bool
    last_date: date | None
    next_date: date | None


class SkippedHymnLine(ApiModel):
    line_number: int
    text: str
    reason: Literal["invalidNumber", "invalidTitle", "duplicateNumber", "extraCells"]


class HymnImportRead(ApiModel):
    added_count: int
    updated_count: int
    unchanged_count: int
    skipped_count: int
    skipped_lines: list[SkippedHymnLine] = Field(description="The first 20.")
