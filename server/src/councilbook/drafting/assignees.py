"""Decides which attendee owns a task, from names in the exchange and from who answers to which name."""

import re
from collections import Counter, defaultdict

from councilbook.drafting.cues import Cue
from councilbook.drafting.people import Mention
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.vocabulary import TASK_VERBS, parse_words
from councilbook.drafting.words import normalize_words

MAX_REPLY_DISTANCE = 4
MIN_SPEAKER_VOTE_COUNT = 1
# A name after one of these is the object of the task, as in "send it to Ann".
OBJECT_MARKERS = (TASK_VERBS | parse_words("to with for from about of at by than")) - {"have", "put"}
GREETINGS = parse_words(
    "thanks you okay so and yes yeah sure right sorry hey oh well no ahead great good now"
)
DELEGATION = re.compile(r"^(?: to| down)\b")


def is_addressed(sentence: Sentence, mention: Mention) -> bool:
    """Return whether the speaker talks to the person in `mention`, and not about them."""
    before, after = sentence.text[: mention.start_offset], sentence.text[mention.end_offset :]
    words_before, words_after = normalize_words(before), normalize_words(after)
    is_set_off_before = not words_before or before.rstrip().endswith(",") or words_before[-1] in GREETINGS
    is_set_off_after = (
        not words_after or after.startswith(",") or bool({"you", "your"} & set(words_after[:3]))
    )
    return is_set_off_before and is_set_off_after and not after.startswith("'")


def list_addressed_names(sentence: Sentence) -> list[str]:
    return [item.name for item in sentence.mentions if item.name and is_addressed(sentence, item)]


def find_owner_mention(sentence: Sentence) -> Mention | None:
    """Return the person whom `sentence` asks, or names as the subject of its task."""
    subjects = []
    for mention in sentence.mentions:
        words_before = normalize_words(sentence.text[: mention.start_offset])
        is_object = bool(words_before) and words_before[-1] in OBJECT_MARKERS
        is_delegate = words_before[-1:] in (["ask"], ["assign"]) and DELEGATION.match(
            sentence.text[mention.end_offset :]
        )
        is_thanked = words_before[-1:] == ["thanks"] or words_before[-2:] == ["thank", "you"]
        if not is_thanked and (is_addressed(sentence, mention) or not is_object or is_delegate):
            subjects.append(mention)
    addressed = [mention for mention in subjects if is_addressed(sentence, mention)]
    return next(iter(addressed if addressed and sentence.has_cue(Cue.REQUEST) else subjects), None)


def is_own_commitment(sentence: Sentence) -> bool:
    return sentence.has_cue(Cue.COMMITMENT, Cue.VOLUNTEERING) and not sentence.has_cue(Cue.REQUEST)


def identify_speakers(transcript: Transcript) -> dict[str, str]:
    """Return the attendee behind each speaker label whose answers leave little doubt."""
    votes_by_speaker: dict[str, Counter[str]] = defaultdict(Counter)
    for sentence in transcript.sentences:
        for name in list_addressed_names(sentence):
            is_reply = (
                sentence.has_cue(Cue.THANKS, Cue.ACCEPTANCE, Cue.AGREEMENT) and not sentence.is_question
            )
            list_neighbors = transcript.list_before if is_reply else transcript.list_after
            neighbors = list_neighbors(sentence, MAX_REPLY_DISTANCE)
            if other := next((item for item in neighbors if item.speaker != sentence.speaker), None):
                votes_by_speaker[other.speaker][name] += 1
            votes_by_speaker[sentence.speaker][name] -= 2
    name_by_speaker = {}
    for speaker, votes in votes_by_speaker.items():
        (name, count), *others = votes.most_common(2)
        rival_counts = [other[name] for label, other in votes_by_speaker.items() if label != speaker]
        if count >= MIN_SPEAKER_VOTE_COUNT and count > max(
            [*rival_counts, *(n for _, n in others)], default=0
        ):
            name_by_speaker[speaker] = name
    return name_by_speaker


class AssigneeResolver:
    def __init__(self, transcript: Transcript, attendee_names: frozenset[str]) -> None:
        self._transcript = transcript
        self._name_by_speaker = identify_speakers(transcript)
        for sentence in transcript.sentences:
            if sentence.speaker in attendee_names:
                self._name_by_speaker[sentence.speaker] = sentence.speaker

    def find_assignee(self, thread: Thread) -> str | None:
        return self._find_named_in_recap(thread) or self._find_in_exchange(thread)

    def _find_named_in_recap(self, thread: Thread) -> str | None:
        for sentence in reversed(thread.restatements):
            if is_own_commitment(sentence):
                if name := self._identify_speaker(sentence):
                    return name
            elif len(sentence.mentions) == 1 and (mention := find_owner_mention(sentence)):
                return mention.name
        return None

    def _find_in_exchange(self, thread: Thread) -> str | None:
        requests = [item for item in thread.sentences if not is_own_commitment(item)]
        asked_name = next(filter(None, map(self._find_asked_name, reversed(requests))), None)
        if asked_name:
            return asked_name
        if commitment := next(filter(is_own_commitment, reversed(thread.sentences)), None):
            return self._identify_speaker(commitment)
        for reply in self._transcript.list_after(requests[0], MAX_REPLY_DISTANCE):
            if reply.speaker != requests[0].speaker and reply.has_cue(Cue.ACCEPTANCE, Cue.VOLUNTEERING):
                return self._identify_speaker(reply)
        return None

    def _find_asked_name(self, request: Sentence) -> str | None:
        if request.has_cue(Cue.ACCEPTANCE) and not request.has_cue(Cue.REQUEST, Cue.ASSIGNMENT):
            return None
        if mention := find_owner_mention(request):
            return mention.name
        if request.has_cue(Cue.OPEN_REQUEST):
            return None
        for sentence in [*self._transcript.list_after(request, 1), *self._transcript.list_before(request, 2)]:
            names = list_addressed_names(sentence)
            is_other_matter = sentence.has_cue(Cue.THANKS) or (
                sentence.index > request.index and sentence.stems
            )
            if names and sentence.speaker == request.speaker and not is_other_matter:
                return names[0]
        return None

    def _identify_speaker(self, sentence: Sentence) -> str | None:
        """Return who spoke `sentence`, trusting a thank-you by name over the speaker label."""
        for reply in self._transcript.list_after(sentence, MAX_REPLY_DISTANCE):
            if reply.speaker != sentence.speaker:
                names = list_addressed_names(reply)
                if names and reply.has_cue(Cue.THANKS):
                    return names[0]
                break
        return self._name_by_speaker.get(sentence.speaker)
