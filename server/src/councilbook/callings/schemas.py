from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from councilbook.callings.models import CallingStatus
from councilbook.core.pagination import PageQuery
from councilbook.core.schemas import ApiModel, Day, Name, PatchModel, build_patch_field


class CallingCreate(ApiModel):
    """`status` is the latest step that has a date. With no date, the calling is proposed today."""

    id: UUID
    position: Name
    unit: Name
    member_id: UUID | None = None
    member_name: Name | None = Field(default=None, description="Ignored when memberId is set.")
    proposed_at: Day | None = None
    approved_at: Day | None = None
    extended_at: Day | None = None
    sustained_at: Day | None = None
    set_apart_at: Day | None = None
    released_at: Day | None = None

    @model_validator(mode="after")
    def validate_fields(self) -> Self:
        if self.member_id is None and self.member_name is None:
            raise ValueError("memberId or memberName is required")
        if self.sustained_at is None and (self.set_apart_at or self.released_at):
            raise ValueError("setApartAt and releasedAt require sustainedAt")
        return self


class CallingPatch(PatchModel):
    """Corrects fields and the dates of steps already taken. It never changes `status`."""

    position: Name = build_patch_field()
    unit: Name = build_patch_field()
    member_id: UUID | None = build_patch_field()
    member_name: Name = build_patch_field()
    proposed_at: Day = build_patch_field()
    approved_at: Day = build_patch_field()
    extended_at: Day = build_patch_field()
    sustained_at: Day = build_patch_field()
    set_apart_at: Day = build_patch_field()
    released_at: Day = build_patch_field()
    declined_at: Day = build_patch_field()
    withdrawn_at: Day = build_patch_field()


class CallingStepCreate(ApiModel):
    status: CallingStatus
    date: Day


class PlannedReleaseWrite(ApiModel):
    release_date: Day


class CallingQuery(PageQuery):
    status: list[CallingStatus] = Field(default_factory=list, max_length=len(CallingStatus))


class CallingRead(ApiModel):
    id: UUID
    org_id: UUID
    position: str
    unit: str
    member_id: UUID | None
    member_name: str
    status: CallingStatus
    changed_at: datetime
    proposed_at: date | None
    approved_at: date | None
    extended_at: date | None
    sustained_at: date | None
    set_apart_at: date | None
    released_at: date | None
    declined_at: date | None
    withdrawn_at: date | None
    sustained_meeting_id: UUID | None
    released_meeting_id: UUID | None
    planned_release_date: date | None = Field(description="Always null for the role member.")


class PositionWrite(ApiModel):
    unit: Name
    position: Name
    is_needed: bool


class PositionRead(ApiModel):
    unit: str
    position: str
    is_needed: bool | None = Field(
        description="Whether it is a vacancy without a holder. Null: only if it has had a holder."
    )
