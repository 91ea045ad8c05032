"""Decides whether a sentence continues an earlier thread: a request's acceptance, a repeat or a recap."""

from collections.abc import Sequence
from itertools import takewhile

from councilbook.drafting.classifiers import load_classifier
from councilbook.drafting.cues import Cue
from councilbook.drafting.imperatives import extract_task
from councilbook.drafting.linear_model import FeatureRow
from councilbook.drafting.references import VERB_STEMS, extract_task_stems, get_subject_stems, is_vague
from councilbook.drafting.rules import OutcomeKind
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.wording import has_unresolved_pronoun
from councilbook.drafting.words import compute_overlap

MAX_EXCHANGE_GAP_SEC = 25.0
MAX_EXCHANGE_DISTANCE = 8
MAX_CANDIDATE_COUNT = 60
CONTEXT_COUNT = 3
COMMITMENT_CUES = (Cue.COMMITMENT, Cue.VOLUNTEERING, Cue.ACCEPTANCE)
REQUEST_CUES = (Cue.REQUEST, Cue.OPEN_REQUEST, Cue.IMPERATIVE, Cue.ASSIGNMENT, Cue.NEED)


def is_in_exchange(transcript: Transcript, thread: Thread, sentence: Sentence) -> bool:
    """Return whether `sentence` is part of the conversation in which `thread` was settled."""
    last = thread.sentences[-1]
    is_recap = sentence.index in transcript.recap_indexes and last.index not in transcript.recap_indexes
    is_near = sentence.index - last.index <= MAX_EXCHANGE_DISTANCE
    return is_near and not is_recap and sentence.start_sec - last.end_sec <= MAX_EXCHANGE_GAP_SEC


def list_exchange_traits(transcript: Transcript, thread: Thread, sentence: Sentence) -> list[str]:
    last = thread.sentences[-1]
    between = transcript.sentences[last.index + 1 : sentence.index]
    is_request = sentence.has_cue(*REQUEST_CUES) and not sentence.has_cue(*COMMITMENT_CUES)
    own_turn = [sentence, *takewhile(lambda item: item.speaker == sentence.speaker, reversed(between))]
    is_open = not any(item.has_cue(Cue.COMMITMENT, Cue.VOLUNTEERING) for item in thread.sentences)
    is_answer = is_open and not is_request and sentence.speaker != last.speaker
    is_accepting = any(item.has_cue(Cue.ACCEPTANCE) for item in own_turn)
    is_answered = any(item.has_cue(Cue.ACCEPTANCE) for item in between if item not in own_turn)
    is_present_by_trait = {
        "exchange": True,
        "adjacent": not between,
        "distant": len(between) >= 3,
        "same_turn": all(item.speaker == last.speaker for item in [*between, sentence]),
        "same_speaker": sentence.speaker == last.speaker,
        "third_speaker": sentence.speaker not in {item.speaker for item in [*thread.sentences, *between]},
        "answers_request": is_answer and not is_answered,
        "accepts_request": is_answer and is_accepting and not is_answered,
        "answered_between": is_answered,
        "new_request": is_request and (is_answered or not is_open),
        "pronoun": has_unresolved_pronoun(extract_task(sentence.text)),
        "refers_to_date": "then" in sentence.words[-2:],
        "vague": is_vague(sentence),
        "vague_thread": all(map(is_vague, thread.sentences)),
        "no_subject": not get_subject_stems(sentence),
        "adds": sentence.words[0] in ("and", "also", "oh")
        or "also" in sentence.words
        or "too" in sentence.words,
        "adds_between": any(item.words[0] in ("and", "also", "oh") for item in between),
        "closed": any(item.has_cue(Cue.THANKS, Cue.TRANSITION) for item in between),
        "need_between": any(item.has_cue(Cue.NEED, Cue.OPEN_REQUEST) for item in between),
        "subject_between": any(len(item.stems - thread.stems) >= 2 for item in between),
        "new_section": transcript.find_section(last) is not transcript.find_section(sentence),
        "gives_date": sentence.has_cue(Cue.DEADLINE, Cue.DAY),
        "second_date": all(item.has_cue(Cue.DEADLINE, Cue.DAY) for item in (last, sentence)),
        "ratifies": sentence.has_cue(Cue.RATIFICATION),
        "after_ratification": last.has_cue(Cue.RATIFICATION, Cue.PROPOSAL),
        "new_verb": bool((extract_task_stems(sentence) & VERB_STEMS) - thread.stems),
        "new_object": bool(extract_task_stems(sentence) - VERB_STEMS - thread.stems),
    }
    return [trait for trait, is_present in is_present_by_trait.items() if is_present]


def extract_link_row(
    transcript: Transcript, thread: Thread, sentence: Sentence, is_latest: bool
) -> FeatureRow:
    """Describe how `sentence` relates to `thread`; `is_latest` is whether no thread was opened after it."""
    first, last = thread.sentences[0], thread.sentences[-1]
    context = [*transcript.list_before(first, CONTEXT_COUNT), *transcript.list_after(last, CONTEXT_COUNT)]
    context = [item for item in context if item.index < sentence.index]
    thread_names = {
        item.name for part in [*thread.sentences, *context] for item in part.mentions if item.name
    }
    names = {mention.name for mention in sentence.mentions if mention.name}
    shared_stems = sentence.stems & thread.stems
    context_stems = frozenset[str]().union(*(item.stems for item in context))
    is_recap = sentence.index in transcript.recap_indexes
    similarities = {
        "bias": 1.0,
        "overlap": compute_overlap(sentence.stems, thread.stems),
        "shared_objects": min(len(shared_stems - VERB_STEMS), 3) / 2,
        "shared_verb": float(bool(shared_stems & VERB_STEMS)),
        "shared_context": min(len(sentence.stems & context_stems - thread.stems), 2) / 2,
        "new_stems": min(len(sentence.stems - thread.stems - context_stems), 4) / 4,
        "same_name": float(bool(names & thread_names)),
        "other_name": float(bool(names) and not names & thread_names),
        "same_owner": float(
            not names and sentence.speaker == last.speaker and last.has_cue(*COMMITMENT_CUES)
        ),
        "restated": float(bool(thread.restatements)),
    }
    is_exchange = is_in_exchange(transcript, thread, sentence)
    setting = "exchange" if is_exchange and is_latest else "recap" if is_recap else "later"
    traits = list_exchange_traits(transcript, thread, sentence) if setting == "exchange" else []
    return {
        **similarities,
        **{f"{setting}:{name}": value for name, value in similarities.items()},
        **dict.fromkeys(traits, 1.0),
        "nearby": float(is_exchange),
    }


def extract_link_rows(
    transcript: Transcript, threads: Sequence[Thread], sentence: Sentence
) -> list[FeatureRow]:
    latest = max(threads, key=lambda thread: thread.sentences[-1].index, default=None)
    return [extract_link_row(transcript, thread, sentence, thread is latest) for thread in threads]


def find_linked_thread(
    transcript: Transcript, threads: Sequence[Thread], sentence: Sentence, kind: OutcomeKind
) -> Thread | None:
    candidates = threads[-MAX_CANDIDATE_COUNT:]
    if not candidates:
        return None
    scores = load_classifier("links").predict_rows(extract_link_rows(transcript, candidates, sentence))[kind]
    return candidates[int(scores.argmax())] if scores.max() > 0 else None


def extend_thread(transcript: Transcript, thread: Thread, sentence: Sentence) -> None:
    is_exchange = is_in_exchange(transcript, thread, sentence)
    (thread.sentences if is_exchange else thread.restatements).append(sentence)
