"""Groups the sentences about one decision, and drops a decision that the meeting later reversed."""

from collections.abc import Sequence

from councilbook.drafting.cues import Cue
from councilbook.drafting.linear_model import Scores
from councilbook.drafting.links import extend_thread, find_linked_thread
from councilbook.drafting.references import find_proposal, get_subject_stems, get_thread_stems
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript

MAX_REVERSAL_SEC = 90.0
MAX_REPLACEMENT_DISTANCE = 3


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
        if thread := find_linked_thread(transcript, threads, sentence, "decision"):
            extend_thread(transcript, thread, sentence)
        else:
            proposal = None if get_subject_stems(sentence) else find_proposal(transcript, sentence)
            threads.append(Thread([sentence], antecedent=proposal))
    return threads
