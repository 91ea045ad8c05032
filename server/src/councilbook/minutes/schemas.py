from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from councilbook.core.schemas import ApiModel, Day, Instant, LongText, Name, PatchModel, build_patch_field
from councilbook.minutes.models import MAX_ENTRY_COUNT, EntryKind, EntryReview

AudioOffset = Annotated[float, Field(ge=0, le=24 * 3600)]


class DraftEntryCreate(ApiModel):
    id: UUID
    meeting_id: UUID
    kind: EntryKind
    text: LongText = ""
    review: EntryReview = EntryReview.PENDING
    agenda_item_id: UUID | None = None
    marked_at: Instant | None = None
    assignee_id: UUID | None = None
    due_date: Day | None = None
    recording_id: UUID | None = None
    start_sec: AudioOffset | None = None
    end_sec: AudioOffset | None = None

    @model_validator(mode="after")
    def validate_source_span(self) -> Self:
        if len({value is None for value in (self.recording_id, self.start_sec, self.end_sec)}) > 1:
            raise ValueError("recordingId, startSec and endSec must be sent together")
        if (self.start_sec or 0) > (self.end_sec or 0):
            raise ValueError("startSec must not exceed endSec")
        return self


class DraftEntryPatch(PatchModel):
    kind: EntryKind = build_patch_field()
    text: LongText = build_patch_field()
    review: EntryReview = build_patch_field()
    agenda_item_id: UUID | None = build_patch_field()
    assignee_id: UUID | None = build_patch_field()
    due_date: Day | None = build_patch_field()


class DraftEntryBatchPatch(ApiModel):
    entry_ids: list[UUID] = Field(min_length=1, max_length=MAX_ENTRY_COUNT)
    review: EntryReview


class DraftEntryRead(ApiModel):
    id: UUID
    meeting_id: UUID
    kind: EntryKind
    text: str
    review: EntryReview
    agenda_item_id: UUID | None
    recording_id: UUID | None
    start_sec: float | None
    end_sec: float | None
    suggested_assignee: str | None = None
    suggested_due_date: date | None
    assignee_id: UUID | None
    due_date: date | None
    created_by: UUID | None
    marked_at: datetime | None
    is_modified: bool


class SegmentRead(ApiModel):
    start_sec: float
    end_sec: float
    speaker: str
    text: str
    agenda_item_id: UUID | None


class SpeakerNameUpdate(ApiModel):
    """With neither `member_id` nor `guest_name`, the speaker goes back to its label."""

    speaker: Name
    member_id: UUID | None = None
    guest_name: Name | None = None

    @model_validator(mode="after")
    def validate_single_name(self) -> Self:
        if self.member_id and self.guest_name:
            raise ValueError("memberId and guestName are mutually exclusive")
        return self


class SpeakerNameRead(ApiModel):
    speaker: str
    member_id: UUID | None
    guest_name: str | None


class TranscriptRead(ApiModel):
    recording_id: UUID
    segments: list[SegmentRead]
    speaker_names: list[SpeakerNameRead]
