from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Response

from councilbook.auth import service
from councilbook.auth.dependencies import AuthSessionId
from councilbook.auth.oauth import SignInServer
from councilbook.auth.pages import router as pages_router
from councilbook.auth.schemas import TokenRequest, TokenResponse
from councilbook.http.dependencies import AppRuntime, OwnerSession

router = APIRouter(prefix="/auth", tags=["auth"])
router.include_router(pages_router)


@router.post("/session", response_model=TokenResponse)
def create_session(
    body: Annotated[TokenRequest, Form()], session: OwnerSession, runtime: AppRuntime
) -> Response:
    """The OAuth 2.0 token endpoint."""
    return SignInServer(session, runtime).exchange_code(body.model_dump())


@router.delete("/session", status_code=HTTPStatus.NO_CONTENT)
def delete_session(auth_session_id: AuthSessionId, session: OwnerSession) -> None:
    service.revoke_session(session, auth_session_id)
