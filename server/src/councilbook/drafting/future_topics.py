"""Finds the subjects that the meeting left for a later one."""

import re

from councilbook.drafting.cues import Cue
from councilbook.drafting.cues.fragments import LATER, MONTH
from councilbook.drafting.linear_model import Scores
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.vocabulary import MONTHS, parse_words
from councilbook.drafting.wording import clean_speech, drop_trailing_clause
from councilbook.drafting.words import compute_overlap, extract_content_stems, join_alternatives

MAX_ANTECEDENT_DISTANCE = 5
DEFERRAL_STEMS = extract_content_stems("""
    table tabled defer postpone park shelve revisit circle wait talk discuss save hold leave push bring pick
    carry decide goes plan month months add agenda meeting council time later future quarter real first top
    item conversation discussion wanted half hour minutes devote figure start sit suggest promise proper
    main bigger topic remind soon love raise january february march april june july august september october
    november december holidays weren't
""")
# These belong to the occasion in "next meeting", and to the subject in "teacher council".
MEETING_STEMS = extract_content_stems("meeting council")
CONNECTORS = parse_words("the a an our of and for to")
PARTICLES = parse_words("out up")
EDGE_CONNECTORS = re.compile(r"^(?:(?:of|and|for|to) )+|(?: (?:the|a|an|our|of|and|for|to))+$")
BACK_REFERENCE = re.compile(r"\b(?:it|that|this)\b")
SUBJECT_INTRODUCTION = re.compile(r"\b(?:about|over|discuss|to|had|table|need) $")
OCCASIONS = rf"""
    {LATER}, next week, (?:(?<=in )|(?<=until )){MONTH},
    (?:(?<=in the )|(?<=until the ))(?:spring|summer|fall|winter), after the \w+
"""
OCCASION = re.compile(rf"\b{join_alternatives(OCCASIONS)}\b", re.IGNORECASE)


def get_subject_stems(sentence: Sentence) -> frozenset[str]:
    return sentence.stems - DEFERRAL_STEMS


def names_own_subject(deferral: Sentence) -> bool:
    """Return whether `deferral` says what it postpones: "table the budget", but not "table that"."""
    text = clean_speech(deferral.text).lower()
    subject = extract_subject(deferral.text).lower()
    if not extract_content_stems(subject) - DEFERRAL_STEMS:
        return False
    lead_up = text.partition(subject)[0]
    is_introduced = SUBJECT_INTRODUCTION.search(lead_up) if lead_up else " " in subject
    return bool(is_introduced) or not BACK_REFERENCE.search(text)


def find_raised_subject(transcript: Transcript, deferral: Sentence) -> Sentence | None:
    """Return the sentence that raised the postponed subject, which is usually another speaker's."""
    earlier = [
        item for item in transcript.list_before(deferral, MAX_ANTECEDENT_DISTANCE) if get_subject_stems(item)
    ]

    def rate_candidate(candidate: Sentence) -> float:
        is_raised = candidate.is_question or candidate.has_cue(Cue.PROPOSAL, Cue.NEED)
        return (
            is_raised + 2 * (candidate.speaker != deferral.speaker) - 0.4 * (deferral.index - candidate.index)
        )

    return max(earlier, key=rate_candidate, default=None)


def collect_future_topics(transcript: Transcript, scores: Scores) -> list[Thread]:
    threads: list[Thread] = []
    for sentence in transcript.sentences:
        if scores[sentence.index] <= 0:
            continue
        antecedent = None if names_own_subject(sentence) else find_raised_subject(transcript, sentence)
        stems = get_subject_stems(antecedent or sentence)
        if stems and all(compute_overlap(stems, thread.stems) < 0.5 for thread in threads):
            threads.append(Thread([sentence], antecedent=antecedent))
    return threads


def extract_subject(text: str) -> str:
    """Return the longest run of words in `text` that is not about postponing, such as "the youth budget"."""
    runs: list[list[str]] = [[]]
    for word in OCCASION.sub(",", clean_speech(text)).split():
        bare_word = word.strip(",.?!")
        is_subject = bool(extract_content_stems(bare_word) - (DEFERRAL_STEMS - MEETING_STEMS))
        if is_subject or bare_word.lower() in CONNECTORS or (runs[-1] and bare_word in PARTICLES):
            runs[-1].append(bare_word)
        if bare_word != word or runs[-1][-1:] != [bare_word]:
            runs.append([])
    longest_run = max(reversed(runs), key=lambda run: len(extract_content_stems(" ".join(run))))
    return EDGE_CONNECTORS.sub("", " ".join(longest_run))


def word_future_topic(thread: Thread) -> str:
    """Return the subject and, where one was named, the occasion: "the youth budget (next meeting)"."""
    deferral = thread.sentences[0]
    subject = extract_subject((thread.antecedent or deferral).text)
    if thread.antecedent and not thread.antecedent.is_question and len(extract_content_stems(subject)) < 2:
        subject = drop_trailing_clause(clean_speech(thread.antecedent.text))
    occasion = OCCASION.search(clean_speech(deferral.text).lower())
    if occasion is None or not subject or occasion[0] in subject.lower():
        return subject
    return f"{subject} ({' '.join(word.title() if word in MONTHS else word for word in occasion[0].split())})"
