"""Test logins, the outbox page, sample organizations and the failure switch."""

import uuid
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response

from councilbook.auth.oauth import SignInServer
from councilbook.auth.service import get_or_create_account
from councilbook.auth.tokens import issue_token
from councilbook.core.mailer import Mail
from councilbook.core.schemas import ApiModel
from councilbook.http.dependencies import AppRuntime, OwnerSession
from councilbook.http.pages import render_page
from dev.outbox import OutboxMailer
from dev.sample_data.ward import create_sample_ward

router = APIRouter(prefix="/dev", include_in_schema=False)


class WardRequest(ApiModel):
    with_records: bool


class TestLogin(ApiModel):
    account_id: UUID
    member_id: UUID | None
    name: str
    email: str
    token: str


class WardResponse(ApiModel):
    org_id: UUID
    people: dict[str, TestLogin]
    series_ids: dict[str, UUID]


class FailureSwitch(ApiModel):
    token: str
    status_code: Literal[401, 403, 503] | None


@router.post("/sign-in")
def sign_in_test_login(
    request: Request, email: Annotated[str, Form()], session: OwnerSession, runtime: AppRuntime
) -> Response:
    account = get_or_create_account(session, email=email)
    return SignInServer(session, runtime).complete_authorization(request.query_params, account_id=account.id)


@router.get("/outbox")
def show_outbox(request: Request, runtime: AppRuntime) -> Response:
    return render_page(runtime, "outbox.html", messages=list_mail(request))


@router.get("/mail")
def list_mail(request: Request, recipient: str | None = None) -> list[Mail]:
    outbox: OutboxMailer = request.app.state.runtime.services.mailer
    return outbox.list_mail(recipient)


@router.post("/accounts")
def create_account(session: OwnerSession, runtime: AppRuntime) -> TestLogin:
    """Creates a signed-in account that has no organization."""
    account = get_or_create_account(session, email=f"{uuid.uuid4().hex[:8]}@example.org")
    token = issue_token(session, runtime.settings, account_id=account.id)
    return TestLogin(account_id=account.id, member_id=None, name="", email=account.email, token=token)


@router.post("/wards")
def create_ward(body: WardRequest, session: OwnerSession, runtime: AppRuntime) -> WardResponse:
    """Creates a private copy of the sample ward, so that tests do not share state."""
    ward = create_sample_ward(session, email_tag=uuid.uuid4().hex[:6], with_records=body.with_records)
    people = {
        key: TestLogin(
            account_id=account.id,
            member_id=ward.members[key].id,
            name=ward.members[key].display_name,
            email=account.email,
            token=issue_token(session, runtime.settings, account_id=account.id),
        )
        for key, account in ward.accounts.items()
    }
    series_ids = {key: series.id for key, series in ward.series.items()}
    return WardResponse(org_id=ward.organization.id, people=people, series_ids=series_ids)


@router.put("/failure-switch")
def set_failure_switch(body: FailureSwitch, request: Request) -> None:
    """Answers every request that carries `token` with `status_code`, until that is set to null."""
    request.app.state.failure_status_codes[f"Bearer {body.token}"] = body.status_code
