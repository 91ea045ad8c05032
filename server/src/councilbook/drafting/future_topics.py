"""Finds the subjects that the meeting left for a later one."""

import re

from councilbook.drafting.cues import Cue
from councilbook.drafting.cues.fragments import LATER, MONTH
from councilbook.drafting.linear_model import Scores
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.vocabulary import MONTHS, parse_words
from councilbook.drafting.wording import clean_speech
from councilbook.drafting.words import compute_overlap, extract_content_stems, join_alternatives

MAX_ANTECEDENT_DISTANCE = 5
DEFERRAL_STEMS = extract_content_stems("""
    table tabled defer postpone park shelve revisit circle wait talk discuss save hold leave push bring pick
    carry decide add agenda meeting council time later future quarter real first top item conversation
    discussion wanted half hour minutes devote figure start sit suggest promise proper main bigger topic
    remind soon love raise january february march april june july august september october november december
    holidays weren't
""")
# These belong to the occasion in "next meeting", and to the subject in "teacher council".
MEETING_STEMS = extract_content_stems("meeting council")
CONNECTORS = parse_words("the a an our of and for to")
PARTICLES = parse_words("out up")
EDGE_CONNECTORS = re.compile(r"^(?:(?:of|and|for|to) )+|(?: (?:the|a|an|our|of|and|for|to))+$")
OCCASIONS = rf"""
    {LATER}, next week, (?:(?<=in )|(?<=until )){MONTH},
    (?:(?<=in the )|(?<=until the ))(?:spring|summer|fall|winter), after the \w+
"""
OCCASION = re.compile(rf"\b{join_alternatives(OCCASIONS)}\b", re.IGNORECASE)


def get_subject_stems(sentence: Sentence) -> frozenset[str]:
    return sentence.stems - DEFERRAL_STEMS


def find_raised_subject(transcript: Transcript, sentence: Sentence) -> Sentence | None:
    earlier = [
        item for item in transcript.list_before(sentence, MAX_ANTECEDENT_DISTANCE) if get_subject_stems(item)
    ]
    raised = [item for item in earlier if item.is_question or item.has_cue(Cue.PROPOSAL, Cue.NEED)]
    return next(iter(raised or earlier), None)


def collect_future_topics(transcript: Transcript, scores: Scores) -> list[Thread]:
    threads: list[Thread] = []
    for sentence in transcript.sentences:
        if scores[sentence.index] <= 0:
            continue
        stems = get_subject_stems(sentence)
        antecedent = None if stems else find_raised_subject(transcript, sentence)
        stems = get_subject_stems(antecedent) if antecedent else stems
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
    longest_run = max(runs, key=lambda run: len(extract_content_stems(" ".join(run))))
    return EDGE_CONNECTORS.sub("", " ".join(longest_run))


def word_future_topic(thread: Thread) -> str:
    """Return the subject and, where one was named, the occasion: "the youth budget (next meeting)"."""
    deferral = thread.sentences[0]
    subject = extract_subject((thread.antecedent or deferral).text)
    occasion = OCCASION.search(clean_speech(deferral.text).lower())
    if occasion is None or not subject or occasion[0] in subject.lower():
        return subject
    return f"{subject} ({' '.join(word.title() if word in MONTHS else word for word in occasion[0].split())})"
