"""Works out what a sentence is about when it only says "it" or "that"."""

from functools import lru_cache

from councilbook.drafting.cues import Cue
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Transcript
from councilbook.drafting.vocabulary import LIGHT_VERBS, TASK_VERBS, WEEKDAYS
from councilbook.drafting.wording import extract_task, has_unresolved_pronoun
from councilbook.drafting.words import extract_content_stems, select_content_stems

MAX_ANTECEDENT_DISTANCE = 6
MAX_PROPOSAL_DISTANCE = 8
VERB_STEMS = select_content_stems(TASK_VERBS)
LIGHT_VERB_STEMS = select_content_stems(LIGHT_VERBS)
FORMULA_STEMS = extract_content_stems("""
    agreed approved carried carries decided decision final hearing none motion official passes plan settled
    settles sold unanimous ordered lock feels sounds works scratch strike forget change reverse undo scrap
    happy glad problem ready easy absolutely
""")


@lru_cache(maxsize=1024)
def extract_task_stems(sentence: Sentence) -> frozenset[str]:
    return (extract_content_stems(extract_task(sentence.text)) & sentence.stems) - LIGHT_VERB_STEMS


def get_subject_stems(sentence: Sentence) -> frozenset[str]:
    """Return what `sentence` is about, including weekdays, which often tell two options apart."""
    return (sentence.stems - FORMULA_STEMS) | frozenset(WEEKDAYS).intersection(sentence.words)


def is_vague(sentence: Sentence) -> bool:
    """Return whether `sentence` leaves its task to an earlier one, as "I'll send it" does."""
    stems = extract_task_stems(sentence) - FORMULA_STEMS
    if sentence.has_cue(Cue.VOLUNTEERING) or not stems:
        return True
    return has_unresolved_pronoun(extract_task(sentence.text)) and len(stems - VERB_STEMS) <= 1


def introduces_subject(sentence: Sentence) -> bool:
    is_remark = sentence.words[0] in ("i", "that") or has_unresolved_pronoun(sentence.text)
    return len(sentence.stems) >= 2 and not is_remark


def find_antecedent(transcript: Transcript, sentence: Sentence) -> Sentence | None:
    """Return the nearest earlier sentence that states a need, or else the nearest with a subject."""
    earlier = transcript.list_before(sentence, MAX_ANTECEDENT_DISTANCE)
    asides = (Cue.THANKS, Cue.QUOTED_PLEDGE, Cue.REFUSAL, Cue.PROCEDURE)
    section = transcript.find_section(sentence)
    candidates = [
        item
        for item in earlier
        if item.stems - FORMULA_STEMS
        and not item.has_cue(*asides)
        and item.index >= section.sentences[0].index
    ]
    needs = [
        item
        for item in candidates
        if item.has_cue(Cue.OPEN_REQUEST) or (item.has_cue(Cue.NEED) and "should" not in item.words)
    ]
    subjects = [item for item in candidates if introduces_subject(item)]
    return next(iter(needs or subjects or candidates), None)


def find_proposal(transcript: Transcript, sentence: Sentence) -> Sentence | None:
    """Return what "let's do that" in `sentence` agrees to."""
    earlier = [
        item for item in transcript.list_before(sentence, MAX_PROPOSAL_DISTANCE) if get_subject_stems(item)
    ]
    statements = [item for item in earlier if not item.has_cue(Cue.CONSENSUS_CHECK, Cue.AGREEMENT)]
    proposals = [item for item in statements if item.has_cue(Cue.PROPOSAL, Cue.RESOLUTION)]
    return next(iter(proposals or statements), None)
