"""The dependencies through which a route learns who is calling."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor, assume_member_role
from councilbook.auth.models import Account, AuthSession, IdempotencyKey
from councilbook.auth.tokens import decode_session_id
from councilbook.core.errors import AlreadyAppliedError, ForbiddenError, UnauthenticatedError
from councilbook.http.dependencies import AppRuntime, ConnectionReservation, OwnerSession

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


@dataclass(frozen=True)
class MemberContext:
    """One transaction under row-level security. It commits when the route returns."""

    session: Session
    actor: Actor


async def get_auth_session_id(runtime: AppRuntime, credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token")
    return decode_session_id(runtime.settings, credentials.credentials)


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


def get_account(auth_session_id: AuthSessionId, session: OwnerSession) -> Account:
    auth_session = session.get(AuthSession, auth_session_id)
    if auth_session is None:
        raise UnauthenticatedError("The session was revoked")
    return session.get_one(Account, auth_session.account_id)


def open_member_context(
    runtime: AppRuntime,
    auth_session_id: AuthSessionId,
    _: ConnectionReservation,
    idempotency_key: Annotated[UUID | None, Header(include_in_schema=False)] = None,
) -> Iterator[MemberContext]:
    # Without autobegin, a statement after an early commit fails instead of running as the owner.
    with runtime.owner_sessions(autobegin=False) as session, session.begin():
        actor = assume_member_role(session, auth_session_id)
        if idempotency_key is not None:
            _record_idempotency_key(session, actor, idempotency_key)
        yield MemberContext(session, actor)


MemberRequest = Annotated[MemberContext, Depends(open_member_context, scope="function")]


async def require_leader(context: MemberRequest) -> MemberContext:
    if not context.actor.is_leader:
        raise ForbiddenError("This operation requires the role leader or admin")
    return context


async def require_admin(context: MemberRequest) -> MemberContext:
    if not context.actor.is_admin:
        raise ForbiddenError("This operation requires the role admin")
    return context


LeaderRequest = Annotated[MemberContext, Depends(require_leader)]
AdminRequest = Annotated[MemberContext, Depends(require_admin)]
# A signed-in account that may have no membership. Use it with `OwnerSession`.
CurrentAccount = Annotated[Account, Depends(get_account)]


def _record_idempotency_key(session: Session, actor: Actor, key: UUID) -> None:
    """A concurrent duplicate waits on the primary key until the first request commits or rolls back."""
    statement = insert(IdempotencyKey).values(member_id=actor.member_id, key=key).on_conflict_do_nothing()
    if session.scalar(statement.returning(IdempotencyKey.key)) is None:
        raise AlreadyAppliedError
