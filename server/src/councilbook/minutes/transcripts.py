"""Reading a meeting's transcripts, and naming their speakers."""

import hashlib
from collections.abc import Sequence
from itertools import groupby
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from councilbook.core.database import get_visible_row
from councilbook.core.errors import InvalidInputError
from councilbook.meetings.models import Meeting
from councilbook.minutes.models import SpeakerName
from councilbook.minutes.schemas import SegmentRead, SpeakerNameRead, SpeakerNameUpdate, TranscriptRead
from councilbook.recordings.models import Recording, TranscriptSegment


def compute_transcripts_etag(session: Session, meeting_id: UUID) -> str:
    """Avoids reading the segments' text, which changes only together with their recording's state."""
    get_visible_row(session, Meeting, meeting_id)
    recordings = session.execute(
        select(Recording.id, Recording.state, func.count())
        .join(TranscriptSegment)
        .where(Recording.meeting_id == meeting_id)
        .group_by(Recording.id)
        .order_by(Recording.id)
    ).all()
    names = [SpeakerNameRead.model_validate(name) for name in _list_speaker_names(session, meeting_id)]
    return f'"{hashlib.sha256(repr((recordings, names)).encode()).hexdigest()}"'


def list_transcripts(session: Session, meeting_id: UUID) -> list[TranscriptRead]:
    """Returns one transcript for each recording that has speech, in the order of recording."""
    speaker_names = _list_speaker_names(session, meeting_id)
    rows = session.execute(
        select(
            TranscriptSegment.recording_id,
            TranscriptSegment.start_sec,
            TranscriptSegment.end_sec,
            TranscriptSegment.speaker,
            TranscriptSegment.text,
            TranscriptSegment.agenda_item_id,
        )
        .join(Recording)
        .where(Recording.meeting_id == meeting_id)
        .order_by(Recording.started_at, Recording.id, TranscriptSegment.segment_index)
    )
    return [
        TranscriptRead(
            recording_id=recording_id,
            segments=[SegmentRead.model_validate(row._asdict()) for row in recording_rows],
            speaker_names=[
                SpeakerNameRead.model_validate(name)
                for name in speaker_names
                if name.recording_id == recording_id
            ],
        )
        for recording_id, recording_rows in groupby(rows, key=lambda row: row.recording_id)
    ]


def set_speaker_name(session: Session, recording_id: UUID, body: SpeakerNameUpdate) -> None:
    recording = get_visible_row(session, Recording, recording_id)
    has_spoken = exists().where(
        TranscriptSegment.recording_id == recording_id, TranscriptSegment.speaker == body.speaker
    )
    if not session.scalar(select(has_spoken)):
        raise InvalidInputError(f"speaker is not a label in the transcript of recording {recording_id}")
    if body.member_id is None and body.guest_name is None:
        session.execute(delete(SpeakerName).filter_by(recording_id=recording_id, speaker=body.speaker))
        return
    names = {"member_id": body.member_id, "guest_name": body.guest_name}
    session.execute(
        insert(SpeakerName)
        .values(org_id=recording.org_id, recording_id=recording_id, speaker=body.speaker, **names)
        .on_conflict_do_update(index_elements=["recording_id", "speaker"], set_=names)
    )


def _list_speaker_names(session: Session, meeting_id: UUID) -> Sequence[SpeakerName]:
    return session.scalars(
        select(SpeakerName)
        .join(Recording)
        .where(Recording.meeting_id == meeting_id)
        .order_by(SpeakerName.recording_id, SpeakerName.speaker)
    ).all()
