from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from councilbook.auth.dependencies import LeaderRequest, MemberRequest
from councilbook.core.pagination import Page
from councilbook.sacrament import history, hymn_routes, parts, planner, programmes, queries, ward_business
from councilbook.sacrament.schemas import (
    PartCreate,
    ParticipationRead,
    PartPatch,
    ProgrammeCreate,
    ProgrammePatch,
    ProgrammeQuery,
    ProgrammeRead,
    WardBusinessCreate,
)

router = APIRouter(tags=["sacrament"])
router.include_router(hymn_routes.router)


@router.get("/programmes")
def list_programmes(query: Annotated[ProgrammeQuery, Query()], context: MemberRequest) -> Page[ProgrammeRead]:
    return queries.list_programmes(context.session, query)


@router.post("/programmes", status_code=HTTPStatus.CREATED)
def create_programme(body: ProgrammeCreate, context: LeaderRequest) -> ProgrammeRead:
    planner.create_programme(context.session, context.actor, body)
    return queries.get_programme(context.session, body.meeting_id)


@router.get("/programmes/{meeting_id}")
def get_programme(meeting_id: UUID, context: MemberRequest) -> ProgrammeRead:
    return queries.get_programme(context.session, meeting_id)


@router.patch("/programmes/{meeting_id}")
def update_programme(meeting_id: UUID, body: ProgrammePatch, context: LeaderRequest) -> ProgrammeRead:
    programmes.update_programme(context.session, meeting_id, body)
    return queries.get_programme(context.session, meeting_id)


@router.post("/programmes/{meeting_id}/parts", status_code=HTTPStatus.CREATED)
def create_part(meeting_id: UUID, body: PartCreate, context: LeaderRequest) -> ProgrammeRead:
    parts.create_part(context.session, meeting_id, body)
    return queries.get_programme(context.session, meeting_id)


@router.patch("/programmes/{meeting_id}/parts/{part_id}")
def update_part(meeting_id: UUID, part_id: UUID, body: PartPatch, context: LeaderRequest) -> ProgrammeRead:
    parts.update_part(context.session, meeting_id, part_id, body)
    return queries.get_programme(context.session, meeting_id)


@router.post("/programmes/{meeting_id}/ward-business", status_code=HTTPStatus.NO_CONTENT)
def confirm_ward_business(meeting_id: UUID, body: WardBusinessCreate, context: LeaderRequest) -> None:
    ward_business.confirm_ward_business(context.session, context.actor, meeting_id, body)


@router.get("/participation")
def list_participation(context: MemberRequest) -> list[ParticipationRead]:
    return history.list_participation(context.session, context.actor)
