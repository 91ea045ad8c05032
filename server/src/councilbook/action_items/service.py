"""Changes action items and comments. The policies and a trigger decide who may."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from councilbook.action_items.models import UNFINISHED_STATUSES, ActionItem, ActionItemStatus, Comment
from councilbook.action_items.notifications import enqueue_assignment_mail
from councilbook.action_items.schemas import (
    ActionItemCreate,
    ActionItemPatch,
    CommentCreate,
    CommentPatch,
    CommentQuery,
    CommentRead,
)
from councilbook.auth.actor import Actor
from councilbook.core.clock import get_current_time
from councilbook.core.database import get_visible_row
from councilbook.core.errors import ConflictError, ForbiddenError
from councilbook.core.pagination import Page, fetch_page
from councilbook.meetings.models import Meeting
from councilbook.organizations.models import Member


def create_action_item(session: Session, actor: Actor, body: ActionItemCreate) -> None:
    if body.meeting_id:
        get_visible_row(session, Meeting, body.meeting_id)
    _check_assignee(session, body.assignee_id)
    session.add(
        ActionItem(
            **body.model_dump(exclude={"created_at"}),
            org_id=actor.org_id,
            assigned_by=actor.member_id,
            created_at=_clamp_to_present(body.created_at),
        )
    )
    session.flush()
    if body.assignee_id != actor.member_id:
        enqueue_assignment_mail(session, body.assignee_id)


def update_action_item(session: Session, actor: Actor, action_item_id: UUID, body: ActionItemPatch) -> None:
    item = get_visible_row(session, ActionItem, action_item_id)
    changed_at = _clamp_to_present(body.changed_at)
    changes = body.model_dump(exclude_unset=True, exclude={"comment", "changed_at"})
    if changes.get("assignee_id", item.assignee_id) != item.assignee_id:
        _check_assignee(session, body.assignee_id)
        enqueue_assignment_mail(session, body.assignee_id)
    if changes.get("status", item.status) != item.status:
        changes["finished_at"] = None if body.status in UNFINISHED_STATUSES else changed_at
    for name, value in changes.items():
        setattr(item, name, value)
    if body.comment:
        session.add(
            Comment(
                **body.comment.model_dump(),
                org_id=actor.org_id,
                action_item_id=item.id,
                author_id=actor.member_id,
                is_cancellation=body.status == ActionItemStatus.CANCELLED,
                created_at=changed_at,
            )
        )
    session.flush()


def list_comments(session: Session, query: CommentQuery) -> Page[CommentRead]:
    """Lists the latest comment first."""
    get_visible_row(session, ActionItem, query.action_item_id)
    rows, next_cursor = fetch_page(
        session,
        select(Comment).where(Comment.action_item_id == query.action_item_id),
        sort_keys=(Comment.created_at, Comment.id),
        query=query,
        is_descending=True,
    )
    return Page(items=[CommentRead.model_validate(row.Comment) for row in rows], next_cursor=next_cursor)


def create_comment(session: Session, actor: Actor, body: CommentCreate) -> CommentRead:
    get_visible_row(session, ActionItem, body.action_item_id)
    comment = Comment(
        **body.model_dump(exclude={"created_at"}),
        org_id=actor.org_id,
        author_id=actor.member_id,
        created_at=_clamp_to_present(body.created_at),
    )
    session.add(comment)
    session.flush()
    return CommentRead.model_validate(comment)


def update_comment(session: Session, comment_id: UUID, body: CommentPatch) -> CommentRead:
    comment = get_visible_row(session, Comment, comment_id)
    body.apply_to(comment)
    session.flush()
    return CommentRead.model_validate(comment)


def delete_comment(session: Session, comment_id: UUID) -> None:
    get_visible_row(session, Comment, comment_id)
    if session.scalar(delete(Comment).where(Comment.id == comment_id).returning(Comment.id)) is None:
        raise ForbiddenError(f"Comment {comment_id} has another author or is the reason for a cancellation")


def _check_assignee(session: Session, assignee_id: UUID) -> None:
    if not get_visible_row(session, Member, assignee_id).active:
        raise ConflictError(f"Member {assignee_id} is deactivated", code="assignee_inactive")


def _clamp_to_present(instant: datetime | None) -> datetime:
    """A queued change carries the phone's time, which may be ahead of the server's."""
    now = get_current_time()
    return min(instant or now, now)
