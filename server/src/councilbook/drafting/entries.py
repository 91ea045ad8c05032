"""Writes a thread as a draft entry: its wording, source span, assignee and due date."""

from datetime import date

from councilbook.drafting.action_items import extract_task_stems, is_vague
from councilbook.drafting.assignees import AssigneeResolver, find_owner_mention, is_addressed
from councilbook.drafting.cues import Cue
from councilbook.drafting.decisions import get_subject_stems
from councilbook.drafting.due_dates import find_deadline
from councilbook.drafting.future_topics import word_future_topic
from councilbook.drafting.schemas import MAX_ENTRY_LENGTH, DraftedEntry, EntryKind, MeetingInput
from councilbook.drafting.scoring import Scores
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.wording import (
    NAMED_LEAD_IN,
    capitalize_first,
    clean_speech,
    extract_resolution,
    extract_task,
    has_unresolved_pronoun,
    truncate_text,
)
from councilbook.drafting.words import extract_content_stems

MAX_SPAN_SEC = 30.0
CONTEXT_SPAN_SEC = 11.5
MAX_DEADLINE_REPLY_DISTANCE = 3


def remove_addressed_names(sentence: Sentence) -> str:
    text = sentence.text
    for mention in reversed(sentence.mentions):
        if is_addressed(sentence, mention):
            text = f"{text[: mention.start_offset].rstrip(' ,')} {text[mention.end_offset :].lstrip(' ,')}"
    return text


def word_task(sentence: Sentence) -> str:
    owner = find_owner_mention(sentence)
    if owner and (lead_in := NAMED_LEAD_IN.match(sentence.text[owner.end_offset :])):
        return extract_task(sentence.text[owner.end_offset + lead_in.end() :])
    return extract_task(remove_addressed_names(sentence))


def remove_deadline(text: str, meeting_date: date | None, due_date: date | None) -> str:
    """Remove the words that `due_date` replaces: "tomorrow" would mislead a later reader."""
    phrase = find_deadline(text, meeting_date) if meeting_date else None
    if phrase is None or phrase.due_date != due_date:
        return text
    return clean_speech(f"{text[: phrase.start_offset].rstrip(' ,')} {text[phrase.end_offset :]}") or text


def extend_span(
    transcript: Transcript, scores: Scores, first: Sentence, last: Sentence
) -> tuple[float, float]:
    """Return the span from `first` to `last`, with the likelier neighbors that fit in CONTEXT_SPAN_SEC."""
    while True:
        neighbors = [
            sentence
            for sentence in [*transcript.list_before(first, 1), *transcript.list_after(last, 1)]
            if max(sentence.end_sec, last.end_sec) - min(sentence.start_sec, first.start_sec)
            <= CONTEXT_SPAN_SEC
        ]
        if not neighbors:
            return first.start_sec, min(max(first.end_sec, last.end_sec), first.start_sec + MAX_SPAN_SEC)
        best = max(neighbors, key=lambda sentence: scores[sentence.index])
        first, last = (best, last) if best.index < first.index else (first, best)


class EntryWriter:
    def __init__(self, meeting: MeetingInput, transcript: Transcript) -> None:
        self._meeting_date = meeting.meeting_date
        self._transcript = transcript
        self._assignees = AssigneeResolver(transcript, frozenset(item.name for item in meeting.attendees))

    def write_decision(self, thread: Thread, scores: Scores) -> DraftedEntry:
        statements = [item for item in thread.sentences if get_subject_stems(item)]
        best = max(statements, key=lambda item: scores[item.index] + min(len(item.stems), 4), default=None)
        best = best or thread.antecedent or thread.sentences[0]
        text = extract_resolution(remove_addressed_names(best))
        return self._build_entry("decision", self._add_subject(text, best), thread, scores)

    def write_future_topic(self, thread: Thread, scores: Scores) -> DraftedEntry:
        return self._build_entry("futureTopic", word_future_topic(thread), thread, scores)

    def write_action_item(self, thread: Thread, scores: Scores) -> DraftedEntry:
        due_date = self._find_due_date(thread)
        statements = [*thread.sentences, *thread.superseded, *thread.restatements]
        specific = [item for item in statements if not is_vague(item) and not item.has_cue(Cue.REFUSAL)]
        best = (
            specific[0] if specific else max(thread.sentences, key=lambda item: len(extract_task_stems(item)))
        )
        text = remove_deadline(word_task(best), self._meeting_date, due_date)
        if not specific and thread.antecedent:
            text = self._add_antecedent(text, best, thread.antecedent)
        else:
            text = self._add_subject(text, best)
        return self._build_entry(
            "actionItem", text, thread, scores, self._assignees.find_assignee(thread), due_date
        )

    def _add_antecedent(self, text: str, sentence: Sentence, antecedent: Sentence) -> str:
        if antecedent.has_cue(Cue.NEED, Cue.OPEN_REQUEST, Cue.REQUEST) and not extract_task_stems(sentence):
            return word_task(antecedent)
        return f"{text} (“{clean_speech(antecedent.text)}”)"

    def _add_subject(self, text: str, sentence: Sentence) -> str:
        """Put the agenda item's title before `text` if `text` does not say what it is about."""
        subject = self._transcript.find_section(sentence).subject
        stems = extract_content_stems(text)
        if not subject or not text or stems & extract_content_stems(subject):
            return text
        is_unclear = has_unresolved_pronoun(text) or len(stems) < 2
        return f"{subject}: {capitalize_first(text)}" if is_unclear else text

    def _find_due_date(self, thread: Thread) -> date | None:
        """Return the last deadline that was agreed in the exchange, or else the one in its recap."""
        if self._meeting_date is None:
            return None
        replies = [
            reply
            for reply in self._transcript.list_after(thread.sentences[-1], MAX_DEADLINE_REPLY_DISTANCE)
            if len(reply.stems - thread.stems) <= 1 and not reply.has_cue(Cue.PAST, Cue.REFUSAL)
        ]
        for sentence in [*reversed(thread.sentences), *replies, *thread.restatements, *thread.superseded]:
            if not sentence.has_cue(Cue.REFUSAL) and (
                phrase := find_deadline(sentence.text, self._meeting_date)
            ):
                return phrase.due_date
        return None

    def _build_entry(
        self,
        kind: EntryKind,
        text: str,
        thread: Thread,
        scores: Scores,
        assignee: str | None = None,
        due_date: date | None = None,
    ) -> DraftedEntry:
        first, last = thread.sentences[0], thread.sentences[-1]
        if thread.antecedent and 0 < last.end_sec - thread.antecedent.start_sec <= MAX_SPAN_SEC / 2:
            first = thread.antecedent
        start_sec, end_sec = extend_span(self._transcript, scores, first, last)
        return DraftedEntry(
            kind=kind,
            text=truncate_text(capitalize_first(text or thread.sentences[0].text), MAX_ENTRY_LENGTH),
            start_sec=start_sec,
            end_sec=end_sec,
            agenda_key=self._transcript.find_section(thread.sentences[0]).agenda_key,
            suggested_assignee=assignee,
            suggested_due_date=due_date,
            mark_key=thread.mark_key,
        )
