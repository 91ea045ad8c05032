"""When audio is deleted. Transcripts and minutes are never affected."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.orm import Session

from councilbook.core.clock import get_current_time
from councilbook.core.runtime import Runtime
from councilbook.jobs.service import enqueue_job
from councilbook.meetings.models import Meeting
from councilbook.organizations.models import Organization
from councilbook.recordings.models import Recording
from councilbook.recordings.queries import lock_recording

DELETE_OBJECTS_JOB = "delete_audio_objects"
DELETE_EXPIRED_AUDIO_JOB = "delete_expired_audio"

# Longer than a signed upload URL lasts, so that a part in flight during the first pass is removed too.
SECOND_DELETION_DELAY = timedelta(hours=1)


def start_retention(session: Session, meeting: Meeting) -> None:
    """Schedules the deletion of the audio of `meeting`, which is being approved."""
    retention_days = session.get_one(Organization, meeting.org_id).retention_days
    now = get_current_time()
    session.execute(
        update(Recording)
        .where(
            Recording.meeting_id == meeting.id,
            Recording.audio_deleted_at.is_(None),
            or_(Recording.delete_after.is_(None), Recording.delete_after > now),
        )
        .values(delete_after=(meeting.approved_at or now) + timedelta(days=retention_days))
    )
    if retention_days == 0:
        enqueue_job(session, kind=DELETE_EXPIRED_AUDIO_JOB, payload={})


def stop_retention(session: Session, meeting: Meeting) -> None:
    """Keeps the unexpired audio of `meeting`, which is being reopened, until its next approval."""
    session.execute(
        update(Recording)
        .where(Recording.meeting_id == meeting.id, Recording.delete_after > get_current_time())
        .values(delete_after=None)
    )


def apply_retention_setting(session: Session, organization: Organization) -> None:
    """Recomputes each unexpired `delete_after` from `organization.retention_days`."""
    session.execute(
        update(Recording)
        .where(
            Recording.org_id == organization.id,
            Recording.meeting_id == Meeting.id,
            Meeting.approved_at.is_not(None),
            Recording.delete_after > get_current_time(),
        )
        .values(delete_after=Meeting.approved_at + timedelta(days=organization.retention_days))
    )
    enqueue_job(session, kind=DELETE_EXPIRED_AUDIO_JOB, payload={})


def enqueue_organization_audio_deletion(session: Session, org_id: UUID) -> None:
    enqueue_object_deletion(session, f"{org_id}/")


def enqueue_object_deletion(session: Session, prefix: str) -> None:
    for run_at in (None, get_current_time() + SECOND_DELETION_DELAY):
        enqueue_job(session, kind=DELETE_OBJECTS_JOB, payload={"prefix": prefix}, run_at=run_at)


def delete_expired_audio(runtime: Runtime) -> None:
    with runtime.owner_sessions() as session:
        recording_ids = session.scalars(
            select(Recording.id).where(Recording.delete_after <= get_current_time())
        ).all()
    for recording_id in recording_ids:
        with runtime.owner_sessions.begin() as session:
            _, recording = lock_recording(session, recording_id)
            if not recording.is_expired:
                continue
            runtime.services.object_store.delete_objects(recording.object_prefix)
            recording.storage_key = recording.delete_after = None
            # An incomplete upload only loses its parts: the phone still has the audio and may send it again.
            if recording.uploaded_at is not None:
                recording.audio_deleted_at = get_current_time()
