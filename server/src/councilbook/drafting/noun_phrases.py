"""Finds noun phrases by their determiners and by the function words that end them."""

import re

from councilbook.drafting.vocabulary import HONORIFICS, TIME_WORDS, WEEKDAYS, parse_words
from councilbook.drafting.wording import compile_pattern
from councilbook.drafting.words import extract_content_stems

MAX_NOUN_COUNT = 4
DETERMINER = compile_pattern(
    r"(?:(?:the|an?|our|my|your|their|his|her|some|those|these|that|this|more|next) )*"
)
NEXT_WORD = re.compile(r" ?(\w[\w-]*(?:'s)?)(?![\w'])")
PERSON_NOUNS = HONORIFICS | parse_words("""
    adult auditor boy brethren child children clerk couple cousin dad daughter director family families folk
    friend girl guy husband kid leader man member men missionaries missionary mom mother neighbor organist
    parent people person son speaker teacher uncle volunteer wife woman women youth
""")
ABSTRACT_NOUNS = parse_words("""
    one two three four five six ten first second third fourth fifth date break answer chance day deadline
    help idea minute plan point problem question reason rest time trouble year
""")
PRESENT_VERBS = parse_words("says looks seems comes came works means starts thinks knows tells takes")
IRREGULAR_PLURALS = parse_words("brethren children men people women youth")


def is_noun(word: str, is_first: bool) -> bool:
    """Return whether `word` can be a noun or its modifier; after the first word, "-ed" marks a verb."""
    if not is_first and (word == "lot" or word.endswith("ed") or word in PRESENT_VERBS):
        return word == "lot"
    return bool(extract_content_stems(word))


def match_noun_phrase(text: str) -> str:
    """Return the noun phrase that starts `text`, or "": "the step stool is broken" gives "the step stool"."""
    determiner = DETERMINER.match(text)
    offset, end_offset = (determiner.end() if determiner else 0), 0
    for _ in range(MAX_NOUN_COUNT):
        word = NEXT_WORD.match(text, offset)
        if word is None or not is_noun(word[1], is_first=not end_offset):
            break
        offset = end_offset = word.end()
        if word[1].endswith("'s") and re.match(r" \w+(?:ing|ed|en)\b", text[offset:]):
            break
    return text[:end_offset].removesuffix("'s")


def get_head_noun(phrase: str) -> str:
    return phrase.split()[-1].lower()


def is_plural(phrase: str) -> bool:
    noun = get_head_noun(phrase)
    return noun in IRREGULAR_PLURALS or (noun.endswith("s") and not noun.endswith(("ss", "us")))


def is_person(phrase: str) -> bool:
    noun = get_head_noun(phrase).removesuffix("-in-law")
    is_family_name = is_plural(phrase) and " " in phrase and phrase.split()[-1].istitle()
    has_honorific = phrase.split()[0].lower() in HONORIFICS
    return is_family_name or has_honorific or not PERSON_NOUNS.isdisjoint([noun, noun.removesuffix("s")])


def is_concrete(phrase: str) -> bool:
    noun = get_head_noun(phrase).removesuffix("s")
    is_ordinal = noun.endswith(("teenth", "tieth")) or noun.startswith("twenty-")
    return not is_ordinal and noun not in ABSTRACT_NOUNS | TIME_WORDS and noun not in WEEKDAYS


def make_definite(phrase: str) -> str:
    """Return `phrase` as a second mention: "a flyer" and "Font heater" take "the"."""
    if not phrase.split()[-1].istitle() and "'s " not in phrase:
        phrase = phrase[0].lower() + phrase[1:]
    determiner = DETERMINER.match(phrase)
    nouns = phrase[determiner.end() if determiner else 0 :]
    if phrase.startswith(("their ", "his ", "her ")) or (
        nouns == phrase and (phrase[0].isupper() or "'s " in phrase)
    ):
        return phrase
    return f"the {nouns}"
