"""Finds the passages whose sentences mean something different: prayers and recaps."""

from collections.abc import Sequence

from councilbook.drafting.agenda import Section
from councilbook.drafting.cues import Cue
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.words import compile_phrases

MAX_PRAYER_SEC = 150.0
MAX_RECAP_SEC = 150.0
# Earlier in a meeting, "let's review the assignments" is about the previous meeting's.
MIN_RECAP_POSITION = 0.65
MIN_LISTED_OWNER_COUNT = 3
RECAP_TITLE = compile_phrases(
    "recap, wrap.?up, summary, ^assignments, review (?:of )?assignments, ^action items"
)


def find_prayer_indexes(sentences: Sequence[Sentence]) -> frozenset[int]:
    """Return the indexes from each prayer's first words to its amen, or to the end of the speaker's turn."""
    indexes: set[int] = set()
    for first in sentences:
        if first.index in indexes or not first.has_cue(Cue.PRAYER_OPENING, Cue.PETITION):
            continue
        indexes.add(first.index)
        following = []
        for sentence in sentences[first.index :]:
            if sentence.start_sec - first.start_sec > MAX_PRAYER_SEC:
                break
            following.append(sentence)
            if sentence.has_cue(Cue.AMEN):
                break
        other_speaker_count = sum(sentence.speaker != first.speaker for sentence in following)
        if following[-1].has_cue(Cue.AMEN) and other_speaker_count <= len(following) // 2:
            indexes.update(sentence.index for sentence in following)
        elif first.has_cue(Cue.PRAYER_OPENING):
            for sentence in following:
                if sentence.speaker != first.speaker:
                    break
                indexes.add(sentence.index)
    return frozenset(indexes)


def starts_owner_list(sentences: Sequence[Sentence], first: Sentence) -> bool:
    """Return whether one speaker, from `first` on, names a different owner in each of several statements."""
    statements = sentences[first.index : first.index + MIN_LISTED_OWNER_COUNT]
    names = {
        item.mentions[0].name
        for item in statements
        if item.mentions
        and item.speaker == first.speaker
        and not (item.is_question or item.has_cue(Cue.REQUEST, Cue.THANKS, Cue.PAST))
    }
    return len(names) == MIN_LISTED_OWNER_COUNT


def find_recap_indexes(sentences: Sequence[Sentence], sections: Sequence[Section]) -> frozenset[int]:
    """Return the indexes that follow a late call, or agenda item, to read the assignments back."""
    section_starts = {
        section.sentences[0].index
        for section in sections
        if section.topic and RECAP_TITLE.search(section.topic.title.lower())
    }
    indexes: set[int] = set()
    for first in sentences[int(len(sentences) * MIN_RECAP_POSITION) :]:
        if first.has_cue(Cue.RECAP) or first.index in section_starts or starts_owner_list(sentences, first):
            for sentence in sentences[first.index :]:
                if sentence.start_sec - first.start_sec > MAX_RECAP_SEC:
                    break
                indexes.add(sentence.index)
    return frozenset(indexes)
