from datetime import datetime
from uuid import UUID

from pydantic import Field

from councilbook.agenda.models import ItemOrigin
from councilbook.core.schemas import ApiModel, LongText, PatchModel, Title, build_patch_field
from councilbook.meetings.schemas import AttendanceRead, ItemMinutes, MeetingRead


class AgendaItemCreate(ApiModel):
    id: UUID
    meeting_id: UUID
    title: Title
    presenter_id: UUID | None = None
    minutes: ItemMinutes = 5
    notes: LongText = ""
    off_record: bool = False


class AgendaItemPatch(PatchModel):
    title: Title = build_patch_field()
    presenter_id: UUID | None = build_patch_field()
    minutes: ItemMinutes = build_patch_field()
    notes: LongText = build_patch_field()
    done: bool = build_patch_field()
    off_record: bool = build_patch_field()


class AgendaItemMove(ApiModel):
    after_item_id: UUID | None = Field(description="Null moves the item to the top.")


class AgendaItemRead(ApiModel):
    id: UUID
    meeting_id: UUID
    position: int = Field(description="Ascending, with gaps.")
    title: str
    presenter_id: UUID | None
    minutes: int
    notes: str
    done: bool
    off_record: bool
    origin: ItemOrigin
    created_by: UUID | None
    started_at: datetime | None
    ended_at: datetime | None
    elapsed_sec: int = Field(description="Excludes the time since the meeting's currentItemStartedAt.")


class AgendaRead(ApiModel):
    meeting: MeetingRead
    items: list[AgendaItemRead]
    attendance: list[AttendanceRead]
