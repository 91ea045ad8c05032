"""Moves a departing member's open action items to someone else."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from councilbook.action_items.models import UNFINISHED_STATUSES, ActionItem
from councilbook.action_items.notifications import enqueue_assignment_mail
from councilbook.auth.actor import Actor
from councilbook.core.database import get_visible_row
from councilbook.core.errors import ConflictError, InvalidInputError
from councilbook.meetings.models import Meeting
from councilbook.organizations.audit import AuditAction, record_audit_event
from councilbook.organizations.locking import lock_organization
from councilbook.organizations.models import Member
from councilbook.organizations.schemas import HandoverCreate, HandoverResult, OpenItemCount


def list_open_item_counts(session: Session) -> list[OpenItemCount]:
    rows = session.execute(
        select(ActionItem.assignee_id.label("member_id"), Meeting.series_id, func.count().label("item_count"))
        .outerjoin_from(ActionItem, Meeting, Meeting.id == ActionItem.meeting_id)
        .where(ActionItem.status.in_(UNFINISHED_STATUSES))
        .group_by(ActionItem.assignee_id, Meeting.series_id)
    )
    return [OpenItemCount.model_validate(row) for row in rows]


def hand_over_items(session: Session, actor: Actor, member_id: UUID, body: HandoverCreate) -> HandoverResult:
    lock_organization(session, actor.org_id)
    member = get_visible_row(session, Member, member_id)
    assignee = get_visible_row(session, Member, body.assignee_id)
    if assignee.id == member.id:
        raise InvalidInputError("assigneeId must differ from member_id")
    if not assignee.active:
        raise ConflictError(f"Member {assignee.id} is deactivated", code="member_inactive")
    item_count = reassign_open_items(session, member, assignee, series_id=body.series_id)
    if item_count:
        record_audit_event(
            session,
            actor,
            action=AuditAction.ITEMS_HANDED_OVER,
            subject_id=member.id,
            details={"assigneeId": str(assignee.id), "itemCount": item_count},
        )
    return HandoverResult(item_count=item_count)


def reassign_open_items(
    session: Session, member: Member, assignee: Member, *, series_id: UUID | None = None
) -> int:
    """Returns the number of items that moved from `member` to `assignee`."""
    statement = (
        update(ActionItem)
        .where(ActionItem.assignee_id == member.id, ActionItem.status.in_(UNFINISHED_STATUSES))
        .values(assignee_id=assignee.id)
    )
    if series_id is not None:
        meeting_ids = select(Meeting.id).where(Meeting.series_id == series_id)
        statement = statement.where(ActionItem.meeting_id.in_(meeting_ids))
    item_ids = session.scalars(statement.returning(ActionItem.id)).all()
    if item_ids:
        enqueue_assignment_mail(session, assignee.id)
    return len(item_ids)
