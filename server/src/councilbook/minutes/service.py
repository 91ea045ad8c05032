"""What people do with draft entries: mark, type, edit, accept, reject and undo."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem
from councilbook.auth.actor import Actor
from councilbook.core.database import get_visible_row
from councilbook.core.errors import ConflictError, ForbiddenError, InvalidInputError
from councilbook.drafting.schemas import MAX_ENTRY_LENGTH
from councilbook.meetings.locking import lock_unapproved_meeting
from councilbook.meetings.models import Meeting, MeetingStatus
from councilbook.minutes.action_items import sync_action_items
from councilbook.minutes.generation import REVIEWABLE_STATUSES
from councilbook.minutes.models import KEPT_REVIEWS, MAX_ENTRY_COUNT, DraftEntry, EntryKind, EntryReview
from councilbook.minutes.queries import list_entries
from councilbook.minutes.schemas import (
    DraftEntryBatchPatch,
    DraftEntryCreate,
    DraftEntryPatch,
    DraftEntryRead,
)
from councilbook.minutes.summary import refresh_summary
from councilbook.organizations.models import Member
from councilbook.recordings.models import Recording

# These become the title of an action item or of a carried-over agenda item.
TITLE_KINDS = (EntryKind.ACTION_ITEM, EntryKind.FUTURE_TOPIC)


def list_draft_entries(session: Session, meeting_id: UUID) -> list[DraftEntryRead]:
    get_visible_row(session, Meeting, meeting_id)
    return _build_entry_reads(session, list_entries(session, meeting_id))


def create_draft_entry(session: Session, actor: Actor, body: DraftEntryCreate) -> DraftEntryRead:
    meeting = lock_unapproved_meeting(session, body.meeting_id)
    if meeting.status == MeetingStatus.CANCELLED:
        raise ConflictError(f"Meeting {meeting.id} is cancelled", code="meeting_cancelled")
    entry_count = session.execute(
        select(func.count()).where(DraftEntry.meeting_id == meeting.id)
    ).scalar_one()
    if entry_count >= MAX_ENTRY_COUNT:
        raise ConflictError(f"A meeting holds at most {MAX_ENTRY_COUNT} entries", code="too_many_entries")
    _validate_reference(session, meeting, AgendaItem, body.agenda_item_id)
    _validate_reference(session, meeting, Recording, body.recording_id)
    entry = DraftEntry(org_id=actor.org_id, created_by=actor.member_id, **body.model_dump())
    session.add(entry)
    _save_entries(session, actor, meeting, [entry])
    return _build_entry_reads(session, [entry])[0]


def update_draft_entry(
    session: Session, actor: Actor, entry_id: UUID, body: DraftEntryPatch
) -> DraftEntryRead:
    meeting, entry = _lock_editable_entry(session, actor, entry_id)
    _validate_reference(session, meeting, AgendaItem, body.agenda_item_id)
    changed_fields = {name for name, value in body.get_changes().items() if getattr(entry, name) != value}
    if "kind" in changed_fields and EntryKind.SUMMARY in (entry.kind, body.kind):
        raise InvalidInputError("kind cannot change to or from summary")
    body.apply_to(entry)
    if changed_fields - {"review"}:
        entry.is_modified = True
    _save_entries(session, actor, meeting, [entry], changed_fields)
    return _build_entry_reads(session, [entry])[0]


def review_draft_entries(
    session: Session, actor: Actor, meeting_id: UUID, body: DraftEntryBatchPatch
) -> None:
    """Ignores an id whose entry was deleted in the meantime."""
    meeting = lock_unapproved_meeting(session, meeting_id)
    entries = [entry for entry in list_entries(session, meeting_id) if entry.id in body.entry_ids]
    for entry in entries:
        entry.review = body.review
    _save_entries(session, actor, meeting, entries)


def delete_draft_entry(session: Session, actor: Actor, entry_id: UUID) -> None:
    meeting, entry = _lock_editable_entry(session, actor, entry_id)
    if entry.created_by is None:
        # Without the rejected row, the next Retry would suggest the entry again.
        raise ConflictError(f"Entry {entry_id} was generated: reject it instead", code="entry_generated")
    if entry.review in KEPT_REVIEWS:
        entry.review = EntryReview.REJECTED
        sync_action_items(session, actor, [entry])
    session.delete(entry)
    _save_entries(session, actor, meeting, [])


def _lock_editable_entry(session: Session, actor: Actor, entry_id: UUID) -> tuple[Meeting, DraftEntry]:
    stale_entry = get_visible_row(session, DraftEntry, entry_id)
    meeting = lock_unapproved_meeting(session, stale_entry.meeting_id)
    session.expunge(stale_entry)
    entry = get_visible_row(session, DraftEntry, entry_id)
    if not actor.is_leader and (entry.created_by != actor.member_id or entry.review != EntryReview.PENDING):
        raise ForbiddenError("The role member may change only its own pending marks")
    return meeting, entry


def _validate_reference(
    session: Session, meeting: Meeting, model: type[AgendaItem | Recording], row_id: UUID | None
) -> None:
    if row_id and session.scalar(select(model.meeting_id).where(model.id == row_id)) != meeting.id:
        raise InvalidInputError(f"{model.__name__} {row_id} does not belong to meeting {meeting.id}")


def _validate_entry(actor: Actor, meeting: Meeting, entry: DraftEntry) -> None:
    if entry.kind in TITLE_KINDS and len(entry.text) > MAX_ENTRY_LENGTH:
        raise InvalidInputError(f"text must have at most {MAX_ENTRY_LENGTH} characters for kind {entry.kind}")
    if entry.review == EntryReview.PENDING:
        return
    if not actor.is_leader:
        raise ForbiddenError("Reviewing an entry requires the role leader or admin")
    if meeting.status not in REVIEWABLE_STATUSES:
        raise ConflictError(f"Meeting {meeting.id} has not ended", code="meeting_not_ended")
    if entry.review in KEPT_REVIEWS and not entry.text:
        raise ConflictError(f"Entry {entry.id} has no text", code="entry_text_required")


def _save_entries(
    session: Session,
    actor: Actor,
    meeting: Meeting,
    entries: Sequence[DraftEntry],
    changed_fields: Collection[str] = (),
) -> None:
    for entry in entries:
        _validate_entry(actor, meeting, entry)
    session.flush()
    if actor.is_leader:
        sync_action_items(session, actor, entries, changed_fields)
        refresh_summary(session, meeting)


def _build_entry_reads(session: Session, entries: Sequence[DraftEntry]) -> list[DraftEntryRead]:
    member_ids = {entry.suggested_assignee_id for entry in entries}
    members = session.scalars(select(Member).where(Member.id.in_(member_ids - {None})))
    name_by_id: dict[UUID | None, str] = {member.id: member.display_name for member in members}
    return [
        DraftEntryRead.model_validate(entry).model_copy(
            update={"suggested_assignee": name_by_id.get(entry.suggested_assignee_id)}
        )
        for entry in entries
    ]
