"""Plans a Sunday that has no meeting yet."""

from sqlalchemy import Date, cast, func, select
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.core.clock import get_local_date
from councilbook.core.errors import ConflictError
from councilbook.meetings.models import Meeting
from councilbook.meetings.schemas import MeetingCreate
from councilbook.meetings.service import create_meeting
from councilbook.sacrament.programmes import update_programme
from councilbook.sacrament.schemas import ProgrammeCreate, ProgrammePatch


def create_programme(session: Session, actor: Actor, body: ProgrammeCreate) -> None:
    """Refuses a second meeting on one date, which two leaders planning offline would create."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(body.series_id), 0))))
    meeting_date = get_local_date(actor.time_zone, body.starts_at)
    is_same_date = cast(func.timezone(actor.time_zone, Meeting.starts_at), Date) == meeting_date
    if session.scalar(select(Meeting.id).where(Meeting.series_id == body.series_id, is_same_date).limit(1)):
        raise ConflictError(f"The series has a meeting on {meeting_date}", code="sunday_already_planned")
    fields = body.model_dump(include={"series_id", "title", "starts_at", "location"})
    create_meeting(session, actor, MeetingCreate(id=body.meeting_id, **fields))
    update_programme(session, body.meeting_id, ProgrammePatch(kind=body.kind, theme=body.theme))
