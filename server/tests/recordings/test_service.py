import uuid

import pytest
from sqlalchemy import select

from councilbook.meetings.models import MeetingStatus
from councilbook.minutes.models import DraftEntry
from councilbook.organizations.models import AuditEvent
from councilbook.recordings.models import TranscriptSegment
from dev.factories import insert_recording
from tests.support.api_user import get_error
from tests.support.audio import measure_duration_sec
from tests.support.query_count import count_queries


@pytest.fixture
def body(meeting):
    return {"id": str(uuid.uuid4()), "meetingId": str(meeting.id), "startedAt": meeting.starts_at.isoformat()}


@pytest.fixture
def get_meeting_status(session, meeting):
    def get_status():
        session.refresh(meeting)
        return meeting.status

    return get_status


def list_recordings(user, meeting):
    return user.get(f"/meetings/{meeting.id}/recordings").json()["items"]


def test_new_recording_is_local_and_has_an_upload_url(bishop, body):
    recording = bishop.post("/recordings", json=body).json()

    assert recording["state"] == "local"
    assert recording["uploadUrl"] == f"https://testserver/recordings/{body['id']}/upload"


def test_creating_twice_makes_one_recording(bishop, body, meeting):
    assert [bishop.post("/recordings", json=body).status_code for _ in range(2)] == [201, 201]
    assert len(list_recordings(bishop, meeting)) == 1


def test_id_of_another_members_recording_is_refused(bishop, president, body):
    bishop.post("/recordings", json=body)

    assert get_error(president.post("/recordings", json=body)) == (409, "duplicate")


def test_member_cannot_record(council_member, body):
    assert get_error(council_member.post("/recordings", json=body)) == (403, "forbidden")


def test_meeting_must_enable_recording(bishop, body, meeting, session):
    meeting.recording_enabled = False
    session.flush()

    assert get_error(bishop.post("/recordings", json=body)) == (409, "recording_not_allowed")


def test_series_must_allow_recording(bishop, body, ward, session):
    ward.series["council"].recording_allowed = False
    session.flush()

    assert get_error(bishop.post("/recordings", json=body)) == (409, "recording_not_allowed")


def test_viewers_see_the_reported_pause(upload, bishop, council_member, meeting):
    bishop.put(f"{upload.path}/capture", json={"captureState": "paused"})

    assert list_recordings(council_member, meeting)[0]["captureState"] == "paused"


def test_stale_report_does_not_restart_a_stopped_recording(upload, bishop):
    upload.start()

    response = bishop.put(f"{upload.path}/capture", json={"captureState": "recording"})

    assert response.json()["captureState"] == "stopped"


def test_only_the_recording_phone_confirms_a_pause(upload, president):
    response = president.put(f"{upload.path}/capture", json={"captureState": "paused"})

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("suffix", ["", "/playback"])
def test_recording_is_hidden_outside_the_series(ready_upload, assignee, suffix):
    assert get_error(assignee.get(ready_upload.path + suffix)) == (403, "not_visible")


def test_approval_waits_for_a_known_recording(upload, bishop, meeting):
    assert get_error(bishop.post(f"/meetings/{meeting.id}/approve")) == (409, "recording_unfinished")


def test_discarding_opens_the_review(upload, president, get_meeting_status):
    president.post(f"{upload.path}/discard")

    assert get_meeting_status() == MeetingStatus.REVIEW


def test_audio_of_a_discarded_recording_is_still_processed(
    upload, president, finish_upload, get_meeting_status
):
    president.post(f"{upload.path}/discard")

    finish_upload(upload)

    assert get_meeting_status() == MeetingStatus.PROCESSING


def test_discarding_leaves_a_ready_recording_unchanged(ready_upload, bishop):
    assert bishop.post(f"{ready_upload.path}/discard").json()["state"] == "ready"


def test_upload_does_not_end_a_live_meeting(upload, finish_upload, meeting, session, get_meeting_status):
    meeting.status = MeetingStatus.LIVE
    session.flush()

    finish_upload(upload)

    assert get_meeting_status() == MeetingStatus.LIVE


def test_ready_recording_cannot_be_retried(ready_upload, bishop):
    assert get_error(bishop.post(f"{ready_upload.path}/retry")) == (409, "recording_not_retryable")


def test_member_plays_the_audio(ready_upload, council_member, object_client):
    url = council_member.get(f"{ready_upload.path}/playback").json()["url"]

    assert measure_duration_sec(object_client.get(url).content) == pytest.approx(2, abs=0.1)


def test_playback_before_processing_is_refused(upload, bishop):
    assert get_error(bishop.get(f"{upload.path}/playback")) == (409, "audio_not_ready")


@pytest.mark.parametrize("keep_transcript", [True, False])
def test_deleting_removes_every_object(ready_upload, bishop, run_due_jobs, object_store, keep_transcript):
    bishop.delete(ready_upload.path, params={"keepTranscript": keep_transcript})
    run_due_jobs()

    assert object_store.list_objects(ready_upload.key_prefix) == {}
    assert get_error(bishop.get(f"{ready_upload.path}/playback")) == (410, "audio_deleted")


def test_deleting_only_the_audio_keeps_the_transcript(ready_upload, bishop, session):
    bishop.delete(ready_upload.path, params={"keepTranscript": True})

    assert ready_upload.get_recording()["hasAudio"] is False
    assert len(session.scalars(select(TranscriptSegment)).all()) == 1


def test_deleting_the_transcript_removes_what_was_drafted_from_it(ready_upload, bishop, meeting, session):
    bishop.delete(ready_upload.path, params={"keepTranscript": False})

    assert list_recordings(bishop, meeting) == []
    assert session.scalars(select(TranscriptSegment)).all() == []
    assert session.scalars(select(DraftEntry).where(DraftEntry.text.icontains("dinner"))).all() == []


def test_deleting_twice_is_logged_once(ready_upload, bishop, session):
    for _ in range(2):
        bishop.delete(ready_upload.path, params={"keepTranscript": False})

    assert session.scalars(select(AuditEvent.action)).all() == ["recordingDeleted"]


def test_deleting_after_approval_is_refused(ready_upload, bishop, approve_minutes):
    approve_minutes()

    response = bishop.delete(ready_upload.path, params={"keepTranscript": True})

    assert get_error(response) == (409, "meeting_approved")


def test_deleting_while_the_microphone_is_on_is_refused(upload, president, meeting, session):
    meeting.status = MeetingStatus.LIVE
    session.flush()

    response = president.delete(upload.path, params={"keepTranscript": False})

    assert get_error(response) == (409, "recording_in_progress")


def test_query_count_does_not_grow_with_the_recordings(runtime, session, bishop, meeting):
    query_counts = []
    for _ in range(2):
        insert_recording(session, meeting, bishop.member)
        query_counts.append(count_queries(runtime, lambda: bishop.get(f"/meetings/{meeting.id}/recordings")))

    assert query_counts[0] == query_counts[1]
