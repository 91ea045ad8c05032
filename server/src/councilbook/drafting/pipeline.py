"""Runs the drafting steps in order."""

from councilbook.drafting.action_items import collect_action_items
from councilbook.drafting.decisions import collect_decisions
from councilbook.drafting.entries import EntryWriter
from councilbook.drafting.future_topics import collect_future_topics
from councilbook.drafting.marks import attach_tapped_marks, remove_typed_threads
from councilbook.drafting.peaks import collect_peaks
from councilbook.drafting.references import get_thread_stems
from councilbook.drafting.rules import ScoresByKind
from councilbook.drafting.schemas import DraftedEntry, MarkKind, MeetingInput
from councilbook.drafting.scoring import (
    is_council_meeting,
    score_council_sentences,
    score_general_sentences,
)
from councilbook.drafting.summary import write_summary
from councilbook.drafting.topics import TopicWriter
from councilbook.drafting.transcript import Thread, Transcript, build_transcript

COLLECTOR_BY_KIND = {"decision": collect_decisions, "actionItem": collect_action_items}


def remove_repeated_entries(entries: list[DraftedEntry]) -> list[DraftedEntry]:
    """Keep the first entry with each wording and assignee, and every entry that fills a mark."""
    entry_by_identity: dict[tuple[str | None, ...], DraftedEntry] = {}
    for entry in entries:
        identity = (entry.kind, entry.text.lower(), entry.suggested_assignee, entry.mark_key)
        entry_by_identity.setdefault(identity, entry)
    return list(entry_by_identity.values())


def draft_outcomes(meeting: MeetingInput, transcript: Transcript, scores: ScoresByKind) -> list[DraftedEntry]:
    """Return the decisions, action items and future topics, in time order."""

    def collect_threads(kind: MarkKind) -> list[Thread]:
        collect = COLLECTOR_BY_KIND[kind] if is_council_meeting(transcript) else collect_peaks
        marks = [mark for mark in meeting.marks if mark.kind == kind]
        threads = [thread for thread in collect(transcript, scores[kind]) if get_thread_stems(thread)]
        threads = remove_typed_threads(threads, meeting.marks, kind)
        return attach_tapped_marks(transcript, scores[kind], threads, marks)

    future_topics = collect_future_topics(transcript, scores["futureTopic"])
    writer = EntryWriter(meeting, transcript)
    entries = [
        *(writer.write_decision(thread, scores["decision"]) for thread in collect_threads("decision")),
        *(writer.write_action_item(thread, scores["actionItem"]) for thread in collect_threads("actionItem")),
        *(writer.write_future_topic(thread, scores["futureTopic"]) for thread in future_topics),
    ]
    return remove_repeated_entries(sorted(filter(None, entries), key=lambda entry: entry.start_sec))


def draft_minutes(meeting: MeetingInput) -> list[DraftedEntry]:
    """Return the summary, then the discussion topics, then the other entries in time order."""
    transcript = build_transcript(meeting)
    if not transcript.sentences:
        return []
    score_sentences = score_council_sentences if is_council_meeting(transcript) else score_general_sentences
    outcomes = draft_outcomes(meeting, transcript, score_sentences(transcript))
    topic_writer = TopicWriter(transcript, outcomes)
    summary = write_summary(transcript, topic_writer.list_subjects(), outcomes, meeting.marks)
    return [summary, *topic_writer.write_topics(), *outcomes]
