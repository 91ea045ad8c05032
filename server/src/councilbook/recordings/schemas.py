from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from councilbook.core.schemas import ApiModel, Instant
from councilbook.recordings.models import CaptureState, RecordingState

MAX_PART_SIZE_BYTES = 8 * 1024 * 1024
MAX_PART_COUNT = 1000


class RecordingCreate(ApiModel):
    id: UUID
    meeting_id: UUID
    started_at: Instant


class CaptureReport(ApiModel):
    capture_state: CaptureState


class RecordingRead(ApiModel):
    id: UUID
    meeting_id: UUID
    started_by: UUID
    started_at: datetime
    state: RecordingState
    capture_state: CaptureState
    duration_sec: int
    size_bytes: int
    progress_percent: int
    error: str | None
    has_audio: bool
    has_speech: bool | None
    is_audio_deleted: bool
    is_awaiting_reopening: bool
    can_retry: bool
    delete_after: datetime | None


class CreatedRecordingRead(RecordingRead):
    upload_url: str = Field(description="Accepts a PUT of the `UploadManifest`.")


class RecordingListRead(ApiModel):
    items: list[RecordingRead]


class ManifestPart(ApiModel):
    sha256: Annotated[str, Field(pattern="^[0-9a-f]{64}$")]
    size_bytes: Annotated[int, Field(ge=1, le=MAX_PART_SIZE_BYTES)]


class ManifestChunk(ApiModel):
    started_at: Instant
    parts: Annotated[list[ManifestPart], Field(max_length=MAX_PART_COUNT)]


class UploadManifest(ApiModel):
    chunks: Annotated[list[ManifestChunk], Field(max_length=MAX_PART_COUNT)]


class PartUpload(ApiModel):
    sha256: str
    url: str = Field(description="A signed URL that accepts a PUT of the part's bytes.")


class UploadRead(ApiModel):
    missing_parts: list[PartUpload]


class PlaybackRead(ApiModel):
    url: str
    expires_in_sec: int
