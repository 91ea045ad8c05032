"""Identifies who conducts the meeting, whom the others rarely address by name."""

from collections import Counter
from collections.abc import Sequence
from itertools import pairwise

from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Transcript

MIN_NAMED_ATTENDEE_COUNT = 2


def find_chair(sentences: Sequence[Sentence]) -> str:
    """Return the speaker who takes the most turns."""
    turn_counts = Counter(
        after.speaker for before, after in pairwise(sentences) if before.speaker != after.speaker
    )
    return max(turn_counts, key=lambda speaker: turn_counts[speaker], default=sentences[0].speaker)


def identify_chair(transcript: Transcript, speaker: str) -> str | None:
    """If `speaker` conducts, return the only attendee, or the only presiding one, whom they never name."""
    own_sentences = [item for item in transcript.sentences if item.speaker == speaker]
    mentions = [mention for item in own_sentences for mention in item.mentions]
    named = {mention.name for mention in mentions if mention.name}
    if speaker != find_chair(transcript.sentences) or len(named) < MIN_NAMED_ATTENDEE_COUNT:
        return None
    unnamed = [attendee for attendee in transcript.attendees if attendee.name not in named]
    presiding = [
        attendee
        for attendee in unnamed
        if any(title.lower().endswith(("bishop", "president")) for title in attendee.titles)
    ]
    return next((group[0].name for group in (unnamed, presiding) if len(group) == 1), None)
