from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from councilbook.core.models import Base, OrgId, PrimaryKey, build_org_foreign_key


class RecordingState(StrEnum):
    LOCAL = "local"
    UPLOADING = "uploading"
    UPLOADED = "uploaded"
    TRANSCRIBING = "transcribing"
    DRAFTING = "drafting"
    READY = "ready"
    FAILED = "failed"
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


class Recording(Base):
    __tablename__ = "recordings"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        build_org_foreign_key("meeting_id", "meetings"),
        build_org_foreign_key("started_by", "members"),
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
    error: Mapped[str | None]
    delete_after: Mapped[datetime | None]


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
