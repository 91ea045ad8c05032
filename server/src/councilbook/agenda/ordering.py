"""The positions of a locked meeting's items. A deleted item keeps its position, for undo and as an anchor."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem, ItemOrigin

MAX_ITEM_COUNT = 200


def list_items_with_deleted(session: Session, meeting_id: UUID) -> list[AgendaItem]:
    statement = select(AgendaItem).where(AgendaItem.meeting_id == meeting_id)
    return list(session.scalars(statement.order_by(AgendaItem.position, AgendaItem.id)))


def count_free_slots(items: Iterable[AgendaItem]) -> int:
    return max(0, MAX_ITEM_COUNT - sum(item.deleted_at is None for item in items))


def find_insertion_index(items: Sequence[AgendaItem]) -> int:
    """A new item goes last, but ahead of the closing standing items."""
    index = len(items)
    while index > 0 and (items[index - 1].origin == ItemOrigin.CLOSING or items[index - 1].deleted_at):
        index -= 1
    return index


def assign_positions(items: Iterable[AgendaItem]) -> None:
    """Changes other members' rows, so it needs a leader's or the owner's session."""
    for position, item in enumerate(items):
        item.position = position


def move_item_after(session: Session, item: AgendaItem, after_item_id: UUID | None) -> None:
    """Works for the role `member` too: the database function renumbers the rows that the policies protect."""
    session.flush()
    session.execute(select(func.move_agenda_item(item.id, after_item_id)))
    session.expire(item, ["position"])
