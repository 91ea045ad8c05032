"""Creates, edits, schedules and cancels meetings."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.orm import Session

from councilbook.agenda.standing_items import copy_standing_items
from councilbook.auth.actor import Actor
from councilbook.core.database import get_visible_row
from councilbook.meetings.carry_over import carry_over_pending_items
from councilbook.meetings.locking import lock_series, lock_series_and_meeting, lock_unapproved_meeting
from councilbook.meetings.models import PLANNED_STATUSES, Meeting, MeetingStatus
from councilbook.meetings.schemas import MeetingCreate, MeetingPatch
from councilbook.meetings.status import require_status
from councilbook.organizations.models import Series, SeriesType
from councilbook.sacrament.template import apply_programme_template


def create_meeting(session: Session, actor: Actor, body: MeetingCreate) -> Meeting:
    series = get_visible_row(session, Series, body.series_id)
    lock_series(session, series.id)
    meeting = Meeting(org_id=actor.org_id, **body.model_dump(exclude={"agenda_item_ids"}))
    insert_meeting_with_agenda(session, series, meeting, item_ids=body.agenda_item_ids)
    carry_over_pending_items(session, series.id)
    return meeting


def insert_meeting_with_agenda(
    session: Session, series: Series, meeting: Meeting, *, item_ids: Mapping[UUID, UUID]
) -> None:
    session.add(meeting)
    session.flush()
    if series.type == SeriesType.SACRAMENT:
        apply_programme_template(session, meeting)
    else:
        copy_standing_items(session, meeting, item_ids)
    session.flush()


def update_meeting(session: Session, meeting_id: UUID, body: MeetingPatch) -> Meeting:
    meeting = lock_series_and_meeting(session, meeting_id)
    body.apply_to(meeting)
    if "starts_at" in body.model_fields_set:
        carry_over_pending_items(session, meeting.series_id)
    return meeting


def schedule_meeting(session: Session, meeting_id: UUID) -> Meeting:
    meeting = lock_unapproved_meeting(session, meeting_id)
    require_status(meeting, *PLANNED_STATUSES)
    meeting.status = MeetingStatus.SCHEDULED
    return meeting


def cancel_meeting(session: Session, meeting_id: UUID) -> Meeting:
    meeting = lock_series_and_meeting(session, meeting_id)
    require_status(meeting, *PLANNED_STATUSES, MeetingStatus.CANCELLED)
    meeting.status = MeetingStatus.CANCELLED
    carry_over_pending_items(session, meeting.series_id)
    return meeting
