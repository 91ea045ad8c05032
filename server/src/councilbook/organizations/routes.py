from http import HTTPStatus

from fastapi import APIRouter

from councilbook.auth.dependencies import AdminRequest, CurrentAccount, LeaderRequest, MemberRequest
from councilbook.http.dependencies import OwnerSession
from councilbook.organizations import accounts, members, series
from councilbook.organizations.schemas import (
    MemberCreate,
    MemberRead,
    MeRead,
    OrganizationCreate,
    SeriesCreate,
    SeriesRead,
)

router = APIRouter(tags=["organizations"])


@router.get("/me")
def get_me(account: CurrentAccount, session: OwnerSession) -> MeRead:
    return accounts.get_me(session, account)


@router.post("/orgs", status_code=HTTPStatus.CREATED)
def create_organization(body: OrganizationCreate, account: CurrentAccount, session: OwnerSession) -> MeRead:
    accounts.create_organization(session, account, body)
    return accounts.get_me(session, account)


@router.get("/members")
def list_members(context: MemberRequest) -> list[MemberRead]:
    return members.list_members(context.session)


@router.post("/members", status_code=HTTPStatus.CREATED)
def create_member(body: MemberCreate, context: LeaderRequest) -> MemberRead:
    return members.create_member(context.session, context.actor, body)


@router.get("/series")
def list_series(context: MemberRequest) -> list[SeriesRead]:
    return series.list_series(context.session)


@router.post("/series", status_code=HTTPStatus.CREATED)
def create_series(body: SeriesCreate, context: AdminRequest) -> SeriesRead:
    return series.create_series(context.session, context.actor, body)
