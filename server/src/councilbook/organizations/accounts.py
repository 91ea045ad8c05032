"""An account's membership. These functions take an owner session, because no member exists yet."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from councilbook.auth.models import Account
from councilbook.core.errors import ConflictError
from councilbook.organizations.members import build_member_read
from councilbook.organizations.models import Member, MemberEmail, Organization, Role
from councilbook.organizations.schemas import Membership, MeRead, OrganizationCreate, OrganizationRead


def get_me(session: Session, account: Account) -> MeRead:
    member = find_account_member(session, account)
    membership = None
    if member and member.active:
        membership = Membership(
            member=build_member_read(member, account.email),
            organization=OrganizationRead.model_validate(session.get_one(Organization, member.org_id)),
            receives_email=member.receives_email,
        )
    is_deactivated = member is not None and not member.active
    return MeRead(
        account_id=account.id, email=account.email, is_deactivated=is_deactivated, membership=membership
    )


def find_account_member(session: Session, account: Account) -> Member | None:
    return session.scalar(select(Member).where(Member.auth_user_id == account.id))


def create_organization(session: Session, account: Account, body: OrganizationCreate) -> None:
    if find_account_member(session, account):
        raise ConflictError("The account already belongs to an organization", code="already_member")
    organization = Organization(name=body.name, unit_type=body.unit_type, time_zone=body.time_zone)
    session.add(organization)
    session.flush()
    member = Member(
        org_id=organization.id, auth_user_id=account.id, display_name=body.display_name, role=Role.ADMIN
    )
    session.add(member)
    session.flush()
    session.add(MemberEmail(member_id=member.id, org_id=organization.id, email=account.email))
