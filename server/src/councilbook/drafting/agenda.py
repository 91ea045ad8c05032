"""Divides a meeting's sentences into sections, one for each agenda item that was discussed."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import groupby

from councilbook.drafting.schemas import AgendaTopic
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.words import extract_content_stems

UNTITLED_SECTION_SEC = 360.0
MIN_TITLE_OVERLAP = 0.5
PROCEDURAL_STEMS = extract_content_stems("""
    opening closing close prayer hymn welcome spiritual thought devotional recap assignments wrap-up wrap
    adjourn adjournment invocation benediction review action items summary
""")


@dataclass(frozen=True)
class Section:
    """`topic` is None for talk outside any agenda item."""

    topic: AgendaTopic | None
    sentences: Sequence[Sentence]

    @property
    def agenda_key(self) -> str | None:
        return self.topic.key if self.topic else None

    @property
    def subject(self) -> str | None:
        """The item's title, unless it only names a step of the meeting, such as "Opening prayer"."""
        if self.topic is None or not self.topic.title.strip():
            return None
        stems = extract_content_stems(self.topic.title)
        return None if stems and stems <= PROCEDURAL_STEMS else self.topic.title.strip().rstrip(".:")


def locate_topics(agenda: Sequence[AgendaTopic], sentences: Sequence[Sentence]) -> list[AgendaTopic]:
    """Start each item where its title is first spoken, for a meeting whose agenda was not stepped through."""
    located_topics = []
    for topic in agenda:
        title_stems = extract_content_stems(topic.title)
        for sentence in sentences:
            shared_stems = title_stems & sentence.stems
            if shared_stems and len(shared_stems) > len(title_stems) * MIN_TITLE_OVERLAP:
                located_topics.append(replace(topic, start_sec=sentence.start_sec))
                break
    return located_topics


def build_sections(agenda: Sequence[AgendaTopic], sentences: Sequence[Sentence]) -> list[Section]:
    topics = [topic for topic in agenda if topic.start_sec is not None] or locate_topics(agenda, sentences)
    if not topics:
        blocks = groupby(sentences, key=lambda sentence: sentence.start_sec // UNTITLED_SECTION_SEC)
        return [Section(None, list(block)) for _, block in blocks]
    latest_first = sorted(topics, key=lambda topic: topic.start_sec or 0.0)[::-1]

    def find_current_topic(sentence: Sentence) -> AgendaTopic | None:
        middle_sec = (sentence.start_sec + sentence.end_sec) / 2
        return next((topic for topic in latest_first if (topic.start_sec or 0.0) <= middle_sec), None)

    return [Section(topic, list(block)) for topic, block in groupby(sentences, key=find_current_topic)]
