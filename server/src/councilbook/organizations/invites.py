"""An admin's invites. `redemption` handles the invitee's side."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.core.clock import get_current_time
from councilbook.core.database import get_visible_row
from councilbook.core.errors import ConflictError, GoneError
from councilbook.core.pagination import Page, PageQuery, fetch_page
from councilbook.core.runtime import Runtime
from councilbook.jobs.service import enqueue_job
from councilbook.organizations.audit import AuditAction, record_audit_event
from councilbook.organizations.locking import lock_organization
from councilbook.organizations.models import Invite, Member
from councilbook.organizations.schemas import InviteCreate, InviteRead

INVITE_MAIL_JOB = "send_invite_mail"
# Without 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 6
INVITE_LIFETIME = timedelta(days=7)
# How long the list shows an invite that expired unused.
EXPIRED_LISTING_PERIOD = timedelta(days=30)

IS_OPEN = Invite.used_by.is_(None) & Invite.revoked_at.is_(None)


def list_invites(session: Session, runtime: Runtime, query: PageQuery) -> Page[InviteRead]:
    """Lists the unused invites, newest first."""
    statement = select(Invite).where(IS_OPEN, Invite.expires_at > get_current_time() - EXPIRED_LISTING_PERIOD)
    rows, next_cursor = fetch_page(
        session, statement, sort_keys=(Invite.expires_at, Invite.id), query=query, is_descending=True
    )
    return Page(items=[build_invite_read(runtime, row[0]) for row in rows], next_cursor=next_cursor)


def create_invite(session: Session, runtime: Runtime, actor: Actor, body: InviteCreate) -> InviteRead:
    """An invite for `body.member_id` replaces that member's earlier invites."""
    runtime.rate_limiter.count_attempt("create_invite", subject=str(actor.org_id), limit="500/day")
    lock_organization(session, actor.org_id)
    if body.member_id is not None:
        member = get_visible_row(session, Member, body.member_id)
        if member.auth_user_id is not None:
            raise ConflictError(f"Member {member.id} already has an account", code="member_has_account")
        if not member.active:
            raise ConflictError(f"Member {member.id} is deactivated", code="member_inactive")
        revoke_open_invites(session, Invite.member_id == member.id)
    invite = _insert_invite(session, actor, body)
    record_audit_event(
        session,
        actor,
        action=AuditAction.INVITE_CREATED,
        subject_id=body.member_id,
        details={"role": body.role},
    )
    if body.email is not None:
        return email_invite(session, runtime, invite.id, body.email)
    return build_invite_read(runtime, invite)


def email_invite(session: Session, runtime: Runtime, invite_id: UUID, email: str) -> InviteRead:
    invite = get_visible_row(session, Invite, invite_id)
    require_redeemable(invite)
    runtime.rate_limiter.count_attempt("email_invite", subject=str(invite.org_id), limit="100/day")
    runtime.rate_limiter.count_attempt("email_invite_to", subject=f"{invite.org_id}:{email}", limit="5/day")
    invite.email = email
    enqueue_job(session, kind=INVITE_MAIL_JOB, payload={"invite_id": str(invite.id)})
    return build_invite_read(runtime, invite)


def revoke_invite(session: Session, actor: Actor, invite_id: UUID) -> None:
    lock_organization(session, actor.org_id)
    invite = get_visible_row(session, Invite, invite_id)
    if invite.revoked_at is not None:
        return
    _require_unused(invite)
    revoke_open_invites(session, Invite.id == invite_id)
    record_audit_event(session, actor, action=AuditAction.INVITE_REVOKED, subject_id=invite.member_id)


def revoke_open_invites(session: Session, condition: ColumnElement[bool]) -> None:
    session.execute(
        update(Invite).where(IS_OPEN, condition).values(revoked_at=get_current_time(), email=None)
    )


def require_redeemable(invite: Invite) -> None:
    _require_unused(invite)
    if invite.revoked_at is not None:
        raise GoneError("The invite was revoked", code="invite_revoked")
    if invite.expires_at <= get_current_time():
        raise GoneError("The invite has expired", code="invite_expired")


def build_invite_read(runtime: Runtime, invite: Invite) -> InviteRead:
    return InviteRead(
        id=invite.id,
        code=invite.code,
        url=f"{runtime.settings.public_url}/open/invite/{invite.code}",
        role=invite.role,
        member_id=invite.member_id,
        email=invite.email,
        expires_at=invite.expires_at,
        is_expired=invite.expires_at <= get_current_time(),
    )


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def _require_unused(invite: Invite) -> None:
    if invite.used_by is not None:
        raise ConflictError("The invite was already used", code="invite_used")


def _insert_invite(session: Session, actor: Actor, body: InviteCreate) -> Invite:
    """Draws another code when one collides with any organization's."""
    statement = insert(Invite).values(
        org_id=actor.org_id,
        role=body.role,
        member_id=body.member_id,
        created_by=actor.member_id,
        expires_at=get_current_time() + INVITE_LIFETIME,
    )
    while True:
        attempt = statement.values(code=generate_code()).on_conflict_do_nothing().returning(Invite)
        if invite := session.scalar(attempt):
            return invite
