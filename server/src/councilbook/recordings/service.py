"""A recording's life cycle, apart from its upload and its processing."""

import uuid
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.core.clock import get_current_time
from councilbook.core.database import get_visible_row
from councilbook.core.errors import ConflictError, ForbiddenError, GoneError
from councilbook.core.object_store import ObjectStore
from councilbook.jobs.models import JobQueue
from councilbook.jobs.service import enqueue_job
from councilbook.meetings.locking import lock_meeting, lock_unapproved_meeting
from councilbook.meetings.models import Meeting, MeetingStatus
from councilbook.meetings.status import update_ended_status
from councilbook.minutes.generation import delete_unreviewed_entries
from councilbook.organizations.audit import AuditAction, record_audit_event
from councilbook.organizations.models import Series
from councilbook.recordings.models import (
    UNFINISHED_RECORDING_STATES,
    CaptureState,
    Recording,
    RecordingState,
    TranscriptSegment,
)
from councilbook.recordings.queries import list_recordings, lock_recording
from councilbook.recordings.retention import enqueue_object_deletion
from councilbook.recordings.schemas import PlaybackRead, RecordingCreate

PROCESS_RECORDING_JOB = "process_recording"
MAX_RECORDINGS_PER_MEETING = 50
PLAYBACK_URL_LIFETIME_SEC = 15 * 60


def create_recording(session: Session, actor: Actor, body: RecordingCreate) -> Recording:
    """Idempotent: the offline queue and the uploader both send it."""
    meeting = lock_meeting(session, body.meeting_id)
    if existing := session.get(Recording, body.id):
        if (existing.meeting_id, existing.started_by) != (meeting.id, actor.member_id):
            raise ConflictError(f"id {body.id} belongs to another recording", code="duplicate")
        return existing
    is_allowed = meeting.recording_enabled and session.get_one(Series, meeting.series_id).recording_allowed
    if not is_allowed or meeting.status == MeetingStatus.CANCELLED:
        raise ConflictError(f"Meeting {meeting.id} may not be recorded", code="recording_not_allowed")
    if len(list_recordings(session, meeting.id)) >= MAX_RECORDINGS_PER_MEETING:
        raise ConflictError(
            f"Meeting {meeting.id} has {MAX_RECORDINGS_PER_MEETING} recordings", code="too_many_recordings"
        )
    recording = Recording(org_id=actor.org_id, started_by=actor.member_id, **body.model_dump())
    session.add(recording)
    session.flush()
    update_ended_status(session, meeting)
    return recording


def require_starter(actor: Actor, recording: Recording) -> None:
    if recording.started_by != actor.member_id:
        raise ForbiddenError(f"Only the member who started recording {recording.id} may report or upload it")


def report_capture_state(
    session: Session, actor: Actor, recording_id: UUID, capture_state: CaptureState
) -> Recording:
    """`stopped` is final, because the upload can overtake reports in the phone's offline queue."""
    _, recording = lock_recording(session, recording_id)
    require_starter(actor, recording)
    if recording.capture_state != CaptureState.STOPPED:
        recording.capture_state = capture_state
    return recording


def start_processing(session: Session, meeting: Meeting, recording: Recording) -> None:
    """Enqueues a new run for `recording`, whose `meeting` is locked and not approved."""
    recording.state, recording.error, recording.progress_percent = RecordingState.UPLOADED, None, 0
    recording.run_id = uuid.uuid4()
    enqueue_job(
        session,
        kind=PROCESS_RECORDING_JOB,
        payload={"recording_id": str(recording.id), "run_id": str(recording.run_id)},
        queue=JobQueue.TRANSCRIPTION,
    )
    update_ended_status(session, meeting)


def resume_late_recordings(session: Session, meeting: Meeting) -> None:
    """Processes the audio that arrived while the locked `meeting`, which was just reopened, was approved."""
    for recording in list_recordings(session, meeting.id):
        if recording.is_awaiting_reopening:
            start_processing(session, meeting, recording)


def retry_processing(session: Session, recording_id: UUID) -> Recording:
    meeting, recording = _lock_unapproved_recording(session, recording_id)
    if recording.can_retry:
        start_processing(session, meeting, recording)
    elif recording.run_id is None:
        raise ConflictError(
            f"Recording {recording_id} has no failed or discarded audio", code="recording_not_retryable"
        )
    return recording


def discard_recording(session: Session, recording_id: UUID) -> Recording:
    """Lets the review proceed without an unfinished recording. No audio is deleted."""
    meeting, recording = _lock_unapproved_recording(session, recording_id)
    if recording.state in UNFINISHED_RECORDING_STATES:
        recording.state, recording.run_id, recording.error = RecordingState.DISCARDED, None, None
        update_ended_status(session, meeting)
    return recording


def delete_recording(session: Session, actor: Actor, recording_id: UUID, *, keep_transcript: bool) -> None:
    meeting, recording = _lock_unapproved_recording(session, recording_id)
    if meeting.status == MeetingStatus.LIVE and recording.capture_state != CaptureState.STOPPED:
        # Deleting it would remove the viewers' notice while the microphone is still on.
        raise ConflictError(f"Recording {recording_id} has not stopped", code="recording_in_progress")
    deletes_transcript = not (keep_transcript and recording.has_speech)
    if recording.deleted_at or (recording.audio_deleted_at and not deletes_transcript):
        return
    now = get_current_time()
    recording.storage_key = recording.run_id = recording.error = recording.delete_after = None
    recording.audio_deleted_at, recording.state = now, RecordingState.READY
    if deletes_transcript:
        recording.deleted_at, recording.state = now, RecordingState.DISCARDED
        session.execute(delete(TranscriptSegment).where(TranscriptSegment.recording_id == recording.id))
        delete_unreviewed_entries(session, recording)
    enqueue_object_deletion(session, recording.object_prefix)
    update_ended_status(session, meeting)
    record_audit_event(
        session,
        actor,
        action=AuditAction.RECORDING_DELETED,
        subject_id=meeting.id,
        details={"keptTranscript": not deletes_transcript},
    )


def sign_playback_url(session: Session, object_store: ObjectStore, recording_id: UUID) -> PlaybackRead:
    recording = get_visible_row(session, Recording, recording_id)
    if recording.is_audio_deleted:
        raise GoneError(f"The audio of recording {recording_id} was deleted", code="audio_deleted")
    if recording.storage_key is None or recording.is_expired:
        raise ConflictError(f"Recording {recording_id} has no playable audio yet", code="audio_not_ready")
    url = object_store.sign_download_url(recording.storage_key, expires_in_sec=PLAYBACK_URL_LIFETIME_SEC)
    return PlaybackRead(url=url, expires_in_sec=PLAYBACK_URL_LIFETIME_SEC)


def _lock_unapproved_recording(session: Session, recording_id: UUID) -> tuple[Meeting, Recording]:
    recording = get_visible_row(session, Recording, recording_id)
    meeting = lock_unapproved_meeting(session, recording.meeting_id)
    session.refresh(recording)
    return meeting, recording
