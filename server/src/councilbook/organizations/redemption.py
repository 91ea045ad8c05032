"""Joining an organization with an invite code. These functions take an owner session."""

import re

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from councilbook.auth.models import Account
from councilbook.core.errors import ConflictError, InvalidInputError
from councilbook.core.runtime import Runtime
from councilbook.organizations import accounts
from councilbook.organizations.audit import AuditAction, record_audit_event
from councilbook.organizations.invites import require_redeemable, revoke_open_invites
from councilbook.organizations.locking import lock_organization
from councilbook.organizations.models import Invite, Member, MemberEmail
from councilbook.organizations.names import build_name_key
from councilbook.organizations.schemas import InviteRedemption


def redeem_invite(
    session: Session, runtime: Runtime, account: Account, body: InviteRedemption, *, client_address: str
) -> None:
    runtime.rate_limiter.count_attempt("redeem_invite_as_account", subject=account.email, limit="10/hour")
    runtime.rate_limiter.count_attempt("redeem_invite_from_address", subject=client_address, limit="100/hour")
    accounts.lock_account(session, account)
    invite = session.scalar(select(Invite).where(Invite.code == re.sub(r"[\s-]", "", body.code).upper()))
    if invite is None:
        raise InvalidInputError("code matches no invite", code="invite_not_found")
    # A concurrent redemption or revocation has committed once this lock is granted.
    organization = lock_organization(session, invite.org_id)
    session.refresh(invite)
    require_redeemable(invite)

    accounts.detach_deactivated_member(session, account)
    member = _find_existing_member(session, account, invite, body.display_name)
    if member is None:
        member = Member(org_id=invite.org_id, display_name=account.email.partition("@")[0])
    member.display_name = body.display_name or member.display_name
    member.role = invite.role
    accounts.link_account(session, member, account)
    invite.used_by, invite.email = member.id, None
    revoke_open_invites(session, Invite.member_id == member.id)
    record_audit_event(
        session,
        accounts.build_actor(member, organization),
        action=AuditAction.MEMBER_JOINED,
        subject_id=member.id,
        details={"role": invite.role},
    )


def _find_existing_member(
    session: Session, account: Account, invite: Invite, display_name: str | None
) -> Member | None:
    """Returns the member without an account whose history `account` takes over."""
    candidates = session.scalars(
        select(Member)
        .outerjoin(MemberEmail)
        .where(
            Member.org_id == invite.org_id,
            Member.auth_user_id.is_(None),
            or_(Member.former_auth_user_id == account.id, MemberEmail.email == account.email),
        )
    ).all()
    former_members = [member for member in candidates if member.former_auth_user_id == account.id]
    if not all(member.active for member in former_members):
        raise ConflictError("The organization deactivated this account", code="deactivated_in_organization")
    if invite.member_id is not None:
        return session.get_one(Member, invite.member_id)
    # Families share addresses, so the address alone does not identify a member.
    name_key = build_name_key(display_name or "")
    namesakes = [m for m in candidates if m.active and build_name_key(m.display_name) == name_key]
    return next(iter(former_members + namesakes), None)
