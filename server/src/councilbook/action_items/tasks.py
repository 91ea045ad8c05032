"""Sends one mail for a member's new items, and one for their items that are due today."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, exists, or_, select, update
from sqlalchemy.orm import InstrumentedAttribute, Session

from councilbook.action_items import notifications
from councilbook.action_items.models import UNFINISHED_STATUSES, ActionItem
from councilbook.core.clock import get_current_time
from councilbook.core.errors import UnavailableError
from councilbook.core.mailer import Mail
from councilbook.core.runtime import Runtime
from councilbook.jobs.runner import JobContext, JobType, PeriodicTask
from councilbook.meetings.models import Meeting, MeetingStatus
from councilbook.organizations.models import Member, MemberEmail, Organization

# In the organization's time zone.
DUE_MAIL_HOUR = 7

IS_UNFINISHED = ActionItem.status.in_(UNFINISHED_STATUSES)
# An item from a draft entry waits for approval. Reopening the minutes does not mute an announced item.
IS_RELEASED = or_(
    ActionItem.draft_entry_id.is_(None),
    ActionItem.mailed_assignee_id == ActionItem.assignee_id,
    exists().where(Meeting.id == ActionItem.meeting_id, Meeting.status == MeetingStatus.APPROVED),
)


def announce_meeting_assignments(context: JobContext) -> None:
    meeting_id = UUID(context.job.payload["meeting_id"])
    with context.begin_transaction(is_final=True) as session:
        assignee_ids = select(ActionItem.assignee_id).where(ActionItem.meeting_id == meeting_id).distinct()
        for member_id in session.scalars(assignee_ids).all():
            notifications.enqueue_assignment_mail(session, member_id)


def send_assignment_mail(context: JobContext) -> None:
    member_id = UUID(context.job.payload["member_id"])
    claim_column = ActionItem.mailed_assignee_id
    claimed_items = _claim_items(context, claim_column, member_id, ActionItem.assignee_id == member_id)
    items = [item for item in claimed_items if (item.reassigned_by or item.assigned_by) != member_id]
    subject = "You have a new action item" if len(items) == 1 else f"You have {len(items)} new action items"
    _send_item_mail(context, claim_column, items, subject=subject)


def send_due_mail(context: JobContext) -> None:
    member_id = UUID(context.job.payload["member_id"])
    due_date = date.fromisoformat(context.job.payload["due_date"])
    claim_column = ActionItem.mailed_due_date
    items = _claim_items(
        context,
        claim_column,
        due_date,
        (ActionItem.assignee_id == member_id) & (ActionItem.due_date == due_date),
    )
    subject = "An action item is due today" if len(items) == 1 else f"{len(items)} action items are due today"
    _send_item_mail(context, claim_column, items, subject=subject)


def enqueue_due_mail_jobs(runtime: Runtime) -> None:
    now = get_current_time()
    statement = (
        select(ActionItem.assignee_id, ActionItem.due_date, Organization.time_zone)
        .join(Organization, Organization.id == ActionItem.org_id)
        .where(
            IS_UNFINISHED,
            IS_RELEASED,
            # Every time zone's date is within a day of the UTC date.
            ActionItem.due_date.between(now.date() - timedelta(days=1), now.date() + timedelta(days=1)),
            ActionItem.mailed_due_date.is_distinct_from(ActionItem.due_date),
        )
        .distinct()
    )
    with runtime.owner_sessions.begin() as session:
        for member_id, due_date, time_zone in session.execute(statement).all():
            local_time = now.astimezone(ZoneInfo(time_zone))
            if local_time.date() == due_date and local_time.hour >= DUE_MAIL_HOUR:
                notifications.enqueue_due_mail(session, member_id, local_time.date())


def _claim_items(
    context: JobContext,
    claim_column: InstrumentedAttribute[Any],
    claim_value: UUID | date,
    condition: ColumnElement[bool],
) -> Sequence[ActionItem]:
    """Commits before the mail is sent, so that no retry or concurrent job sends it again."""
    with context.begin_transaction() as session:
        return session.scalars(
            update(ActionItem)
            .where(condition, IS_UNFINISHED, IS_RELEASED, claim_column.is_distinct_from(claim_value))
            .values({claim_column: claim_value})
            .returning(ActionItem)
        ).all()


def _send_item_mail(
    context: JobContext,
    claim_column: InstrumentedAttribute[Any],
    items: Sequence[ActionItem],
    *,
    subject: str,
) -> None:
    """Clears `claim_column` when the mail server refuses, so that the retry claims `items` again."""
    if not items:
        return
    runtime = context.runtime
    with runtime.owner_sessions() as session:
        recipient = _find_recipient(session, items[0].assignee_id)
    if recipient is None:
        return
    body = runtime.services.templates.get_template("action_items.txt").render(
        subject=subject,
        items=sorted(items, key=lambda item: item.due_date or date.max),
        public_url=runtime.settings.public_url,
    )
    try:
        runtime.services.mailer.send_mail(Mail(recipient, subject, body))
    except UnavailableError:
        with context.begin_transaction() as session:
            item_ids = [item.id for item in items]
            session.execute(
                update(ActionItem).where(ActionItem.id.in_(item_ids)).values({claim_column: None})
            )
        raise


def _find_recipient(session: Session, member_id: UUID) -> str | None:
    return session.scalar(
        select(MemberEmail.email)
        .join(Member)
        .where(Member.id == member_id, Member.active, Member.receives_email, Member.auth_user_id.is_not(None))
    )


JOB_TYPES = [
    JobType(notifications.MEETING_ASSIGNMENTS_JOB, announce_meeting_assignments),
    JobType(notifications.ASSIGNMENT_MAIL_JOB, send_assignment_mail),
    JobType(notifications.DUE_MAIL_JOB, send_due_mail),
]
PERIODIC_TASKS = [PeriodicTask(enqueue_due_mail_jobs, interval_sec=300)]
