"""Finds the subjects that the meeting left for a later one."""

import re

from councilbook.drafting.cues import Cue
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.wording import clean_speech, extract_resolution
from councilbook.drafting.words import compute_overlap, extract_content_stems, join_alternatives

MAX_ANTECEDENT_DISTANCE = 5
DEFERRAL_STEMS = extract_content_stems("""
    table tabled defer postpone park parking shelve revisit circle wait talk discuss save hold leave push
    bring pick carry decide add agenda meeting council time later future year quarter real first top item
    ward january february march april june july august september october november december conversation
    discussion
""")
QUESTION_LEAD_IN_PHRASES = """
    (?:what|how) about, (?:were|are) we (?:going to|gonna) (?:get to|talk about|discuss),
    did we want to discuss, (?:can|could|should) we (?:talk about|discuss|get to),
    i (?:wanted|want) to (?:talk about|bring up|raise), we (?:still )?(?:need|have) to (?:talk about|discuss),
    we (?:didn't|never) g[eo]t to, do we have time for
"""
QUESTION_LEAD_IN = re.compile(rf"^.*?\b{join_alternatives(QUESTION_LEAD_IN_PHRASES)} ", re.IGNORECASE)


def get_subject_stems(sentence: Sentence) -> frozenset[str]:
    return sentence.stems - DEFERRAL_STEMS


def find_raised_subject(transcript: Transcript, sentence: Sentence) -> Sentence | None:
    earlier = [
        item for item in transcript.list_before(sentence, MAX_ANTECEDENT_DISTANCE) if get_subject_stems(item)
    ]
    raised = [item for item in earlier if item.is_question or item.has_cue(Cue.PROPOSAL, Cue.NEED)]
    return next(iter(raised or earlier), None)


def collect_future_topics(transcript: Transcript) -> list[Thread]:
    threads: list[Thread] = []
    for sentence in transcript.sentences:
        is_excluded = sentence.has_cue(Cue.QUOTATION, Cue.PAST) or sentence.index in transcript.prayer_indexes
        if is_excluded or not sentence.has_cue(Cue.DEFERRAL):
            continue
        stems = get_subject_stems(sentence)
        antecedent = None if stems else find_raised_subject(transcript, sentence)
        stems = get_subject_stems(antecedent) if antecedent else stems
        if stems and all(compute_overlap(stems, thread.stems) < 0.5 for thread in threads):
            threads.append(Thread([sentence], antecedent=antecedent))
    return threads


def word_future_topic(thread: Thread) -> str:
    if thread.antecedent:
        return QUESTION_LEAD_IN.sub("", clean_speech(thread.antecedent.text))
    return extract_resolution(thread.sentences[0].text)
