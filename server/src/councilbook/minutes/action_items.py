"""Keeps one action item for each kept action entry, and none for any other entry."""

from collections.abc import Collection, Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from councilbook.action_items.models import ActionItem
from councilbook.auth.actor import Actor
from councilbook.core.errors import ConflictError
from councilbook.minutes.models import KEPT_REVIEWS, DraftEntry, EntryKind
from councilbook.organizations.models import Member

ITEM_FIELD_BY_ENTRY_FIELD = {"text": "title", "assignee_id": "assignee_id", "due_date": "due_date"}


def sync_action_items(
    session: Session, actor: Actor, entries: Sequence[DraftEntry], changed_fields: Collection[str] = ()
) -> None:
    """Copies only `changed_fields` to an existing item, which may have been edited since it was created."""
    items = session.scalars(
        select(ActionItem).where(ActionItem.draft_entry_id.in_([entry.id for entry in entries]))
    )
    item_by_entry_id = {item.draft_entry_id: item for item in items}
    active_member_ids = set(session.scalars(select(Member.id).where(Member.active)))
    for entry in entries:
        item = item_by_entry_id.get(entry.id)
        if entry.kind != EntryKind.ACTION_ITEM or entry.review not in KEPT_REVIEWS:
            if item:
                session.delete(item)
            continue
        if (item is None or "assignee_id" in changed_fields) and entry.assignee_id not in active_member_ids:
            raise ConflictError(f"Entry {entry.id} needs an active assignee", code="assignee_required")
        if item is None:
            session.add(_build_action_item(actor, entry))
            continue
        for entry_field, item_field in ITEM_FIELD_BY_ENTRY_FIELD.items():
            if entry_field in changed_fields:
                setattr(item, item_field, getattr(entry, entry_field))
    session.flush()


def _build_action_item(actor: Actor, entry: DraftEntry) -> ActionItem:
    return ActionItem(
        org_id=entry.org_id,
        meeting_id=entry.meeting_id,
        draft_entry_id=entry.id,
        title=entry.text,
        assignee_id=entry.assignee_id,
        assigned_by=actor.member_id,
        due_date=entry.due_date,
    )
