from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from councilbook.core.clock import get_current_time
from councilbook.core.models import Base, OrgId, PrimaryKey, build_org_foreign_key


class RecordingState(StrEnum):
    LOCAL = "local"
    UPLOADING = "uploading"
    UPLOADED = "uploaded"
    TRANSCRIBING = "transcribing"
    DRAFTING = "drafting"
    READY = "ready"
    FAILED = "failed"
    # The review does not wait for it. Audio that still arrives is kept and processed.
    DISCARDED = "discarded"


UNFINISHED_RECORDING_STATES = (
    RecordingState.LOCAL,
    RecordingState.UPLOADING,
    RecordingState.UPLOADED,
    RecordingState.TRANSCRIBING,
    RecordingState.DRAFTING,
)


class CaptureState(StrEnum):
    """What the recording phone last reported about its microphone."""

    RECORDING = "recording"
    PAUSED = "paused"
    STOPPED = "stopped"


class ProcessingErrorCode(StrEnum):
    """The values of `Recording.error`."""

    AUDIO_UNREADABLE = "audio_unreadable"
    AUDIO_CORRUPT = "audio_corrupt"
    AUDIO_TOO_LONG = "audio_too_long"
    PROCESSING_FAILED = "processing_failed"


class Recording(Base):
    __tablename__ = "recordings"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        build_org_foreign_key("meeting_id", "meetings"),
        build_org_foreign_key("started_by", "members"),
        Index(None, "delete_after", postgresql_where=text("delete_after IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    meeting_id: Mapped[UUID] = mapped_column(index=True)
    started_by: Mapped[UUID]
    started_at: Mapped[datetime]
    state: Mapped[RecordingState] = mapped_column(default=RecordingState.LOCAL)
    capture_state: Mapped[CaptureState] = mapped_column(default=CaptureState.RECORDING)
    duration_sec: Mapped[int] = mapped_column(default=0)
    size_bytes: Mapped[int] = mapped_column(default=0)
    # The playable file. Null before processing and after deletion.
    storage_key: Mapped[str | None]
    # Also set in an unfinished state, while the job waits for an automatic retry.
    error: Mapped[str | None]
    progress_percent: Mapped[int] = mapped_column(default=0)
    # Null until the transcript is stored.
    has_speech: Mapped[bool | None]
    # Identifies the one job that may write to this recording. Changing it cancels that job.
    run_id: Mapped[UUID | None]
    # When every byte was verified.
    uploaded_at: Mapped[datetime | None]
    delete_after: Mapped[datetime | None]
    audio_deleted_at: Mapped[datetime | None]
    # Set when the audio and the transcript were both deleted. The row remains to refuse a replayed upload.
    deleted_at: Mapped[datetime | None]

    @property
    def object_prefix(self) -> str:
        return f"{self.org_id}/{self.id}/"

    @property
    def is_expired(self) -> bool:
        return self.delete_after is not None and self.delete_after <= get_current_time()

    @property
    def is_audio_deleted(self) -> bool:
        """True from `delete_after` on, even while the objects wait for the retention sweep."""
        return self.audio_deleted_at is not None or (self.uploaded_at is not None and self.is_expired)

    @property
    def has_audio(self) -> bool:
        return self.storage_key is not None and not self.is_expired

    @property
    def is_awaiting_reopening(self) -> bool:
        """True for audio that arrived after approval."""
        return self.state == RecordingState.UPLOADED and self.run_id is None

    @property
    def can_retry(self) -> bool:
        is_stopped = self.state in (RecordingState.FAILED, RecordingState.DISCARDED)
        return is_stopped and self.uploaded_at is not None and not self.is_audio_deleted

    def get_part_key(self, sha256: str) -> str:
        return f"{self.object_prefix}parts/{sha256}"


class AudioPart(TypedDict):
    sha256: str
    size_bytes: int


class AudioChunk(Base):
    """One file from the phone: the audio from a Record or Resume to the next Pause or Stop."""

    __tablename__ = "audio_chunks"
    __table_args__ = (build_org_foreign_key("recording_id", "recordings"),)

    recording_id: Mapped[UUID] = mapped_column(primary_key=True)
    chunk_index: Mapped[int] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    started_at: Mapped[datetime]
    # The file's byte ranges, in order.
    parts: Mapped[list[AudioPart]] = mapped_column(JSONB)
    # Measured when the chunks are joined.
    duration_sec: Mapped[float] = mapped_column(default=0)


class TranscriptSegment(Base):
    """Times are seconds into the recording's playable file."""

    __tablename__ = "transcript_segments"
    __table_args__ = (build_org_foreign_key("recording_id", "recordings"),)

    recording_id: Mapped[UUID] = mapped_column(primary_key=True)
    segment_index: Mapped[int] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    start_sec: Mapped[float]
    end_sec: Mapped[float]
    speaker: Mapped[str]
    text: Mapped[str]
    agenda_item_id: Mapped[UUID | None]
