"""A meeting's one generated summary, which follows its other entries until a person rewrites it."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from councilbook.agenda.models import AgendaItem
from councilbook.drafting import AgendaTopic
from councilbook.drafting.agenda import Section
from councilbook.drafting.wording import capitalize_first, join_list, truncate_text
from councilbook.meetings.models import Meeting
from councilbook.minutes.models import DraftEntry, EntryKind, EntryReview
from councilbook.minutes.queries import list_entries
from councilbook.sacrament.models import PartKind, ProgrammePart
from councilbook.sacrament.queries import PartRow, list_part_rows

EMPTY_SUMMARY = "No decisions or assignments were noted."
MAX_SUBJECT_COUNT = 10
MAX_QUOTED_DECISION_COUNT = 3
MAX_QUOTE_LENGTH = 140
COUNT_WORDS = ("one", "two", "three", "four", "five", "six", "seven", "eight", "nine")


def draft_summary(session: Session, meeting: Meeting) -> None:
    """Creates the summary, or rewrites it if nobody has reviewed it."""
    entries = list_entries(session, meeting.id)
    text = _compose_summary(session, meeting, entries)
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
        summary.text = _compose_summary(session, meeting, entries) or EMPTY_SUMMARY
        session.flush()


def _find_generated_summary(entries: Sequence[DraftEntry]) -> DraftEntry | None:
    for entry in entries:
        if entry.kind == EntryKind.SUMMARY and entry.created_by is None and not entry.is_modified:
            return entry
    return None


def _get_programme_subject(item: AgendaItem, part: ProgrammePart) -> str:
    """Returns an empty string for a hymn, a prayer or a talk that has no speaker."""
    is_talk = part.kind == PartKind.SPEAKER and item.presenter_id is not None
    if is_talk or part.kind == PartKind.SPECIAL_PROGRAMME:
        return part.topic
    return item.title if part.kind == PartKind.TESTIMONIES else ""


def _list_subjects(rows: Sequence[PartRow], entries: Sequence[DraftEntry]) -> list[str]:
    """Returns the agenda titles that were discussed, or the topics' titles if there are none."""
    item_ids = {entry.agenda_item_id for entry in entries}
    titles = [
        _get_programme_subject(item, part) if part else Section(AgendaTopic(item.title), []).subject
        for item, part in rows
        if not item.off_record and (part or item.done or item.started_at or item.id in item_ids)
    ]
    topic_titles = [
        truncate_text(entry.text.partition(":")[0], MAX_QUOTE_LENGTH)
        for entry in entries
        if entry.kind == EntryKind.TOPIC
    ]
    return list(dict.fromkeys([title for title in titles if title] or topic_titles))


def _describe_count(count: int, noun: str) -> str:
    """Returns the start of a passive clause, such as "two decisions were". `count` is positive."""
    number = COUNT_WORDS[count - 1] if count <= len(COUNT_WORDS) else str(count)
    return f"{number} {noun} was" if count == 1 else f"{number} {noun}s were"


def _describe_decisions(items: Sequence[AgendaItem], decisions: Sequence[DraftEntry]) -> str:
    """Quotes the wording, because it may be a clause, an imperative or a fragment."""
    prefix_by_item_id: dict[UUID | None, str] = {item.id: f"{item.title}: " for item in items}
    texts = [
        entry.text.removeprefix(prefix_by_item_id.get(entry.agenda_item_id, "")).rstrip(".")
        for entry in decisions[:MAX_QUOTED_DECISION_COUNT]
    ]
    quotes = join_list([f"“{truncate_text(text, MAX_QUOTE_LENGTH)}”" for text in texts])
    separator = ":" if len(texts) == len(decisions) else ", including"
    return f"{_describe_count(len(decisions), 'decision')} made{separator} {quotes}"


def _compose_summary(session: Session, meeting: Meeting, all_entries: Sequence[DraftEntry]) -> str:
    rows = [(item, part) for item, part in list_part_rows(session, [meeting.id]) if item.deleted_at is None]
    entries = [entry for entry in all_entries if entry.text and entry.review != EntryReview.REJECTED]
    count_by_kind = Counter(entry.kind for entry in entries)
    sentences = []
    if subjects := _list_subjects(rows, entries):
        sentences.append(f"The meeting covered {join_list(subjects[:MAX_SUBJECT_COUNT])}")
    if decisions := [entry for entry in entries if entry.kind == EntryKind.DECISION]:
        sentences.append(_describe_decisions([item for item, _ in rows], decisions))
    if assignment_count := count_by_kind[EntryKind.ACTION_ITEM]:
        sentences.append(f"{_describe_count(assignment_count, 'assignment')} given")
    if future_topic_count := count_by_kind[EntryKind.FUTURE_TOPIC]:
        sentences.append(f"{_describe_count(future_topic_count, 'topic')} left for a later meeting")
    return " ".join(f"{capitalize_first(sentence)}." for sentence in sentences)
