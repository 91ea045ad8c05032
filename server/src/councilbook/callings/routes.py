from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from councilbook.auth.dependencies import LeaderRequest, MemberRequest
from councilbook.callings import positions, queries, service
from councilbook.callings.models import CallingStatus
from councilbook.callings.schemas import (
    CallingCreate,
    CallingPatch,
    CallingQuery,
    CallingRead,
    CallingStepCreate,
    PlannedReleaseWrite,
    PositionRead,
    PositionWrite,
)
from councilbook.core.pagination import Page

router = APIRouter(tags=["callings"])


@router.get("/callings")
def list_callings(query: Annotated[CallingQuery, Query()], context: MemberRequest) -> Page[CallingRead]:
    return queries.list_callings(context.session, query)


@router.post("/callings", status_code=HTTPStatus.CREATED)
def create_calling(body: CallingCreate, context: LeaderRequest) -> CallingRead:
    service.create_calling(context.session, context.actor, body)
    return queries.get_calling(context.session, body.id)


@router.get("/callings/{calling_id}")
def get_calling(calling_id: UUID, context: MemberRequest) -> CallingRead:
    return queries.get_calling(context.session, calling_id)


@router.patch("/callings/{calling_id}")
def update_calling(calling_id: UUID, body: CallingPatch, context: LeaderRequest) -> CallingRead:
    service.update_calling(context.session, context.actor, calling_id, body)
    return queries.get_calling(context.session, calling_id)


@router.delete("/callings/{calling_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_calling(calling_id: UUID, context: LeaderRequest) -> None:
    service.delete_calling(context.session, calling_id)


@router.post("/callings/{calling_id}/steps")
def create_calling_step(calling_id: UUID, body: CallingStepCreate, context: LeaderRequest) -> CallingRead:
    service.create_step(context.session, context.actor, calling_id, body)
    return queries.get_calling(context.session, calling_id)


@router.delete("/callings/{calling_id}/steps/{status}")
def delete_calling_step(calling_id: UUID, status: CallingStatus, context: LeaderRequest) -> CallingRead:
    service.delete_step(context.session, calling_id, status)
    return queries.get_calling(context.session, calling_id)


@router.put("/callings/{calling_id}/planned-release")
def plan_release(calling_id: UUID, body: PlannedReleaseWrite, context: LeaderRequest) -> CallingRead:
    service.plan_release(context.session, calling_id, body)
    return queries.get_calling(context.session, calling_id)


@router.delete("/callings/{calling_id}/planned-release")
def cancel_release(calling_id: UUID, context: LeaderRequest) -> CallingRead:
    service.cancel_release(context.session, calling_id)
    return queries.get_calling(context.session, calling_id)


@router.get("/positions")
def list_positions(context: MemberRequest) -> list[PositionRead]:
    return positions.list_positions(context.session, context.actor)


@router.put("/positions", status_code=HTTPStatus.NO_CONTENT)
def save_position(body: PositionWrite, context: LeaderRequest) -> None:
    positions.save_position(context.session, context.actor, body)
