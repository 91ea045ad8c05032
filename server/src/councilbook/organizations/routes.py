from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Response

from councilbook.auth.dependencies import AdminRequest, CurrentAccount, MemberRequest
from councilbook.core.pagination import Page, PageQuery
from councilbook.http.dependencies import OwnerSession
from councilbook.organizations import account_deletion, accounts, audit, export, members, settings, time_zones
from councilbook.organizations.invite_routes import router as invite_router
from councilbook.organizations.member_routes import router as member_router
from councilbook.organizations.schemas import (
    MePatch,
    MeRead,
    OrganizationCreate,
    OrganizationPatch,
    OrganizationRead,
)
from councilbook.organizations.series_routes import router as series_router

router = APIRouter(tags=["organizations"])
router.include_router(member_router)
router.include_router(series_router)
router.include_router(invite_router)


@router.get("/me")
def get_me(account: CurrentAccount, session: OwnerSession) -> MeRead:
    return accounts.get_me(session, account)


@router.patch("/me", status_code=HTTPStatus.NO_CONTENT)
def update_me(body: MePatch, context: MemberRequest) -> None:
    members.update_own_member(context.session, context.actor, body)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_me(account: CurrentAccount, session: OwnerSession) -> None:
    """Deletes the account. An organization's only user deletes the organization with it."""
    account_deletion.delete_account(session, account)


@router.post("/orgs", status_code=HTTPStatus.CREATED)
def create_organization(body: OrganizationCreate, account: CurrentAccount, session: OwnerSession) -> MeRead:
    accounts.create_organization(session, account, body)
    return accounts.get_me(session, account)


@router.patch("/orgs/{org_id}")
def update_organization(org_id: UUID, body: OrganizationPatch, context: AdminRequest) -> OrganizationRead:
    return settings.update_organization(context.session, context.actor, org_id, body)


@router.post("/orgs/{org_id}/export", response_model=dict[str, Any])
def export_records(org_id: UUID, context: AdminRequest) -> Response:
    """Returns one array per table, without audio, invite codes or account ids. The export is logged."""
    document = export.export_records(context.session, context.actor, org_id)
    return Response(document, media_type="application/json")


@router.get("/time-zones")
def list_time_zones(_: CurrentAccount) -> list[str]:
    return time_zones.list_time_zones()


@router.get("/audit-events")
def list_audit_events(
    query: Annotated[PageQuery, Query()], context: AdminRequest
) -> Page[audit.AuditEventRead]:
    return audit.list_audit_events(context.session, query)
