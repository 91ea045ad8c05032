from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from councilbook.auth.dependencies import AdminRequest, LeaderRequest, MemberRequest
from councilbook.core.tables import TableUpload
from councilbook.organizations import handover, members, roster
from councilbook.organizations.schemas import (
    HandoverCreate,
    HandoverResult,
    MemberCreate,
    MemberPatch,
    MemberRead,
    OpenItemCount,
    RosterResult,
)

router = APIRouter()


@router.get("/members")
def list_members(context: MemberRequest) -> list[MemberRead]:
    return members.list_members(context.session)


@router.post("/members", status_code=HTTPStatus.CREATED)
def create_member(body: MemberCreate, context: LeaderRequest) -> MemberRead:
    return members.create_member(context.session, context.actor, body)


@router.patch("/members/{member_id}")
def update_member(member_id: UUID, body: MemberPatch, context: AdminRequest) -> MemberRead:
    return members.update_member(context.session, context.actor, member_id, body)


@router.get("/open-item-counts")
def list_open_item_counts(context: AdminRequest) -> list[OpenItemCount]:
    return handover.list_open_item_counts(context.session)


@router.post("/members/{member_id}/handover")
def hand_over_items(member_id: UUID, body: HandoverCreate, context: AdminRequest) -> HandoverResult:
    return handover.hand_over_items(context.session, context.actor, member_id, body)


@router.post("/roster/preview")
def preview_roster(body: TableUpload, context: AdminRequest) -> RosterResult:
    return roster.preview_roster(context.session, body)


@router.post("/roster/import")
def import_roster(body: TableUpload, context: AdminRequest) -> RosterResult:
    return roster.import_roster(context.session, context.actor, body)
