"""Writes one discussion topic for each section of the meeting."""

import math
import re
from collections import Counter
from collections.abc import Sequence

from councilbook.drafting.agenda import Section
from councilbook.drafting.assignees import remove_addressed_names
from councilbook.drafting.cues import Cue
from councilbook.drafting.schemas import MAX_ENTRY_LENGTH, DraftedEntry
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Transcript
from councilbook.drafting.vocabulary import parse_words
from councilbook.drafting.wording import (
    capitalize_first,
    clean_speech,
    drop_trailing_clause,
    has_unresolved_pronoun,
    join_list,
    truncate_text,
)
from councilbook.drafting.words import extract_content_stems, normalize_words, split_words

KEY_PHRASE_COUNT = 3
MIN_KEY_SENTENCE_STEM_COUNT = 3
MAX_KEY_SENTENCE_WORD_COUNT = 32
# An item's background comes early, and names a person, a place or an amount.
LATE_PENALTY = 0.8
FACT_BONUS = 1.5
CONCRETE_FACT = re.compile(r"(?<=[a-z] )[A-Z][a-z]|\d|teen\b|ty\b|\bhundred\b")
DETERMINERS = parse_words("the a an our their")
GENERIC_STEMS = extract_content_stems("""
    time idea point question problem couple people person end rest reason fact case part meeting minute second
    first last year day name prayer new big best different bunch number
""")
PERSONAL_WORDS = parse_words("i me my you your")
DEPENDENT_OPENERS = parse_words("that this those with because or not only which no plus her his their")
FINITE_VERB = re.compile(r"\b(?:is|are|was|were|has|have|had|needs?|wants?|came|went|got|\w+ed|\w+'s)\b")
NON_REPORT_CUES = (
    *(Cue.PROCEDURE, Cue.SCRIPTURE, Cue.HYPOTHETICAL, Cue.QUOTATION, Cue.REQUEST, Cue.IMPERATIVE),
    *(Cue.PROPOSAL, Cue.RESOLUTION, Cue.OBJECTION, Cue.REVERSAL, Cue.DEFERRAL, Cue.FIGURE_OF_SPEECH),
    *(Cue.THANKS, Cue.MOTION, Cue.FAILED_VOTE, Cue.RATIFICATION, Cue.UNREACHED_ITEM, Cue.OPEN_REQUEST),
)


def list_noun_phrases(text: str) -> list[str]:
    """Return the one or two content words after each determiner, as in "the chili dinner"."""
    words = split_words(text)
    phrases = []
    for index, word in enumerate(words):
        if word.lower() in DETERMINERS:
            phrase_words = []
            for next_word in words[index + 1 : index + 3]:
                if (
                    not extract_content_stems(next_word) - GENERIC_STEMS
                    or len(normalize_words(next_word)) > 1
                ):
                    break
                phrase_words.append(next_word)
            phrases += [" ".join(phrase_words[:length]) for length in range(1, len(phrase_words) + 1)]
    return phrases


def is_report(sentence: Sentence) -> bool:
    """Return whether `sentence` states a fact that a reader can follow without knowing who spoke."""
    text = drop_trailing_clause(clean_speech(sentence.text))
    words = normalize_words(text)
    return (
        len(extract_content_stems(text)) >= MIN_KEY_SENTENCE_STEM_COUNT
        and len(words) <= MAX_KEY_SENTENCE_WORD_COUNT
        and not (sentence.is_question or sentence.has_cue(*NON_REPORT_CUES))
        and PERSONAL_WORDS.isdisjoint(words)
        and words[0] not in DEPENDENT_OPENERS
        and FINITE_VERB.search(" ".join(words)) is not None
        and not has_unresolved_pronoun(text)
    )


class TopicWriter:
    def __init__(self, transcript: Transcript, outcomes: Sequence[DraftedEntry]) -> None:
        self._transcript = transcript
        self._outcome_stems = [extract_content_stems(entry.text) for entry in outcomes]
        self._section_count_by_stem = Counter(
            stem
            for section in transcript.sections
            for stem in frozenset().union(*(sentence.stems for sentence in section.sentences))
        )

    def _list_business_sentences(self, section: Section) -> list[Sentence]:
        excluded_indexes = self._transcript.prayer_indexes | self._transcript.recap_indexes
        return [sentence for sentence in section.sentences if sentence.index not in excluded_indexes]

    def _weigh_stems(self, sentences: Sequence[Sentence]) -> dict[str, float]:
        """Return each stem's TF-IDF weight, with the meeting's sections as the documents."""
        counts = Counter(stem for sentence in sentences for stem in sentence.stems - GENERIC_STEMS)
        section_count = len(self._transcript.sections)
        return {
            stem: count * math.log(1 + section_count / self._section_count_by_stem[stem])
            for stem, count in counts.items()
        }

    def list_key_phrases(self, section: Section) -> list[str]:
        """Return the repeated noun phrases that set `section` apart from the rest of the meeting."""
        sentences = self._list_business_sentences(section)
        weight_by_stem = self._weigh_stems(sentences)
        counts = Counter(phrase for sentence in sentences for phrase in list_noun_phrases(sentence.text))

        def compute_weight(phrase: str) -> float:
            return sum(weight_by_stem.get(stem, 0.0) for stem in extract_content_stems(phrase))

        phrases: list[str] = []
        for phrase in sorted(
            (item for item in counts if counts[item] >= 2), key=compute_weight, reverse=True
        ):
            if not extract_content_stems(phrase) & extract_content_stems(" ".join(phrases)):
                phrases.append(phrase)
        return phrases[:KEY_PHRASE_COUNT]

    def find_key_statement(self, section: Section) -> str | None:
        """Return the first sentence of the typed notes, or else the most central report in `section`."""
        if section.topic and section.topic.notes.strip():
            return re.split(r"(?<=[.?!])\s+(?=[A-Z])|\n", section.topic.notes.strip())[0].strip(" .-*•")
        sentences = self._list_business_sentences(section)
        weight_by_stem = self._weigh_stems(sentences)
        subject_stems = extract_content_stems(self.find_title(section) or "").union(*self._outcome_stems)
        reports = [
            sentence
            for sentence in filter(is_report, sentences)
            if (sentence.stems & subject_stems or (section.topic and CONCRETE_FACT.search(sentence.text)))
            and not any(sentence.stems <= stems for stems in self._outcome_stems)
        ]

        def compute_centrality(sentence: Sentence) -> float:
            position = (sentence.index - sentences[0].index) / len(sentences)
            weight = sum(weight_by_stem.get(stem, 0.0) for stem in sentence.stems)
            fact_bonus = FACT_BONUS if CONCRETE_FACT.search(sentence.text) else 1.0
            return fact_bonus * weight / math.sqrt(len(sentence.words)) * (1 - LATE_PENALTY * position)

        best = max(reports, key=compute_centrality, default=None)
        return (
            capitalize_first(drop_trailing_clause(clean_speech(remove_addressed_names(best))))
            if best
            else None
        )

    def find_title(self, section: Section) -> str | None:
        return section.subject if section.topic else join_list(self.list_key_phrases(section)) or None

    def list_subjects(self) -> list[str]:
        """Return the agenda titles that were discussed, or the leading key phrases if there are none."""
        sections = self._transcript.sections
        titles = [section.subject for section in sections if section.subject]
        return titles or [phrase for section in sections for phrase in self.list_key_phrases(section)[:1]]

    def write_topics(self) -> list[DraftedEntry]:
        entry_by_title: dict[str, DraftedEntry] = {}
        for section in self._transcript.sections:
            title = self.find_title(section)
            if title and title not in entry_by_title:
                statement = self.find_key_statement(section)
                text = f"{title}: {statement}" if statement else title
                entry_by_title[title] = DraftedEntry(
                    kind="topic",
                    text=truncate_text(capitalize_first(text), MAX_ENTRY_LENGTH),
                    start_sec=section.sentences[0].start_sec,
                    end_sec=max(sentence.end_sec for sentence in section.sentences),
                    agenda_key=section.agenda_key,
                )
        return list(entry_by_title.values())
