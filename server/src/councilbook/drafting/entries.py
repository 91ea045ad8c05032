"""Writes a thread as a draft entry: its wording, source span, assignee and due date."""

import re
from datetime import date
from itertools import takewhile

from councilbook.drafting.assignees import (
    AssigneeResolver,
    remove_addressed_names,
)
from councilbook.drafting.cues import Cue
from councilbook.drafting.decisions import find_decision_statement
from councilbook.drafting.due_dates import ORDINALS, find_deadline
from councilbook.drafting.future_topics import word_future_topic
from councilbook.drafting.linear_model import Scores
from councilbook.drafting.pronouns import resolve_person
from councilbook.drafting.resolutions import extract_resolution
from councilbook.drafting.schemas import MAX_ENTRY_LENGTH, DraftedEntry, EntryKind, MeetingInput
from councilbook.drafting.scoring import is_council_meeting
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.spans import find_span
from councilbook.drafting.task_text import is_complete_task, word_action_item
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.vocabulary import MONTHS
from councilbook.drafting.wording import capitalize_first, clean_speech, has_unresolved_pronoun, truncate_text
from councilbook.drafting.words import extract_content_stems

MAX_DEADLINE_REPLY_DISTANCE = 4
MAX_FRAGMENT_STEM_COUNT = 3
DATE_STEMS = extract_content_stems(f"{ORDINALS} twenty {' '.join(MONTHS)}")
# A question or a dependent clause cannot stand as a decision.
NON_STATEMENT = re.compile(r"(?:are|is|do|does|did) (?:we|you|there) \w+|because\b", re.IGNORECASE)
GENERIC_TITLE = re.compile(r"(?:other|misc\w*|old|new)(?: business| items)?", re.IGNORECASE)
SAME_DAY = re.compile(r"\b(?:that (?:day|morning|afternoon|evening|night)|(?:by|before) then)\b")


class EntryWriter:
    def __init__(self, meeting: MeetingInput, transcript: Transcript) -> None:
        self._meeting_date = meeting.meeting_date
        self._transcript = transcript
        self._is_council = is_council_meeting(transcript)
        self._assignees = AssigneeResolver(transcript)

    def write_decision(self, thread: Thread, scores: Scores) -> DraftedEntry | None:
        statement = find_decision_statement(thread, scores)
        text = extract_resolution(remove_addressed_names(statement))
        if NON_STATEMENT.match(text):
            return self._build_entry("decision", None, thread, scores)
        if has_unresolved_pronoun(text):
            text = resolve_person(self._transcript, statement, text)
        is_unclear = (
            has_unresolved_pronoun(text) or len(extract_content_stems(text)) <= MAX_FRAGMENT_STEM_COUNT
        )
        return self._build_entry(
            "decision", self._add_subject(text, statement) if text and is_unclear else text, thread, scores
        )

    def write_future_topic(self, thread: Thread, scores: Scores) -> DraftedEntry | None:
        text = word_future_topic(self._transcript, thread.sentences[0])
        return self._build_entry("futureTopic", text, thread, scores)

    def write_action_item(self, thread: Thread, scores: Scores) -> DraftedEntry | None:
        due_date = self._find_due_date(thread, scores)
        text = word_action_item(self._transcript, thread, self._meeting_date, due_date)
        if text and not is_complete_task(text):
            text = self._add_subject(text, thread.sentences[0])
        return self._build_entry(
            "actionItem", text, thread, scores, self._assignees.find_assignee(thread), due_date
        )

    def _add_subject(self, text: str, sentence: Sentence) -> str:
        """Put the agenda item's title before `text`, unless `text` already has one of its words."""
        subject = self._transcript.find_section(sentence).subject
        if (
            not subject
            or GENERIC_TITLE.fullmatch(subject)
            or extract_content_stems(text) & extract_content_stems(subject)
        ):
            return text
        return f"{subject} — {capitalize_first(text)}"

    def _find_due_date(self, thread: Thread, scores: Scores) -> date | None:
        """Return the last deadline agreed in the exchange, or else one from a reply or the recap."""
        if self._meeting_date is None:
            return None
        first, last = thread.sentences[0], thread.sentences[-1]
        following = self._transcript.list_after(last, MAX_DEADLINE_REPLY_DISTANCE)
        replies = takewhile(
            lambda item: scores[item.index] <= 0 and len(item.stems - thread.stems - DATE_STEMS) <= 1,
            following,
        )
        sentences = [*reversed(thread.sentences), *replies, *thread.restatements, *thread.superseded]
        sentences = [item for item in sentences if not item.has_cue(Cue.REFUSAL)]
        if any(SAME_DAY.search(item.text) for item in thread.sentences):
            sentences += self._transcript.list_before(first, MAX_DEADLINE_REPLY_DISTANCE)
        phrases = (find_deadline(sentence.text, self._meeting_date) for sentence in sentences)
        return next((phrase.due_date for phrase in phrases if phrase), None)

    def _build_entry(
        self,
        kind: EntryKind,
        text: str | None,
        thread: Thread,
        scores: Scores,
        assignee: str | None = None,
        due_date: date | None = None,
    ) -> DraftedEntry | None:
        """Return None if there is no `text`, unless a mark or the general route needs the spoken words."""
        if not text and (thread.mark_key or not self._is_council):
            text = clean_speech(thread.sentences[0].text) or thread.sentences[0].text
        if not text:
            return None
        start_sec, end_sec = find_span(self._transcript, scores, thread)
        return DraftedEntry(
            kind=kind,
            text=truncate_text(capitalize_first(text), MAX_ENTRY_LENGTH),
            start_sec=start_sec,
            end_sec=end_sec,
            agenda_key=self._transcript.find_section(thread.sentences[0]).agenda_key,
            suggested_assignee=assignee,
            suggested_due_date=due_date,
            mark_key=thread.mark_key,
        )
