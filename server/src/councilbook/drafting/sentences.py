"""Splits recognizer segments into timed sentences and annotates each with its cues and names."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

from councilbook.drafting.cues import Cue, find_cues
from councilbook.drafting.people import Mention, Roster
from councilbook.drafting.schemas import MeetingInput, Segment
from councilbook.drafting.vocabulary import SOFTENERS
from councilbook.drafting.words import join_alternatives, normalize_words, select_content_stems

NAME_PLACEHOLDER = "attendeename"
MIN_CLAUSE_WORD_COUNT = 3
MAX_SENTENCE_WORD_COUNT = 60
MIN_RUN_ON_WORD_COUNT = 9

SENTENCE_END = re.compile(r"(?<=[.?!])(?<!\bMr\.)(?<!\bMrs\.)(?<!\bDr\.)(?<!\b[ap]\.m\.)(?<!\.\.\.)\"?\s+")
CLAUSE_OPENER = re.compile(
    r"\b"
    + join_alternatives("""
        okay, all right, alright, thanks, thank you, i'll, i will, i can, i'm going to, let's, we'll,
        (?:can|could|would|will) (?:you|somebody|someone), any objections?, next item, never mind, amen
    """)
    + r"\b",
    re.IGNORECASE,
)
# A clause opener after one of these words continues the sentence: "he said I'll fix it".
SUBORDINATOR = re.compile(
    r"\b(?:said|says|me|if|that|think|guess|what|then|so|maybe|is|it's|be|when|because|but)\s+$",
    re.IGNORECASE,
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


def split_run_on(text: str, roster: Roster) -> list[str]:
    """Split text that the recognizer left without punctuation where a new clause starts."""
    if len(text.split()) < MIN_RUN_ON_WORD_COUNT or re.search(r"[,.?!]", text):
        return [text]
    start_by_name_end = {item.end_offset + 1: item.start_offset for item in roster.find_mentions(text)}
    offsets = [0]
    for match in CLAUSE_OPENER.finditer(text):
        offset = start_by_name_end.get(match.start(), match.start())
        clause = text[offsets[-1] : offset]
        if len(clause.split()) >= MIN_CLAUSE_WORD_COUNT and not SUBORDINATOR.search(clause):
            offsets.append(offset)
    return [text[start:end].strip() for start, end in pairwise([*offsets, len(text)])]


def split_text(text: str, roster: Roster) -> Iterator[str]:
    for sentence_text in SENTENCE_END.split(" ".join(text.replace("\u2019", "'").split())):
        for clause in split_run_on(sentence_text, roster):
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
