"""A meeting's one generated summary, which follows its other entries until a person rewrites it."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem
from councilbook.agenda.queries import list_agenda_items
from councilbook.drafting import AgendaTopic
from councilbook.drafting.agenda import Section
from councilbook.drafting.schemas import MAX_SUMMARY_LENGTH
from councilbook.drafting.summary import (
    MAX_DECISION_COUNT,
    MAX_FUTURE_TOPIC_COUNT,
    MAX_SUBJECT_COUNT,
    describe_count,
    list_texts,
)
from councilbook.drafting.wording import join_list, truncate_text
from councilbook.meetings.models import Meeting
from councilbook.minutes.models import DraftEntry, EntryKind, EntryReview
from councilbook.minutes.queries import list_entries

EMPTY_SUMMARY = "No decisions or assignments were noted."


def draft_summary(session: Session, meeting: Meeting) -> None:
    """Creates the summary, or rewrites it if nobody has reviewed it."""
    entries = list_entries(session, meeting.id)
    text = _compose_summary(list_agenda_items(session, meeting.id), entries)
    if text and not any(entry.kind == EntryKind.SUMMARY for entry in entries):
        session.add(
            DraftEntry(org_id=meeting.org_id, meeting_id=meeting.id, kind=EntryKind.SUMMARY, text=text)
        )
    elif (summary := _find_generated_summary(entries)) and summary.review == EntryReview.PENDING:
        summary.text = text or EMPTY_SUMMARY
    session.flush()


def refresh_summary(session: Session, meeting: Meeting) -> None:
    """Applies a leader's review to the summary, so that a rejected decision cannot survive in it."""
    entries = list_entries(session, meeting.id)
    if summary := _find_generated_summary(entries):
        summary.text = _compose_summary(list_agenda_items(session, meeting.id), entries) or EMPTY_SUMMARY
        session.flush()


def _find_generated_summary(entries: Sequence[DraftEntry]) -> DraftEntry | None:
    for entry in entries:
        if entry.kind == EntryKind.SUMMARY and entry.created_by is None and not entry.is_modified:
            return entry
    return None


def _list_subjects(items: Sequence[AgendaItem], entries: Sequence[DraftEntry]) -> list[str]:
    """Returns the agenda titles that were discussed, or the topics' titles if there are none."""
    item_ids = {entry.agenda_item_id for entry in entries}
    titles = [
        Section(AgendaTopic(item.title), []).subject
        for item in items
        if not item.off_record and (item.done or item.started_at or item.id in item_ids)
    ]
    topic_titles = [entry.text.partition(":")[0] for entry in entries if entry.kind == EntryKind.TOPIC]
    return list(dict.fromkeys([title for title in titles if title] or topic_titles))


def _compose_summary(items: Sequence[AgendaItem], all_entries: Sequence[DraftEntry]) -> str:
    entries = [entry for entry in all_entries if entry.text and entry.review != EntryReview.REJECTED]

    def list_kind_texts(kind: EntryKind) -> list[str]:
        return [entry.text for entry in entries if entry.kind == kind]

    parts = []
    if subjects := _list_subjects(items, entries):
        parts.append(f"The meeting covered {join_list(subjects[:MAX_SUBJECT_COUNT])}.")
    if decisions := list_kind_texts(EntryKind.DECISION):
        parts.append(list_texts("Decided", decisions, MAX_DECISION_COUNT))
    if assignment_count := len(list_kind_texts(EntryKind.ACTION_ITEM)):
        verb = "was" if assignment_count == 1 else "were"
        parts.append(f"{describe_count(assignment_count, 'assignment')} {verb} made.")
    if future_topics := list_kind_texts(EntryKind.FUTURE_TOPIC):
        parts.append(list_texts("Left for later", future_topics, MAX_FUTURE_TOPIC_COUNT))
    return truncate_text("\n".join(parts), MAX_SUMMARY_LENGTH)
