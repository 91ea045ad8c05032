"""A meeting's annotated sentences, with what the drafting rules need to know about each."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from councilbook.drafting.agenda import Section, build_sections
from councilbook.drafting.passages import find_prayer_indexes, find_recap_indexes
from councilbook.drafting.schemas import Attendee, MeetingInput
from councilbook.drafting.sentences import Sentence, build_sentences


@dataclass(frozen=True)
class Transcript:
    sentences: Sequence[Sentence]
    sections: Sequence[Section]
    prayer_indexes: frozenset[int]
    recap_indexes: frozenset[int]
    attendees: Sequence[Attendee]

    def list_before(self, sentence: Sentence, count: int) -> Sequence[Sentence]:
        """Return up to `count` sentences before `sentence`, nearest first."""
        return self.sentences[max(0, sentence.index - count) : sentence.index][::-1]

    def list_after(self, sentence: Sentence, count: int) -> Sequence[Sentence]:
        return self.sentences[sentence.index + 1 : sentence.index + 1 + count]

    def find_section(self, sentence: Sentence) -> Section:
        return next(section for section in self.sections if sentence.index <= section.sentences[-1].index)


@dataclass(eq=False)
class Thread:
    """The sentences that state one decision, assignment or future topic."""

    sentences: list[Sentence]
    """The exchange in which it was settled, in order."""
    superseded: list[Sentence] = field(default_factory=list)
    """An earlier exchange about the same task, before it changed hands."""
    restatements: list[Sentence] = field(default_factory=list)
    antecedent: Sentence | None = None
    """The earlier sentence that "it" or "that" refers to."""
    mark_key: str | None = None

    @property
    def stems(self) -> frozenset[str]:
        sentences = [*self.sentences, *self.superseded, *([self.antecedent] if self.antecedent else [])]
        return frozenset().union(*(sentence.stems for sentence in sentences))


def build_transcript(meeting: MeetingInput) -> Transcript:
    sentences = build_sentences(meeting)
    sections = build_sections(meeting.agenda, sentences)
    return Transcript(
        sentences=sentences,
        sections=sections,
        prayer_indexes=find_prayer_indexes(sentences),
        recap_indexes=find_recap_indexes(sentences, sections),
        attendees=meeting.attendees,
    )
