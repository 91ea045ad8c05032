from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from councilbook.auth.dependencies import LeaderRequest, MemberRequest
from councilbook.core.database import get_visible_row
from councilbook.core.pagination import Page
from councilbook.meetings import listing, live, schedules, service
from councilbook.meetings.models import Meeting
from councilbook.meetings.schemas import (
    AttendanceChange,
    CurrentItemChange,
    MeetingCreate,
    MeetingEnd,
    MeetingPatch,
    MeetingQuery,
    MeetingRead,
    MeetingStart,
    MeetingSummary,
    SeriesScheduleRead,
    SeriesScheduleUpdate,
)

router = APIRouter(tags=["meetings"])


@router.get("/meetings")
def list_meetings(query: Annotated[MeetingQuery, Query()], context: MemberRequest) -> Page[MeetingSummary]:
    return listing.list_meetings(context.session, context.actor, query)


@router.post("/meetings", status_code=HTTPStatus.CREATED)
def create_meeting(body: MeetingCreate, context: LeaderRequest) -> MeetingRead:
    return _read_changed_meeting(
        context.session, service.create_meeting(context.session, context.actor, body)
    )


@router.get("/meetings/{meeting_id}")
def get_meeting(meeting_id: UUID, context: MemberRequest) -> MeetingRead:
    return MeetingRead.model_validate(get_visible_row(context.session, Meeting, meeting_id))


@router.patch("/meetings/{meeting_id}")
def update_meeting(meeting_id: UUID, body: MeetingPatch, context: LeaderRequest) -> MeetingRead:
    return _read_changed_meeting(context.session, service.update_meeting(context.session, meeting_id, body))


@router.post("/meetings/{meeting_id}/schedule")
def schedule_meeting(meeting_id: UUID, context: LeaderRequest) -> MeetingRead:
    return _read_changed_meeting(context.session, service.schedule_meeting(context.session, meeting_id))


@router.post("/meetings/{meeting_id}/cancel")
def cancel_meeting(meeting_id: UUID, context: LeaderRequest) -> MeetingRead:
    return _read_changed_meeting(context.session, service.cancel_meeting(context.session, meeting_id))


@router.post("/meetings/{meeting_id}/start")
def start_meeting(meeting_id: UUID, body: MeetingStart, context: LeaderRequest) -> MeetingRead:
    return _read_changed_meeting(context.session, live.start_meeting(context.session, meeting_id, body))


@router.put("/meetings/{meeting_id}/current-item")
def change_current_item(meeting_id: UUID, body: CurrentItemChange, context: LeaderRequest) -> MeetingRead:
    return _read_changed_meeting(context.session, live.change_current_item(context.session, meeting_id, body))


@router.post("/meetings/{meeting_id}/end")
def end_meeting(meeting_id: UUID, body: MeetingEnd, context: LeaderRequest) -> MeetingRead:
    return _read_changed_meeting(context.session, live.end_meeting(context.session, meeting_id, body))


@router.put("/meetings/{meeting_id}/attendance/{member_id}", status_code=HTTPStatus.NO_CONTENT)
def set_attendance(meeting_id: UUID, member_id: UUID, body: AttendanceChange, context: LeaderRequest) -> None:
    live.set_attendance(context.session, meeting_id, member_id, present=body.present)


@router.get("/series-schedules")
def list_series_schedules(context: MemberRequest) -> list[SeriesScheduleRead]:
    return schedules.list_schedules(context.session)


@router.put("/series-schedules/{series_id}", status_code=HTTPStatus.NO_CONTENT)
def replace_series_schedule(series_id: UUID, body: SeriesScheduleUpdate, context: LeaderRequest) -> None:
    schedules.replace_schedule(context.session, context.actor, series_id, body)


def _read_changed_meeting(session: Session, meeting: Meeting) -> MeetingRead:
    """Reloads `meeting`, because triggers increment its revision."""
    session.flush()
    session.refresh(meeting)
    return MeetingRead.model_validate(meeting)
