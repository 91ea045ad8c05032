from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from councilbook.core.clock import get_current_time
from councilbook.recordings import retention
from councilbook.recordings.models import TranscriptSegment
from dev.factories import insert_draft_entry
from tests.support.api_user import get_error


@pytest.fixture
def set_retention_days(session, ward):
    def set_days(retention_days):
        ward.organization.retention_days = retention_days
        session.flush()
        retention.apply_retention_setting(session, ward.organization)

    return set_days


@pytest.fixture
def has_objects_after(runtime, object_store, upload):
    """Runs the sweep `day_count` days from now."""

    def run_sweep(day_count):
        with time_machine.travel(get_current_time() + timedelta(days=day_count)):
            retention.delete_expired_audio(runtime)
        return bool(object_store.list_objects(upload.key_prefix))

    return run_sweep


@pytest.fixture
def approve_without_recording(upload, bishop, session, meeting, approve_minutes):
    def discard_and_approve():
        bishop.post(f"{upload.path}/discard")
        insert_draft_entry(session, meeting)
        approve_minutes()

    return discard_and_approve


def test_audio_is_kept_until_approval(ready_upload, has_objects_after):
    assert has_objects_after(1000)


def test_audio_and_parts_are_deleted_after_retention_days(ready_upload, approve_minutes, has_objects_after):
    approve_minutes()

    assert [has_objects_after(89), has_objects_after(90)] == [True, False]


def test_zero_days_ends_playback_with_the_approval(ready_upload, set_retention_days, approve_minutes, bishop):
    set_retention_days(0)

    approve_minutes()

    assert ready_upload.get_recording()["hasAudio"] is False
    assert get_error(bishop.get(f"{ready_upload.path}/playback")) == (410, "audio_deleted")


def test_zero_days_deletes_at_once_and_leaves_the_transcript(
    ready_upload, set_retention_days, approve_minutes, run_due_jobs, object_store, session
):
    set_retention_days(0)
    run_due_jobs()

    approve_minutes()
    run_due_jobs()

    assert object_store.list_objects(ready_upload.key_prefix) == {}
    assert len(session.scalars(select(TranscriptSegment)).all()) == 1


@pytest.mark.parametrize("retention_days", [30, 365])
def test_changed_setting_applies_to_approved_meetings(
    ready_upload, approve_minutes, set_retention_days, has_objects_after, retention_days
):
    approve_minutes()

    set_retention_days(retention_days)

    assert [has_objects_after(retention_days - 1), has_objects_after(retention_days)] == [True, False]


def test_reopening_keeps_the_audio(ready_upload, approve_minutes, admin, meeting, has_objects_after):
    approve_minutes()

    admin.post(f"/meetings/{meeting.id}/reopen").raise_for_status()

    assert has_objects_after(1000)


def test_reopening_does_not_restore_expired_audio(
    ready_upload, set_retention_days, approve_minutes, admin, meeting
):
    set_retention_days(0)
    approve_minutes()

    admin.post(f"/meetings/{meeting.id}/reopen").raise_for_status()

    assert ready_upload.get_recording()["hasAudio"] is False


def test_parts_of_an_abandoned_upload_are_deleted(
    upload, send_parts, approve_without_recording, has_objects_after
):
    send_parts(upload)

    approve_without_recording()

    assert not has_objects_after(90)


def test_late_audio_is_kept_and_waits_for_reopening(
    upload, set_retention_days, approve_without_recording, finish_upload, run_due_jobs, has_objects_after
):
    set_retention_days(0)
    approve_without_recording()
    run_due_jobs()

    finish_upload(upload)
    run_due_jobs()

    assert upload.get_recording()["isAwaitingReopening"] is True
    assert has_objects_after(1000)


def test_late_audio_is_processed_on_reopening_and_expires_after_the_next_approval(
    upload,
    approve_without_recording,
    finish_upload,
    admin,
    meeting,
    transcribe_audio,
    run_due_jobs,
    approve_minutes,
    has_objects_after,
):
    approve_without_recording()
    finish_upload(upload)

    admin.post(f"/meetings/{meeting.id}/reopen").raise_for_status()
    run_due_jobs()
    approve_minutes()

    assert upload.get_recording()["state"] == "ready"
    assert not has_objects_after(90)


def test_deleting_an_organization_deletes_its_audio(ready_upload, session, ward, run_due_jobs, object_store):
    retention.enqueue_organization_audio_deletion(session, ward.organization.id)

    run_due_jobs()

    assert object_store.list_objects(ready_upload.key_prefix) == {}
