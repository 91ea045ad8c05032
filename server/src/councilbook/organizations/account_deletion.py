"""Deletes an account and its personal data. These functions take an owner session."""

from sqlalchemy import delete, func, or_, select, update
from sqlalchemy.orm import Session

from councilbook.agenda.models import StandingItem
from councilbook.auth.models import Account, EmailChallenge, IdempotencyKey
from councilbook.callings.anonymization import anonymize_member_callings
from councilbook.core.errors import ConflictError
from councilbook.minutes.models import SpeakerName
from councilbook.organizations.accounts import build_actor, lock_account
from councilbook.organizations.audit import AuditAction, record_audit_event
from councilbook.organizations.handover import reassign_open_items
from councilbook.organizations.invites import revoke_open_invites
from councilbook.organizations.locking import lock_organization
from councilbook.organizations.models import Invite, Member, MemberEmail, Organization, Role, SeriesMember
from councilbook.recordings.retention import enqueue_organization_audio_deletion
from councilbook.sacrament.anonymization import unassign_upcoming_parts

ANONYMIZED_NAME = "Former member"


def delete_account(session: Session, account: Account) -> None:
    """Also covers the organizations that deactivated the account before it joined its current one."""
    lock_account(session, account)
    members = session.scalars(
        select(Member)
        .where(or_(Member.auth_user_id == account.id, Member.former_auth_user_id == account.id))
        .order_by(Member.org_id)
    ).all()
    for member in members:
        _remove_member(session, member, account.email)
    session.execute(update(Invite).where(Invite.email == account.email).values(email=None))
    session.execute(delete(EmailChallenge).where(EmailChallenge.email == account.email))
    session.delete(account)


def _remove_member(session: Session, member: Member, email: str) -> None:
    organization = lock_organization(session, member.org_id)
    other_users = session.scalars(
        select(Member)
        .where(
            Member.org_id == member.org_id,
            Member.id != member.id,
            Member.active,
            Member.auth_user_id.is_not(None),
        )
        .order_by(Member.display_name)
    ).all()
    if not other_users:
        _delete_organization(session, organization)
        return
    admin = next((user for user in other_users if user.role == Role.ADMIN), None)
    if admin is None:
        raise ConflictError("The last admin cannot leave while others have accounts", code="last_admin")
    reassign_open_items(session, member, admin)
    _delete_personal_rows(session, member, email)
    _anonymize_member(session, member)
    record_audit_event(
        session, build_actor(member, organization), action=AuditAction.ACCOUNT_DELETED, subject_id=member.id
    )


def _delete_organization(session: Session, organization: Organization) -> None:
    enqueue_organization_audio_deletion(session, organization.id)
    session.execute(delete(Organization).where(Organization.id == organization.id))


def _delete_personal_rows(session: Session, member: Member, email: str) -> None:
    session.execute(
        delete(MemberEmail).where(
            MemberEmail.org_id == member.org_id,
            or_(MemberEmail.member_id == member.id, MemberEmail.email == email),
        )
    )
    session.execute(delete(SeriesMember).where(SeriesMember.member_id == member.id))
    session.execute(delete(IdempotencyKey).where(IdempotencyKey.member_id == member.id))
    session.execute(
        update(StandingItem).where(StandingItem.presenter_id == member.id).values(presenter_id=None)
    )
    unassign_upcoming_parts(session, member)
    revoke_open_invites(session, or_(Invite.member_id == member.id, Invite.created_by == member.id))


def _anonymize_member(session: Session, member: Member) -> None:
    """Records reference the member by id. The two columns that hold a typed name are linked to that id."""
    anonymize_member_callings(session, member)
    session.execute(
        update(SpeakerName)
        .where(
            SpeakerName.org_id == member.org_id,
            func.lower(SpeakerName.guest_name) == func.lower(member.display_name),
        )
        .values(member_id=member.id, guest_name=None)
    )
    member.display_name, member.role = ANONYMIZED_NAME, Role.MEMBER
    member.auth_user_id = member.former_auth_user_id = member.roster_name = None
    member.active = member.receives_email = False
    member.is_anonymized = True
    session.flush()
