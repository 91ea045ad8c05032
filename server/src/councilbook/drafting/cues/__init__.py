"""Named phrases of council talk.

Patterns match normalized text: lowercase, no punctuation, contractions expanded, softeners such as "just"
removed, and each attendee replaced by NAME. Each list is comma-separated.
"""

from councilbook.drafting.cues.assignment_phrases import ASSIGNMENT_PHRASES
from councilbook.drafting.cues.decision_phrases import DECISION_PHRASES
from councilbook.drafting.cues.discourse_phrases import DISCOURSE_PHRASES
from councilbook.drafting.cues.names import Cue
from councilbook.drafting.words import compile_phrases

__all__ = ["Cue", "find_cues"]

PHRASES_BY_CUE = ASSIGNMENT_PHRASES | DECISION_PHRASES | DISCOURSE_PHRASES
PATTERN_BY_CUE = {cue: compile_phrases(phrases) for cue, phrases in PHRASES_BY_CUE.items()}


def find_cues(normalized_text: str) -> frozenset[Cue]:
    return frozenset(cue for cue, pattern in PATTERN_BY_CUE.items() if pattern.search(normalized_text))
