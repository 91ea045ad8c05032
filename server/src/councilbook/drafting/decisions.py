"""Groups the sentences about one decision, and drops a decision that the meeting later reversed."""

from collections.abc import Sequence

from councilbook.drafting.cues import Cue
from councilbook.drafting.linear_model import Scores
from councilbook.drafting.links import extend_thread, find_linked_thread
from councilbook.drafting.references import find_proposal, get_subject_stems, get_thread_stems
from councilbook.drafting.resolutions import extract_resolution
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.vocabulary import parse_words
from councilbook.drafting.wording import has_unresolved_pronoun
from councilbook.drafting.words import normalize_words

MAX_REVERSAL_SEC = 90.0
MAX_REPLACEMENT_DISTANCE = 3
MAX_ASSENT_DISTANCE = 3
SETTLING_CUES = (Cue.GROUP_PLAN, Cue.RESOLUTION, Cue.RATIFICATION, Cue.REPLACEMENT, Cue.MOTION)
REMARK_WORDS = parse_words("i my because need needs")
ASSENT_CUES = (Cue.CONSENSUS_CHECK, Cue.AGREEMENT, Cue.RATIFICATION)


def find_reversed_thread(
    transcript: Transcript, threads: Sequence[Thread], sentence: Sentence
) -> Thread | None:
    """Return the decision that `sentence` names, or else a recent one that its next words replace."""
    earlier = [thread for thread in threads if thread.sentences[-1].index < sentence.index - 1]
    recent = [
        thread
        for thread in earlier
        if sentence.start_sec - thread.sentences[-1].end_sec <= MAX_REVERSAL_SEC
        and transcript.find_section(thread.sentences[-1]) is transcript.find_section(sentence)
    ]
    is_explicit = sentence.has_cue(Cue.REVERSAL)
    replacement = [sentence, *transcript.list_after(sentence, 2 if is_explicit else 0)]
    for statement in replacement:
        stems = get_subject_stems(statement)
        candidates = earlier if is_explicit else recent
        best = max(
            reversed(candidates), key=lambda thread: len(stems & get_thread_stems(thread)), default=None
        )
        if best and stems & get_thread_stems(best):
            return best
    if any(item.has_cue(Cue.DAY) for item in replacement):
        dated = [thread for thread in recent if any(item.has_cue(Cue.DAY) for item in thread.sentences)]
        if dated:
            return dated[-1]
    return recent[-1] if recent and is_explicit else None


def collect_decisions(transcript: Transcript, scores: Scores) -> list[Thread]:
    threads: list[Thread] = []
    reversal_index = -MAX_REPLACEMENT_DISTANCE - 1
    for sentence in transcript.sentences:
        is_selected = scores[sentence.index] > 0
        is_replaced = scores[sentence.index : sentence.index + MAX_REPLACEMENT_DISTANCE + 1].max() > 0
        is_reversal = (sentence.has_cue(Cue.REVERSAL) and is_replaced) or (
            sentence.has_cue(Cue.REPLACEMENT) and is_selected
        )
        is_repeated = sentence.index - reversal_index <= MAX_REPLACEMENT_DISTANCE
        if (
            is_reversal
            and not is_repeated
            and (thread := find_reversed_thread(transcript, threads, sentence))
        ):
            threads.remove(thread)
            reversal_index = sentence.index
        if not is_selected:
            continue
        proposal = None if get_subject_stems(sentence) else find_proposal(transcript, sentence)
        thread = next((item for item in threads if proposal in item.sentences), None)
        if thread is None and not sentence.has_cue(Cue.MOTION):
            thread = find_linked_thread(transcript, threads, sentence, "decision")
        if thread:
            extend_thread(transcript, thread, sentence)
        else:
            threads.append(Thread([sentence], antecedent=proposal))
    return [thread for thread in threads if is_settled(transcript, thread)]


def is_ruling(sentence: Sentence) -> bool:
    """Return whether `sentence` settles something, as opposed to asking, guessing, reporting or opining."""
    if sentence.is_question or (sentence.has_cue(Cue.HEDGE) and not sentence.has_cue(Cue.RATIFICATION)):
        return False
    words = normalize_words(extract_resolution(sentence.text))
    is_remark = sentence.has_cue(Cue.PAST) or not REMARK_WORDS.isdisjoint(words)
    return sentence.has_cue(*SETTLING_CUES, Cue.REVERSAL, Cue.CONCLUSION) or not is_remark


def is_settled(transcript: Transcript, thread: Thread) -> bool:
    """Return whether `thread` has a ruling, is repeated in a recap, or is a proposal that met with assent."""
    is_proposal = any(
        item.has_cue(Cue.PROPOSAL) and not item.has_cue(Cue.OBJECTION) for item in thread.sentences
    )
    replies = transcript.list_after(thread.sentences[-1], MAX_ASSENT_DISTANCE)
    is_agreed = is_proposal and any(
        item.has_cue(*ASSENT_CUES) and len(get_subject_stems(item) - thread.stems) <= 1 for item in replies
    )
    return is_agreed or bool(thread.restatements) or any(map(is_ruling, thread.sentences))


def find_decision_statement(thread: Thread, scores: Scores) -> Sentence:
    """Return the sentence of `thread` that best states its decision without the others."""

    def rate_statement(sentence: Sentence) -> float:
        return (
            min(len(get_subject_stems(sentence)), 4)
            + min(float(scores[sentence.index]), 3.0)
            + 4 * sentence.has_cue(Cue.MOTION)
            + sentence.has_cue(*SETTLING_CUES)
            - 2 * (sentence.is_question or sentence.has_cue(Cue.CONSENSUS_CHECK))
            - 2 * has_unresolved_pronoun(sentence.text)
        )

    statements = [item for item in thread.sentences if get_subject_stems(item)]
    return max(statements, key=rate_statement, default=thread.antecedent or thread.sentences[0])
