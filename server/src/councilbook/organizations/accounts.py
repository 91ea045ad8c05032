"""An account's membership. These functions take an owner session, because no member exists yet."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.auth.models import Account
from councilbook.core.errors import ConflictError, UnauthenticatedError
from councilbook.organizations.audit import AuditAction, record_audit_event
from councilbook.organizations.members import build_member_read, set_member_email
from councilbook.organizations.models import Member, Organization, Role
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
    lock_account(session, account)
    detach_deactivated_member(session, account)
    organization = Organization(name=body.name, unit_type=body.unit_type, time_zone=body.time_zone)
    session.add(organization)
    session.flush()
    member = Member(org_id=organization.id, display_name=body.display_name, role=Role.ADMIN)
    link_account(session, member, account)
    record_audit_event(
        session, build_actor(member, organization), action=AuditAction.ORGANIZATION_CREATED, subject_id=None
    )


def lock_account(session: Session, account: Account) -> None:
    """Serializes an account's joining, creating an organization and deletion."""
    if session.scalar(select(Account.id).where(Account.id == account.id).with_for_update()) is None:
        raise UnauthenticatedError("The account was deleted")


def detach_deactivated_member(session: Session, account: Account) -> None:
    """Frees `account` for a new membership, or raises `ConflictError` if it has an active one."""
    member = find_account_member(session, account)
    if member is None:
        return
    if member.active:
        raise ConflictError("The account already belongs to an organization", code="already_member")
    member.auth_user_id, member.former_auth_user_id = None, account.id
    session.flush()


def link_account(session: Session, member: Member, account: Account) -> None:
    member.auth_user_id, member.former_auth_user_id = account.id, None
    session.add(member)
    session.flush()
    set_member_email(session, member, account.email)


def build_actor(member: Member, organization: Organization) -> Actor:
    return Actor(
        member_id=member.id, org_id=organization.id, role=member.role, time_zone=organization.time_zone
    )
