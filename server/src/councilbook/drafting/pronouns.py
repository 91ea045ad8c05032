"""Replaces a pronoun in a task by the person or thing that it refers to, when only one fits."""

import re
from collections.abc import Iterator
from itertools import product

from councilbook.drafting.assignees import remove_addressed_names
from councilbook.drafting.cues import Cue
from councilbook.drafting.imperatives import find_task
from councilbook.drafting.noun_phrases import (
    is_concrete,
    is_person,
    is_plural,
    make_definite,
    match_noun_phrase,
)
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Transcript
from councilbook.drafting.vocabulary import parse_words
from councilbook.drafting.wording import clean_speech, compile_pattern, has_unresolved_pronoun
from councilbook.drafting.words import extract_content_stems, join_alternatives

PERSON_DISTANCES = (3, 10)
MAX_REFERENT_DISTANCE = 3
MAX_PROBLEM_DISTANCE = 4
MAX_VISIT_DISTANCE = 5
CLOSING_CUES = (Cue.THANKS, Cue.TRANSITION, Cue.PROCEDURE)
PERSON_VERBS = sorted(parse_words("ask call catch email invite let phone remind ring teach tell text visit"))
# A first name counts only as the subject of a sentence that "he" or "she" then continues.
FIRST_NAME = (
    r"(?:^|(?<=[.?!] )|(?<=ow's ))[A-Z][a-z]+"
    r"(?=(?:(?:'s| is| has| hasn't| was) [^.?!]*)?[.?] (?:\w+ \w+\. )?{pronoun}\b)"
)
VISIT = re.compile(
    r"(?:swing|stop|drop|go|head|run)(?: by| in| over)?(?: there)?(?: on (?:my|the) way.*)?(?=$| and )"
)
VISITED_PERSON = re.compile(r"\b(?:Brother|Sister) [A-Z]\w+|\b[Tt]he (?!\w+days)[A-Z]\w+s\b")
MALE_NAME = rf"\b(?:Brother|Elder|President|Mr\.) [A-Z]\w+|\bthe bishop\b|{FIRST_NAME.format(pronoun='He')}"
FEMALE_NAME = rf"\b(?:Sister|Mrs\.) [A-Z]\w+|{FIRST_NAME.format(pronoun='She')}"
GROUP_NOUNS = (
    "advisers, bishops, boys, deacons, elders, girls, kids, missionaries, parents, priests, teachers"
)
GROUP_NAME = rf"\b[Tt]he (?:(?!\w+days)[A-Z]\w+s|{join_alternatives(GROUP_NOUNS)})\b(?!')"
OBJECT_HER = r"her(?= (?:to|an?|one|some|about|if|for|in|on|up|out|after|and|know)\b|$)"
PERSONAL_THEM = "|".join(f"(?<={verb} )them" for verb in (*PERSON_VERBS, "with", "to"))
NAME_BY_PRONOUN = {
    re.compile(r"\b(?:him|he)\b(?!')"): re.compile(MALE_NAME),
    re.compile(rf"\b(?:she|{OBJECT_HER})\b(?!')"): re.compile(FEMALE_NAME),
    re.compile(rf"\b(?:{PERSONAL_THEM}|(?:(?<=if )|(?<=whether ))they)\b"): re.compile(GROUP_NAME),
}
DIRECT_OBJECT = re.compile(
    r"(?P<verb>(?:take care of|[\w-]+(?: (?:to|into|at|on|through|over))?) )"
    r"(?P<pronoun>it|them|(?:that|this|those|these)(?: ones?)?)(?![\w'])(?P<particle> (?:up|out)(?=$| and))?"
)
# In these, the pronoun stands for a whole plan and not for one of its nouns.
PLAN_REFERENCE = re.compile(
    r"(?:announce|mention|confirm|explain|discuss|figure) |\w+ \w+ (?:by the bishop|by [A-Z]|along|up with)"
)
PREPOSITIONAL_PRONOUN = re.compile(r"(?:(?<= on )|(?<= in )|(?<= at )|(?<= about ))(?:it|that)$")
CLAUSE_BOUNDARY = re.compile(r", (?:and |but |so )?| (?:and|but|so) ")
PREDICATE = re.compile(
    r"(?:'s| (?:is|are|was|were|has|have|needs?|keeps?|came|comes?|should|will|can|never|still)(?:n't)?)\b"
)
PROBLEM_STATES = """
    broken, out, leaking, a mess, due, overdue, missing, dead, dull, empty, wrong, loose, stuck, expired,
    clogged, jammed, cracked, not working, acting up, falling apart, outstanding
"""
PROBLEM_PREDICATE = re.compile(
    r"(?: (?:in|on|over|by|at) the \w+(?: \w+)?)?(?:'s| is| are| keeps)(?: still| all)? "
    rf"{join_alternatives(PROBLEM_STATES)}\b"
)
NEED_PHRASES = """
    needs?, wants?, out of, low on, (?:should|ought to) get, should be, (?:whatever|what) happened to,
    there's, there is, what about, if we had
"""
NEEDED_OBJECT = compile_pattern(rf"\b{join_alternatives(NEED_PHRASES)} (?!to )")


def generate_topic_phrases(text: str) -> Iterator[str]:
    """Yield the noun phrases that `text` is about: what is needed, a task's object, or a clause's subject."""
    text = clean_speech(text)
    needs = (match_noun_phrase(text[match.end() :]) for match in NEEDED_OBJECT.finditer(text))
    yield from (phrase for phrase in needs if " " in phrase or not phrase.endswith("ing"))
    if task := find_task(text):
        yield match_noun_phrase(task.partition(" ")[2])
    for clause in CLAUSE_BOUNDARY.split(text):
        subject = match_noun_phrase(clause)
        if " " in subject and PREDICATE.match(clause, len(subject)):
            yield subject


def list_context(transcript: Transcript, sentence: Sentence, count: int) -> list[Sentence]:
    """Return `sentence` and up to `count` earlier ones of its agenda item, nearest first."""
    first_index = transcript.find_section(sentence).sentences[0].index
    return [sentence, *transcript.list_before(sentence, min(count, sentence.index - first_index))]


def generate_referents(transcript: Transcript, sentence: Sentence) -> Iterator[str]:
    """Yield what a pronoun in `sentence` can mean, nearest first, back to the end of the previous matter."""
    for item in list_context(transcript, sentence, MAX_REFERENT_DISTANCE):
        is_other_task = item.speaker != sentence.speaker and item.has_cue(Cue.COMMITMENT)
        if is_other_task or (item is not sentence and item.has_cue(*CLOSING_CUES)):
            return
        if item.has_cue(Cue.OBJECTION, Cue.COUNTERFACTUAL, Cue.REFUSAL):
            continue
        phrases = generate_topic_phrases(remove_addressed_names(item))
        yield from (phrase for phrase in phrases if phrase and is_concrete(phrase))


def find_reported_problem(transcript: Transcript, sentence: Sentence) -> str | None:
    """Return the thing that was just reported as faulty or due: "the step stool is broken"."""
    for item in list_context(transcript, sentence, MAX_PROBLEM_DISTANCE):
        if item is not sentence and item.has_cue(*CLOSING_CUES):
            break
        for clause in CLAUSE_BOUNDARY.split(clean_speech(remove_addressed_names(item))):
            subject = match_noun_phrase(clause)
            if " " in subject and not is_person(subject) and PROBLEM_PREDICATE.match(clause, len(subject)):
                return make_definite(subject)
    return None


def resolve_person(transcript: Transcript, sentence: Sentence, text: str) -> str:
    """Replace a personal pronoun in `text` if only one name fits, nearby or else further back."""
    for distance, (pronoun, name_pattern) in product(PERSON_DISTANCES, NAME_BY_PRONOUN.items()):
        if pronoun.search(text) and not name_pattern.search(text):
            context = reversed(list_context(transcript, sentence, distance))
            names = name_pattern.findall(" ".join(remove_addressed_names(item).strip() for item in context))
            unique_names = {name.replace("The ", "the ") for name in names if extract_content_stems(name)}
            if len(unique_names) == 1:
                return pronoun.sub(unique_names.pop(), text, count=1)
    return text


def resolve_visit(transcript: Transcript, sentence: Sentence, task: str) -> str:
    """Turn "stop by" into a visit to the person or family who was named last."""
    if visit := VISIT.match(task):
        for item in list_context(transcript, sentence, MAX_VISIT_DISTANCE):
            if name := VISITED_PERSON.search(remove_addressed_names(item)):
                return f"visit {name[0].replace('The ', 'the ')}{task[visit.end() :]}"
    return task


def resolve_object(transcript: Transcript, sentence: Sentence, task: str) -> str:
    """Replace the direct object of `task` by the nearest phrase that agrees with it in number and animacy."""
    match = DIRECT_OBJECT.match(task)
    if match is None or PLAN_REFERENCE.match(task) or not has_unresolved_pronoun(task):
        return task
    expects_plural = match["pronoun"].startswith(("them", "those", "these"))
    expects_person = match["pronoun"] == "them" and match["verb"].strip() in PERSON_VERBS
    for phrase in filter(
        None, [find_reported_problem(transcript, sentence), *generate_referents(transcript, sentence)]
    ):
        is_repeated = extract_content_stems(phrase) & extract_content_stems(task)
        if (is_plural(phrase), is_person(phrase)) == (expects_plural, expects_person) and not is_repeated:
            verb = match["verb"].strip() + (match["particle"] or "")
            return f"{verb} {make_definite(phrase)}{task[match.end() :]}"
    return task


def resolve_pronouns(transcript: Transcript, sentence: Sentence, task: str) -> str:
    for resolve in (resolve_person, resolve_visit, resolve_object):
        task = resolve(transcript, sentence, task)
    if PREPOSITIONAL_PRONOUN.search(task) and (problem := find_reported_problem(transcript, sentence)):
        return PREPOSITIONAL_PRONOUN.sub(problem, task)
    return task
