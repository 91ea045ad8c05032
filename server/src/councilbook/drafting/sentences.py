"""Splits recognizer segments into timed sentences and annotates each with its cues and names."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

from councilbook.drafting.cues import Cue, find_cues
from councilbook.drafting.cues.fragments import TASK
from councilbook.drafting.people import Mention, Roster
from councilbook.drafting.punctuation import restore_punctuation
from councilbook.drafting.schemas import MeetingInput, Segment
from councilbook.drafting.spelling import restore_spelling
from councilbook.drafting.vocabulary import SOFTENERS
from councilbook.drafting.words import extract_content_stems, normalize_words, select_content_stems

NAME_PLACEHOLDER = "attendeename"
MIN_CLAUSE_STEM_COUNT = 2
MIN_LIST_OWNER_COUNT = 3
MAX_SENTENCE_WORD_COUNT = 60

SENTENCE_END = re.compile(r"(?<=[.?!])(?<!\bMr\.)(?<!\bMrs\.)(?<!\bDr\.)(?<!\b[ap]\.m\.)(?<!\.\.\.)\"?\s+")
# A recap lists several people in one breath: "Ann sends the forms and Ben has the flyer".
NEXT_OWNER_VERB = re.compile(rf"(?:'s|'ll| will| is| has| does| {TASK}e?s)\b")
LIST_ITEM_PREDICATE = re.compile(r"(?:'s)? (?:on|with|the|got|\w+ing) |, you(?:'re|'ve|'ll| have) ")
OWN_CLAUSE = re.compile(r"(?<= )and I\b")
CLAUSE_CONTINUATION = re.compile(
    r"\b(?:said|says|if|that|think|what|when|because|so|sure|see|know|since)\s+$"
)


@dataclass(frozen=True)
class Sentence:
    index: int
    start_sec: float
    end_sec: float
    speaker: str
    text: str
    words: tuple[str, ...]
    """Normalized words, with each attendee replaced by "NAME"."""
    stems: frozenset[str]
    cues: frozenset[Cue]
    mentions: tuple[Mention, ...]

    def has_cue(self, *cues: Cue) -> bool:
        return not self.cues.isdisjoint(cues)

    @property
    def is_question(self) -> bool:
        return self.text.endswith("?") or Cue.QUESTION in self.cues


def is_next_list_item(text: str, mention: Mention, mentions: list[Mention]) -> bool:
    """Return whether `mention` starts a verbless clause in a list of owners: "Ann on food, Ben the hall"."""
    has_predicate = LIST_ITEM_PREDICATE.match(text, mention.end_offset) is not None
    is_listed = text[: mention.start_offset].endswith((", ", ", and "))
    return len(mentions) >= MIN_LIST_OWNER_COUNT and has_predicate and is_listed


def split_at_owners(text: str, roster: Roster) -> list[str]:
    """Split `text` before each attendee who starts a new clause, and before a closing "and I"."""
    offsets = [0]
    mentions = roster.find_mentions(text)
    for mention in mentions:
        clause = text[offsets[-1] : mention.start_offset]
        has_subject = len(extract_content_stems(clause)) >= MIN_CLAUSE_STEM_COUNT
        if (
            has_subject
            and NEXT_OWNER_VERB.match(text, mention.end_offset)
            and not CLAUSE_CONTINUATION.search(clause)
        ):
            is_possessive = text.startswith("'s", mention.end_offset) and not clause.endswith((", ", " and "))
            offsets += [] if is_possessive else [mention.start_offset]
        elif is_next_list_item(text, mention, mentions):
            offsets.append(mention.start_offset)
    if mentions and (own_clause := OWN_CLAUSE.search(text, max(offsets[-1], mentions[0].end_offset))):
        is_list = NEXT_OWNER_VERB.match(text, mentions[0].end_offset) or len(offsets) > 1
        offsets += [own_clause.start()] if is_list else []
    return [text[start:end].strip() for start, end in pairwise([*offsets, len(text)])]


def split_text(text: str, roster: Roster) -> Iterator[str]:
    text = restore_spelling(" ".join(text.replace("\u2019", "'").split()), roster)
    for passage in SENTENCE_END.split(text):
        for sentence_text in SENTENCE_END.split(restore_punctuation(passage, roster)):
            for clause in split_at_owners(sentence_text, roster):
                words = clause.split()
                for start in range(0, len(words), MAX_SENTENCE_WORD_COUNT):
                    yield " ".join(words[start : start + MAX_SENTENCE_WORD_COUNT])


def split_segment(segment: Segment, roster: Roster) -> Iterator[Segment]:
    """Yield the sentences of `segment`, sharing its duration in proportion to their lengths."""
    texts = list(split_text(segment.text, roster))
    sec_per_character = max(0.0, segment.end_sec - segment.start_sec) / max(1, sum(map(len, texts)))
    start_sec = segment.start_sec
    for text in texts:
        end_sec = start_sec + len(text) * sec_per_character
        yield Segment(round(start_sec, 3), round(end_sec, 3), segment.speaker, text)
        start_sec = end_sec


def annotate_sentence(index: int, segment: Segment, roster: Roster) -> Sentence:
    mentions = roster.find_mentions(segment.text)
    masked_text = segment.text
    for mention in reversed(mentions):
        masked_text = (
            masked_text[: mention.start_offset] + NAME_PLACEHOLDER + masked_text[mention.end_offset :]
        )
    words = tuple(word.replace(NAME_PLACEHOLDER, "NAME") for word in normalize_words(masked_text))
    return Sentence(
        index=index,
        start_sec=segment.start_sec,
        end_sec=segment.end_sec,
        speaker=segment.speaker,
        text=segment.text,
        words=words,
        stems=select_content_stems(word for word in words if "NAME" not in word),
        cues=find_cues(" ".join(word for word in words if word not in SOFTENERS)),
        mentions=tuple(mentions),
    )


def build_sentences(meeting: MeetingInput) -> list[Sentence]:
    """Return the meeting's sentences in time order, without those that have only fillers."""
    roster = Roster(meeting.attendees, " ".join(segment.text for segment in meeting.segments))
    parts = [
        part
        for segment in sorted(meeting.segments, key=lambda segment: segment.start_sec)
        for part in split_segment(segment, roster)
        if normalize_words(part.text)
    ]
    return [annotate_sentence(index, part, roster) for index, part in enumerate(parts)]
