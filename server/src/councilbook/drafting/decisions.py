"""Groups the sentences about one decision, and drops a decision that the meeting later reversed."""

from councilbook.drafting.cues import Cue
from councilbook.drafting.scoring import Scores
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.vocabulary import WEEKDAYS
from councilbook.drafting.words import compute_overlap, extract_content_stems

MAX_EXCHANGE_SEC = 15.0
MAX_PROPOSAL_DISTANCE = 8
MAX_REVERSAL_SEC = 90.0
MIN_SAME_DECISION_OVERLAP = 0.6
FORMULA_STEMS = extract_content_stems("""
    agreed approved carried carries decided decision final hearing none motion official passes plan settled
    settles sold unanimous ordered lock feels sounds works scratch strike forget change reverse undo scrap
""")


def get_subject_stems(sentence: Sentence) -> frozenset[str]:
    """Return what `sentence` is about, including weekdays, which often tell two options apart."""
    return (sentence.stems - FORMULA_STEMS) | frozenset(WEEKDAYS).intersection(sentence.words)


def get_thread_stems(thread: Thread) -> frozenset[str]:
    return thread.stems.union(*map(get_subject_stems, thread.sentences))


def find_proposal(transcript: Transcript, sentence: Sentence) -> Sentence | None:
    """Return what "let's do that" in `sentence` agrees to."""
    earlier = [
        item for item in transcript.list_before(sentence, MAX_PROPOSAL_DISTANCE) if get_subject_stems(item)
    ]
    proposals = [item for item in earlier if item.has_cue(Cue.PROPOSAL, Cue.RESOLUTION)]
    statements = [item for item in earlier if not item.has_cue(Cue.CONSENSUS_CHECK, Cue.AGREEMENT)]
    return next(iter(proposals or statements), None)


def continues_exchange(thread: Thread, sentence: Sentence) -> bool:
    last = thread.sentences[-1]
    if sentence.start_sec - last.end_sec > MAX_EXCHANGE_SEC:
        return False
    stems = get_subject_stems(sentence)
    is_same_turn = sentence.index == last.index + 1 and sentence.speaker == last.speaker
    is_elaboration = is_same_turn and not sentence.text.lower().startswith("and ")
    return not stems or is_elaboration or compute_overlap(stems, get_thread_stems(thread)) >= 0.5


def find_restated_thread(threads: list[Thread], sentence: Sentence, is_recap: bool) -> Thread | None:
    stems = get_subject_stems(sentence)
    best = max(reversed(threads), key=lambda thread: len(stems & get_thread_stems(thread)), default=None)
    if best is None:
        return None
    shared_count = len(stems & get_thread_stems(best))
    is_same = (
        shared_count >= 2 and compute_overlap(stems, get_thread_stems(best)) >= MIN_SAME_DECISION_OVERLAP
    )
    return best if is_same or (is_recap and shared_count >= 1) else None


def find_reversed_thread(transcript: Transcript, threads: list[Thread], sentence: Sentence) -> Thread | None:
    """Return the decision that `sentence` names, or else the last one if it was made moments before."""
    earlier = [thread for thread in threads if thread.sentences[-1].index < sentence.index - 1]
    if not earlier:
        return None
    following_stems = frozenset().union(*map(get_subject_stems, transcript.list_after(sentence, 2)))
    for stems in (get_subject_stems(sentence), following_stems):
        best = max(reversed(earlier), key=lambda thread: len(stems & get_thread_stems(thread)))
        if stems & get_thread_stems(best):
            return best
    last = earlier[-1].sentences[-1]
    is_same_section = transcript.find_section(last) is transcript.find_section(sentence)
    return earlier[-1] if is_same_section and sentence.start_sec - last.end_sec <= MAX_REVERSAL_SEC else None


def collect_decisions(transcript: Transcript, scores: Scores) -> list[Thread]:
    threads: list[Thread] = []
    for sentence in transcript.sentences:
        is_near_decision = scores[sentence.index : sentence.index + 4].max() > 0
        is_reversal = sentence.has_cue(Cue.REVERSAL) and is_near_decision and not sentence.is_question
        if is_reversal and (reversed_thread := find_reversed_thread(transcript, threads, sentence)):
            threads.remove(reversed_thread)
        if scores[sentence.index] <= 0:
            continue
        is_recap = sentence.index in transcript.recap_indexes
        if thread := find_restated_thread(threads, sentence, is_recap):
            (thread.sentences if continues_exchange(thread, sentence) else thread.restatements).append(
                sentence
            )
        elif threads and continues_exchange(threads[-1], sentence):
            threads[-1].sentences.append(sentence)
        else:
            proposal = None if get_subject_stems(sentence) else find_proposal(transcript, sentence)
            threads.append(Thread([sentence], antecedent=proposal))
    return threads
