"""Records the releases and sustainings that a sacrament meeting announced.

Pending business is never stored with a meeting. The app derives it from the callings that its user sees.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.callings.models import Calling, CallingStatus
from councilbook.callings.steps import get_step_dates, take_step, validate_step_dates
from councilbook.core.clock import get_local_date
from councilbook.core.errors import ConflictError, NotVisibleError
from councilbook.meetings.models import MeetingStatus
from councilbook.sacrament.programmes import UNSTARTED_STATUSES
from councilbook.sacrament.queries import get_programme
from councilbook.sacrament.schemas import WardBusinessCreate


def confirm_ward_business(session: Session, actor: Actor, meeting_id: UUID, body: WardBusinessCreate) -> None:
    """Advances all of the callings or none. One that was already advanced keeps its date and meeting."""
    programme = get_programme(session, meeting_id)
    today, meeting_date = (
        get_local_date(actor.time_zone),
        get_local_date(actor.time_zone, programme.starts_at),
    )
    is_upcoming = programme.status in UNSTARTED_STATUSES and meeting_date > today
    if is_upcoming or programme.status == MeetingStatus.CANCELLED:
        raise ConflictError(f"Meeting {meeting_id} has not been held", code="meeting_not_held")
    statuses = dict.fromkeys(body.released_calling_ids, CallingStatus.RELEASED)
    statuses |= dict.fromkeys(body.sustained_calling_ids, CallingStatus.SUSTAINED)
    callings = session.scalars(
        select(Calling).where(Calling.id.in_(statuses)).order_by(Calling.id).with_for_update()
    ).all()
    if len(callings) < len(statuses):
        raise NotVisibleError("A calling of this ward business is not visible")
    for calling in callings:
        status, step_dates = statuses[calling.id], get_step_dates(calling)
        if status in step_dates:
            continue
        take_step(calling, status, max(body.date, *step_dates.values()))
        validate_step_dates(calling, today=today)
        if status == CallingStatus.RELEASED:
            calling.released_meeting_id = meeting_id
        else:
            calling.sustained_meeting_id = meeting_id
