"""Lists, adds and edits members."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.core.database import get_visible_row
from councilbook.core.errors import ConflictError
from councilbook.organizations.audit import AuditAction, record_audit_event
from councilbook.organizations.invites import revoke_open_invites
from councilbook.organizations.locking import lock_organization
from councilbook.organizations.models import Invite, Member, MemberEmail, Role, SeriesMember
from councilbook.organizations.schemas import MemberCreate, MemberPatch, MemberRead, MePatch

# Enough for a stake's whole roster. It bounds `GET /members`, which is not paginated.
MAX_MEMBER_COUNT = 6000


def list_members(session: Session) -> list[MemberRead]:
    """Includes deactivated members, whose names past records still show."""
    rows = session.execute(
        select(Member, MemberEmail.email).outerjoin(MemberEmail).order_by(Member.display_name)
    )
    return [build_member_read(member, email) for member, email in rows]


def create_member(session: Session, actor: Actor, body: MemberCreate) -> MemberRead:
    require_member_capacity(session, added_count=1)
    member = Member(id=body.id, org_id=actor.org_id, display_name=body.display_name)
    session.add(member)
    session.flush()
    return build_member_read(member, None)


def update_own_member(session: Session, actor: Actor, body: MePatch) -> None:
    body.apply_to(session.get_one(Member, actor.member_id))


def update_member(session: Session, actor: Actor, member_id: UUID, body: MemberPatch) -> MemberRead:
    """The trigger guard_last_admin refuses a change that leaves no admin."""
    lock_organization(session, actor.org_id)
    member = get_visible_row(session, Member, member_id)
    if member.is_anonymized:
        raise ConflictError(f"Member {member_id} deleted their account", code="member_anonymized")
    changes = body.get_changes()
    if "email" in changes:
        if member.auth_user_id is not None:
            raise ConflictError("email cannot change for a member with an account", code="member_has_account")
        set_member_email(session, member, changes.pop("email"))
    email = session.scalar(select(MemberEmail.email).where(MemberEmail.member_id == member_id))
    if changes.get("role", member.role) != member.role:
        _apply_role_change(session, actor, member, body.role)
    if changes.get("active", member.active) != member.active:
        _apply_active_change(session, actor, member, is_active=body.active)
    # The row changes last, because an admin who demotes or deactivates themselves loses the right to write.
    for name, value in changes.items():
        setattr(member, name, value)
    session.flush()
    return build_member_read(member, email)


def set_member_email(session: Session, member: Member, email: str | None) -> None:
    if email is None:
        session.execute(delete(MemberEmail).where(MemberEmail.member_id == member.id))
        return
    statement = insert(MemberEmail).values(member_id=member.id, org_id=member.org_id, email=email)
    session.execute(statement.on_conflict_do_update(index_elements=["member_id"], set_={"email": email}))


def require_member_capacity(session: Session, *, added_count: int) -> None:
    if session.scalars(select(func.count(Member.id))).one() + added_count > MAX_MEMBER_COUNT:
        raise ConflictError(
            f"An organization has at most {MAX_MEMBER_COUNT} members", code="too_many_members"
        )


def build_member_read(member: Member, email: str | None) -> MemberRead:
    return MemberRead(
        id=member.id,
        display_name=member.display_name,
        role=member.role,
        active=member.active,
        has_account=member.auth_user_id is not None,
        is_anonymized=member.is_anonymized,
        email=email,
    )


def _apply_role_change(session: Session, actor: Actor, member: Member, role: Role) -> None:
    record_audit_event(
        session, actor, action=AuditAction.ROLE_CHANGED, subject_id=member.id, details={"role": role}
    )
    if member.role == Role.ADMIN:
        revoke_open_invites(session, Invite.created_by == member.id)


def _apply_active_change(session: Session, actor: Actor, member: Member, *, is_active: bool) -> None:
    """Deactivation ends series memberships, so that reactivation opens no confidential meeting."""
    action = AuditAction.MEMBER_REACTIVATED if is_active else AuditAction.MEMBER_DEACTIVATED
    record_audit_event(session, actor, action=action, subject_id=member.id)
    if not is_active:
        session.execute(delete(SeriesMember).where(SeriesMember.member_id == member.id))
        revoke_open_invites(session, (Invite.created_by == member.id) | (Invite.member_id == member.id))
