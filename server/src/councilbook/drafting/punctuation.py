"""Restores sentence ends and commas in text that a recognizer left without them."""

import re
from collections.abc import Iterator, Sequence

from councilbook.drafting.classifiers import load_classifier
from councilbook.drafting.linear_model import FeatureRow
from councilbook.drafting.people import Roster
from councilbook.drafting.words import classify_word

MIN_UNPUNCTUATED_WORD_COUNT = 3
MIN_RUN_ON_WORD_COUNT = 25
# Each window is the words from the first offset to the last, counted from the word after the gap.
WINDOWS = (
    (-2, -2),
    (-1, -1),
    (0, 0),
    (1, 1),
    (-2, -1),
    (-1, 0),
    (0, 1),
    (1, 2),
    (-3, -1),
    (-2, 0),
    (-1, 1),
    (0, 2),
)
PADDING = 3


def mask_names(text: str, roster: Roster) -> list[str]:
    """Return one lowercase token for each space-separated word of `text`, with "NAME" for an attendee."""
    mentions = roster.find_mentions(text)
    return [
        "NAME"
        if any(item.start_offset < match.end() and match.start() < item.end_offset for item in mentions)
        else match[0].lower().strip(",.?!")
        for match in re.finditer(r"\S+", text)
    ]


def extract_gap_rows(tokens: Sequence[str]) -> Iterator[FeatureRow]:
    """Yield the features of each gap between two of `tokens`."""
    padded_tokens = [*["^"] * PADDING, *tokens, *["$"] * PADDING]
    padded_classes = [token if "'" in token else classify_word(token) for token in padded_tokens]
    for index in range(PADDING + 1, PADDING + len(tokens)):
        yield {
            f"{first}:{' '.join(words[index + first : index + last + 1])}": 1.0
            for first, last in WINDOWS
            for words in (padded_tokens, padded_classes)
        }


def restore_punctuation(text: str, roster: Roster) -> str:
    """Punctuate `text` if it has no punctuation, or is one long sentence with none inside."""
    words = text.split()
    min_word_count = MIN_RUN_ON_WORD_COUNT if text.endswith((".", "?", "!")) else MIN_UNPUNCTUATED_WORD_COUNT
    if len(words) < min_word_count or re.search(r"[,.?!] ", text):
        return text
    scores = load_classifier("punctuation").predict_rows(extract_gap_rows(mask_names(text, roster)))
    for index, (pause_score, end_score) in enumerate(zip(scores["pause"], scores["end"], strict=True)):
        if end_score > 0 or pause_score > 0:
            words[index] += "." if end_score > 0 else ","
    return " ".join(words)
