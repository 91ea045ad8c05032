"""Stores the entries drafted from recordings and agenda notes. Every function expects a locked meeting."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem
from councilbook.agenda.queries import list_agenda_items
from councilbook.core.clock import get_current_time
from councilbook.drafting import DraftedEntry
from councilbook.drafting.wording import truncate_text
from councilbook.jobs.service import enqueue_job
from councilbook.meetings.models import Meeting, MeetingStatus
from councilbook.minutes.models import MAX_ENTRY_COUNT, DraftEntry, EntryKind, EntryReview, SpeakerName
from councilbook.minutes.queries import list_entries
from councilbook.minutes.summary import draft_summary
from councilbook.organizations.models import Member, SeriesMember
from councilbook.recordings.models import Recording

DRAFT_FROM_NOTES_JOB = "draft_entries_from_notes"
REVIEWABLE_STATUSES = (MeetingStatus.PROCESSING, MeetingStatus.REVIEW)
MAX_TOPIC_LENGTH = 10_000


def store_drafted_entries(
    session: Session, meeting: Meeting, recording: Recording, entries: list[DraftedEntry]
) -> None:
    """Adds what the review lacks and fills empty marks, so a second call changes nothing."""
    stored_entries = list_entries(session, meeting.id)
    item_by_key = {str(item.id): item for item in list_agenda_items(session, meeting.id)}
    member_id_by_name = _map_member_names(session, meeting)
    created_at = get_current_time()
    new_entries = []
    # The summary is composed from all of the meeting's entries, not from one recording.
    for drafted in (entry for entry in entries if entry.kind != "summary"):
        item = item_by_key.get(drafted.agenda_key or "")
        entry = _find_counterpart(stored_entries, drafted, recording, item)
        if entry is None:
            entry = DraftEntry(
                org_id=meeting.org_id,
                meeting_id=meeting.id,
                kind=EntryKind(drafted.kind),
                text="",
                review=EntryReview.PENDING,
                agenda_item_id=item.id if item else None,
                created_at=created_at,
            )
            new_entries.append(entry)
        _fill_entry(entry, drafted, recording, member_id_by_name.get(drafted.suggested_assignee or ""))
    session.add_all(new_entries[: max(0, MAX_ENTRY_COUNT - len(stored_entries))])
    session.flush()
    draft_entries_from_notes(session, meeting)


def draft_entries_from_notes(session: Session, meeting: Meeting) -> None:
    """Drafts a discussion topic from each agenda item's notes, and then the summary."""
    topic_by_item_id = {
        entry.agenda_item_id: entry
        for entry in reversed(list_entries(session, meeting.id))
        if entry.kind == EntryKind.TOPIC and entry.created_by is None
    }
    items = [item for item in list_agenda_items(session, meeting.id) if item.notes and not item.off_record]
    for item in items:
        text = truncate_text(f"{item.title}: {item.notes}", MAX_TOPIC_LENGTH)
        topic = topic_by_item_id.pop(item.id, None)
        if topic is None:
            session.add(
                DraftEntry(
                    org_id=meeting.org_id,
                    meeting_id=meeting.id,
                    kind=EntryKind.TOPIC,
                    text=text,
                    agenda_item_id=item.id,
                )
            )
        elif _is_untouched(topic):
            topic.text = text
    for topic in topic_by_item_id.values():
        # Its notes have been erased, or its item deleted or taken off the record.
        if topic.start_sec is None and _is_untouched(topic):
            session.delete(topic)
    session.flush()
    draft_summary(session, meeting)


def enqueue_note_drafting(session: Session, meeting: Meeting) -> None:
    """Covers notes that sync after End meeting. It is a job because the role `member` cannot write topics."""
    if meeting.status in REVIEWABLE_STATUSES:
        enqueue_job(session, kind=DRAFT_FROM_NOTES_JOB, payload={"meeting_id": str(meeting.id)})


def delete_unreviewed_entries(session: Session, recording: Recording) -> None:
    """Removes what was derived from the transcript of `recording` and that no person has adopted."""
    for entry in list_entries(session, recording.meeting_id):
        if entry.recording_id == recording.id and _is_untouched(entry):
            if entry.created_by is None:
                session.delete(entry)
            else:
                entry.recording_id = entry.start_sec = entry.end_sec = None
    session.execute(delete(SpeakerName).where(SpeakerName.recording_id == recording.id))
    draft_entries_from_notes(session, session.get_one(Meeting, recording.meeting_id))


def _is_untouched(entry: DraftEntry) -> bool:
    return entry.review == EntryReview.PENDING and not entry.is_modified


def _map_member_names(session: Session, meeting: Meeting) -> dict[str, UUID]:
    """Returns the names that identify one active member. A name in the series hides the same one outside."""
    members = session.scalars(select(Member).where(Member.org_id == meeting.org_id, Member.active)).all()
    series_member_ids = set(
        session.scalars(select(SeriesMember.member_id).where(SeriesMember.series_id == meeting.series_id))
    )
    member_id_by_name: dict[str, UUID] = {}
    for group in (members, [member for member in members if member.id in series_member_ids]):
        counts = Counter(member.display_name for member in group)
        member_id_by_name |= {m.display_name: m.id for m in group if counts[m.display_name] == 1}
    return member_id_by_name


def _find_counterpart(
    entries: Sequence[DraftEntry], drafted: DraftedEntry, recording: Recording, item: AgendaItem | None
) -> DraftEntry | None:
    """Returns the stored entry that already stands for `drafted`."""
    if mark := next((entry for entry in entries if str(entry.id) == drafted.mark_key), None):
        return mark
    for entry in entries:
        is_same_kind = entry.kind == drafted.kind
        is_same_text = entry.text.casefold() == drafted.text.casefold()
        is_same_span = entry.recording_id == recording.id and entry.start_sec == drafted.start_sec
        is_note_topic = (
            entry.kind == EntryKind.TOPIC and item and item.notes and entry.agenda_item_id == item.id
        )
        if (is_same_kind and (is_same_text or is_note_topic)) or (
            is_same_span and (is_same_kind or entry.is_modified)
        ):
            return entry
    return None


def _fill_entry(
    entry: DraftEntry, drafted: DraftedEntry, recording: Recording, assignee_id: UUID | None
) -> None:
    """Sets only the fields that are empty."""
    if entry.recording_id is None:
        entry.recording_id, entry.start_sec, entry.end_sec = recording.id, drafted.start_sec, drafted.end_sec
    if entry.review == EntryReview.PENDING and not entry.text:
        entry.text = drafted.text
        entry.suggested_assignee_id, entry.suggested_due_date = assignee_id, drafted.suggested_due_date
        entry.assignee_id = entry.assignee_id or assignee_id
        entry.due_date = entry.due_date or drafted.suggested_due_date
