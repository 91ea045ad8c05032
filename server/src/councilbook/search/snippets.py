"""Cuts the passage around a match and locates the matching words.

Words are split and normalized as the SQL function `split_search_words` does.
"""

import re
import unicodedata
from collections.abc import Sequence

from councilbook.search.schemas import Snippet, SnippetRange

MAX_SNIPPET_LENGTH = 160
LEADING_CONTEXT_LENGTH = 40
ELLIPSIS = "…"

APOSTROPHES = "'\u2018\u2019\u02bb\u02bc"
WORD_PATTERN = re.compile(rf"[^\W_](?:[^\W_]|[\u0300-\u036f]|[{APOSTROPHES}](?=[^\W_]))*")
# Letters that PostgreSQL's `unaccent` maps and Unicode decomposition does not.
LETTER_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "œ": "oe", "ø": "o", "đ": "d", "ð": "d", "ł": "l", "þ": "th"} | dict.fromkeys(APOSTROPHES, "")
)


def split_words(text: str) -> list[str]:
    return [word for match in WORD_PATTERN.findall(text) if (word := _normalize_word(match))]


def build_snippet(text: str, query_words: Sequence[str]) -> Snippet:
    """Returns the part of `text` that holds the most of `query_words`, on one line."""
    text = " ".join(text.split())
    matches = _find_matches(text, query_words)
    start, end = _choose_bounds(text, matches)
    prefix, suffix = ELLIPSIS if start > 0 else "", ELLIPSIS if end < len(text) else ""
    highlights = [
        SnippetRange(
            start=_count_utf16_units(prefix + text[start : match.start()]),
            end=_count_utf16_units(prefix + text[start : min(match.end(), end)]),
        )
        for match, _ in matches
        if start <= match.start() < end
    ]
    return Snippet(text=prefix + text[start:end] + suffix, highlights=highlights)


def _normalize_word(word: str) -> str:
    if word.isascii():
        return word.lower().replace("'", "")
    decomposed = unicodedata.normalize("NFKD", word.casefold().translate(LETTER_REPLACEMENTS))
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def _find_matches(text: str, query_words: Sequence[str]) -> list[tuple[re.Match[str], str]]:
    """Pairs each match with its query word. A word that occurs whole is not also matched as a prefix."""
    prefixes = tuple(query_words)
    candidates = [
        (match, word)
        for match in WORD_PATTERN.finditer(text)
        if (word := _normalize_word(match.group())).startswith(prefixes)
    ]
    whole_words = {word for _, word in candidates}.intersection(query_words)
    return [
        (match, query_word)
        for match, word in candidates
        for query_word in dict.fromkeys(query_words)
        if word == query_word or (query_word not in whole_words and word.startswith(query_word))
    ]


def _choose_bounds(text: str, matches: Sequence[tuple[re.Match[str], str]]) -> tuple[int, int]:
    if len(text) <= MAX_SNIPPET_LENGTH:
        return 0, len(text)
    match_start = _find_densest_offset(matches)
    start = 0
    if match_start > LEADING_CONTEXT_LENGTH:
        start = text.find(" ", match_start - LEADING_CONTEXT_LENGTH, match_start) + 1 or match_start
    end = start + MAX_SNIPPET_LENGTH
    if end >= len(text):
        return start, len(text)
    last_space_index = text.rfind(" ", match_start, end + 1)
    return start, last_space_index if last_space_index > 0 else end


def _find_densest_offset(matches: Sequence[tuple[re.Match[str], str]]) -> int:
    """Returns the offset of the first match that has the most distinct query words within reach."""
    reach = MAX_SNIPPET_LENGTH - LEADING_CONTEXT_LENGTH

    def count_query_words(index: int) -> int:
        limit = matches[index][0].start() + reach
        return len({word for match, word in matches[index : index + reach] if match.end() <= limit})

    return matches[max(range(len(matches)), key=count_query_words)][0].start() if matches else 0


def _count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2
