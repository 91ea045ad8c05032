"""The member on whose behalf a request runs."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from councilbook.core.errors import ForbiddenError, UnauthenticatedError
from councilbook.organizations.models import Role

# One round trip checks the token's session and drops the owner's privileges until the transaction ends.
ASSUME_MEMBER_ROLE = text("""
    SELECT members.id, members.org_id, members.role, organizations.time_zone,
           set_config('councilbook.member_id', coalesce(members.id::text, ''), true),
           set_config('role', 'councilbook_request', true)
    FROM auth_sessions
    LEFT JOIN members ON members.auth_user_id = auth_sessions.account_id AND members.active
    LEFT JOIN organizations ON organizations.id = members.org_id
    WHERE auth_sessions.id = :auth_session_id
""")


@dataclass(frozen=True)
class Actor:
    member_id: UUID
    org_id: UUID
    role: Role
    time_zone: str

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN

    @property
    def is_leader(self) -> bool:
        """True for leaders and admins."""
        return self.role != Role.MEMBER


def assume_member_role(session: Session, auth_session_id: UUID) -> Actor:
    """Subjects the rest of the transaction to row-level security, as the session's member."""
    row = session.connection().execute(ASSUME_MEMBER_ROLE, {"auth_session_id": auth_session_id}).first()
    if row is None:
        raise UnauthenticatedError("The session was revoked")
    if row.id is None:
        raise ForbiddenError("The account has no active membership", code="no_membership")
    return Actor(member_id=row.id, org_id=row.org_id, role=Role(row.role), time_zone=row.time_zone)
