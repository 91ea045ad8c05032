"""The sign-in pages. Each form keeps the authorization request in its query string."""

from typing import Annotated
from uuid import UUID

from authlib.oauth2 import OAuth2Error
from fastapi import APIRouter, Form, Request, Response
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session

from councilbook.auth import service
from councilbook.auth.oauth import SignInServer
from councilbook.core.errors import RateLimitedError, UnavailableError
from councilbook.core.runtime import Runtime
from councilbook.core.schemas import Email
from councilbook.http.dependencies import AppRuntime, ClientAddress, OwnerSession
from councilbook.http.pages import render_page

router = APIRouter(include_in_schema=False)

email_adapter: TypeAdapter[str] = TypeAdapter(Email)


@router.get("/authorize")
def show_email_form(request: Request, session: OwnerSession, runtime: AppRuntime) -> Response:
    return _render_invalid_request(request, session, runtime) or _render_email_form(request, runtime)


@router.post("/authorize")
def submit_email(
    request: Request,
    session: OwnerSession,
    runtime: AppRuntime,
    client_address: ClientAddress,
    email: Annotated[str, Form(max_length=1000)] = "",
) -> Response:
    if error_page := _render_invalid_request(request, session, runtime):
        return error_page
    try:
        challenge = service.send_email_challenge(
            session,
            runtime,
            email=email_adapter.validate_python(email.strip()),
            client_address=client_address,
        )
    except ValidationError:
        return _render_email_form(request, runtime, email=email, error="invalid_email", status_code=422)
    except (RateLimitedError, UnavailableError) as error:
        return _render_email_form(
            request, runtime, email=email, error=error.code, status_code=error.status_code
        )
    return render_page(runtime, "sign_in_code.html", query=request.url.query, challenge=challenge, error=None)


@router.post("/verify")
def submit_code(
    request: Request,
    session: OwnerSession,
    runtime: AppRuntime,
    client_address: ClientAddress,
    challenge_id: Annotated[UUID, Form()],
    code: Annotated[str, Form(max_length=1000)] = "",
) -> Response:
    if error_page := _render_invalid_request(request, session, runtime):
        return error_page
    challenge = service.lock_open_challenge(session, challenge_id)
    if challenge is None:
        return _render_email_form(request, runtime, error="code_expired", status_code=410)
    try:
        account = service.verify_code(
            session, runtime, challenge=challenge, code=code, client_address=client_address
        )
    except (RateLimitedError, UnavailableError) as error:
        return _render_email_form(
            request, runtime, email=challenge.email, error=error.code, status_code=error.status_code
        )
    if account is None:
        return render_page(
            runtime,
            "sign_in_code.html",
            status_code=422,
            query=request.url.query,
            challenge=challenge,
            error="wrong_code",
        )
    return SignInServer(session, runtime).complete_authorization(request.query_params, account_id=account.id)


def _render_invalid_request(request: Request, session: Session, runtime: Runtime) -> Response | None:
    """Returns the error page when the authorization request is invalid, otherwise None."""
    try:
        SignInServer(session, runtime).validate_authorization(request.query_params)
    except OAuth2Error:
        return render_page(runtime, "sign_in_invalid.html", status_code=400)
    return None


def _render_email_form(
    request: Request, runtime: Runtime, *, email: str = "", error: str | None = None, status_code: int = 200
) -> Response:
    return render_page(
        runtime,
        "sign_in_email.html",
        status_code=status_code,
        query=request.url.query,
        email=email,
        error=error,
    )
