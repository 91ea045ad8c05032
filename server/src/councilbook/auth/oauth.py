"""Authlib's authorization server, for one public client: authorization code with S256 PKCE."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from authlib.oauth2.rfc6749 import (
    AuthorizationCodeMixin,
    AuthorizationServer,
    ClientMixin,
    OAuth2Request,
    grants,
)
from authlib.oauth2.rfc6749.requests import BasicOAuth2Payload
from authlib.oauth2.rfc7636 import CodeChallenge
from fastapi import Response
from fastapi.responses import JSONResponse
from sqlalchemy import delete
from sqlalchemy.orm import Session

from councilbook.auth.models import AuthorizationCode
from councilbook.auth.service import compute_digest
from councilbook.auth.tokens import TOKEN_LIFETIME, issue_token
from councilbook.core.clock import get_current_time
from councilbook.core.runtime import Runtime

CLIENT_ID = "councilbook-app"
AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=2)


@dataclass
class AppClient(ClientMixin):
    redirect_uris: tuple[str, ...]

    def get_client_id(self) -> str:
        return CLIENT_ID

    def get_default_redirect_uri(self) -> None:
        return None

    def get_allowed_scope(self, scope: str | None) -> str:
        return ""

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return redirect_uri in self.redirect_uris

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method == "none"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type == "authorization_code"


@dataclass
class RedeemedCode(AuthorizationCodeMixin):
    account_id: UUID
    redirect_uri: str
    code_challenge: str
    code_challenge_method: str = "S256"

    def get_redirect_uri(self) -> str:
        return self.redirect_uri

    def get_scope(self) -> str:
        return ""


class ParameterRequest(OAuth2Request[AppClient, UUID]):
    def __init__(self, method: str, uri: str, parameters: Mapping[str, str]) -> None:
        super().__init__(method, uri)
        self.payload = BasicOAuth2Payload(parameters)

    @property
    def args(self) -> Mapping[str, str]:
        return self.payload.data

    @property
    def form(self) -> Mapping[str, str]:
        return self.payload.data


class S256CodeChallenge(CodeChallenge):
    SUPPORTED_CODE_CHALLENGE_METHOD = ["S256"]  # noqa: RUF012 (Authlib declares an instance attribute)


class CodeGrant(grants.AuthorizationCodeGrant[AppClient, UUID, RedeemedCode]):
    TOKEN_ENDPOINT_AUTH_METHODS = ["none"]  # noqa: RUF012 (Authlib declares an instance attribute)
    server: "SignInServer"

    def save_authorization_code(self, code: str, request: OAuth2Request[AppClient, UUID]) -> None:
        self.server.session.add(
            AuthorizationCode(
                code_digest=compute_digest(self.server.runtime, code),
                account_id=request.user,
                redirect_uri=request.payload.redirect_uri,
                code_challenge=request.payload.data["code_challenge"],
                expires_at=get_current_time() + AUTHORIZATION_CODE_LIFETIME,
            )
        )

    def query_authorization_code(self, code: str, client: AppClient) -> RedeemedCode | None:
        # Deleting in the lookup makes a code single use under concurrent exchanges.
        row = self.server.session.scalar(
            delete(AuthorizationCode)
            .where(
                AuthorizationCode.code_digest == compute_digest(self.server.runtime, code),
                AuthorizationCode.expires_at > get_current_time(),
            )
            .returning(AuthorizationCode)
        )
        return RedeemedCode(row.account_id, row.redirect_uri, row.code_challenge) if row else None

    def delete_authorization_code(self, authorization_code: RedeemedCode) -> None:
        """`query_authorization_code` has deleted the row."""

    def authenticate_user(self, authorization_code: RedeemedCode) -> UUID:
        return authorization_code.account_id


class SignInServer(AuthorizationServer[AppClient, UUID, Response]):
    """Bound to one request's transaction."""

    defer_anonymous_errors = False

    def __init__(self, session: Session, runtime: Runtime) -> None:
        super().__init__()
        self.session = session
        self.runtime = runtime
        self.register_grant(CodeGrant, [S256CodeChallenge()])
        self.register_token_generator("default", self._generate_token)

    def validate_authorization(self, parameters: Mapping[str, str]) -> None:
        """Raises `OAuth2Error` when the authorization request `parameters` are invalid."""
        self.get_consent_grant(self._build_request("GET", parameters))

    def complete_authorization(self, parameters: Mapping[str, str], *, account_id: UUID) -> Response:
        """Returns the redirect that hands an authorization code to the app."""
        request = self._build_request("GET", parameters)
        return self.create_authorization_response(
            request, account_id, self.get_consent_grant(request, account_id)
        )

    def exchange_code(self, parameters: Mapping[str, str]) -> Response:
        return self.create_token_response(self._build_request("POST", parameters))

    def query_client(self, client_id: str) -> AppClient | None:
        return AppClient(self.runtime.services.redirect_uris) if client_id == CLIENT_ID else None

    def save_token(self, token: dict[str, Any], request: OAuth2Request[AppClient, UUID]) -> None:
        """`issue_token` has stored the session."""

    def send_signal(self, name: str, *args: Any, **kwargs: Any) -> None:
        """Nothing subscribes to Authlib's signals."""

    def create_oauth2_request(
        self, request: OAuth2Request[AppClient, UUID]
    ) -> OAuth2Request[AppClient, UUID]:
        return request

    def handle_response(
        self, status: int | None, body: dict[str, Any] | str | None, headers: list[tuple[str, str]]
    ) -> Response:
        if not isinstance(body, dict):
            return Response(body, status or 200, dict(headers))
        if "error" in body:
            body = {**body, "detail": body.get("error_description", ""), "fieldErrors": []}
        return JSONResponse(body, status or 200, dict(headers))

    def _build_request(self, method: str, parameters: Mapping[str, str]) -> ParameterRequest:
        # PUBLIC_URL, because TLS ends at the reverse proxy and Authlib requires https.
        return ParameterRequest(method, self.runtime.settings.public_url, parameters)

    def _generate_token(self, *, user: UUID, **_: Any) -> dict[str, Any]:
        return {
            "access_token": issue_token(self.session, self.runtime.settings, account_id=user),
            "token_type": "Bearer",
            "expires_in": int(TOKEN_LIFETIME.total_seconds()),
        }
