"""Works out what a sentence is about when it only says "it" or "that"."""

from collections.abc import Sequence
from functools import lru_cache

from councilbook.drafting.cues import Cue
from councilbook.drafting.imperatives import extract_task
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.vocabulary import LIGHT_VERBS, TASK_VERBS, WEEKDAYS, parse_words
from councilbook.drafting.wording import has_unresolved_pronoun
from councilbook.drafting.words import extract_content_stems, select_content_stems, stem_word

MAX_ANTECEDENT_DISTANCE = 6
MAX_PROPOSAL_DISTANCE = 12
PLURAL_PRONOUNS = parse_words("them those they these")
DETERMINERS = parse_words("the a an")
VERB_STEMS = select_content_stems(TASK_VERBS)
LIGHT_VERB_STEMS = select_content_stems(LIGHT_VERBS)
FORMULA_STEMS = extract_content_stems("""
    agreed approved carried carries decided decision final hearing none motion official passes plan settled
    settles sold unanimous ordered lock feels sounds works scratch strike forget change reverse undo scrap
    recommendation adopted ayes stand wonderful happy glad problem ready easy absolutely
""")


@lru_cache(maxsize=1024)
def extract_task_stems(sentence: Sentence) -> frozenset[str]:
    return (extract_content_stems(extract_task(sentence.text)) & sentence.stems) - LIGHT_VERB_STEMS


def get_subject_stems(sentence: Sentence) -> frozenset[str]:
    """Return what `sentence` is about, including weekdays, which often tell two options apart."""
    return (sentence.stems - FORMULA_STEMS) | frozenset(WEEKDAYS).intersection(sentence.words)


def get_thread_stems(thread: Thread) -> frozenset[str]:
    return thread.stems.union(*map(get_subject_stems, thread.sentences))


def is_vague(sentence: Sentence) -> bool:
    """Return whether `sentence` leaves its task to an earlier one, as "I'll send it" does."""
    stems = extract_task_stems(sentence) - FORMULA_STEMS
    if sentence.has_cue(Cue.VOLUNTEERING) or not stems:
        return True
    return has_unresolved_pronoun(extract_task(sentence.text)) and len(stems - VERB_STEMS) <= 1


def rate_antecedent(candidate: Sentence, sentence: Sentence) -> float:
    """Rate `candidate` as the sentence that a pronoun in `sentence` refers to."""
    is_remark = candidate.words[0] in ("i", "that", "it") or has_unresolved_pronoun(candidate.text)
    is_plural = not PLURAL_PRONOUNS.isdisjoint(sentence.words)
    has_plural = any(word.endswith("s") and stem_word(word) in candidate.stems for word in candidate.words)
    return (
        1.5 * candidate.has_cue(Cue.NEED, Cue.OPEN_REQUEST, Cue.REQUEST)
        + 2.0 * (len(candidate.stems) >= 2)
        + 1.0 * (is_plural and has_plural)
        + 1.0 * (not DETERMINERS.isdisjoint(candidate.words))
        + 0.5 * (candidate.speaker == sentence.speaker)
        - 1.0 * is_remark
        - 1.0 * candidate.has_cue(Cue.CONCLUSION, Cue.RATIFICATION, Cue.CONSENSUS_CHECK)
        - 0.6 * (sentence.index - candidate.index)
    )


def find_antecedent(
    transcript: Transcript, sentence: Sentence, exchange: Sequence[Sentence] = ()
) -> Sentence | None:
    """Return the earlier sentence of the agenda item that `sentence` refers to, favoring its `exchange`."""
    asides = (Cue.THANKS, Cue.QUOTED_PLEDGE, Cue.REFUSAL, Cue.PROCEDURE)
    first_index = transcript.find_section(sentence).sentences[0].index
    candidates = [
        item
        for item in transcript.list_before(sentence, MAX_ANTECEDENT_DISTANCE)
        if item.stems - FORMULA_STEMS - VERB_STEMS and not item.has_cue(*asides) and item.index >= first_index
    ]
    return max(
        candidates, key=lambda item: rate_antecedent(item, sentence) + (item in exchange), default=None
    )


def find_proposal(transcript: Transcript, sentence: Sentence) -> Sentence | None:
    """Return what "let's do that" in `sentence` agrees to, passing over a motion that failed."""
    statements = []
    is_failed = False
    for item in transcript.list_before(sentence, MAX_PROPOSAL_DISTANCE):
        if is_failed or item.has_cue(Cue.FAILED_VOTE):
            is_failed = not item.has_cue(Cue.MOTION)
        elif get_subject_stems(item) and not item.has_cue(Cue.CONSENSUS_CHECK, Cue.AGREEMENT):
            statements.append(item)
    proposals = [item for item in statements if item.has_cue(Cue.PROPOSAL, Cue.RESOLUTION, Cue.MOTION)]
    return next(iter(proposals or statements), None)
