"""Changes a programme's kind and theme."""

from uuid import UUID

from sqlalchemy.orm import Session

from councilbook.core.errors import ConflictError, NotVisibleError
from councilbook.meetings.locking import lock_unapproved_meeting
from councilbook.meetings.models import Meeting, MeetingStatus
from councilbook.organizations.models import Series, SeriesType
from councilbook.sacrament.models import Programme, SundayKind
from councilbook.sacrament.queries import list_part_rows
from councilbook.sacrament.schemas import ProgrammePatch
from councilbook.sacrament.template import apply_programme_template, set_suspended

UNSTARTED_STATUSES = (MeetingStatus.DRAFT, MeetingStatus.SCHEDULED, MeetingStatus.CANCELLED)


def lock_programme(session: Session, meeting_id: UUID) -> tuple[Meeting, Programme]:
    """Applies the template to a sacrament meeting that has no programme yet."""
    meeting = lock_unapproved_meeting(session, meeting_id)
    if session.get_one(Series, meeting.series_id).type != SeriesType.SACRAMENT:
        raise NotVisibleError(f"Meeting {meeting_id} is not a visible sacrament meeting")
    if session.get(Programme, meeting_id) is None:
        apply_programme_template(session, meeting)
    return meeting, session.get_one(Programme, meeting_id)


def update_programme(session: Session, meeting_id: UUID, body: ProgrammePatch) -> None:
    meeting, programme = lock_programme(session, meeting_id)
    changes = body.get_changes()
    if "theme" in changes:
        programme.theme = body.theme
    if "kind" not in changes:
        return
    if body.kind == SundayKind.NO_MEETING:
        if meeting.status not in UNSTARTED_STATUSES:
            raise ConflictError(f"Meeting {meeting_id} has started", code="sunday_started")
        meeting.status = MeetingStatus.CANCELLED
        return
    if meeting.status == MeetingStatus.CANCELLED:
        meeting.status = MeetingStatus.SCHEDULED
    if body.kind != programme.kind:
        programme.kind = body.kind
        # Suspended parts keep their people, topics and positions, so changing back loses nothing.
        for item, part in list_part_rows(session, [meeting_id]):
            if part and part.sunday_kind:
                set_suspended(item, part, part.sunday_kind != body.kind)
