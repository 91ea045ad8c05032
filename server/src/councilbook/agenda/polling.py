"""Reads an agenda, and recognizes an unchanged one in a single database round trip."""

from uuid import UUID

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from councilbook.agenda.queries import list_agenda_items
from councilbook.agenda.schemas import AgendaRead
from councilbook.auth.actor import assume_member_role
from councilbook.core.database import get_visible_row
from councilbook.core.runtime import Runtime
from councilbook.meetings.models import Attendance, Meeting


def build_etag(revision: int) -> str:
    return f'"{revision}"'


def poll_agenda(
    runtime: Runtime, *, auth_session_id: UUID, meeting_id: UUID, etag: str | None
) -> AgendaRead | None:
    """Returns None when `etag` is current. Both paths check the session and row-level security."""
    if etag and _is_agenda_unchanged(runtime.engine, auth_session_id, meeting_id, etag):
        return None
    with runtime.owner_sessions.begin() as session:
        assume_member_role(session, auth_session_id)
        return load_agenda(session, meeting_id)


def _is_agenda_unchanged(engine: Engine, auth_session_id: UUID, meeting_id: UUID, etag: str) -> bool:
    """False also when the session is revoked or the meeting is hidden; the full read reports which."""
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        revision = connection.exec_driver_sql(
            "SELECT get_meeting_revision(%s, %s)", (auth_session_id, meeting_id)
        ).scalar()
    # A compressing proxy marks the ETag as weak.
    return revision is not None and build_etag(revision) == etag.removeprefix("W/")


def load_agenda(session: Session, meeting_id: UUID) -> AgendaRead:
    # The meeting is read first. A concurrent edit then leaves the revision too old, never too new,
    # and the next poll fetches the agenda again.
    meeting = get_visible_row(session, Meeting, meeting_id)
    attendance = select(Attendance).where(Attendance.meeting_id == meeting_id).order_by(Attendance.member_id)
    return AgendaRead.model_validate(
        {
            "meeting": meeting,
            "items": list_agenda_items(session, meeting_id),
            "attendance": session.scalars(attendance).all(),
        }
    )
