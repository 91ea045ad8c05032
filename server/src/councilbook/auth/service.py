"""Proves ownership of an email address with a one-time code."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from councilbook.auth.models import Account, AuthSession, EmailChallenge
from councilbook.core.clock import get_current_time
from councilbook.core.mailer import Mail
from councilbook.core.runtime import Runtime

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPT_COUNT = 5


def send_email_challenge(
    session: Session, runtime: Runtime, *, email: str, client_address: str
) -> EmailChallenge:
    """Never reads `accounts`, so neither the response nor its timing reveals who has one."""
    # A whole council may sign in from one meetinghouse network.
    runtime.rate_limiter.count_attempt("send_code_from_address", subject=client_address, limit="100/hour")
    runtime.rate_limiter.count_attempt("send_code_to_email", subject=email, limit="5/hour")
    code = f"{secrets.randbelow(1_000_000):06d}"
    body = runtime.services.templates.get_template("sign_in_code.txt").render(
        code=code, lifetime_minutes=CODE_LIFETIME_MINUTES
    )
    runtime.services.mailer.send_mail(
        Mail(recipient=email, subject="Your Councilbook sign-in code", body=body)
    )
    challenge = EmailChallenge(
        email=email,
        code_digest=compute_digest(runtime, code),
        expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    session.add(challenge)
    session.flush()
    return challenge


def lock_open_challenge(session: Session, challenge_id: UUID) -> EmailChallenge | None:
    """Returns None when the challenge is expired, used or out of attempts."""
    return session.scalar(
        select(EmailChallenge)
        .where(
            EmailChallenge.id == challenge_id,
            EmailChallenge.expires_at > get_current_time(),
            EmailChallenge.attempt_count < MAX_CODE_ATTEMPT_COUNT,
        )
        .with_for_update()
    )


def verify_code(
    session: Session, runtime: Runtime, *, challenge: EmailChallenge, code: str, client_address: str
) -> Account | None:
    """Consumes `challenge` and returns its account, or counts a failed attempt and returns None."""
    runtime.rate_limiter.count_attempt("try_code_from_address", subject=client_address, limit="200/hour")
    runtime.rate_limiter.count_attempt("try_code_for_email", subject=challenge.email, limit="30/day")
    if not hmac.compare_digest(challenge.code_digest, compute_digest(runtime, "".join(code.split()))):
        challenge.attempt_count += 1
        return None
    session.delete(challenge)
    return get_or_create_account(session, email=challenge.email)


def get_or_create_account(session: Session, *, email: str) -> Account:
    session.execute(insert(Account).values(email=email).on_conflict_do_nothing())
    return session.scalars(select(Account).where(Account.email == email)).one()


def revoke_session(session: Session, auth_session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


def compute_digest(runtime: Runtime, secret: str) -> str:
    """Keyed, so that a database dump does not allow a search of the million possible codes."""
    key = runtime.settings.token_secret.get_secret_value().encode()
    return hmac.new(key, secret.encode(), "sha256").hexdigest()
