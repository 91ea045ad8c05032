from datetime import datetime, time
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from councilbook.core.pagination import PageQuery
from councilbook.core.schemas import ApiModel, Day, Instant, PatchModel, ShortText, Title, build_patch_field
from councilbook.meetings.models import Frequency, MeetingStatus

MAX_STANDING_ITEM_COUNT = 30

ItemMinutes = Annotated[int, Field(ge=1, le=120)]


class MeetingCreate(ApiModel):
    id: UUID
    series_id: UUID
    title: Title
    starts_at: Instant
    location: ShortText = ""
    status: Literal[MeetingStatus.DRAFT, MeetingStatus.SCHEDULED] = MeetingStatus.SCHEDULED
    recording_enabled: bool = False
    agenda_item_ids: dict[UUID, UUID] = Field(
        default_factory=dict,
        max_length=MAX_STANDING_ITEM_COUNT,
        description="By standing item id, the id of its copy, so that an offline client can edit the copy.",
    )


class MeetingPatch(PatchModel):
    title: Title = build_patch_field()
    starts_at: Instant = build_patch_field()
    location: ShortText = build_patch_field()
    recording_enabled: bool = build_patch_field()


class MeetingSummary(ApiModel):
    id: UUID
    series_id: UUID
    title: str
    starts_at: datetime
    location: str
    status: MeetingStatus
    recording_enabled: bool


class MeetingRead(MeetingSummary):
    current_item_id: UUID | None
    current_item_started_at: datetime | None
    started_at: datetime | None
    ended_at: datetime | None
    minutes_text: str | None
    approved_by: UUID | None
    approved_at: datetime | None
    reopened_by: UUID | None
    reopened_at: datetime | None
    revision: int


class MeetingPeriod(StrEnum):
    """`upcoming` and `past` partition the meetings. `unapproved` is the past ones that await approval."""

    UPCOMING = "upcoming"
    PAST = "past"
    UNAPPROVED = "unapproved"


class MeetingQuery(PageQuery):
    period: MeetingPeriod = MeetingPeriod.UPCOMING
    series_id: UUID | None = None


class MeetingStart(ApiModel):
    occurred_at: Instant
    item_id: UUID | None = Field(default=None, description="The first current item.")


class MeetingEnd(ApiModel):
    occurred_at: Instant


class CurrentItemChange(ApiModel):
    occurred_at: Instant
    item_id: UUID | None
    finished_item_id: UUID | None = Field(default=None, description="An item to mark as done.")


class AttendanceChange(ApiModel):
    present: bool


class AttendanceRead(ApiModel):
    member_id: UUID
    present: bool


class RecurrenceRule(ApiModel):
    frequency: Frequency
    weekday: int = Field(ge=0, le=6, description="0 is Sunday.")
    weeks_of_month: list[Literal[1, 2, 3, 4, -1]] = Field(
        max_length=5, description="For the frequency monthly. -1 is the last."
    )
    local_time: time = Field(description="In the organization's time zone.")
    starts_on: Day
    location: ShortText
    recording_enabled: bool

    @field_validator("local_time")
    @classmethod
    def reject_utc_offset(cls, local_time: time) -> time:
        if local_time.tzinfo is not None:
            raise ValueError("must have no UTC offset")
        return local_time

    @model_validator(mode="after")
    def require_weeks_of_month(self) -> Self:
        if self.frequency == Frequency.MONTHLY and not self.weeks_of_month:
            raise ValueError("weeksOfMonth must not be empty when frequency is monthly")
        return self


class StandingItemFields(ApiModel):
    id: UUID
    title: Title
    presenter_id: UUID | None
    minutes: ItemMinutes
    is_closing: bool


class SeriesScheduleUpdate(ApiModel):
    recurrence: RecurrenceRule | None
    standing_items: list[StandingItemFields] = Field(max_length=MAX_STANDING_ITEM_COUNT)

    @field_validator("standing_items")
    @classmethod
    def reject_duplicate_ids(cls, items: list[StandingItemFields]) -> list[StandingItemFields]:
        if len({item.id for item in items}) < len(items):
            raise ValueError("must have unique ids")
        return items


class SeriesScheduleRead(ApiModel):
    series_id: UUID
    recurrence: RecurrenceRule | None
    standing_items: list[StandingItemFields]
