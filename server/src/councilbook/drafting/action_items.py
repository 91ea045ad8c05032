"""Groups the sentences about one task: its request, acceptance, handover, withdrawal and recap."""

from councilbook.drafting.cues import Cue
from councilbook.drafting.scoring import Scores
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.vocabulary import LIGHT_VERBS, TASK_VERBS
from councilbook.drafting.wording import extract_task, has_unresolved_pronoun
from councilbook.drafting.words import compute_overlap, extract_content_stems, select_content_stems

MAX_REPLY_SEC = 25.0
MAX_ANTECEDENT_DISTANCE = 5
MIN_SAME_TASK_OVERLAP = 0.6
VERB_STEMS = select_content_stems(TASK_VERBS)
LIGHT_VERB_STEMS = select_content_stems(LIGHT_VERBS)


def extract_task_stems(sentence: Sentence) -> frozenset[str]:
    return (extract_content_stems(extract_task(sentence.text)) & sentence.stems) - LIGHT_VERB_STEMS


def is_vague(sentence: Sentence) -> bool:
    """Return whether `sentence` leaves its task to an earlier one, as "I'll send it" does."""
    stems = extract_task_stems(sentence)
    if sentence.has_cue(Cue.VOLUNTEERING) or not stems:
        return True
    return has_unresolved_pronoun(extract_task(sentence.text)) and len(stems) <= 2


def is_request(sentence: Sentence) -> bool:
    return not sentence.has_cue(Cue.COMMITMENT, Cue.VOLUNTEERING, Cue.ACCEPTANCE) or sentence.has_cue(
        Cue.REQUEST
    )


def find_antecedent(transcript: Transcript, sentence: Sentence) -> Sentence | None:
    """Return the nearest earlier sentence that states a need, or else the nearest with a subject."""
    candidates = [item for item in transcript.list_before(sentence, MAX_ANTECEDENT_DISTANCE) if item.stems]
    needs = [item for item in candidates if item.has_cue(Cue.NEED, Cue.OPEN_REQUEST, Cue.REQUEST)]
    return next(iter(needs or [item for item in candidates if len(item.stems) >= 2]), None)


def continues_exchange(thread: Thread, sentence: Sentence) -> bool:
    """Return whether `sentence` answers or elaborates the exchange in `thread`."""
    last = thread.sentences[-1]
    if sentence.start_sec - last.end_sec > MAX_REPLY_SEC:
        return False
    stems = extract_task_stems(sentence)
    is_answer = is_request(last) and not is_request(sentence) and sentence.speaker != last.speaker
    if is_answer and (is_vague(sentence) or stems & thread.stems or len(stems) <= 1):
        return True
    is_adjacent = sentence.index - last.index <= 2
    if is_request(sentence) and not is_request(last) and sentence.mentions and stems - thread.stems:
        return False
    if is_adjacent and (is_vague(sentence) or all(map(is_vague, thread.sentences))):
        return sentence.speaker == last.speaker or not stems - thread.stems or is_request(last)
    return compute_overlap(stems, thread.stems) >= MIN_SAME_TASK_OVERLAP


def is_same_task(thread: Thread, sentence: Sentence) -> bool:
    stems = extract_task_stems(sentence)
    shared_stems = stems & thread.stems
    is_specific = len(shared_stems) >= 2 or (stems == shared_stems and not stems <= VERB_STEMS)
    return is_specific and compute_overlap(stems, thread.stems) >= MIN_SAME_TASK_OVERLAP


def find_referenced_thread(threads: list[Thread], sentence: Sentence) -> Thread | None:
    """Return the thread whose subject `sentence` names, or else one that was just being discussed."""
    subject_stems = sentence.stems - VERB_STEMS
    best = max(reversed(threads), key=lambda thread: len(subject_stems & thread.stems), default=None)
    if best and compute_overlap(subject_stems, best.stems - VERB_STEMS) >= 0.33:
        return best
    if threads and sentence.index - threads[-1].sentences[-1].index <= 3:
        return threads[-1]
    return None


def count_recap_evidence(thread: Thread, sentence: Sentence) -> float:
    names = {mention.name for item in thread.sentences for mention in item.mentions}
    has_same_name = any(mention.name in names for mention in sentence.mentions if mention.name)
    return len(sentence.stems & thread.stems) + 0.75 * has_same_name


class ActionItemCollector:
    """Reads a meeting in order and keeps the tasks that still stand at its end."""

    def __init__(self, transcript: Transcript) -> None:
        self._transcript = transcript
        self._threads: list[Thread] = []
        self._refused_threads: list[Thread] = []

    def collect(self, scores: Scores) -> list[Thread]:
        for sentence in self._transcript.sentences:
            is_selected = scores[sentence.index] > 0
            if sentence.index in self._transcript.recap_indexes and self._add_restatement(
                sentence, is_selected
            ):
                continue
            if is_selected:
                self._add_statement(sentence)
            elif sentence.has_cue(Cue.WITHDRAWAL, Cue.REFUSAL):
                self._set_aside(sentence)
        return self._threads

    def _add_restatement(self, sentence: Sentence, is_selected: bool) -> bool:
        if sentence.has_cue(Cue.WITHDRAWAL, Cue.REFUSAL):
            return False
        recap_indexes = self._transcript.recap_indexes
        earlier_threads = [item for item in self._threads if item.sentences[0].index not in recap_indexes]
        best = max(earlier_threads, key=lambda item: count_recap_evidence(item, sentence), default=None)
        if best is None or count_recap_evidence(best, sentence) < (0.75 if is_selected else 1.75):
            return is_selected and not sentence.stems
        best.restatements.append(sentence)
        return True

    def _add_statement(self, sentence: Sentence) -> None:
        if thread := self._find_refused_thread(sentence):
            self._refused_threads.remove(thread)
            self._threads.append(thread)
            thread.superseded += thread.sentences
            thread.sentences = [sentence]
        elif self._threads and continues_exchange(self._threads[-1], sentence):
            self._threads[-1].sentences.append(sentence)
        elif thread := next((item for item in reversed(self._threads) if is_same_task(item, sentence)), None):
            thread.restatements.append(sentence)
        else:
            antecedent = find_antecedent(self._transcript, sentence) if is_vague(sentence) else None
            self._threads.append(Thread([sentence], antecedent=antecedent))

    def _find_refused_thread(self, sentence: Sentence) -> Thread | None:
        """Return the refused task that `sentence` gives to someone else."""
        for thread in reversed(self._refused_threads):
            is_recent = sentence.start_sec - thread.sentences[-1].end_sec <= MAX_REPLY_SEC
            if is_same_task(thread, sentence) or (is_recent and continues_exchange(thread, sentence)):
                return thread
            if is_recent and is_vague(sentence):
                return thread
        return None

    def _set_aside(self, sentence: Sentence) -> None:
        """Drop the task that `sentence` withdraws or refuses; a refused one can still find a new owner."""
        thread = find_referenced_thread(self._threads, sentence)
        if thread is None or sentence.is_question:
            return
        if sentence.has_cue(Cue.WITHDRAWAL):
            self._threads.remove(thread)
        elif sentence.speaker != thread.sentences[-1].speaker or sentence.stems & thread.stems:
            self._threads.remove(thread)
            self._refused_threads.append(thread)
            thread.superseded += thread.sentences
            thread.sentences = [sentence]


def collect_action_items(transcript: Transcript, scores: Scores) -> list[Thread]:
    return ActionItemCollector(transcript).collect(scores)
