"""Groups the sentences about one task: its request, acceptance, handover, withdrawal and recap."""

from collections.abc import Sequence

from councilbook.drafting.assignees import AssigneeResolver, list_addressed_names
from councilbook.drafting.cues import Cue
from councilbook.drafting.imperatives import extract_task
from councilbook.drafting.linear_model import Scores
from councilbook.drafting.links import COMMITMENT_CUES, extend_thread, find_linked_thread, is_in_exchange
from councilbook.drafting.pronouns import list_context
from councilbook.drafting.references import VERB_STEMS, extract_task_stems, find_antecedent, is_vague
from councilbook.drafting.rules import find_acceptance
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.words import compute_overlap, extract_content_stems

MAX_REPLY_DISTANCE = 4
MAX_DISCUSSION_DISTANCE = 5
MIN_REFERENCE_OVERLAP = 0.5
RETRACTION_STEMS = extract_content_stems(
    "bother scratch strike cancel forget skip drop worry hook list cross yes kidding joking"
)


def find_named_thread(threads: Sequence[Thread], sentence: Sentence) -> Thread | None:
    """Return the thread whose subject `sentence` names, as in "never mind the donuts"."""
    stems = sentence.stems - RETRACTION_STEMS
    best = max(reversed(threads), key=lambda thread: len(stems & thread.stems), default=None)
    if best is None or not (stems & best.stems - VERB_STEMS or (stems and stems <= best.stems)):
        return None
    return best if compute_overlap(stems, best.stems) >= MIN_REFERENCE_OVERLAP else None


def is_read_back(transcript: Transcript, sentence: Sentence) -> bool:
    """Return whether `sentence` lists an earlier task in a recap, as opposed to making a new request."""
    is_request = sentence.has_cue(Cue.REQUEST, Cue.OPEN_REQUEST)
    return sentence.index in transcript.recap_indexes and not is_request


def has_other_owner(thread: Thread, sentence: Sentence) -> bool:
    """Return whether `thread` and `sentence` both name attendees, and have none in common."""
    thread_names = {mention.name for item in thread.sentences for mention in item.mentions} - {None}
    names = {mention.name for mention in sentence.mentions} - {None}
    return bool(thread_names and names) and thread_names.isdisjoint(names)


def is_other_pledge(thread: Thread, sentence: Sentence) -> bool:
    """Return whether `sentence` is a pledge by the requester of `thread`, or by a second volunteer."""
    return sentence.has_cue(Cue.TASK_PLEDGE) and any(
        item.has_cue(Cue.REQUEST, Cue.ASSIGNMENT) or bool(list_addressed_names(item))
        if item.speaker == sentence.speaker
        else item.has_cue(Cue.COMMITMENT, Cue.VOLUNTEERING)
        for item in thread.sentences
    )


def hand_over(thread: Thread, sentence: Sentence) -> None:
    thread.superseded += [*thread.sentences, *thread.restatements]
    thread.sentences, thread.restatements = [sentence], []


class ActionItemCollector:
    """Reads a meeting in order and keeps the tasks that still stand at its end."""

    def __init__(self, transcript: Transcript) -> None:
        self._transcript = transcript
        self._assignees = AssigneeResolver(transcript)
        self._threads: list[Thread] = []
        self._refusal_by_thread: dict[Thread, Sentence] = {}

    def collect(self, scores: Scores) -> list[Thread]:
        for sentence in self._transcript.sentences:
            is_selected = scores[sentence.index] > 0
            if self._apply_retraction(sentence, is_selected) and not sentence.has_cue(
                Cue.REQUEST, Cue.ASSIGNMENT
            ):
                continue
            if is_read_back(self._transcript, sentence):
                self._add_restatement(sentence, is_selected)
            elif is_selected:
                self._add_statement(sentence)
        return self._threads

    def _add_restatement(self, sentence: Sentence, is_selected: bool) -> None:
        """Attach a recap's `sentence` to its task, or open a thread if it has a new owner and subject."""
        has_owner = bool(sentence.mentions) or sentence.has_cue(Cue.COMMITMENT)
        if not is_selected and not has_owner:
            return
        linked = find_linked_thread(self._transcript, self._threads, sentence, "actionItem")
        thread = linked if linked and sentence.stems & linked.stems else None
        thread = thread or find_named_thread(self._threads, sentence) or self._find_discussed_thread(sentence)
        is_new_task = linked is None or has_other_owner(linked, sentence) or is_other_pledge(linked, sentence)
        if thread:
            thread.restatements.append(sentence)
        elif is_selected and has_owner and is_new_task and len(sentence.stems) >= 2:
            self._threads.append(Thread([sentence]))

    def _find_discussed_thread(self, sentence: Sentence) -> Thread | None:
        """Return the task whose preceding discussion names the subject of `sentence`, if its owner fits."""
        owner = next((mention.name for mention in sentence.mentions), None)
        for thread in self._threads:
            first = thread.sentences[0]
            discussion = list_context(self._transcript, first, MAX_DISCUSSION_DISTANCE)
            is_discussed = any(sentence.stems & item.stems - VERB_STEMS for item in discussion)
            is_open = not thread.restatements and first.index not in self._transcript.recap_indexes
            if is_discussed and is_open and self._assignees.find_assignee(thread) in (owner, None):
                return thread
        return None

    def _find_continued_thread(self, sentence: Sentence) -> Thread | None:
        """An acceptance continues its request; other work for another owner does not."""
        latest = self._threads[-1] if self._threads else None
        if latest and find_acceptance(self._transcript, latest.sentences[-1]) is sentence:
            return latest
        thread = find_linked_thread(self._transcript, self._threads, sentence, "actionItem")
        if thread is None or is_vague(sentence) or sentence.stems & thread.stems:
            return thread
        is_request = sentence.has_cue(Cue.REQUEST, Cue.IMPERATIVE)
        is_other_request = is_request and has_other_owner(thread, sentence)
        return None if is_other_request or is_other_pledge(thread, sentence) else thread

    def _add_statement(self, sentence: Sentence) -> None:
        if thread := self._find_refused_thread(sentence):
            del self._refusal_by_thread[thread]
            hand_over(thread, sentence)
            self._threads.append(thread)
        elif thread := self._find_continued_thread(sentence):
            if self._is_new_volunteer(thread, sentence):
                hand_over(thread, sentence)
            else:
                extend_thread(self._transcript, thread, sentence)
        elif sentence.has_cue(Cue.VOLUNTEERING) or " " in extract_task(sentence.text):
            antecedent = find_antecedent(self._transcript, sentence) if is_vague(sentence) else None
            self._threads.append(Thread([sentence], antecedent=antecedent))

    def _is_new_volunteer(self, thread: Thread, sentence: Sentence) -> bool:
        """Return whether someone takes a task that was settled earlier with another owner."""
        is_later = not is_in_exchange(self._transcript, thread, sentence)
        is_offer = sentence.has_cue(Cue.COMMITMENT, Cue.VOLUNTEERING)
        is_new_speaker = all(item.speaker != sentence.speaker for item in thread.sentences)
        return (
            is_later and is_offer and is_new_speaker and sentence.index not in self._transcript.recap_indexes
        )

    def _find_refused_thread(self, sentence: Sentence) -> Thread | None:
        """Return the refused task that `sentence` gives to someone else."""
        for thread, refusal in reversed(self._refusal_by_thread.items()):
            is_reply = sentence.index - refusal.index <= MAX_REPLY_DISTANCE
            if is_reply and (is_vague(sentence) or extract_task_stems(sentence) & thread.stems):
                return thread
        return find_named_thread(list(self._refusal_by_thread), sentence)

    def _apply_retraction(self, sentence: Sentence, is_selected: bool) -> bool:
        """Drop the task that `sentence` withdraws or refuses; a refused one can still find a new owner."""
        if sentence.is_question or not sentence.has_cue(Cue.WITHDRAWAL, Cue.ALREADY_DONE, Cue.REFUSAL):
            return False
        if is_selected and sentence.has_cue(*COMMITMENT_CUES):
            return False
        thread = self._find_answered_thread(sentence)
        if not sentence.has_cue(Cue.ALREADY_DONE) or sentence.has_cue(Cue.WITHDRAWAL):
            thread = find_named_thread(self._threads, sentence) or thread
        if thread is None:
            return False
        self._threads.remove(thread)
        if not sentence.has_cue(Cue.WITHDRAWAL, Cue.ALREADY_DONE):
            self._refusal_by_thread[thread] = sentence
        return True

    def _find_answered_thread(self, sentence: Sentence) -> Thread | None:
        """Return the task that was just raised, if `sentence` is a reply to it."""
        thread = self._threads[-1] if self._threads else None
        if thread is None or not is_in_exchange(self._transcript, thread, sentence):
            return None
        last = thread.sentences[-1]
        between = self._transcript.sentences[last.index + 1 : sentence.index]
        has_new_proposal = any(
            item.has_cue(Cue.PROPOSAL, Cue.REQUEST) or item.is_question for item in between
        )
        if len(between) >= MAX_REPLY_DISTANCE or has_new_proposal:
            return None
        if sentence.has_cue(Cue.WITHDRAWAL):
            return thread if len(sentence.stems - RETRACTION_STEMS - thread.stems) <= 2 else None
        if sentence.has_cue(Cue.ALREADY_DONE) and not sentence.has_cue(Cue.REFUSAL):
            is_other_matter = len(sentence.stems - VERB_STEMS) >= 2 and not sentence.stems & thread.stems
            if is_other_matter:
                return None
        is_accepted = any(item.has_cue(Cue.ACCEPTANCE) for item in between)
        is_own_offer = last.has_cue(Cue.COMMITMENT) and sentence.has_cue(Cue.REFUSAL)
        return None if sentence.speaker == last.speaker or is_accepted or is_own_offer else thread


def collect_action_items(transcript: Transcript, scores: Scores) -> list[Thread]:
    return ActionItemCollector(transcript).collect(scores)
