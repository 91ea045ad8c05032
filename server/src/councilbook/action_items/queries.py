"""Reads action items. The policies decide which rows are visible."""

from collections import Counter
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, or_, select, true
from sqlalchemy.orm import Session

from councilbook.action_items.models import UNFINISHED_STATUSES, ActionItem, ActionItemStatus, Comment
from councilbook.action_items.schemas import (
    ActionItemCounts,
    ActionItemQuery,
    ActionItemRead,
    ActionItemScope,
    ActionItemStatusFilter,
)
from councilbook.auth.actor import Actor
from councilbook.core.clock import get_local_date
from councilbook.core.errors import ForbiddenError, NotVisibleError
from councilbook.core.pagination import Page, fetch_page
from councilbook.meetings.models import Meeting

DUE_DATE_ORDER = (func.coalesce(ActionItem.due_date, date.max), ActionItem.created_at, ActionItem.id)
FINISH_TIME_ORDER = (func.coalesce(ActionItem.finished_at, ActionItem.created_at), ActionItem.id)


def get_action_item(session: Session, actor: Actor, action_item_id: UUID) -> ActionItemRead:
    row = session.execute(_select_action_items(actor).where(ActionItem.id == action_item_id)).first()
    if row is None:
        raise NotVisibleError(f"ActionItem {action_item_id} is not visible")
    return ActionItemRead.model_validate(row)


def list_action_items(session: Session, actor: Actor, query: ActionItemQuery) -> Page[ActionItemRead]:
    """Lists done and cancelled items from the latest, and the others from the earliest due date."""
    is_finished = query.status in (ActionItemStatusFilter.DONE, ActionItemStatusFilter.CANCELLED)
    rows, next_cursor = fetch_page(
        session,
        _select_action_items(actor).where(*_build_conditions(actor, query)),
        sort_keys=FINISH_TIME_ORDER if is_finished else DUE_DATE_ORDER,
        query=query,
        is_descending=is_finished,
    )
    return Page(items=[ActionItemRead.model_validate(row._asdict()) for row in rows], next_cursor=next_cursor)


def count_action_items(session: Session, actor: Actor) -> ActionItemCounts:
    scopes = [scope for scope in ActionItemScope if actor.is_leader or scope != ActionItemScope.ALL]
    conditions = {scope: _build_scope_condition(actor, scope) for scope in scopes}
    is_overdue = _build_overdue_condition(actor).label("is_overdue")
    count_columns = [
        func.count().filter(condition).label(scope.value) for scope, condition in conditions.items()
    ]
    statement = (
        select(ActionItem.status, is_overdue, *count_columns)
        .where(or_(*conditions.values()))
        .group_by(ActionItem.status, is_overdue)
    )
    counts: dict[str, Counter[str]] = {scope.value: Counter() for scope in scopes}
    for row in session.execute(statement).mappings():
        for scope_name, scope_counts in counts.items():
            scope_counts[row["status"].value] += row[scope_name]
            if row["is_overdue"]:
                scope_counts["overdue"] += row[scope_name]
    return ActionItemCounts.model_validate(counts)


def _select_action_items(actor: Actor) -> Select[Any]:
    comment_count = select(func.count()).where(Comment.action_item_id == ActionItem.id).scalar_subquery()
    return select(
        *ActionItem.__table__.columns,
        _build_overdue_condition(actor).label("is_overdue"),
        comment_count.label("comment_count"),
        Meeting.title.label("meeting_title"),
        Meeting.starts_at.label("meeting_starts_at"),
        Meeting.series_id,
    ).outerjoin_from(ActionItem, Meeting, Meeting.id == ActionItem.meeting_id)


def _build_conditions(actor: Actor, query: ActionItemQuery) -> list[ColumnElement[bool]]:
    conditions = []
    if query.meeting_id:
        conditions.append(ActionItem.meeting_id == query.meeting_id)
    if query.series_id:
        conditions.append(Meeting.series_id == query.series_id)
    if not conditions and query.scope == ActionItemScope.ALL and not actor.is_leader:
        raise ForbiddenError("scope=all requires meetingId, seriesId or the role leader or admin")
    scope = query.scope or (ActionItemScope.ALL if conditions else ActionItemScope.MINE)
    conditions.append(_build_scope_condition(actor, scope))
    if query.status == ActionItemStatusFilter.UNFINISHED:
        conditions.append(ActionItem.status.in_(UNFINISHED_STATUSES))
    elif query.status:
        conditions.append(ActionItem.status == ActionItemStatus(query.status))
    return conditions


def _build_scope_condition(actor: Actor, scope: ActionItemScope) -> ColumnElement[bool]:
    match scope:
        case ActionItemScope.MINE:
            return ActionItem.assignee_id == actor.member_id
        case ActionItemScope.ASSIGNED_BY_ME:
            return or_(ActionItem.assigned_by == actor.member_id, ActionItem.reassigned_by == actor.member_id)
        case ActionItemScope.ALL:
            return true()


def _build_overdue_condition(actor: Actor) -> ColumnElement[bool]:
    return and_(
        ActionItem.due_date.is_not(None),
        ActionItem.due_date < get_local_date(actor.time_zone),
        ActionItem.status.in_(UNFINISHED_STATUSES),
    )
