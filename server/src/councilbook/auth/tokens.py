"""Session tokens: JWTs that name a revocable `AuthSession` row."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy.orm import Session

from councilbook.auth.models import AuthSession
from councilbook.core.clock import get_current_time
from councilbook.core.errors import UnauthenticatedError
from councilbook.core.settings import Settings

TOKEN_LIFETIME = timedelta(days=180)
ALGORITHM = "HS256"


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.token_secret.get_secret_value(), ALGORITHM)


def issue_token(session: Session, settings: Settings, *, account_id: UUID) -> str:
    auth_session = AuthSession(account_id=account_id, expires_at=get_current_time() + TOKEN_LIFETIME)
    session.add(auth_session)
    session.flush()
    claims = {"sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token, load_signing_key(settings), [ALGORITHM], options={"require": ["sid", "exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The bearer token is invalid or expired") from error
    return UUID(claims["sid"])
