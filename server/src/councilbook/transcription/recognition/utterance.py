"""Recognition of an utterance, and distribution of its words over its turns."""

import re
from itertools import pairwise

import numpy as np

from councilbook.transcription.recognition.recognizer import Recognizer
from councilbook.transcription.sample_file import FloatArray, SampleFile, normalize_level
from councilbook.transcription.types import SAMPLE_RATE, Span, Utterance, Word

INPUT_LEVEL_DBFS = -28
MIN_SKIPPED_SEC = 2.0
WORD_MARGIN_SEC = 0.3

# A speaker change prefers the end of a sentence or clause; these are worth that many seconds of misplacement.
PUNCTUATION_BONUSES = {".": 0.8, "?": 0.8, "!": 0.8, ",": 0.3}
MAX_MISPLACEMENT_SEC = 1.0  # Limits the influence of a word whose time is wrong.

SPELLED_ABBREVIATION = re.compile(r"\b[A-Z]\.(?: [A-Z]\.)+")


def recognize_utterance(recognizer: Recognizer, audio: SampleFile, turns: Utterance) -> list[str]:
    """Return the text of each turn, which is empty when the turn has no words."""
    start = turns[0].start
    words = _recognize_words(recognizer, audio.read_samples(Span(start, turns[-1].end)))
    indices = [0]
    for turn in turns[1:]:
        indices.append(max(indices[-1], _find_split_index(words, (turn.start - start) / SAMPLE_RATE)))
    return [_format_text(words[first:end]) for first, end in pairwise([*indices, len(words)])]


def _recognize_words(recognizer: Recognizer, samples: FloatArray) -> list[Word]:
    """Recognize `samples`, then each stretch that the model skipped, as it can at a change of voice."""
    words = recognizer.recognize_speech(normalize_level(samples, INPUT_LEVEL_DBFS))
    if not words:
        return []
    times_sec = [word.time_sec for word in words]
    # Extremes over all earlier and all later words, so that one wrong time does not look like a gap.
    gap_starts = [0.0, *(np.maximum.accumulate(times_sec) + WORD_MARGIN_SEC)]
    gap_ends = [*(np.minimum.accumulate(times_sec[::-1])[::-1] - WORD_MARGIN_SEC), len(samples) / SAMPLE_RATE]
    complete_words = []
    for index, (start_sec, end_sec) in enumerate(zip(gap_starts, gap_ends, strict=True)):
        if end_sec - start_sec >= MIN_SKIPPED_SEC:
            skipped = samples[int(start_sec * SAMPLE_RATE) : int(end_sec * SAMPLE_RATE)]
            recovered_words = recognizer.recognize_speech(normalize_level(skipped, INPUT_LEVEL_DBFS))
            complete_words += [Word(word.text, start_sec + word.time_sec) for word in recovered_words]
        complete_words += words[index : index + 1]
    return complete_words


def _find_split_index(words: list[Word], change_sec: float) -> int:
    """Return how many of `words` precede a speaker change at `change_sec`."""
    offsets = np.clip(
        [word.time_sec - change_sec for word in words], -MAX_MISPLACEMENT_SEC, MAX_MISPLACEMENT_SEC
    )
    bonuses = [PUNCTUATION_BONUSES.get(word.text[-1], 0.0) for word in words]
    # Taking a word that is earlier than the change lowers the cost, and taking a later one raises it.
    costs = [-PUNCTUATION_BONUSES["."], *(np.cumsum(offsets) - bonuses)]
    return int(np.argmin(costs))


def _format_text(words: list[Word]) -> str:
    # The model imitates subtitles: it emits dialogue dashes, ellipses and music notes as words.
    text = " ".join(word.text for word in words if any(character.isalnum() for character in word.text))
    text = SPELLED_ABBREVIATION.sub(lambda match: re.sub(r"[. ]", "", match[0]), text)
    return text[:1].upper() + text[1:]
