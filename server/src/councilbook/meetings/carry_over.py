"""Copies unfinished items and accepted future topics to a series' next meeting.

A source is pending until an item names it in `carried_from_id`, which is unique. A deleted copy keeps
its row, so nothing is carried twice; a source with no next meeting waits until one is created.
"""

import textwrap
from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_, select
from sqlalchemy.orm import Session, aliased

from councilbook.agenda.models import STANDING_ORIGINS, AgendaItem, ItemOrigin
from councilbook.agenda.ordering import (
    assign_positions,
    count_free_slots,
    find_insertion_index,
    list_items_with_deleted,
)
from councilbook.core.clock import get_current_time
from councilbook.meetings.locking import lock_meeting, lock_series
from councilbook.meetings.models import ENDED_STATUSES, PLANNED_STATUSES, Meeting, MeetingStatus
from councilbook.minutes.models import KEPT_REVIEWS, DraftEntry, EntryKind
from councilbook.organizations.models import Series, SeriesType

MAX_TITLE_LENGTH = 300
# A meeting that has not started this long after its time was not held, and receives nothing.
MAX_START_DELAY = timedelta(hours=12)


def carry_over_future_topics(session: Session, meeting: Meeting) -> None:
    """Call after setting the status of `meeting` to approved."""
    carry_over_pending_items(session, meeting.series_id)


def carry_over_pending_items(session: Session, series_id: UUID) -> None:
    """Idempotent. Needs a leader's or the owner's session."""
    if session.get_one(Series, series_id).type == SeriesType.SACRAMENT:
        return
    lock_series(session, series_id)
    targets = _list_targets(session, series_id)
    if not targets:
        return
    copies_by_target_id: dict[UUID, list[AgendaItem]] = defaultdict(list)
    sources = [*_copy_unfinished_items(session, series_id), *_copy_future_topics(session, series_id)]
    for source_starts_at, copy in sources:
        if target := next((target for target in targets if target.starts_at > source_starts_at), None):
            copies_by_target_id[target.id].append(copy)
    for target_id, copies in copies_by_target_id.items():
        _insert_copies(session, lock_meeting(session, target_id), copies)


def _list_targets(session: Session, series_id: UUID) -> list[Meeting]:
    is_planned = and_(
        Meeting.status.in_(PLANNED_STATUSES), Meeting.starts_at > get_current_time() - MAX_START_DELAY
    )
    statement = select(Meeting).where(
        Meeting.series_id == series_id, or_(is_planned, Meeting.status == MeetingStatus.LIVE)
    )
    return list(session.scalars(statement.order_by(Meeting.starts_at, Meeting.id)))


def _copy_unfinished_items(session: Session, series_id: UUID) -> Iterator[tuple[datetime, AgendaItem]]:
    statement = (
        select(Meeting.starts_at, AgendaItem)
        .join(Meeting, Meeting.id == AgendaItem.meeting_id)
        .where(
            Meeting.series_id == series_id,
            Meeting.status.in_([*ENDED_STATUSES, MeetingStatus.CANCELLED]),
            ~AgendaItem.done,
            AgendaItem.deleted_at.is_(None),
            AgendaItem.origin.not_in(STANDING_ORIGINS),
            _build_pending_condition(AgendaItem.id),
        )
        .order_by(Meeting.starts_at, AgendaItem.position)
    )
    for starts_at, item in session.execute(statement):
        copy = AgendaItem(
            origin=ItemOrigin.UNFINISHED,
            carried_from_id=item.id,
            title=item.title,
            presenter_id=item.presenter_id,
            minutes=item.minutes,
            notes=item.notes,
            off_record=item.off_record,
            created_by=item.created_by,
        )
        yield starts_at, copy


def _copy_future_topics(session: Session, series_id: UUID) -> Iterator[tuple[datetime, AgendaItem]]:
    statement = (
        select(Meeting.starts_at, DraftEntry.id, DraftEntry.text)
        .join(Meeting, Meeting.id == DraftEntry.meeting_id)
        .where(
            Meeting.series_id == series_id,
            Meeting.status == MeetingStatus.APPROVED,
            DraftEntry.kind == EntryKind.FUTURE_TOPIC,
            DraftEntry.review.in_(KEPT_REVIEWS),
            DraftEntry.text != "",
            _build_pending_condition(DraftEntry.id),
        )
        .order_by(Meeting.starts_at, DraftEntry.created_at)
    )
    for starts_at, entry_id, text in session.execute(statement):
        title = textwrap.shorten(text, MAX_TITLE_LENGTH, placeholder="…")
        notes = "" if title == text else text
        yield (
            starts_at,
            AgendaItem(origin=ItemOrigin.FUTURE_TOPIC, carried_from_id=entry_id, title=title, notes=notes),
        )


def _build_pending_condition(source_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    copy = aliased(AgendaItem)
    return ~exists().where(copy.carried_from_id == source_id)


def _insert_copies(session: Session, target: Meeting, copies: list[AgendaItem]) -> None:
    """Copies that do not fit, or whose target ended before it was locked, stay pending."""
    if target.status in ENDED_STATUSES:
        return
    items = list_items_with_deleted(session, target.id)
    copies = copies[: count_free_slots(items)]
    for copy in copies:
        copy.org_id, copy.meeting_id = target.org_id, target.id
    index = find_insertion_index(items)
    assign_positions([*items[:index], *copies, *items[index:]])
    session.add_all(copies)
    session.flush()
