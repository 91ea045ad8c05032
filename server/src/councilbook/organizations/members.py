from sqlalchemy import select
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.organizations.models import Member, MemberEmail
from councilbook.organizations.schemas import MemberCreate, MemberRead


def list_members(session: Session) -> list[MemberRead]:
    """Includes deactivated members, whose names past records still show."""
    rows = session.execute(
        select(Member, MemberEmail.email).outerjoin(MemberEmail).order_by(Member.display_name)
    )
    return [build_member_read(member, email) for member, email in rows]


def create_member(session: Session, actor: Actor, body: MemberCreate) -> MemberRead:
    member = Member(id=body.id, org_id=actor.org_id, display_name=body.display_name)
    session.add(member)
    session.flush()
    return build_member_read(member, None)


def build_member_read(member: Member, email: str | None) -> MemberRead:
    return MemberRead(
        id=member.id,
        display_name=member.display_name,
        role=member.role,
        active=member.active,
        has_account=member.auth_user_id is not None,
        email=email,
    )
