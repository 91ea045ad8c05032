"""Edits of single agenda items. Each overwrites only the fields that it carries."""

from uuid import UUID

from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem
from councilbook.agenda.ordering import (
    MAX_ITEM_COUNT,
    count_free_slots,
    find_insertion_index,
    list_items_with_deleted,
    move_item_after,
)
from councilbook.agenda.schemas import AgendaItemCreate, AgendaItemPatch
from councilbook.auth.actor import Actor
from councilbook.core.clock import get_current_time
from councilbook.core.database import get_visible_row
from councilbook.core.errors import ConflictError, ForbiddenError, InvalidInputError
from councilbook.meetings.locking import lock_unapproved_meeting
from councilbook.minutes.generation import enqueue_note_drafting


def create_item(session: Session, actor: Actor, body: AgendaItemCreate) -> AgendaItem:
    _begin_agenda_change(session, body.meeting_id)
    items = list_items_with_deleted(session, body.meeting_id)
    _require_free_slot(items)
    if any(item.id == body.id for item in items):
        raise ConflictError(f"Agenda item {body.id} already exists", code="duplicate")
    item = AgendaItem(
        org_id=actor.org_id,
        created_by=actor.member_id,
        position=items[-1].position + 1 if items else 0,
        **body.model_dump(),
    )
    session.add(item)
    session.flush()
    if (index := find_insertion_index(items)) < len(items):
        move_item_after(session, item, items[index - 1].id if index > 0 else None)
    return item


def update_item(session: Session, actor: Actor, item_id: UUID, body: AgendaItemPatch) -> AgendaItem:
    item = _lock_editable_item(session, actor, item_id)
    if item.deleted_at is not None and body.model_fields_set & {"title", "notes"}:
        # Accepting the edit would hide the text from its author.
        raise ConflictError(f"Agenda item {item_id} is deleted", code="agenda_item_deleted")
    body.apply_to(item)
    session.flush()
    return item


def move_item(session: Session, actor: Actor, item_id: UUID, *, after_item_id: UUID | None) -> None:
    item = _lock_editable_item(session, actor, item_id)
    if after_item_id is not None:
        anchor = session.get(AgendaItem, after_item_id)
        if anchor is None or anchor.meeting_id != item.meeting_id or anchor is item:
            raise InvalidInputError(f"afterItemId {after_item_id} is not another item of the same meeting")
    move_item_after(session, item, after_item_id)


def delete_item(session: Session, actor: Actor, item_id: UUID) -> None:
    item = _lock_editable_item(session, actor, item_id)
    item.deleted_at = item.deleted_at or get_current_time()


def restore_item(session: Session, actor: Actor, item_id: UUID) -> None:
    item = _lock_editable_item(session, actor, item_id)
    if item.deleted_at is not None:
        _require_free_slot(list_items_with_deleted(session, item.meeting_id))
        item.deleted_at = None


def _begin_agenda_change(session: Session, meeting_id: UUID) -> None:
    """Locks the meeting. If it has ended, its draft topics are refreshed once the change commits."""
    enqueue_note_drafting(session, lock_unapproved_meeting(session, meeting_id))


def _lock_editable_item(session: Session, actor: Actor, item_id: UUID) -> AgendaItem:
    item = get_visible_row(session, AgendaItem, item_id)
    _begin_agenda_change(session, item.meeting_id)
    session.refresh(item)
    if not actor.is_leader and item.created_by != actor.member_id:
        raise ForbiddenError("The role member may change only the agenda items that it created")
    return item


def _require_free_slot(items: list[AgendaItem]) -> None:
    if count_free_slots(items) == 0:
        raise ConflictError(f"An agenda holds at most {MAX_ITEM_COUNT} items", code="agenda_full")
