"""Finds the subjects that the meeting left for a later one."""

import re

from councilbook.drafting.assignees import remove_addressed_names
from councilbook.drafting.cues import Cue
from councilbook.drafting.cues.fragments import LATER, MONTH
from councilbook.drafting.linear_model import Scores
from councilbook.drafting.noun_phrases import match_noun_phrase
from councilbook.drafting.pronouns import generate_topic_phrases, list_context
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.wording import (
    capitalize_first,
    clean_speech,
    compile_pattern,
    has_unresolved_pronoun,
)
from councilbook.drafting.words import compute_overlap, extract_content_stems, join_alternatives

MAX_ANTECEDENT_DISTANCE = 5
MAX_MENTION_DISTANCE = 3
MAX_STATEMENT_WORD_COUNT = 10
MAX_SUBJECT_OVERLAP = 0.5
POSTPONING_CUES = (Cue.DEFERRAL, Cue.POSTPONED_DISCUSSION, Cue.UNREACHED_ITEM, Cue.LATER_MEETING, Cue.DAY)
DEFERRAL_STEMS = extract_content_stems(f"""
    agenda meeting council time later future quarter real first top item conversation discussion question
    minutes months proper main bigger topic list sense half hour idea problem rest {MONTH}
""")
OCCASIONS = rf"""
    {LATER}, next week, (?:(?<=in )|(?<=until )|(?<=for )){MONTH},
    (?:(?<=in the )|(?<=until the ))(?:spring|summer|fall|winter), after the \w+
"""
OCCASION = compile_pattern(rf"\b{join_alternatives(OCCASIONS)}\b")
MONTH_NAME = compile_pattern(rf"\b{MONTH}")
# Verbs whose object is a subject of discussion wherever they occur.
DISCUSSION_VERBS = """
    (?:talk|speak|think|ask|asked|know) about, discuss, go over,
    (?:n't|not|never|we'll|not going to) (?:get|got) (?:to|into), bring up, take up, look at,
    (?:come|circle) back to, turn to, revisit, table, postpone, defer, (?:what|how) about, consider, cover,
    decide on, figure out, plan(?= the| an?| our), start (?:on|with), question of,
    (?:had|have)(?= .* (?:down|on (?:here|the|my|our)))
"""
# Verbs whose object is the subject only in the sentence that postpones it.
POSTPONING_VERBS = "save, push, put, hold, leave, park, shelve, move, carry, keep, do, make, meeting to"
DISCUSSION_OBJECT = compile_pattern(rf"(?:\b|(?=n't)){join_alternatives(DISCUSSION_VERBS)} ")
POSTPONED_OBJECT = compile_pattern(rf"\b{join_alternatives(POSTPONING_VERBS)} ")
POSTPONED_SUBJECT = compile_pattern(
    r"(?P<subject>[^,]+?) (?:can (?:wait|keep|hold)|will (?:have to|keep)|we(?:'ll| can)"
    r"|is (?:postponed|tabled|deferred|for|an?))\b"
)
OPEN_QUESTION = compile_pattern(r"\b(?:(?:do|did) we (?:want|need) to|(?:should|shall|can|could) we) ([^,]+)")
PHRASE_LINK = re.compile(r" (?:of|for|about|and)? ?")
ARTICLE = compile_pattern(r"\b(?:the|an?) |^that ")
LEADING_WORDS = compile_pattern(r"^(?:.*, )?(?:and |also )*")


def match_subject(text: str) -> str | None:
    """Return the noun phrase that starts `text`, with its complement: "rides for girls camp"."""
    text = OCCASION.sub(",", text)
    subject = match_noun_phrase(text)
    if subject and (link := PHRASE_LINK.match(text, len(subject))):
        complement = match_noun_phrase(text[link.end() :])
        subject += link[0] + complement if extract_content_stems(complement) - DEFERRAL_STEMS else ""
    return subject if extract_content_stems(subject) - DEFERRAL_STEMS else None


def find_object(verb_pattern: re.Pattern[str], text: str) -> str | None:
    subjects = (match_subject(text[match.end() :]) for match in verb_pattern.finditer(text))
    return next(filter(None, subjects), None)


def find_own_subject(deferral: Sentence) -> str | None:
    """Return what `deferral` postpones, if it says so: "table the budget", but not "table that"."""
    text = clean_speech(remove_addressed_names(deferral))
    *earlier_clauses, _ = text.split(", ")
    waiting = POSTPONED_SUBJECT.match(text)
    return (
        find_object(DISCUSSION_OBJECT, text)
        or find_object(POSTPONED_OBJECT, text)
        or (match_subject(waiting["subject"]) if waiting and not deferral.has_cue(Cue.IMPERATIVE) else None)
        or next(filter(None, map(match_subject, generate_topic_phrases(", ".join(earlier_clauses)))), None)
    )


def find_raised_subject(sentence: Sentence) -> str | None:
    """Return the subject that `sentence` explicitly puts before the meeting."""
    text = clean_speech(remove_addressed_names(sentence))
    if subject := find_object(DISCUSSION_OBJECT, text):
        return subject
    if (question := OPEN_QUESTION.search(text)) and len(extract_content_stems(question[1])) >= 2:
        return f"whether to {question[1]}"
    fragment = LEADING_WORDS.sub("", text)
    return fragment if sentence.is_question and match_subject(fragment) == fragment else None


def find_mentioned_subject(sentence: Sentence) -> str | None:
    """Return what `sentence` asks or reports about, or all of a short statement that stands alone."""
    text = clean_speech(remove_addressed_names(sentence))
    phrases = [text[match.start() :] for match in ARTICLE.finditer(text)]
    phrases += generate_topic_phrases(text)
    if subject := next(filter(None, map(match_subject, phrases)), None):
        return subject
    is_standalone = len(sentence.stems) >= 2 and not has_unresolved_pronoun(text)
    return text if is_standalone and len(sentence.words) <= MAX_STATEMENT_WORD_COUNT else None


def find_subject(transcript: Transcript, deferral: Sentence) -> tuple[str, Sentence] | None:
    """Return the postponed subject and the sentence that names it, trying the most explicit wording first."""
    if subject := find_own_subject(deferral):
        return subject, deferral
    earlier: list[Sentence] = []
    for sentence in list_context(transcript, deferral, MAX_ANTECEDENT_DISTANCE)[1:]:
        if sentence.has_cue(Cue.THANKS, Cue.TASK_PLEDGE):
            break
        earlier.append(sentence)
    other_speakers = [item for item in earlier[:MAX_MENTION_DISTANCE] if item.speaker != deferral.speaker]
    for find, sentences in ((find_raised_subject, earlier), (find_mentioned_subject, other_speakers[:2])):
        for sentence in sentences:
            if subject := find(sentence):
                return subject, sentence
    section = transcript.find_section(deferral)
    is_whole_item = deferral.index - section.sentences[0].index <= len(earlier) and not any(
        item.has_cue(Cue.GROUP_PLAN, Cue.NEED) for item in earlier
    )
    return (section.subject, deferral) if section.subject and is_whole_item else None


def collect_future_topics(transcript: Transcript, scores: Scores) -> list[Thread]:
    threads: list[Thread] = []
    known_stems: list[frozenset[str]] = []
    for sentence in transcript.sentences:
        is_selected = scores[sentence.index] > 0 and sentence.has_cue(*POSTPONING_CUES)
        if is_selected and (found := find_subject(transcript, sentence)):
            stems = extract_content_stems(found[0])
            if all(compute_overlap(stems, other) <= MAX_SUBJECT_OVERLAP for other in known_stems):
                threads.append(Thread([sentence], antecedent=found[1]))
                known_stems.append(stems)
    return threads


def word_future_topic(transcript: Transcript, deferral: Sentence) -> str | None:
    """Return the subject and, where one was named, the occasion: "the youth budget (next meeting)"."""
    found = find_subject(transcript, deferral)
    occasion = OCCASION.search(clean_speech(deferral.text).lower())
    if found is None or occasion is None:
        return found[0] if found else None
    return f"{found[0]} ({MONTH_NAME.sub(lambda month: capitalize_first(month[0]), occasion[0])})"
