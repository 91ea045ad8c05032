from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from sqlalchemy import select

from councilbook.core.clock import get_current_time
from councilbook.jobs.runner import RETRY_DELAYS
from councilbook.meetings.models import Attendance, MeetingStatus
from councilbook.minutes.models import DraftEntry, EntryKind
from councilbook.recordings import processing
from councilbook.recordings.models import TranscriptSegment
from councilbook.transcription import Segment, Transcription
from dev.factories import insert_agenda_item, insert_draft_entry, insert_row
from tests.support.audio import SPEECH_PATH, encode_tone
from tests.support.uploads import Upload


@pytest.fixture
def process(finish_upload, run_due_jobs):
    def upload_and_process(upload):
        finish_upload(upload)
        run_due_jobs()
        return upload.get_recording()

    return upload_and_process


@pytest.fixture
def run_retries(run_due_jobs):
    def run_each_retry(delays=RETRY_DELAYS):
        with time_machine.travel(get_current_time()) as clock:
            for delay in delays:
                clock.shift(delay)
                run_due_jobs()

    return run_each_retry


@pytest.fixture
def failed_upload(upload, process, transcribe_audio, run_retries):
    transcribe_audio.side_effect = RuntimeError
    process(upload)
    run_retries()
    transcribe_audio.side_effect = None
    return upload


def list_segments(session):
    return session.scalars(select(TranscriptSegment).order_by(TranscriptSegment.segment_index)).all()


def list_texts(session, kind):
    return session.scalars(select(DraftEntry.text).where(DraftEntry.kind == kind)).all()


def test_speech_becomes_a_transcript_and_a_draft(bishop, meeting, process, session):
    recording = process(Upload(bishop, meeting, [SPEECH_PATH.read_bytes()]))

    assert (recording["state"], recording["hasAudio"], recording["hasSpeech"]) == ("ready", True, True)
    assert "dinner on Saturday" in " ".join(segment.text for segment in list_segments(session))
    assert "Saturday" in list_texts(session, EntryKind.DECISION)[0]


def test_silence_is_ready_without_invented_text(bishop, meeting, process, session):
    recording = process(Upload(bishop, meeting, [encode_tone(5, frequency_hz=0)]))

    assert (recording["state"], recording["hasSpeech"]) == ("ready", False)
    assert list_segments(session) == session.scalars(select(DraftEntry)).all() == []


def test_non_audio_fails_without_automatic_retries(bishop, meeting, process):
    recording = process(Upload(bishop, meeting, [b"%PDF-1.7 not audio"]))

    assert (recording["state"], recording["error"]) == ("failed", "audio_unreadable")


def test_part_that_changed_after_verification_fails(upload, object_client, finish_upload, run_due_jobs):
    sha256, url = upload.get_missing_urls().popitem()
    finish_upload(upload)
    object_client.put(url, content=bytes(len(upload.parts[sha256])))

    run_due_jobs()

    assert upload.get_recording()["error"] == "audio_corrupt"


def test_review_opens_when_the_last_recording_is_ready(bishop, meeting, process, transcribe_audio, session):
    statuses = []
    for upload in [Upload(bishop, meeting, [encode_tone(2)]) for _ in range(2)]:
        process(upload)
        session.refresh(meeting)
        statuses.append(meeting.status)

    assert statuses == [MeetingStatus.PROCESSING, MeetingStatus.REVIEW]


def test_transcription_is_told_who_attended(upload, process, transcribe_audio, session, ward, meeting):
    for key, present in (("bishop", True), ("president", False)):
        member_id = ward.members[key].id
        insert_row(
            session,
            Attendance(org_id=meeting.org_id, meeting_id=meeting.id, member_id=member_id, present=present),
        )

    process(upload)

    options = transcribe_audio.call_args.kwargs
    assert (options["speaker_count"], options["key_terms"]) == (1, [ward.members["bishop"].display_name])


def test_progress_is_visible_while_transcribing(upload, process, transcribe_audio):
    observed = []

    def report_progress(_, *, on_progress, **options):
        on_progress(0.42, {})
        observed.append(upload.get_recording())
        return transcribe_audio.return_value

    transcribe_audio.side_effect = report_progress
    process(upload)

    assert (observed[0]["state"], observed[0]["progressPercent"]) == ("transcribing", 42)


def test_retry_continues_from_the_checkpoint(upload, process, transcribe_audio, run_retries):
    def fail_after_checkpoint(_, *, on_progress, **options):
        on_progress(0.5, {"turn_count": 7})
        raise RuntimeError

    transcribe_audio.side_effect = fail_after_checkpoint
    process(upload)
    run_retries(RETRY_DELAYS[:1])

    assert transcribe_audio.call_args.kwargs["checkpoint"] == {"turn_count": 7}


def test_segments_follow_the_agenda_across_a_pause(bishop, meeting, process, transcribe_audio, session):
    times = [meeting.starts_at + timedelta(minutes=minute) for minute in (0, 5, 10)]
    dinner = insert_agenda_item(session, meeting, started_at=times[0], ended_at=times[1])
    insert_agenda_item(session, meeting, started_at=times[1], ended_at=times[2], off_record=True)
    youth = insert_agenda_item(session, meeting, started_at=times[2])
    transcribe_audio.return_value = Transcription(
        4, [Segment(sec, sec + 2, "Speaker 1", "Words.") for sec in (0, 2)]
    )

    process(Upload(bishop, meeting, [encode_tone(2)] * 2, start_times=[times[0], times[2]]))

    assert [segment.agenda_item_id for segment in list_segments(session)] == [dinner.id, youth.id]


def test_empty_mark_takes_its_words_from_the_audio(bishop, meeting, process, transcribe_audio, session):
    marked_at = meeting.starts_at + timedelta(seconds=2)
    mark = insert_draft_entry(session, meeting, text="", marked_at=marked_at, created_by=bishop.member.id)

    process(Upload(bishop, meeting, [encode_tone(2)], start_times=[meeting.starts_at]))

    session.refresh(mark)
    assert "Saturday" in mark.text


def test_failure_waits_for_an_automatic_retry(upload, process, transcribe_audio):
    transcribe_audio.side_effect = RuntimeError

    recording = process(upload)

    assert (recording["state"], recording["error"]) == ("transcribing", "processing_failed")


def test_fourth_failure_is_final(failed_upload, transcribe_audio):
    recording = failed_upload.get_recording()

    assert (recording["state"], recording["canRetry"], transcribe_audio.call_count) == ("failed", True, 4)


def test_minutes_can_be_approved_after_a_failure(failed_upload, approve_minutes, meeting, session):
    insert_draft_entry(session, meeting)

    approve_minutes()

    session.refresh(meeting)
    assert meeting.status == MeetingStatus.APPROVED


def test_manual_retry_sent_twice_makes_one_transcript(failed_upload, bishop, run_due_jobs, session):
    for _ in range(2):
        bishop.post(f"{failed_upload.path}/retry").raise_for_status()
    run_due_jobs()

    assert (failed_upload.get_recording()["state"], len(list_segments(session))) == ("ready", 1)


def test_manual_retry_keeps_what_a_person_typed(failed_upload, bishop, meeting, run_due_jobs, session):
    insert_draft_entry(session, meeting, text="Paint the fence", created_by=bishop.member.id)

    bishop.post(f"{failed_upload.path}/retry")
    run_due_jobs()

    assert "Paint the fence" in list_texts(session, EntryKind.DECISION)


def test_drafting_failure_does_not_transcribe_again(
    upload, process, transcribe_audio, run_retries, monkeypatch
):
    monkeypatch.setattr(processing, "draft_minutes", Mock(side_effect=[RuntimeError, []]))

    process(upload)
    run_retries()

    assert (upload.get_recording()["state"], transcribe_audio.call_count) == ("ready", 1)


def test_discarding_cancels_the_running_job(upload, bishop, process, transcribe_audio, session):
    transcribe_audio.side_effect = lambda *_, **options: (
        bishop.post(f"{upload.path}/discard") and transcribe_audio.return_value
    )

    assert (process(upload)["state"], list_segments(session)) == ("discarded", [])


def test_deleting_during_the_join_leaves_no_object(
    upload, bishop, finish_upload, run_due_jobs, object_store, monkeypatch
):
    upload_file = object_store.upload_file

    def delete_then_upload(*arguments, **options):
        bishop.delete(upload.path, params={"keepTranscript": False})
        run_due_jobs()
        upload_file(*arguments, **options)

    monkeypatch.setattr(object_store, "upload_file", delete_then_upload)
    finish_upload(upload)
    run_due_jobs()

    assert object_store.list_objects(upload.key_prefix) == {}
