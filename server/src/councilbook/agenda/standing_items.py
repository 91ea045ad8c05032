"""Copies a series' standing items into its meetings, and keeps the copies in step."""

from collections.abc import Mapping, Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem, ItemOrigin, StandingItem
from councilbook.agenda.ordering import assign_positions, list_items_with_deleted
from councilbook.core.clock import get_current_time
from councilbook.meetings.models import Meeting
from councilbook.meetings.schemas import StandingItemFields
from councilbook.organizations.models import Series

COPIED_FIELDS = ("title", "presenter_id", "minutes")


def list_standing_items(session: Session, series_id: UUID) -> list[StandingItemFields]:
    statement = select(StandingItem).where(StandingItem.series_id == series_id)
    rows = session.scalars(statement.order_by(StandingItem.position))
    return [StandingItemFields.model_validate(row) for row in rows]


def replace_standing_items(session: Session, series: Series, items: Sequence[StandingItemFields]) -> None:
    session.execute(delete(StandingItem).where(StandingItem.series_id == series.id))
    session.add_all(
        StandingItem(org_id=series.org_id, series_id=series.id, position=position, **item.model_dump())
        for position, item in enumerate(_sort_opening_first(items))
    )


def copy_standing_items(session: Session, meeting: Meeting, item_ids: Mapping[UUID, UUID]) -> None:
    """Fills the new `meeting`. `item_ids` maps a standing item's id to the id of its copy."""
    copies = [
        _build_copy(meeting, standing_item, item_ids.get(standing_item.id) or uuid4())
        for standing_item in list_standing_items(session, meeting.series_id)
    ]
    assign_positions(copies)
    session.add_all(copies)


def update_copies(
    session: Session,
    meeting: Meeting,
    *,
    old_items: Sequence[StandingItemFields],
    new_items: Sequence[StandingItemFields],
) -> None:
    """Applies a change of the standing items to the locked `meeting`, keeping what was edited there."""
    items = list_items_with_deleted(session, meeting.id)
    copies = {item.standing_item_id: item for item in items if item.standing_item_id}
    old_items_by_id = {item.id: item for item in old_items}
    for new_item in new_items:
        old_item, copy = old_items_by_id.pop(new_item.id, None), copies.get(new_item.id)
        if copy is None:
            items.append(_build_copy(meeting, new_item, uuid4()))
        elif old_item is not None:
            copy.origin = _get_origin(new_item)
            for field in COPIED_FIELDS:
                if getattr(copy, field) == getattr(old_item, field):
                    setattr(copy, field, getattr(new_item, field))
    for removed_item in old_items_by_id.values():
        if copy := copies.get(removed_item.id):
            copy.standing_item_id, copy.origin = None, ItemOrigin.ADDED
            if copy.title == removed_item.title and not copy.notes:
                copy.deleted_at = get_current_time()
    if _get_order(old_items) != _get_order(new_items):
        items.sort(key=lambda item: _get_sort_key(item, new_items))
    assign_positions(items)
    session.add_all(items)


def _build_copy(meeting: Meeting, standing_item: StandingItemFields, item_id: UUID) -> AgendaItem:
    return AgendaItem(
        id=item_id,
        org_id=meeting.org_id,
        meeting_id=meeting.id,
        origin=_get_origin(standing_item),
        standing_item_id=standing_item.id,
        **standing_item.model_dump(include=set(COPIED_FIELDS)),
    )


def _get_origin(standing_item: StandingItemFields) -> ItemOrigin:
    return ItemOrigin.CLOSING if standing_item.is_closing else ItemOrigin.OPENING


def _sort_opening_first(items: Sequence[StandingItemFields]) -> list[StandingItemFields]:
    return sorted(items, key=lambda item: item.is_closing)


def _get_order(items: Sequence[StandingItemFields]) -> list[tuple[UUID, bool]]:
    return [(item.id, item.is_closing) for item in _sort_opening_first(items)]


def _get_sort_key(item: AgendaItem, standing_items: Sequence[StandingItemFields]) -> tuple[int, int]:
    """Opening items, then the meeting's own items in their existing order, then closing items."""
    for index, standing_item in enumerate(standing_items):
        if standing_item.id == item.standing_item_id:
            return (2 if standing_item.is_closing else 0), index
    return 1, 0
