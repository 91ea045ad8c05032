from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from councilbook.core.database import get_visible_row
from councilbook.meetings.locking import lock_meeting
from councilbook.meetings.models import Meeting
from councilbook.recordings.models import AudioChunk, Recording


def list_recordings(session: Session, meeting_id: UUID) -> Sequence[Recording]:
    """Returns the recordings that are not deleted, oldest first."""
    return session.scalars(
        select(Recording)
        .where(Recording.meeting_id == meeting_id, Recording.deleted_at.is_(None))
        .order_by(Recording.started_at, Recording.id)
    ).all()


def list_audio_chunks(session: Session, recording_id: UUID) -> Sequence[AudioChunk]:
    return session.scalars(
        select(AudioChunk).where(AudioChunk.recording_id == recording_id).order_by(AudioChunk.chunk_index)
    ).all()


def lock_recording(session: Session, recording_id: UUID) -> tuple[Meeting, Recording]:
    """Locks the recording's meeting, and returns both rows as they are under the lock."""
    recording = get_visible_row(session, Recording, recording_id)
    meeting = lock_meeting(session, recording.meeting_id)
    session.refresh(recording)
    return meeting, recording
