"""Restores the apostrophes and capitals that a recognizer left out."""

import re

from councilbook.drafting.people import Roster
from councilbook.drafting.vocabulary import MONTHS, STOP_WORDS, TASK_VERBS, WEEKDAYS, parse_words
from councilbook.drafting.words import WORD_PATTERN

CONTRACTIONS = parse_words("""
    I'm I've I'll I'd we've we'd you'll you're you've you'd they'll they're they've they'd he's she's he'd
    it's it'll that's that'll that'd there's here's what's who's where's how's let's don't doesn't didn't
    can't won't isn't aren't wasn't weren't hasn't haven't hadn't couldn't wouldn't shouldn't everybody's
    somebody's nobody's
""")
CONTRACTION_BY_SPELLING = {word.lower().replace("'", ""): word for word in CONTRACTIONS}
FUTURE_BY_SPELLING = {"well": "we'll", "hell": "he'll", "shell": "she'll"}
BASE_VERBS = TASK_VERBS | parse_words("""
    all also be begin change combine come decide discuss hold just keep need open pray probably push revisit
    save skip start stay stick stop switch table try use wait
""")
# "Were" is "we're" before one of these or a gerund, unless a subject precedes it.
PREDICATES = parse_words("all about agreed at done fine good gonna not out over short still just")
CLAUSE_OPENERS = parse_words("okay so and but then now right well no yeah yes think because cause if that")
# "Ill", "its" and "lets" are ordinary words after one of these.
NON_SUBJECT_MARKERS = parse_words("very been is was fell of on in for to with an he she who")
PROPER_NOUNS = frozenset([*WEEKDAYS, *MONTHS, "christmas", "easter", "thanksgiving", "i"]) - {"may", "march"}
TITLED_NAME = re.compile(
    r"(?<!the )(?<!my )(?<!his )(?<!her )(?<!a )\b(?:brother|sister|elder) ([a-z]{3,})\b"
)


def restore_contraction(word: str, previous_word: str, next_word: str) -> str:
    if word in FUTURE_BY_SPELLING and next_word in BASE_VERBS and previous_word not in ("as", "very", "went"):
        return FUTURE_BY_SPELLING[word]
    if word == "were" and (next_word in PREDICATES or next_word.endswith("ing")):
        has_subject = previous_word in ("we", "they", "you", "there", "who") or previous_word.endswith("s")
        return word if has_subject and previous_word not in CLAUSE_OPENERS else "we're"
    if (
        word in ("ill", "its", "lets", "id")
        and previous_word in NON_SUBJECT_MARKERS
        and next_word not in BASE_VERBS
    ):
        return word
    return CONTRACTION_BY_SPELLING.get(word, word)


def restore_apostrophes(text: str) -> str:
    matches = list(WORD_PATTERN.finditer(text))
    words = ["", *(match[0].lower() for match in matches), ""]
    for index, match in reversed(list(enumerate(matches))):
        restored = restore_contraction(words[index + 1], words[index], words[index + 2])
        if restored != words[index + 1] and not match[0].isupper():
            text = text[: match.start()] + restored + text[match.end() :]
    return text


def restore_capitals(text: str, roster: Roster) -> str:
    for mention in roster.find_mentions(text):
        name = text[mention.start_offset : mention.end_offset]
        text = text[: mention.start_offset] + name.title() + text[mention.end_offset :]
    text = TITLED_NAME.sub(lambda match: match[0] if match[1] in STOP_WORDS else match[0].title(), text)
    return WORD_PATTERN.sub(lambda match: match[0].title() if match[0] in PROPER_NOUNS else match[0], text)


def restore_spelling(text: str, roster: Roster) -> str:
    """Repair `text` if it has no capitals or no punctuation, and leave well-formed text as it is."""
    is_unpunctuated = not re.search(r"[,.?!]", text)
    if text.islower():
        text = restore_capitals(text, roster)
        return restore_apostrophes(text)
    return restore_apostrophes(text) if is_unpunctuated and "'" not in text else text
