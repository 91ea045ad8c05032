"""Resumable uploads. Each part is one object named by its SHA-256 digest, so the store holds the progress."""

import hashlib
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.core.clock import get_current_time
from councilbook.core.database import get_visible_row
from councilbook.core.errors import ConflictError, GoneError, InvalidInputError, TooLargeError
from councilbook.core.object_store import ObjectStore
from councilbook.meetings.models import MeetingStatus
from councilbook.recordings.models import AudioChunk, AudioPart, CaptureState, Recording, RecordingState
from councilbook.recordings.queries import list_audio_chunks, lock_recording
from councilbook.recordings.schemas import MAX_PART_COUNT, PartUpload, UploadManifest
from councilbook.recordings.service import require_starter, start_processing

MAX_RECORDING_SIZE_BYTES = 130_000_000
UPLOAD_URL_LIFETIME_SEC = 15 * 60
VERIFICATION_THREAD_COUNT = 4
# How long an approved meeting keeps the parts of an upload that never completes.
INCOMPLETE_UPLOAD_LIFETIME = timedelta(days=30)


def start_upload(
    session: Session, actor: Actor, object_store: ObjectStore, recording_id: UUID, manifest: UploadManifest
) -> list[PartUpload]:
    """Stores `manifest` and returns a signed URL for each part that the store lacks. Call again to resume."""
    size_bytes = _validate_manifest(manifest)
    recording = _get_own_recording(session, actor, recording_id)
    if recording.uploaded_at is not None:
        return []
    # Listed before the lock, so that a slow store does not block the live agenda.
    stored_sizes = object_store.list_objects(recording.object_prefix)
    meeting, recording = lock_recording(session, recording_id)
    _require_undeleted(recording)
    if recording.uploaded_at is not None:
        return []
    chunks = _replace_chunks(session, recording, manifest)
    recording.size_bytes, recording.capture_state = size_bytes, CaptureState.STOPPED
    if recording.state == RecordingState.LOCAL:
        recording.state = RecordingState.UPLOADING
    if meeting.status == MeetingStatus.APPROVED:
        recording.delete_after = get_current_time() + INCOMPLETE_UPLOAD_LIFETIME
    return [
        PartUpload(
            sha256=sha256,
            url=object_store.sign_upload_url(
                recording.get_part_key(sha256), size_bytes=part_size, expires_in_sec=UPLOAD_URL_LIFETIME_SEC
            ),
        )
        for sha256, part_size in {part["sha256"]: part["size_bytes"] for part in _list_parts(chunks)}.items()
        if stored_sizes.get(recording.get_part_key(sha256)) != part_size
    ]


def complete_upload(
    session: Session, actor: Actor, object_store: ObjectStore, recording_id: UUID
) -> Recording:
    """Succeeds only once every byte is verified, because the phone then deletes its copy. Idempotent."""
    recording = _get_own_recording(session, actor, recording_id)
    if recording.uploaded_at is not None:
        return recording
    parts = _list_parts(list_audio_chunks(session, recording_id))
    previous_delete_after = recording.delete_after
    _verify_parts(object_store, recording, parts)
    session.expire_all()
    meeting, recording = lock_recording(session, recording_id)
    _require_undeleted(recording)
    if recording.uploaded_at is not None:
        return recording
    # Verification ran without the lock, during which retention or another manifest could replace the parts.
    is_unchanged = parts == _list_parts(list_audio_chunks(session, recording_id))
    if not is_unchanged or recording.delete_after != previous_delete_after:
        raise ConflictError("The upload changed during verification", code="upload_incomplete")
    recording.uploaded_at, recording.delete_after = get_current_time(), None
    if meeting.status == MeetingStatus.APPROVED:
        recording.state = RecordingState.UPLOADED
    else:
        start_processing(session, meeting, recording)
    return recording


def read_verified_part(object_store: ObjectStore, recording: Recording, part: AudioPart) -> bytes | None:
    """Returns the part's bytes, or None when it is missing or differs from its size or digest."""
    content = bytearray()
    try:
        for block in object_store.read_object(recording.get_part_key(part["sha256"])):
            content += block
            if len(content) > part["size_bytes"]:
                return None
    except FileNotFoundError:
        return None
    is_intact = len(content) == part["size_bytes"] and hashlib.sha256(content).hexdigest() == part["sha256"]
    return bytes(content) if is_intact else None


def _verify_parts(object_store: ObjectStore, recording: Recording, parts: list[AudioPart]) -> None:
    """Deletes each corrupt part, so that `start_upload` asks for it again."""
    if not parts:
        raise ConflictError(f"Recording {recording.id} has no upload manifest", code="upload_incomplete")

    def verify_part(part: AudioPart) -> bool:
        if read_verified_part(object_store, recording, part) is not None:
            return True
        object_store.delete_objects(recording.get_part_key(part["sha256"]))
        return False

    with ThreadPoolExecutor(VERIFICATION_THREAD_COUNT) as executor:
        invalid_count = list(executor.map(verify_part, parts)).count(False)
    if invalid_count:
        raise ConflictError(
            f"{invalid_count} of {len(parts)} parts are missing or corrupt", code="upload_incomplete"
        )


def _validate_manifest(manifest: UploadManifest) -> int:
    """Returns the total size in bytes."""
    parts = [part for chunk in manifest.chunks for part in chunk.parts]
    size_bytes = sum(part.size_bytes for part in parts)
    if size_bytes == 0:
        raise InvalidInputError("chunks holds no audio", code="audio_empty")
    if size_bytes > MAX_RECORDING_SIZE_BYTES:
        raise TooLargeError(
            f"chunks holds {size_bytes} bytes; the limit is {MAX_RECORDING_SIZE_BYTES}",
            code="audio_too_large",
        )
    if len(parts) > MAX_PART_COUNT:
        raise InvalidInputError(f"chunks holds {len(parts)} parts; the limit is {MAX_PART_COUNT}")
    return size_bytes


def _get_own_recording(session: Session, actor: Actor, recording_id: UUID) -> Recording:
    recording = get_visible_row(session, Recording, recording_id)
    require_starter(actor, recording)
    _require_undeleted(recording)
    return recording


def _require_undeleted(recording: Recording) -> None:
    if recording.deleted_at is not None and recording.uploaded_at is None:
        raise GoneError(f"Recording {recording.id} was deleted", code="recording_deleted")


def _replace_chunks(session: Session, recording: Recording, manifest: UploadManifest) -> list[AudioChunk]:
    session.execute(delete(AudioChunk).where(AudioChunk.recording_id == recording.id))
    chunks = [
        AudioChunk(
            org_id=recording.org_id, recording_id=recording.id, chunk_index=index, **chunk.model_dump()
        )
        for index, chunk in enumerate(manifest.chunks)
    ]
    session.add_all(chunks)
    return chunks


def _list_parts(chunks: Iterable[AudioChunk]) -> list[AudioPart]:
    return [part for chunk in chunks for part in chunk.parts]
