"""Steps a recording through each state on request, with no audio and no job, for screenshots and tests."""

import uuid
from typing import Any
from uuid import UUID

from fastapi import APIRouter

from councilbook.core.clock import get_current_time
from councilbook.core.schemas import ApiModel
from councilbook.http.dependencies import OwnerSession
from councilbook.meetings.models import MeetingStatus
from councilbook.meetings.status import update_ended_status
from councilbook.recordings.models import CaptureState, ProcessingErrorCode, RecordingState
from councilbook.recordings.queries import lock_recording
from councilbook.recordings.schemas import RecordingRead
from dev.factories import insert_transcript

router = APIRouter(prefix="/dev", include_in_schema=False)

SAMPLE_TRANSCRIPT = [
    "We need to settle the date of the ward dinner.",
    "Let's hold it on the last Saturday of March. I will reserve the cultural hall.",
]
NEXT_STATES = {
    RecordingState.LOCAL: RecordingState.UPLOADING,
    RecordingState.UPLOADING: RecordingState.UPLOADED,
    RecordingState.UPLOADED: RecordingState.TRANSCRIBING,
    RecordingState.TRANSCRIBING: RecordingState.DRAFTING,
    RecordingState.DRAFTING: RecordingState.READY,
}


class ProcessingStep(ApiModel):
    # Omitted: the next state in order.
    state: RecordingState | None = None
    error: ProcessingErrorCode | None = None
    has_speech: bool = True


@router.post("/recordings/{recording_id}/step")
def step_recording(recording_id: UUID, body: ProcessingStep, session: OwnerSession) -> RecordingRead:
    meeting, recording = lock_recording(session, recording_id)
    state = body.state or NEXT_STATES.get(recording.state, recording.state)
    values: dict[str, Any] = {"state": state, "error": body.error, "capture_state": CaptureState.STOPPED}
    if state not in (RecordingState.LOCAL, RecordingState.UPLOADING):
        has_job = state in NEXT_STATES and meeting.status != MeetingStatus.APPROVED
        values |= {
            "uploaded_at": get_current_time(),
            "size_bytes": 22_500_000,
            "duration_sec": 47 * 60,
            "run_id": uuid.uuid4() if has_job else None,
            "progress_percent": 62 if state == RecordingState.TRANSCRIBING else 0,
        }
    if state in (RecordingState.DRAFTING, RecordingState.READY) and recording.has_speech is None:
        values["has_speech"] = body.has_speech
        insert_transcript(session, recording, SAMPLE_TRANSCRIPT if body.has_speech else [])
    for name, value in values.items():
        setattr(recording, name, value)
    update_ended_status(session, meeting)
    return RecordingRead.model_validate(recording)
