from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from councilbook.auth.dependencies import AdminRequest, CurrentAccount
from councilbook.core.pagination import Page, PageQuery
from councilbook.http.dependencies import AppRuntime, ClientAddress, OwnerSession
from councilbook.organizations import accounts, invites, redemption
from councilbook.organizations.schemas import (
    InviteCreate,
    InviteMailCreate,
    InviteRead,
    InviteRedemption,
    MeRead,
)

router = APIRouter()


@router.get("/invites")
def list_invites(
    query: Annotated[PageQuery, Query()], context: AdminRequest, runtime: AppRuntime
) -> Page[InviteRead]:
    return invites.list_invites(context.session, runtime, query)


@router.post("/invites", status_code=HTTPStatus.CREATED)
def create_invite(body: InviteCreate, context: AdminRequest, runtime: AppRuntime) -> InviteRead:
    return invites.create_invite(context.session, runtime, context.actor, body)


@router.post("/invites/redeem")
def redeem_invite(
    body: InviteRedemption,
    account: CurrentAccount,
    session: OwnerSession,
    runtime: AppRuntime,
    client_address: ClientAddress,
) -> MeRead:
    """Answers 409 for a used code, and 410 for an expired or revoked one."""
    redemption.redeem_invite(session, runtime, account, body, client_address=client_address)
    return accounts.get_me(session, account)


@router.post("/invites/{invite_id}/email")
def email_invite(
    invite_id: UUID, body: InviteMailCreate, context: AdminRequest, runtime: AppRuntime
) -> InviteRead:
    return invites.email_invite(context.session, runtime, invite_id, body.email)


@router.delete("/invites/{invite_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_invite(invite_id: UUID, context: AdminRequest) -> None:
    invites.revoke_invite(context.session, context.actor, invite_id)
