"""Words an action item so that it can be understood without the conversation around it."""

import re
from datetime import date

from councilbook.drafting.assignees import find_owner_mention, remove_addressed_names
from councilbook.drafting.cues import Cue
from councilbook.drafting.due_dates import find_deadline
from councilbook.drafting.imperatives import NAMED_LEAD_IN, convert_to_imperative, extract_task
from councilbook.drafting.references import FORMULA_STEMS, VERB_STEMS, extract_task_stems, find_antecedent
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.wording import (
    capitalize_first,
    clean_speech,
    drop_trailing_clause,
    has_unresolved_pronoun,
)
from councilbook.drafting.words import extract_content_stems

MAX_PERSON_DISTANCE = 12
FIRST_STATEMENT_BONUS = 1.0
QUANTITY_STEMS = extract_content_stems(
    "two three four five six seven eight nine ten twelve couple bunch stack"
)
PERSON_VERB = r"(?:ask|call|catch|email|invite|phone|ring|see|teach|tell|text|visit|with)"
NAME_BY_PRONOUN = {
    re.compile(r"\bhim\b"): re.compile(r"\b(?:Brother|Elder|President|Mr\.) [A-Z]\w+|\bthe bishop\b"),
    re.compile(r"\bher\b(?= (?:to|an?|one|some|about|if|for|in|on|up|after|and)\b|$)"): re.compile(
        r"\b(?:Sister|Mrs\.) [A-Z]\w+"
    ),
    re.compile(rf"(?P<verb>\b{PERSON_VERB} )them\b"): re.compile(r"\b[Tt]he (?!\w+days)[A-Z]\w+s\b"),
}


def word_task(sentence: Sentence) -> str:
    owner = find_owner_mention(sentence)
    if owner and (lead_in := NAMED_LEAD_IN.match(predicate := sentence.text[owner.end_offset :])):
        imperative = convert_to_imperative(clean_speech(predicate[lead_in.end() :]))
        if imperative and " " in imperative:
            return drop_trailing_clause(imperative)
    return extract_task(remove_addressed_names(sentence))


def remove_deadline(text: str, meeting_date: date | None, due_date: date | None) -> str:
    """Remove the words that `due_date` replaces: "tomorrow" would mislead a later reader."""
    phrase = find_deadline(text, meeting_date) if meeting_date else None
    if phrase is None or phrase.due_date != due_date:
        return text
    return clean_speech(text[: phrase.start_offset].rstrip(" ,") + text[phrase.end_offset :]) or text


def extract_object_stems(task: str) -> frozenset[str]:
    return extract_content_stems(task) - VERB_STEMS - FORMULA_STEMS - QUANTITY_STEMS


def resolve_person(transcript: Transcript, sentence: Sentence, task: str) -> str:
    """Replace "him", "her" or "them" in `task` if exactly one person or family fits."""
    section = transcript.find_section(sentence)
    earlier = [sentence, *transcript.list_before(sentence, MAX_PERSON_DISTANCE)]
    texts = [remove_addressed_names(item) for item in earlier if item.index >= section.sentences[0].index]
    for pronoun, name_pattern in NAME_BY_PRONOUN.items():
        names = {name.replace("The ", "the ") for text in texts for name in name_pattern.findall(text)}
        if len(names) == 1 and not name_pattern.search(task) and (match := pronoun.search(task)):
            verb = match.groupdict().get("verb", "")
            return f"{task[: match.start()]}{verb}{names.pop()}{task[match.end() :]}"
    return task


def rate_task(task: str) -> float:
    """Rate how well `task` alone would read in minutes."""
    is_imperative = task.startswith("provide ") or convert_to_imperative(task) is not None
    return min(len(extract_object_stems(task)), 3) + 2 * is_imperative - 1.5 * has_unresolved_pronoun(task)


def add_context(transcript: Transcript, thread: Thread, sentence: Sentence, task: str) -> str:
    """Complete a task such as "send it" from the sentence that it refers to."""
    antecedent = find_antecedent(transcript, sentence, [*thread.sentences, *thread.superseded])
    if antecedent is None:
        return task
    quotation = f"“{capitalize_first(drop_trailing_clause(clean_speech(antecedent.text)))}”"
    is_empty_pledge = (
        sentence.has_cue(Cue.COMMITMENT, Cue.REQUEST) and not extract_task_stems(sentence) - FORMULA_STEMS
    )
    if not is_empty_pledge and not sentence.has_cue(Cue.VOLUNTEERING):
        return f"{task} ({quotation})"
    stated_task = word_task(antecedent)
    is_stated = antecedent.has_cue(Cue.NEED, Cue.OPEN_REQUEST) and rate_task(stated_task) >= 3
    return stated_task if is_stated else f"take care of this: {quotation}"


def word_action_item(
    transcript: Transcript, thread: Thread, meeting_date: date | None, due_date: date | None
) -> str:
    """Word the clearest statement of the task, preferring the first one to a reply or a recap."""
    statements = [*thread.superseded, *thread.sentences, *thread.restatements]
    task_by_sentence = {
        item: resolve_person(transcript, item, remove_deadline(word_task(item), meeting_date, due_date))
        for item in statements
    }

    def rate_statement(item: Sentence) -> float:
        position_bonus = FIRST_STATEMENT_BONUS * ((item is statements[0]) - (item in thread.restatements))
        return rate_task(task_by_sentence[item]) + position_bonus - 4 * item.has_cue(Cue.REFUSAL)

    best = max(statements, key=rate_statement)
    task = task_by_sentence[best]
    is_complete = extract_object_stems(task) and not has_unresolved_pronoun(task)
    return task if is_complete else add_context(transcript, thread, best, task)
