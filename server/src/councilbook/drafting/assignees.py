"""Decides which attendee owns a task, from the names around it and from who answers to which name."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import dataclass

from councilbook.drafting.chair import identify_chair
from councilbook.drafting.cues import Cue
from councilbook.drafting.people import Mention
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Thread, Transcript
from councilbook.drafting.vocabulary import TASK_VERBS, parse_words
from councilbook.drafting.words import normalize_words

MAX_REPLY_DISTANCE = 4
MAX_LOCAL_EVIDENCE_SEC = 20.0
# Speaker labels are often wrong, so a label stands for a name far from where it was heard only if it recurs.
MIN_DISTANT_EVIDENCE_COUNT = 3
# A name after one of these is the object of the task, as in "send it to Ann".
OBJECT_MARKERS = (TASK_VERBS | parse_words("to with for from about of at by than not")) - {"have", "put"}
GREETINGS = parse_words(
    "thanks you okay so and yes yeah sure right sorry hey oh well no ahead great good now"
)


@dataclass(frozen=True)
class SpeakerEvidence:
    """At `at_sec`, someone addressed the person labelled `speaker` as `name`."""

    speaker: str
    name: str
    at_sec: float


def split_around(sentence: Sentence, mention: Mention) -> tuple[list[str], list[str]]:
    return normalize_words(sentence.text[: mention.start_offset]), normalize_words(
        sentence.text[mention.end_offset :]
    )


def is_addressed(sentence: Sentence, mention: Mention) -> bool:
    """Return whether the speaker talks to the person in `mention`, and not about them."""
    before, after = sentence.text[: mention.start_offset], sentence.text[mention.end_offset :]
    words_before, words_after = split_around(sentence, mention)
    is_set_off_before = not words_before or before.rstrip().endswith(",") or words_before[-1] in GREETINGS
    is_set_off_after = (
        not words_after or after.startswith(",") or bool({"you", "your"} & set(words_after[:4]))
    )
    return is_set_off_before and is_set_off_after and not after.startswith("'")


def remove_addressed_names(sentence: Sentence) -> str:
    text = sentence.text
    for mention in reversed(sentence.mentions):
        if is_addressed(sentence, mention):
            text = f"{text[: mention.start_offset].rstrip(' ,')} {text[mention.end_offset :].lstrip(' ,')}"
    return text


def is_thanked(sentence: Sentence, mention: Mention) -> bool:
    words_before, _ = split_around(sentence, mention)
    return bool({"thanks", "thank", "appreciate", "bless"} & set(words_before[-4:])) and not (
        sentence.has_cue(Cue.REQUEST) and words_before[-1] not in ("thanks", "you")
    )


def list_addressed_names(sentence: Sentence) -> list[str]:
    return [item.name for item in sentence.mentions if item.name and is_addressed(sentence, item)]


def is_task_subject(sentence: Sentence, mention: Mention) -> bool:
    words_before, words_after = split_around(sentence, mention)
    words_before = words_before[:-1] if words_before[-1:] == ["the"] else words_before
    is_delegate = words_before[-1:] in (["ask"], ["assign"], ["need"]) and words_after[:1] == ["to"]
    is_object = bool(words_before) and words_before[-1] in OBJECT_MARKERS and not is_delegate
    return not is_thanked(sentence, mention) and (is_addressed(sentence, mention) or not is_object)


def find_owner_mention(sentence: Sentence) -> Mention | None:
    """Return the person whom `sentence` asks, or names as the subject of its task."""
    subjects = [mention for mention in sentence.mentions if is_task_subject(sentence, mention)]
    addressed = [mention for mention in subjects if is_addressed(sentence, mention)]
    return next(iter(addressed if addressed and sentence.has_cue(Cue.REQUEST) else subjects), None)


def is_own_commitment(sentence: Sentence) -> bool:
    if sentence.has_cue(Cue.REQUEST, Cue.ASSIGNMENT, Cue.OPEN_REQUEST):
        return False
    is_first_person = not sentence.mentions and "i" in sentence.words[:3] and "you" not in sentence.words
    return sentence.has_cue(Cue.COMMITMENT, Cue.VOLUNTEERING) or (
        is_first_person and not sentence.has_cue(Cue.NEED)
    )


def generate_speaker_evidence(transcript: Transcript) -> Iterator[SpeakerEvidence]:
    """A name in a reply belongs to the previous speaker, and any other name to the next."""
    for sentence in transcript.sentences:
        for name in list_addressed_names(sentence):
            is_reply = (
                sentence.has_cue(Cue.THANKS, Cue.ACCEPTANCE, Cue.AGREEMENT) and not sentence.is_question
            )
            list_neighbors = transcript.list_before if is_reply else transcript.list_after
            for neighbor in list_neighbors(sentence, MAX_REPLY_DISTANCE):
                if neighbor.speaker != sentence.speaker:
                    yield SpeakerEvidence(neighbor.speaker, name, neighbor.start_sec)
                    break


class AssigneeResolver:
    def __init__(self, transcript: Transcript) -> None:
        self._transcript = transcript
        self._attendee_names = {attendee.name for attendee in transcript.attendees}
        self._evidence_by_speaker: dict[str, list[SpeakerEvidence]] = defaultdict(list)
        for evidence in generate_speaker_evidence(transcript):
            self._evidence_by_speaker[evidence.speaker].append(evidence)

    def find_assignee(self, thread: Thread) -> str | None:
        return self._find_in_restatements(thread) or self._find_in_exchange(thread)

    def _find_in_restatements(self, thread: Thread) -> str | None:
        for sentence in reversed(thread.restatements):
            mention = find_owner_mention(sentence)
            if mention and mention.name and not is_own_commitment(sentence):
                return mention.name
        return None

    def _find_in_exchange(self, thread: Thread) -> str | None:
        requests = [item for item in thread.sentences if not is_own_commitment(item)]
        commitment = next(filter(is_own_commitment, reversed(thread.sentences)), None)
        if commitment and (thanked_name := self._find_thanked_name(commitment)):
            return thanked_name
        if commitment:
            requests = [
                item
                for item in requests
                if item.index < commitment.index or item.has_cue(Cue.REQUEST, Cue.ASSIGNMENT)
            ]
        if asked_name := next(filter(None, map(self._find_asked_name, reversed(requests))), None):
            return asked_name
        if commitment:
            return self._identify_speaker(commitment)
        for reply in self._transcript.list_after(requests[0], MAX_REPLY_DISTANCE):
            if reply.speaker != requests[0].speaker and reply.has_cue(Cue.ACCEPTANCE, Cue.VOLUNTEERING):
                return self._identify_speaker(reply)
        return self._find_thanked_name(requests[-1])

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

    def _find_thanked_name(self, sentence: Sentence) -> str | None:
        """Return the name in the first reply to `sentence`, if that reply thanks or approves."""
        replies = [
            item
            for item in self._transcript.list_after(sentence, MAX_REPLY_DISTANCE)
            if item.speaker != sentence.speaker
        ]
        for reply in replies[:2]:
            thanked_names = [item.name for item in reply.mentions if item.name and is_thanked(reply, item)]
            names = list_addressed_names(reply) or thanked_names
            if names and reply.has_cue(Cue.THANKS, Cue.AGREEMENT) and not reply.has_cue(Cue.REQUEST):
                return names[0]
            if reply.stems:
                break
        return None

    def _identify_speaker(self, sentence: Sentence) -> str | None:
        if sentence.speaker in self._attendee_names:
            return sentence.speaker
        if thanked_name := self._find_thanked_name(sentence):
            return thanked_name
        evidence = self._evidence_by_speaker[sentence.speaker]
        local = [item for item in evidence if abs(item.at_sec - sentence.start_sec) <= MAX_LOCAL_EVIDENCE_SEC]
        counts = Counter(item.name for item in evidence)
        if local:
            return max(local, key=lambda item: counts[item.name]).name
        for name, count in counts.most_common(1):
            if count >= MIN_DISTANT_EVIDENCE_COUNT and 2 * count > counts.total():
                return name
        return identify_chair(self._transcript, sentence.speaker)
