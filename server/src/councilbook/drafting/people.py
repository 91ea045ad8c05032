"""Finds attendees in spoken text by first name, surname or calling."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from difflib import get_close_matches
from itertools import pairwise

from councilbook.drafting.schemas import Attendee
from councilbook.drafting.vocabulary import AMBIGUOUS_NAMES, HONORIFICS, STOP_WORDS, parse_words
from councilbook.drafting.words import WORD_PATTERN, split_words

MIN_SPELLING_SIMILARITY = 0.8
MIN_UNCASED_SPELLING_SIMILARITY = 0.9
MIN_MISSPELLED_NAME_LENGTH = 4
MAX_ALIAS_WORD_COUNT = 6
# "Will you call?" and "Mark the date" start with a verb, not a name.
VERB_COMPLEMENTS = parse_words("you we i he she they it that this the there do be somebody someone anyone")
# Without capitals, only the neighboring words tell the name "will" from the verb.
NAME_PREDICATE = re.compile(
    r" (?:(?:can|could|would|will|do|did|are) you|you (?:did|had|have|were|want)|has|is|will)\b"
)
NAME_INTRODUCTION = re.compile(r"\b(?:thanks|thank you) $")
NOUN_MARKER = re.compile(r"\b(?:the|a|our|thy|his|her|in|of|cultural) $")
UNIT_WORDS = parse_words("ward branch stake")
# Forms of address that name one person in a meeting even when the attendee list has no callings.
PRESIDING_TITLES = parse_words("bishop president pastor")


@dataclass(frozen=True)
class Mention:
    """`name` is None when the words fit several attendees, or a title that no attendee is known to hold."""

    name: str | None
    start_offset: int
    end_offset: int


def list_aliases(attendee: Attendee) -> list[tuple[str, ...]]:
    name_words = [word for word in split_words(attendee.name.lower()) if len(word) > 1]
    personal_words = [word for word in name_words if word not in HONORIFICS]
    aliases = [tuple(name_words), *((word,) for word in name_words if word in PRESIDING_TITLES)]
    if personal_words:
        first_name, surname = personal_words[0], personal_words[-1]
        aliases += [(first_name,), (surname,), (first_name, surname), tuple(personal_words[:2])]
        aliases += [(honorific, word) for honorific in HONORIFICS for word in (first_name, surname)]
    for title in attendee.titles:
        title_words = tuple(split_words(title.lower()))
        aliases += [title_words, tuple(word for word in title_words if word not in UNIT_WORDS)]
    return [alias for alias in aliases if alias]


class Roster:
    def __init__(self, attendees: Sequence[Attendee], transcript_text: str = "") -> None:
        self._names_by_alias: dict[tuple[str, ...], set[str]] = defaultdict(set)
        for attendee in attendees:
            for alias in list_aliases(attendee):
                self._names_by_alias[alias].add(attendee.name)
        self._single_words = [
            alias[0] for alias in self._names_by_alias if len(alias) == 1 and alias[0] not in AMBIGUOUS_NAMES
        ]
        self._add_presiding_titles(split_words(transcript_text.lower()))

    def _add_presiding_titles(self, words: list[str]) -> None:
        """Make "Bishop" an alias of the attendee whom the transcript calls "Bishop <surname>"."""
        for title in PRESIDING_TITLES:
            if (title,) not in self._names_by_alias:
                self._names_by_alias[title,] = {
                    name
                    for word, next_word in pairwise(words)
                    if word == title
                    for name in self._names_by_alias.get((title, next_word), ())
                    if name.lower().endswith(next_word)
                }

    def find_mentions(self, text: str) -> list[Mention]:
        matches = list(WORD_PATTERN.finditer(text))
        spoken_words = [match[0].removesuffix("'s").removesuffix("'ll") for match in matches]
        words = [self._correct_spelling(word, text.islower()) for word in spoken_words]
        mentions = []
        index = 0
        while index < len(words):
            alias = self._match_alias(words, index)
            if not alias:
                # The word after an honorific that matched nobody is the name of someone absent.
                index += 2 if words[index] in HONORIFICS else 1
                continue
            last_index = index + len(alias) - 1
            end_offset = matches[last_index].start() + len(spoken_words[last_index])
            if len(alias) > 1 or is_used_as_name(text, matches[index].start(), end_offset):
                names = self._names_by_alias[alias]
                name = next(iter(names)) if len(names) == 1 else None
                mentions.append(Mention(name, matches[index].start(), end_offset))
            index = last_index + 1
        return mentions

    def _match_alias(self, words: list[str], index: int) -> tuple[str, ...]:
        for length in range(min(MAX_ALIAS_WORD_COUNT, len(words) - index), 0, -1):
            alias = tuple(words[index : index + length])
            if alias in self._names_by_alias:
                return alias
        return ()

    def _correct_spelling(self, spoken_word: str, is_uncased: bool) -> str:
        """Return the lowercase word, or the name that the recognizer nearly spelled ("Denice")."""
        word = spoken_word.lower()
        if (
            (spoken_word.islower() and not is_uncased)
            or len(word) < MIN_MISSPELLED_NAME_LENGTH
            or word in STOP_WORDS
        ):
            return word
        similarity = MIN_UNCASED_SPELLING_SIMILARITY if is_uncased else MIN_SPELLING_SIMILARITY
        return next(iter(get_close_matches(word, self._single_words, 1, similarity)), word)


def is_used_as_name(text: str, start_offset: int, end_offset: int) -> bool:
    spoken_word, text_after = text[start_offset:end_offset], text[end_offset:]
    word = spoken_word.lower()
    next_word = next(iter(split_words(text_after)), "") if text_after.startswith(" ") else ""
    if word in PRESIDING_TITLES:
        return not next_word.istitle() or next_word.startswith("I'") or next_word == "I"
    if word not in AMBIGUOUS_NAMES:
        return True
    if NAME_PREDICATE.match(text_after) and not NOUN_MARKER.search(text[:start_offset].lower()):
        return spoken_word.istitle() or text.islower()
    if text.islower():
        return bool(NAME_INTRODUCTION.search(text[:start_offset]))
    return spoken_word.istitle() and next_word.lower() not in VERB_COMPLEMENTS
