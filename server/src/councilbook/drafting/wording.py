"""Cleans spoken sentences for minutes, by deleting words and never by adding facts."""

import re

from councilbook.drafting.vocabulary import FILLERS
from councilbook.drafting.words import compile_phrases, extract_content_stems, join_alternatives


def compile_pattern(pattern: str) -> re.Pattern[str]:
    return re.compile(pattern, re.IGNORECASE)


FILLER = compile_pattern(rf",?\s*(?<![\w'-]){join_alternatives(','.join(sorted(FILLERS)))}(?![\w'-]),?")
ASIDE_PHRASES = "you know, i mean, i guess, i don't know, like, kind of, sort of, honestly, actually, then"
ASIDE = compile_pattern(rf"(?:^|,\s){join_alternatives(ASIDE_PHRASES)}(?:,|(?=[.?!]*$))")
VERBAL_TIC = compile_pattern(r"\b(?:i mean\b,?|you know,|like,)")
REPETITION = compile_pattern(r"\b((?:[a-z']+ ){0,2}[a-z']+)(?:,? \1\b(?!'))+")
# The first letters of a word that the speaker restarted: "s start".
FALSE_START = compile_pattern(
    r"(?<![\w'])(?!(?:a|i|an|at|be|do|go|he|in|me|no|on|so|to|we)\b)([a-z]{1,2}) (?=\1)"
)
SPEECH_REPAIRS = ((FILLER, " "), (ASIDE, " "), (VERBAL_TIC, " "), (REPETITION, r"\1"), (FALSE_START, ""))
# These open a turn only before punctuation: "No, we'll wait" but not "No judges this year".
INTERJECTIONS = (
    "no, good, great, fine, sure, right, perfect, look, fair, done, agreed, sweet, cool, very well"
)
OPENERS = rf"""
    okay, ok, all right, alright, so, and, but, well, yeah, yes, yep, oh, then, now, anyway, also, hey, sorry,
    in that case, you know what, tell you what, i think, i guess, i'd say, i say, actually, please, just,
    basically, on second thought, (?:we're|it's) agreed(?=\W\s), speaking of(?=\W\s), of course, absolutely,
    honestly, i'm (?:sold|persuaded), sounds like, go ahead and, {join_alternatives(INTERJECTIONS)}(?=[^\w\s])
"""
OPENER = compile_pattern(rf"^(?:{join_alternatives(OPENERS)}(?![\w'-])[\s,.:;—-]*)+")
CLOSERS = """
    please, okay, all right, then, right, too, as well, though, anyway, for (?:me|us),
    if (?:you|that)[\\w' ]*, would you, will you, could you, can you, no problem, thanks, or something,
    or whatever, i think
"""
CLOSER = compile_pattern(
    rf"(?:,?\s+(?:please|as well|or something|if you can)|,\s*{join_alternatives(CLOSERS)})+$"
)
REMARK_OPENERS = """
    so, but(?! only| not| no), which, it's, it takes, i just, that's, i'm, i've, i have, we're, they're, he's,
    she's
"""
TRAILING_CLAUSE = compile_pattern(
    rf",? (?:because|since|'?cause) .*|, {join_alternatives(REMARK_OPENERS)} .*"
)
DANGLING_WORDS = compile_pattern(
    r"(?:[\s,]+(?:and|but|or|so|the|a|by|that's|if possible|anyway|first thing|then))+$"
)

# "That" is a pronoun before one of these, and a determiner before a noun.
PRONOUN_FOLLOWERS = r"""
    to, in, into, on, by, for, over, out, up, down, done, an?, and, along, set, before, after, with, at, from,
    off, back, \w+ed
"""
UNRESOLVED_PRONOUN = compile_phrases(rf"""
    it(?:'s|'ll)?, them, him, (?:they|he|she)(?:'\w+)?,
    (?:that|this|those|these|one|her)(?= {join_alternatives(PRONOUN_FOLLOWERS)}\b|$)
""")
WRITTEN_FORM_BY_SPOKEN = {"gonna": "going to", "wanna": "want to", "gotta": "got to", "i": "I"}


def clean_speech(text: str) -> str:
    """Remove fillers, asides, repetitions and the words that only open or close a turn."""
    for pattern, replacement in SPEECH_REPAIRS:
        text = pattern.sub(replacement, " ".join(text.split()))
    text = " ".join(WRITTEN_FORM_BY_SPOKEN.get(word, word) for word in text.split())
    text = CLOSER.sub("", OPENER.sub("", text.strip(" ,")).rstrip(" .?!,;:—-…"))
    return DANGLING_WORDS.sub("", text)


def drop_trailing_clause(text: str) -> str:
    """Remove a closing reason or remark, if the words before it still name a subject."""
    main_clause = TRAILING_CLAUSE.sub("", text)
    return main_clause if len(extract_content_stems(main_clause)) >= 2 else text


def has_unresolved_pronoun(text: str) -> bool:
    """Return whether a pronoun comes before any two words that it could refer to."""
    pronoun = UNRESOLVED_PRONOUN.search(text.lower())
    return pronoun is not None and len(extract_content_stems(text[: pronoun.start()])) < 2


def capitalize_first(text: str) -> str:
    """Capitalize `text`, unless its first word has a capital elsewhere, as "iPad" does."""
    return text if text[1:2].isupper() else text[:1].upper() + text[1:]


def truncate_text(text: str, max_length: int) -> str:
    if len(text) <= max_length:
        return text
    return text[: max_length - 1].rsplit(" ", 1)[0].rstrip(" ,;:.") + "…"


def join_list(items: list[str]) -> str:
    separator = "; " if any("," in item for item in items) else ", "
    if len(items) < 3:
        return " and ".join(items)
    return f"{separator.join(items[:-1])}{separator}and {items[-1]}"
