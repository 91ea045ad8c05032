from datetime import timedelta
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient

from councilbook.core.clock import get_current_time
from councilbook.meetings.models import MeetingStatus
from councilbook.recordings import processing
from councilbook.transcription import Segment, Transcription
from dev.factories import insert_meeting
from tests.support.audio import encode_tone
from tests.support.uploads import Upload


@pytest.fixture
def meeting(session, ward):
    """A recordable council meeting that has ended."""
    started_at = get_current_time() - timedelta(hours=2)
    return insert_meeting(
        session,
        ward.series["council"],
        status=MeetingStatus.REVIEW,
        recording_enabled=True,
        starts_at=started_at,
        started_at=started_at,
        ended_at=started_at + timedelta(hours=1),
    )


@pytest.fixture
def object_store(runtime):
    return runtime.services.object_store


@pytest.fixture
def object_client(object_store):
    """Reaches signed URLs."""
    return TestClient(object_store.create_app(), root_path="/objects")


@pytest.fixture
def send_parts(object_client):
    def send_missing_parts(upload):
        for sha256, url in upload.get_missing_urls().items():
            object_client.put(url, content=upload.parts[sha256]).raise_for_status()

    return send_missing_parts


@pytest.fixture
def upload(bishop, meeting):
    """A two-second recording of which nothing has been sent."""
    return Upload(bishop, meeting, [encode_tone(2)])


@pytest.fixture
def finish_upload(send_parts):
    def send_and_complete(upload):
        send_parts(upload)
        upload.complete().raise_for_status()
        return upload

    return send_and_complete


@pytest.fixture
def transcribe_audio(monkeypatch):
    """Replaces the speech models."""
    segments = [Segment(0.0, 2.0, "Speaker 1", "We decided to hold the ward dinner on Saturday.")]
    mock = Mock(return_value=Transcription(2.0, segments))
    monkeypatch.setattr(processing, "transcribe_audio", mock)
    return mock


@pytest.fixture
def ready_upload(upload, finish_upload, transcribe_audio, run_due_jobs):
    finish_upload(upload)
    run_due_jobs()
    return upload


@pytest.fixture
def approve_minutes(bishop, meeting):
    def accept_entries_and_approve():
        for entry in bishop.get(f"/meetings/{meeting.id}/draft-entries").json():
            bishop.patch(f"/draft-entries/{entry['id']}", json={"review": "accepted"}).raise_for_status()
        bishop.post(f"/meetings/{meeting.id}/approve").raise_for_status()

    return accept_entries_and_approve
