"""Words an action item so that it can be understood without the conversation around it."""

import re
from datetime import date

from councilbook.drafting.assignees import find_owner_mention, remove_addressed_names
from councilbook.drafting.cues import Cue
from councilbook.drafting.due_dates import find_deadline
from councilbook.drafting.imperatives import find_named_task, find_task
from councilbook.drafting.pronouns import CLOSING_CUES, find_reported_problem, list_context, resolve_pronouns
from councilbook.drafting.references import FORMULA_STEMS, LIGHT_VERB_STEMS
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.wording import clean_speech, has_unresolved_pronoun
from councilbook.drafting.words import extract_content_stems

MAX_REQUEST_DISTANCE = 3
FIRST_STATEMENT_BONUS = 1.0
NON_OBJECT_STEMS = extract_content_stems(
    "two three four five six seven eight nine ten twelve couple bunch stack first early home"
)
# These stand in for a verb that was not spoken, so a statement with its own verb reads better.
SUPPLIED_VERBS = ("arrange for ", "provide ", "take care of ")
EMPTY_PLEDGE = re.compile(
    r"(?:do|have|take|handle|cover|take care of|make sure of) (?:it|that|this|one|them)\b"
)


def word_task(sentence: Sentence) -> str | None:
    owner = find_owner_mention(sentence)
    named_task = find_named_task(sentence.text[owner.end_offset :]) if owner else None
    return named_task or find_task(remove_addressed_names(sentence))


def remove_deadline(text: str, meeting_date: date | None, due_date: date | None) -> str:
    """Remove the words that `due_date` replaces: "tomorrow" would mislead a later reader."""
    phrase = find_deadline(text, meeting_date) if meeting_date else None
    if phrase is None or phrase.due_date != due_date:
        return text
    return clean_speech(text[: phrase.start_offset].rstrip(" ,") + text[phrase.end_offset :]) or text


def extract_object_stems(task: str) -> frozenset[str]:
    stems = extract_content_stems(task.partition(" ")[2])
    return stems - LIGHT_VERB_STEMS - FORMULA_STEMS - NON_OBJECT_STEMS


def is_complete_task(task: str) -> bool:
    return bool(extract_object_stems(task)) and not has_unresolved_pronoun(task)


def rate_task(task: str) -> float:
    """Rate how well `task` alone would read in minutes."""
    object_count = min(len(extract_object_stems(task)), 3)
    return object_count + 2 * is_complete_task(task) - 1.5 * task.startswith(SUPPLIED_VERBS)


def list_answered_requests(transcript: Transcript, offer: Sentence) -> list[Sentence]:
    """Return the nearest open request or need that `offer` answers, as a list of at most one."""
    if offer.has_cue(Cue.VOLUNTEERING, Cue.COMMITMENT, Cue.REQUEST, Cue.ASSIGNMENT):
        for item in list_context(transcript, offer, MAX_REQUEST_DISTANCE)[1:]:
            if item.has_cue(Cue.TASK_PLEDGE, *CLOSING_CUES):
                break
            if item.has_cue(Cue.NEED, Cue.OPEN_REQUEST, Cue.REQUEST):
                return [item]
    return []


def word_action_item(
    transcript: Transcript, thread: Thread, meeting_date: date | None, due_date: date | None
) -> str | None:
    """Word the clearest statement of the task as an imperative, or return None if no task was stated."""
    statements = [*thread.superseded, *thread.sentences, *thread.restatements]

    def rate_statements(sentences: list[Sentence]) -> dict[str, float]:
        rating_by_task: dict[str, float] = {}
        for item in sentences:
            if not item.has_cue(Cue.REFUSAL) and (spoken_task := word_task(item)):
                spoken_task = remove_deadline(spoken_task, meeting_date, due_date)
                task = resolve_pronouns(transcript, item, spoken_task)
                bonus = FIRST_STATEMENT_BONUS * ((item is statements[0]) - (item in thread.restatements))
                rating_by_task.setdefault(task, rate_task(task) + bonus - 0.5 * (task != spoken_task))
        return rating_by_task

    rating_by_task = rate_statements(statements)
    if not any(task for task in rating_by_task if is_complete_task(task) and "care of" not in task):
        rating_by_task |= rate_statements(list_answered_requests(transcript, statements[0]))
    tasks = [task for task in rating_by_task if extract_content_stems(task) - LIGHT_VERB_STEMS]
    if tasks:
        return max(tasks, key=lambda task: rating_by_task[task])
    if problem := find_reported_problem(transcript, statements[0]):
        return f"take care of {problem}"
    if transcript.find_section(statements[0]).subject is None:
        return None
    return next((task for task in rating_by_task if " " in task and not EMPTY_PLEDGE.match(task)), None)
