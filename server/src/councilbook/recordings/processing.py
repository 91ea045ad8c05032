"""The job that turns an uploaded recording into playable audio, a transcript and draft entries.

Each step commits its result, and a later attempt skips the steps whose result exists.
"""

import shutil
import tempfile
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.orm import Session

from councilbook.core.errors import NotVisibleError
from councilbook.drafting import draft_minutes
from councilbook.jobs.models import Job
from councilbook.jobs.runner import JobContext, LeaseLostError, PermanentJobError
from councilbook.meetings.models import Meeting
from councilbook.meetings.status import update_ended_status
from councilbook.minutes.generation import store_drafted_entries
from councilbook.recordings import meeting_context
from councilbook.recordings.joining import AudioTooLongError, join_chunks
from councilbook.recordings.models import ProcessingErrorCode, Recording, RecordingState, TranscriptSegment
from councilbook.recordings.queries import list_audio_chunks, lock_recording
from councilbook.recordings.uploads import read_verified_part
from councilbook.transcription import Checkpoint, UnsupportedAudioError, transcribe_audio

AUDIO_FILE_NAME = "audio.m4a"
# A long recording's checkpoint is hundreds of kilobytes, so it is written less often than progress.
CHECKPOINT_INTERVAL_SEC = 10


class AudioError(PermanentJobError):
    def __init__(self, code: ProcessingErrorCode) -> None:
        super().__init__(f"The audio cannot be processed: {code}")
        self.code = code


class _RunCancelledError(Exception):
    """The recording was discarded, deleted or handed to a newer job."""


def process_recording(context: JobContext) -> None:
    with suppress(_RunCancelledError), context.hold_lease():
        try:
            _run_steps(context)
        except (_RunCancelledError, LeaseLostError):
            raise
        except Exception:
            with _begin_step(context) as (_, _, recording):
                recording.error = ProcessingErrorCode.PROCESSING_FAILED
            raise


def mark_recording_failed(session: Session, job: Job, error: Exception) -> None:
    with suppress(_RunCancelledError):
        meeting, recording = _lock_job_recording(session, job)
        recording.state, recording.run_id = RecordingState.FAILED, None
        recording.error = (
            error.code if isinstance(error, AudioError) else ProcessingErrorCode.PROCESSING_FAILED
        )
        update_ended_status(session, meeting)


def _run_steps(context: JobContext) -> None:
    with _begin_step(context) as (_, _, recording):
        is_transcribed = recording.has_speech is not None
        recording.state = RecordingState.DRAFTING if is_transcribed else RecordingState.TRANSCRIBING
        recording.error = None
    if not is_transcribed:
        with _create_work_directory(recording) as directory:
            audio_path = Path(directory) / AUDIO_FILE_NAME
            if recording.storage_key is None:
                _create_playable_audio(context, audio_path)
            else:
                with audio_path.open("wb") as file:
                    file.writelines(context.runtime.services.object_store.read_object(recording.storage_key))
            _create_transcript(context, audio_path)
    _create_draft(context)


def _create_work_directory(recording: Recording) -> tempfile.TemporaryDirectory[str]:
    """Also removes the audio that a killed attempt left on this machine."""
    prefix = f"councilbook-{recording.id}-"
    for stale_directory in Path(tempfile.gettempdir()).glob(f"{prefix}*"):
        shutil.rmtree(stale_directory, ignore_errors=True)
    return tempfile.TemporaryDirectory(prefix=prefix)


def _create_playable_audio(context: JobContext, audio_path: Path) -> None:
    object_store = context.runtime.services.object_store
    with _begin_step(context) as (session, _, recording):
        chunks = list_audio_chunks(session, recording.id)
    chunk_paths = [audio_path.with_name(f"chunk-{chunk.chunk_index}") for chunk in chunks]
    for chunk, path in zip(chunks, chunk_paths, strict=True):
        with path.open("wb") as file:
            for part in chunk.parts:
                content = read_verified_part(object_store, recording, part)
                if content is None:
                    raise AudioError(ProcessingErrorCode.AUDIO_CORRUPT)
                file.write(content)
    try:
        durations_sec = join_chunks(chunk_paths, audio_path)
    except UnsupportedAudioError as error:
        raise AudioError(ProcessingErrorCode.AUDIO_UNREADABLE) from error
    except AudioTooLongError as error:
        raise AudioError(ProcessingErrorCode.AUDIO_TOO_LONG) from error

    storage_key = recording.object_prefix + AUDIO_FILE_NAME
    object_store.upload_file(storage_key, audio_path, content_type="audio/mp4")
    try:
        with _begin_step(context) as (session, _, recording):
            recording.storage_key, recording.duration_sec = storage_key, round(sum(durations_sec))
            for chunk, duration_sec in zip(
                list_audio_chunks(session, recording.id), durations_sec, strict=True
            ):
                chunk.duration_sec = duration_sec
    except _RunCancelledError:
        _delete_orphaned_audio(context, recording)
        raise


def _delete_orphaned_audio(context: JobContext, recording: Recording) -> None:
    """Removes a file that was written after its recording's objects had been deleted."""
    with context.begin_transaction() as session:
        current_recording = session.get(Recording, recording.id)
    if current_recording is None or current_recording.is_audio_deleted:
        context.runtime.services.object_store.delete_objects(recording.object_prefix)


def _create_transcript(context: JobContext, audio_path: Path) -> None:
    with _begin_step(context) as (session, meeting, _):
        present_count = len(meeting_context.list_present_members(session, meeting))
        names = [member.display_name for member in meeting_context.list_attendees(session, meeting)]
    next_checkpoint_time = 0.0

    def save_progress(fraction: float, checkpoint: Checkpoint) -> None:
        nonlocal next_checkpoint_time
        with _begin_step(context) as (session, _, recording):
            recording.progress_percent = max(recording.progress_percent, int(fraction * 100))
            if time.monotonic() >= next_checkpoint_time:
                context.update_job(session, checkpoint=checkpoint)
                next_checkpoint_time = time.monotonic() + CHECKPOINT_INTERVAL_SEC

    transcription = transcribe_audio(
        audio_path,
        model_directory=context.runtime.settings.model_directory,
        model_name=context.runtime.settings.speech_model,
        speaker_count=present_count or None,
        key_terms=names,
        checkpoint=context.job.checkpoint,
        on_progress=save_progress,
    )
    with _begin_step(context) as (session, _, recording):
        timeline = meeting_context.load_timeline(session, recording)
        rows = []
        for index, segment in enumerate(transcription.segments):
            item = timeline.find_agenda_item((segment.start_sec + segment.end_sec) / 2)
            rows.append(
                {
                    "org_id": recording.org_id,
                    "recording_id": recording.id,
                    "segment_index": index,
                    "start_sec": segment.start_sec,
                    "end_sec": segment.end_sec,
                    "speaker": segment.speaker,
                    "text": segment.text,
                    "agenda_item_id": item.id if item else None,
                }
            )
        if rows:
            # With RETURNING, SQLAlchemy batches the rows, so the search trigger fires once per batch.
            session.execute(insert(TranscriptSegment).returning(TranscriptSegment.segment_index), rows)
        recording.has_speech, recording.state, recording.progress_percent = (
            bool(rows),
            RecordingState.DRAFTING,
            0,
        )


def _create_draft(context: JobContext) -> None:
    with _begin_step(context) as (session, meeting, recording):
        meeting_input = meeting_context.load_drafting_input(session, meeting, recording)
    entries = draft_minutes(meeting_input)
    with _begin_step(context, is_final=True) as (session, meeting, recording):
        store_drafted_entries(session, meeting, recording, entries)
        recording.state, recording.run_id = RecordingState.READY, None
        update_ended_status(session, meeting)


@contextmanager
def _begin_step(
    context: JobContext, *, is_final: bool = False
) -> Iterator[tuple[Session, Meeting, Recording]]:
    with context.begin_transaction(is_final=is_final) as session:
        yield session, *_lock_job_recording(session, context.job)


def _lock_job_recording(session: Session, job: Job) -> tuple[Meeting, Recording]:
    try:
        meeting, recording = lock_recording(session, UUID(job.payload["recording_id"]))
    except NotVisibleError as error:
        raise _RunCancelledError from error
    if recording.run_id != UUID(job.payload["run_id"]):
        raise _RunCancelledError
    return meeting, recording
