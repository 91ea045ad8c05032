from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from councilbook.auth.dependencies import LeaderRequest, MemberRequest
from councilbook.core.database import get_visible_row
from councilbook.core.errors import NotVisibleError
from councilbook.http.dependencies import AppRuntime
from councilbook.meetings.models import Meeting
from councilbook.recordings import queries, service, uploads
from councilbook.recordings.models import Recording
from councilbook.recordings.schemas import (
    CaptureReport,
    CreatedRecordingRead,
    PlaybackRead,
    RecordingCreate,
    RecordingListRead,
    RecordingRead,
    UploadManifest,
    UploadRead,
)

router = APIRouter(tags=["recordings"])


@router.get("/meetings/{meeting_id}/recordings")
def list_recordings(meeting_id: UUID, context: MemberRequest) -> RecordingListRead:
    get_visible_row(context.session, Meeting, meeting_id)
    return RecordingListRead.model_validate({"items": queries.list_recordings(context.session, meeting_id)})


@router.post("/recordings", status_code=201)
def create_recording(
    body: RecordingCreate, context: LeaderRequest, runtime: AppRuntime
) -> CreatedRecordingRead:
    recording = service.create_recording(context.session, context.actor, body)
    return CreatedRecordingRead(
        **RecordingRead.model_validate(recording).model_dump(),
        upload_url=f"{runtime.settings.public_url}/recordings/{recording.id}/upload",
    )


@router.get("/recordings/{recording_id}")
def get_recording(recording_id: UUID, context: MemberRequest) -> RecordingRead:
    recording = get_visible_row(context.session, Recording, recording_id)
    if recording.deleted_at is not None:
        raise NotVisibleError(f"Recording {recording_id} is not visible")
    return RecordingRead.model_validate(recording)


@router.delete("/recordings/{recording_id}", status_code=204)
def delete_recording(
    recording_id: UUID,
    keep_transcript: Annotated[bool, Query(alias="keepTranscript")],
    context: LeaderRequest,
) -> None:
    service.delete_recording(context.session, context.actor, recording_id, keep_transcript=keep_transcript)


@router.put("/recordings/{recording_id}/capture")
def report_capture_state(recording_id: UUID, body: CaptureReport, context: LeaderRequest) -> RecordingRead:
    recording = service.report_capture_state(context.session, context.actor, recording_id, body.capture_state)
    return RecordingRead.model_validate(recording)


@router.put("/recordings/{recording_id}/upload")
def start_upload(
    recording_id: UUID, body: UploadManifest, context: LeaderRequest, runtime: AppRuntime
) -> UploadRead:
    """Returns a signed URL for each part that the server lacks. Repeat it to resume or to renew URLs."""
    object_store = runtime.services.object_store
    return UploadRead(
        missing_parts=uploads.start_upload(context.session, context.actor, object_store, recording_id, body)
    )


@router.post("/recordings/{recording_id}/complete")
def complete_upload(recording_id: UUID, context: LeaderRequest, runtime: AppRuntime) -> RecordingRead:
    """Verifies every part's size and digest. After a 200, the phone may delete its copy."""
    object_store = runtime.services.object_store
    return RecordingRead.model_validate(
        uploads.complete_upload(context.session, context.actor, object_store, recording_id)
    )


@router.post("/recordings/{recording_id}/retry")
def retry_processing(recording_id: UUID, context: LeaderRequest) -> RecordingRead:
    return RecordingRead.model_validate(service.retry_processing(context.session, recording_id))


@router.post("/recordings/{recording_id}/discard")
def discard_recording(recording_id: UUID, context: LeaderRequest) -> RecordingRead:
    """Lets the review proceed without this recording. Audio that still arrives is kept."""
    return RecordingRead.model_validate(service.discard_recording(context.session, recording_id))


@router.get("/recordings/{recording_id}/playback")
def get_playback_url(recording_id: UUID, context: MemberRequest, runtime: AppRuntime) -> PlaybackRead:
    return service.sign_playback_url(context.session, runtime.services.object_store, recording_id)
